import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isApiError } from '@/api/api-error';
import type { PostTimes, QueueItem, QueueItemDetail, QueuePage } from '@/api/generated/types.gen';
import { useApi, useRejectedWrites } from '@/api/use-api';
import { useTimezone } from '@/features/profile/profile-queries';
import { useLocalTake, useLocalTakes } from '@/features/takes/use-takes';

import {
  createEntry,
  createLocalItem,
  mergeQueue,
  type QueueEntry,
  type QueueSection,
} from './queue-entries';
import { useQueueChanges } from './use-queue-changes';

export type QueueFilter = QueueSection | 'all';

/** An item joins a take and a post, so an event of either resource makes it stale. */
const QUEUE_META = { dependsOn: 'posts' };

interface Queue {
  entries: QueueEntry[];
  query: UseInfiniteQueryResult<QueueItem[]>;
}

/** A filter uses the unfiltered pages until its own have loaded, and offline if they are newer. */
export function useQueue(filter: QueueFilter): Queue {
  const query = useQueuePages(filter);
  const unfilteredQuery = useQueuePages('all');
  const isOutdated = query.isPaused && query.dataUpdatedAt < unfilteredQuery.dataUpdatedAt;
  const { data: items, dataUpdatedAt } = query.data && !isOutdated ? query : unfilteredQuery;
  const localTakes = useLocalTakes();
  const changes = useQueueChanges(dataUpdatedAt);
  const rejectedWrites = useRejectedWrites();

  // While the first response is on its way, only an unsent take is known to be a draft.
  const fetchedAtMs = !items && query.isFetching ? Infinity : dataUpdatedAt;
  const entries = mergeQueue({
    items: items ?? [],
    fetchedAtMs,
    localTakes,
    changes,
    rejectedWrites,
  });
  return {
    entries: entries.filter(({ section }) => filter === 'all' || section === filter),
    query,
  };
}

interface QueueEntryState {
  /** Null while nothing is known about the take, and once it is deleted. */
  entry: QueueEntry | null;
  /** True while the server's first description of the take is on its way. */
  isLoading: boolean;
  query: UseQueryResult<QueueItemDetail>;
}

/** Uses the newest of the take's own response and the Queue's pages, so that it works offline. */
export function useQueueEntry(takeId: string): QueueEntryState {
  const api = useApi();
  const pagesQuery = useQueuePages('all');
  const query = useQuery({
    queryKey: ['takes', 'queue-item', takeId],
    queryFn: async () => (await api.get<QueueItemDetail>(`/queue/${takeId}`)).data,
    // The response holds a signed URL, which expires.
    staleTime: 0,
    meta: QUEUE_META,
  });

  const listedItem = pagesQuery.data?.find((item) => item.takeId === takeId);
  const isListNewer = listedItem !== undefined && pagesQuery.dataUpdatedAt > query.dataUpdatedAt;
  const newestItem = isListNewer ? listedItem : query.data;
  const serverItem = isApiError(query.error, 'not_found') ? undefined : newestItem;
  const changes = useQueueChanges(isListNewer ? pagesQuery.dataUpdatedAt : query.dataUpdatedAt);
  const rejectedWrites = useRejectedWrites();
  const localTake = useLocalTake(takeId);

  const item = serverItem ?? (localTake && createLocalItem(localTake));
  return {
    entry: item ? createEntry(item, localTake !== undefined, { changes, rejectedWrites }) : null,
    isLoading: serverItem === undefined && query.isLoading,
    query,
  };
}

export function usePostTimes(): UseQueryResult<PostTimes> {
  const api = useApi();
  return useQuery({
    // The server counts posts by their hour in the profile's timezone.
    queryKey: ['posts', 'times', useTimezone()],
    queryFn: async () => (await api.get<PostTimes>('/posts/times')).data,
  });
}

export function useQueuePages(filter: QueueFilter): UseInfiniteQueryResult<QueueItem[]> {
  const api = useApi();
  const section = filter === 'all' ? undefined : filter;
  return useInfiniteQuery({
    queryKey: ['takes', 'queue', filter],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<QueuePage>('/queue', { params: { section, cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.results),
    meta: QUEUE_META,
  });
}
