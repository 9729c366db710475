import fc from 'fast-check';

import type { Range, Word } from '@/api/generated/types.gen';
import type { Speech } from '@/features/editing/gap-cuts';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

const eventArbitrary = fc.record({
  kind: fc.constantFrom('word', 'word', 'filler', 'silence', 'sound'),
  lengthMs: fc.oneof(fc.nat(300), fc.nat(3000)),
});

/** A recording as the server describes it: words, fillers and silences that do not overlap. */
export const speechArbitrary: fc.Arbitrary<Speech> = fc
  .array(eventArbitrary, { minLength: 1, maxLength: 60, size: 'medium' })
  .map((events) => {
    const words: Word[] = [];
    const silences: Range[] = [];
    let durationMs = 0;
    for (const { kind, lengthMs } of events) {
      const range = { startMs: durationMs, endMs: durationMs + lengthMs };
      if (kind === 'word') words.push({ ...range, text: 'word', filler: false });
      if (kind === 'filler') words.push({ ...range, text: 'um', filler: true });
      if (kind === 'silence' && lengthMs >= 200) silences.push(range);
      durationMs = range.endMs;
    }
    return { words, silences, durationMs };
  });
