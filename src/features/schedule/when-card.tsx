import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import { TimePicker } from '@/components/time-picker';
import type { Clock } from '@/features/posts/format-post-time';
import { getTimezoneCity } from '@/features/profile/timezones';
import { SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { playSelectionHaptic } from '@/utils/haptics';
import { formatTimeOfDay } from '@/utils/time-of-day';

import { DayPicker } from './day-picker';
import { formatDate, getInstantMs, getLocalTime, type LocalTime } from './local-time';
import { listSchedulableDates } from './schedule-schema';

interface WhenCardProps {
  value: LocalTime;
  error: string | undefined;
  bookedTimes: LocalTime[];
  clock: Clock;
  onChange(value: LocalTime): void;
}

export function WhenCard({
  value,
  error,
  bookedTimes,
  clock,
  onChange,
}: WhenCardProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const borderTopColor = useColors().border;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { timezone } = clock;

  const actualTime = getLocalTime(getInstantMs(value, timezone), timezone).time;
  const timeText = formatTimeOfDay(actualTime);
  const timezoneText = t('when.timezone', { city: getTimezoneCity(timezone) });
  const dayTimes = bookedTimes.filter(({ date }) => date === value.date).map(({ time }) => time);

  function renderMessage(): ReactElement | null {
    if (error) return <StatusLabel role="alert" icon={CircleAlert} color="danger" label={error} />;
    if (actualTime !== value.time) {
      const label = t('when.skipped', { requested: formatTimeOfDay(value.time), actual: timeText });
      return <StatusLabel role="status" icon={Info} color="warning" label={label} />;
    }
    if (dayTimes.length === 0) return null;
    const times = [...dayTimes].sort().map(formatTimeOfDay).join(', ');
    const label = t('when.otherPosts', { count: dayTimes.length, times });
    return <StatusLabel role="status" icon={Info} label={label} />;
  }

  function selectDate(date: string): void {
    playSelectionHaptic();
    onChange({ ...value, date });
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const message = renderMessage();
  return (
    <Card style={styles.card}>
      <DayPicker
        dates={listSchedulableDates(clock)}
        selectedDate={value.date}
        bookedDates={bookedTimes.map(({ date }) => date)}
        onSelect={selectDate}
      />
      <View style={[styles.timeSection, { borderTopColor }]}>
        <View style={styles.timeRow}>
          <View style={styles.timeLabel}>
            <Text variant="headline">{t('when.time')}</Text>
            <Text variant="footnote" color="textSecondary">
              {timezoneText}
            </Text>
          </View>
          <Button
            compact
            variant="secondary"
            label={timeText}
            accessibilityLabel={t('when.changeTime', { time: timeText })}
            onPress={openPicker}
          />
        </View>
        {!isPickerOpen && message}
      </View>
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        {/* Above the keys, so that they do not move under the thumb when a message appears. */}
        <View style={styles.sheetMessage}>
          {message ?? (
            <Text role="heading" variant="footnoteStrong" color="textSecondary" centered>
              {`${formatDate(value.date, 'dddd, MMMM D')} · ${timezoneText}`}
            </Text>
          )}
        </View>
        <TimePicker value={value.time} onChange={(time) => onChange({ ...value, time })} />
        <Button label={t('common:done')} onPress={() => setIsPickerOpen(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.xs },
  timeSection: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  timeLabel: { flex: 1 },
  sheetMessage: { alignItems: 'center' },
});
