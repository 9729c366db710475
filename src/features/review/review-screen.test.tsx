import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { createWords, storeTake, TAKE_ID } from '@test/factories/takes';
import { getLastPlayer } from '@test/mocks/expo-video';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton, typeText } from '@test/user-actions';

const REVIEW_URL = `/takes/${TAKE_ID}`;
/** 60 s with pauses of 10.25 s at 2 s and 2.25 s at 14.25 s. */
const PAUSED_TAKE = {
  durationMs: 60_000,
  words: [
    ...createWords('My rot is a rot.'),
    ...createWords('Open one before you retire.', 12_250),
    ...createWords('Start now.', 16_500),
  ],
  silences: [
    { startMs: 2000, endMs: 12_250 },
    { startMs: 14_250, endMs: 16_500 },
  ],
};

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function openReview(overrides: Parameters<typeof storeTake>[1] = {}) {
  storeTake(device, { ...PAUSED_TAKE, ...overrides });
  return renderApp(device, REVIEW_URL);
}

async function pressControl(role: 'tab' | 'switch' | 'radio' | 'checkbox', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

async function getServerTake() {
  await advanceTime(2500);
  return device.server.state.takes.get(TAKE_ID);
}

async function getServerText() {
  return (await getServerTake())?.transcript.map((word) => word.text).join(' ');
}

function getHighlightedWords() {
  return screen.queryAllByTestId('active-caption-word');
}

function expectHighlight(text: string) {
  expect(getHighlightedWords()).toHaveLength(1);
  expect(getHighlightedWords()[0]).toHaveTextContent(text, { exact: false });
}

/** The track is 600 points wide, so one point is 100 ms of the take. */
async function dragSlider(name: string, inset: number, timeMs: number) {
  const layout = { width: 600 + 2 * inset, height: 44 };
  fireEvent(screen.getByRole('adjustable', { name }), 'layout', { nativeEvent: { layout } });
  await advanceTime(10);
  const x = inset + timeMs / 100;
  act(() => fireGestureHandler(getByGestureTestId(name), [{ x: inset }, { x }, { x }]));
  await advanceTime(100);
}

describe('Auto-edit', () => {
  it('acceptance 6: on shows the cuts and a shorter duration, and off restores 60 s', async () => {
    await openReview();
    await pressControl('switch', 'Auto-edit');
    expect(screen.getByText('12 seconds saved')).toBeVisible();
    expect(screen.getByText('Pause 0:02')).toBeVisible();
    expect(screen.getByText('Pause 0:14')).toBeVisible();
    expect(screen.getByLabelText('Length 0:48')).toBeVisible();

    await pressControl('switch', 'Auto-edit');
    expect(screen.queryByText('Pause 0:02')).toBeNull();
    expect(screen.getByLabelText('Length 1:00')).toBeVisible();
  });

  it('restores one cut and keeps the other', async () => {
    await openReview({ autoEditOn: true });
    await pressButton('Restore Pause at 0:02');
    expect((await getServerTake())?.cuts).toEqual([{ startMs: 14_375, endMs: 16_375 }]);
  });

  it('previews one cut', async () => {
    await openReview({ autoEditOn: true });
    await pressButton('Preview Pause at 0:14');
    await advanceTime(4000);
    expect(getLastPlayer().playedRanges).toEqual([
      { startMs: 13_675, endMs: expect.closeTo(17_075, -1.3) },
    ]);
  });
});

describe('Captions', () => {
  it('acceptance 7: each word is highlighted in time with the speech, across cuts', async () => {
    await openReview({ autoEditOn: true, captionStyle: 'clean' });
    await pressButton('Play');
    for (const word of PAUSED_TAKE.words) {
      while (getLastPlayer().currentTime * 1000 < word.startMs + 40) {
        await act(() => jest.advanceTimersByTimeAsync(20));
      }
      expectHighlight(word.text);
    }
  });

  it('follows the playhead when it is dragged', async () => {
    await openReview();
    await dragSlider('Playhead', 8, 13_100);
    expectHighlight('BEFORE');
  });

  it('hides when switched off', async () => {
    await openReview();
    await pressControl('tab', 'Captions');
    await pressControl('switch', 'Captions');
    expect(getHighlightedWords()).toEqual([]);
  });

  it('switches on when a style is chosen', async () => {
    await openReview({ captionsOn: false });
    await pressControl('tab', 'Captions');
    await pressControl('radio', 'Boxed');
    expect(await getServerTake()).toMatchObject({ captionsOn: true, captionStyle: 'boxed' });
  });
});

describe('Words', () => {
  beforeEach(async () => {
    await openReview({ autoEditOn: true });
    await pressControl('tab', 'Words');
    await pressButton('rot');
  });

  async function typeWord(text: string) {
    await pressButton('Fix word');
    await typeText('What you said', text);
  }

  it('seeks to a tapped word', () => {
    expect(getLastPlayer().currentTime).toBe(0.4);
  });

  it('fixes every occurrence of a word', async () => {
    await typeWord('Roth IRA');
    await pressControl('checkbox', 'Change all 2 “rot”');
    await pressButton('Save word');
    expect(await getServerText()).toMatch(/^My Roth IRA is a Roth IRA\. Open/);
  });

  it('keeps text that is too long, with an error', async () => {
    await typeWord('a'.repeat(61));
    await pressButton('Save word');
    expect(screen.getByText('Use at most 60 characters.')).toBeVisible();
    expect(screen.getByLabelText('What you said')).toHaveDisplayValue('a'.repeat(61));
  });

  it('cuts a word that is marked as a filler', async () => {
    await pressButton('Mark as filler');
    expect((await getServerTake())?.cuts).toContainEqual({ startMs: 400, endMs: 800 });
  });

  it('undoes and redoes a fix, and returns to its panel', async () => {
    await typeWord('Roth');
    await pressButton('Save word');
    await pressControl('tab', 'Cover');
    await pressButton('Undo');
    expect(screen.queryByRole('button', { name: 'Roth' })).toBeNull();
    await pressButton('Redo');
    expect(screen.getByRole('button', { name: 'Roth' })).toBeVisible();
  });
});

it('moves a cover that is dropped inside a cut to the next retained frame', async () => {
  await openReview({ autoEditOn: true });
  await pressControl('tab', 'Cover');
  await dragSlider('Cover frame', 20, 5000);
  expect(getLastPlayer().currentTime).toBe(12.125);
  expect((await getServerTake())?.coverTimeMs).toBe(12_125);
});

it('compares pace and fillers with earlier takes', async () => {
  const words = createWords('Well um this uh is um my first uh take');
  storeTake(device, { id: 'earlier', createdAt: '2027-01-09T09:00:00.000Z', words });
  await openReview({ words: createWords('This one um has more words than the first') });
  expect(screen.getByText('Faster than usual at 133 wpm, with fewer fillers (1)')).toBeVisible();
});

describe('leaving', () => {
  it('opens the Queue after Save draft', async () => {
    const app = await openReview();
    await pressButton('Save draft');
    expect(app.getPathname()).toBe('/queue');
  });

  it('stays and explains when the draft cannot be written', async () => {
    const app = await openReview();
    jest.spyOn(device.services.fileStore, 'writeText').mockRejectedValue(new Error('Disk full.'));
    await pressButton('Save draft');
    expect(screen.getByText(/Your latest changes aren’t saved/)).toBeVisible();
    expect(app.getPathname()).toBe(REVIEW_URL);
  });

  it('deletes the take only after Discard is confirmed', async () => {
    await openReview();
    await pressButton('Discard');
    expect(await getServerTake()).toBeDefined();

    await pressButton('Discard take');
    expect(await getServerTake()).toBeUndefined();
    expect([...device.services.fileStore.files.keys()]).toEqual([]);
  });
});

describe('a take that is not on this phone', () => {
  it('shows its transcript and where its video is', async () => {
    storeTake(device);
    device.services.fileStore.files.clear();
    await renderApp(device, REVIEW_URL);
    expect(screen.getByText('This video is on another device')).toBeVisible();
    expect(screen.getByText('It is never too late to start.')).toBeVisible();
  });

  it('says so if it was deleted', async () => {
    await renderApp(device, REVIEW_URL);
    expect(screen.getByText('This take is gone')).toBeVisible();
  });
});
