import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';

import type { Recorder } from './use-recorder';

/** Asks before Close or Android's Back drops a recording in progress. */
export function DiscardGuard({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('recorder');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRecording = recorder.state.phase === 'recording';

  usePreventRemove(isRecording, ({ data: { action } }) => {
    // A saved take replaces the Recorder with Review.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardAndLeave(): void {
    recorder.stop('discard');
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={isRecording && blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('keepRecording')}
      onConfirm={discardAndLeave}
      onClose={() => setBlockedAction(null)}
    />
  );
}
