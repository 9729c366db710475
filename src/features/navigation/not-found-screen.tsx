import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useSessionState } from '@/features/session/session-provider';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSessionState();
  const openStartScreen = () => router.replace(session ? '/' : '/sign-in');

  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: openStartScreen }}
      />
    </Screen>
  );
}
