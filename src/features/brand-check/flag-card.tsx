import type { LucideIcon } from 'lucide-react-native';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import MicOff from 'lucide-react-native/icons/mic-off';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrandFlag, Range } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { formatDuration } from '@/utils/format-duration';

interface FlagCardProps {
  flag: BrandFlag;
  onPlay(range: Range): void;
}

/** A spoken phrase plays when tapped. A required phrase that was not said has no moment. */
export function FlagCard({ flag, onPlay }: FlagCardProps): ReactElement {
  const { t } = useTranslation('brandCheck');
  const { startMs, endMs } = flag;

  if (startMs === null || endMs === null) {
    return <FlagDetails flag={flag} badgeIcon={MicOff} badgeLabel={t('flag.missing')} />;
  }
  const time = formatDuration(startMs);
  return (
    <Touchable
      label={t('flag.play', { ...flag, time })}
      pressedScale={0.98}
      onPress={() => onPlay({ startMs, endMs })}>
      <FlagDetails flag={flag} badgeIcon={Play} badgeLabel={time} />
    </Touchable>
  );
}

interface FlagDetailsProps {
  flag: BrandFlag;
  badgeIcon: LucideIcon;
  badgeLabel: string;
}

function FlagDetails({ flag, badgeIcon, badgeLabel }: FlagDetailsProps): ReactElement {
  const { t } = useTranslation('brandCheck');
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="headline" style={styles.fill}>
          {t('flag.phrase', { phrase: flag.phrase })}
        </Text>
        <View style={[styles.badge, { backgroundColor: colors.surfaceRaised }]}>
          <Icon icon={badgeIcon} size={12} filled={badgeIcon === Play} />
          <Text variant="footnoteStrong" tabular>
            {badgeLabel}
          </Text>
        </View>
      </View>
      <Text variant="footnote" color="textSecondary" numberOfLines={4}>
        {t('flag.guideline', { guideline: flag.guideline })}
      </Text>
      <View style={styles.suggestion}>
        <Icon icon={CornerDownRight} size={18} color="success" />
        <Text variant="bodyStrong" color="success" style={styles.fill}>
          {flag.suggestion}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  suggestion: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
