import { act, fireEvent, screen } from '@testing-library/react-native';

import { addPost } from '@dev/fake-server/fake-queue';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FAKE_CHANNEL } from '@dev/fake-server/fake-state';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { storeTake, TAKE_ID } from '@test/factories/takes';
import { advanceTime, renderApp } from '@test/render-app';
import { getRequestBodies, pressButton, typeText } from '@test/user-actions';

const SCHEDULE_URL = `/takes/${TAKE_ID}/schedule`;
const QUESTION = 'Is it too late to start investing at 35?';

/** The profile's timezone is New York. The default time is a Wednesday. */
function createDevice(now = '2027-01-13T12:00:00-05:00') {
  jest.useFakeTimers({ now: Date.parse(now) });
  const device = createTestDevice();
  storeTake(device, { question: QUESTION });
  return device;
}

async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(100);
}

async function setOnline(device: TestDevice, isOnline: boolean) {
  act(() => device.server.setOnline(isOnline));
  await advanceTime(1000);
}

test('Confirm with the defaults schedules the question at the suggested time', async () => {
  const device = createDevice();
  const app = await renderApp(device, SCHEDULE_URL);

  await pressButton('Confirm for today, 6:00 PM');

  expect(getRequestBodies(device, 'POST', '/posts')).toEqual([
    {
      id: expect.any(String),
      takeId: TAKE_ID,
      channelIds: [FAKE_CHANNEL.id],
      caption: QUESTION,
      scheduledAt: '2027-01-13T23:00:00.000Z',
      suggested: true,
    },
  ]);
  expect(app.getPathname()).toBe('/queue');
});

describe('without a channel', () => {
  function createDisconnectedDevice() {
    const device = createDevice();
    device.server.state.channel = { ...FAKE_CHANNEL, state: 'disconnected', handle: null };
    return device;
  }

  test('acceptance 9: Confirm is disabled and a link to Channels is shown', async () => {
    const app = await renderApp(createDisconnectedDevice(), SCHEDULE_URL);

    expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
    fireEvent.press(screen.getByRole('link', { name: /^Connect Instagram/ }));
    expect(app.getPathname()).toBe('/settings/channels');
  });

  test('the form survives the trip to Channels', async () => {
    const device = createDisconnectedDevice();
    device.services.externalLinks.openAuthSession.mockResolvedValue('daytake://callback?result=a');
    await renderApp(device, SCHEDULE_URL);
    await typeText('Caption', 'My own words');
    await pressLabel('Friday, January 15');

    await pressLabel(/^Connect Instagram/);
    await pressButton('Connect');
    await pressButton('Back to Schedule');

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('My own words');
    expect(screen.getByRole('button', { name: 'Confirm for Fri 6:00 PM' })).toBeEnabled();
  });
});

test('acceptance 11: a time 5 minutes ahead is refused', async () => {
  const device = createDevice();
  await renderApp(device, SCHEDULE_URL);

  await pressButton(/^Change time/);
  await pressLabel('Hour 12');
  await pressLabel('Minute 05');
  await pressButton('Done');
  expect(screen.getByText('At least 10 minutes ahead')).toBeOnTheScreen();

  await pressButton('Confirm');
  expect(getRequestBodies(device, 'POST', '/posts')).toEqual([]);
});

test('a time that the clock change skips is visibly moved', async () => {
  const device = createDevice('2027-03-13T12:00:00-05:00');
  await renderApp(device, SCHEDULE_URL);

  await pressLabel('Sunday, March 14');
  await pressButton(/^Change time/);
  for (const label of ['AM', 'Hour 2', 'Minute 30']) await pressLabel(label);
  await pressButton('Done');

  expect(screen.getByText(/2:30 AM moved to 3:30 AM/)).toBeOnTheScreen();
  expect(screen.getByText('Confirm for tomorrow, 3:30 AM')).toBeOnTheScreen();
});

test('the suggestion stays 15 minutes ahead while the screen is open', async () => {
  await renderApp(createDevice('2027-01-13T17:44:30-05:00'), SCHEDULE_URL);
  expect(screen.getByText('Confirm for today, 6:00 PM')).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.getByText('Confirm for tomorrow, 6:00 PM')).toBeOnTheScreen();
});

test('when the suggested hour has a post, the picker starts on the next free day', async () => {
  const device = createDevice();
  const scheduledAt = '2027-01-13T23:00:00Z';
  addPost(device.server.state, { takeId: 'other', status: 'scheduled', scheduledAt });

  await renderApp(device, SCHEDULE_URL);

  expect(screen.getByText(/^You already have a post then/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday, January 13, has a post')).not.toBeChecked();
  expect(screen.getByLabelText('Thursday, January 14')).toBeChecked();
});

test('the month offers the days up to the 30-day limit', async () => {
  await renderApp(createDevice(), SCHEDULE_URL);

  await pressButton('Show month');
  await pressButton('Next month');
  await pressLabel('Thursday, February 11');

  expect(screen.getByText('Confirm for Feb 11, 6:00 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saturday, February 13')).toBeDisabled();
});

test('a typed caption survives a restart', async () => {
  const device = createDevice();
  const app = await renderApp(device, SCHEDULE_URL);
  await typeText('Caption', 'My own words 😀');

  app.unmount();
  await renderApp(device, SCHEDULE_URL);

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('My own words 😀');
});

test('Reschedule moves the existing post', async () => {
  const device = createDevice();
  const scheduledAt = '2027-01-14T14:30:00Z';
  const post = addPost(device.server.state, { takeId: TAKE_ID, status: 'scheduled', scheduledAt });
  await renderApp(device, `/takes/${TAKE_ID}/post`);

  await pressButton('Reschedule');
  await pressLabel('Saturday, January 16');
  await pressButton('Confirm for Sat 9:30 AM');

  expect(getRequestBodies(device, 'POST', `/posts/${post.id}/reschedule`)).toEqual([
    { caption: QUESTION, scheduledAt: '2027-01-16T14:30:00.000Z', suggested: false },
  ]);
});

describe('offline', () => {
  async function confirmOffline(device: TestDevice) {
    await renderApp(device, SCHEDULE_URL);
    await setOnline(device, false);
    await typeText('Caption', 'My own words');
    await pressButton(/^Confirm/);
    await advanceTime(1000);
  }

  test('a confirmed post waits for the connection and is then scheduled', async () => {
    const device = createDevice();
    await confirmOffline(device);
    expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();

    await setOnline(device, true);

    expect(screen.getByLabelText(`${QUESTION}, Today, 6:00 PM`)).toBeOnTheScreen();
  });

  test('a post that the server then refuses shows the reason and keeps its caption', async () => {
    const device = createDevice();
    device.server.override(
      createRoute('POST', '/posts', () => Promise.reject(new FakeError(400, 'too_soon'))),
    );
    await confirmOffline(device);

    await setOnline(device, true);
    await pressButton(/^Fix/);

    expect(screen.getByText(/less than 10 minutes away/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('My own words');
  });
});
