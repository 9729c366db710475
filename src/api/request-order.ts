import { onlineManager } from '@tanstack/react-query';
import type { InternalAxiosRequestConfig } from 'axios';

import { waitUntil } from '@/utils/abort';

import { createConnectionError } from './api-error';
import { REQUEST_TIMEOUT_MS } from './http-client';
import type { Write, WriteQueue } from './write-queue';

/**
 * For the first path segment of a request, those of the writes that can change its response.
 * A request that is not listed waits for every write.
 */
const WRITE_DEPENDENCIES: Record<string, string[]> = {
  channels: [],
  'deleted-takes': [],
  entitlement: [],
  passkeys: [],
  products: [],
  purchases: [],
  timezones: [],
  profile: ['profile'],
  topics: ['topics'],
  'brand-guidelines': ['brand-guidelines'],
  'brand-check': ['takes', 'brand-guidelines'],
  prompts: ['prompts', 'topics', 'profile', 'takes'],
  streak: ['takes', 'profile'],
  takes: ['takes', 'posts', 'brand-check'],
  posts: ['takes', 'posts', 'profile'],
  queue: ['takes', 'posts'],
};

/**
 * Delays a request until the server has answered the earlier writes that it depends on. The delay
 * counts against the request's timeout. Rejects with `ApiError` if the connection is lost first.
 */
export async function waitForEarlierWrites(
  config: InternalAxiosRequestConfig,
  writeQueue: WriteQueue,
): Promise<InternalAxiosRequestConfig> {
  const earlierWrites = writeQueue.getPending().filter((write) => dependsOn(config, write));
  if (earlierWrites.length === 0) return config;

  const timeoutMs = config.timeout || REQUEST_TIMEOUT_MS;
  const deadlineMs = Date.now() + timeoutMs;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const areAnswered = () => !writeQueue.getPending().some((write) => earlierWrites.includes(write));

  function subscribe(listener: () => void): () => void {
    const unsubscribers = [writeQueue.subscribe(listener), onlineManager.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  try {
    await waitUntil(() => areAnswered() || !onlineManager.isOnline(), subscribe, controller.signal);
  } catch {
    throw createConnectionError('timeout');
  } finally {
    clearTimeout(timer);
  }
  if (!areAnswered()) throw createConnectionError('network');
  // A timeout of 0 would mean none.
  config.timeout = Math.max(deadlineMs - Date.now(), 1);
  return config;
}

function dependsOn({ url = '' }: InternalAxiosRequestConfig, write: Write): boolean {
  return WRITE_DEPENDENCIES[getResource(url)]?.includes(getResource(write.url)) ?? true;
}

function getResource(url: string): string {
  return url.split('/')[1] ?? '';
}
