import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { openSampleTake } from '../support/open-take';

const MIXED_GUIDELINES = [
  'Say “savings”, not “money”.',
  'Always say “this is general education, not personal financial advice”.',
  'No swearing.',
  'No hedging.',
  'Sound like a friend who happens to know about money, never like a bank.',
].join('\n');

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function saveGuidelines(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your guidelines').fill(text);
  await pressButton(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

async function reopenSheet(page: Page): Promise<void> {
  await pressButton(page, 'Back');
  await pressButton(page, 'Brand check');
}

test('brand check', async ({ page, signIn }) => {
  const { userId } = await signIn();
  await openSampleTake(page, userId);
  await expect(page.getByRole('switch', { name: 'Auto-edit' })).toBeEnabled({ timeout: 60_000 });
  await pressButton(page, 'Brand check');
  await captureScreen(page, 'brand-check-empty');

  await pressButton(page, 'Write guidelines');
  await captureScreen(page, 'guidelines-empty');
  await saveGuidelines(page, MIXED_GUIDELINES);
  await captureScreen(page, 'guidelines-saved');

  await page.route('**/brand-check', () => undefined);
  await reopenSheet(page);
  await captureScreen(page, 'brand-check-loading');
  await page.unroute('**/brand-check');
  await page.reload();
  await page.route('**/brand-check', (route) => route.abort());
  await pressButton(page, 'Brand check');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'brand-check-failed');

  await page.unroute('**/brand-check');
  await pressButton(page, 'Try again');
  await expect(page.getByText('2 phrases to look at')).toBeVisible();
  await captureScreen(page, 'brand-check-flags');

  await pressButton(page, 'Edit guidelines');
  await saveGuidelines(page, 'No swearing.\nNo hedging.');
  await reopenSheet(page);
  await captureScreen(page, 'brand-check-stale');

  await pressButton(page, 'Check again');
  await expect(page.getByText('On brand', { exact: true })).toBeVisible();
  await captureScreen(page, 'brand-check-passed');
});
