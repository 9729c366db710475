import type { Range } from '@/api/generated/types.gen';

export function getLengthMs({ startMs, endMs }: Range): number {
  return endMs - startMs;
}

export function sumLengthsMs(ranges: readonly Range[]): number {
  return ranges.reduce((sumMs, range) => sumMs + getLengthMs(range), 0);
}

/** A range includes its start and excludes its end. */
export function includesTime({ startMs, endMs }: Range, timeMs: number): boolean {
  return startMs <= timeMs && timeMs < endMs;
}

export function areOverlapping(first: Range, second: Range): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function isSameRange(first: Range, second: Range): boolean {
  return first.startMs === second.startMs && first.endMs === second.endMs;
}

/** Returns the parts of the recording outside `ranges`, which must be sorted by start. */
export function invertRanges(ranges: readonly Range[], durationMs: number): Range[] {
  const gaps: Range[] = [];
  let startMs = 0;
  for (const range of ranges) {
    gaps.push({ startMs, endMs: Math.min(range.startMs, durationMs) });
    startMs = Math.max(startMs, range.endMs);
  }
  gaps.push({ startMs, endMs: durationMs });
  return gaps.filter((gap) => getLengthMs(gap) > 0);
}

/** Returns `range` with `paddingMs` more on each side, within a recording of `durationMs`. */
export function padRange({ startMs, endMs }: Range, paddingMs: number, durationMs: number): Range {
  return {
    startMs: Math.max(startMs - paddingMs, 0),
    endMs: Math.min(endMs + paddingMs, durationMs),
  };
}

/** Returns the parts of `ranges` that lie inside `bounds`. */
export function clipRanges<Item extends Range>(ranges: readonly Item[], bounds: Range): Item[] {
  return ranges
    .filter((range) => areOverlapping(range, bounds))
    .map((range) => ({
      ...range,
      startMs: Math.max(range.startMs, bounds.startMs),
      endMs: Math.min(range.endMs, bounds.endMs),
    }));
}
