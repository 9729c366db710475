import fc from 'fast-check';

import type { Range } from '@/api/generated/types.gen';
import { PROPERTY_OPTIONS, speechArbitrary } from '@test/factories/speech';

import { calculateCuts } from './cuts';
import { getLengthMs, includesTime, sumLengthsMs } from './ranges';
import { findRetainedTime, FRAME_MS, getRetainedRanges, mapToOutputTime } from './time-mapping';

describe('mapToOutputTime', () => {
  const ranges = getRetainedRanges([{ startMs: 1000, endMs: 3000 }], 10_000);

  it('moves a word after a cut earlier by the length of the cut', () => {
    expect([3200, 3600].map((timeMs) => mapToOutputTime(timeMs, ranges))).toEqual([1200, 1600]);
  });

  it('changes no time without cuts', () => {
    expect(mapToOutputTime(3200, getRetainedRanges([], 10_000))).toBe(3200);
  });

  it('maps a time inside a cut to the position of the cut', () => {
    expect(mapToOutputTime(2500, ranges)).toBe(1000);
  });

  it('follows the measured durations of the segments', () => {
    expect(mapToOutputTime(3200, ranges, [1035, 7010])).toBe(1235);
  });
});

describe('findRetainedTime', () => {
  const ranges = getRetainedRanges(
    [
      { startMs: 10_000, endMs: 25_000 },
      { startMs: 58_000, endMs: 60_000 },
    ],
    60_000,
  );

  it('keeps a retained frame', () => {
    expect(mapToOutputTime(findRetainedTime(50_000, ranges), ranges)).toBe(35_000);
  });

  it('moves a time inside a cut to the next retained frame', () => {
    expect(findRetainedTime(12_000, ranges)).toBe(25_000);
  });

  it('moves a time inside the closing cut to the last frame', () => {
    expect(findRetainedTime(59_000, ranges)).toBe(58_000 - FRAME_MS);
  });
});

describe('for any cuts', () => {
  const rangesArbitrary = speechArbitrary
    .filter(({ durationMs }) => durationMs >= 3000)
    .map((speech) => getRetainedRanges(calculateCuts(speech), speech.durationMs));

  function checkRanges(check: (ranges: Range[], timeMs: number, offsetMs: number) => void): void {
    fc.assert(fc.property(rangesArbitrary, fc.nat(40_000), fc.nat(3000), check), PROPERTY_OPTIONS);
  }

  it('never maps a later time to an earlier one, even if segments come out shorter', () =>
    checkRanges((ranges, timeMs, offsetMs) => {
      const durationsMs = ranges.map((range, index) => getLengthMs(range) + (index % 2 ? 35 : -35));
      expect(mapToOutputTime(timeMs + offsetMs, ranges, durationsMs)).toBeGreaterThanOrEqual(
        mapToOutputTime(timeMs, ranges, durationsMs),
      );
    }));

  it('maps the start of each segment to the measured duration before it', () =>
    checkRanges((ranges) => {
      const durationsMs = ranges.map((range) => getLengthMs(range) + 20);
      expect(ranges.map((range) => mapToOutputTime(range.startMs, ranges, durationsMs))).toEqual(
        ranges.map((_, index) => sumLengthsMs(ranges.slice(0, index)) + 20 * index),
      );
    }));

  it('puts the cover on a retained frame', () =>
    checkRanges((ranges, timeMs) => {
      const coverTimeMs = findRetainedTime(timeMs, ranges);
      expect(ranges.some((range) => includesTime(range, coverTimeMs))).toBe(true);
    }));
});
