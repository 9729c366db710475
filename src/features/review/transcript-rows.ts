import type { Range, Word } from '@/api/generated/types.gen';

/** About two lines on a phone, so that a row fits in the panel while it is being followed. */
const MAX_ROW_LENGTH = 52;
const SENTENCE_END = /[.?!…]["'”’)]*$/;

export interface TranscriptWord {
  word: Word;
  /** In the take's words. */
  index: number;
  /** When the word is highlighted: from its start until the next word starts. */
  activeRange: Range;
}

export interface TranscriptRow {
  startMs: number;
  words: TranscriptWord[];
}

/** Starts a row with each sentence, and whenever a row is full. A sentence's last word starts none. */
export function groupIntoRows(words: readonly Word[]): TranscriptRow[] {
  const rows: TranscriptRow[] = [];
  words.forEach((word, index) => {
    const activeRange = { startMs: word.startMs, endMs: words[index + 1]?.startMs ?? word.endMs };
    const entry = { word, index, activeRange };
    const row = rows.at(-1);
    const rowText = row?.words.map((rowWord) => rowWord.word.text).join(' ') ?? '';
    const fitsInRow =
      rowText.length + word.text.length < MAX_ROW_LENGTH || SENTENCE_END.test(word.text);
    if (row && fitsInRow && !SENTENCE_END.test(rowText)) row.words.push(entry);
    else rows.push({ startMs: word.startMs, words: [entry] });
  });
  return rows;
}

export function findRowIndex(rows: readonly TranscriptRow[], timeMs: number): number {
  return Math.max(rows.filter((row) => row.startMs <= timeMs).length - 1, 0);
}
