/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was aborted.');
}

/** Resolves after `durationMs`, or rejects when `signal` aborts. */
export function waitForDelay(durationMs: number, signal: AbortSignal): Promise<void> {
  let hasElapsed = false;
  return waitUntil(
    () => hasElapsed,
    (listener) => {
      const timer = setTimeout(() => {
        hasElapsed = true;
        listener();
      }, durationMs);
      return () => clearTimeout(timer);
    },
    signal,
  );
}

/** Resolves once `isReady`, which is checked on each notification. Rejects when `signal` aborts. */
export async function waitUntil(
  isReady: () => boolean,
  subscribe: (listener: () => void) => () => void,
  signal: AbortSignal,
): Promise<void> {
  if (!signal.aborted && !isReady()) {
    await new Promise<void>((resolve) => {
      const unsubscribe = subscribe(check);
      signal.addEventListener('abort', check);

      function check(): void {
        if (!signal.aborted && !isReady()) return;
        unsubscribe();
        signal.removeEventListener('abort', check);
        resolve();
      }
    });
  }
  throwIfAborted(signal);
}
