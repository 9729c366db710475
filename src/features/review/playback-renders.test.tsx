import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createTestDevice } from '@test/create-test-device';
import { createWords, storeTake, TAKE_ID } from '@test/factories/takes';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

import * as editPanels from './edit-panels';
import * as playerStage from './player-stage';
import * as reviewScreen from './review-screen';
import * as takeEditor from './take-editor';
import * as timeline from './timeline';
import * as waveform from './waveform';
import * as wordButton from './word-button';
import * as wordsPanel from './words-panel';

it('plays 600 words with renders of only the captions, the playhead and the spoken word', async () => {
  const staticComponents = {
    ReviewScreen: jest.spyOn(reviewScreen, 'ReviewScreen'),
    TakeEditor: jest.spyOn(takeEditor, 'TakeEditor'),
    PlayerStage: jest.spyOn(playerStage, 'PlayerStage'),
    Timeline: jest.spyOn(timeline, 'Timeline'),
    Waveform: jest.spyOn(waveform, 'Waveform'),
    EditPanels: jest.spyOn(editPanels, 'EditPanels'),
    WordsPanel: jest.spyOn(wordsPanel, 'WordsPanel'),
  };
  const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex').mockImplementation();
  const wordRenders = jest.spyOn(wordButton, 'WordButton');
  const listRenderedComponents = () =>
    Object.entries(staticComponents).flatMap(([name, spy]) =>
      spy.mock.calls.length > 0 ? name : [],
    );

  const device = createTestDevice();
  const words = createWords(Array(100).fill('one two um three four five.').join(' ')).map(
    (word, index) => ({ ...word, startMs: index * 300, endMs: (index + 1) * 300 }),
  );
  storeTake(device, { words, durationMs: 180_000, autoEditOn: true });
  await renderApp(device, `/takes/${TAKE_ID}`);
  fireEvent.press(screen.getByRole('tab', { name: 'Words' }));
  await advanceTime(100);
  expect(listRenderedComponents()).toEqual(Object.keys(staticComponents));
  expect(wordRenders.mock.calls.length).toBeLessThan(100);

  jest.clearAllMocks();
  await pressButton('Play');
  for (let step = 0; step < 60; step++) await act(() => jest.advanceTimersByTimeAsync(100));

  // 6 s play 20 words. Each renders once to gain its highlight and once to lose it.
  expect(screen.getByTestId('active-caption-word')).toHaveTextContent('FIVE.', { exact: false });
  expect(screen.getByTestId('active-word')).toHaveTextContent('five.');
  expect(scrollToIndex).toHaveBeenLastCalledWith(expect.objectContaining({ index: 3 }));
  expect(wordRenders.mock.calls.length).toBeLessThanOrEqual(2 * 20);
  expect(listRenderedComponents()).toEqual([]);
});
