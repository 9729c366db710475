import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getAccountDirectory } from '@/features/session/account-directory';

/**
 * Opens Review on the sample take without recording it in real time. The app finds a video without
 * a record in the account's files, and makes a take of it. Returns the take's identifier.
 */
export async function openSampleTake(page: Page, userId: string): Promise<string> {
  const takeId = randomUUID();
  await page.goto('/blank.html');
  await page.evaluate(
    async (path) => {
      const video = await (await fetch('/sample-take.mp4')).blob();
      const request = indexedDB.open('daytake');
      request.onupgradeneeded = () => request.result.createObjectStore('files');
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction('files', 'readwrite');
      transaction.objectStore('files').put(video, path);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    `${getAccountDirectory(userId)}/takes/${takeId}/original.mp4`,
  );
  await page.goto(`/takes/${takeId}`);
  return takeId;
}
