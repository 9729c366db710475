import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { is24HourClock } from '@/utils/device-locale';
import { playSelectionHaptic } from '@/utils/haptics';
import {
  formatTimeOfDay,
  parseTimeOfDay,
  serializeTimeOfDay,
  type TimeOfDay,
} from '@/utils/time-of-day';

import { IconButton } from './icon-button';
import { SegmentedControl } from './segmented-control';
import { Text } from './text';
import { Touchable } from './touchable';

const COLUMN_COUNT = 6;
const CELL_INSET = 2;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimePickerProps {
  /** "HH:mm". */
  value: string;
  onChange(value: string): void;
}

/** Picks a time of day by taps alone, so it never competes with a sheet or screen for a drag. */
export function TimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { hour, minute } = parseTimeOfDay(value);
  const is24Hour = is24HourClock();
  const isAfternoon = hour >= 12;
  const periodHours = isAfternoon ? HOURS.slice(12) : HOURS.slice(0, 12);

  function changeTime(changes: Partial<TimeOfDay>): void {
    onChange(serializeTimeOfDay({ hour, minute, ...changes }));
  }

  return (
    <View style={styles.picker}>
      <View style={styles.readout}>
        <IconButton
          icon={Minus}
          label={t('timePicker.earlier')}
          onPress={() => changeTime({ minute: minute - 1 })}
        />
        <Text variant="title" centered tabular aria-live="polite" style={styles.time}>
          {formatTimeOfDay(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={t('timePicker.later')}
          onPress={() => changeTime({ minute: minute + 1 })}
        />
      </View>
      {!is24Hour && (
        <SegmentedControl
          segments={[
            { value: 'am', label: t('timePicker.am') },
            { value: 'pm', label: t('timePicker.pm') },
          ]}
          value={isAfternoon ? 'pm' : 'am'}
          onChange={(period) => changeTime({ hour: (hour % 12) + (period === 'pm' ? 12 : 0) })}
        />
      )}
      <NumberGrid
        label={t('timePicker.hour')}
        values={is24Hour ? HOURS : periodHours}
        selectedValue={hour}
        formatValue={(option) => (is24Hour ? padNumber(option) : String(option % 12 || 12))}
        onSelect={(option) => changeTime({ hour: option })}
      />
      <NumberGrid
        label={t('timePicker.minute')}
        values={MINUTES}
        selectedValue={minute}
        formatValue={padNumber}
        onSelect={(option) => changeTime({ minute: option })}
      />
    </View>
  );
}

interface NumberGridProps {
  label: string;
  values: number[];
  selectedValue: number;
  formatValue(value: number): string;
  onSelect(value: number): void;
}

function NumberGrid(props: NumberGridProps): ReactElement {
  const { label, values, selectedValue, formatValue, onSelect } = props;
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="sectionLabel" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <View style={styles.grid}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <View key={value} style={styles.cell}>
              <Touchable
                role="radio"
                label={`${label} ${formatValue(value)}`}
                aria-checked={isSelected}
                pressedScale={0.9}
                onPress={() => {
                  playSelectionHaptic();
                  onSelect(value);
                }}
                style={[
                  styles.key,
                  { backgroundColor: isSelected ? colors.text : colors.surface },
                ]}>
                <Text
                  variant="headline"
                  color={isSelected ? 'background' : 'text'}
                  maxFontSizeMultiplier={1.5}
                  tabular>
                  {formatValue(value)}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  readout: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
  group: { gap: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_INSET },
  // Rounded down, because a row that exceeds 100% by a rounding error would wrap early.
  cell: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, padding: CELL_INSET },
  key: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
  },
});
