import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture-screen';
import { expect, setDevSettings, test } from '../support/fixtures';
import { answerConsent, openConsentPage } from '../support/instagram-steps';
import { openSampleTake } from '../support/open-take';

test('Queue and post detail', async ({ page, signIn }) => {
  const { api } = await signIn({ history: true });
  await page.goto('/queue');
  await expect(page.getByText('Needs you')).toBeVisible();
  await captureScreen(page, 'queue');

  await page.getByRole('button', { name: /^Fix/ }).first().click();
  await expect(page.getByText('Sent to Instagram')).toBeVisible();
  await captureScreen(page, 'post-failed');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: /^Is it too late/ }).click();
  await page.getByRole('button', { name: 'Play video' }).click();
  await captureScreen(page, 'post-playing');
  await page.getByRole('button', { name: 'Delete take' }).click();
  await captureScreen(page, 'post-delete');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'Posted' }).click();
  await page.getByRole('button', { name: /^Does the 50/ }).click();
  await expect(page.getByRole('button', { name: 'View on Instagram' })).toBeVisible();
  await captureScreen(page, 'post-posted');

  await api.post('/dev/instagram/outcome', { data: { outcome: 'revoked' } });
  await api.post('/dev/instagram/make-due');
  await page.goto('/settings/channels');
  await expect(page.getByText('Reconnect channel')).toBeVisible();
  await captureScreen(page, 'channels-revoked');
});

test('Schedule', async ({ page, signIn }) => {
  const { userId } = await signIn({ history: true });
  await openSampleTake(page, userId);
  await page.getByRole('button', { name: 'Schedule' }).click();
  const caption = page.getByLabel('Caption', { exact: true });
  await caption.fill('Starting at 35 still gives you 30 years of compounding. #investing');
  await caption.blur();
  await captureScreen(page, 'schedule');

  await page.getByRole('button', { name: /went out at this hour/ }).click();
  await captureScreen(page, 'schedule-hours');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Change time/ }).click();
  await captureScreen(page, 'schedule-time');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Show month' }).click();
  await page.getByRole('button', { name: /^Change time/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule-month');

  await caption.fill('A long caption #money '.repeat(101));
  await captureScreen(page, 'schedule-long-caption');

  await caption.fill('Short again');
  await setDevSettings(page, { offline: true });
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await page.getByRole('radio', { name: 'Drafts' }).click();
  await expect(page.getByText('Waiting for connection').first()).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'queue-offline');
});

test('the Queue while loading and after an error', async ({ page, signIn }) => {
  await signIn();
  await page.route(`${API_URL}/queue`, () => undefined);
  await page.goto('/queue');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'queue-loading');

  await page.route(`${API_URL}/queue`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'queue-error');
});

test('a new account', async ({ page, signIn }) => {
  const { userId } = await signIn();
  await page.goto('/queue');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'queue-empty');

  await openSampleTake(page, userId);
  await page.getByRole('button', { name: 'Schedule' }).click();
  await expect(page.getByText(/is the default until/)).toBeVisible();
  await captureScreen(page, 'schedule-no-channel');

  await page.getByRole('link', { name: /^Connect Instagram/ }).click();
  const popup = await openConsentPage(page);
  await captureScreen(page, 'channels-connecting');
  await answerConsent(popup, 'Use a personal account');
  await expect(page.getByText('Couldn’t connect')).toBeVisible();
  await captureScreen(page, 'channels-error');

  await answerConsent(await openConsentPage(page), 'Allow');
  await expect(page.getByText('Connected as @moneywithmara')).toBeVisible();
  await captureScreen(page, 'channels-connected');
});
