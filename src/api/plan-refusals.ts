import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { waitUntil } from '@/utils/abort';

import { isApiError, PLAN_REFUSAL_CODE } from './api-error';
import type { WriteQueue } from './write-queue';

/** Resumes the work that the server refused for lack of a plan. */
export class PlanRefusals {
  private readonly retryCount = createStore(() => 0);

  constructor(
    private readonly queryClient: QueryClient,
    private readonly writeQueue: WriteQueue,
  ) {}

  /** Call it when the server confirms a plan. Writes go first, because the rest depends on them. */
  retryAll(): void {
    for (const rejectedWrite of this.writeQueue.getRejected()) {
      if (rejectedWrite.error.code === PLAN_REFUSAL_CODE) this.writeQueue.retry(rejectedWrite);
    }
    void this.queryClient.invalidateQueries({
      predicate: (query) => isApiError(query.state.error, PLAN_REFUSAL_CODE),
    });
    this.retryCount.setState((count) => count + 1);
  }

  /** Resolves at the next `retryAll`. Rejects when `signal` aborts. */
  waitForRetry(signal: AbortSignal): Promise<void> {
    const { getState, subscribe } = this.retryCount;
    const initialCount = getState();
    return waitUntil(() => getState() > initialCount, subscribe, signal);
  }
}
