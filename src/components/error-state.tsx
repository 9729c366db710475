import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry(): void;
}

/** Replaces content that failed to load, or that cannot load while offline. */
export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState icon={CloudOff} title={t('waitingForConnection')} message={t('errors.network')} />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title ?? t('errors.title')}
      message={getErrorMessage(error)}
      action={{ label: t('tryAgain'), onPress: onRetry }}
    />
  );
}
