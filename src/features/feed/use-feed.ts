import { useMemo } from 'react';

import type { Prompt } from '@/api/generated/types.gen';

import { mergeFeedLists } from './prompt-lists';
import { usePromptList } from './prompt-queries';

export type Segment = Prompt['type'] | 'all';

export interface Feed {
  prompts: Prompt[];
  /** True once the segment's lists have data, from the cache or the server. */
  isLoaded: boolean;
  /** True if the server has just confirmed that the Feed has only saved prompts, or none. */
  needsPrompts: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  loadMore(): void;
  reload(): void;
}

/** Loads every list whatever the segment, so that each is cached for offline use. */
export function useFeed(segment: Segment, nowMs: number): Feed {
  const hot = usePromptList('hot');
  const slow = usePromptList('slow');
  usePromptList('saved');

  const promptsBySegment = useMemo(
    () => ({
      hot: mergeFeedLists([hot.data], nowMs),
      slow: mergeFeedLists([slow.data], nowMs),
      all: mergeFeedLists([hot.data, slow.data], nowMs),
    }),
    [hot.data, slow.data, nowMs],
  );
  const queries = { hot: [hot], slow: [slow], all: [hot, slow] }[segment];
  const isSettled = [hot, slow].every((query) => query.isSuccess && query.fetchStatus === 'idle');

  return {
    prompts: promptsBySegment[segment],
    isLoaded: queries.every((query) => query.data),
    needsPrompts: isSettled && promptsBySegment.all.every(({ status }) => status === 'saved'),
    isLoadingMore: queries.some((query) => query.isFetchingNextPage),
    error: queries.find((query) => query.error)?.error ?? null,
    loadMore: () =>
      queries
        .filter((query) => query.hasNextPage && !query.isFetching)
        .forEach((query) => void query.fetchNextPage()),
    reload: () => queries.forEach((query) => void query.refetch()),
  };
}
