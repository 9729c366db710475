import type { Page } from '@playwright/test';

import type { Take, Word } from '@/api/generated/types.gen';

import { expect, test, type TestAccount } from './support/fixtures';
import { openSampleTake } from './support/open-take';

interface Sample {
  timeMs: number;
  highlights: string[];
}

/** One tick of the playback clock and one render, with room for a busy machine. */
const TOLERANCE_MS = 120;

/** Plays the take, and returns the video's time and the highlighted words on each frame. */
function samplePlayback(page: Page): Promise<Sample[]> {
  return page.evaluate(async () => {
    const video = document.querySelector('video')!;
    const samples: Sample[] = [];
    await new Promise((resolve) => video.addEventListener('play', resolve));
    while (!video.paused) {
      const elements = document.querySelectorAll<HTMLElement>(
        '[data-testid="active-caption-word"]',
      );
      samples.push({
        timeMs: video.currentTime * 1000,
        highlights: [...elements].map((element) => element.innerText.trim()),
      });
      await new Promise(requestAnimationFrame);
    }
    return samples;
  });
}

async function getTake({ api }: TestAccount, takeId: string): Promise<Take> {
  return (await api.get(`/takes/${takeId}`)).json();
}

function isSpokenAt({ startMs, endMs }: Pick<Word, 'startMs' | 'endMs'>, timeMs: number): boolean {
  return startMs + TOLERANCE_MS <= timeMs && timeMs < endMs;
}

test('acceptance 7: each word is highlighted in time with the speech, and cuts are skipped', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  const takeId = await openSampleTake(page, account.userId);
  await page.getByRole('switch', { name: 'Auto-edit' }).click({ timeout: 90_000 });
  await page.getByRole('tab', { name: 'Captions' }).click();
  await page.getByRole('radio', { name: 'Clean' }).click();
  await expect.poll(async () => (await getTake(account, takeId)).captionStyle).toBe('clean');
  const { transcript, cuts } = await getTake(account, takeId);
  // A new take plays by itself. Opening Cover pauses it at 1 s, wherever it has got to.
  await page.getByRole('tab', { name: 'Cover' }).click();
  await page.getByRole('tab', { name: 'Words' }).click();

  const [samples] = await Promise.all([
    samplePlayback(page),
    page.getByRole('button', { name: 'Play', exact: true }).click(),
  ]);

  const checks = samples.flatMap(({ timeMs, highlights }) => {
    const word = transcript.find((candidate) => !candidate.filler && isSpokenAt(candidate, timeMs));
    return word
      ? { timeMs, isCorrect: highlights.length === 1 && highlights[0] === word.text }
      : [];
  });
  expect(checks.length).toBeGreaterThan(50);
  // A frame that the machine delays can show a stale word.
  expect(checks.filter((check) => check.isCorrect).length / checks.length).toBeGreaterThan(0.95);
  expect(cuts.length).toBeGreaterThan(1);
  const cutSamples = samples.filter(({ timeMs }) =>
    cuts.some((cut) => isSpokenAt(cut, timeMs + 1)),
  );
  expect(cutSamples.length / samples.length).toBeLessThan(0.01);
});

test('a fixed word and a dragged cover survive a reload on a small phone', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const account = await signIn();
  const takeId = await openSampleTake(page, account.userId);
  await page.getByRole('tab', { name: 'Words' }).click();
  await page.getByRole('button', { name: 'late', exact: true }).click({ timeout: 90_000 });
  await page.getByRole('button', { name: 'Fix word' }).click();

  // A keyboard of 260 points leaves this much of the screen.
  await page.setViewportSize({ width: 320, height: 308 });
  await page.getByLabel('What you said').fill('far behind');
  await expect(page.getByRole('button', { name: 'Save word' })).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Enter');
  await page.setViewportSize({ width: 320, height: 568 });

  await page.getByRole('tab', { name: 'Cover' }).click();
  const slider = page.getByRole('slider', { name: 'Cover frame' });
  await slider.dragTo(slider, {
    sourcePosition: { x: 30, y: 20 },
    targetPosition: { x: 200, y: 20 },
  });
  await expect
    .poll(async () => (await getTake(account, takeId)).coverTimeMs)
    .toBeGreaterThan(15_000);

  await page.reload();
  await page.getByRole('tab', { name: 'Words' }).click();
  await expect(page.getByRole('button', { name: 'behind', exact: true })).toBeVisible();
});
