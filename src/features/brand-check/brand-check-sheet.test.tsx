import { act, screen } from '@testing-library/react-native';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice } from '@test/create-test-device';
import { createWords, storeTake, TAKE_ID } from '@test/factories/takes';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton, typeText } from '@test/user-actions';

const SCORE_LABEL = 'Score: 74 out of 100';

async function openReview() {
  const device = createTestDevice();
  storeTake(device, { words: createWords('These are guaranteed returns.') });
  await renderApp(device, `/takes/${TAKE_ID}`);
  return device;
}

/** Starts in the open sheet and returns to Review. */
async function saveGuidelines(buttonName: string, text: string) {
  await pressButton(buttonName);
  await typeText('Your guidelines', text);
  await pressButton('Save');
  await pressButton('Back');
}

async function openReviewWithGuidelines() {
  const device = await openReview();
  await pressButton('Brand check');
  await saveGuidelines('Write guidelines', 'Never promise results.');
  return device;
}

test('acceptance 8: empty guidelines show "Write guidelines" and no score', async () => {
  const device = await openReview();

  await pressButton('Brand check');

  expect(screen.getByRole('button', { name: 'Write guidelines' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Score/)).toBeNull();
  expect(getRequestBodies(device, 'POST', '/brand-check')).toEqual([]);
});

test('the sheet shows the score and each flag with its guideline and rewording', async () => {
  await openReviewWithGuidelines();

  await pressButton('Brand check');

  expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  expect(screen.getByText('“guaranteed returns”')).toBeOnTheScreen();
  expect(screen.getByText('Your guideline: Never promise results.')).toBeOnTheScreen();
  expect(screen.getByText('Try “potential returns”')).toBeOnTheScreen();
});

test('changed guidelines mark the result as stale until it is checked again', async () => {
  await openReviewWithGuidelines();
  await pressButton('Brand check');
  await saveGuidelines('Edit guidelines', 'No swearing.');

  await pressButton('Brand check');
  expect(screen.getByText('Your guidelines changed.')).toBeOnTheScreen();
  await pressButton('Check again');

  expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText('Out of date')).toBeNull();
});

test('a check requested offline runs on reconnect', async () => {
  const device = await openReviewWithGuidelines();
  act(() => device.server.setOnline(false));
  await pressButton('Brand check');
  expect(screen.getByText('The check runs when you’re back online.')).toBeOnTheScreen();

  act(() => device.server.setOnline(true));
  await advanceTime(1000);

  expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
});

test('a failed check can be tried again', async () => {
  const device = await openReviewWithGuidelines();
  device.server.override(
    createRoute('POST', '/brand-check', () => {
      throw new FakeError(503, 'coach_unavailable');
    }),
  );
  await pressButton('Brand check');

  await pressButton('Try again');

  expect(getRequestBodies(device, 'POST', '/brand-check')).toHaveLength(2);
});
