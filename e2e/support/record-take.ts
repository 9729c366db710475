import { expect, type Page } from '@playwright/test';

/** The sample take has a pause and a filler within its first 9 s, and lasts 20 s. */
const DEFAULT_DURATION_SEC = 9;

/** Records the sample take without a prompt, from the Feed. Ends in Review. */
export async function recordTake(page: Page, durationSec = DEFAULT_DURATION_SEC): Promise<void> {
  await page.getByRole('button', { name: 'Record without a prompt' }).click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await stopRecordingAfter(page, durationSec);
}

/** Records the sample take for the Feed's first prompt. Ends in Review, and returns the question. */
export async function recordFirstPrompt(
  page: Page,
  durationSec = DEFAULT_DURATION_SEC,
): Promise<string> {
  const card = page.getByRole('article').first();
  const question = await card.getByRole('heading').innerText();
  await card.getByRole('button', { name: 'Record', exact: true }).click();
  await stopRecordingAfter(page, durationSec);
  return question;
}

async function stopRecordingAfter(page: Page, durationSec: number): Promise<void> {
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
  await page.waitForTimeout(durationSec * 1000);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await page.waitForURL(/\/takes\//);
}
