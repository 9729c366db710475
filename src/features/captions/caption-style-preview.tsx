import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLayoutSize } from '@/utils/use-layout-size';

import { CaptionLine } from './caption-line';
import { measureLine } from './line-layout';
import { CAPTION_PRESETS, type CaptionStyle } from './presets';

const WORD_DURATION_MS = 700;
/** The share of the parent that the line may fill. */
const MAX_WIDTH_RATIO = 0.86;
const MAX_HEIGHT_RATIO = 0.5;

interface CaptionStylePreviewProps {
  style: CaptionStyle;
  /** A few words, separated by spaces. */
  text?: string;
}

/** Fills its parent with one line in `style`, whose highlight moves from word to word. */
export function CaptionStylePreview({ style, text }: CaptionStylePreviewProps): ReactElement {
  const { t } = useTranslation('captions');
  const [size, handleLayout] = useLayoutSize();
  const preset = CAPTION_PRESETS[style];
  const sampleText = text ?? t('sample');
  const words = useMemo(
    () =>
      (preset.uppercase ? sampleText.toUpperCase() : sampleText)
        .split(' ')
        .map((word) => ({ text: word, startMs: 0, endMs: 0 })),
    [sampleText, preset],
  );
  const activeWord = words[useStepCount() % words.length];
  const scale = Math.min(
    (size.width * MAX_WIDTH_RATIO) / measureLine(words, preset),
    (size.height * MAX_HEIGHT_RATIO) / preset.lineHeight,
  );

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.preview}>
      {activeWord && scale > 0 && (
        <CaptionLine words={words} activeWord={activeWord} preset={preset} scale={scale} />
      )}
    </View>
  );
}

function useStepCount(): number {
  const isMotionReduced = useReducedMotion();
  const [stepCount, setStepCount] = useState(1);

  useEffect(() => {
    if (isMotionReduced) return;
    const timer = setInterval(() => setStepCount((count) => count + 1), WORD_DURATION_MS);
    return () => clearInterval(timer);
  }, [isMotionReduced]);

  return stepCount;
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
