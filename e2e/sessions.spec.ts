import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { interceptConnection } from './support/connection';
import { expect, setDevSettings, test } from './support/fixtures';
import { openSampleTake } from './support/open-take';
import { fetchQueue, scheduleTake, waitUntilScheduled } from './support/posting-steps';
import { signInWithCode, signOut } from './support/sign-in-steps';

async function openQueueAs(page: Page, email: string): Promise<void> {
  await signInWithCode(page, email);
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('tab', { name: 'Queue' }).click();
}

test('an unsent draft is hidden from another account and is there when its owner returns', async ({
  page,
  request,
  signIn,
}) => {
  const otherAccount = await (
    await request.post(`${API_URL}/dev/seeding/accounts`, { data: {} })
  ).json();
  const owner = await signIn();
  await page.goto('/queue');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await page.waitForTimeout(1000);
  await setDevSettings(page, { offline: true });
  const takeId = await openSampleTake(page, owner.userId);
  await page.getByRole('button', { name: 'Save draft' }).click();
  await signOut(page);
  await page.waitForURL('/sign-in');
  await setDevSettings(page, { offline: false });

  await openQueueAs(page, otherAccount.email);
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  await signOut(page);
  await openQueueAs(page, owner.email);
  await page.getByRole('button', { name: /Draft · / }).click();
  await expect(page).toHaveURL(`/takes/${takeId}`);
  await expect(page.getByRole('button', { name: 'Save draft' })).toBeVisible();
});

test('an upload that gets 401 leads to Sign-in and finishes afterwards', async ({
  page,
  signIn,
}) => {
  const { api, userId, email } = await signIn();
  await api.post('/dev/instagram/seed-channel');
  // Without the socket, the app learns of the revocation from the upload's own request.
  await page.routeWebSocket('**/events', () => undefined);
  await page.route(
    (url) => url.pathname.endsWith('/upload/complete'),
    (route) => api.delete('/auth/session').then(() => route.continue()),
    { times: 1 },
  );
  await openSampleTake(page, userId);
  await scheduleTake(page, 'Interrupted');
  await page.waitForURL('/sign-in', { timeout: 120_000 });

  await openQueueAs(page, email);

  await waitUntilScheduled(page);
});

test('a draft that a second phone deletes does not come back from the first', async ({
  browser,
  page,
  signIn,
}) => {
  const { api, userId, email } = await signIn();
  const connection = await interceptConnection(page);
  await openSampleTake(page, userId);
  await expect.poll(() => fetchQueue(api)).toHaveLength(1);
  connection.isServerReachable = false;
  // Opening Schedule queues the take again.
  await page.getByRole('button', { name: 'Schedule', exact: true }).click();

  const secondPhone = await browser.newPage();
  await secondPhone.goto('/');
  await openQueueAs(secondPhone, email);
  await secondPhone.getByRole('button', { name: /Video is on another device/ }).click();
  await secondPhone.getByRole('button', { name: /^Delete/ }).click();
  await secondPhone
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect.poll(() => fetchQueue(api)).toEqual([]);
  await secondPhone.close();

  connection.isServerReachable = true;
  connection.requests.length = 0;
  await page.goto('/queue');

  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await expect.poll(() => connection.requests.join()).toContain('DELETE /takes/');
  await expect(page.getByText(/^Not saved/)).toBeHidden();
  expect(await fetchQueue(api)).toEqual([]);
});
