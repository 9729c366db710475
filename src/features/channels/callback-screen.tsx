import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/api-error';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { useShowToast } from '@/components/toast';
import { RADIUS } from '@/theme/tokens';

import { useCompleteConnection } from './channel-queries';

/** Receives the OAuth return link on Android, and wherever that link starts the app. */
export function CallbackScreen(): ReactElement {
  const { t } = useTranslation('channels');
  const { result } = useLocalSearchParams<{ result?: string }>();
  const { mutate: completeConnection } = useCompleteConnection();
  const showToast = useShowToast();

  useEffect(() => {
    if (!result) return openChannels();
    completeConnection(result, {
      onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
      onSettled: openChannels,
    });
  }, [completeConnection, result, showToast]);

  return (
    <Screen header={<ScreenHeader title={t('status.connecting')} />}>
      <Skeleton height={146} radius={RADIUS.card} />
    </Screen>
  );
}

/** Returns to the Channels screen that started the attempt, or opens one. */
function openChannels(): void {
  router.dismissTo('/settings/channels');
}
