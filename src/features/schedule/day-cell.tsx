import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { DISABLED_OPACITY, RADIUS, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { formatDate } from './local-time';

/** What the week strip and the month show. Dates are "YYYY-MM-DD". */
export interface DayPickerProps {
  /** The selectable dates, starting today. */
  dates: string[];
  selectedDate: string;
  bookedDates: string[];
  onSelect(date: string): void;
}

interface DayCellProps {
  date: string;
  isSelected: boolean;
  hasPost: boolean;
  showsWeekday?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function DayCell(props: DayCellProps): ReactElement {
  const { date, isSelected, hasPost, showsWeekday, disabled, onPress } = props;
  const { t } = useTranslation('schedule');
  const colors = useColors();
  const name = formatDate(date, 'dddd, MMMM D');
  const dotColor = isSelected ? colors.background : colors.accentText;

  return (
    <Touchable
      role="radio"
      label={hasPost ? t('when.dayWithPost', { day: name }) : name}
      aria-checked={isSelected}
      disabled={disabled}
      pressedScale={0.92}
      onPress={() => onPress()}
      style={[
        styles.cell,
        isSelected && { backgroundColor: colors.text },
        disabled && styles.disabled,
      ]}>
      {showsWeekday && (
        <Text
          variant="caption"
          color={isSelected ? 'background' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'ddd')}
        </Text>
      )}
      <Text
        variant="headline"
        color={isSelected ? 'background' : 'text'}
        maxFontSizeMultiplier={1.5}
        tabular>
        {formatDate(date, 'D')}
      </Text>
      <View style={[styles.dot, hasPost && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingTop: 9,
    paddingBottom: 6,
    borderRadius: 14,
  },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
