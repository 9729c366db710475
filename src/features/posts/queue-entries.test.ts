import { createLocalTake, TAKE_ID } from '@test/factories/takes';

import { createPostWrite } from './queue-changes';
import { createLocalItem, mergeQueue, type QueueSources } from './queue-entries';

const TAKE = createLocalTake();
const DRAFT_ITEM = createLocalItem(TAKE);
const REQUEST = {
  id: 'post',
  takeId: TAKE_ID,
  channelIds: ['channel'],
  caption: 'My caption',
  scheduledAt: '2027-01-14T23:00:00Z',
  suggested: true,
};
const POST = {
  ...REQUEST,
  status: 'scheduled' as const,
  ...{ postedAt: null, externalId: null, permalink: null, errorCode: null, error: null },
};
const SCHEDULED_ITEM = { ...DRAFT_ITEM, section: 'scheduled' as const, post: POST };
const REJECTED_WRITE = {
  id: 1,
  write: createPostWrite(REQUEST),
  error: { status: 400, code: 'too_soon', message: 'At least 10 minutes ahead' },
};

function merge(sources: Partial<QueueSources>) {
  return mergeQueue({
    items: [],
    fetchedAtMs: Date.parse(TAKE.createdAt) + 1,
    localTakes: [TAKE],
    changes: [],
    rejectedWrites: [],
    ...sources,
  });
}

test('a take whose creation is unsent is a draft', () => {
  const entries = merge({ changes: [{ kind: 'createTake', takeId: TAKE_ID }] });

  expect(entries).toMatchObject([{ section: 'drafts', pendingChange: 'createTake' }]);
});

test('a take recorded after the last response is a draft', () => {
  expect(merge({ fetchedAtMs: Date.parse(TAKE.createdAt) - 1 })).toHaveLength(1);
});

test('an older local take that the pages lack is not shown as a draft', () => {
  expect(merge({})).toEqual([]);
});

test('a take on two pages is listed once, as the later page has it', () => {
  expect(merge({ items: [DRAFT_ITEM, SCHEDULED_ITEM] })).toMatchObject([{ section: 'scheduled' }]);
});

test('a take whose deletion is unsent is hidden', () => {
  const changes = [{ kind: 'deleteTake' as const, takeId: TAKE_ID }];

  expect(merge({ items: [SCHEDULED_ITEM], changes })).toEqual([]);
});

test('an unsent post is a draft with its caption', () => {
  const changes = [{ kind: 'createPost' as const, takeId: TAKE_ID, request: REQUEST }];

  expect(merge({ items: [DRAFT_ITEM], changes })[0]?.post).toMatchObject({
    status: 'draft',
    caption: 'My caption',
  });
});

test('a post that the server already has keeps its status while its write is repeated', () => {
  const changes = [{ kind: 'createPost' as const, takeId: TAKE_ID, request: REQUEST }];

  expect(merge({ items: [SCHEDULED_ITEM], changes })[0]?.post?.status).toBe('scheduled');
});

test('an unsent cancellation undoes an unsent post', () => {
  const [entry] = merge({
    items: [DRAFT_ITEM],
    changes: [
      { kind: 'createPost', takeId: TAKE_ID, request: REQUEST },
      { kind: 'cancelPost', postId: 'post' },
    ],
  });

  expect(entry?.post).toBeNull();
});

test('a refused post marks its take', () => {
  const [entry] = merge({ items: [DRAFT_ITEM], rejectedWrites: [REJECTED_WRITE] });

  expect(entry?.rejection).toBe(REJECTED_WRITE);
});

test('a refusal is dropped once the take has another post', () => {
  const [entry] = merge({ items: [SCHEDULED_ITEM], rejectedWrites: [REJECTED_WRITE] });

  expect(entry?.rejection).toBeNull();
});
