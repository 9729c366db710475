import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Transport } from '@/services/transport';

import { isApiError } from './api-error';
import { persistCache } from './cache-persistence';
import { createHttpClient } from './http-client';
import { WriteQueue } from './write-queue';

const STALE_TIME_MS = 30_000;

/** One account's connection to the server, cache and pending writes. */
export interface AccountClient {
  /** Requests wait for the pending writes, so a response never predates a change on screen. */
  api: AxiosInstance;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
}

interface AccountClientOptions {
  transport: Transport;
  userId: string;
  token: string;
  /** Aborting it cancels requests and stops storing. Pending writes stay for the next sign-in. */
  signal: AbortSignal;
  onSessionEnd(): void;
}

export async function openAccountClient(options: AccountClientOptions): Promise<AccountClient> {
  const { transport, userId, token, signal, onSessionEnd } = options;
  const queryClient = createQueryClient();

  function createClient(): AxiosInstance {
    const client = createHttpClient(transport, { token, signal });
    client.interceptors.response.use(undefined, (error) => {
      if (isApiError(error) && error.status === 401) onSessionEnd();
      if (isApiError(error) && error.status === 403) {
        void queryClient.invalidateQueries({ queryKey: ['entitlement'] }, { cancelRefetch: false });
      }
      throw error;
    });
    return client;
  }

  const writeQueue = new WriteQueue(queryClient, createClient(), signal);
  const api = createClient();
  api.interceptors.request.use(async (config) => {
    await writeQueue.waitUntilIdle();
    return config;
  });

  await persistCache(queryClient, userId, signal);
  if (!signal.aborted) {
    writeQueue.resume();
    subscribeWhileOnline(options, queryClient);
  }
  return { api, queryClient, writeQueue };
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isApiError(error, 'network'),
      },
      // A direct action fails at once when offline. What should wait goes through `WriteQueue`.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function subscribeWhileOnline(options: AccountClientOptions, queryClient: QueryClient): void {
  let closeSocket: (() => void) | undefined;

  function updateSocket(isOnline: boolean): void {
    closeSocket?.();
    closeSocket = undefined;
    if (!isOnline) return;
    closeSocket = options.transport.subscribeToEvents(options.token, {
      onConnect: () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
      onChange: (resource) =>
        void queryClient.invalidateQueries({
          predicate: ({ queryKey, meta }) =>
            queryKey[0] === resource || meta?.dependsOn === resource,
        }),
      onSignOut: options.onSessionEnd,
    });
  }

  updateSocket(onlineManager.isOnline());
  const unsubscribe = onlineManager.subscribe(updateSocket);
  options.signal.addEventListener('abort', () => {
    unsubscribe();
    updateSocket(false);
  });
}
