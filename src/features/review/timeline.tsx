import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Range } from '@/api/generated/types.gen';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { sumLengthsMs } from '@/features/editing/ranges';
import { getRetainedRanges, mapToOutputTime } from '@/features/editing/time-mapping';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { formatDuration } from '@/utils/format-duration';
import { useLayoutSize } from '@/utils/use-layout-size';

import type { Playback } from './playback';
import { ScrubArea } from './scrub-area';
import { useIsPlaying, usePlaybackValue } from './use-playback';
import { Waveform, WAVEFORM_HEIGHT } from './waveform';

const TRACK_INSET = SPACING.sm;
const PLAYHEAD_WIDTH = 3;

interface TimelineProps {
  playback: Playback;
  levels: readonly number[];
  cuts: readonly Range[];
  durationMs: number;
  trailing?: ReactNode;
}

/** The waveform spans the whole recording, while the times beside it are those of the output. */
export function Timeline({
  playback,
  levels,
  cuts,
  durationMs,
  trailing,
}: TimelineProps): ReactElement {
  const { t } = useTranslation('review');
  const colors = useColors();
  const [size, handleLayout] = useLayoutSize();
  const width = Math.max(size.width - 2 * TRACK_INSET, 0);
  const retainedRanges = getRetainedRanges(cuts, durationMs);
  const outputDuration = formatDuration(sumLengthsMs(retainedRanges));

  const playheadX = useSharedValue(0);
  const playedStyle = useAnimatedStyle(() => ({ width: playheadX.get() }));
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadX.get() }] }));

  useEffect(() => {
    const movePlayhead = () => playheadX.set((playback.getTimeMs() / durationMs) * width);
    movePlayhead();
    return playback.subscribe(movePlayhead);
  }, [playback, playheadX, durationMs, width]);

  return (
    <View style={styles.row}>
      <PlayButton playback={playback} />
      <View onLayout={handleLayout} style={[styles.track, { backgroundColor: colors.surface }]}>
        <View style={styles.waveform}>
          <Waveform {...{ levels, cuts, durationMs, width }} color="textSecondary" />
        </View>
        <Animated.View style={[styles.waveform, playedStyle]}>
          <View style={{ width }}>
            <Waveform {...{ levels, cuts, durationMs, width }} color="text" />
          </View>
        </Animated.View>
        <Animated.View style={[styles.playhead, { backgroundColor: colors.text }, playheadStyle]} />
        <PlayheadScrubArea playback={playback} durationMs={durationMs} trackWidth={width} />
      </View>
      <View>
        <ElapsedTime playback={playback} retainedRanges={retainedRanges} />
        <Text
          variant="footnoteStrong"
          tabular
          aria-label={t('player.duration', { duration: outputDuration })}>
          {outputDuration}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

function PlayButton({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation('review');
  const isPlaying = useIsPlaying(playback);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'player.pause' : 'player.play')}
      filled
      onPress={() => playback.togglePlaying()}
    />
  );
}

function PlayheadScrubArea({
  playback,
  ...props
}: Pick<TimelineProps, 'playback' | 'durationMs'> & { trackWidth: number }): ReactElement {
  const { t } = useTranslation('review');
  const valueMs = usePlaybackValue(playback, (timeMs) => Math.floor(timeMs / 1000) * 1000);
  const wasPlayingRef = useRef(false);

  function pauseWhileScrubbing(): void {
    wasPlayingRef.current = playback.getIsPlaying();
    playback.pause();
  }

  return (
    <ScrubArea
      {...props}
      label={t('player.playhead')}
      trackInset={TRACK_INSET}
      valueMs={valueMs}
      onScrubStart={pauseWhileScrubbing}
      onScrub={(timeMs) => playback.seek(timeMs)}
      onScrubEnd={() => wasPlayingRef.current && playback.play()}
    />
  );
}

function ElapsedTime({
  playback,
  retainedRanges,
}: {
  playback: Playback;
  retainedRanges: readonly Range[];
}): ReactElement {
  const elapsedTime = usePlaybackValue(playback, (timeMs) =>
    formatDuration(mapToOutputTime(timeMs, retainedRanges)),
  );
  return (
    <Text variant="footnote" color="textSecondary" tabular aria-hidden>
      {elapsedTime}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, height: WAVEFORM_HEIGHT, borderRadius: RADIUS.thumbnail + 2 },
  waveform: { position: 'absolute', left: TRACK_INSET, overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: TRACK_INSET - PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    borderRadius: RADIUS.pill,
  },
});
