import type { RecordingLimits } from '@/services/camera';

export const MAX_DURATION_MS = 180_000;

/** Under the 300 MB upload limit, even if a phone ignores the target bit rate. */
const MAX_SIZE_BYTES = 280e6;
/** Left free, so that the recording can be finalised and its draft written. */
const RESERVED_BYTES = 50e6;
/** About 10 s of video. */
const MIN_SIZE_BYTES = 10e6;

/** Returns the limits that `freeBytes` of storage allows, or null if no take would fit. */
export function calculateRecordingLimits(freeBytes: number): RecordingLimits | null {
  const maxSizeBytes = Math.min(freeBytes - RESERVED_BYTES, MAX_SIZE_BYTES);
  return maxSizeBytes < MIN_SIZE_BYTES ? null : { maxDurationMs: MAX_DURATION_MS, maxSizeBytes };
}
