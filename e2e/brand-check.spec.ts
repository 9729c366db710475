import { expect, test } from './support/fixtures';
import { openSampleTake } from './support/open-take';

test('guidelines written from the sheet flag a spoken phrase', async ({ page, signIn }) => {
  const { userId } = await signIn();
  await openSampleTake(page, userId);
  await expect(page.getByRole('switch', { name: 'Auto-edit' })).toBeEnabled({ timeout: 30_000 });

  await page.getByRole('button', { name: 'Brand check' }).click();
  await page.getByRole('button', { name: 'Write guidelines' }).click();
  await page.getByLabel('Your guidelines').fill('• Say “savings”, not “money”\n• Sound warm');
  await page.getByRole('button', { name: 'No swearing.' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Brand check' }).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('img', { name: 'Score: 75 out of 100' })).toBeVisible();
  await expect(sheet.getByText('Try “savings”')).toBeVisible();
  await expect(sheet.getByText('Sound warm')).toBeVisible();

  await sheet.getByRole('button', { name: /^Play “money” at 0:06/ }).click();
  const getPlayerTime = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPlayerTime, { timeout: 4000 }).toBeGreaterThan(6.2);
});
