import type { Word } from '@/api/generated/types.gen';

export const RECENT_TAKE_COUNT = 10;
/** Fewer words give no meaningful pace. */
const MIN_WORD_COUNT = 5;
/** A longer gap is dead air, which says nothing about how fast the creator talks. */
const MAX_COUNTED_GAP_MS = 700;
/** Smaller differences from the usual count as none. */
const PACE_TOLERANCE_RATIO = 0.08;
const FILLER_TOLERANCE_COUNT = 1;
/** Judges the pace of a creator who has no earlier take. */
const STEADY_WORDS_PER_MINUTE = { min: 120, max: 190 };

export interface Delivery {
  wordsPerMinute: number;
  fillerCount: number;
  pace: 'faster' | 'slower' | 'usual' | 'quick' | 'slow' | 'steady';
  fillers: 'none' | 'fewer' | 'more' | 'plain';
}

interface Measurement {
  wordCount: number;
  fillerCount: number;
  speechMs: number;
}

/** Compares `words` with the transcripts of recent takes. Returns null for too little speech. */
export function assessDelivery(
  words: readonly Word[],
  recentTranscripts: readonly (readonly Word[])[],
): Delivery | null {
  const current = measureSpeech([words]);
  if (!isMeasurable(current)) return null;
  const recent = measureSpeech(recentTranscripts);
  const usual = isMeasurable(recent) ? recent : null;
  return {
    wordsPerMinute: Math.round(getWordsPerMinute(current)),
    fillerCount: current.fillerCount,
    pace: comparePace(current, usual),
    fillers: compareFillers(current, usual),
  };
}

function comparePace(current: Measurement, usual: Measurement | null): Delivery['pace'] {
  const wordsPerMinute = getWordsPerMinute(current);
  if (!usual) {
    if (wordsPerMinute > STEADY_WORDS_PER_MINUTE.max) return 'quick';
    return wordsPerMinute < STEADY_WORDS_PER_MINUTE.min ? 'slow' : 'steady';
  }
  const change = wordsPerMinute / getWordsPerMinute(usual) - 1;
  if (Math.abs(change) < PACE_TOLERANCE_RATIO) return 'usual';
  return change > 0 ? 'faster' : 'slower';
}

/** Compares with the number of fillers that the creator usually says in as many words. */
function compareFillers(current: Measurement, usual: Measurement | null): Delivery['fillers'] {
  if (current.fillerCount === 0) return 'none';
  if (!usual) return 'plain';
  const difference =
    current.fillerCount - (usual.fillerCount / usual.wordCount) * current.wordCount;
  if (Math.abs(difference) < FILLER_TOLERANCE_COUNT) return 'plain';
  return difference > 0 ? 'more' : 'fewer';
}

function measureSpeech(transcripts: readonly (readonly Word[])[]): Measurement {
  const allWords = transcripts.flat();
  const fillerCount = allWords.filter((word) => word.filler).length;
  const durationsMs = transcripts.flatMap((words) =>
    words.map(({ startMs, endMs }, index) => {
      const gapMs = (words[index + 1]?.startMs ?? endMs) - endMs;
      return endMs - startMs + Math.min(gapMs, MAX_COUNTED_GAP_MS);
    }),
  );
  return {
    wordCount: allWords.length - fillerCount,
    fillerCount,
    speechMs: durationsMs.reduce((sumMs, durationMs) => sumMs + durationMs, 0),
  };
}

function isMeasurable({ wordCount, speechMs }: Measurement): boolean {
  return wordCount >= MIN_WORD_COUNT && speechMs > 0;
}

function getWordsPerMinute({ wordCount, speechMs }: Measurement): number {
  return (wordCount / speechMs) * 60_000;
}
