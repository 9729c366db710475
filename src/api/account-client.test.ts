import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FakeServer } from '@dev/fake-server/fake-server';

import { openAccountClient } from './account-client';
import { getAccountStorageKey, removeAccountStorage } from './cache-persistence';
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

  test('a write that is rejected twice is listed once', async () => {
    rejectWrite('a', new FakeError(400, 'invalid'));
    const { writeQueue } = await openClient();
    writeQueue.enqueue(createWrite('a'));
    await jest.advanceTimersByTimeAsync(1000);

    writeQueue.enqueue(createWrite('a'));
    await jest.advanceTimersByTimeAsync(1000);

    expect(writeQueue.getRejected()).toHaveLength(1);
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

describe('server errors', () => {
  test('failures without a response leave a write its retries for a server error', async () => {
    rejectWrite('a', new FakeError(0, 'network'));
    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await jest.advanceTimersByTimeAsync(60_000);
    rejectWrite('a', new FakeError(500, 'server_error'));
    await jest.advanceTimersByTimeAsync(15_000);

    acceptWrites();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(acceptedNames).toEqual(['a']);
  });

  test('a single-attempt write is rejected at its first failure', async () => {
    rejectWrite('a', new FakeError(503, 'coach_unavailable'));
    const { writeQueue } = await openClient();

    writeQueue.enqueue({ ...createWrite('a'), isSingleAttempt: true });
    await jest.advanceTimersByTimeAsync(100);

    expect(writeQueue.getRejected()).toHaveLength(1);
  });
});

describe('deleted objects', () => {
  const childWrite = { ...createWrite('a'), parentUrl: '/notes/parent' };
  const deletion: Write = { ...createWrite('parent'), method: 'DELETE' };

  test('a pending write is dropped by the deletion of its parent', async () => {
    setOnline(false);
    const { writeQueue } = await openClient();
    [childWrite, deletion].forEach((write) => writeQueue.enqueue(write));

    setOnline(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect([acceptedNames, writeQueue.getEntries()]).toEqual([[], []]);
  });

  test('the creation of a deleted object is still sent', async () => {
    server.override(createRoute('POST', '/notes', () => void acceptedNames.push('parent')));
    setOnline(false);
    const { writeQueue } = await openClient();
    writeQueue.enqueue({ ...childWrite, method: 'POST', url: '/notes' });
    writeQueue.enqueue(deletion);

    setOnline(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual(['parent']);
  });

  test('a write refused for lack of a plan does not revive its deleted parent', async () => {
    rejectWrite('a', new FakeError(403, 'subscription_required'));
    const { writeQueue, planRefusals } = await openClient();
    writeQueue.enqueue(childWrite);
    await jest.advanceTimersByTimeAsync(1000);
    writeQueue.enqueue(deletion);
    await jest.advanceTimersByTimeAsync(1000);

    acceptWrites();
    planRefusals.retryAll();
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual([]);
  });

  test('a write for a take that another phone deleted is not a rejection', async () => {
    rejectWrite('a', new FakeError(404, 'take_deleted'));
    const { writeQueue } = await openClient();

    writeQueue.enqueue(createWrite('a'));
    await jest.advanceTimersByTimeAsync(1000);

    expect(writeQueue.getEntries()).toEqual([]);
  });
});

describe('reads behind a write that gets no answer', () => {
  async function openBlockedClient() {
    rejectWrite('a', new FakeError(429, 'throttled'));
    const client = await openClient();
    client.writeQueue.enqueue(createWrite('a'));
    return client;
  }

  test('an independent read is not delayed', async () => {
    const { api } = await openBlockedClient();

    const response = api.get('/entitlement');
    await jest.advanceTimersByTimeAsync(10);

    expect((await response).status).toBe(200);
  });

  test('a dependent read times out after 30 s', async () => {
    const failure = (await openBlockedClient()).api.get('/notes').catch((error) => error);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  test('the delay counts against the timeout of the read', async () => {
    const response = (await openBlockedClient()).api.get('/notes');
    await jest.advanceTimersByTimeAsync(10_000);

    acceptWrites();
    await jest.advanceTimersByTimeAsync(10_000);

    expect((await response).config.timeout).toBeLessThan(20_000);
  });

  test('a dependent read fails as soon as the connection is lost', async () => {
    const failure = (await openBlockedClient()).api.get('/notes').catch((error) => error);
    await jest.advanceTimersByTimeAsync(100);

    setOnline(false);

    expect(await failure).toMatchObject({ code: 'network' });
  });
});

describe('stored writes', () => {
  const key = getAccountStorageKey('first', 'writes');

  test('version 1 is sent', async () => {
    const write = { method: 'PUT', url: '/notes/a', label: 'a', queryKeys: [] };
    await AsyncStorage.setItem(
      key,
      JSON.stringify({ version: 1, entries: [{ write, error: null }] }),
    );

    await openClient();
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual(['a']);
  });

  test('an unknown version is kept aside', async () => {
    await AsyncStorage.setItem(key, '{"version":2}');

    (await openClient()).writeQueue.enqueue(createWrite('a'));

    expect(await AsyncStorage.getItem(`${key}.unreadable`)).toBe('{"version":2}');
  });

  test('a write refused for lack of a plan is sent again after a restart', async () => {
    rejectWrite('a', new FakeError(403, 'subscription_required'));
    (await openClient()).writeQueue.enqueue(createWrite('a'));
    await closeClient();
    acceptWrites();

    await openClient();
    await jest.advanceTimersByTimeAsync(1000);

    expect(acceptedNames).toEqual(['a']);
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

  test('a request that got 401 is not reported as failed', async () => {
    rejectWrite('a', new FakeError(401, 'authentication_failed'));
    const onFailure = jest.fn();

    (await openClient()).api.put('/notes/a').catch(onFailure);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(onFailure).not.toHaveBeenCalled();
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
