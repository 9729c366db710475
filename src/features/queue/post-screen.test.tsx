import { act, screen } from '@testing-library/react-native';

import type { Post } from '@/api/generated/types.gen';
import { addPost } from '@dev/fake-server/fake-queue';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice } from '@test/create-test-device';
import { storeTake, TAKE_ID } from '@test/factories/takes';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

function createDevice(postFields: Partial<Post> = {}) {
  const device = createTestDevice();
  const take = storeTake(device);
  const post = addPost(device.server.state, {
    takeId: TAKE_ID,
    status: 'scheduled',
    scheduledAt: '2030-01-01T23:00:00Z',
    caption: 'My caption',
    ...postFields,
  });
  return { device, take, post };
}

async function openPost(postFields: Partial<Post> = {}) {
  const { device, take, post } = createDevice(postFields);
  const app = await renderApp(device, '/queue');
  await pressButton(/^Is it too late/);
  const hasRecording = () => device.services.fileStore.files.has(take.videoPath);
  return { app, device, post, hasRecording };
}

async function deleteTake() {
  await pressButton('Delete take');
  await pressButton('Delete take');
}

test('acceptance 12: deleting a take cancels its post, then removes both from the Queue', async () => {
  const { device, post, hasRecording } = await openPost();

  await deleteTake();

  const writes = device.server.requests.filter(({ method }) => method !== 'GET');
  expect(writes.map(({ method, path }) => `${method} ${path}`)).toEqual([
    `POST /posts/${post.id}/cancel`,
    `DELETE /takes/${TAKE_ID}`,
  ]);
  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  expect(hasRecording()).toBe(false);
});

test('a take whose post has just started posting is not deleted', async () => {
  const { device, hasRecording } = await openPost();
  device.server.override(
    createRoute('POST', '/posts/:id/cancel', () => {
      throw new FakeError(409, 'already_posting', 'This take is already posting.');
    }),
  );

  await deleteTake();

  expect(screen.getByText('This take is already posting.')).toBeOnTheScreen();
  expect(hasRecording()).toBe(true);
});

test('Cancel returns the take to Drafts, and Schedule starts from its caption', async () => {
  await openPost();

  await pressButton('Cancel post');
  await pressButton('Cancel post');
  expect(screen.getByText(/^Draft · /)).toBeOnTheScreen();
  await pressButton('Schedule');

  expect(screen.getByDisplayValue('My caption')).toBeOnTheScreen();
});

test('offline, Cancel says that the post is still scheduled', async () => {
  const { device } = await openPost();
  act(() => device.server.setOnline(false));

  await pressButton('Cancel post');
  await pressButton('Cancel post');

  expect(screen.getByText(/this post is still scheduled/)).toBeOnTheScreen();
});

test('Edit cancels the post before it opens Review', async () => {
  const { app, device } = await openPost();

  await pressButton('Edit take');
  await pressButton('Cancel post and edit');

  expect(device.server.state.posts.get(TAKE_ID)?.status).toBe('cancelled');
  expect(app.getPathname()).toBe(`/takes/${TAKE_ID}`);
});

test('a link to Review of a scheduled take asks to cancel the post first', async () => {
  await renderApp(createDevice().device, `/takes/${TAKE_ID}`);
  await advanceTime(100);

  expect(screen.getByText('Cancel the post to edit?')).toBeOnTheScreen();
});

test('a failed post shows its reason, and Retry posts it now', async () => {
  const error = 'Instagram took too long.';
  const { device } = await openPost({ status: 'failed', errorCode: 'timed_out', error });
  expect(screen.getByText(error)).toBeOnTheScreen();

  await pressButton('Retry now');

  expect(device.server.state.posts.get(TAKE_ID)?.status).toBe('posting');
});

test('a posted take links to its Reel', async () => {
  const permalink = 'https://instagram.test/reel/1';
  const { device } = await openPost({ status: 'posted', permalink });

  await pressButton('View on Instagram');

  expect(device.services.externalLinks.openUrl).toHaveBeenCalledWith(permalink);
});

test('a take deleted on another device says so', async () => {
  await renderApp(createTestDevice(), `/takes/${TAKE_ID}/post`);

  expect(screen.getByText('This take is gone')).toBeOnTheScreen();
});
