import {
  experienceSchema,
  getNewTopicError,
  identitySchema,
  MAX_TOPIC_COUNT,
  topicSchema,
} from './profile-schema';

test.each([
  { length: 1, expected: false },
  { length: 2, expected: true },
  { length: 60, expected: true },
  { length: 61, expected: false },
])('a niche of $length emoji is valid: $expected', ({ length, expected }) => {
  expect(
    identitySchema.safeParse({ displayName: 'Mara', niche: '🎬'.repeat(length) }).success,
  ).toBe(expected);
});

test.each([
  { length: 0, expected: true },
  { length: 2000, expected: true },
  { length: 2001, expected: false },
])('experience notes of $length characters are valid: $expected', ({ length, expected }) => {
  expect(experienceSchema.safeParse({ experienceNotes: 'x'.repeat(length) }).success).toBe(
    expected,
  );
});

test('a topic of 41 characters is invalid', () => {
  expect(topicSchema.safeParse({ label: 'x'.repeat(41) }).success).toBe(false);
});

test('a pasted topic loses its extra whitespace and NUL characters', () => {
  expect(topicSchema.parse({ label: ' Index\u00a0\n funds\0' })).toEqual({ label: 'Index funds' });
});

test('the 31st topic is refused', () => {
  const topics = Array.from({ length: MAX_TOPIC_COUNT }, (_, index) => ({
    label: `Topic ${index}`,
    source: 'custom' as const,
  }));

  expect(getNewTopicError(topics.slice(1), 'Taxes')).toBeUndefined();
  expect(getNewTopicError(topics, 'Taxes')).toBe(
    'You can have 30 topics. Remove one to add another.',
  );
});
