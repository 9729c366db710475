import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDuration } from '@/utils/format-duration';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** How far one swipe of a screen reader moves. */
const ADJUST_STEP_MS = 1000;

interface ScrubAreaProps {
  label: string;
  /** The track represents `durationMs`, and starts `trackInset` from the left edge. */
  trackWidth: number;
  trackInset: number;
  durationMs: number;
  /** The value that screen readers announce and adjust. */
  valueMs: number;
  onScrubStart?(): void;
  onScrub(timeMs: number): void;
  onScrubEnd(timeMs: number): void;
}

/** Covers its parent, and turns a tap, a drag or a screen reader's swipe into a time. */
export function ScrubArea({
  label,
  trackWidth,
  trackInset,
  durationMs,
  valueMs,
  onScrubStart,
  onScrub,
  onScrubEnd,
}: ScrubAreaProps): ReactElement {
  const clampTime = (timeMs: number) => Math.round(Math.min(Math.max(timeMs, 0), durationMs));
  const getTimeMs = (x: number) => clampTime(((x - trackInset) / (trackWidth || 1)) * durationMs);

  const gesture = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => {
      onScrubStart?.();
      onScrub(getTimeMs(x));
    })
    .onUpdate(({ x }) => onScrub(getTimeMs(x)))
    .onFinalize(({ x }) => onScrubEnd(getTimeMs(x)));

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const timeMs = clampTime(valueMs + direction * ADJUST_STEP_MS);
    onScrubStart?.();
    onScrub(timeMs);
    onScrubEnd(timeMs);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // `role="slider"` gives no adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={valueMs}
        aria-valuetext={formatDuration(valueMs)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustValue}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
