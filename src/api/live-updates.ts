import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Transport } from '@/services/transport';

/** The socket and the first requests start together, and those need not be sent twice. */
const RECENT_RESPONSE_AGE_MS = 2000;

interface LiveUpdateOptions {
  transport: Transport;
  token: string;
  signal: AbortSignal;
  onSessionEnd(): void;
}

/**
 * Invalidates queries on the server's events until `signal` aborts. The socket is closed in the
 * background, because a suspended app's socket can die without a close event.
 */
export function subscribeToLiveUpdates(options: LiveUpdateOptions, queryClient: QueryClient): void {
  const { transport, token, signal, onSessionEnd } = options;
  let closeSocket: (() => void) | undefined;
  let isInBackground = AppState.currentState === 'background';

  function refetchAfterMissedEvents(): void {
    void queryClient.invalidateQueries(
      { predicate: ({ state }) => Date.now() - state.dataUpdatedAt > RECENT_RESPONSE_AGE_MS },
      { cancelRefetch: false },
    );
  }

  function refetchResource(resource: string): void {
    void queryClient.invalidateQueries({
      predicate: ({ queryKey, meta }) => queryKey[0] === resource || meta?.dependsOn === resource,
    });
  }

  function updateSocket(): void {
    if (signal.aborted || isInBackground || !onlineManager.isOnline()) {
      closeSocket?.();
      closeSocket = undefined;
      return;
    }
    closeSocket ??= transport.subscribeToEvents(token, {
      onConnect: refetchAfterMissedEvents,
      onChange: refetchResource,
      onSignOut: onSessionEnd,
    });
  }

  updateSocket();
  const unsubscribeFromOnline = onlineManager.subscribe(updateSocket);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    isInBackground = appState === 'background';
    updateSocket();
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromOnline();
    appStateSubscription.remove();
    updateSocket();
  });
}
