import type { Range } from '@/api/generated/types.gen';

import { getLengthMs, invertRanges } from './ranges';

/** One frame at 30 fps, rounded up. */
export const FRAME_MS = 34;

/** Returns the parts of the recording that remain after `cuts`, in order. */
export function getRetainedRanges(cuts: readonly Range[], durationMs: number): Range[] {
  return invertRanges(cuts, durationMs);
}

/**
 * Returns the time in the output at which `sourceTimeMs` of the recording plays. A time inside a
 * cut maps to the position of that cut. `segmentDurationsMs` are the measured durations of
 * `retainedRanges` in an exported file, which differ from the requested ones by some frames.
 */
export function mapToOutputTime(
  sourceTimeMs: number,
  retainedRanges: readonly Range[],
  segmentDurationsMs: readonly number[] = [],
): number {
  let segmentStartMs = 0;
  for (const [index, range] of retainedRanges.entries()) {
    const segmentDurationMs = segmentDurationsMs[index] ?? getLengthMs(range);
    if (sourceTimeMs < range.endMs) {
      const offsetMs = Math.max(sourceTimeMs - range.startMs, 0);
      return segmentStartMs + Math.min(offsetMs, segmentDurationMs);
    }
    segmentStartMs += segmentDurationMs;
  }
  return segmentStartMs;
}

/** Returns `sourceTimeMs` if its frame is retained, else the next retained frame or the last. */
export function findRetainedTime(sourceTimeMs: number, retainedRanges: readonly Range[]): number {
  const range = retainedRanges.find(({ endMs }) => sourceTimeMs < endMs) ?? retainedRanges.at(-1);
  if (!range) return 0;
  return Math.max(Math.min(sourceTimeMs, range.endMs - FRAME_MS), range.startMs);
}
