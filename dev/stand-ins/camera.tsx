import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

import type {
  Camera,
  CameraPermissions,
  CameraPreviewProps,
  PermissionStatus,
  Recording,
  RecordingResult,
} from '@/services/camera';

import { createDevSetting } from '../dev-settings';

const SAMPLE_TAKE_URL = '/sample-take.mp4';

export const permissionSetting = createDevSetting<PermissionStatus>('cameraPermission', 'granted');
/** `webcam` also uses the sample take if the browser gives no webcam. */
export const cameraSourceSetting = createDevSetting<'webcam' | 'sample'>('cameraSource', 'webcam');
/** Each change acts as an incoming call. */
export const interruptionSetting = createDevSetting('cameraInterruptionCount', 0);

const WEBCAM_CONSTRAINTS = {
  video: { aspectRatio: 9 / 16, height: { ideal: 1280 }, frameRate: 30 },
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

/** Chromium's `captureStream` is missing from TypeScript's DOM types. */
type CapturableVideo = HTMLVideoElement & { captureStream(): MediaStream };

export function createCameraStandIn(): Camera {
  async function getPermissions(): Promise<CameraPermissions> {
    return { camera: permissionSetting.get(), microphone: permissionSetting.get() };
  }

  return {
    getPermissions,
    requestPermissions() {
      if (permissionSetting.get() === 'undetermined') permissionSetting.set('granted');
      return getPermissions();
    },
    Preview: BrowserCameraPreview,
  };
}

function BrowserCameraPreview({
  ref,
  position,
  isActive,
  onReady,
  onInterruption,
}: CameraPreviewProps): ReactElement {
  const videoRef = useRef<CapturableVideo>(null);
  const handleInterruption = useEffectEvent(onInterruption);

  useEffect(() => interruptionSetting.subscribe(() => handleInterruption()), []);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isActive) return;
    const webcam = openWebcam();
    void webcam.then((stream) => {
      if (stream) video.srcObject = stream;
      else video.src = SAMPLE_TAKE_URL;
    });
    return () => void webcam.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async startRecording({ maxDurationMs }) {
      const video = videoRef.current;
      if (!video) throw new Error('The preview is not mounted.');
      if (video.srcObject) return recordStream(video.srcObject as MediaStream, maxDurationMs);
      video.currentTime = 0;
      await video.play();
      return recordStream(video.captureStream(), maxDurationMs);
    },
  }));

  const transform = position === 'front' ? undefined : 'scaleX(-1)';
  return (
    <video
      ref={videoRef}
      autoPlay
      loop
      muted
      onLoadedData={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
    />
  );
}

async function openWebcam(): Promise<MediaStream | null> {
  if (cameraSourceSetting.get() === 'sample') return null;
  return navigator.mediaDevices.getUserMedia(WEBCAM_CONSTRAINTS).catch(() => null);
}

function recordStream(stream: MediaStream, maxDurationMs: number): Recording {
  const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4;codecs=avc1.42E01E,opus' });
  let endReason: RecordingResult['endReason'] = 'stopped';
  const timer = setTimeout(() => {
    endReason = 'max-duration';
    recorder.stop();
  }, maxDurationMs);

  const result = new Promise<RecordingResult>((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      resolve({ uri: URL.createObjectURL(data), extension: 'mp4', endReason });
    };
  });
  recorder.start();
  return { result, stop: async () => recorder.stop() };
}
