import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/utils/use-layout-size';

import { CaptionLine } from './caption-line';
import type { CaptionPage } from './caption-page';
import { findHighlight, listHighlights } from './highlights';
import { CAPTION_BLOCK, CAPTION_CANVAS, CAPTION_PRESETS, type CaptionStyle } from './presets';

/** The playback position in the recording, which changes without a React render. */
export interface PlaybackClock {
  getTimeMs(): number;
  subscribe(listener: () => void): () => void;
}

interface CaptionOverlayProps {
  pages: readonly CaptionPage[];
  style: CaptionStyle;
  clock: PlaybackClock;
}

/** Draws captions over a 9:16 parent. It renders only when the highlighted word changes. */
export function CaptionOverlay({ pages, style, clock }: CaptionOverlayProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const highlights = useMemo(() => listHighlights(pages), [pages]);
  const highlight = useSyncExternalStore(clock.subscribe, () =>
    findHighlight(highlights, clock.getTimeMs()),
  );
  // Until the first layout, the text is present but invisible: Android rejects a font size of 0.
  const scale = size.width / CAPTION_CANVAS.width || 1;

  return (
    <View
      testID="caption-overlay"
      onLayout={handleLayout}
      style={[styles.overlay, size.width === 0 && styles.unmeasured]}>
      {highlight && (
        <View
          style={[
            styles.block,
            { bottom: (CAPTION_CANVAS.height - CAPTION_BLOCK.bottom) * scale },
          ]}>
          {highlight.page.lines.map((words, index) => (
            <CaptionLine
              key={index}
              words={words}
              activeWord={highlight.word}
              preset={CAPTION_PRESETS[style]}
              scale={scale * highlight.page.fontScale}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    userSelect: 'none',
  },
  unmeasured: { opacity: 0 },
  block: { position: 'absolute', left: 0, right: 0 },
});
