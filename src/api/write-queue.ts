import {
  onlineManager,
  type Mutation,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createConnectionError, isApiError } from './api-error';
import { REQUEST_TIMEOUT_MS } from './http-client';

/** An idempotent request. It is stored as JSON until the server accepts it. */
export interface Write {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: unknown;
  /** Names the change for the creator if the server rejects it. */
  label: string;
  /** Queries to fetch again once the server has answered. */
  queryKeys: QueryKey[];
}

export interface RejectedWrite {
  id: number;
  write: Write;
  error: { status: number; code: string; message: string };
}

export const WRITE_MUTATION_KEY = ['write'];

/** Statuses that say nothing about the write: no response, signed out, rate limit, outage. */
const RETRYABLE_STATUSES = [0, 401, 408, 429, 502, 503, 504];
const MAX_SERVER_ERROR_RETRIES = 4;
const MAX_RETRY_DELAY_MS = 15_000;

type WriteMutation = Mutation<unknown, RejectedWrite['error'], Write>;

/** Sends writes one at a time and in order, across lost connections and restarts. */
export class WriteQueue {
  constructor(
    private readonly queryClient: QueryClient,
    httpClient: AxiosInstance,
    signal: AbortSignal,
  ) {
    queryClient.setMutationDefaults<unknown, Error, Write>(WRITE_MUTATION_KEY, {
      scope: { id: 'writes' },
      networkMode: 'online',
      gcTime: Infinity,
      mutationFn: (write) => sendWrite(httpClient, write),
      retry: (failureCount, error) => !signal.aborted && isRetryable(error, failureCount),
      retryDelay: (failureCount) => Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      onSettled: (_data, _error, write) => {
        for (const queryKey of write.queryKeys) void queryClient.invalidateQueries({ queryKey });
      },
    });
    queryClient.getMutationCache().subscribe((event) => {
      const isAccepted = event.type === 'updated' && event.action.type === 'success';
      if (isAccepted && this.findMutations().includes(event.mutation)) {
        queryClient.getMutationCache().remove(event.mutation);
      }
    });
  }

  /** Queues `write`. Call it before showing the change with `setQueryData`. */
  enqueue(write: Write): void {
    for (const queryKey of write.queryKeys) {
      // A response that is already on its way predates the write.
      void this.queryClient.cancelQueries({ queryKey, predicate: hasData });
    }
    const mutation = this.queryClient
      .getMutationCache()
      .build(this.queryClient, { mutationKey: WRITE_MUTATION_KEY });
    // A rejection stays in the cache, where `getRejected` finds it.
    mutation.execute(write).catch(() => undefined);
  }

  /** Starts the writes restored from storage, including one that was in flight at exit. */
  resume(): void {
    for (const mutation of this.findMutations('pending'))
      mutation.continue().catch(() => undefined);
  }

  getPending(): Write[] {
    return this.findMutations('pending').flatMap((mutation) => mutation.state.variables ?? []);
  }

  getRejected(): RejectedWrite[] {
    return this.findMutations('error').flatMap(({ mutationId, state: { variables, error } }) =>
      variables && error ? { id: mutationId, write: variables, error } : [],
    );
  }

  dismiss({ id }: RejectedWrite): void {
    const mutation = this.findMutations().find(({ mutationId }) => mutationId === id);
    if (mutation) this.queryClient.getMutationCache().remove(mutation);
  }

  retry(rejectedWrite: RejectedWrite): void {
    this.dismiss(rejectedWrite);
    this.enqueue(rejectedWrite.write);
  }

  /** Resolves when no write is pending. Rejects if the writes cannot be sent in time. */
  async waitUntilIdle(): Promise<void> {
    if (this.getPending().length === 0) return;
    if (!onlineManager.isOnline()) throw createConnectionError('network');

    await new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => {
        unsubscribe();
        reject(createConnectionError('timeout'));
      }, REQUEST_TIMEOUT_MS);
      const unsubscribe = this.queryClient.getMutationCache().subscribe(() => {
        if (this.getPending().length > 0) return;
        clearTimeout(timer);
        unsubscribe();
        resolve();
      });
    });
  }

  private findMutations(status?: 'pending' | 'error'): WriteMutation[] {
    const cache = this.queryClient.getMutationCache();
    return cache.findAll({ mutationKey: WRITE_MUTATION_KEY, status }) as unknown as WriteMutation[];
  }
}

function hasData(query: { state: { data: unknown } }): boolean {
  return query.state.data !== undefined;
}

async function sendWrite(httpClient: AxiosInstance, { method, url, body }: Write): Promise<void> {
  try {
    await httpClient.request({ method, url, data: body });
  } catch (error) {
    const isAlreadyDeleted = method === 'DELETE' && isApiError(error, 'not_found');
    if (!isAlreadyDeleted) throw error;
  }
}

function isRetryable(error: Error, failureCount: number): boolean {
  if (!isApiError(error)) return false;
  if (RETRYABLE_STATUSES.includes(error.status)) return true;
  return error.status >= 500 && failureCount < MAX_SERVER_ERROR_RETRIES;
}
