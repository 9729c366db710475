import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import type { CaptionWord } from './caption-page';
import { formatLine } from './line-layout';
import { getTextHeight, type CaptionPreset } from './presets';

/** Native text has no stroke, so an outline is this many copies of the text, shifted in a circle. */
const OUTLINE_COPY_COUNT = 16;
/** The group makes `split` return emoji at odd indexes. */
const EMOJI = /([\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}\u200d\ufe0f]+)/u;

interface BackdropProps {
  words: CaptionWord[];
  preset: CaptionPreset;
  /** Points on the screen for each pixel of the preset. */
  scale: number;
}

/** One line of a page. It has the same layers as the server's subtitles: backdrop, then text. */
export function CaptionLine({
  words,
  preset,
  scale,
  activeWord,
}: BackdropProps & { activeWord: CaptionWord }): ReactElement {
  const { wordPadding, wordSeparator, shadow } = preset;
  const activeStyle = { color: preset.activeColor, backgroundColor: preset.box?.activeColor };
  const shadowStyle = shadow && {
    textShadowColor: shadow.color,
    textShadowOffset: { width: 0, height: shadow.offsetY * scale },
    textShadowRadius: shadow.blurRadius * scale,
  };

  return (
    <View style={{ height: preset.lineHeight * scale }}>
      <Backdrop words={words} preset={preset} scale={scale} />
      <Text
        testID="caption-line"
        allowFontScaling={false}
        style={[getLayerStyle(preset, scale), { color: preset.inactiveColor }, shadowStyle]}>
        {words.map((word, index) => (
          <Fragment key={index}>
            {index > 0 && wordSeparator}
            <Text
              testID={word === activeWord ? 'active-caption-word' : undefined}
              style={word === activeWord && activeStyle}>
              {wordPadding + word.text + wordPadding}
            </Text>
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

/** The box or outline. It renders once for each page, not for each highlighted word. */
const Backdrop = memo(function Backdrop({ words, preset, scale }: BackdropProps): ReactElement {
  const { box, outline } = preset;
  const text = formatLine(words, preset);

  return (
    <View aria-hidden style={styles.backdrop}>
      {box && (
        <View
          style={[
            styles.box,
            { backgroundColor: box.color, paddingHorizontal: box.paddingX * scale },
          ]}>
          <Text allowFontScaling={false} style={[getFontStyle(preset, scale), styles.invisible]}>
            {text}
          </Text>
        </View>
      )}
      {outline &&
        Array.from({ length: OUTLINE_COPY_COUNT }, (_, index) => {
          const angle = (2 * Math.PI * index) / OUTLINE_COPY_COUNT;
          const radius = outline.width * scale;
          const transform = [
            { translateX: radius * Math.cos(angle) },
            { translateY: radius * Math.sin(angle) },
          ];
          return (
            <Text
              key={index}
              allowFontScaling={false}
              style={[getLayerStyle(preset, scale), { color: outline.color, transform }]}>
              {hideEmoji(text)}
            </Text>
          );
        })}
    </View>
  );
});

/** Emoji ignore the text colour, so their copies would be a blur and not an outline. */
function hideEmoji(text: string): (string | ReactElement)[] {
  return text.split(EMOJI).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.transparent}>
        {part}
      </Text>
    ),
  );
}

function getFontStyle(preset: CaptionPreset, scale: number): TextStyle {
  return {
    fontFamily: preset.font,
    fontSize: preset.fontSize * scale,
    // The font's own height: platforms distribute any extra line height differently.
    lineHeight: getTextHeight(preset) * scale,
    includeFontPadding: false,
  };
}

/** Centres the text on its line. */
function getLayerStyle(preset: CaptionPreset, scale: number): TextStyle {
  // Android clips a shadow to the bounds of its text.
  const padding = 2 * (preset.shadow?.blurRadius ?? 0);
  return {
    ...getFontStyle(preset, scale),
    position: 'absolute',
    top: ((preset.lineHeight - getTextHeight(preset)) / 2 - padding) * scale,
    left: 0,
    right: 0,
    paddingVertical: padding * scale,
    textAlign: 'center',
  };
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  box: { flex: 1, alignSelf: 'center' },
  invisible: { opacity: 0 },
  transparent: { color: 'transparent' },
});
