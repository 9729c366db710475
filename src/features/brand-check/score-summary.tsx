import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrandCheck } from '@/api/generated/types.gen';
import { ProgressRing } from '@/components/progress-ring';
import { Text } from '@/components/text';
import { i18n } from '@/i18n/i18n';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { getRating, type Rating } from './check-result';

export const RING_SIZE = 84;

const RATING_COLORS: Record<Rating, ColorName> = {
  onBrand: 'success',
  mostlyOnBrand: 'warning',
  offBrand: 'danger',
  unrated: 'textSecondary',
};

interface ScoreSummaryProps {
  check: BrandCheck;
  isStale: boolean;
}

export function ScoreSummary({ check, isStale }: ScoreSummaryProps): ReactElement {
  const { t } = useTranslation('brandCheck');
  const colors = useColors();
  const { score } = check;
  const rating = getRating(check);

  return (
    <View style={styles.summary}>
      {score !== null && (
        <View accessible role="img" aria-label={t('score', { score })}>
          <ProgressRing
            progress={score / 100}
            size={RING_SIZE}
            strokeWidth={8}
            color={colors[isStale ? 'textSecondary' : RATING_COLORS[rating]]}
            trackColor={colors.surfaceRaised}>
            <Text variant="title" maxFontSizeMultiplier={1} style={styles.score}>
              {score}
            </Text>
          </ProgressRing>
        </View>
      )}
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="heading">
          {t(`rating.${rating}`)}
        </Text>
        <Text color="textSecondary">{describeResult(check)}</Text>
      </View>
    </View>
  );
}

function describeResult(check: BrandCheck): string {
  const t = i18n.getFixedT(null, 'brandCheck', 'summary');
  const checkedCount = check.checkedGuidelineCount;
  const totalCount = checkedCount + check.uncheckedGuidelines.length;

  if (check.flags.length > 0) return t('flags', { count: check.flags.length });
  if (checkedCount === 0) return t('nothingChecked');
  if (checkedCount < totalCount) return t('partlyChecked', { checkedCount, totalCount });
  return t('followed', { count: totalCount });
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  score: { fontSize: 26, lineHeight: 32 },
  text: { flex: 1 },
});
