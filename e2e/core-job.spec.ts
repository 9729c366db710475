import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { recordFirstPrompt } from './support/record-take';
import { signInWithCode } from './support/sign-in-steps';

test('a new account records a prompt and finds the transcribed draft after a reload', async ({
  page,
}) => {
  await page.goto('/');
  await signInWithCode(page, `${randomUUID()}@example.com`);
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByLabel('Name').fill('Mara');
  await page.getByLabel('Niche').fill('Personal finance');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: 'Budgeting' }).click();
  await page.getByRole('button', { name: 'Continue with 1 topic' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('button', { name: /^Buy for/ }).click();

  const question = await recordFirstPrompt(page);
  await page.getByRole('tab', { name: 'Words' }).click();
  await expect(page.getByRole('button', { name: /^money/ })).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.waitForURL('/queue');
  await page.reload();
  await page.getByText(question).click();
  await page.getByRole('tab', { name: 'Words' }).click();

  await expect(page.getByRole('button', { name: /^money/ })).toBeVisible();
});
