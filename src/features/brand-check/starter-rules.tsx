import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';

interface StarterRulesProps {
  /** The guidelines so far. Rules that they contain are not offered. */
  text: string;
  onAdd(rule: string): void;
}

export function StarterRules({ text, onAdd }: StarterRulesProps): ReactElement | null {
  const { t } = useTranslation('brandCheck');
  const allRules = Object.values(t('starterRules', { returnObjects: true }));
  const rules = allRules.filter((rule) => !text.includes(rule));

  if (rules.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('editor.starters')}</SectionLabel>
      <ListGroup>
        {rules.map((rule) => (
          <ListRow
            key={rule}
            icon={CirclePlus}
            label={rule}
            trailing={null}
            onPress={() => onAdd(rule)}
          />
        ))}
      </ListGroup>
    </>
  );
}
