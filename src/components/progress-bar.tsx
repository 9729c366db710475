import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

/** `progress` is from 0 to 1. */
export function ProgressBar({
  progress,
  label,
}: {
  progress: number;
  label: string;
}): ReactElement {
  const colors = useColors();
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
