import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { TOUCH_TARGET } from '@/theme/tokens';
import { useLayoutSize } from '@/utils/use-layout-size';

import { DayCell, type DayPickerProps } from './day-cell';

const MAX_VISIBLE_DAY_COUNT = 7;

/** A week of days, starting today, that scrolls to the last schedulable day. */
export function WeekStrip(props: DayPickerProps): ReactElement {
  const { dates, selectedDate, bookedDates, onSelect } = props;
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [{ width }, handleLayout] = useLayoutSize();
  const dayWidth = Math.max(width / MAX_VISIBLE_DAY_COUNT, TOUCH_TARGET);
  const selectedOffset = dates.indexOf(selectedDate) * dayWidth;

  useEffect(() => {
    const dayCenter = selectedOffset + dayWidth / 2 - offsetRef.current;
    const isVisible = dayCenter > 0 && dayCenter < width;
    if (width === 0 || isVisible) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 3 * dayWidth), animated: false });
  }, [selectedOffset, dayWidth, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      snapToInterval={dayWidth}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.x;
      }}
      onLayout={handleLayout}>
      {dates.map((date) => (
        <View key={date} style={{ width: dayWidth }}>
          <DayCell
            showsWeekday
            date={date}
            isSelected={date === selectedDate}
            hasPost={bookedDates.includes(date)}
            onPress={() => onSelect(date)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
