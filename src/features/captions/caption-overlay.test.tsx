import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { CaptionOverlay } from './caption-overlay';
import { paginateCaptions } from './pagination';
import { CAPTION_PRESETS, CAPTION_STYLES, type CaptionStyle } from './presets';

const WORD_DURATION_MS = 300;
const WORDS = Array.from({ length: 600 }, (_, index) => ({
  text: `W${index}`,
  startMs: index * WORD_DURATION_MS,
  endMs: (index + 1) * WORD_DURATION_MS,
  filler: false,
}));

function renderOverlay(style: CaptionStyle = 'bold') {
  let timeMs = 0;
  const listeners = new Set<() => void>();
  const clock = {
    getTimeMs: () => timeMs,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  const onRender = jest.fn();
  render(
    <Profiler id="overlay" onRender={onRender}>
      <CaptionOverlay
        pages={paginateCaptions({ words: WORDS, cuts: [], style })}
        style={style}
        clock={clock}
      />
    </Profiler>,
  );
  fireEvent(screen.getByTestId('caption-overlay'), 'layout', {
    nativeEvent: { layout: { width: 270, height: 480 } },
  });

  function seekTo(nextTimeMs: number) {
    timeMs = nextTimeMs;
    act(() => listeners.forEach((listener) => listener()));
  }
  return { seekTo, onRender };
}

test.each(CAPTION_STYLES)(
  'acceptance 7: %s highlights exactly the word that is spoken',
  (style) => {
    const { seekTo } = renderOverlay(style);

    for (const wordIndex of [0, 1, 2, 599, 250]) {
      seekTo(wordIndex * WORD_DURATION_MS + 10);

      expect(screen.getByTestId('active-caption-word')).toHaveTextContent(`W${wordIndex}`);
    }
  },
);

test('the overlay renders once for each word, not for each frame', () => {
  const { seekTo, onRender } = renderOverlay();
  onRender.mockClear();

  for (let timeMs = 0; timeMs <= 5 * WORD_DURATION_MS; timeMs += 20) seekTo(timeMs);

  expect(onRender).toHaveBeenCalledTimes(5);
});

test('the text scales with the player', () => {
  renderOverlay();

  expect(screen.getByTestId('caption-line')).toHaveStyle({
    fontSize: CAPTION_PRESETS.bold.fontSize / 4,
  });
});

test('nothing is shown after the last word', () => {
  const { seekTo } = renderOverlay();

  seekTo(200_000);

  expect(screen.queryByTestId('caption-line')).toBeNull();
});
