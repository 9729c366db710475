import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FakeServer } from '@dev/fake-server/fake-server';

import { createHttpClient } from './http-client';
import { addReachabilityCheck } from './reachability';

let server: FakeServer;
let isOnline: boolean;
let sendRequest: () => Promise<unknown>;

function failRoute(path: string, status: number) {
  server.override(createRoute('GET', path, () => Promise.reject(new FakeError(status, 'failed'))));
}

function restoreHealth() {
  server.override(createRoute('GET', '/health', () => undefined));
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeServer();
  restoreHealth();
  const transport = addReachabilityCheck(server.transport);
  transport.subscribeToConnectivity((value) => (isOnline = value));
  sendRequest = () =>
    createHttpClient(transport)
      .get('/notes')
      .catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.clearAllTimers());

test.each([0, 502])(
  'a server that answers %i is offline by the time a request fails',
  async (status) => {
    failRoute('/:name', status);

    await sendRequest();

    expect(isOnline).toBe(false);
  },
);

test.each([0, 503])(
  'one request that gets %i from a healthy server changes nothing',
  async (status) => {
    failRoute('/notes', status);

    await sendRequest();

    expect(isOnline).toBe(true);
  },
);

test('the end of a long outage is noticed within 16 s', async () => {
  failRoute('/:name', 0);
  await sendRequest();
  await jest.advanceTimersByTimeAsync(3_600_000);

  restoreHealth();
  await jest.advanceTimersByTimeAsync(16_000);

  expect(isOnline).toBe(true);
});

test('a network without access to the server is offline before any request', async () => {
  server.setOnline(false);
  failRoute('/health', 0);

  server.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(isOnline).toBe(false);
});

test('airplane mode leaves no check running', async () => {
  server.setOnline(false);

  await sendRequest();

  expect(jest.getTimerCount()).toBe(0);
});
