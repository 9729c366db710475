import { useChannels } from '@/features/channels/channel-queries';
import { usePostTimes } from '@/features/posts/queue-queries';

/** Keeps Schedule's data current in the screen before it, so that it opens with its final time. */
export function useSchedulePreload(): void {
  useChannels();
  usePostTimes();
}
