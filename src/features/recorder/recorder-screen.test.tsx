import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createTestDevice, type TestDevice } from '@test/create-test-device';
import type { FakeCamera } from '@test/fakes/camera';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton } from '@test/user-actions';

async function waitForCountdown() {
  for (let second = 0; second < 3; second++) await advanceTime(1000);
}

async function startRecording(device = createTestDevice()) {
  const app = await renderApp(device, '/record');
  await pressButton('Start recording');
  await waitForCountdown();
  return { app, device };
}

async function openFirstPrompt(device: TestDevice) {
  const app = await renderApp(device);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Record' }))[0]!);
  await advanceTime(100);
  return app;
}

async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
  await advanceTime(100);
}

function getSentTakes(device: TestDevice) {
  return getRequestBodies(device, 'POST', '/takes');
}

afterEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('permissions', () => {
  test('acceptance 5: a denied camera shows the explanation and Open Settings', async () => {
    const device = createTestDevice();
    device.services.camera.permissions.camera = 'denied';

    await openFirstPrompt(device);
    await pressButton('Open Settings');

    expect(screen.getByText(/needs your camera to record/)).toBeOnTheScreen();
    expect(device.services.externalLinks.openSettings).toHaveBeenCalled();
  });

  test('a denied microphone is named', async () => {
    const device = createTestDevice();
    device.services.camera.permissions.microphone = 'denied';

    await renderApp(device, '/record');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  test('the viewfinder opens after access is allowed in Settings', async () => {
    const device = createTestDevice();
    device.services.camera.permissions.camera = 'denied';
    await renderApp(device, '/record');

    await changeAppState('background');
    device.services.camera.permissions = { camera: 'granted', microphone: 'granted' };
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled();
  });
});

describe('recording', () => {
  test('one tap on a prompt starts recording after the countdown', async () => {
    await openFirstPrompt(createTestDevice());

    await waitForCountdown();

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  test('a cancelled countdown records nothing', async () => {
    const device = createTestDevice();
    await openFirstPrompt(device);

    await pressButton('Cancel countdown');
    await waitForCountdown();

    expect(device.services.camera.endRecording).toBeUndefined();
  });

  test('the camera switches to the back', async () => {
    const device = createTestDevice();
    await renderApp(device, '/record');

    await pressButton('Switch camera');

    expect(device.services.camera.previewProps?.position).toBe('back');
  });

  test('Stop opens the take in Review', async () => {
    const { app } = await startRecording();
    await advanceTime(5000);

    await pressButton('Stop recording');

    expect(app.getPathname()).toMatch(/^\/takes\/[\w-]+$/);
  });

  test('the recording ends by itself at 180 s', async () => {
    const { device } = await startRecording();

    await advanceTime(181_000);

    expect(getSentTakes(device)).toMatchObject([{ durationSec: 180 }]);
  });

  test('a take under 3 s asks for a longer one', async () => {
    await startRecording();
    await advanceTime(2000);

    await pressButton('Stop recording');

    expect(screen.getByText(/Record a longer take/)).toBeOnTheScreen();
  });

  test('a retake keeps only the second recording', async () => {
    const { device } = await startRecording();
    await advanceTime(20_000);

    await pressButton('Retake');
    await pressButton('Start over');
    await waitForCountdown();
    await advanceTime(5000);
    await pressButton('Stop recording');

    expect(getSentTakes(device)).toMatchObject([{ durationSec: expect.closeTo(5, 0) }]);
  });

  test('Close asks before it drops a recording', async () => {
    await startRecording();

    await pressButton('Close');

    expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
  });

  test('a discarded recording creates no take', async () => {
    const { device } = await startRecording();
    await advanceTime(5000);

    await pressButton('Close');
    await pressButton('Discard recording');

    expect(getSentTakes(device)).toEqual([]);
  });
});

describe('interruptions', () => {
  test.each<[string, (camera: FakeCamera) => void]>([
    ['a call', (camera) => camera.previewProps?.onInterruption()],
    ['a camera failure', (camera) => camera.previewProps?.onError(new Error('-11800'))],
    ['a recorder error', (camera) => camera.endRecording?.('error')],
    ['a full disk', (camera) => camera.endRecording?.('max-size')],
  ])('%s keeps what was recorded and says so', async (_name, interruptRecording) => {
    const { device } = await startRecording();
    await advanceTime(12_000);

    await act(async () => interruptRecording(device.services.camera));
    await advanceTime(100);

    expect(screen.getByText(/We kept the 0:12 you recorded/)).toBeOnTheScreen();
  });

  test('the message about backgrounding waits for the return', async () => {
    await startRecording();
    await advanceTime(12_000);

    await changeAppState('inactive');
    await advanceTime(60_000);
    await changeAppState('active');

    expect(screen.getByText(/We kept the 0:12 you recorded/)).toBeOnTheScreen();
  });

  test('an unplayable recording is reported', async () => {
    const { device } = await startRecording();

    await act(async () => device.services.camera.endRecording?.('error', 'truncated'));
    await advanceTime(100);

    expect(screen.getByText(/stopped before it could be saved/)).toBeOnTheScreen();
  });

  test('a full phone is reported before recording starts', async () => {
    const device = createTestDevice();
    device.services.fileStore.getFreeBytes = async () => 1e6;

    await startRecording(device);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });
});
