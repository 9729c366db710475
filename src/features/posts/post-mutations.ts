import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { isApiError } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';
import type { CreatePostRequest, Post } from '@/api/generated/types.gen';
import { useApi, useWriteQueue } from '@/api/use-api';
import { useUploadQueue } from '@/features/export/use-export';
import { useSession } from '@/features/session/account-provider';
import { useTakeStore } from '@/features/takes/use-takes';

import {
  createCancelWrite,
  createPostWrite,
  createRescheduleWrite,
  POST_QUERY_KEYS,
} from './queue-changes';
import type { QueueEntry } from './queue-entries';
import { removeTypedCaption } from './typed-caption';

export type PostFields = Omit<CreatePostRequest, 'id' | 'takeId'>;

/** Queues the post and starts the take's upload. It needs no connection. */
export function useSchedulePost(entry: QueueEntry): UseMutationResult<void, Error, PostFields> {
  const uploadQueue = useUploadQueue();
  const writeQueue = useWriteQueue();
  const { takeId, post, isLocal, pendingChange, rejection } = entry;

  async function schedulePost({ channelIds, ...fields }: PostFields): Promise<void> {
    // First, so that the server cannot schedule the post with an earlier edit's video.
    if (isLocal && post?.status !== 'scheduled') await uploadQueue.enqueue(takeId);
    if (rejection) writeQueue.dismiss(rejection);
    // An unsent post is replaced, because the server may yet refuse it for its old time.
    writeQueue.enqueue(
      post && pendingChange !== 'createPost'
        ? createRescheduleWrite(post, fields)
        : createPostWrite({ id: randomUUID(), takeId, channelIds, ...fields }),
    );
  }

  return useMutation({ mutationFn: schedulePost });
}

/** Returns the take to Drafts. Offline, it fails for a post that the server would still publish. */
export function useCancelPost(): UseMutationResult<void, Error, Post> {
  const isOnline = useIsOnline();
  const sendAction = useSendAction();
  const uploadQueue = useUploadQueue();
  const writeQueue = useWriteQueue();

  async function cancelPost(post: Post): Promise<void> {
    if (isOnline || isAwaitingPublication(post)) await sendAction(post, 'cancel');
    else writeQueue.enqueue(createCancelWrite(post));
    await uploadQueue.cancel(post.takeId);
  }

  return useMutation({ mutationFn: cancelPost });
}

/** Posts now. It is never queued, because "now" could then be hours later. */
export function useRetryPost(): UseMutationResult<void, Error, Post> {
  const sendAction = useSendAction();
  return useMutation({ mutationFn: (post) => sendAction(post, 'retry') });
}

/** Deletes a take with its post. The recording is kept unless the post is certain not to go out. */
export function useDeleteEntry(): UseMutationResult<void, Error, QueueEntry> {
  const api = useApi();
  const removeTake = useRemoveTake();

  async function deleteEntry({ takeId, post }: QueueEntry): Promise<void> {
    if (post && isAwaitingPublication(post)) await api.post(`/posts/${post.id}/cancel`);
    await removeTake(takeId);
  }

  return useMutation({ mutationFn: deleteEntry });
}

/** Returns a function that deletes a take with the caption typed for it. */
export function useRemoveTake(): (takeId: string) => Promise<void> {
  const { userId } = useSession();
  const takeStore = useTakeStore();

  return async (takeId) => {
    await takeStore.deleteTake(takeId);
    await removeTypedCaption(userId, takeId);
  };
}

export function isAwaitingPublication({ status }: Post): boolean {
  return status === 'scheduled' || status === 'posting';
}

/** The returned function settles once the Queue shows the outcome. */
function useSendAction(): (post: Post, action: 'cancel' | 'retry') => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const refetchPosts = () =>
    Promise.all(POST_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

  return async (post, action) => {
    try {
      await api.post(`/posts/${post.id}/${action}`);
    } catch (error) {
      // A conflict means that the post has moved on, for example to "posting".
      if (isApiError(error) && error.status === 409) await refetchPosts();
      throw error;
    }
    await refetchPosts();
  };
}
