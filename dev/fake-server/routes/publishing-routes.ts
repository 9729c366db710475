import type {
  Channel,
  ConnectionAttempt,
  CreatePostRequest,
  Post,
  PostCounts,
  PostTimes,
  QueueItemDetail,
  QueuePage,
  ReschedulePostRequest,
  StartConnectionRequest,
} from '@/api/generated/types.gen';

import { describePostTimes, describeQueueItem, listPosts, listQueueItems } from '../fake-queue';
import { createRoute, FakeError, type FakeRoute } from '../fake-route';
import { FAKE_CHANNEL, type FakeState } from '../fake-state';

const PAGE_SIZE = 20;
const NO_OUTCOME = {
  postedAt: null,
  externalId: null,
  permalink: null,
  errorCode: null,
  error: null,
};

export function createPublishingRoutes(state: FakeState): FakeRoute[] {
  return [...createChannelRoutes(state), ...createPostRoutes(state)];
}

function createChannelRoutes(state: FakeState): FakeRoute[] {
  function setChannel(changes: Partial<Channel>): Channel {
    state.channel = { ...FAKE_CHANNEL, handle: null, ...changes };
    state.emitChange('channels');
    return state.channel;
  }

  return [
    createRoute<Channel[]>('GET', '/channels', () => [state.channel]),
    createRoute<ConnectionAttempt, StartConnectionRequest>(
      'POST',
      '/channels/instagram/connect',
      ({ body: { returnUrl = '' } }) => {
        setChannel({ state: 'connecting' });
        // There is no consent page: the browser returns at once.
        return { authorizationUrl: `${returnUrl}?result=${Date.now()}`, returnUrl };
      },
    ),
    createRoute<Channel>('POST', '/channels/instagram/complete', () => setChannel(FAKE_CHANNEL)),
    createRoute<Channel>('POST', '/channels/instagram/cancel', () =>
      setChannel({
        state: 'error',
        errorCode: 'cancelled',
        lastError: 'Instagram was closed before you finished. Connect again.',
      }),
    ),
    createRoute<Channel>('POST', '/channels/instagram/disconnect', () => {
      for (const post of listPosts(state, 'scheduled')) {
        state.posts.set(post.takeId, { ...post, status: 'cancelled' });
      }
      return setChannel({ state: 'disconnected' });
    }),
  ];
}

function createPostRoutes(state: FakeState): FakeRoute[] {
  function savePost(post: Post): Post {
    state.posts.set(post.takeId, post);
    state.emitChange('posts');
    return post;
  }

  function updatePost(id: string | undefined, changes: Partial<Post>): Post {
    const post = [...state.posts.values()].find((candidate) => candidate.id === id);
    if (!post) throw new FakeError(404, 'not_found');
    return savePost({ ...post, ...NO_OUTCOME, ...changes });
  }

  return [
    createRoute<Post, CreatePostRequest>('POST', '/posts', ({ body }) =>
      savePost({ ...body, ...NO_OUTCOME, status: 'draft' }),
    ),
    createRoute<Post, ReschedulePostRequest>('POST', '/posts/:id/reschedule', ({ params, body }) =>
      updatePost(params.id, { ...body, status: 'draft' }),
    ),
    createRoute<Post>('POST', '/posts/:id/cancel', ({ params }) =>
      updatePost(params.id, { status: 'cancelled' }),
    ),
    createRoute<Post>('POST', '/posts/:id/retry', ({ params }) =>
      updatePost(params.id, { status: 'posting', scheduledAt: new Date().toISOString() }),
    ),
    createRoute<PostCounts>('GET', '/posts/counts', () => ({
      failedCount: listPosts(state, 'failed').length,
      scheduledCount: listPosts(state, 'scheduled').length,
    })),
    createRoute<PostTimes>('GET', '/posts/times', () => describePostTimes(state)),
    createRoute<QueuePage>('GET', '/queue', ({ query: { section, cursor } }) => {
      const items = listQueueItems(state).filter((item) => !section || item.section === section);
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      const nextCursor = endIndex < items.length ? String(endIndex) : null;
      return { results: items.slice(startIndex, endIndex), nextCursor };
    }),
    createRoute<QueueItemDetail>('GET', '/queue/:takeId', ({ params }) => {
      const take = state.takes.get(params.takeId ?? '');
      if (!take) throw new FakeError(404, 'not_found');
      return describeQueueItem(state, take);
    }),
  ];
}
