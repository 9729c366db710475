import { captureScreen } from '../support/capture-screen';
import { expect, setDevSettings, test } from '../support/fixtures';
import { recordTake } from '../support/record-take';

test('share sheet', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await recordTake(page);
  await page.getByRole('switch', { name: 'Auto-edit' }).check();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await captureScreen(page, 'share');

  await setDevSettings(page, { offline: true });
  await captureScreen(page, 'share-offline');
  await setDevSettings(page, { offline: false });

  const merge = page.waitForRequest('**/video-editor/merge');
  let continueMerge: () => Promise<void>;
  await page.route(
    '**/video-editor/merge',
    (route) => void (continueMerge = () => route.continue()),
  );
  await page.route('**/dev/media/**', (route) => route.abort());
  await page.getByRole('button', { name: 'Save to gallery' }).click();
  await merge;
  await captureScreen(page, 'share-cutting');

  await continueMerge!();
  await expect(page.getByText('The upload didn’t finish.')).toBeVisible();
  await captureScreen(page, 'share-failed');
});
