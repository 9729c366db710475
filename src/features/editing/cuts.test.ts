import fc from 'fast-check';

import { PROPERTY_OPTIONS, speechArbitrary } from '@test/factories/speech';

import { calculateCuts, MIN_OUTPUT_MS, MIN_SEGMENT_MS } from './cuts';
import type { Cut, Speech } from './gap-cuts';
import { areOverlapping, getLengthMs, invertRanges, sumLengthsMs } from './ranges';

/** Lays out consecutive parts. "_" is a silence, "~" another sound, and "um" and "uh" fillers. */
function createSpeech(...parts: [text: string, lengthMs: number][]): Speech {
  let durationMs = 0;
  const spans = parts.map(([text, lengthMs]) => ({
    text,
    startMs: durationMs,
    endMs: (durationMs += lengthMs),
  }));
  return {
    words: spans
      .filter(({ text }) => !['_', '~'].includes(text))
      .map((span) => ({ ...span, filler: ['um', 'uh'].includes(span.text) })),
    silences: spans
      .filter(({ text }) => text === '_')
      .map(({ startMs, endMs }) => ({ startMs, endMs })),
    durationMs,
  };
}

describe('pauses', () => {
  it('shortens a silence of 700 ms to 250 ms', () => {
    const cuts = calculateCuts(createSpeech(['one', 2000], ['_', 700], ['two', 2000]));
    expect(cuts).toEqual([{ startMs: 2125, endMs: 2575, fillers: [] }]);
  });

  it('keeps a silence of 699 ms', () => {
    expect(calculateCuts(createSpeech(['one', 2000], ['_', 699], ['two', 2000]))).toEqual([]);
  });

  it('keeps the soft tail and onset of the words around a pause', () => {
    const speech = createSpeech(['yes', 1000], ['~', 100], ['_', 1800], ['~', 100], ['so', 2000]);
    expect(calculateCuts(speech)).toEqual([{ startMs: 1225, endMs: 2775, fillers: [] }]);
  });

  it('keeps 250 ms before the first word and after the last', () => {
    expect(calculateCuts(createSpeech(['_', 2000], ['one', 3000], ['_', 2000]))).toEqual([
      { startMs: 0, endMs: 1750, fillers: [] },
      { startMs: 5250, endMs: 7000, fillers: [] },
    ]);
  });

  it('keeps a gap between words that is not silent', () => {
    expect(calculateCuts(createSpeech(['one', 2000], ['~', 3000], ['two', 2000]))).toEqual([]);
  });

  it('cuts nothing from a take without speech', () => {
    expect(calculateCuts(createSpeech(['_', 10_000]))).toEqual([]);
  });
});

describe('fillers', () => {
  it('cuts a flagged filler and no word that resembles it', () => {
    const speech = createSpeech(['so', 2000], ['um', 300], ['my', 200], ['umbrella', 2000]);
    expect(calculateCuts(speech)).toEqual([{ startMs: 2000, endMs: 2300, fillers: ['um'] }]);
  });

  it('makes one cut of fillers and their silences, and leaves a pause of 250 ms', () => {
    const speech = createSpeech(
      ['one', 2000],
      ['_', 400],
      ['um', 300],
      ['_', 900],
      ['uh', 300],
      ['_', 400],
      ['two', 2000],
    );
    expect(calculateCuts(speech)).toEqual([{ startMs: 2125, endMs: 4175, fillers: ['um', 'uh'] }]);
  });

  it('takes the whole pause from one side if the other has no silence', () => {
    const speech = createSpeech(['one', 2000], ['_', 900], ['um', 300], ['two', 2000]);
    expect(calculateCuts(speech)).toEqual([{ startMs: 2250, endMs: 3200, fillers: ['um'] }]);
  });

  it('keeps the shorter of two fillers around a word that would be a flash', () => {
    const speech = createSpeech(['one', 2000], ['um', 500], ['I', 100], ['uh', 200], ['two', 2000]);
    expect(calculateCuts(speech)).toEqual([{ startMs: 2000, endMs: 2500, fillers: ['um'] }]);
  });

  it('also cuts the few frames before an opening filler', () => {
    const speech = createSpeech(['~', 100], ['um', 400], ['one', 4000]);
    expect(calculateCuts(speech)).toEqual([{ startMs: 0, endMs: 500, fillers: ['um'] }]);
  });
});

it('cuts a take with one short word down to exactly 3 s', () => {
  const cuts = calculateCuts(createSpeech(['_', 5000], ['hi', 500], ['_', 4500]));
  expect(10_000 - sumLengthsMs(cuts)).toBe(3000);
});

describe('for any recording', () => {
  function checkCuts(check: (cuts: Cut[], speech: Speech) => void): void {
    fc.assert(
      fc.property(speechArbitrary, (speech) => check(calculateCuts(speech), speech)),
      PROPERTY_OPTIONS,
    );
  }

  it('returns separate cuts in order, inside the recording', () =>
    checkCuts((cuts, { durationMs }) => {
      const boundaries = cuts.flatMap((cut) => [cut.startMs, cut.endMs]);
      expect(boundaries).toEqual([...new Set(boundaries)].sort((first, second) => first - second));
      expect(boundaries.filter((timeMs) => timeMs < 0 || timeMs > durationMs)).toEqual([]);
    }));

  it('clips no word', () =>
    checkCuts((cuts, { words }) => {
      const cutWords = words.filter((word) => cuts.some((cut) => areOverlapping(cut, word)));
      expect(cutWords.filter((word) => !word.filler)).toEqual([]);
    }));

  it('leaves no flash', () =>
    checkCuts((cuts, { durationMs }) => {
      fc.pre(cuts.length > 0);
      const lengthsMs = invertRanges(cuts, durationMs).map(getLengthMs);
      expect(Math.min(...lengthsMs)).toBeGreaterThanOrEqual(MIN_SEGMENT_MS);
    }));

  it('leaves at least 3 s', () =>
    checkCuts((cuts, { durationMs }) => {
      expect(durationMs - sumLengthsMs(cuts)).toBeGreaterThanOrEqual(
        Math.min(MIN_OUTPUT_MS, durationMs),
      );
    }));

  it('cuts a filler whole or not at all', () =>
    checkCuts((cuts, { words }) => {
      const splitWords = words.filter((word) =>
        cuts.some(
          (cut) =>
            areOverlapping(cut, word) && (word.startMs < cut.startMs || word.endMs > cut.endMs),
        ),
      );
      expect(splitWords).toEqual([]);
    }));
});
