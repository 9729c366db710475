import type { Range, Word } from '@/api/generated/types.gen';
import { calculateCuts } from '@/features/editing/cuts';
import type { Cut } from '@/features/editing/gap-cuts';
import { areOverlapping, isSameRange, sumLengthsMs } from '@/features/editing/ranges';
import { findRetainedTime, getRetainedRanges } from '@/features/editing/time-mapping';

import type { TakeRecord } from './take-record';

type CutSettings = Pick<
  TakeRecord,
  'words' | 'silences' | 'durationMs' | 'autoEditOn' | 'restoredCuts'
>;

/** Returns the cuts that playback skips and export removes: none while Auto-edit is off. */
export function getActiveCuts(take: CutSettings): Cut[] {
  if (!take.autoEditOn) return [];
  return calculateCuts(take).filter((cut) => !isCutRestored(cut, take.restoredCuts));
}

export function isCutRestored(cut: Range, restoredCuts: readonly Range[]): boolean {
  return restoredCuts.some((restoredCut) => isSameRange(restoredCut, cut));
}

export function getOutputDurationMs(take: CutSettings): number {
  return take.durationMs - sumLengthsMs(getActiveCuts(take));
}

/** Returns the cover's time in the recording, moved to a retained frame if it lies in a cut. */
export function getCoverTimeMs(take: TakeRecord): number {
  return findRetainedTime(
    take.coverTimeMs,
    getRetainedRanges(getActiveCuts(take), take.durationMs),
  );
}

/** Returns the words of the posted video, with spelling fixes and cuts applied. */
export function getPostedWords(take: CutSettings): Word[] {
  const cuts = getActiveCuts(take);
  return take.words.filter(
    (word) => word.text !== '' && !cuts.some((cut) => areOverlapping(cut, word)),
  );
}
