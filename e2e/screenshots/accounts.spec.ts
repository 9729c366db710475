import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { addVirtualAuthenticator, requestCode } from '../support/sign-in-steps';

test('sign-in and onboarding', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await captureScreen(page, 'welcome');

  const code = await requestCode(page, `mara-${randomUUID().slice(0, 4)}@example.com`);
  await page.getByLabel('6-digit code').fill(code.slice(0, 3));
  await captureScreen(page, 'sign-in-code');
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByRole('button', { name: 'Not now' })).toBeVisible();
  await captureScreen(page, 'passkey-offer');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByLabel('Name').fill('Mara');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'onboarding-identity');
  await page.getByLabel('Niche').fill('Personal finance');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: 'Budgeting' }).click();
  await page.getByRole('checkbox', { name: 'Index funds' }).click();
  await page.getByLabel('Add topic').fill('Freelance pricing');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await captureScreen(page, 'onboarding-topics');
  await page.getByRole('button', { name: 'Continue with 3 topics' }).click();
  await captureScreen(page, 'onboarding-experience');
});

test('settings', async ({ page, signIn }) => {
  const goBack = () => page.getByRole('button', { name: 'Back' }).click();
  await signIn({
    topics: ['Budgeting', 'Index funds', 'Pricing freelance work for large clients'],
  });
  await addVirtualAuthenticator(page);
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Topics, 3' })).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Topics, 3' }).click();
  await page.getByRole('checkbox', { name: 'Taxes' }).click();
  await captureScreen(page, 'settings-topics');
  await goBack();

  await page.getByRole('button', { name: 'Experience' }).click();
  await captureScreen(page, 'settings-experience');
  await goBack();

  await page.getByRole('button', { name: /^Profile/ }).click();
  await page
    .getByLabel('Name')
    .fill('Mara Lindqvist-Okonkwo, certified financial planner and host');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'settings-profile');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await expect(page.getByText('Abidjan')).toBeVisible();
  await captureScreen(page, 'settings-timezone');
  await goBack();
  await goBack();

  await page.getByRole('button', { name: 'Passkeys' }).click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await captureScreen(page, 'passkeys-empty');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText(/^Added/)).toBeVisible();
  await captureScreen(page, 'passkeys');
  await goBack();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'delete-account');
  await goBack();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out');
});

test('settings after travel and offline', async ({ page, context, signIn }) => {
  await signIn({ timezone: 'Europe/Berlin' });
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Topics, 3' })).toBeVisible();
  await expect(page.getByText('Switch Daytake to New York time?')).toBeHidden();
  await context.setOffline(true);
  await captureScreen(page, 'settings-offline');

  await page.getByRole('button', { name: 'Topics, 3' }).click();
  await page.getByLabel('Add topic').fill('Pensions');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Add topic').fill(' pensions ');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByText('“Pensions” is already one of your topics.')).toBeVisible();
  await captureScreen(page, 'settings-topics-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await captureScreen(page, 'unsaved-changes');
});

test('recovery after a rendering error', async ({ page, signIn, consoleProblems }) => {
  await signIn();
  await page.route('**/profile', (route) =>
    route.fulfill({ json: { profile: { displayName: 7, timezone: 'UTC' } } }),
  );
  await page.goto('/settings');
  await expect(page.getByText('Daytake ran into a problem.')).toBeVisible();
  await captureScreen(page, 'recovery');
  // The error was caused on purpose.
  consoleProblems.length = 0;
});
