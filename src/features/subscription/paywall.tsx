import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Store from 'lucide-react-native/icons/store';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isApiError } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';
import { AccentGlow } from '@/components/accent-glow';
import { Banner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';
import { goBack } from '@/utils/go-back';
import { useLayoutSize } from '@/utils/use-layout-size';

import { BenefitList } from './benefit-list';
import { PaywallHero } from './paywall-hero';
import { PaywallLinks } from './paywall-links';
import { PlanList, PlanListSkeleton } from './plan-list';
import { getBuyLabel, getRenewalTerms } from './plan-text';
import { PurchaseNoticeBanner } from './purchase-notice-banner';
import { ScheduledPostsNotice } from './scheduled-posts-notice';
import { useEntitlement } from './subscription-provider';
import { usePlansQuery } from './subscription-queries';
import { getSubscriptionStatus, isSuspended, type SubscriptionStatus } from './subscription-status';
import { useManageSubscription } from './use-manage-subscription';
import { usePurchaseFlow, type PurchaseFlow } from './use-purchase-flow';

/** Below this height, rows and gaps are compact. */
const MIN_REGULAR_HEIGHT = 700;
/** Below this height, the hero is one row and the plans come before the benefits. */
const MIN_STACKED_HEIGHT = 560;

/** What the Paywall offers in its current state. */
interface Offer {
  content: ReactElement;
  action: ButtonProps;
  terms?: string;
}

export function Paywall({ inTab }: { inTab: boolean }): ReactElement {
  const { t } = useTranslation();
  const { entitlement } = useEntitlement();
  const status = entitlement ? getSubscriptionStatus(entitlement) : 'none';
  const [{ height }, handleLayout] = useLayoutSize();
  const compact = height > 0 && height < MIN_REGULAR_HEIGHT;
  const isVeryShort = compact && height < MIN_STACKED_HEIGHT;
  const topInset = useSafeAreaInsets().top;
  const flow = usePurchaseFlow();
  const { content, action, terms } = useOffer(status, flow, compact);
  const notice = flow.notice ?? (status === 'pending' ? 'pending' : null);

  const footer = (
    <>
      {notice && <PurchaseNoticeBanner notice={notice} />}
      <Button {...action} />
      {terms ? (
        <Text variant="footnote" color="textSecondary" centered>
          {terms}
        </Text>
      ) : null}
      <PaywallLinks flow={flow} />
    </>
  );

  return (
    <View onLayout={handleLayout} style={[styles.fill, height === 0 && styles.unmeasured]}>
      <Screen
        inTab={inTab}
        backdrop={<AccentGlow />}
        footer={footer}
        contentStyle={[styles.content, compact && styles.compactContent]}>
        <PaywallHero horizontal={isVeryShort} />
        <ScheduledPostsNotice />
        {isVeryShort && content}
        <BenefitList compact={compact} />
        {!isVeryShort && content}
      </Screen>
      {!inTab && (
        <View style={[styles.close, { top: topInset + SPACING.sm }]}>
          <IconButton icon={X} label={t('close')} onPress={goBack} />
        </View>
      )}
    </View>
  );
}

function useOffer(status: SubscriptionStatus, flow: PurchaseFlow, compact: boolean): Offer {
  const { t } = useTranslation(['subscription', 'common']);
  const { data: plans = [], error, isFetching, refetch } = usePlansQuery();
  const isOnline = useIsOnline();
  const manageSubscription = useManageSubscription();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  if (isSuspended(status)) {
    return {
      content: (
        <Banner
          tone="warning"
          icon={CreditCard}
          title={t(`status.${status}.label`)}
          message={t(`problems.${status}.message`)}
        />
      ),
      action: { label: t(`problems.${status}.action`), onPress: manageSubscription },
    };
  }
  if (!isOnline) {
    return {
      content: (
        <Banner
          icon={CloudOff}
          title={t('paywall.offlineTitle')}
          message={t('paywall.offlineMessage')}
        />
      ),
      action: { label: t('common:waitingForConnection'), disabled: true, onPress: refetch },
    };
  }
  if (selectedPlan) {
    const isBuying = flow.activeAction === 'buy';
    return {
      content: (
        <PlanList
          plans={plans}
          selectedPlan={selectedPlan}
          disabled={flow.activeAction !== null}
          compact={compact}
          onSelect={({ id }) => setSelectedPlanId(id)}
        />
      ),
      action: {
        label: isBuying ? t('paywall.buying') : getBuyLabel(selectedPlan),
        loading: isBuying,
        disabled: flow.activeAction === 'restore',
        onPress: () => flow.buy(selectedPlan.id),
      },
      terms: getRenewalTerms(selectedPlan),
    };
  }
  if (error && !isFetching) {
    const message = isApiError(error) ? error.message : t('paywall.storeUnavailableMessage');
    return {
      content: (
        <Banner
          tone="warning"
          icon={Store}
          title={t('paywall.unavailableTitle')}
          message={message}
        />
      ),
      action: { label: t('common:tryAgain'), onPress: refetch },
    };
  }
  return {
    content: <PlanListSkeleton compact={compact} />,
    action: { label: t('paywall.loadingPlans'), disabled: true, onPress: refetch },
    terms: t('paywall.generalTerms'),
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unmeasured: { opacity: 0 },
  content: { gap: SPACING.lg, paddingBottom: 0 },
  compactContent: { gap: SPACING.sm },
  close: { position: 'absolute', right: SCREEN_MARGIN },
});
