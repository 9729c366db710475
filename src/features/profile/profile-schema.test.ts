import {
  createNewLabelsSchema,
  experienceSchema,
  identitySchema,
  MAX_TOPIC_COUNT,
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
  expect(createNewLabelsSchema([]).safeParse('x'.repeat(41)).success).toBe(false);
});

test('a pasted topic loses its extra whitespace and NUL characters', () => {
  expect(createNewLabelsSchema([]).parse(' Index\u00a0\n funds\0')).toEqual(['Index funds']);
});

test.each([
  [
    'crate training, recall;separation anxiety,',
    ['crate training', 'recall', 'separation anxiety'],
  ],
  ['#sourdough #rye', ['#sourdough', '#rye']],
  ['Recall, recall', ['Recall']],
  ['Your first $1,000', ['Your first $1,000']],
  ['My #1 rule', ['My #1 rule']],
])('the typed text "%s" gives the topics %j', (text, expectedLabels) => {
  expect(createNewLabelsSchema([]).parse(text)).toEqual(expectedLabels);
});

test('the 31st topic is refused', () => {
  const topics = Array.from({ length: MAX_TOPIC_COUNT }, (_, index) => ({
    label: `Topic ${index}`,
    source: 'custom' as const,
  }));

  expect(createNewLabelsSchema(topics.slice(1)).parse('Taxes')).toEqual(['Taxes']);
  expect(
    createNewLabelsSchema(topics.slice(1)).safeParse('Taxes, Debt').error?.issues[0]?.message,
  ).toBe('You can have 30 topics. Remove one to add another.');
});
