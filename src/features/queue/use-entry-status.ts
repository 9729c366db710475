import { useIsOnline } from '@/api/connectivity';
import { useUploadJob } from '@/features/export/use-export';
import type { Clock } from '@/features/posts/format-post-time';
import type { QueueEntry } from '@/features/posts/queue-entries';

import { getEntryStatus, type EntryStatus } from './entry-status';

/** `hasUploadJob` is true only for an upload that the entry's post waits for. */
export function useEntryStatus(
  entry: QueueEntry,
  clock: Clock,
): { status: EntryStatus; hasUploadJob: boolean } {
  const isOnline = useIsOnline();
  const job = useUploadJob(entry.takeId);
  const hasUploadJob = job !== undefined && entry.post?.status === 'draft';
  return { status: getEntryStatus(entry, { clock, isOnline, hasUploadJob }), hasUploadJob };
}
