import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/utils/count-characters';

import { Text } from './text';

export function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const { t } = useTranslation();
  const length = countCharacters(text);
  return (
    <Text variant="footnote" color={length > limit ? 'danger' : 'textSecondary'} tabular>
      {t('characterCount', { length, limit })}
    </Text>
  );
}
