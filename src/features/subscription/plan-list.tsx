import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { RADIUS, SPACING } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

import { PLAN_HEIGHT, PlanOption } from './plan-option';
import type { Plan } from './plans';

interface PlanListProps {
  plans: Plan[];
  selectedPlan: Plan;
  disabled: boolean;
  compact: boolean;
  onSelect(plan: Plan): void;
}

export function PlanList({
  plans,
  selectedPlan,
  disabled,
  compact,
  onSelect,
}: PlanListProps): ReactElement {
  const { t } = useTranslation('subscription');

  function selectPlan(plan: Plan): void {
    playSelectionHaptic();
    onSelect(plan);
  }

  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          selected={plan === selectedPlan}
          disabled={disabled}
          compact={compact}
          onSelect={() => selectPlan(plan)}
        />
      ))}
    </View>
  );
}

export function PlanListSkeleton({ compact }: { compact: boolean }): ReactElement {
  const height = compact ? PLAN_HEIGHT.compact : PLAN_HEIGHT.regular;
  return (
    <View style={styles.list}>
      <Skeleton height={height} radius={RADIUS.card} />
      <Skeleton height={height} radius={RADIUS.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
