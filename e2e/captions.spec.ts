import type { Page } from '@playwright/test';

import type { UploadStartRequest } from '@/api/generated/types.gen';
import { CAPTION_PRESETS, CAPTION_STYLES } from '@/features/captions/presets';

import { expect, test } from './support/fixtures';
import { recordTake } from './support/record-take';
import { findColorBounds } from './support/video-frames';

/** Spoken after the sample take's first pause and filler, which Auto-edit cuts. */
const WORD = /^still$/i;
/** Two CSS pixels of the player, on the canvas. Chromium rounds a font's ascent and position. */
const MAX_OFFSET = 11;
const TEXT_COLOR = '#FFFFFF';

test.use({ deviceScaleFactor: 4 });

/** Saves the captioned file, and returns the middle of the time for which it highlights `WORD`. */
async function saveToGallery(page: Page, path: string): Promise<number> {
  const uploadRequest = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/upload'),
  );
  const download = page.waitForEvent('download', { timeout: 90_000 });
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Save to gallery' }).click();
  await (await download).saveAs(path);
  await expect(page.getByRole('dialog')).toBeHidden();

  const { captionPages }: UploadStartRequest = (await uploadRequest).postDataJSON();
  const word = captionPages
    .flatMap(({ lines }) => lines.flat())
    .find(({ text }) => WORD.test(text))!;
  return (word.startMs + word.endMs) / 2;
}

test('the saved file shows what the preview showed, in each preset', async ({
  page,
  signIn,
}, testInfo) => {
  await signIn();
  await page.goto('/');
  await recordTake(page, 6);
  await page.getByRole('switch', { name: 'Auto-edit' }).check();

  for (const style of CAPTION_STYLES) {
    const previewPath = testInfo.outputPath(`${style}.png`);
    const videoPath = testInfo.outputPath(`${style}.mp4`);
    await page.getByRole('tab', { name: 'Captions' }).click();
    await page.getByRole('radio', { name: style }).click();
    const timeMs = await saveToGallery(page, videoPath);

    // Sharing has paused the player.
    await page.getByRole('tab', { name: 'Words' }).click();
    await page.getByRole('button', { name: WORD }).click();
    const overlay = page.getByTestId('caption-overlay');
    await expect(overlay.getByTestId('active-caption-word')).toHaveText(/still/i);
    await overlay.screenshot({ path: previewPath });

    const { box, activeColor } = CAPTION_PRESETS[style];
    for (const color of [box?.activeColor ?? activeColor, TEXT_COLOR]) {
      const previewBounds = Object.values(findColorBounds(previewPath, color));
      const videoBounds = Object.values(findColorBounds(videoPath, color, timeMs));
      const offsets = previewBounds.map((edge, index) => Math.abs(edge - videoBounds[index]!));
      expect(Math.max(...offsets), `${color} in ${style}`).toBeLessThanOrEqual(MAX_OFFSET);
    }
  }
});
