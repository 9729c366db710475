import { useNow } from '@/utils/use-now';

import type { RecorderState } from './recorder-state';
import { MAX_DURATION_MS } from './recording-limits';

const UPDATE_INTERVAL_MS = 200;

/** Returns how long the recording has run. Only the component that calls it re-renders. */
export function useElapsedMs(state: RecorderState): number {
  const nowMs = useNow(UPDATE_INTERVAL_MS);
  if (state.phase !== 'recording') return 0;
  return Math.min(Math.max(nowMs - state.startTimeMs, 0), MAX_DURATION_MS);
}
