import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/create-test-device';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

test.each([
  ['Topics, 3', '/settings/topics'],
  ['Experience', '/settings/experience'],
  [/^Brand guidelines/, '/settings/brand-guidelines'],
  ['Daily reminder, Off', '/settings/reminder'],
  [/^Channels, @/, '/settings/channels'],
  ['Subscription, Yearly', '/settings/subscription'],
  ['Passkeys', '/settings/passkeys'],
])('the row %s opens %s', async (name, expectedPath) => {
  const app = await renderApp(createTestDevice(), '/settings');

  await pressButton(name);

  expect(app.getPathname()).toBe(expectedPath);
});

test('Privacy opens the server’s page', async () => {
  const device = createTestDevice();
  await renderApp(device, '/settings');

  await pressButton('Privacy');

  expect(device.services.externalLinks.openPage).toHaveBeenCalledWith(
    'https://api.daytake.test/privacy',
  );
});

test('without a subscription, Topics shows the Paywall', async () => {
  await renderApp(createTestDevice({ isSubscribed: false }), '/settings');

  await pressButton('Topics, 3');

  expect(screen.getByRole('button', { name: /^Buy for/ })).toBeOnTheScreen();
});
