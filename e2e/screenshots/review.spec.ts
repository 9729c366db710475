import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { captureScreen } from '../support/capture-screen';
import { expect, setDevSettings, test } from '../support/fixtures';
import { openSampleTake } from '../support/open-take';

const EMPTY_TRANSCRIPTION = { words: [], silences: [], levels: [] };
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function answerTranscription(page: Page, status: string): Promise<void> {
  await page.route(/\/transcri(be|pt)$/, (route) =>
    route.fulfill({ json: { ...EMPTY_TRANSCRIPTION, status }, headers: CORS_HEADERS }),
  );
}

test('Review panels', async ({ page, signIn }) => {
  await openSampleTake(page, (await signIn()).userId);
  await page.getByRole('switch', { name: 'Auto-edit' }).waitFor({ timeout: 90_000 });
  await captureScreen(page, 'review-auto-edit-off');

  await page.getByRole('switch', { name: 'Auto-edit' }).click();
  await page
    .getByRole('button', { name: /^Restore/ })
    .nth(1)
    .click();
  await page.getByRole('tab', { name: 'Words' }).click();
  await pressButton(page, 'to');
  await captureScreen(page, 'review-words');

  await pressButton(page, 'Fix word');
  await captureScreen(page, 'review-word-editor');
  await page.getByLabel('What you said').fill('W'.repeat(60));
  await pressButton(page, 'Save word');
  await captureScreen(page, 'review-longest-word');
  await pressButton(page, 'Undo');
  await pressButton(page, 'money');

  await page.getByRole('tab', { name: 'Auto-edit' }).click();
  await captureScreen(page, 'review-auto-edit');
  await page.getByRole('tab', { name: 'Captions' }).click();
  await captureScreen(page, 'review-captions');
  await page.getByRole('tab', { name: 'Cover' }).click();
  await page.getByRole('slider', { name: 'Cover frame' }).click({ position: { x: 150, y: 20 } });
  await captureScreen(page, 'review-cover');
  await pressButton(page, 'Enlarge preview');
  await captureScreen(page, 'review-enlarged');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'review-discard');
});

test('Review without a transcript', async ({ page, signIn }) => {
  await page.route(/\/transcribe$/, () => undefined);
  await openSampleTake(page, (await signIn()).userId);
  await expect(page.getByText('Transcribing your take')).toBeVisible();
  await captureScreen(page, 'review-transcribing');

  await answerTranscription(page, 'processing');
  await page.reload();
  await expect(page.getByText('Taking longer than usual')).toBeVisible();
  await captureScreen(page, 'review-delayed');

  await setDevSettings(page, { offline: true });
  await expect(page.getByText('Waiting for connection')).toBeVisible();
  await captureScreen(page, 'review-offline');

  await answerTranscription(page, 'failed');
  await setDevSettings(page, { offline: false });
  await expect(page.getByText('Transcription failed')).toBeVisible();
  await captureScreen(page, 'review-failed');

  await answerTranscription(page, 'ready');
  await pressButton(page, 'Try again');
  await expect(page.getByText('We didn’t hear any speech')).toBeVisible();
  await captureScreen(page, 'review-no-speech');
});

test('Review of a take on another device', async ({ page, signIn }) => {
  const { api } = await signIn();
  const id = randomUUID();
  const question = 'Is it too late to start investing at 35?';
  const transcript = 'It is never too late, and thirty years is a long time for money to grow.'
    .split(' ')
    .map((text, index) => ({
      text,
      startMs: index * 300,
      endMs: index * 300 + 300,
      filler: false,
    }));
  await api.post('/takes', {
    data: { id, promptId: null, question, durationSec: 12, createdAt: new Date() },
  });
  await api.patch(`/takes/${id}`, { data: { transcript } });

  await page.goto(`/takes/${id}`);
  await expect(page.getByText('This video is on another device')).toBeVisible();
  await captureScreen(page, 'review-other-device');
});
