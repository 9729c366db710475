import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import {
  acceptedNames,
  acceptWrites,
  closeClient,
  createWrite,
  openClient,
  rejectWrite,
  server,
  setOnline,
} from '@test/account-client-fixture';

import { type Write } from './write-queue';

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
