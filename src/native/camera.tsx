import { setAudioModeAsync } from 'expo-audio';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  useVideoOutput,
  VisionCamera,
  type CameraVideoOutput,
  type PermissionStatus as NativePermissionStatus,
  type RecordingFinishedReason,
} from 'react-native-vision-camera';

import type {
  Camera,
  CameraPermissions,
  CameraPreviewProps,
  PermissionStatus,
  Recording,
  RecordingLimits,
  RecordingResult,
} from '@/services/camera';

/** 180 s at this rate is 180 MB, well under the 300 MB upload limit. */
const TARGET_BIT_RATE = 8_000_000;
const CONSTRAINTS = [{ fps: 30 }];
/** Stopping a recorder before it has received its first frames never completes. */
const MIN_CAPTURE_DURATION_MS = 350;

const PERMISSION_STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

const END_REASONS: Record<RecordingFinishedReason, RecordingResult['endReason']> = {
  stopped: 'stopped',
  'max-duration-reached': 'max-duration',
  'max-file-size-reached': 'max-size',
};

export function createNativeCamera(): Camera {
  return { getPermissions, requestPermissions, Preview: NativeCameraPreview };
}

async function getPermissions(): Promise<CameraPermissions> {
  return {
    camera: PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    microphone: PERMISSION_STATUSES[VisionCamera.microphonePermissionStatus],
  };
}

async function requestPermissions(): Promise<CameraPermissions> {
  // One after the other: concurrent requests deadlock on Android.
  const isCameraGranted = await VisionCamera.requestCameraPermission();
  const isMicrophoneGranted = await VisionCamera.requestMicrophonePermission();
  return {
    camera: isCameraGranted ? 'granted' : 'denied',
    microphone: isMicrophoneGranted ? 'granted' : 'denied',
  };
}

function NativeCameraPreview({
  ref,
  position,
  isActive,
  onReady,
  onInterruption,
  onError,
}: CameraPreviewProps): ReactElement {
  // `fileType` stays at its default: on iOS, an MP4 of over 10 s plays without sound.
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.FHD_16_9,
    targetBitRate: TARGET_BIT_RATE,
    enableAudio: true,
  });

  useImperativeHandle(ref, () => ({
    startRecording: (limits) => startRecording(videoOutput, limits),
  }));

  useEffect(() => {
    if (!isActive) return;
    // `startRecording` repeats this, and reports a failure.
    setRecordingAudioMode(true).catch(() => undefined);
    return () => void setRecordingAudioMode(false).catch(() => undefined);
  }, [isActive]);

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={position}
      isActive={isActive}
      outputs={[videoOutput]}
      constraints={CONSTRAINTS}
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onInterruptionStarted={onInterruption}
      onError={onError}
    />
  );
}

/** A video player switches the shared audio session to playback, which silences the microphone. */
function setRecordingAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

async function startRecording(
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

  return {
    result,
    async stop() {
      await captureStart;
      if (recorder.isRecording) await recorder.stopRecording();
    },
  };
}
