import fc from 'fast-check';

import type { Range, Word } from '@/api/generated/types.gen';

import { findHighlight, listHighlights } from './highlights';
import { measureLine } from './line-layout';
import { paginateCaptions } from './pagination';
import { MIN_HIGHLIGHT_MS } from './phrases';
import { CAPTION_BLOCK, CAPTION_PRESETS, CAPTION_STYLES, type CaptionStyle } from './presets';

function createWord(text: string, startMs: number, endMs: number): Word {
  return { text, startMs, endMs, filler: false };
}

function createWords(sentence: string): Word[] {
  return sentence.split(' ').map((text, index) => createWord(text, index * 300, index * 300 + 280));
}

function getPageTexts(words: Word[], style: CaptionStyle = 'clean', cuts: Range[] = []): string[] {
  return paginateCaptions({ words, cuts, style }).map(({ lines }) =>
    lines.map((line) => line.map(({ text }) => text).join(' ')).join('\n'),
  );
}

function getActiveText(words: Word[], timeMs: number, cuts: Range[] = []): string | undefined {
  const pages = paginateCaptions({ words, cuts, style: 'clean' });
  return findHighlight(listHighlights(pages), timeMs)?.word.text;
}

describe('page breaks', () => {
  test('a page ends at a sentence end', () => {
    expect(getPageTexts(createWords('Too late? No. Start now.'))).toEqual([
      'Too late?',
      'No.',
      'Start now.',
    ]);
  });

  test('an abbreviation does not end a page', () => {
    expect(getPageTexts(createWords('Dr. Lee vs. U.S. banks'))).toEqual(['Dr. Lee vs. U.S. banks']);
  });

  test('a page ends at a pause, even one that Auto-edit shortens', () => {
    const words = [createWord('wait', 0, 400), createWord('now', 2400, 2800)];

    expect(getPageTexts(words, 'clean', [{ startMs: 525, endMs: 2275 }])).toEqual(['wait', 'now']);
  });

  test('a phrase is divided evenly, without a lone last word', () => {
    expect(getPageTexts(createWords('save more spend less'), 'bold')).toEqual([
      'SAVE MORE',
      'SPEND LESS',
    ]);
  });

  test('a break after a comma is preferred', () => {
    expect(getPageTexts(createWords('Yes, you can do it'), 'boxed')).toEqual([
      'Yes,',
      'you can do it',
    ]);
  });

  test('an article stays with its noun', () => {
    expect(getPageTexts(createWords('now pay the rent first'), 'bold')).toEqual([
      'NOW PAY',
      'THE RENT FIRST',
    ]);
  });

  test('two lines have similar widths', () => {
    expect(getPageTexts(createWords('compound interest rewards patient savers'))).toEqual([
      'compound interest\nrewards patient savers',
    ]);
  });

  test('a word wider than the block is shrunk on its own page', () => {
    const pages = paginateCaptions({
      words: createWords('see internationalization'),
      cuts: [],
      style: 'bold',
    });

    expect(pages.map(({ fontScale }) => fontScale < 1)).toEqual([false, true]);
  });
});

describe('words', () => {
  test('a cut word is not captioned', () => {
    expect(getPageTexts(createWords('so um yes'), 'clean', [{ startMs: 290, endMs: 590 }])).toEqual(
      ['so yes'],
    );
  });

  test('a deleted word is not captioned', () => {
    expect(getPageTexts([createWord(' ', 0, 200), createWord('yes', 200, 400)])).toEqual(['yes']);
  });

  test('a word without a duration is highlighted between its neighbours', () => {
    const words = [
      createWord('costs', 0, 400),
      createWord('$1,250', 400, 400),
      createWord('today', 400, 800),
    ];

    expect([390, 420, 500].map((timeMs) => getActiveText(words, timeMs))).toEqual([
      'costs',
      '$1,250',
      'today',
    ]);
  });
});

describe('gaps', () => {
  const words = [
    createWord('One.', 500, 1000),
    createWord('Two.', 1500, 2000),
    createWord('Three.', 5000, 5500),
  ];

  test('nothing is shown before the first word', () => {
    expect(getActiveText(words, 499)).toBeUndefined();
  });

  test('the last word of a page stays highlighted through a short gap', () => {
    expect(getActiveText(words, 1499)).toBe('One.');
  });

  test('captions clear in a long gap', () => {
    expect(getActiveText(words, 4900)).toBeUndefined();
  });

  test('captions do not clear in a long gap that Auto-edit shortens', () => {
    expect(getActiveText(words, 4900, [{ startMs: 2125, endMs: 4875 }])).toBe('Two.');
  });
});

describe('any transcript', () => {
  const text = fc.oneof(
    fc.stringMatching(/^[A-Za-z]{1,12}[,.?]?$/),
    fc.constantFrom('the', 'café', '你好', 'नमस्ते', '🔥', '{\\b1}', 'W'.repeat(60)),
  );
  const transcript = fc
    .array(fc.tuple(text, fc.nat(900), fc.integer({ min: MIN_HIGHLIGHT_MS, max: 700 })), {
      maxLength: 60,
      size: 'max',
    })
    .map((entries) => {
      let endMs = 0;
      return entries.map(([wordText, gapMs, durationMs]) => {
        const startMs = endMs + gapMs;
        endMs = startMs + durationMs;
        return createWord(wordText, startMs, endMs);
      });
    });

  function checkProperty(check: (words: Word[], style: CaptionStyle) => void): void {
    fc.assert(fc.property(transcript, fc.constantFrom(...CAPTION_STYLES), check), { seed: 1 });
  }

  test('every word appears once and in order', () => {
    checkProperty((words, style) => {
      const highlights = listHighlights(paginateCaptions({ words, cuts: [], style }));

      expect(highlights.map(({ word }) => word.text.toUpperCase())).toEqual(
        words.map((word) => word.text.toUpperCase()),
      );
    });
  });

  test('every page fits the block and the word limit', () => {
    checkProperty((words, style) => {
      const preset = CAPTION_PRESETS[style];
      for (const { lines, fontScale } of paginateCaptions({ words, cuts: [], style })) {
        const width = Math.max(...lines.map((line) => measureLine(line, preset))) * fontScale;

        expect(width).toBeLessThanOrEqual(CAPTION_BLOCK.maxWidth);
        expect(lines.length).toBeLessThanOrEqual(CAPTION_BLOCK.maxLineCount);
        expect(lines.flat().length).toBeLessThanOrEqual(preset.maxWordCount);
      }
    });
  });

  test('a word is highlighted for as long as it is spoken', () => {
    checkProperty((words, style) => {
      const highlights = listHighlights(paginateCaptions({ words, cuts: [], style }));

      words.forEach(({ startMs, endMs }, index) => {
        expect(findHighlight(highlights, startMs)).toBe(highlights[index]);
        expect(findHighlight(highlights, endMs - 1)).toBe(highlights[index]);
      });
    });
  });

  test('highlights never overlap, even if the timings of the words do', () => {
    const word = fc.record({
      text,
      startMs: fc.nat(5000),
      endMs: fc.nat(5000),
      filler: fc.boolean(),
    });
    const cut = fc.nat(5000).map((startMs) => ({ startMs, endMs: startMs + 800 }));

    fc.assert(
      fc.property(fc.array(word), fc.array(cut, { maxLength: 1 }), (words, cuts) => {
        const highlights = listHighlights(paginateCaptions({ words, cuts, style: 'bold' }));
        const times = highlights.flatMap(({ word: { startMs, endMs } }) => [startMs, endMs]);

        expect(times).toEqual([...times].sort((first, second) => first - second));
      }),
      { seed: 1 },
    );
  });
});
