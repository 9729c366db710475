import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/utils/go-back';

import { CancelPostSheet } from './cancel-post-sheet';
import { useQueueEntry } from './queue-queries';

/** Mounted in an editor: asks to cancel the take's post, and leaves the screen if it stays. */
export function EditGuard({ takeId }: { takeId: string }): ReactElement {
  const isFocused = useIsFocused();
  const post = useQueueEntry(takeId).entry?.post ?? null;
  const hasOpenPost = post !== null && post.status !== 'posted';

  return (
    <CancelPostSheet post={post} purpose="edit" isOpen={isFocused && hasOpenPost} onKept={goBack} />
  );
}
