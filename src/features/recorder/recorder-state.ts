const COUNTDOWN_SECONDS = 3;

/** Why the last attempt produced no take. */
export type RecorderProblem =
  'tooShort' | 'unplayable' | 'storageFull' | 'startFailed' | 'saveFailed';

export type RecorderState =
  | { phase: 'idle'; problem?: RecorderProblem }
  | { phase: 'countdown'; secondsLeft: number }
  | { phase: 'starting' }
  | { phase: 'recording'; startTimeMs: number }
  | { phase: 'saving' };

export type RecorderEvent =
  | { type: 'countdownStarted' }
  | { type: 'countdownTicked' }
  | { type: 'countdownCancelled' }
  | { type: 'captureStarted'; timeMs: number }
  | { type: 'captureEnded' }
  | { type: 'attemptEnded'; problem?: RecorderProblem };

export function reduceRecorderState(state: RecorderState, event: RecorderEvent): RecorderState {
  switch (event.type) {
    case 'countdownStarted':
      return state.phase === 'idle'
        ? { phase: 'countdown', secondsLeft: COUNTDOWN_SECONDS }
        : state;
    case 'countdownTicked':
      if (state.phase !== 'countdown') return state;
      return state.secondsLeft > 1
        ? { phase: 'countdown', secondsLeft: state.secondsLeft - 1 }
        : { phase: 'starting' };
    case 'countdownCancelled':
      return state.phase === 'countdown' ? { phase: 'idle' } : state;
    case 'captureStarted':
      return { phase: 'recording', startTimeMs: event.timeMs };
    case 'captureEnded':
      return { phase: 'saving' };
    case 'attemptEnded':
      return { phase: 'idle', problem: event.problem };
  }
}
