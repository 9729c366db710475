import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonDynamicRanges,
  CommonResolutions,
  useVideoOutput,
  VisionCamera,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-vision-camera';

import type {
  Camera,
  CameraPermissions,
  CameraPreviewProps,
  PermissionStatus,
} from '@/services/camera';

import { setRecordingAudioMode, startRecording } from './recording';

/** 180 s at this rate is 180 MB, well under the 300 MB upload limit. */
const TARGET_BIT_RATE = 8_000_000;
const FRAMES_PER_SECOND = 30;

const PERMISSION_STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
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
      // Without the bias, the preview's comes first, and on iOS it asks for the screen's size,
      // which is above 1080p. H.264 needs an 8-bit format.
      constraints={[
        { resolutionBias: videoOutput },
        { videoDynamicRange: CommonDynamicRanges.ANY_SDR },
        { fps: FRAMES_PER_SECOND },
      ]}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default surface does not follow the screen's transition.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onInterruptionStarted={onInterruption}
      onError={onError}
    />
  );
}
