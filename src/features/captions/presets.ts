import type { Take } from '@/api/generated/types.gen';

// The server draws captions from this same file. Lengths are pixels of the canvas.
import design from '../../../server/daytake/takes/rendering/assets/caption-presets.json';

export type CaptionStyle = Take['captionStyle'];
export type CaptionFont = keyof typeof design.fonts;

export interface CaptionPreset {
  font: CaptionFont;
  fontSize: number;
  lineHeight: number;
  uppercase: boolean;
  maxWordCount: number;
  /** Text on both sides of each word. It is highlighted with the word. */
  wordPadding: string;
  wordSeparator: string;
  inactiveColor: string;
  activeColor: string;
  shadow: { color: string; offsetY: number; blurRadius: number } | null;
  outline: { color: string; width: number } | null;
  box: { color: string; activeColor: string; paddingX: number } | null;
}

export const CAPTION_CANVAS = design.canvas;
export const CAPTION_BLOCK = design.block;
export const CAPTION_PRESETS = design.presets as Record<CaptionStyle, CaptionPreset>;
export const CAPTION_STYLES = Object.keys(CAPTION_PRESETS) as CaptionStyle[];

/** Returns the font's ascent plus its descent, at the preset's size. */
export function getTextHeight({ font, fontSize }: CaptionPreset): number {
  const { ascent, descent, unitsPerEm } = design.fonts[font];
  return ((ascent + descent) / unitsPerEm) * fontSize;
}
