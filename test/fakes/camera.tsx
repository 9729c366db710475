import { useEffect, useImperativeHandle } from 'react';

import type {
  Camera,
  CameraPermissions,
  CameraPreviewProps,
  RecordingResult,
} from '@/services/camera';

import { createFakeVideo } from './video-editor';

export interface FakeCamera extends Camera {
  permissions: CameraPermissions;
  /** The props of the mounted preview, through which a test reports interruptions and errors. */
  previewProps?: CameraPreviewProps;
  /** Ends the current recording as the device would. `uri` replaces the playable file. */
  endRecording?(endReason: RecordingResult['endReason'], uri?: string): void;
}

/** A camera whose recordings last as long as the test's clock ran. */
export function createFakeCamera(): FakeCamera {
  const camera: FakeCamera = {
    permissions: { camera: 'granted', microphone: 'granted' },
    getPermissions: async () => camera.permissions,
    requestPermissions: async () => camera.permissions,
    Preview: function Preview(props) {
      const { ref, onReady } = props;
      useEffect(() => void Object.assign(camera, { previewProps: props }));
      useEffect(() => onReady(), [onReady]);
      useImperativeHandle(ref, () => ({ startRecording }));
      return null;
    },
  };

  async function startRecording({ maxDurationMs }: { maxDurationMs: number }) {
    const startTimeMs = Date.now();
    const result = new Promise<RecordingResult>((resolve) => {
      camera.endRecording = (endReason, uri = createFakeVideo(Date.now() - startTimeMs)) => {
        clearTimeout(timer);
        resolve({ uri, extension: 'mov', endReason });
      };
    });
    const timer = setTimeout(() => camera.endRecording?.('max-duration'), maxDurationMs);
    return { result, stop: async () => camera.endRecording?.('stopped') };
  }

  return camera;
}
