import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FakeServer } from '@dev/fake-server/fake-server';

import { openAccountClient } from './account-client';
import { removeAccountStorage } from './cache-persistence';
import type { Write } from './write-queue';

let server: FakeServer;
let acceptedNames: string[];
let controller: AbortController;
const onSessionEnd = jest.fn();

function createWrite(name: string): Write {
  return { method: 'PUT', url: `/notes/${name}`, label: name, queryKeys: [['notes']] };
}

async function openClient(userId = 'first') {
  controller = new AbortController();
  const client = await openAccountClient({
    transport: server.transport,
    userId,
    token: 'token',
    signal: controller.signal,
    onSessionEnd,
  });
  client.queryClient.mount();
  controller.signal.addEventListener('abort', () => client.queryClient.unmount());
  return client;
}

async function closeClient() {
  await jest.advanceTimersByTimeAsync(1000);
  controller.abort();
}

function setOnline(isOnline: boolean) {
  server.setOnline(isOnline);
  onlineManager.setOnline(isOnline);
}

function rejectWrite(name: string, error: FakeError) {
  server.override(createRoute('PUT', `/notes/${name}`, () => Promise.reject(error)));
}

function acceptWrites() {
  server.override(
    createRoute('PUT', '/notes/:name', ({ params }) => void acceptedNames.push(params.name!)),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onSessionEnd.mockClear();
  acceptedNames = [];
  server = new FakeServer({ latencyMs: 10 });
  server.override(createRoute('GET', '/notes', () => acceptedNames));
  acceptWrites();
  setOnline(true);
});

afterEach(() => controller.abort());

describe('writes', () => {
  test('offline writes are sent once and in order on reconnect', async () => {
    const { writeQueue } = await openClient();
    setOnline(false);
    ['a', 'b', 'c'].forEach((name) => writeQueue.enqueue(createWrite(name)));
    await jest.advanceTimersByTimeAsync(5000);

    setOnline(true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(acceptedNames).toEqual(['a', 'b', 'c']);
  });

  test('offline writes survive a restart', async () => {
    setOnline(false);
    const { writeQueue } = await openClient();
    ['a', 'b'].forEach((name) => writeQueue.enqueue(createWrite(name)));
    await closeClient();

    await openClient();
    setOnline(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual(['a', 'b']);
  });

  test('a write that was in flight at exit is sent again', async () => {
    server.override(createRoute('PUT', '/notes/a', () => new Promise<void>(() => undefined)));
    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await closeClient();
    acceptWrites();

    await openClient();
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual(['a']);
  });

  test('an accepted write is not sent again after a restart', async () => {
    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await closeClient();

    await openClient();
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual(['a']);
  });

  test('a write outlasts a long server outage', async () => {
    rejectWrite('a', new FakeError(503, 'unavailable'));
    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await jest.advanceTimersByTimeAsync(3_600_000);

    acceptWrites();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(acceptedNames).toEqual(['a']);
  });

  test.each([400, 500])('a write that gets %i does not block the next', async (status) => {
    rejectWrite('a', new FakeError(status, 'failed'));
    const { writeQueue } = await openClient();

    ['a', 'b'].forEach((name) => writeQueue.enqueue(createWrite(name)));
    await jest.advanceTimersByTimeAsync(20_000);

    expect(acceptedNames).toEqual(['b']);
  });

  test('a rejected write keeps its reason after a restart', async () => {
    rejectWrite('a', new FakeError(400, 'invalid', 'Too long.'));
    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await closeClient();

    const { writeQueue } = await openClient();

    expect(writeQueue.getRejected()).toMatchObject([{ error: { message: 'Too long.' } }]);
  });

  test('deleting what is already gone is not a rejection', async () => {
    const { writeQueue } = await openClient();

    writeQueue.enqueue({ ...createWrite('a'), method: 'DELETE' });
    await jest.advanceTimersByTimeAsync(1000);

    expect([...writeQueue.getPending(), ...writeQueue.getRejected()]).toEqual([]);
  });

  test('a read sees the writes queued before it', async () => {
    const { api, writeQueue } = await openClient();
    ['a', 'b'].forEach((name) => writeQueue.enqueue(createWrite(name)));

    const response = api.get('/notes');
    await jest.advanceTimersByTimeAsync(1000);

    expect((await response).data).toEqual(['a', 'b']);
  });
});

describe('sessions', () => {
  test('a 401 ends the session', async () => {
    rejectWrite('a', new FakeError(401, 'authentication_failed'));

    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await jest.advanceTimersByTimeAsync(100);

    expect(onSessionEnd).toHaveBeenCalled();
  });

  test('a write that got 401 is sent after the next sign-in', async () => {
    rejectWrite('a', new FakeError(401, 'authentication_failed'));
    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await closeClient();
    acceptWrites();

    await openClient();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(acceptedNames).toEqual(['a']);
  });

  test('another account does not send the first account’s writes', async () => {
    setOnline(false);
    (await openClient('first')).writeQueue.enqueue(createWrite('a'));
    await closeClient();

    await openClient('second');
    setOnline(true);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(acceptedNames).toEqual([]);
  });
});

describe('cache', () => {
  test('data whose refetch failed survives a restart', async () => {
    const { queryClient } = await openClient();
    queryClient.setQueryData(['notes'], ['a']);
    await queryClient.prefetchQuery({
      queryKey: ['notes'],
      queryFn: () => Promise.reject(new Error()),
      staleTime: 0,
    });
    await closeClient();

    expect((await openClient()).queryClient.getQueryData(['notes'])).toEqual(['a']);
  });

  test('another account starts with an empty cache', async () => {
    (await openClient('first')).queryClient.setQueryData(['notes'], ['a']);
    await closeClient();

    expect((await openClient('second')).queryClient.getQueryData(['notes'])).toBeUndefined();
  });

  test('a save that was still throttled does not recreate removed storage', async () => {
    const { queryClient } = await openClient();
    queryClient.setQueryData(['notes'], ['a']);
    await jest.advanceTimersByTimeAsync(10);
    queryClient.setQueryData(['notes'], ['a', 'b']);

    controller.abort();
    await removeAccountStorage('first');
    await jest.advanceTimersByTimeAsync(1000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
