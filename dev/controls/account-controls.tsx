import { useEffect, useState, type ReactElement } from 'react';

import type { Session } from '@/api/generated/types.gen';
import { usePublicApi } from '@/api/use-api';
import { Text } from '@/components/text';
import { saveSession } from '@/features/session/session-storage';
import { useServices } from '@/services/services';

import { IS_DEMO } from '../environment';
import { ControlButton, ControlGroup } from './control';
import { FAKE_CODE } from '../fake-server/routes/account-routes';

const INBOX_POLL_INTERVAL_MS = 2000;

export function AccountControls(): ReactElement {
  if (IS_DEMO) {
    return (
      <ControlGroup title="Sign-in">
        <Text selectable>Use any address, with the code {FAKE_CODE}.</Text>
      </ControlGroup>
    );
  }
  return (
    <>
      <TestLogins />
      <LastEmail />
    </>
  );
}

function TestLogins(): ReactElement {
  const api = usePublicApi();
  const { secureStore } = useServices();

  async function signIn(name: string): Promise<void> {
    const email = `${name}@daytake.test`;
    const { data: session } = await api.post<Session>('/dev/sign-in/test-login', { email });
    await saveSession(secureStore, session);
    location.assign('/');
  }

  return (
    <ControlGroup title="Test login">
      <ControlButton label="Subscriber" onPress={() => signIn('mara')} />
      <ControlButton label="Not subscribed" onPress={() => signIn('free')} />
      <ControlButton label="New account" onPress={() => signIn(`creator-${Date.now()}`)} />
    </ControlGroup>
  );
}

function LastEmail(): ReactElement {
  const api = usePublicApi();
  const [email, setEmail] = useState<{ to: string; subject: string }>();

  useEffect(() => {
    // A failed poll, as while offline, keeps the previous email on screen.
    const pollInbox = () =>
      api.get('/dev/sign-in/last-email').then(
        ({ data }) => setEmail(data),
        () => undefined,
      );
    const timer = setInterval(pollInbox, INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api]);

  return (
    <ControlGroup title="Last email">
      <Text selectable>{email ? `${email.subject}\nto ${email.to}` : 'None yet'}</Text>
    </ControlGroup>
  );
}
