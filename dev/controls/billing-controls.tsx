import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { createHttpClient } from '@/api/http-client';
import { Text } from '@/components/text';
import { loadSession } from '@/features/session/session-storage';
import { useServices } from '@/services/services';

import { IS_DEMO } from '../environment';
import { ControlButton, ControlGroup, SettingControl } from './control';
import {
  currencySetting,
  devicePurchaseSetting,
  planCountSetting,
  purchaseOutcomeSetting,
  purchaseUpdateSetting,
  storeAvailableSetting,
  storeNameSetting,
  trialSetting,
} from '../stand-ins/billing';

const EVENTS_BY_LABEL = {
  Approve: 'approve',
  Decline: 'decline',
  Renew: 'renew',
  'Turn off renewal': 'cancel',
  'Fail renewal': 'fail_renewal',
  'End grace period': 'end_grace_period',
  Expire: 'expire',
  Refund: 'refund',
  'Change plan': 'change_plan',
};

export function BillingControls(): ReactElement {
  return (
    <>
      <SettingControl
        title="Purchase outcome"
        setting={purchaseOutcomeSetting}
        options={{ Succeed: 'succeed', Cancel: 'cancel', Fail: 'fail', Pending: 'pending' }}
      />
      <SettingControl
        title="Store"
        setting={storeNameSetting}
        options={{ 'Google Play': 'play_store', 'App Store': 'app_store' }}
      />
      <SettingControl
        title="Store connection"
        setting={storeAvailableSetting}
        options={{ Available: true, Unavailable: false }}
      />
      <SettingControl
        title="Currency (on reload)"
        setting={currencySetting}
        options={{ USD: 'USD', EUR: 'EUR', JPY: 'JPY', INR: 'INR' }}
      />
      <SettingControl
        title="Plans (on reload)"
        setting={planCountSetting}
        options={{ One: 1, Two: 2, Three: 3 }}
      />
      <SettingControl
        title="Trial (on reload)"
        setting={trialSetting}
        options={{ None: false, 'One week': true }}
      />
      {!IS_DEMO && <SubscriptionEventControls />}
    </>
  );
}

function SubscriptionEventControls(): ReactElement {
  const { transport, secureStore } = useServices();
  const [errorMessage, setErrorMessage] = useState('');

  async function sendEvent(event: string): Promise<void> {
    try {
      const session = (await loadSession(secureStore)) ?? undefined;
      await createHttpClient(transport, session).post('/dev/stores/events', { event });
      purchaseUpdateSetting.set(purchaseUpdateSetting.get() + 1);
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ControlGroup title="Subscription event">
      {Object.entries(EVENTS_BY_LABEL).map(([label, event]) => (
        <ControlButton key={event} label={label} onPress={() => sendEvent(event)} />
      ))}
      <ControlButton label="New store account" onPress={() => devicePurchaseSetting.set(null)} />
      {errorMessage ? (
        <Text variant="footnote" color="danger">
          {errorMessage}
        </Text>
      ) : null}
    </ControlGroup>
  );
}
