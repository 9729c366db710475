import { createFakeProducts } from '@dev/fake-server/fake-products';

import { getBuyLabel, getPlanDetails, getPlanName, getRenewalTerms } from './plan-text';
import { createPlans, formatAmount, parsePeriod } from './plans';

function createProduct(period: string, amount: number) {
  return { id: period, period, amount, currencyCode: 'USD', displayPrice: `$${amount}` };
}

test.each([
  ['USD', '$8.33 a month', 44],
  ['EUR', '€9.17 a month', 46],
  ['JPY', '¥1,250 a month', 43],
  ['INR', '₹666.58 a month', 48],
] as const)(
  'a yearly plan in %s costs %s and saves %i%%',
  (currency, expectedDetails, expectedSaving) => {
    const [yearlyPlan] = createPlans(createFakeProducts({ currency }));

    expect(getPlanDetails(yearlyPlan!)).toBe(expectedDetails);
    expect(yearlyPlan?.savingPercent).toBe(expectedSaving);
  },
);

test('an amount is written in the given locale', () => {
  expect(formatAmount(1234.5, 'EUR', 'de-DE')).toBe('1.234,50\u00a0€');
});

test('three plans are listed longest first, each compared with the shortest', () => {
  const plans = createPlans(createFakeProducts({ planCount: 3 }));

  expect(plans.map((plan) => [getPlanName(plan), plan.savingPercent])).toEqual([
    ['Yearly', 44],
    ['3 months', 22],
    ['Monthly', null],
  ]);
});

test('a single plan claims no saving', () => {
  expect(createPlans([createProduct('P1Y', 99.99)])[0]?.savingPercent).toBeNull();
});

test('a longer plan that costs more per month claims no saving', () => {
  const [yearlyPlan] = createPlans([createProduct('P1M', 5), createProduct('P1Y', 61)]);

  expect(yearlyPlan?.savingPercent).toBeNull();
});

test.each([
  [96, 20],
  [96.01, 19],
])('a yearly price of %d against 10 a month saves %i%%', (amount, expectedSaving) => {
  const [yearlyPlan] = createPlans([createProduct('P1M', 10), createProduct('P1Y', amount)]);

  expect(yearlyPlan?.savingPercent).toBe(expectedSaving);
});

test('a plan of a month or less has no per-month figure', () => {
  const plans = createPlans([createProduct('P1M', 10), createProduct('P1W', 4)]);

  expect(plans.map(getPlanDetails)).toEqual(['', '']);
});

test('the Buy label and the terms state the billed amount after a trial', () => {
  const [yearlyPlan] = createPlans(createFakeProducts({ hasTrial: true }));

  expect(getBuyLabel(yearlyPlan!)).toBe('Try free, then $99.99 a year');
  expect(getRenewalTerms(yearlyPlan!)).toMatch(/^Free for 1 week, then \$99\.99\. Renews yearly/);
});

test('no text mentions a trial that the store does not offer', () => {
  const texts = createPlans(createFakeProducts()).flatMap((plan) => [
    getBuyLabel(plan),
    getRenewalTerms(plan),
    getPlanDetails(plan),
  ]);

  expect(texts.join()).not.toMatch(/free/i);
});

test.each([
  ['P3M', { unit: 'month', count: 3 }],
  ['P7D', { unit: 'week', count: 1 }],
  ['P4W2D', { unit: 'day', count: 30 }],
  ['P0D', null],
  ['yearly', null],
])('the period %s is parsed as %j', (duration, expectedPeriod) => {
  expect(parsePeriod(duration)).toEqual(expectedPeriod);
});
