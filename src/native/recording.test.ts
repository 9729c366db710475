import type { CameraVideoOutput } from 'react-native-vision-camera';

import { startRecording } from './recording';
import backgroundTask from '../../modules/background-task/src/BackgroundTaskModule';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('../../modules/background-task/src/BackgroundTaskModule', () => ({
  beginTask: jest.fn(),
  endTask: jest.fn(),
}));

const FILE_PATH = '/tmp/recording.mov';

async function startFakeRecording() {
  const recorder = {
    filePath: FILE_PATH,
    isRecording: true,
    startRecording: jest.fn(),
    stopRecording: jest.fn(),
  };
  const videoOutput = { setOutputSettings: jest.fn(), createRecorder: async () => recorder };
  const recording = await startRecording(videoOutput as unknown as CameraVideoOutput, {
    maxDurationMs: 180_000,
    maxSizeBytes: 300_000_000,
  });
  const [reportFinish, reportError] = recorder.startRecording.mock.calls[0];
  return { recording, recorder, reportFinish, reportError };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a recording that ends with an error still returns its file', async () => {
  const { recording, reportError } = await startFakeRecording();

  reportError(new Error('The session was interrupted.'));

  expect(await recording.result).toEqual({ uri: FILE_PATH, extension: 'mov', endReason: 'error' });
});

test('an immediate stop waits for the first frames', async () => {
  const { recording, recorder } = await startFakeRecording();

  void recording.stop();
  await jest.advanceTimersByTimeAsync(349);
  expect(recorder.stopRecording).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(recorder.stopRecording).toHaveBeenCalled();
});

test('a background task is open for the whole recording', async () => {
  await startFakeRecording();

  await jest.advanceTimersByTimeAsync(180_000);

  expect(backgroundTask?.beginTask).toHaveBeenCalledWith(FILE_PATH);
  expect(backgroundTask?.endTask).not.toHaveBeenCalled();
});

test('the background task ends 10 s after the recording', async () => {
  const { reportFinish } = await startFakeRecording();

  reportFinish(FILE_PATH, 'stopped');
  await jest.advanceTimersByTimeAsync(9999);
  expect(backgroundTask?.endTask).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(backgroundTask?.endTask).toHaveBeenCalledWith(FILE_PATH);
});
