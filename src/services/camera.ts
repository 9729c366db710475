import type { ComponentType, Ref } from 'react';

export type CameraPosition = 'front' | 'back';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface CameraPermissions {
  camera: PermissionStatus;
  microphone: PermissionStatus;
}

export interface RecordingResult {
  /** A temporary file. After an error it may be truncated or unplayable. */
  uri: string;
  /** The extension that the file's container needs, without a dot. */
  extension: string;
  endReason: 'stopped' | 'max-duration' | 'max-size' | 'error';
}

export interface Recording {
  /** Resolves when the recording ends for any reason. */
  result: Promise<RecordingResult>;
  stop(): Promise<void>;
}

export interface RecordingLimits {
  maxDurationMs: number;
  maxSizeBytes: number;
}

export interface CameraHandle {
  /** Resolves once capture has started. */
  startRecording(limits: RecordingLimits): Promise<Recording>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  position: CameraPosition;
  isActive: boolean;
  onReady(): void;
  /** A call or another app took the camera or the microphone. */
  onInterruption(): void;
  onError(error: Error): void;
}

export interface Camera {
  getPermissions(): Promise<CameraPermissions>;
  requestPermissions(): Promise<CameraPermissions>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
