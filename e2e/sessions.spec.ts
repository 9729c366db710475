import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { openSampleTake } from './support/open-take';
import { signInWithCode, signOut } from './support/sign-in-steps';

async function openQueueAs(page: Page, email: string): Promise<void> {
  await signInWithCode(page, email);
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('tab', { name: 'Queue' }).click();
}

test('a draft is hidden from another account and is there when its owner returns', async ({
  page,
  request,
  signIn,
}) => {
  const draftRow = page.getByRole('button', { name: /Draft · / });
  const otherAccount = await (
    await request.post(`${API_URL}/dev/seeding/accounts`, { data: {} })
  ).json();
  const owner = await signIn();
  await openSampleTake(page, owner.userId);
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(draftRow).toBeVisible();

  await signOut(page);
  await openQueueAs(page, otherAccount.email);
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  await signOut(page);
  await openQueueAs(page, owner.email);
  await draftRow.click();
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
});
