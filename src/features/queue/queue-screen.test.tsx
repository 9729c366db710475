import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLocalItem } from '@/features/posts/queue-entries';
import { addPost } from '@dev/fake-server/fake-queue';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice } from '@test/create-test-device';
import { storeTake, TAKE_ID } from '@test/factories/takes';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const scheduledAt = '2030-01-01T23:00:00Z';

test('failed posts come first and badge the tab', async () => {
  const device = createTestDevice();
  const { state } = device.server;
  addPost(state, { takeId: 'first', status: 'scheduled', scheduledAt });
  addPost(state, { takeId: 'second', status: 'failed', errorCode: 'timed_out', scheduledAt });

  await renderApp(device, '/queue');

  const headings = screen.getAllByText(/^(Needs you|Coming up)$/);
  expect(headings.map(({ props }) => props.children)).toEqual(['Needs you', 'Coming up']);
  expect(screen.getByLabelText('Queue, 1 failed post')).toBeOnTheScreen();
});

test('a filter without posts has its own empty state', async () => {
  const device = createTestDevice();
  storeTake(device);
  await renderApp(device, '/queue');

  fireEvent.press(screen.getByLabelText('Failed'));
  await advanceTime(100);

  expect(screen.getByText('No failed posts')).toBeOnTheScreen();
});

test('a status change arrives without a refresh', async () => {
  const device = createTestDevice();
  const { state } = device.server;
  addPost(state, { takeId: TAKE_ID, status: 'scheduled', scheduledAt });
  await renderApp(device, '/queue');

  addPost(state, { takeId: TAKE_ID, status: 'posting', scheduledAt });
  act(() => state.emitChange('posts'));
  await advanceTime(100);

  expect(screen.getByText('Posting now')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const device = createTestDevice();
  const item = createLocalItem(storeTake(device));
  device.server.override(
    createRoute('GET', '/queue', ({ query }) =>
      query.cursor === 'next'
        ? { results: [{ ...item, takeId: 'older', question: 'An older take' }], nextCursor: null }
        : { results: [item], nextCursor: 'next' },
    ),
  );
  await renderApp(device, '/queue');

  fireEvent(screen.getByTestId('queue-list'), 'endReached');
  await advanceTime(100);

  expect(screen.getByText('An older take')).toBeOnTheScreen();
});

test('a draft opens Review', async () => {
  const device = createTestDevice();
  storeTake(device);
  const app = await renderApp(device, '/queue');

  await pressButton(/, Draft · /);

  expect(app.getPathname()).toBe(`/takes/${TAKE_ID}`);
});

test('a draft recorded elsewhere explains where its video is', async () => {
  const device = createTestDevice();
  storeTake(device);
  device.services.fileStore.files.clear();
  await renderApp(device, '/queue');

  await pressButton(/Video is on another device/);

  expect(screen.getByText(/Open Daytake on that device/)).toBeOnTheScreen();
});

test('a failed load can be tried again', async () => {
  const device = createTestDevice();
  const handler = jest.fn(() => ({ results: [], nextCursor: null }));
  handler.mockImplementationOnce(() => {
    throw new FakeError(500, 'server_error');
  });
  device.server.override(createRoute('GET', '/queue', handler));
  await renderApp(device, '/queue');

  await pressButton('Try again');

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('a failed upload leaves a draft with Retry', async () => {
  const device = createTestDevice();
  storeTake(device);
  device.services.uploader.uploadFile.mockResolvedValue(400);
  await renderApp(device, `/takes/${TAKE_ID}/schedule`);
  await pressButton(/^Confirm/);
  // The upload tries three times, over 5 s, before it fails.
  await advanceTime(10_000);
  expect(screen.getByRole('heading', { name: 'Drafts' })).toBeOnTheScreen();

  device.services.uploader.uploadFile.mockResolvedValue(200);
  await pressButton(/^Retry/);
  await advanceTime(1000);

  expect(screen.getByRole('heading', { name: 'Coming up' })).toBeOnTheScreen();
});
