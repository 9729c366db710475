import { useIsFocused } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CaptionOverlay, type PlaybackClock } from '@/features/captions/caption-overlay';
import type { CaptionPage } from '@/features/captions/caption-page';

const WORD_DURATION_MS = 450;
const STILL_WORD_INDEX = 2;
/** The hero's card is a quarter of a phone's width, where a true-to-scale caption is illegible. */
const FONT_SCALE = 1.7;

/** Plays a caption in a loop, with the overlay that draws a take's captions. */
export function SampleCaption(): ReactElement {
  const { t } = useTranslation('subscription');
  const isFocused = useIsFocused();
  const isPlaying = !useReducedMotion() && isFocused;
  const text = t('paywall.sampleCaption');
  const pages = useMemo(() => createPages(text), [text]);
  const wordCount = pages.flatMap((page) => page.lines.flat()).length;
  const clock = useMemo(() => createClock(wordCount, isPlaying), [wordCount, isPlaying]);

  return (
    <View style={styles.frame}>
      <CaptionOverlay pages={pages} style="bold" clock={clock} />
    </View>
  );
}

/** In `text`, a line break ends a line and an empty line ends a page. */
function createPages(text: string): CaptionPage[] {
  let wordIndex = 0;

  function createWord(wordText: string) {
    const startMs = wordIndex++ * WORD_DURATION_MS;
    return { text: wordText, startMs, endMs: startMs + WORD_DURATION_MS };
  }

  return text.split('\n\n').map((pageText) => ({
    fontScale: FONT_SCALE,
    lines: pageText.split('\n').map((line) => line.split(' ').map(createWord)),
  }));
}

function createClock(wordCount: number, isPlaying: boolean): PlaybackClock {
  let wordIndex = isPlaying ? 0 : STILL_WORD_INDEX;
  return {
    getTimeMs: () => wordIndex * WORD_DURATION_MS,
    subscribe(listener) {
      if (!isPlaying) return () => undefined;
      const timer = setInterval(() => {
        wordIndex = (wordIndex + 1) % wordCount;
        listener();
      }, WORD_DURATION_MS);
      return () => clearInterval(timer);
    },
  };
}

const styles = StyleSheet.create({
  // The offset keeps the enlarged caption below the creator's face.
  frame: { position: 'absolute', top: '22%', width: '100%', height: '100%' },
});
