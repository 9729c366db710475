import fc from 'fast-check';

import type { Word } from '@/api/generated/types.gen';
import { PROPERTY_OPTIONS } from '@test/factories/speech';
import { createWords } from '@test/factories/takes';

import { findOccurrences, replaceOccurrences, replaceWord } from './word-edits';

function joinWords(words: Word[]): string {
  return words.map((word) => word.text).join(' ');
}

describe('replaceWord', () => {
  it('keeps the timing of a respelled word', () => {
    const words = createWords('my kay');
    expect(replaceWord(words, 1, '401(k)')).toEqual([words[0], { ...words[1], text: '401(k)' }]);
  });

  it('shares the time span among several words by their lengths', () => {
    expect(replaceWord(createWords('alot'), 0, 'a lot')).toEqual([
      { text: 'a', startMs: 0, endMs: 100, filler: false },
      { text: 'lot', startMs: 100, endMs: 400, filler: false },
    ]);
  });

  it('keeps the time span of a word that becomes none', () => {
    expect(replaceWord(createWords('the'), 0, '  ')).toEqual([
      { text: '', startMs: 0, endMs: 400, filler: false },
    ]);
  });

  it('treats pasted line breaks and invisible characters as spaces', () => {
    expect(joinWords(replaceWord(createWords('x'), 0, ' Roth\r\n\u00a0IRA\u200b\0'))).toBe(
      'Roth IRA',
    );
  });

  it.each(['café', '你好', 'नमस्ते', '👩‍👩‍👧', '{\\b1}', '$&'])('keeps %s as typed', (text) => {
    expect(joinWords(replaceWord(createWords('x'), 0, text))).toBe(text);
  });

  it('unmarks a filler that was a misheard word', () => {
    expect(replaceWord(createWords('uh'), 0, 'a')[0]?.filler).toBe(false);
  });

  it('covers exactly the original span with any text', () => {
    const property = fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.nat(2000),
      (text, lengthMs) => {
        const parts = replaceWord(
          [{ text: 'x', startMs: 500, endMs: 500 + lengthMs, filler: false }],
          0,
          text,
        );
        expect([500, ...parts.map((part) => part.endMs)]).toEqual([
          ...parts.map((part) => part.startMs),
          500 + lengthMs,
        ]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('occurrences', () => {
  it('matches whole words regardless of case and punctuation', () => {
    expect(findOccurrences(createWords('Rot, rotten rot. “ROT”'), 2)).toEqual([0, 2, 3]);
  });

  it.each([
    ['keeps punctuation', 'my rot, your rot.', 1, 'Roth,', 'my Roth, your Roth.'],
    ['keeps the capital of a sentence', 'Their is their', 2, 'there', 'There is there'],
    ['does not spread the capital of a sentence', 'Their is their', 0, 'There', 'There is there'],
    ['spreads capitals that were typed', 'Ira or ira', 0, 'IRA', 'IRA or IRA'],
    ['inserts several words', 'alot is alot.', 0, 'a lot', 'a lot is a lot.'],
    ['leaves no punctuation of removed words', 'like it like,', 0, '', ' it '],
  ])('%s', (_name, transcript, index, text, expected) => {
    expect(joinWords(replaceOccurrences(createWords(transcript), index, text))).toBe(expected);
  });
});
