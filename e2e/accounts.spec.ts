import { randomUUID } from 'node:crypto';

import type { Session, Topic } from '@/api/generated/types.gen';
import { SESSION_KEY } from '@/features/session/session-storage';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import {
  addVirtualAuthenticator,
  requestCode,
  signInWithCode,
  signOut,
} from './support/sign-in-steps';

test('acceptance 1: onboarding with 2 suggested topics and 1 custom topic saves 3 and shows the Paywall', async ({
  page,
}) => {
  await page.goto('/');
  const code = await requestCode(page, ` Mara-${randomUUID()}@Example.COM `);
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByLabel('Name').fill('Mara');
  await page.getByLabel('Niche').fill('Personal finance');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: 'Budgeting' }).click();
  await page.getByRole('checkbox', { name: 'Index funds' }).click();
  await page.getByLabel('Add topic').fill('Freelance pricing');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Continue with 3 topics' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByRole('button', { name: /^Buy for/ })).toBeVisible();
  const { token }: Session = await page.evaluate(
    (key) => JSON.parse(localStorage[key]),
    SESSION_KEY,
  );
  const response = await page.request.get(`${API_URL}/topics`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const topics: Topic[] = await response.json();
  expect(topics).toMatchObject([
    { label: 'Budgeting', source: 'suggested' },
    { label: 'Index funds', source: 'suggested' },
    { label: 'Freelance pricing', source: 'custom' },
  ]);
});

test('a passkey added after a code sign-in works until it is removed', async ({ page, signIn }) => {
  const account = await signIn();
  await addVirtualAuthenticator(page);
  await page.goto('/');
  await signOut(page);
  await expect.poll(async () => (await account.api.get('/profile')).status()).toBe(401);

  await signInWithCode(page, account.email);
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await signOut(page);
  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Passkeys, 1' }).click();
  await page.getByRole('button', { name: /^Remove the passkey/ }).click();
  await page.getByRole('button', { name: 'Remove passkey' }).click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);
  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(page.getByText('That passkey doesn’t work for Daytake.')).toBeVisible();
});

test('an account without a subscription is deleted from the server and the phone', async ({
  page,
  signIn,
}) => {
  const account = await signIn({ subscribed: false });
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect((await account.api.get('/profile')).status()).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.userId);
});
