import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ProgressRing } from '@/components/progress-ring';
import { Touchable } from '@/components/touchable';
import { VIDEO_COLORS } from '@/theme/colors';
import { ANIMATION_DURATION_MS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { MAX_DURATION_MS } from './recording-limits';
import { useElapsedMs } from './use-elapsed-ms';
import type { Recorder } from './use-recorder';

const RING_SIZE = 84;
const DISC = { size: 66, radius: 33 };
const SQUARE = { size: 34, radius: 9 };

export function RecordButton({
  recorder,
  isCameraReady,
}: {
  recorder: Recorder;
  isCameraReady: boolean;
}): ReactElement {
  const { t } = useTranslation('recorder');
  const { accent } = useColors();
  const { phase } = recorder.state;
  const elapsedMs = useElapsedMs(recorder.state);
  const isIdle = phase === 'idle';
  const isWaiting = phase === 'saving' || (isIdle && !isCameraReady);

  const { size, radius } = isIdle ? DISC : SQUARE;
  const shapeStyle = useAnimatedStyle(() => {
    const timing = { duration: ANIMATION_DURATION_MS };
    return {
      width: withTiming(size, timing),
      height: withTiming(size, timing),
      borderRadius: withTiming(radius, timing),
    };
  });

  return (
    <Touchable
      label={t(`recordButton.${phase}`)}
      disabled={isWaiting}
      onPress={() => (isIdle ? recorder.startCountdown() : recorder.stop('keep'))}>
      <ProgressRing
        progress={elapsedMs / MAX_DURATION_MS}
        size={RING_SIZE}
        strokeWidth={5}
        color={VIDEO_COLORS.foreground}
        trackColor={isIdle ? VIDEO_COLORS.foreground : VIDEO_COLORS.track}>
        {isWaiting ? (
          <ActivityIndicator color={VIDEO_COLORS.foreground} />
        ) : (
          <Animated.View style={[{ backgroundColor: accent }, shapeStyle]} />
        )}
      </ProgressRing>
    </Touchable>
  );
}
