import { act, screen } from '@testing-library/react-native';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { storeTake, TAKE_ID } from '@test/factories/takes';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton } from '@test/user-actions';

const REVIEW_URL = `/takes/${TAKE_ID}`;
const NO_WORDS = { words: [], silences: [], levels: [] };

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
  storeTake(device, { status: 'recorded', words: [] });
});

/** Makes `handle` answer the upload of the audio while the server's job has `status`. */
function overrideUpload(handle: () => unknown, status: 'processing' | 'recorded' = 'processing') {
  device.server.state.takes.get(TAKE_ID)!.status = status;
  device.server.override(createRoute('POST', '/takes/:id/transcribe', handle));
}

function loseResponse(): never {
  throw new FakeError(0, 'network');
}

function queryAutoEditSwitch() {
  return screen.queryByRole('switch', { name: 'Auto-edit' });
}

it('plays the take while it is being transcribed', async () => {
  overrideUpload(() => new Promise(() => undefined));
  await renderApp(device, REVIEW_URL);
  await pressButton('Play');
  await advanceTime(2000);

  expect(screen.getByText('Transcribing your take')).toBeVisible();
  expect(screen.getByRole('adjustable', { name: 'Playhead' })).toHaveAccessibilityValue({
    now: 2000,
  });
});

it('shows the transcript by itself when the job ends after the request', async () => {
  overrideUpload(loseResponse);
  await renderApp(device, REVIEW_URL);
  expect(screen.getByText('Taking longer than usual')).toBeVisible();

  device.server.state.takes.get(TAKE_ID)!.status = 'ready';
  device.server.state.emitChange('transcripts');
  await advanceTime(100);
  expect(queryAutoEditSwitch()).toBeVisible();
});

it('fetches the result after a restart without sending the audio again', async () => {
  overrideUpload(() => ({ ...NO_WORDS, status: 'processing' }));
  (await renderApp(device, REVIEW_URL)).unmount();
  device.server.state.takes.get(TAKE_ID)!.status = 'ready';
  await renderApp(device, REVIEW_URL);

  expect(queryAutoEditSwitch()).toBeVisible();
  expect(getRequestBodies(device, 'POST', `${REVIEW_URL}/transcribe`)).toHaveLength(1);
});

it('waits for a connection, and then transcribes', async () => {
  overrideUpload(() => (device.server.setOnline(false), loseResponse()));
  await renderApp(device, REVIEW_URL);
  expect(screen.getByText('Waiting for connection')).toBeVisible();

  overrideUpload(() => ({ ...NO_WORDS, status: 'ready' }));
  act(() => device.server.setOnline(true));
  await advanceTime(2000);
  expect(screen.getByText('We didn’t hear any speech')).toBeVisible();
});

it('sends the audio again when it never arrived', async () => {
  const handleUpload = jest.fn(() => ({ ...NO_WORDS, status: 'ready' }));
  overrideUpload(handleUpload.mockImplementationOnce(loseResponse), 'recorded');
  await renderApp(device, REVIEW_URL);

  expect(screen.getByText('We didn’t hear any speech')).toBeVisible();
});

it('offers to try again when the audio never arrived', async () => {
  overrideUpload(loseResponse, 'recorded');
  await renderApp(device, REVIEW_URL);
  expect(screen.getByText('Transcription failed')).toBeVisible();

  overrideUpload(() => ({ ...NO_WORDS, status: 'ready' }));
  await pressButton('Try again');
  expect(screen.getByText('We didn’t hear any speech')).toBeVisible();
});

it('lets a take without speech be scheduled', async () => {
  overrideUpload(() => ({ ...NO_WORDS, status: 'ready' }));
  const app = await renderApp(device, REVIEW_URL);
  await pressButton('Schedule');
  expect(app.getPathname()).toBe(`${REVIEW_URL}/schedule`);
});

it('asks before scheduling a take whose transcription failed', async () => {
  overrideUpload(() => ({ ...NO_WORDS, status: 'failed' }));
  const app = await renderApp(device, REVIEW_URL);
  await pressButton('Schedule');
  expect(app.getPathname()).toBe(REVIEW_URL);

  await pressButton('Schedule without captions');
  expect(app.getPathname()).toBe(`${REVIEW_URL}/schedule`);
});
