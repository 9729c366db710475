import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatusChange } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatAbsoluteTime, formatPostTime, type Clock } from '@/features/posts/format-post-time';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const STEP_STYLES = {
  recorded: { icon: Clapperboard, color: 'textSecondary' },
  draft: { icon: CloudUpload, color: 'textSecondary' },
  scheduled: { icon: CalendarCheck, color: 'infoText' },
  posting: { icon: Send, color: 'warning' },
  posted: { icon: CircleCheck, color: 'success' },
  held: { icon: TriangleAlert, color: 'danger' },
  failed: { icon: TriangleAlert, color: 'danger' },
  cancelled: { icon: CalendarX, color: 'textSecondary' },
} as const;

interface StatusHistoryProps {
  recordedAt: string;
  history: StatusChange[];
  clock: Clock;
}

export function StatusHistory({ recordedAt, history, clock }: StatusHistoryProps): ReactElement {
  const { t } = useTranslation('queue');
  const lineColor = useColors().border;
  const steps = [
    { name: 'recorded' as const, at: recordedAt, label: t('history.recorded') },
    ...history.map(({ status, at, scheduledAt, errorCode }) => {
      const name = status === 'draft' && errorCode ? ('held' as const) : status;
      const time = formatAbsoluteTime(scheduledAt, clock);
      const reason = errorCode && t(`failures.${errorCode}`);
      return { name, at, label: t(`history.${name}`, { time, reason }) };
    }),
  ];

  return (
    <Card role="list">
      {steps.map(({ name, at, label }, index) => {
        const isLast = index === steps.length - 1;
        const { icon, color } = STEP_STYLES[name];
        return (
          <View key={index} role="listitem" accessible style={styles.step}>
            <View style={styles.marker}>
              <Icon icon={icon} size={18} color={isLast ? color : 'textSecondary'} />
              {!isLast && <View style={[styles.line, { backgroundColor: lineColor }]} />}
            </View>
            <View style={[styles.text, !isLast && styles.spaced]}>
              <Text variant={isLast ? 'bodyStrong' : 'body'}>{label}</Text>
              <Text variant="footnote" color="textSecondary">
                {formatPostTime(at, clock)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center', paddingTop: 1 },
  line: { flex: 1, width: 1.5, marginVertical: SPACING.xs },
  text: { flex: 1 },
  spaced: { paddingBottom: SPACING.md },
});
