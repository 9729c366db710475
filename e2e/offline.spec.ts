import { interceptConnection, POSTING_STEPS } from './support/connection';
import { expect, setDevSettings, test } from './support/fixtures';
import { openSampleTake } from './support/open-take';
import {
  fetchQueue,
  publishPosts,
  scheduleTake,
  waitUntilScheduled,
} from './support/posting-steps';

const CACHE_SAVE_WAIT_MS = 1000;

test('a cold start in airplane mode shows the cached Feed with its banner', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/');
  const firstCard = page.getByRole('article').first();
  await expect(firstCard).toBeVisible();
  await setDevSettings(page, { offline: true });
  await page.waitForTimeout(CACHE_SAVE_WAIT_MS);
  // Read offline, because a new account's Feed changes while its first prompts arrive.
  const expectedQuestion = await firstCard.getByRole('heading').innerText();

  await page.reload();

  await expect(page.getByText('You’re offline. You can still record.')).toBeVisible();
  await expect(page.getByRole('heading', { name: expectedQuestion })).toBeVisible();
});

test('work done while the server is unreachable survives restarts and is sent once, in order', async ({
  page,
  signIn,
}) => {
  const { api, userId } = await signIn();
  await api.post('/dev/instagram/seed-channel');
  const connection = await interceptConnection(page);
  await page.goto('/');
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.waitForTimeout(CACHE_SAVE_WAIT_MS);
  connection.isServerReachable = false;
  connection.requests.length = 0;

  await page.getByRole('button', { name: 'Refresh prompts' }).click();
  await expect(page.getByText('Waiting for connection to get new prompts.')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Brand guidelines/ }).click();
  await page.getByLabel('Your guidelines').fill('No swearing.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Waiting for connection', { exact: true })).toBeVisible();
  await openSampleTake(page, userId);
  await expect(page.getByText('Waiting for connection', { exact: true })).toBeVisible();
  await scheduleTake(page, 'Written offline');
  await page.reload();
  await expect(page.getByText('Waiting for connection', { exact: true })).toBeVisible();

  connection.isServerReachable = true;
  await waitUntilScheduled(page);

  const queuedRequests = [
    'POST /prompts/generate',
    'PUT /brand-guidelines',
    'POST /takes',
    'POST /posts',
  ];
  expect(connection.requests.filter((request) => queuedRequests.includes(request))).toEqual(
    queuedRequests,
  );
  expect(await fetchQueue(api)).toMatchObject([{ post: { caption: 'Written offline' } }]);
});

test('a lost response at every step still yields one take, one post and one Reel', async ({
  page,
  signIn,
}) => {
  const { api, userId } = await signIn();
  await api.post('/dev/instagram/seed-channel');
  const connection = await interceptConnection(page);
  connection.responsesToLose = new Set(Object.values(POSTING_STEPS));

  const takeId = await openSampleTake(page, userId);
  await scheduleTake(page, 'Sent once');
  await waitUntilScheduled(page);

  expect(await publishPosts(api)).toMatchObject([{ caption: 'Sent once' }]);
  expect(await fetchQueue(api)).toMatchObject([{ takeId }]);
  expect([...connection.responsesToLose]).toEqual([]);
});
