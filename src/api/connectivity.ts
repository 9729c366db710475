import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services';

/** Tells TanStack Query when the phone is online and when the app is in the foreground. */
export function useConnectivityTracking(): void {
  const { transport } = useServices();

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => transport.subscribeToConnectivity(setOnline));
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [transport]);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}

function subscribeToOnline(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}
