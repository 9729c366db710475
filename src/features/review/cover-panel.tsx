import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Range } from '@/api/generated/types.gen';
import { Text } from '@/components/text';
import { findRetainedTime, mapToOutputTime } from '@/features/editing/time-mapping';
import type { LocalTake } from '@/features/takes/take-record';
import { VIDEO_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { formatDuration } from '@/utils/format-duration';
import { playSelectionHaptic } from '@/utils/haptics';
import { useLayoutSize } from '@/utils/use-layout-size';

import { Filmstrip } from './filmstrip';
import { PanelHeader } from './panel-header';
import type { Playback } from './playback';
import { ScrubArea } from './scrub-area';
import type { EditHandler } from './use-edit-history';

const STRIP_HEIGHT = 56;
const WINDOW_WIDTH = 40;

interface CoverPanelProps {
  take: LocalTake;
  retainedRanges: readonly Range[];
  playback: Playback;
  onEdit: EditHandler;
}

/** The player is the large preview: it pauses on the frame under the window. */
export function CoverPanel({
  take,
  retainedRanges,
  playback,
  onEdit,
}: CoverPanelProps): ReactElement {
  const { t } = useTranslation('review');
  const colors = useColors();
  const [size, handleLayout] = useLayoutSize();
  const [draggedTimeMs, setDraggedTimeMs] = useState<number | null>(null);
  const windowTimeMs = draggedTimeMs ?? findRetainedTime(take.coverTimeMs, retainedRanges);
  const frameTimeMs = findRetainedTime(windowTimeMs, retainedRanges);
  const trackWidth = Math.max(size.width - WINDOW_WIDTH, 0);
  const windowLeft = (windowTimeMs / take.durationMs) * trackWidth;

  useEffect(() => playback.pauseAt(frameTimeMs), [playback, frameTimeMs]);

  function chooseCover(timeMs: number): void {
    setDraggedTimeMs(null);
    playSelectionHaptic();
    onEdit({ coverTimeMs: findRetainedTime(timeMs, retainedRanges) });
  }

  return (
    <>
      <PanelHeader
        title={t('cover.title')}
        detail={t('cover.detail')}
        trailing={
          <Text variant="footnoteStrong" tabular aria-hidden>
            {formatDuration(mapToOutputTime(frameTimeMs, retainedRanges))}
          </Text>
        }
      />
      <View onLayout={handleLayout} style={styles.strip}>
        <Filmstrip take={take} />
        <View style={[styles.shade, styles.shadeBefore, { width: windowLeft + SPACING.xs }]} />
        <View
          style={[styles.shade, styles.shadeAfter, { width: trackWidth - windowLeft + SPACING.xs }]}
        />
        <View style={[styles.window, { left: windowLeft, borderColor: colors.accent }]} />
        <ScrubArea
          label={t('cover.slider')}
          trackWidth={trackWidth}
          trackInset={WINDOW_WIDTH / 2}
          durationMs={take.durationMs}
          valueMs={frameTimeMs}
          onScrub={setDraggedTimeMs}
          onScrubEnd={chooseCover}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  shade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: VIDEO_COLORS.glass,
    opacity: 0.7,
  },
  shadeBefore: {
    left: 0,
    borderTopLeftRadius: RADIUS.thumbnail,
    borderBottomLeftRadius: RADIUS.thumbnail,
  },
  shadeAfter: {
    right: 0,
    borderTopRightRadius: RADIUS.thumbnail,
    borderBottomRightRadius: RADIUS.thumbnail,
  },
  window: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: -SPACING.xs,
    width: WINDOW_WIDTH,
    borderWidth: SPACING.xs,
    borderRadius: RADIUS.thumbnail,
  },
});
