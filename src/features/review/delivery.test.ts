import { createWords } from '@test/factories/takes';

import { assessDelivery } from './delivery';

const SENTENCE = 'one two three four five six seven eight nine ten';
const words = createWords(SENTENCE);

function scaleTimes(ratio: number) {
  return words.map((word) => ({
    ...word,
    startMs: word.startMs * ratio,
    endMs: word.endMs * ratio,
  }));
}

it('judges a first take by itself', () => {
  expect(assessDelivery(words, [])).toEqual({
    wordsPerMinute: 150,
    pace: 'steady',
    fillerCount: 0,
    fillers: 'none',
  });
});

it.each([
  [1.2, 'faster'],
  [1.05, 'usual'],
  [0.8, 'slower'],
])('compares the pace with takes that last %f times as long', (ratio, expected) => {
  expect(assessDelivery(words, [scaleTimes(ratio)])?.pace).toBe(expected);
});

it.each([
  ['um um um um um', 'fewer'],
  ['um um', 'plain'],
  ['word', 'more'],
])('compares two fillers with takes that add "%s"', (addition, expected) => {
  const delivery = assessDelivery(createWords(`${SENTENCE} um uh`), [
    createWords(`${SENTENCE} ${addition}`),
  ]);
  expect(delivery?.fillers).toBe(expected);
});

it('does not count dead air as slow speech', () => {
  expect(assessDelivery([...words, ...createWords(SENTENCE, 30_000)], [])?.pace).toBe('steady');
});

it('says nothing about a few words', () => {
  expect(assessDelivery(createWords('Hi there'), [])).toBeNull();
});
