import type { Page } from '@playwright/test';

import { createFakeHotPrompt } from '@dev/fake-server/fake-prompts';

import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture-screen';
import { expect, setDevSettings, test } from '../support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

test('Feed and saved list', async ({ context, page, signIn }) => {
  const { api } = await signIn();
  await api.post('/dev/instagram/seed-channel');
  for (const daysAgo of [1, 2, 3, 4, 5]) {
    const createdAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
    await api.post('/takes', {
      data: { id: crypto.randomUUID(), promptId: null, question: '', durationSec: 30, createdAt },
    });
  }
  await page.goto('/');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'feed');

  await clickButton(page, 'Saved prompts');
  await captureScreen(page, 'feed-saved-empty');
  await clickButton(page, 'Browse prompts');
  await clickButton(page, /Why this prompt/);
  await clickButton(page, 'Save for later');
  await captureScreen(page, 'feed-reason');

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Slow Burns' }).click();
  await clickButton(page, 'Dismiss');
  await captureScreen(page, 'feed-offline');
  await clickButton(page, 'Saved prompts');
  await captureScreen(page, 'feed-saved');
});

test('Feed without topics', async ({ page, signIn }) => {
  await signIn({ topics: [] });
  await page.goto('/');
  await expect(page.getByText('No prompts yet, add topics')).toBeVisible();
  await captureScreen(page, 'feed-no-topics');
});

test('Feed while loading and after a failure', async ({ page, signIn }) => {
  await signIn();
  const generationRoute = new Promise<{ abort(): Promise<void> }>((resolve) => {
    void page.route(`${API_URL}/prompts/generate`, resolve);
  });
  await page.goto('/');
  const route = await generationRoute;
  await captureScreen(page, 'feed-loading');
  await route.abort();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'feed-error');
});

test('Feed without Hot Takes', async ({ page, signIn }) => {
  await signIn();
  await page.route(`${API_URL}/prompts?filter=hot`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { results: [], nextCursor: null } }),
  );
  await page.goto('/');
  await page.getByRole('tab', { name: 'Hot Takes' }).click();
  await expect(page.getByText('Nothing timely right now')).toBeVisible();
  await captureScreen(page, 'feed-no-hot-takes');
});

test('Feed with the longest text', async ({ page, signIn }) => {
  await signIn();
  const prompt = createFakeHotPrompt(1, 47, {
    question: `What’s your take on “${'A remarkably long headline about money '.repeat(4).trim()}”?`,
    topicLabel: 'Negotiating salaries in a remote company',
    sourceSummary: 'Headline from The International Journal of Household Money',
  });
  await page.route(`${API_URL}/prompts?filter=hot`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { results: [prompt], nextCursor: null } }),
  );
  await page.goto('/');
  await expect(page.getByText(prompt.question)).toBeVisible();
  await captureScreen(page, 'feed-long');
});

test('Daily reminder', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings/reminder');
  const toggle = page.getByRole('switch', { name: 'Remind me' });
  await expect(toggle).toBeVisible();
  await captureScreen(page, 'reminder-off');
  await toggle.click();
  await captureScreen(page, 'reminder-on');

  await setDevSettings(page, { notificationsAllowed: false });
  await page.reload();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'reminder-denied');
});
