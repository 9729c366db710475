import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS, TOUCH_TARGET } from '@/theme/tokens';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { useColors } from '@/theme/use-colors';
import { playSelectionHaptic } from '@/utils/haptics';

import { Text } from './text';

const INSET = 3;

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const widthPercent = 100 / segments.length;
  const leftPercent = segments.findIndex((segment) => segment.value === value) * widthPercent;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));

  function selectSegment(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View style={[styles.track, { backgroundColor: colors.surface }]}>
      <View role="tablist" style={styles.segments}>
        <Animated.View
          style={[
            styles.indicator,
            { width: `${widthPercent}%`, backgroundColor: colors.text },
            indicatorStyle,
          ]}
        />
        {segments.map((segment) => (
          <Pressable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={segment.value === value}
            onPress={() => selectSegment(segment.value)}
            style={styles.segment}>
            <Text
              variant="bodyStrong"
              color={segment.value === value ? 'background' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE.fixedArea}
              style={styles.label}>
              {segment.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: INSET, borderRadius: RADIUS.pill },
  segments: { flexDirection: 'row' },
  indicator: { position: 'absolute', top: INSET, bottom: INSET, borderRadius: RADIUS.pill },
  segment: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 14, letterSpacing: -0.2 },
});
