import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';

import type { DayPickerProps } from './day-cell';
import { formatDate } from './local-time';
import { MonthGrid } from './month-grid';
import { WeekStrip } from './week-strip';

/** A week strip that opens into the month. */
export function DayPicker(props: DayPickerProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [openMonth, setOpenMonth] = useState<string | null>(null);

  const selectedMonth = formatDate(props.selectedDate, 'YYYY-MM');
  const months = [...new Set(props.dates.map((date) => formatDate(date, 'YYYY-MM')))];
  const month = openMonth ?? selectedMonth;
  const previousMonth = months[months.indexOf(month) - 1];
  const nextMonth = months[months.indexOf(month) + 1];

  return (
    <View role="radiogroup" aria-label={t('when.day')}>
      <View style={styles.header}>
        <Text variant="headline" style={styles.month}>
          {formatDate(`${month}-01`, 'MMMM')}
        </Text>
        {openMonth && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('when.previousMonth')}
              background={null}
              disabled={!previousMonth}
              onPress={() => setOpenMonth(previousMonth ?? month)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('when.nextMonth')}
              background={null}
              disabled={!nextMonth}
              onPress={() => setOpenMonth(nextMonth ?? month)}
            />
          </>
        )}
        <IconButton
          icon={openMonth ? ChevronUp : CalendarDays}
          label={openMonth ? t('when.showWeek') : t('when.showMonth')}
          background={null}
          color="textSecondary"
          onPress={() => setOpenMonth(openMonth ? null : selectedMonth)}
        />
      </View>
      {openMonth ? <MonthGrid {...props} month={openMonth} /> : <WeekStrip {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  month: { flex: 1, paddingLeft: SPACING.xs },
});
