import type { Range } from '@/api/generated/types.gen';

import { findGapCuts, type Cut, type Speech } from './gap-cuts';
import { areOverlapping, getLengthMs, invertRanges, sumLengthsMs } from './ranges';
import { FRAME_MS } from './time-mapping';

/** Instagram's shortest Reel. */
export const MIN_OUTPUT_MS = 3000;
/** A shorter segment between two cuts is seen as a flash. */
export const MIN_SEGMENT_MS = 250;

/** Returns what Auto-edit removes, in order. No cut overlaps another, or a word that is kept. */
export function calculateCuts(speech: Speech): Cut[] {
  const { words, durationMs } = speech;
  // A word without a duration still separates two gaps.
  const retainedWords = words
    .filter((word) => !word.filler)
    .map(({ startMs, endMs }) => ({ startMs, endMs: Math.max(endMs, startMs + 1) }));
  if (retainedWords.length === 0) return [];

  const cuts = invertRanges(retainedWords, durationMs)
    .flatMap((gap) => findGapCuts(gap, speech))
    .filter((cut) => getLengthMs(cut) >= FRAME_MS);
  return limitToMinOutput(removeFlashes(cuts, retainedWords, durationMs), durationMs);
}

/** Cuts a short segment too if it has no word. If it has one, drops the shorter cut beside it. */
function removeFlashes(cuts: Cut[], retainedWords: Range[], durationMs: number): Cut[] {
  const flash = invertRanges(cuts, durationMs).find((range) => getLengthMs(range) < MIN_SEGMENT_MS);
  if (!flash || cuts.length === 0) return cuts;

  const isNeighbour = (cut: Cut) => cut.endMs === flash.startMs || cut.startMs === flash.endMs;
  const neighbours = cuts.filter(isNeighbour);
  const hasWord = retainedWords.some((word) => areOverlapping(word, flash));
  const replacements = hasWord ? dropShortestCut(neighbours) : [mergeCuts(neighbours, flash)];
  const nextCuts = [...cuts];
  nextCuts.splice(cuts.findIndex(isNeighbour), neighbours.length, ...replacements);
  return removeFlashes(nextCuts, retainedWords, durationMs);
}

function dropShortestCut(cuts: Cut[]): Cut[] {
  return [...cuts].sort((first, second) => getLengthMs(first) - getLengthMs(second)).slice(1);
}

function mergeCuts(cuts: Cut[], segment: Range): Cut {
  return {
    startMs: Math.min(segment.startMs, ...cuts.map((cut) => cut.startMs)),
    endMs: Math.max(segment.endMs, ...cuts.map((cut) => cut.endMs)),
    fillers: cuts.flatMap((cut) => cut.fillers),
  };
}

/** Gives time back, starting at the last cut, until `MIN_OUTPUT_MS` remain. */
function limitToMinOutput(cuts: Cut[], durationMs: number): Cut[] {
  const missingMs = MIN_OUTPUT_MS - (durationMs - sumLengthsMs(cuts));
  const lastCut = cuts.at(-1);
  if (missingMs <= 0 || !lastCut) return cuts;

  const otherCuts = cuts.slice(0, -1);
  // Half a filler sounds worse than a whole one, so only a pause is cut in part.
  if (lastCut.fillers.length > 0 || getLengthMs(lastCut) - missingMs < FRAME_MS) {
    return limitToMinOutput(otherCuts, durationMs);
  }
  const shortenedCut =
    lastCut.startMs === 0
      ? { ...lastCut, endMs: lastCut.endMs - missingMs }
      : { ...lastCut, startMs: lastCut.startMs + missingMs };
  return [...otherCuts, shortenedCut];
}
