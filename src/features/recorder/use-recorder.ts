import { useEffect, useEffectEvent, useReducer, useRef, type RefObject } from 'react';

import type { CameraHandle, Recording, RecordingResult } from '@/services/camera';
import { useServices } from '@/services/services';
import { playImpactHaptic, playSelectionHaptic } from '@/utils/haptics';

import { reduceRecorderState, type RecorderProblem, type RecorderState } from './recorder-state';
import { calculateRecordingLimits } from './recording-limits';

/** Why the app ends a recording. `keep` and `interruption` save it; the others drop it. */
export type StopIntent = 'keep' | 'interruption' | 'retake' | 'discard';

export interface Recorder {
  state: RecorderState;
  startCountdown(): void;
  /** Cancels the countdown, or ends the recording. The first intent of a recording counts. */
  stop(intent: StopIntent): void;
}

interface RecorderOptions {
  cameraRef: RefObject<CameraHandle | null>;
  /** Resolves to the reason if the recording did not become a take. */
  saveRecording(
    result: RecordingResult,
    wasInterrupted: boolean,
  ): Promise<RecorderProblem | undefined>;
}

interface Attempt {
  recording?: Recording;
  stopIntent?: StopIntent;
}

export function useRecorder({ cameraRef, saveRecording }: RecorderOptions): Recorder {
  const { crashReporter, fileStore } = useServices();
  const [state, dispatch] = useReducer(reduceRecorderState, { phase: 'idle' });
  const attemptRef = useRef<Attempt | null>(null);

  function stop(intent: StopIntent): void {
    dispatch({ type: 'countdownCancelled' });
    const attempt = attemptRef.current;
    if (!attempt || attempt.stopIntent) return;
    attempt.stopIntent = intent;
    attempt.recording?.stop().catch(crashReporter.reportError);
  }

  async function recordTake(attempt: Attempt): Promise<RecorderProblem | undefined> {
    const limits = calculateRecordingLimits(await fileStore.getFreeBytes());
    if (!limits) return 'storageFull';
    if (!cameraRef.current) return 'startFailed';

    attempt.recording = await cameraRef.current.startRecording(limits);
    dispatch({ type: 'captureStarted', timeMs: Date.now() });
    // `stop` was called while capture was starting.
    if (attempt.stopIntent) await attempt.recording.stop();

    const result = await attempt.recording.result;
    playImpactHaptic();
    if (attempt.stopIntent === 'retake' || attempt.stopIntent === 'discard') return undefined;
    dispatch({ type: 'captureEnded' });
    return saveRecording(result, attempt.stopIntent !== 'keep');
  }

  const runAttempt = useEffectEvent(async () => {
    const attempt: Attempt = {};
    attemptRef.current = attempt;
    playImpactHaptic();
    const problem = await recordTake(attempt).catch((error: unknown) => {
      crashReporter.reportError(error);
      return 'startFailed' as const;
    });
    attemptRef.current = null;
    dispatch({ type: 'attemptEnded', problem });
    if (attempt.stopIntent === 'retake') dispatch({ type: 'countdownStarted' });
  });

  useEffect(() => {
    if (state.phase === 'starting') void runAttempt();
    if (state.phase !== 'countdown') return;
    playSelectionHaptic();
    const timer = setTimeout(() => dispatch({ type: 'countdownTicked' }), 1000);
    return () => clearTimeout(timer);
  }, [state]);

  const stopOnUnmount = useEffectEvent(() => stop('interruption'));
  useEffect(() => () => stopOnUnmount(), []);

  return { state, stop, startCountdown: () => dispatch({ type: 'countdownStarted' }) };
}
