import { getLocales } from 'expo-localization';

import { i18n } from '@/i18n/i18n';
import { dayjs } from '@/utils/dayjs';

import { formatAmount, type Period, type Plan } from './plans';

const t = i18n.getFixedT(null, 'subscription');

/** "Yearly", "3 months". */
export function getPlanName({ period }: Plan): string {
  return t(`planName.${period.unit}`, { count: period.count });
}

/** "a year", "every 3 months". */
export function getBillingInterval({ period }: Plan): string {
  return t(`interval.${period.unit}`, { count: period.count });
}

/** "1 week free · $8.33 a month", or as much of it as applies. */
export function getPlanDetails({ trial, monthlyAmount, currencyCode }: Plan): string {
  const locale = getLocales()[0].languageTag;
  const details = [
    trial && t('plan.trial', { duration: getDuration(trial) }),
    monthlyAmount &&
      t('plan.perMonth', { price: formatAmount(monthlyAmount, currencyCode, locale) }),
  ];
  return details.filter(Boolean).join(' · ');
}

export function getBuyLabel(plan: Plan): string {
  const values = { price: plan.price, interval: getBillingInterval(plan) };
  return plan.trial ? t('paywall.buyWithTrial', values) : t('paywall.buy', values);
}

export function getRenewalTerms(plan: Plan): string {
  const { price, period, trial } = plan;
  const frequency = t(`frequency.${period.unit}`, { count: period.count });
  return trial
    ? t('paywall.termsWithTrial', { price, frequency, duration: getDuration(trial) })
    : t('paywall.terms', { frequency });
}

export function formatPlanDate(isoDate: string | null): string {
  return dayjs(isoDate).format('MMM D, YYYY');
}

function getDuration({ unit, count }: Period): string {
  return t(`duration.${unit}`, { count });
}
