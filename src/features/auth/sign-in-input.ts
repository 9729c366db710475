import { z } from 'zod';

import { i18n } from '@/i18n/i18n';

export const CODE_LENGTH = 6;

/** Zero-width and direction marks, which come along when an address is copied from a page. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export const emailSchema = z.object({
  email: z
    .string()
    .overwrite(normalizeEmail)
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => i18n.t('auth:welcome.invalidEmail') }),
});

/** Also accepts the forms that mail apps copy: "Name <address>" and "mailto:address". */
function normalizeEmail(text: string): string {
  const address = /<([^<>]+)>/.exec(text)?.[1] ?? text;
  return address
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

/** Returns the code after an edit. A whole code pasted after `previousCode` replaces it. */
export function extractCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : digits;
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
