import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { expect, setDevSettings, test } from '../support/fixtures';

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('paywall', async ({ page, signIn }) => {
  await signIn({ subscribed: false });
  await page.goto('/');
  await expect(page.getByText(/^Buy for/)).toBeVisible();
  await page.setViewportSize({ width: 375, height: 667 });
  await expect(page.getByTestId('active-caption-word')).toHaveText('ANSWER');
  await page.screenshot({ path: 'screenshots/paywall-375-light.png' });
  await captureScreen(page, 'paywall');

  await setDevSettings(page, { purchaseOutcome: 'fail' });
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await captureWithText(page, 'paywall-failed', 'The purchase didn’t go through');

  await setDevSettings(page, { currency: 'INR', planCount: 3, trial: true });
  await page.reload();
  await captureWithText(page, 'paywall-three-plans', /^Try free/);

  await setDevSettings(page, { storeAvailable: false });
  await page.goto('/record');
  await captureWithText(page, 'paywall-unavailable', 'Plans didn’t load');

  await setDevSettings(page, {
    storeAvailable: true,
    currency: 'JPY',
    planCount: 1,
    purchaseOutcome: 'succeed',
  });
  await page.goto('/');
  await captureWithText(page, 'paywall-one-plan', /^Buy for/);
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await expect(page.getByText('You’re in')).toBeVisible();
  await page.screenshot({
    path: 'screenshots/paywall-success-390-light.png',
    animations: 'disabled',
  });
});

test('subscription', async ({ page, signIn }) => {
  const { api } = await signIn();
  const sendEvent = (event: string) => api.post('/dev/stores/events', { data: { event } });
  await page.goto('/settings/subscription');
  await captureWithText(page, 'subscription', 'Daytake Yearly');

  await sendEvent('fail_renewal');
  await captureWithText(page, 'subscription-payment-problem', 'Payment problem');

  await sendEvent('end_grace_period');
  await page.goto('/');
  await captureWithText(page, 'paywall-on-hold', 'Update payment method');

  await page.route('**/posts/counts', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { scheduledCount: 3, failedCount: 0 } }),
  );
  await sendEvent('expire');
  await page.goto('/settings/subscription');
  await captureWithText(page, 'subscription-ended', '3 scheduled posts will still go out');
  await page.getByRole('button', { name: 'See plans' }).click();
  await captureWithText(page, 'paywall-lapsed', /^Your plan ended on/);

  await setDevSettings(page, { offline: true });
  await captureWithText(page, 'paywall-offline', 'You’re offline');
});

test('paywall with another account’s purchase', async ({ page, signIn }) => {
  await signIn({ subscribed: false });
  await page.goto('/');
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await expect(page.getByText('You’re in')).toBeVisible();

  await signIn({ subscribed: false, topics: ['Negotiating a raise as a night-shift RN'] });
  await page.goto('/');
  await page.getByRole('button', { name: 'Restore' }).click();
  await captureWithText(page, 'paywall-other-account', 'This plan is on another account');

  await page.route('**/products', () => undefined);
  await page.reload();
  await captureWithText(page, 'paywall-loading', 'Loading plans');
});

test('offline for more than a day', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings/subscription');
  await expect(page.getByText('Daytake Yearly')).toBeVisible();
  await setDevSettings(page, { offline: true });
  await captureWithText(page, 'subscription-offline', /^You’re offline/);

  await page.clock.install({ time: Date.now() + 25 * 60 * 60 * 1000 });
  await page.goto('/');
  await captureWithText(page, 'plan-unverified', 'Connect to continue');
});
