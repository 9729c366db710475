import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/text';
import { useColors } from '@/theme/use-colors';
import { dayjs } from '@/utils/dayjs';
import { is24HourClock } from '@/utils/device-locale';

import { formatWeekday } from './local-time';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const AXIS_HOURS = [0, 6, 12, 18];
const MIN_CELL_OPACITY = 0.3;

/** A heat map of `publishedCounts`, which is indexed by [weekday][hour]. */
export function PostingHoursChart({
  publishedCounts,
}: {
  publishedCounts: number[][];
}): ReactElement {
  const { t } = useTranslation('schedule');
  const colors = useColors();
  const maxCount = Math.max(...publishedCounts.flat());

  function getCellStyle(count: number): ViewStyle {
    if (count === 0) return { backgroundColor: colors.surfaceRaised, opacity: 0.6 };
    const opacity = MIN_CELL_OPACITY + ((1 - MIN_CELL_OPACITY) * count) / maxCount;
    return { backgroundColor: colors.accent, opacity };
  }

  return (
    <View accessible role="img" aria-label={t('hours.chart')} style={styles.chart}>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={styles.row}>
          <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.day}>
            {formatWeekday(weekday, 'ddd')}
          </Text>
          {publishedCounts[weekday]?.map((count, hour) => (
            <View key={hour} style={[styles.cell, getCellStyle(count)]} />
          ))}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.day} />
        {AXIS_HOURS.map((hour) => (
          <Text
            key={hour}
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.axisLabel}>
            {dayjs
              .utc(0)
              .hour(hour)
              .format(is24HourClock() ? 'HH:mm' : 'h A')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  day: { width: 30 },
  cell: { flex: 1, height: 20, borderRadius: 3 },
  axisLabel: { flex: 1, paddingTop: 2 },
});
