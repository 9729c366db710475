import { captureScreen } from '../support/capture-screen';
import { expect, setDevSettings, test } from '../support/fixtures';

test('recorder', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('button', { name: 'Record', exact: true }).first().click();
  await page.getByRole('button', { name: 'Cancel countdown' }).click();
  await captureScreen(page, 'recorder-idle');

  await page.getByRole('button', { name: 'Start recording' }).click();
  await page.waitForTimeout(400);
  await page.screenshot({ path: 'screenshots/recorder-countdown-390-light.png' });
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await expect(page.getByRole('status').filter({ hasText: /take|recording/ })).toBeVisible();
  await captureScreen(page, 'recorder-too-short');

  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
  await captureScreen(page, 'recorder-recording');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'recorder-discard');
  await page.getByRole('button', { name: 'Keep recording' }).click();

  await setDevSettings(page, { cameraInterruptionCount: 1 });
  await expect(page.getByText(/Recording was interrupted/)).toBeVisible();
  await page.screenshot({ path: 'screenshots/recorder-interrupted-390-light.png' });
});

for (const permission of ['undetermined', 'denied']) {
  test(`camera permission ${permission}`, async ({ page, signIn }) => {
    await signIn();
    await page.goto('/');
    await setDevSettings(page, { cameraPermission: permission });
    await page.getByRole('button', { name: 'Record without a prompt' }).click();
    await captureScreen(page, `recorder-permission-${permission}`);
  });
}
