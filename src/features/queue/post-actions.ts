import type { Post } from '@/api/generated/types.gen';
import type { QueueEntry } from '@/features/posts/queue-entries';

import { isUploadMissing } from './entry-status';

export type PostAction =
  | 'openInstagram'
  | 'reconnect'
  | 'retry'
  | 'retryUpload'
  | 'schedule'
  | 'reschedule'
  | 'edit'
  | 'cancel'
  | 'delete';

interface ActionContext {
  isChannelConnected: boolean;
  hasUploadJob: boolean;
}

/** Failures that Retry would only repeat, with the action that resolves each. */
const REMEDIES: Partial<Record<NonNullable<Post['errorCode']>, PostAction>> = {
  caption_rejected: 'reschedule',
  quota_exceeded: 'reschedule',
  cover_rejected: 'edit',
};

/** Returns the actions that apply to `entry`, the most useful first. */
export function getPostActions(entry: QueueEntry, context: ActionContext): PostAction[] {
  const { post, isLocal, isUploaded } = entry;
  const edit: PostAction[] = isLocal ? ['edit'] : [];
  if (!post) return isLocal || isUploaded ? ['schedule', ...edit, 'delete'] : ['delete'];

  const changes: PostAction[] = ['reschedule', ...edit, 'cancel', 'delete'];
  const needsChannel = post.errorCode !== null && !context.isChannelConnected;
  switch (post.status) {
    case 'posted':
      return post.permalink ? ['openInstagram', 'delete'] : ['delete'];
    case 'posting':
    case 'cancelled':
      return [];
    case 'scheduled':
      return changes;
    case 'draft':
      if (needsChannel) return ['reconnect', ...changes];
      return isUploadMissing(entry, context.hasUploadJob) ? ['retryUpload', ...changes] : changes;
    case 'failed': {
      if (needsChannel) return ['reconnect', ...changes];
      const remedy = post.errorCode && REMEDIES[post.errorCode];
      const actions: PostAction[] = ['retry', ...changes];
      return remedy && actions.includes(remedy) ? [...new Set([remedy, ...actions])] : actions;
    }
  }
}
