import type { CaptionPageRequest, CaptionWordRequest } from '@/api/generated/types.gen';

/** A word as it is displayed, and the interval in which it is highlighted. */
export type CaptionWord = CaptionWordRequest;

/** Lines of words that are shown together. `fontScale` is below 1 if a word is too wide. */
export type CaptionPage = CaptionPageRequest;

/** Returns the same pages with every time passed through `mapTimeMs`, which must not decrease. */
export function retimePages(
  pages: CaptionPage[],
  mapTimeMs: (timeMs: number) => number,
): CaptionPage[] {
  const retimeWord = ({ text, startMs, endMs }: CaptionWord): CaptionWord => ({
    text,
    startMs: Math.round(mapTimeMs(startMs)),
    endMs: Math.round(mapTimeMs(endMs)),
  });
  return pages.map((page) => ({ ...page, lines: page.lines.map((line) => line.map(retimeWord)) }));
}
