import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** False in the background, and on iOS also under a call or the app switcher. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isForeground);
}

function isForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
