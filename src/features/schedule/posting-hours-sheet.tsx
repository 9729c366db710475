import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { getTimezoneCity } from '@/features/profile/timezones';
import { SPACING } from '@/theme/tokens';
import { formatTimeOfDay, serializeTimeOfDay } from '@/utils/time-of-day';

import { formatWeekday } from './local-time';
import { PostingHoursChart } from './posting-hours-chart';
import { MIN_HISTORY_POST_COUNT, rankHours, type Suggestion } from './suggested-time';

const LISTED_HOUR_COUNT = 3;

interface PostingHoursSheetProps {
  isOpen: boolean;
  publishedCounts: number[][];
  suggestion: Suggestion;
  timezone: string;
  onClose(): void;
}

export function PostingHoursSheet(props: PostingHoursSheetProps): ReactElement {
  const { isOpen, publishedCounts, suggestion, timezone, onClose } = props;
  const { t } = useTranslation(['schedule', 'common']);
  const { bestHour, publishedCount, localTime } = suggestion;
  const topHours = rankHours(publishedCounts).slice(0, LISTED_HOUR_COUNT);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('hours.title')}>
      <Text color="textSecondary">
        {bestHour
          ? t('hours.history', { publishedCount, city: getTimezoneCity(timezone) })
          : t('hours.default', {
              count: MIN_HISTORY_POST_COUNT - publishedCount,
              time: formatTimeOfDay(localTime.time),
            })}
      </Text>
      <PostingHoursChart publishedCounts={publishedCounts} />
      {topHours.length > 0 && (
        <Card role="list" style={styles.list}>
          {topHours.map(({ weekday, hour, postCount }, index) => {
            const isBest = bestHour !== null && index === 0;
            return (
              <View key={`${weekday} ${hour}`} role="listitem" accessible style={styles.row}>
                <Text variant={isBest ? 'bodyStrong' : 'body'} style={styles.hour}>
                  {t('hours.hourOfWeek', {
                    weekday: formatWeekday(weekday, 'dddd'),
                    time: formatTimeOfDay(serializeTimeOfDay({ hour, minute: 0 })),
                  })}
                </Text>
                <Text variant="bodyStrong" color={isBest ? 'accentText' : 'textSecondary'} tabular>
                  {t('hours.postCount', { count: postCount })}
                </Text>
              </View>
            );
          })}
        </Card>
      )}
      <Button variant="secondary" label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  hour: { flex: 1 },
});
