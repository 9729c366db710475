import { createLocalTake, createWords } from '@test/factories/takes';

import { getCoverTimeMs, getPostedWords } from './take-cuts';

const words = createWords('So um start now');

function listPostedTexts(overrides: Parameters<typeof createLocalTake>[0]): string[] {
  return getPostedWords(createLocalTake({ words, ...overrides })).map((word) => word.text);
}

it('posts a filler while Auto-edit is off', () => {
  expect(listPostedTexts({ autoEditOn: false })).toEqual(['So', 'um', 'start', 'now']);
});

it('does not post a filler that is cut', () => {
  expect(listPostedTexts({ autoEditOn: true })).toEqual(['So', 'start', 'now']);
});

it('posts a filler whose cut was restored', () => {
  const restoredCuts = [{ startMs: 400, endMs: 800 }];
  expect(listPostedTexts({ autoEditOn: true, restoredCuts })).toContain('um');
});

it('moves the cover off a frame that Auto-edit cuts', () => {
  expect(getCoverTimeMs(createLocalTake({ words, autoEditOn: true, coverTimeMs: 500 }))).toBe(800);
});
