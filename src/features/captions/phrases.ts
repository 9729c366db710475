import type { Range, Word } from '@/api/generated/types.gen';

import type { CaptionWord } from './caption-page';

/** A gap this long in the recording ends a phrase, even if Auto-edit shortens it. */
const PAUSE_MS = 600;
/** A word stays highlighted through a gap up to this long, so that captions do not flicker. */
const MAX_BRIDGED_GAP_MS = 700;
/** How long a word stays highlighted before a longer gap. */
const HOLD_MS = 300;
/** Longer than a frame at 30 fps, so that a word without a duration is still highlighted. */
export const MIN_HIGHLIGHT_MS = 50;

const SENTENCE_END = /[.?!…。？！]["'”’)]*$/;
const ABBREVIATION = /^(?:(?:mr|mrs|ms|dr|prof|st|vs)\.|(?:[a-z]\.){2,})$/i;

/** Returns the words that remain after `cuts`, grouped at sentence ends and pauses. */
export function splitIntoPhrases(words: readonly Word[], cuts: readonly Range[]): CaptionWord[][] {
  const spokenWords = separateStartTimes(selectAudibleWords(words, cuts));
  const phrases: CaptionWord[][] = [];
  let phrase: CaptionWord[] = [];

  spokenWords.forEach((word, index) => {
    const nextWord = spokenWords[index + 1];
    phrase.push({ ...word, endMs: getHighlightEndMs(word, nextWord, cuts) });
    if (!nextWord || nextWord.startMs - word.endMs >= PAUSE_MS || isSentenceEnd(word.text)) {
      phrases.push(phrase);
      phrase = [];
    }
  });
  return phrases;
}

function selectAudibleWords(words: readonly Word[], cuts: readonly Range[]): CaptionWord[] {
  return words
    .filter((word) => {
      const middleMs = (word.startMs + word.endMs) / 2;
      return !cuts.some((cut) => cut.startMs <= middleMs && middleMs < cut.endMs);
    })
    .map(({ text, startMs, endMs }) => ({ text: text.trim().replace(/\s+/g, ' '), startMs, endMs }))
    .filter(({ text }) => text !== '');
}

function separateStartTimes(words: CaptionWord[]): CaptionWord[] {
  let earliestStartMs = 0;
  return words.map((word) => {
    const startMs = Math.max(word.startMs, earliestStartMs);
    earliestStartMs = startMs + MIN_HIGHLIGHT_MS;
    return { text: word.text, startMs, endMs: Math.max(word.endMs, earliestStartMs) };
  });
}

function getHighlightEndMs(
  word: CaptionWord,
  nextWord: CaptionWord | undefined,
  cuts: readonly Range[],
): number {
  const isBridged =
    nextWord &&
    getPlayedMs({ startMs: word.endMs, endMs: nextWord.startMs }, cuts) <= MAX_BRIDGED_GAP_MS;
  return isBridged ? nextWord.startMs : word.endMs + HOLD_MS;
}

/** Returns how much of `range` lies outside `cuts`. */
function getPlayedMs(range: Range, cuts: readonly Range[]): number {
  const getOverlapMs = (cut: Range) =>
    Math.max(Math.min(cut.endMs, range.endMs) - Math.max(cut.startMs, range.startMs), 0);
  return cuts.reduce((playedMs, cut) => playedMs - getOverlapMs(cut), range.endMs - range.startMs);
}

function isSentenceEnd(text: string): boolean {
  return SENTENCE_END.test(text) && !ABBREVIATION.test(text);
}
