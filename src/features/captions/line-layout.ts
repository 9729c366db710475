import type { CaptionPage, CaptionWord } from './caption-page';
// Advance widths in thousandths of an em. With them every device breaks lines at the same words.
import glyphWidths from './glyph-widths.json';
import { CAPTION_BLOCK, type CaptionFont, type CaptionPreset } from './presets';

const FIRST_WIDE_CODE_POINT = 0x2190;
/** Upper estimates for characters outside the table: other alphabets, then symbols and CJK. */
const LETTER_WIDTH = 900;
const WIDE_CHARACTER_WIDTH = 1250;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function formatLine(
  words: CaptionWord[],
  { wordPadding, wordSeparator }: CaptionPreset,
): string {
  return words.map(({ text }) => wordPadding + text + wordPadding).join(wordSeparator);
}

/** Returns the line's width on the canvas, with its outline or box. */
export function measureLine(words: CaptionWord[], preset: CaptionPreset): number {
  const characters = [...formatLine(words, preset).normalize('NFD').replace(COMBINING_MARKS, '')];
  const width = characters.reduce(
    (sum, character) => sum + getGlyphWidth(character, preset.font),
    0,
  );
  const margin = preset.outline?.width ?? preset.box?.paddingX ?? 0;
  return (width / 1000) * preset.fontSize + 2 * margin;
}

/**
 * Arranges `words` in one line, or else in the two most even lines. Returns null if they do not
 * fit the block. A single word always fits, at a smaller size if necessary.
 */
export function layOutPage(words: CaptionWord[], preset: CaptionPreset): CaptionPage | null {
  const { maxWidth } = CAPTION_BLOCK;
  const singleLineWidth = measureLine(words, preset);
  if (singleLineWidth <= maxWidth) return { fontScale: 1, lines: [words] };
  if (words.length === 1) {
    return { fontScale: Math.floor((maxWidth / singleLineWidth) * 100) / 100, lines: [words] };
  }

  let bestPage: CaptionPage | null = null;
  let bestWidth = maxWidth;
  for (let index = 1; index < words.length; index += 1) {
    const lines = [words.slice(0, index), words.slice(index)];
    const width = Math.max(...lines.map((line) => measureLine(line, preset)));
    if (width <= bestWidth) {
      bestPage = { fontScale: 1, lines };
      bestWidth = width;
    }
  }
  return bestPage;
}

function getGlyphWidth(character: string, font: CaptionFont): number {
  const isWide = (character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT;
  const tableWidth = glyphWidths.widths[font][glyphWidths.characters.indexOf(character)];
  return tableWidth ?? (isWide ? WIDE_CHARACTER_WIDTH : LETTER_WIDTH);
}
