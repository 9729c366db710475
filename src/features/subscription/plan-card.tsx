import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entitlement } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { StatusLabel } from '@/components/status-label';
import { Text } from '@/components/text';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { formatPlanDate, getPlanName } from './plan-text';
import { usePlansQuery } from './subscription-queries';
import { getSubscriptionStatus, type SubscriptionStatus } from './subscription-status';

const APPEARANCES: Record<SubscriptionStatus, { icon: LucideIcon; color: ColorName }> = {
  none: { icon: Lock, color: 'textSecondary' },
  pending: { icon: Clock, color: 'infoText' },
  renewing: { icon: CircleCheck, color: 'success' },
  ending: { icon: CalendarX, color: 'warning' },
  grace_period: { icon: TriangleAlert, color: 'warning' },
  billing_retry: { icon: TriangleAlert, color: 'danger' },
  paused: { icon: CirclePause, color: 'warning' },
  expired: { icon: CalendarX, color: 'textSecondary' },
  revoked: { icon: CalendarX, color: 'textSecondary' },
};

/** Shows no price: a subscriber may be paying an earlier one than the store lists today. */
export function PlanCard({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation('subscription');
  const { data: plans = [] } = usePlansQuery();
  const { productId, renewalProductId, expiresAt, store } = entitlement;
  const status = getSubscriptionStatus(entitlement);
  const plan = plans.find(({ id }) => id === productId);
  const nextPlan = plans.find(({ id }) => id === renewalProductId);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={Sparkles} size={52} />
        <View style={styles.name}>
          <Text variant="heading">
            {plan
              ? t('settings.planTitle', { name: getPlanName(plan) })
              : t('settings.genericPlanTitle')}
          </Text>
          <StatusLabel {...APPEARANCES[status]} label={t(`status.${status}.label`)} />
        </View>
      </View>
      <View style={styles.details}>
        <Text variant="bodyStrong">
          {t(`status.${status}.detail`, { date: formatPlanDate(expiresAt) })}
        </Text>
        {status === 'renewing' && nextPlan && nextPlan !== plan && (
          <Text>{t('settings.planChange', { name: getPlanName(nextPlan) })}</Text>
        )}
        {store && (
          <Text variant="footnote" color="textSecondary">
            {t(`settings.billedBy.${store}`)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1, gap: 2 },
  details: { gap: 2 },
});
