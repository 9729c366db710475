import { expect, setDevSettings, test } from './support/fixtures';

const BUY_LABEL = 'Buy for $99.99 a year';
const RECORDING_DURATION_MS = 4000;

test('acceptance 2: the Feed shows the Paywall and loads no prompts until a plan is bought', async ({
  page,
  signIn,
}) => {
  await signIn({ subscribed: false });
  const promptUrls: string[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).pathname.startsWith('/prompts')) promptUrls.push(request.url());
  });
  await page.goto('/settings');
  await setDevSettings(page, { storeName: 'app_store' });

  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByRole('button', { name: BUY_LABEL })).toBeVisible();
  expect(promptUrls).toEqual([]);

  await page.getByRole('button', { name: BUY_LABEL }).dblclick();
  await expect(page.getByText('You’re in')).toBeVisible();
  await expect(page.getByText('Hot Takes').first()).toBeVisible();
});

test('a pending purchase unlocks when it is approved and locks when it is refunded', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ subscribed: false });
  await page.goto('/');
  await setDevSettings(page, { purchaseOutcome: 'pending' });
  await page.getByRole('button', { name: BUY_LABEL }).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await api.post('/dev/stores/events', { data: { event: 'approve' } });
  await expect(page.getByText('You’re in')).toBeVisible();

  await api.post('/dev/stores/events', { data: { event: 'refund' } });
  await expect(page.getByText(/^Your plan ended on/)).toBeVisible();
});

test('the plans and Buy fit a 320×568 screen', async ({ page, signIn }) => {
  await signIn({ subscribed: false });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');

  await expect(page.getByRole('button', { name: BUY_LABEL })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: /^Monthly/ })).toBeInViewport({ ratio: 1 });
});

test('a take that is being recorded when the plan ends is kept', async ({ page, signIn }) => {
  const { api } = await signIn();
  await page.goto('/record');
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();

  await api.post('/dev/stores/events', { data: { event: 'expire' } });
  await page.waitForTimeout(RECORDING_DURATION_MS);
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await page.waitForURL(/\/takes\//);
  await page.getByRole('button', { name: BUY_LABEL }).click();

  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Auto-edit' })).toBeEnabled();
});
