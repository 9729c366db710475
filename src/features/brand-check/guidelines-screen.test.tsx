import { act, screen } from '@testing-library/react-native';

import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { createTestDevice } from '@test/create-test-device';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton, typeText } from '@test/user-actions';

const FIELD_LABEL = 'Your guidelines';

async function openEditor(device = createTestDevice()) {
  await renderApp(device, '/settings/brand-guidelines');
  return device;
}

test('a starter rule is appended on its own line and no longer offered', async () => {
  await openEditor();
  await typeText(FIELD_LABEL, 'Smile.');

  await pressButton('No swearing.');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(/^Smile\.\sNo swearing\.$/);
  expect(screen.queryByRole('button', { name: 'No swearing.' })).toBeNull();
});

test('an edit made offline is sent on reconnect', async () => {
  const device = await openEditor();
  act(() => device.server.setOnline(false));
  await typeText(FIELD_LABEL, ' No swearing.\r\nSmile.\0');
  await pressButton('Save');
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();

  act(() => device.server.setOnline(true));
  await advanceTime(1000);

  expect(getRequestBodies(device, 'PUT', '/brand-guidelines')).toEqual([
    { text: 'No swearing.\nSmile.' },
  ]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('text over the limit is kept and not sent', async () => {
  const device = await openEditor();
  await typeText(FIELD_LABEL, 'a'.repeat(5001));

  await pressButton('Save');

  expect(screen.getByText('Use 5,000 characters or fewer.')).toBeOnTheScreen();
  expect(getRequestBodies(device, 'PUT', '/brand-guidelines')).toEqual([]);
});

test('text that the server rejects stays in the field', async () => {
  const device = await openEditor();
  device.server.override(
    createRoute('PUT', '/brand-guidelines', () => {
      throw new FakeError(400, 'invalid');
    }),
  );
  await typeText(FIELD_LABEL, 'No swearing.');

  await pressButton('Save');
  await advanceTime(1000);

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('No swearing.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
