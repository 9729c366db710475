import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

import { DayCell, type DayPickerProps } from './day-cell';
import { formatWeekday } from './local-time';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** `month` is "YYYY-MM". */
export function MonthGrid(props: DayPickerProps & { month: string }): ReactElement {
  const { month, dates, selectedDate, bookedDates, onSelect } = props;
  const markings = dates.map((date) => [
    date,
    { selected: date === selectedDate, marked: bookedDates.includes(date) },
  ]);

  return (
    <Calendar
      initialDate={`${month}-01`}
      firstDay={getFirstWeekday()}
      hideExtraDays
      markedDates={Object.fromEntries(markings)}
      onDayPress={({ dateString }) => onSelect(dateString)}
      customHeader={WeekdayHeader}
      dayComponent={CalendarDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

interface CalendarDayProps {
  date?: DateData;
  /** Only a selectable date has a marking. */
  marking?: { selected?: boolean; marked?: boolean };
  onPress?(date?: DateData): void;
}

function CalendarDay({ date, marking, onPress }: CalendarDayProps): ReactElement | null {
  if (!date) return null;
  return (
    <DayCell
      date={date.dateString}
      isSelected={marking?.selected ?? false}
      hasPost={marking?.marked ?? false}
      disabled={!marking}
      onPress={() => onPress?.(date)}
    />
  );
}

function WeekdayHeader(): ReactElement {
  const weekdays = Array.from({ length: 7 }, (_, index) => (getFirstWeekday() + index) % 7);
  return (
    <View aria-hidden style={styles.header}>
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          centered
          style={styles.weekday}>
          {formatWeekday(weekday, 'ddd')}
        </Text>
      ))}
    </View>
  );
}

/** Returns the day on which the phone's week starts. 0 is Sunday, which the phone numbers 1. */
function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { flexDirection: 'row', paddingTop: 9, paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
