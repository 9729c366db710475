import { onlineManager, type Mutation, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { isApiError, OUTAGE_STATUSES, PLAN_REFUSAL_CODE } from './api-error';
import {
  isCreationOfParent,
  isDeletionOfParent,
  isSameRequest,
  type Write,
  type WriteError,
} from './write';

export type { Write };

export interface RejectedWrite {
  id: number;
  write: Write;
  error: WriteError;
}

interface WriteEntry {
  write: Write;
  /** Null while the write is pending. */
  error: WriteError | null;
}

export const WRITE_MUTATION_KEY = ['write'];

/** Statuses that say nothing about the write: no response, rate limit, outage. */
const RETRYABLE_STATUSES = [0, 408, 429, ...OUTAGE_STATUSES];
const MAX_SERVER_ERROR_RETRIES = 4;
const MAX_RETRY_DELAY_MS = 15_000;

type WriteMutation = Mutation<unknown, WriteError, Write>;

/** Sends writes one at a time and in order, across lost connections and restarts. */
export class WriteQueue {
  /** Server errors of the write being sent. Failures without a response do not count. */
  private serverErrorCount = 0;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly httpClient: AxiosInstance,
    private readonly signal: AbortSignal,
  ) {
    queryClient.getMutationCache().subscribe((event) => {
      const isAccepted = event.type === 'updated' && event.action.type === 'success';
      if (isAccepted && this.findMutations().includes(event.mutation)) {
        queryClient.getMutationCache().remove(event.mutation);
      }
    });
  }

  /** Queues `write`. It replaces an equal rejected one. Call it before `setQueryData`. */
  enqueue(write: Write): void {
    for (const queryKey of write.queryKeys) {
      // A response that is already on its way predates the write.
      void this.queryClient.cancelQueries({ queryKey, predicate: hasData });
    }
    // A rejection stays in the cache, where `getRejected` finds it.
    this.buildMutation(write)
      .execute(write)
      .catch(() => undefined);
    for (const rejected of this.getRejected()) {
      const isObsolete =
        isSameRequest(write, rejected.write) || isDeletionOfParent(write, rejected.write);
      if (isObsolete) this.dismiss(rejected);
    }
  }

  /** A write that was refused for lack of a plan is sent again, since one may exist by now. */
  restore(entries: WriteEntry[]): void {
    for (const { write, error } of entries) {
      if (error === null || error.code === PLAN_REFUSAL_CODE) this.enqueue(write);
      else this.buildMutation(write, error);
    }
  }

  subscribe(listener: () => void): () => void {
    return this.queryClient.getMutationCache().subscribe(listener);
  }

  /** Returns the pending and the rejected writes, oldest first. */
  getEntries(): WriteEntry[] {
    return this.findMutations().flatMap(({ state: { status, variables, error } }) =>
      variables && status !== 'success' ? { write: variables, error } : [],
    );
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
    this.enqueue(rejectedWrite.write);
  }

  private buildMutation(write: Write, error?: WriteError): WriteMutation {
    const { queryClient } = this;
    return queryClient.getMutationCache().build<unknown, WriteError, Write, unknown>(
      queryClient,
      {
        mutationKey: WRITE_MUTATION_KEY,
        scope: { id: 'writes' },
        networkMode: 'online',
        gcTime: Infinity,
        mutationFn: () => this.sendWrite(write),
        retry: (_failureCount, failure) => this.shouldRetry(write, failure),
        retryDelay: (failureCount) => Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
        onSettled: () => {
          this.serverErrorCount = 0;
          for (const queryKey of write.queryKeys) void queryClient.invalidateQueries({ queryKey });
        },
      },
      error && createRejectedState(write, error),
    );
  }

  private async sendWrite(write: Write): Promise<void> {
    const { method, url, body } = write;
    // A creation is still sent, because a deleted take counts toward the streak.
    if (this.isParentBeingDeleted(write) && !isCreationOfParent(write)) return;
    try {
      await this.httpClient.request({ method, url, data: body });
    } catch (error) {
      const isObsolete =
        isApiError(error, 'take_deleted') ||
        (method === 'DELETE' && isApiError(error, 'not_found')) ||
        this.isParentBeingDeleted(write);
      if (!isObsolete) throw error;
    }
  }

  private shouldRetry(write: Write, error: unknown): boolean {
    if (this.signal.aborted || !isApiError(error)) return false;
    const isRetryable = RETRYABLE_STATUSES.includes(error.status);
    if (write.isSingleAttempt) return isRetryable && !onlineManager.isOnline();
    if (isRetryable) return true;
    return error.status >= 500 && ++this.serverErrorCount <= MAX_SERVER_ERROR_RETRIES;
  }

  private isParentBeingDeleted(write: Write): boolean {
    return this.getPending().some((pendingWrite) => isDeletionOfParent(pendingWrite, write));
  }

  private findMutations(status?: 'pending' | 'error'): WriteMutation[] {
    const cache = this.queryClient.getMutationCache();
    return cache.findAll({ mutationKey: WRITE_MUTATION_KEY, status }) as unknown as WriteMutation[];
  }
}

function hasData(query: { state: { data: unknown } }): boolean {
  return query.state.data !== undefined;
}

function createRejectedState(write: Write, error: WriteError): WriteMutation['state'] {
  return {
    status: 'error',
    variables: write,
    error,
    failureReason: error,
    failureCount: 1,
    isPaused: false,
    submittedAt: 0,
    context: undefined,
    data: undefined,
  };
}
