import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, DISABLED_OPACITY, RADIUS, TOUCH_TARGET } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { playSelectionHaptic } from '@/utils/haptics';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={[styles.target, disabled && styles.disabled]}>
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.border }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onAccent }, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 4, padding: 2, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
  disabled: { opacity: DISABLED_OPACITY },
});
