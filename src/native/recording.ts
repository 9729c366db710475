import { setAudioModeAsync } from 'expo-audio';
import type { CameraVideoOutput, RecordingFinishedReason } from 'react-native-vision-camera';

import type { Recording, RecordingLimits, RecordingResult } from '@/services/camera';

import backgroundTask from '../../modules/background-task/src/BackgroundTaskModule';

/** Stopping a recorder before it has received its first frames never completes. */
const MIN_CAPTURE_DURATION_MS = 350;
/** The time that the caller has to move and measure a finished recording in the background. */
const SAVE_TIMEOUT_MS = 10_000;

const END_REASONS: Record<RecordingFinishedReason, RecordingResult['endReason']> = {
  stopped: 'stopped',
  'max-duration-reached': 'max-duration',
  'max-file-size-reached': 'max-size',
};

/** A video player switches the shared audio session to playback, which silences the microphone. */
export function setRecordingAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

export async function startRecording(
  videoOutput: CameraVideoOutput,
  limits: RecordingLimits,
): Promise<Recording> {
  await setRecordingAudioMode(true);
  // iOS returns to HEVC after each session configuration, and must not be changed during capture.
  await videoOutput.setOutputSettings({ codec: 'h264' });
  const recorder = await videoOutput.createRecorder({
    maxDuration: limits.maxDurationMs / 1000,
    maxFileSize: limits.maxSizeBytes,
  });

  let resolveResult: (result: RecordingResult) => void;
  const result = new Promise<RecordingResult>((resolve) => (resolveResult = resolve));
  const endRecording = (uri: string, endReason: RecordingResult['endReason']) =>
    resolveResult({ uri, extension: uri.slice(uri.lastIndexOf('.') + 1), endReason });

  await recorder.startRecording(
    (filePath, reason) => endRecording(filePath, END_REASONS[reason]),
    // After an interruption, iOS reports an error although the file is usually playable.
    () => endRecording(recorder.filePath, 'error'),
  );
  const captureStart = new Promise((resolve) => setTimeout(resolve, MIN_CAPTURE_DURATION_MS));
  void delaySuspension(recorder.filePath, result);

  return {
    result,
    async stop() {
      await captureStart;
      if (recorder.isRecording) await recorder.stopRecording();
    },
  };
}

/** Keeps iOS from suspending the app before an interrupted recording is finalised and saved. */
async function delaySuspension(taskName: string, result: Promise<RecordingResult>): Promise<void> {
  await backgroundTask?.beginTask(taskName);
  await result;
  setTimeout(() => void backgroundTask?.endTask(taskName), SAVE_TIMEOUT_MS);
}
