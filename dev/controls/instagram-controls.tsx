import type { AxiosInstance } from 'axios';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createHttpClient } from '@/api/http-client';
import { Text } from '@/components/text';
import { loadSession } from '@/features/session/session-storage';
import { useServices } from '@/services/services';

import { API_URL, IS_DEMO } from '../environment';
import { ControlButton, ControlGroup } from './control';

interface Outcome {
  id: string;
  label: string;
}

/** Later than the server's limit of 6 hours. */
const MISSED_LATENESS_MINUTES = 400;

/** Drives the server's Instagram simulator for the signed-in account. */
export function InstagramControls(): ReactElement | null {
  const { transport, secureStore, externalLinks } = useServices();
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  const [message, setMessage] = useState('');

  /** Shows the text that `action` returns, or its error. */
  async function runAction(action: (api: AxiosInstance) => Promise<string>): Promise<void> {
    const session = await loadSession(secureStore);
    if (!session) return setMessage('Sign in first.');
    const api = createHttpClient(transport, session);
    setMessage(await action(api).catch((error: Error) => error.message));
  }

  function makePostDue(minutesLate: number): Promise<void> {
    return runAction(async (api) => {
      await api.post('/dev/instagram/make-due', { minutesLate });
      return 'The next scheduled post is due.';
    });
  }

  function listOutcomes(): Promise<void> {
    return runAction(async (api) => {
      setOutcomes((await api.get<{ outcomes: Outcome[] }>('/dev/instagram/outcome')).data.outcomes);
      return 'Choose what happens to the next post.';
    });
  }

  function selectOutcome({ id, label }: Outcome): Promise<void> {
    setOutcomes([]);
    return runAction(async (api) => {
      await api.post('/dev/instagram/outcome', { outcome: id });
      return `Next post only: ${label}.`;
    });
  }

  if (IS_DEMO) return null;
  return (
    <ControlGroup title="Instagram">
      <ControlButton label="Make next post due" onPress={() => makePostDue(0)} />
      <ControlButton label="Miss its time" onPress={() => makePostDue(MISSED_LATENESS_MINUTES)} />
      <ControlButton
        label="Watch Reels"
        onPress={() => externalLinks.openPage(`${API_URL}/dev/instagram/reels`)}
      />
      <ControlButton label="Set outcome…" selected={outcomes.length > 0} onPress={listOutcomes} />
      <Text role="status" variant="footnote" color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {outcomes.map((outcome) => (
        <ControlButton
          key={outcome.id}
          label={outcome.label}
          onPress={() => selectOutcome(outcome)}
        />
      ))}
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  message: { width: '100%' },
});
