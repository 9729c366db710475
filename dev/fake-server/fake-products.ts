import type { StoreProduct } from '@/services/billing';

/** Prices of a year, three months and a month. */
const PRICES = {
  USD: [99.99, 34.99, 14.99],
  EUR: [109.99, 39.99, 16.99],
  JPY: [15000, 5400, 2200],
  INR: [7999, 2999, 1299],
} as const;

export type Currency = keyof typeof PRICES;
export type PlanCount = 1 | 2 | 3;

interface CatalogOptions {
  currency?: Currency;
  planCount?: PlanCount;
  hasTrial?: boolean;
}

export function createFakeProducts({
  currency = 'USD',
  planCount = 2,
  hasTrial,
}: CatalogOptions = {}): StoreProduct[] {
  const amounts = PRICES[currency];
  const priceFormat = new Intl.NumberFormat(undefined, { style: 'currency', currency });

  function createProduct(id: string, period: string, amount: number): StoreProduct {
    return { id, period, amount, currencyCode: currency, displayPrice: priceFormat.format(amount) };
  }

  const products = [
    createProduct('daytake.monthly', 'P1M', amounts[2]),
    {
      ...createProduct('daytake.yearly', 'P1Y', amounts[0]),
      ...(hasTrial && { trialPeriod: 'P1W' }),
    },
    createProduct('daytake.quarterly', 'P3M', amounts[1]),
  ];
  return products.slice(0, planCount);
}
