import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrandCheck, Range } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { RADIUS, SPACING } from '@/theme/tokens';

import type { StaleReason } from './check-result';
import { FlagCard } from './flag-card';
import { RING_SIZE, ScoreSummary } from './score-summary';

interface CheckReportProps {
  check: BrandCheck;
  staleReason: StaleReason | null;
  onCheckAgain(): void;
  onPlayMoment(range: Range): void;
  onEditGuidelines(): void;
}

export function CheckReport({
  check,
  staleReason,
  onCheckAgain,
  onPlayMoment,
  onEditGuidelines,
}: CheckReportProps): ReactElement {
  const { t } = useTranslation('brandCheck');
  return (
    <>
      <View style={styles.header}>
        <ScoreSummary check={check} isStale={staleReason !== null} />
        <IconButton icon={PencilLine} label={t('editGuidelines')} onPress={onEditGuidelines} />
      </View>
      {staleReason && (
        <Banner
          icon={RotateCcwClock}
          tone="info"
          title={t('stale.title')}
          message={t(`stale.${staleReason}`)}
          action={{ label: t('stale.action'), onPress: onCheckAgain }}
        />
      )}
      {check.flags.map((flag, index) => (
        <FlagCard key={index} flag={flag} onPlay={onPlayMoment} />
      ))}
      {check.uncheckedGuidelines.length > 0 && (
        <UncheckedGuidelines guidelines={check.uncheckedGuidelines} />
      )}
    </>
  );
}

export function CheckReportSkeleton(): ReactElement {
  const { t } = useTranslation('brandCheck');
  return (
    <View accessible role="progressbar" aria-label={t('checking')} style={styles.skeleton}>
      <View style={styles.skeletonHeader}>
        <Skeleton width={RING_SIZE} height={RING_SIZE} radius={RADIUS.pill} />
        <Text variant="heading" style={styles.fill}>
          {t('checking')}
        </Text>
      </View>
      <Skeleton height={112} radius={RADIUS.card} />
    </View>
  );
}

function UncheckedGuidelines({ guidelines }: { guidelines: string[] }): ReactElement {
  const { t } = useTranslation('brandCheck');
  return (
    <Card style={styles.unchecked}>
      <View>
        <Text role="heading" variant="headline">
          {t('unchecked.title')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('unchecked.message')}
        </Text>
      </View>
      {guidelines.map((guideline) => (
        <View key={guideline} style={styles.guideline}>
          <View style={styles.bullet}>
            <Icon icon={CircleDashed} size={16} color="textSecondary" />
          </View>
          <Text style={styles.fill}>{guideline}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  skeleton: { gap: SPACING.lg },
  skeletonHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  unchecked: { gap: SPACING.sm },
  guideline: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { paddingTop: 2 },
  fill: { flex: 1 },
});
