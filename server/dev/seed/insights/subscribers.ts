import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import type { StoreSnapshot } from '../../../src/domain/billing/subscription.js';
import { applyStoreAction, createPurchase } from '../../fakeStore/lifecycle.js';
import { drawNumber } from '../history.js';

const SUBSCRIBER_COUNT = 84;
const HISTORY_HOURS = 230 * 24;
/** The chance of cancelling before the first renewal, and before each later one. */
const CANCEL_RATIOS = { first: 0.2, later: 0.11 };

const FIRST_NAMES =
  'Amara Beatriz Carmen Delphine Esther Farah Greta Hannah Inès Jasmine Keiko Leila Mei Naomi Olivia Renée Simone Talia Uma Vera Zoë'.split(
    ' ',
  );
const LAST_NAMES =
  'Adeyemi Bianchi Chen Dubois Evans García Haddad Ito Jensen Müller Novak O’Brien Park'.split(' ');

/** `priceRatio` converts the catalog's USD prices. */
const USD_MARKET = { currencyCode: 'USD', priceRatio: 1 };
const OTHER_MARKETS = [
  { currencyCode: 'GBP', priceRatio: 0.8 },
  { currencyCode: 'EUR', priceRatio: 0.95 },
];

export interface PastSubscriber {
  id: string;
  index: number;
  displayName: string;
  signedUpAt: Date;
  /** The last snapshot of each period, oldest first. Empty for an account that never subscribed. */
  periods: StoreSnapshot[];
}

function localizePrices(period: StoreSnapshot, index: number): StoreSnapshot {
  const { currencyCode, priceRatio } = OTHER_MARKETS[index % 7] ?? USD_MARKET;
  const convertPrice = (priceMicros: number) => Math.round((priceMicros * priceRatio) / 1e6) * 1e6;
  const { priceMicros, renewalPriceMicros } = period;
  return {
    ...period,
    currencyCode,
    priceMicros: convertPrice(priceMicros),
    renewalPriceMicros: renewalPriceMicros && convertPrice(renewalPriceMicros),
    isAcknowledged: true,
  };
}

function simulatePeriods(id: string, index: number, startsAt: Date, now: Date): StoreSnapshot[] {
  const productId = drawNumber('product', index) < 0.3 ? 'sorrel.yearly' : 'sorrel.monthly';
  const periods: StoreSnapshot[] = [];
  let period = createPurchase(id, productId, startsAt, true);
  for (;;) {
    const cancelRatio = periods.length === 0 ? CANCEL_RATIOS.first : CANCEL_RATIOS.later;
    if (drawNumber('cancel', index, periods.length) < cancelRatio)
      return [...periods, applyStoreAction(period, 'cancel', period.periodStartsAt)];
    periods.push(period);
    if (period.expiresAt > now) return periods;
    period = applyStoreAction(period, 'renew', period.expiresAt);
  }
}

/** Newest first. Sign-ups become more frequent towards `now`. */
export function simulateSubscribers(now: Date): PastSubscriber[] {
  return Array.from({ length: SUBSCRIBER_COUNT }, (_, index) => {
    const id = crypto.randomUUID();
    const signedUpAt = subHours(now, 3 + HISTORY_HOURS * (index / SUBSCRIBER_COUNT) ** 1.3);
    const periods = index % 6 === 4 ? [] : simulatePeriods(id, index, addHours(signedUpAt, 1), now);
    return {
      id,
      index,
      signedUpAt,
      displayName: `${FIRST_NAMES[(index * 8) % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
      periods: periods.map((period) => localizePrices(period, index)),
    };
  });
}
