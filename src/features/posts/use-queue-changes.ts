import { useState } from 'react';

import { usePendingWrites } from '@/api/use-api';

import { parseQueueChange, type QueueChange } from './queue-changes';

/**
 * Returns the changes that a response from `fetchedAtMs` lacks, oldest first. A write stays in the
 * result after the server has answered it, so that its effect does not vanish until the refetch.
 */
export function useQueueChanges(fetchedAtMs: number): QueueChange[] {
  const pendingWrites = usePendingWrites();
  const [observed, setObserved] = useState({ fetchedAtMs, writes: pendingWrites });

  const isSameResponse = observed.fetchedAtMs === fetchedAtMs;
  const earlierWrites = isSameResponse ? observed.writes : [];
  const newWrites = pendingWrites.filter((write) => !earlierWrites.includes(write));
  const writes = [...earlierWrites, ...newWrites];
  if (!isSameResponse || newWrites.length > 0) setObserved({ fetchedAtMs, writes });

  return writes.flatMap((write) => parseQueueChange(write) ?? []);
}
