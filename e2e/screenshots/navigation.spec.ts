import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('unknown link', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/no-such-screen');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureScreen(page, 'not-found');
});
