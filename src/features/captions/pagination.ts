import type { Range, Word } from '@/api/generated/types.gen';

import type { CaptionPage, CaptionWord } from './caption-page';
import { layOutPage } from './line-layout';
import { splitIntoPhrases } from './phrases';
import { CAPTION_PRESETS, type CaptionPreset, type CaptionStyle } from './presets';

/** Costs that `paginatePhrase` minimises. Empty word slots add up to 1 more for each page. */
const PAGE_COST = 1;
const CLAUSE_END_COST = -0.6;
const LEADING_WORD_COST = 0.7;

const CLAUSE_END = /[,;:—–]["'”’)]*$/;
/** Words that belong to the words after them, and read badly at the end of a page. */
const LEADING_WORD =
  /^(?:a|an|the|my|your|our|their|of|to|in|on|at|for|with|from|by|and|but|or|if|i|too|very|mr\.|mrs\.|ms\.|dr\.)$/i;

interface PaginationInput {
  words: readonly Word[];
  /** The cuts that playback skips: none while Auto-edit is off. */
  cuts: readonly Range[];
  style: CaptionStyle;
}

interface Pagination {
  pages: CaptionPage[];
  cost: number;
}

/** Returns the pages that both the preview and the posted file show, timed to the recording. */
export function paginateCaptions({ words, cuts, style }: PaginationInput): CaptionPage[] {
  const preset = CAPTION_PRESETS[style];
  const applyCase = (word: CaptionWord) =>
    preset.uppercase ? { ...word, text: word.text.toUpperCase() } : word;
  return splitIntoPhrases(words, cuts).flatMap((phrase) =>
    paginatePhrase(phrase.map(applyCase), preset),
  );
}

/** Finds the page breaks with the lowest total cost, by dynamic programming. */
function paginatePhrase(words: CaptionWord[], preset: CaptionPreset): CaptionPage[] {
  // Element n is the best pagination of the first n words.
  const paginations: Pagination[] = [{ pages: [], cost: 0 }];

  for (let endIndex = 1; endIndex <= words.length; endIndex += 1) {
    let best: Pagination = { pages: [], cost: Infinity };
    for (
      let startIndex = Math.max(endIndex - preset.maxWordCount, 0);
      startIndex < endIndex;
      startIndex += 1
    ) {
      const pageWords = words.slice(startIndex, endIndex);
      const page = layOutPage(pageWords, preset);
      const previous = paginations[startIndex];
      if (!page || !previous) continue;
      const cost = previous.cost + getPageCost(pageWords, preset);
      if (cost <= best.cost) best = { pages: [...previous.pages, page], cost };
    }
    paginations.push(best);
  }
  return paginations.at(-1)?.pages ?? [];
}

function getPageCost(words: CaptionWord[], { maxWordCount }: CaptionPreset): number {
  const lastText = words.at(-1)?.text ?? '';
  // Squared, so that two half-full pages cost less than a full page and a lone word.
  const emptySlotCost = (1 - words.length / maxWordCount) ** 2;
  return (
    PAGE_COST +
    emptySlotCost +
    (CLAUSE_END.test(lastText) ? CLAUSE_END_COST : 0) +
    (LEADING_WORD.test(lastText) ? LEADING_WORD_COST : 0)
  );
}
