import type {
  CreatePostRequest,
  Post,
  ReschedulePostRequest,
  TakeCreationRequest,
} from '@/api/generated/types.gen';
import type { Write } from '@/api/write-queue';
import { getTakeUrl } from '@/features/takes/take-writes';
import { i18n } from '@/i18n/i18n';

/** What a queued write does to the Queue. */
export type QueueChange =
  | { kind: 'createTake'; takeId: string }
  | { kind: 'deleteTake'; takeId: string }
  | { kind: 'createPost'; takeId: string; request: CreatePostRequest }
  | { kind: 'reschedulePost'; postId: string; request: ReschedulePostRequest }
  | { kind: 'cancelPost'; postId: string };

type PostReference = Pick<Post, 'id' | 'takeId'>;

export const POST_QUERY_KEYS = [['takes'], ['posts']];

export function createPostWrite(body: CreatePostRequest): Write {
  return createWrite(body.takeId, '/posts', i18n.t('queue:writes.create'), body);
}

export function createRescheduleWrite(
  { id, takeId }: PostReference,
  body: ReschedulePostRequest,
): Write {
  return createWrite(takeId, `/posts/${id}/reschedule`, i18n.t('queue:writes.reschedule'), body);
}

export function createCancelWrite({ id, takeId }: PostReference): Write {
  return createWrite(takeId, `/posts/${id}/cancel`, i18n.t('queue:writes.cancel'));
}

/** Returns null for a write that does not affect the Queue. */
export function parseQueueChange({ method, url, body }: Write): QueueChange | null {
  const [, resource, id = '', action] = url.split('/');
  const route = [resource, id && ':id', action].filter(Boolean).join('/');

  switch (`${method} ${route}`) {
    case 'POST takes':
      return { kind: 'createTake', takeId: (body as TakeCreationRequest).id };
    case 'DELETE takes/:id':
      return { kind: 'deleteTake', takeId: id };
    case 'POST posts': {
      const request = body as CreatePostRequest;
      return { kind: 'createPost', takeId: request.takeId, request };
    }
    case 'POST posts/:id/reschedule':
      return { kind: 'reschedulePost', postId: id, request: body as ReschedulePostRequest };
    case 'POST posts/:id/cancel':
      return { kind: 'cancelPost', postId: id };
    default:
      return null;
  }
}

function createWrite(takeId: string, url: string, label: string, body?: unknown): Write {
  return {
    method: 'POST',
    url,
    parentUrl: getTakeUrl(takeId),
    body,
    label,
    queryKeys: POST_QUERY_KEYS,
  };
}
