import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { DARK_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { useReminderSummary } from './use-reminder-summary';

/** Shows the reminder as it appears on the lock screen. */
export function ReminderPreview(): ReactElement {
  const { t } = useTranslation('reminder');
  const time = useReminderSummary();

  return (
    <Card accessible style={styles.card}>
      <Svg width={40} height={40} viewBox="0 0 40 40">
        <Rect width={40} height={40} rx={10} fill={DARK_COLORS.background} />
        <Circle cx={20} cy={20} r={12} fill="none" stroke={DARK_COLORS.text} strokeWidth={2} />
        <Circle cx={20} cy={20} r={8} fill={DARK_COLORS.accent} />
      </Svg>
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.fill}>
            {t('notification.title')}
          </Text>
          <Text variant="footnote" color="textSecondary" tabular>
            {time}
          </Text>
        </View>
        <Text variant="footnote" color="textSecondary">
          {t('notification.body')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
});
