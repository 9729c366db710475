import type { Word } from '@/api/generated/types.gen';

import { getLengthMs } from './ranges';

/** Opening punctuation, the word itself, and closing punctuation. */
const WORD_PARTS = /^(["'“‘(¿¡]*)([^]*?)(["'”’).,!?;:…]*)$/;
/** White space, and the invisible characters that pasted text brings along. */
const SEPARATORS = /[\s\u0000-\u001f\u007f\u200b]+/;
const CAPITALIZED_WORD = /^\p{Lu}\p{Ll}+(?:$|[\s'’])/u;

export function splitText(text: string): string[] {
  return text.split(SEPARATORS).filter((part) => part !== '');
}

export function removePunctuation(text: string): string {
  return parseWord(text).stem;
}

/** Returns the indexes of the words spelled like `words[index]`, ignoring case and punctuation. */
export function findOccurrences(words: readonly Word[], index: number): number[] {
  const spelling = getSpelling(words[index]?.text ?? '');
  if (spelling === '') return [index];
  return words.flatMap((word, otherIndex) =>
    getSpelling(word.text) === spelling ? otherIndex : [],
  );
}

/** Gives `words[index]` a new text, of any number of words, within its time span. */
export function replaceWord(words: readonly Word[], index: number, text: string): Word[] {
  return words.flatMap((word, otherIndex) => (otherIndex === index ? respell(word, text) : word));
}

/** Like `replaceWord` for every occurrence. The others keep their own punctuation and capital. */
export function replaceOccurrences(words: readonly Word[], index: number, text: string): Word[] {
  const indexes = new Set(findOccurrences(words, index));
  const originalStem = removePunctuation(words[index]?.text ?? '');
  const newStem = removePunctuation(splitText(text).join(' '));

  return words.flatMap((word, otherIndex) => {
    if (!indexes.has(otherIndex)) return word;
    if (otherIndex === index || newStem === '') return respell(word, text);
    const { opening, stem, closing } = parseWord(word.text);
    return respell(word, opening + matchCase(newStem, originalStem, stem) + closing);
  });
}

export function toggleFiller(words: readonly Word[], index: number): Word[] {
  return words.map((word, otherIndex) =>
    otherIndex === index ? { ...word, filler: !word.filler } : word,
  );
}

/** Shares the word's time among the parts of `text`, in proportion to their lengths. */
function respell(word: Word, text: string): Word[] {
  const parts = splitText(text);
  // A blank word has no caption, and still protects its sound from being cut.
  if (parts.length === 0) return [{ ...word, text: '' }];

  // A filler that turns out to be another word was never a filler.
  const filler = word.filler && getSpelling(parts.join(' ')) === getSpelling(word.text);
  const characterDurationMs = getLengthMs(word) / parts.join('').length;
  const getBoundaryMs = (partCount: number) =>
    word.startMs + Math.round(parts.slice(0, partCount).join('').length * characterDurationMs);
  return parts.map((part, index) => ({
    text: part,
    startMs: getBoundaryMs(index),
    endMs: getBoundaryMs(index + 1),
    filler,
  }));
}

/** A capital that the creator added, as for a name, applies everywhere. An inherited one does not. */
function matchCase(newStem: string, originalStem: string, occurrenceStem: string): string {
  const initial = newStem.charAt(0);
  if (CAPITALIZED_WORD.test(occurrenceStem)) {
    return newStem === newStem.toLowerCase() ? initial.toUpperCase() + newStem.slice(1) : newStem;
  }
  const isCapitalInherited = CAPITALIZED_WORD.test(originalStem) && CAPITALIZED_WORD.test(newStem);
  return isCapitalInherited ? initial.toLowerCase() + newStem.slice(1) : newStem;
}

function getSpelling(text: string): string {
  return removePunctuation(text).toLowerCase().replaceAll('’', "'");
}

function parseWord(text: string): { opening: string; stem: string; closing: string } {
  const [, opening = '', stem = '', closing = ''] = WORD_PARTS.exec(text) ?? [];
  return { opening, stem, closing };
}
