import { useGuidelinesQuery } from '@/features/brand-check/guidelines-queries';
import { useChannels } from '@/features/channels/channel-queries';
import { usePostTimes, useQueuePages } from '@/features/posts/queue-queries';

/** Caches what editing guidelines, scheduling and the Queue need offline, before their first visit. */
export function OfflineDataLoader(): null {
  useGuidelinesQuery();
  useChannels();
  usePostTimes();
  useQueuePages('all');
  return null;
}
