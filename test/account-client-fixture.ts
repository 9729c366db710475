/** Importing this gives each test a new fake server with a `/notes` resource, on fake timers. */
import { onlineManager } from '@tanstack/react-query';

import { openAccountClient, type AccountClient } from '@/api/account-client';
import type { Write } from '@/api/write-queue';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FakeServer } from '@dev/fake-server/fake-server';

export let server: FakeServer;
export let acceptedNames: string[];
export let controller: AbortController;
export const onSessionEnd = jest.fn();

export function createWrite(name: string): Write {
  return { method: 'PUT', url: `/notes/${name}`, label: name, queryKeys: [['notes']] };
}

export async function openClient(userId = 'first'): Promise<AccountClient> {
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

export async function closeClient(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1000);
  controller.abort();
}

export function setOnline(isOnline: boolean): void {
  server.setOnline(isOnline);
  onlineManager.setOnline(isOnline);
}

export function rejectWrite(name: string, error: FakeError): void {
  server.override(createRoute('PUT', `/notes/${name}`, () => Promise.reject(error)));
}

export function acceptWrites(): void {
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
