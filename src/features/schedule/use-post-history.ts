import type { Clock } from '@/features/posts/format-post-time';
import { usePostTimes, useQueue } from '@/features/posts/queue-queries';

import { getLocalTime, type LocalTime } from './local-time';

export interface PostHistoryState {
  status: 'loading' | 'unavailable' | 'loaded';
  publishedCounts: number[][];
  /** The times of the posts of other takes, including posts that wait for a connection. */
  bookedTimes: LocalTime[];
}

export function usePostHistory(takeId: string, { timezone }: Clock): PostHistoryState {
  const { data, isLoading } = usePostTimes();
  const changedEntries = useQueue('all').entries.filter(({ pendingChange }) => pendingChange);

  const timesByTakeId = new Map(data?.calendarPosts.map((post) => [post.takeId, post.scheduledAt]));
  for (const entry of changedEntries) {
    if (entry.post) timesByTakeId.set(entry.takeId, entry.post.scheduledAt);
    else timesByTakeId.delete(entry.takeId);
  }
  timesByTakeId.delete(takeId);

  const statusWithoutData = isLoading ? 'loading' : 'unavailable';
  return {
    status: data ? 'loaded' : statusWithoutData,
    publishedCounts: data?.publishedCounts ?? [],
    bookedTimes: [...timesByTakeId.values()].map((instant) => getLocalTime(instant, timezone)),
  };
}
