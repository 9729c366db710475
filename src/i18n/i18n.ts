// Hermes lacks Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: ENGLISH },
  initAsync: false,
  // React renders values as text.
  interpolation: { escapeValue: false },
});
