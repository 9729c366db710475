import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Prompt } from '@/api/generated/types.gen';
import { createFakeHotPrompt, createFakePrompt } from '@dev/fake-server/fake-prompts';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createCoachRoutes } from '@dev/fake-server/routes/coach-routes';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies } from '@test/user-actions';

const LESSON_1 = 'What is lesson 1?';
const LESSON_2 = 'What is lesson 2?';

/** The server lists `prompts`, and a generation adds `generatedPrompts` to them. */
function createDevice(prompts: Prompt[], generatedPrompts: Prompt[] = []) {
  const device = createTestDevice();
  createCoachRoutes(device.server.state, prompts).forEach((route) => device.server.override(route));
  device.server.override(
    createRoute('POST', '/prompts/generate', () => {
      const slowCount = generatedPrompts.length;
      prompts.push(...generatedPrompts.splice(0));
      return { hotCount: 0, slowCount };
    }),
  );
  return device;
}

async function press(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

async function setOnline(device: TestDevice, isOnline: boolean) {
  act(() => device.server.setOnline(isOnline));
  await advanceTime(500);
}

test('acceptance 3: pulling to refresh shows Hot and Slow prompts, with freshness', async () => {
  await renderApp(
    createDevice([createFakePrompt(3)], [createFakeHotPrompt(1, 3), createFakePrompt(2)]),
  );

  fireEvent(screen.getByTestId('feed-list'), 'refresh');
  await advanceTime(500);

  const hotCard = within(screen.getByLabelText(LESSON_1));
  expect(hotCard.getByText('Hot Take')).toBeOnTheScreen();
  expect(hotCard.getByText('3 h ago')).toBeOnTheScreen();
  expect(within(screen.getByLabelText(LESSON_2)).getByText('Slow Burn')).toBeOnTheScreen();
});

test('acceptance 4: a Hot prompt created 49 h ago is not listed', async () => {
  await renderApp(createDevice([createFakeHotPrompt(1, 49), createFakeHotPrompt(2, 47)]));

  expect(screen.queryByText(LESSON_1)).toBeNull();
  expect(screen.getByText(LESSON_2)).toBeOnTheScreen();
});

test('an offline restart shows the cached prompts without those that have expired', async () => {
  const device = createDevice([createFakeHotPrompt(1, 47), createFakePrompt(2)]);
  const app = await renderApp(device);
  await advanceTime(1000);
  app.unmount();
  device.server.setOnline(false);

  await renderApp(device);
  jest.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  await advanceTime(60_000);

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.queryByText(LESSON_1)).toBeNull();
  expect(screen.getByText(LESSON_2)).toBeOnTheScreen();
});

test('a new subscriber’s Feed fills by itself', async () => {
  await renderApp(createDevice([], [createFakePrompt(1)]));
  await advanceTime(500);

  expect(screen.getByText(LESSON_1)).toBeOnTheScreen();
});

test('a Feed with only saved prompts fills by itself', async () => {
  const savedPrompt: Prompt = { ...createFakePrompt(2), status: 'saved' };

  await renderApp(createDevice([savedPrompt], [createFakePrompt(1)]));
  await advanceTime(500);

  expect(screen.getByText(LESSON_1)).toBeOnTheScreen();
});

test('without topics the Feed links to Topics', async () => {
  const device = createDevice([]);
  device.server.override(createRoute('GET', '/topics', () => []));
  const app = await renderApp(device);

  expect(screen.getByText('No prompts yet, add topics')).toBeOnTheScreen();
  await press('Add topics');

  expect(app.getPathname()).toBe('/settings/topics');
});

test('an empty Hot Takes segment offers Slow Burns', async () => {
  await renderApp(createDevice([createFakePrompt(1)]));
  await press('Hot Takes', 'tab');

  await press('See Slow Burns');

  expect(screen.getByText(LESSON_1)).toBeOnTheScreen();
});

test('Undo restores a dismissed prompt', async () => {
  const device = createDevice([createFakePrompt(1)]);
  await renderApp(device);
  await press('Dismiss');
  expect(screen.queryByText(LESSON_1)).toBeNull();

  await press('Undo');

  expect(screen.getByText(LESSON_1)).toBeOnTheScreen();
  expect(getRequestBodies(device, 'PATCH', `/prompts/${createFakePrompt(1).id}`)).toEqual([
    { status: 'dismissed' },
    { status: 'new' },
  ]);
});

test('a prompt saved offline is in the saved list at once', async () => {
  const device = createDevice([createFakePrompt(1)]);
  await renderApp(device);
  await setOnline(device, false);

  await press('Save for later');
  await press('Saved prompts');

  expect(screen.getByRole('heading', { name: 'Saved for later' })).toBeOnTheScreen();
  expect(screen.getByText(LESSON_1)).toBeOnTheScreen();
});

test('a refresh while offline waits for the connection', async () => {
  const device = createDevice([createFakePrompt(2)], [createFakePrompt(1)]);
  await renderApp(device);
  await setOnline(device, false);
  await press('Refresh prompts');
  expect(screen.getByText(/Waiting for connection/)).toBeOnTheScreen();

  await setOnline(device, true);

  expect(screen.getByText(LESSON_1)).toBeOnTheScreen();
});

test('a failed refresh keeps the cards and offers to try again', async () => {
  const device = createDevice([createFakePrompt(1)]);
  const error = new FakeError(503, 'coach_unavailable');
  device.server.override(createRoute('POST', '/prompts/generate', () => Promise.reject(error)));
  await renderApp(device);

  await press('Refresh prompts');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText(LESSON_1)).toBeOnTheScreen();
});

test('only a card that stays visible for a second is logged as shown', async () => {
  const prompts = [createFakePrompt(1), createFakePrompt(2)];
  const device = createDevice(prompts);
  await renderApp(device);
  const list = screen.getByTestId('feed-list');

  fireEvent(list, 'viewableItemsChanged', {
    viewableItems: [{ item: createFakePrompt(1) }],
    changed: [],
  });
  await advanceTime(500);
  fireEvent(list, 'viewableItemsChanged', {
    viewableItems: [{ item: createFakePrompt(2) }],
    changed: [],
  });
  await advanceTime(1500);

  expect(getRequestBodies(device, 'POST', '/activities')).toEqual([
    {
      activities: [
        expect.objectContaining({ kind: 'prompt_shown', refId: createFakePrompt(2).id }),
      ],
    },
  ]);
});

test('a take recorded offline extends the streak and hides its prompt', async () => {
  const device = createDevice([createFakePrompt(1)]);
  await renderApp(device);
  await setOnline(device, false);
  await press('Record');
  for (let second = 0; second < 8; second++) await advanceTime(1000);
  await press('Stop recording');

  act(() => router.dismissTo('/'));
  await advanceTime(500);

  expect(screen.getByText('6-day streak')).toBeOnTheScreen();
  expect(screen.queryByText(LESSON_1)).toBeNull();
});
