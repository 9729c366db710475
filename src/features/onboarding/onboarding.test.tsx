import { fireEvent, screen } from '@testing-library/react-native';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { renderApp } from '@test/render-app';
import { getRequestBodies, pressButton, typeText } from '@test/user-actions';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice({ isOnboarded: false, isSubscribed: false });
});

async function openTopicsStep() {
  await renderApp(device);
  await typeText('Name', ' Mara ');
  await typeText('Niche', 'Personal finance');
  await pressButton('Continue');
}

test('a one-character niche blocks the first step', async () => {
  await renderApp(device);

  await typeText('Name', 'Mara');
  await typeText('Niche', 'x');
  await pressButton('Continue');

  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a topic that differs only in case and spaces is refused with a message', async () => {
  await openTopicsStep();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Budgeting' }));

  await typeText('Add topic', ' budgeting ');
  await pressButton('Add');

  expect(screen.getByText('“Budgeting” is already one of your topics.')).toBeOnTheScreen();
});

test('a topic that was typed but not added is saved too', async () => {
  await openTopicsStep();

  await typeText('Add topic', 'Freelance pricing');
  await pressButton('Continue with 1 topic');
  await pressButton('Finish');

  expect(getRequestBodies(device, 'POST', '/profile')).toEqual([
    {
      displayName: 'Mara',
      niche: 'Personal finance',
      topics: [{ label: 'Freelance pricing', source: 'custom' }],
      experienceNotes: '',
      timezone: 'America/New_York',
    },
  ]);
});

test('going back keeps every answer', async () => {
  await openTopicsStep();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Taxes' }));
  await pressButton('Continue with 1 topic');
  await typeText('Experience', 'Six years of freelancing');

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Continue');
  await pressButton('Continue with 1 topic');

  expect(screen.getByLabelText('Experience')).toHaveDisplayValue('Six years of freelancing');
});

test('a failed save keeps the notes and offers another attempt', async () => {
  device.server.override(
    createRoute('POST', '/profile', () => Promise.reject(new FakeError(0, 'network'))),
  );
  await openTopicsStep();
  await pressButton('Continue without topics');

  await typeText('Experience', 'Six years of freelancing');
  await pressButton('Finish');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Experience')).toHaveDisplayValue('Six years of freelancing');
});
