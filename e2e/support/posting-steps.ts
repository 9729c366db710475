import { expect, type APIRequestContext, type Page } from '@playwright/test';

import type { QueuePage } from '@/api/generated/types.gen';

/** Covers transcription, upload and rendering on a busy machine. */
export const PIPELINE_TIMEOUT_MS = 120_000;

/** From Review, confirms the suggested time. Ends in the Queue. */
export async function scheduleTake(page: Page, caption: string): Promise<void> {
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();
  await page.getByLabel('Caption', { exact: true }).fill(caption);
  await page.getByRole('button', { name: /^Confirm for/ }).click();
  await page.waitForURL(/\/queue/);
}

export async function waitUntilScheduled(page: Page): Promise<void> {
  await expect(page.getByText('Coming up')).toBeVisible({ timeout: PIPELINE_TIMEOUT_MS });
}

export async function fetchQueue(api: APIRequestContext): Promise<QueuePage['results']> {
  const page: QueuePage = await (await api.get('/queue', { failOnStatusCode: true })).json();
  return page.results;
}

/** Makes the account's posts due, and returns the simulator's Reels once one is posted. */
export async function publishPosts(api: APIRequestContext): Promise<{ caption: string }[]> {
  await api.post('/dev/instagram/make-due', { failOnStatusCode: true });
  await expect
    .poll(async () => (await fetchQueue(api))[0]?.section, { timeout: PIPELINE_TIMEOUT_MS })
    .toBe('posted');
  return (await (await api.get('/dev/instagram/reels.json')).json()).reels;
}
