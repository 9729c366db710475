import { FakeError } from '@dev/fake-server/fake-route';
import {
  acceptedNames,
  acceptWrites,
  closeClient,
  createWrite,
  onSessionEnd,
  openClient,
  rejectWrite,
  setOnline,
} from '@test/account-client-fixture';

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
