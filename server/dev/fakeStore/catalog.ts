import type { Duration } from 'date-fns';
import type { PricePhase, ProductId } from '../../src/domain/billing/subscription.js';

interface PeriodTerms {
  pricePhase: PricePhase;
  priceMicros: number;
  billingPeriod: string;
  duration: Duration;
}

const MONTH = { billingPeriod: 'P1M', duration: { months: 1 } };

/** The terms of each product's periods. `dev/fakeBilling.ts` in the app advertises the same ones. */
export const CATALOG: Record<ProductId, { standard: PeriodTerms; introOffer: PeriodTerms }> = {
  'sorrel.yearly': {
    standard: {
      pricePhase: 'standard',
      priceMicros: 599_000_000,
      billingPeriod: 'P1Y',
      duration: { years: 1 },
    },
    introOffer: { pricePhase: 'trial', priceMicros: 0, billingPeriod: 'P7D', duration: { days: 7 } },
  },
  'sorrel.monthly': {
    standard: { pricePhase: 'standard', priceMicros: 79_000_000, ...MONTH },
    introOffer: { pricePhase: 'introductory', priceMicros: 39_000_000, ...MONTH },
  },
};
