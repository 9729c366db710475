import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { Transport } from '@/services/transport';

import { isApiError } from './api-error';
import { persistCache } from './cache-persistence';
import { createHttpClient } from './http-client';
import { subscribeToLiveUpdates } from './live-updates';
import { PlanRefusals } from './plan-refusals';
import { waitForEarlierWrites } from './request-order';
import { WriteQueue } from './write-queue';
import { persistWrites } from './write-storage';

const STALE_TIME_MS = 30_000;

/** One account's connection to the server, cache and pending writes. */
export interface AccountClient {
  /** Requests wait for the writes they depend on, so no response predates a change on screen. */
  api: AxiosInstance;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  planRefusals: PlanRefusals;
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
  const { userId, signal } = options;
  const queryClient = createQueryClient();
  const writeQueue = new WriteQueue(queryClient, createSessionClient(options, queryClient), signal);
  const api = createSessionClient(options, queryClient);
  api.interceptors.request.use((config) => waitForEarlierWrites(config, writeQueue));

  // In this order, so that a restored write invalidates the restored queries.
  await persistCache(queryClient, userId, signal);
  await persistWrites(writeQueue, userId, signal);
  if (!signal.aborted) {
    resumeOnReconnect(queryClient, signal);
    subscribeToLiveUpdates(options, queryClient);
  }
  return { api, queryClient, writeQueue, planRefusals: new PlanRefusals(queryClient, writeQueue) };
}

function createSessionClient(
  { transport, token, signal, onSessionEnd }: AccountClientOptions,
  queryClient: QueryClient,
): AxiosInstance {
  const client = createHttpClient(transport, { token, signal });
  client.interceptors.response.use(undefined, (error) => {
    if (isApiError(error) && error.status === 401) {
      onSessionEnd();
      // The request never settles, as if the app had exited. No job records a failure, and each
      // resumes after the next sign-in.
      return new Promise(() => undefined);
    }
    if (isApiError(error) && error.status === 403) {
      void queryClient.invalidateQueries({ queryKey: ['entitlement'] }, { cancelRefetch: false });
    }
    throw error;
  });
  return client;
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

/** On its own, the library resumes no query until every paused write has been answered. */
function resumeOnReconnect(queryClient: QueryClient, signal: AbortSignal): void {
  const unsubscribe = onlineManager.subscribe((isOnline) => {
    if (!isOnline) return;
    void queryClient.resumePausedMutations();
    queryClient.getQueryCache().onOnline();
  });
  signal.addEventListener('abort', unsubscribe);
}
