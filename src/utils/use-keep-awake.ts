import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `isEnabled`. A refusal by the system does not affect the caller. */
export function useKeepAwake(isEnabled: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return;
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isEnabled, tag]);
}
