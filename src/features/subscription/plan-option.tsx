import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/check-mark';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { getBillingInterval, getPlanDetails, getPlanName } from './plan-text';
import type { Plan } from './plans';

export const PLAN_HEIGHT = { regular: 64, compact: 54 };

interface PlanOptionProps {
  plan: Plan;
  selected: boolean;
  disabled: boolean;
  compact: boolean;
  onSelect(): void;
}

export function PlanOption({
  plan,
  selected,
  disabled,
  compact,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation('subscription');
  const colors = useColors();
  const name = getPlanName(plan);
  const interval = getBillingInterval(plan);
  const details = getPlanDetails(plan);
  const saving = plan.savingPercent && t('plan.saving', { percent: plan.savingPercent });

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={[name, `${plan.price} ${interval}`, details, saving].filter(Boolean).join(', ')}
      disabled={disabled}
      pressedScale={0.98}
      onPress={onSelect}
      style={[
        styles.option,
        compact && styles.compactOption,
        { backgroundColor: colors.surface, borderColor: selected ? colors.accent : colors.surface },
      ]}>
      <CheckMark checked={selected} />
      <View style={styles.description}>
        <View style={styles.nameRow}>
          <Text variant="headline">{name}</Text>
          {saving ? (
            <View
              style={[
                styles.badge,
                { backgroundColor: selected ? colors.accent : colors.accentSurface },
              ]}>
              <Text
                variant="caption"
                color={selected ? 'onAccent' : 'accentText'}
                style={styles.badgeText}>
                {saving}
              </Text>
            </View>
          ) : null}
        </View>
        {details ? (
          <Text variant="footnote" color="textSecondary">
            {details}
          </Text>
        ) : null}
      </View>
      <View style={styles.price}>
        <Text variant="headline">{plan.price}</Text>
        <Text variant="footnote" color="textSecondary">
          {interval}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_HEIGHT.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  compactOption: {
    minHeight: PLAN_HEIGHT.compact,
    gap: SPACING.sm,
    paddingHorizontal: 10,
    borderRadius: RADIUS.button,
  },
  description: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.pill },
  badgeText: { textTransform: 'uppercase' },
  price: { alignItems: 'flex-end' },
});
