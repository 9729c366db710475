import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { answerConsent, openConsentPage } from './support/instagram-steps';
import { recordFirstPrompt } from './support/record-take';

const PIPELINE_TIMEOUT_MS = 120_000;
const RECORDING_DURATION_SEC = 5;

/** Counts the pixels of the bold preset's highlight colour, #FFD60A, where captions are drawn. */
function countHighlightPixels(video: Buffer, path: string): number {
  writeFileSync(path, video);
  const filter = 'fps=4,crop=820:240:130:1160,scale=205:60:flags=neighbor';
  const pixels = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', path, '-vf', filter, '-f', 'rawvideo', '-pix_fmt', 'rgb24', 'pipe:1'],
    { maxBuffer: 10_000_000, timeout: 60_000 },
  );
  let pixelCount = 0;
  for (let index = 0; index < pixels.length; index += 3) {
    const [red = 0, green = 0, blue = 0] = pixels.subarray(index, index + 3);
    if (red > 240 && Math.abs(green - 0xd6) < 12 && blue < 30) pixelCount++;
  }
  return pixelCount;
}

test('a prompt becomes a captioned Reel on Instagram', async ({ page, signIn }, testInfo) => {
  const { api } = await signIn();
  await api.post('/dev/instagram/seed-channel');
  await page.goto('/');
  const question = await recordFirstPrompt(page, RECORDING_DURATION_SEC);

  await page.getByRole('button', { name: 'Schedule' }).click();
  await expect(page.getByLabel('Caption', { exact: true })).toHaveValue(question);
  await page.getByRole('button', { name: /^Confirm for/ }).click();
  await expect(page.getByText('Coming up')).toBeVisible({ timeout: PIPELINE_TIMEOUT_MS });

  await api.post('/dev/instagram/make-due', { failOnStatusCode: true });
  await page.getByRole('button', { name: /, Posted · / }).click({ timeout: PIPELINE_TIMEOUT_MS });
  await expect(page.getByRole('button', { name: 'View on Instagram' })).toBeVisible();

  const { reels } = await (await api.get('/dev/instagram/reels.json')).json();
  expect(reels).toMatchObject([{ caption: question }]);
  const video = await (await page.request.get(reels[0].videoUrl)).body();
  expect(countHighlightPixels(video, testInfo.outputPath('reel.mp4'))).toBeGreaterThan(1000);
});

test('acceptance 10: completing OAuth shows the channel connected with its handle', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/settings/channels');

  const popup = await openConsentPage(page);
  await expect(page.getByText('Connecting…')).toBeVisible();
  await popup.getByLabel('Username').fill('mara.films');
  await answerConsent(popup, 'Allow');

  await expect(page.getByText('Connected as @mara.films')).toBeVisible();
});

test('closing the consent page ends the attempt with a message', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings/channels');

  await (await openConsentPage(page)).close();

  await expect(page.getByText('Instagram was closed before you finished.')).toBeVisible();
});
