import type { Post } from '@/api/generated/types.gen';
import type { QueueEntry } from '@/features/posts/queue-entries';

import { getPostActions } from './post-actions';

const CHANGES = ['reschedule', 'edit', 'cancel', 'delete'];

function getActions(post: Partial<Post> | null, entry: Partial<QueueEntry> = {}, context = {}) {
  return getPostActions(
    {
      ...{ isLocal: true, isUploaded: true, pendingChange: null, ...entry },
      post: post && { errorCode: null, permalink: null, ...post },
    } as QueueEntry,
    { isChannelConnected: true, hasUploadJob: false, ...context },
  );
}

test.each<[Partial<Post>, string[]]>([
  [{ status: 'scheduled' }, CHANGES],
  [{ status: 'posting' }, []],
  [{ status: 'posted' }, ['delete']],
  [{ status: 'posted', permalink: 'https://instagram.test/reel' }, ['openInstagram', 'delete']],
  [{ status: 'failed', errorCode: 'timed_out' }, ['retry', ...CHANGES]],
  [{ status: 'draft', errorCode: 'time_passed' }, CHANGES],
])('a post with %j offers %j', (post, expectedActions) => {
  expect(getActions(post)).toEqual(expectedActions);
});

test('a failure that Retry would repeat leads with its remedy', () => {
  expect(getActions({ status: 'failed', errorCode: 'cover_rejected' })[0]).toBe('edit');
});

test('without a channel, a failed post offers Reconnect instead of Retry', () => {
  const post = { status: 'failed', errorCode: 'reconnect_channel' } as const;

  expect(getActions(post, {}, { isChannelConnected: false })).toEqual(['reconnect', ...CHANGES]);
});

test('a draft post that nothing uploads offers to retry the upload', () => {
  expect(getActions({ status: 'draft' }, { isUploaded: false })[0]).toBe('retryUpload');
});

test('an uploaded take from another device can be scheduled but not edited', () => {
  expect(getActions(null, { isLocal: false })).toEqual(['schedule', 'delete']);
});
