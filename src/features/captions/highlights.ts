import type { CaptionPage, CaptionWord } from './caption-page';

export interface Highlight {
  page: CaptionPage;
  word: CaptionWord;
}

/** Returns one highlight for each word of `pages`, in order of time. */
export function listHighlights(pages: readonly CaptionPage[]): Highlight[] {
  return pages.flatMap((page) => page.lines.flat().map((word) => ({ page, word })));
}

/** Returns the element of `highlights` that is active at `timeMs`, by binary search. */
export function findHighlight(highlights: readonly Highlight[], timeMs: number): Highlight | null {
  let lowIndex = 0;
  let highIndex = highlights.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const highlight = highlights[middleIndex];
    if (!highlight || timeMs < highlight.word.startMs) highIndex = middleIndex;
    else if (timeMs >= highlight.word.endMs) lowIndex = middleIndex + 1;
    else return highlight;
  }
  return null;
}
