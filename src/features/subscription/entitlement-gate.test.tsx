import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState, type PropsWithChildren } from 'react';
import { Button, TextInput } from 'react-native';

import { useConnectivityTracking } from '@/api/connectivity';
import { useWriteQueue } from '@/api/use-api';
import { ToastProvider } from '@/components/toast';
import { AccountProvider } from '@/features/session/account-provider';
import { SessionProvider } from '@/features/session/session-provider';
import { ServicesContext } from '@/services/services';
import { createRoute, FakeError } from '@dev/fake-server/fake-route';
import { FAKE_SESSION } from '@dev/fake-server/fake-state';
import { createTestDevice, type TestDevice } from '@test/create-test-device';
import { FAKE_PURCHASE_ID } from '@test/fakes/billing';
import { advanceTime, renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

import { EntitlementGate, usePaywallDeferral } from './entitlement-gate';
import { SubscriptionProvider } from './subscription-provider';

const HOUR_MS = 60 * 60 * 1000;
const BUY_LABEL = 'Buy for $99.99 a year';
const OFFLINE_TITLE = 'Connect to continue';

function Editor() {
  const writeQueue = useWriteQueue();
  const [isRecording, setIsRecording] = useState(false);
  usePaywallDeferral(isRecording);
  const saveNote = () =>
    writeQueue.enqueue({ method: 'PUT', url: '/note', label: 'Note', queryKeys: [] });
  return (
    <>
      <NoteField />
      <Button title="Save" onPress={saveNote} />
      <Button title="Toggle recording" onPress={() => setIsRecording(!isRecording)} />
    </>
  );
}

function NoteField() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Note" value={text} onChangeText={setText} />;
}

function GatedEditor() {
  useConnectivityTracking();
  return (
    <AccountProvider session={FAKE_SESSION}>
      <SubscriptionProvider>
        <EntitlementGate inTab={false}>
          <Editor />
        </EntitlementGate>
      </SubscriptionProvider>
    </AccountProvider>
  );
}

async function renderEditor(device: TestDevice, nowMs?: number) {
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={device.services}>
        <SessionProvider>
          <ToastProvider>{children}</ToastProvider>
        </SessionProvider>
      </ServicesContext>
    );
  }
  const app = renderRouter({ index: GatedEditor }, { wrapper: Wrapper });
  if (nowMs) jest.setSystemTime(nowMs);
  await advanceTime(1000);
  return app;
}

/** Returns a device whose server refuses to save notes without a subscription. */
function createEditorDevice() {
  const device = createTestDevice();
  const saveNote = jest.fn();
  device.server.override(
    createRoute('PUT', '/note', () => {
      if (!device.server.state.isSubscribed) throw new FakeError(403, 'subscription_required');
      saveNote();
    }),
  );
  return { device, saveNote };
}

/** Confirms the plan online, then returns a function that restarts the app offline. */
async function prepareOfflineRestart() {
  const device = createTestDevice();
  let app = await renderEditor(device);
  const confirmedAtMs = Date.now();
  act(() => device.server.setOnline(false));
  return async (wallHours: number, uptimeHours: number) => {
    app.unmount();
    device.services.billing.getUptimeMs.mockReturnValue(uptimeHours * HOUR_MS);
    app = await renderEditor(device, confirmedAtMs + wallHours * HOUR_MS);
  };
}

test('acceptance 2: without a subscription the Feed tab shows the Paywall and loads no prompts', async () => {
  const device = createTestDevice({ isSubscribed: false });
  await renderApp(device, '/settings');

  fireEvent.press(screen.getByRole('tab', { name: 'Feed' }));
  await advanceTime(100);

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  expect(device.server.requests.filter(({ path }) => path.startsWith('/prompts'))).toEqual([]);
});

test.each(['/record', '/takes/1', '/settings/brand-guidelines'])(
  'the deep link %s shows the Paywall',
  async (url) => {
    await renderApp(createTestDevice({ isSubscribed: false }), url);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  },
);

test('a purchase that the server never heard of unlocks the next launch without a charge', async () => {
  const device = createTestDevice({ isSubscribed: false });
  const { billing } = device.services;
  billing.getUnfinishedPurchaseIds.mockResolvedValue([FAKE_PURCHASE_ID]);

  await renderEditor(device);
  await advanceTime(2000);

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  expect(billing.finishPurchase).toHaveBeenCalledWith(FAKE_PURCHASE_ID);
  expect(billing.purchaseProduct).not.toHaveBeenCalled();
});

test('a 403 shows the Paywall, and typed text is there after the purchase', async () => {
  const { device } = createEditorDevice();
  await renderEditor(device);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Half a thought');

  device.server.state.isSubscribed = false;
  await pressButton('Save');
  expect(screen.queryByLabelText('Note')).toBeNull();
  await pressButton(BUY_LABEL);
  await advanceTime(3000);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

test('a write that was refused for lack of a plan is sent once after the purchase', async () => {
  const { device, saveNote } = createEditorDevice();
  await renderEditor(device);
  device.server.state.isSubscribed = false;
  await pressButton('Save');

  await pressButton(BUY_LABEL);
  await advanceTime(3000);

  expect(saveNote).toHaveBeenCalledTimes(1);
});

test('the Paywall waits for a recording to end', async () => {
  const { device } = createEditorDevice();
  await renderEditor(device);
  await pressButton('Toggle recording');

  device.server.state.isSubscribed = false;
  await pressButton('Save');
  expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  await pressButton('Toggle recording');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
});

test('a cached entitlement counts offline for 23 h and not for 25 h', async () => {
  const restartOffline = await prepareOfflineRestart();

  await restartOffline(23, 23);
  expect(screen.getByLabelText('Note')).toBeOnTheScreen();

  await restartOffline(25, 25);
  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('turning the clock back and restarting the phone does not revive the cache', async () => {
  const restartOffline = await prepareOfflineRestart();
  await restartOffline(25, 25);

  await restartOffline(1, 0.1);

  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('a clock change while online asks the server instead of locking the app', async () => {
  await renderEditor(createTestDevice());

  jest.setSystemTime(Date.now() - 48 * HOUR_MS);
  await advanceTime(70_000);

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});
