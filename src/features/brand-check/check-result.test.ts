import type { BrandCheck, BrandGuidelines } from '@/api/generated/types.gen';
import { createWords } from '@test/factories/takes';

import { getRating, getStaleReason } from './check-result';

const FLAG = { phrase: 'cheap', guideline: '', suggestion: '', startMs: 0, endMs: 400 };
const WORDS = createWords('Hello everyone');
const GUIDELINES: BrandGuidelines = {
  text: 'No swearing.',
  ruleCount: 1,
  updatedAt: '2027-01-10T09:00:00Z',
};
const CHECK: BrandCheck = {
  id: 'check',
  takeId: 'take',
  score: 100,
  flags: [],
  checkedGuidelineCount: 1,
  uncheckedGuidelines: [],
  checkedText: 'Hello everyone',
  guidelinesUpdatedAt: '2027-01-10T09:00:00Z',
  createdAt: '2027-01-10T10:00:00Z',
};

test('a check of the same guidelines and words is current', () => {
  expect(getStaleReason(CHECK, GUIDELINES, WORDS)).toBeNull();
});

test.each(['2027-01-10T11:00:00Z', null])('guidelines updated at %s make it stale', (updatedAt) => {
  expect(getStaleReason(CHECK, { ...GUIDELINES, updatedAt }, WORDS)).toBe('guidelines');
});

test('a changed word makes it stale', () => {
  expect(getStaleReason(CHECK, GUIDELINES, createWords('Hello everybody'))).toBe('words');
});

test.each([
  [100, [], 'onBrand'],
  [88, [FLAG], 'mostlyOnBrand'],
  [50, [FLAG], 'offBrand'],
  [null, [], 'unrated'],
])('score %s has its rating', (score, flags, expected) => {
  expect(getRating({ ...CHECK, score, flags })).toBe(expected);
});
