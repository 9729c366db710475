import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';

import { Banner } from './banner';

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Banner icon={CloudOff} message={message ?? t('offline')} />;
}
