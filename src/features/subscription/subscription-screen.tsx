import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Entitlement } from '@/api/generated/types.gen';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { OfflineBanner } from '@/components/offline-banner';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useShowToast } from '@/components/toast';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { PlanCard } from './plan-card';
import { PurchaseNoticeBanner } from './purchase-notice-banner';
import { ScheduledPostsNotice } from './scheduled-posts-notice';
import { useEntitlement } from './subscription-provider';
import { getSubscriptionStatus, hasEnded, isSuspended } from './subscription-status';
import { useManageSubscription } from './use-manage-subscription';
import { usePurchaseFlow } from './use-purchase-flow';

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation('subscription');
  const { entitlement, access, error, refetch } = useEntitlement();

  if (entitlement) return <SubscriptionDetails entitlement={entitlement} />;
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      {access === 'checking' ? (
        <Skeleton height={140} radius={RADIUS.card} />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

function SubscriptionDetails({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation('subscription');
  const colors = useColors();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const manageSubscription = useManageSubscription();
  const flow = usePurchaseFlow(() => showToast({ message: t('settings.restored') }));
  const status = getSubscriptionStatus(entitlement);
  const problem = status === 'grace_period' || isSuspended(status) ? status : null;
  const isRestoring = flow.activeAction !== null;

  function renderAction(): ReactElement | null {
    if (problem)
      return <Button label={t(`problems.${problem}.action`)} onPress={manageSubscription} />;
    if (status !== 'none' && !hasEnded(status)) return null;
    return <Button label={t('settings.seePlans')} onPress={() => router.dismissTo('/')} />;
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />} footer={renderAction()}>
      <OfflineBanner message={t('settings.offline')} />
      <PlanCard entitlement={entitlement} />
      {problem && (
        <Banner tone="warning" icon={CreditCard} message={t(`problems.${problem}.message`)} />
      )}
      {!entitlement.active && <ScheduledPostsNotice />}
      <ListGroup>
        {status !== 'none' && (
          <ListRow
            icon={CreditCard}
            label={t('settings.manage')}
            trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
            onPress={manageSubscription}
          />
        )}
        <ListRow
          icon={RotateCcw}
          label={t('settings.restore')}
          disabled={isRestoring || !isOnline}
          trailing={isRestoring ? <ActivityIndicator color={colors.textSecondary} /> : null}
          onPress={flow.restore}
        />
      </ListGroup>
      {flow.notice && <PurchaseNoticeBanner notice={flow.notice} />}
      {entitlement.active && (
        <Text variant="footnote" color="textSecondary" style={styles.policy}>
          {t('settings.lapsePolicy')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  policy: { paddingHorizontal: SPACING.lg },
});
