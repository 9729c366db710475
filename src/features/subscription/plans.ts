import type { StoreProduct } from '@/services/billing';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Plan {
  id: string;
  /** The billed amount, formatted by the store. */
  price: string;
  currencyCode: string;
  period: Period;
  /** Null unless the store offers this customer a free trial. */
  trial: Period | null;
  /** Null for a plan of one month or less. */
  monthlyAmount: number | null;
  /** Against the shortest plan, rounded down. Null if the plan saves less than 1%. */
  savingPercent: number | null;
}

const UNIT_BY_DESIGNATOR: Record<string, Period['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};
const MONTHS_BY_UNIT = { day: 12 / 365, week: 12 / 52, month: 1, year: 12 };
/** Keeps floating-point error from rounding an exact 20% down to 19%. */
const ROUNDING_TOLERANCE = 1e-9;

/** Returns the plans of `products`, longest first, without any whose period cannot be stated. */
export function createPlans(products: StoreProduct[]): Plan[] {
  const offers = products
    .flatMap((product) => {
      const period = parsePeriod(product.period);
      return period ? { product, period, monthCount: countMonths(period) } : [];
    })
    .map((offer) => ({ ...offer, monthlyAmount: offer.product.amount / offer.monthCount }))
    .sort((first, second) => second.monthCount - first.monthCount);
  const baselineAmount = offers.at(-1)?.monthlyAmount ?? 0;

  return offers.map(({ product, period, monthCount, monthlyAmount }) => ({
    id: product.id,
    price: product.displayPrice,
    currencyCode: product.currencyCode,
    period,
    trial: product.trialPeriod ? parsePeriod(product.trialPeriod) : null,
    monthlyAmount: monthCount > 1 ? monthlyAmount : null,
    savingPercent: calculateSavingPercent(monthlyAmount, baselineAmount),
  }));
}

/** Parses an ISO 8601 duration. Google Play writes some, such as `P1W3D`, in weeks and days. */
export function parsePeriod(duration: string): Period | null {
  const [, weeks, days] = /^P(\d+)W(\d+)D$/.exec(duration) ?? [];
  if (weeks && days) return { unit: 'day', count: Number(weeks) * 7 + Number(days) };

  const [, digits, designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = UNIT_BY_DESIGNATOR[designator];
  const count = Number(digits);
  if (!unit || count === 0) return null;
  // StoreKit reports a week as seven days.
  return unit === 'day' && count === 7 ? { unit: 'week', count: 1 } : { unit, count };
}

export function formatAmount(amount: number, currencyCode: string, locale: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency: currencyCode }).format(
    amount,
  );
}

function countMonths({ unit, count }: Period): number {
  return MONTHS_BY_UNIT[unit] * count;
}

function calculateSavingPercent(monthlyAmount: number, baselineAmount: number): number | null {
  const percent = Math.floor(100 * (1 - monthlyAmount / baselineAmount) + ROUNDING_TOLERANCE);
  return percent >= 1 ? percent : null;
}
