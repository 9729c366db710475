import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';

import { useEntitlement } from './subscription-provider';

/** Shown while it is unknown whether the account has a plan. A subscriber sees no sales pitch. */
export function AccessCheck({ inTab }: { inTab: boolean }): ReactElement {
  const { t } = useTranslation('subscription');
  const { access, error, refetch } = useEntitlement();
  const isOnline = useIsOnline();

  if (access === 'checking') {
    return (
      <Screen inTab={inTab} scrollable={false} contentStyle={styles.centered}>
        <Logo />
      </Screen>
    );
  }
  return (
    <Screen inTab={inTab} header={!inTab && <ScreenHeader />}>
      {isOnline ? (
        <ErrorState title={t('check.errorTitle')} error={error} onRetry={refetch} />
      ) : (
        <EmptyState
          icon={CloudOff}
          title={t('check.offlineTitle')}
          message={t('check.offlineMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
