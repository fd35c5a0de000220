import type { ProductId } from '../../api/generated';
import type { IntroPhase, Offer } from '../../services/billing';

const MICROS_PER_UNIT = 1_000_000;
const UNIT_NAMES: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

export const PRODUCTS: Record<ProductId, { name: string; period: string; monthCount: number }> = {
  'sorrel.yearly': { name: 'Yearly', period: 'year', monthCount: 12 },
  'sorrel.monthly': { name: 'Monthly', period: 'month', monthCount: 1 },
};

const calculateMonthlyPrice = ({ price, productId }: Offer) => price / PRODUCTS[productId].monthCount;

/** `billingPeriod` is an ISO 8601 duration with one unit. */
function parsePeriod(billingPeriod: string) {
  return { count: Number(billingPeriod.slice(1, -1)), unit: UNIT_NAMES[billingPeriod.slice(-1)] };
}

/** `7 days` for `P7D`, or `3 months` for `P1M` with a `periodCount` of 3. */
function formatDuration(billingPeriod: string, periodCount = 1): string {
  const { count, unit } = parsePeriod(billingPeriod);
  const totalCount = count * periodCount;
  return `${totalCount} ${unit}${totalCount === 1 ? '' : 's'}`;
}

/** `$79 a month`, or `$199 for 3 months`. */
export function formatPeriodPrice(priceText: string, billingPeriod: string): string {
  const { count, unit } = parsePeriod(billingPeriod);
  return count === 1 ? `${priceText} a ${unit}` : `${priceText} for ${formatDuration(billingPeriod)}`;
}

/** `$599`, or `$49.92`. */
function formatMoney(amount: number, currency: string): string {
  const fractionOptions = Number.isInteger(amount) && { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return new Intl.NumberFormat(undefined, { style: 'currency', currency, ...fractionOptions }).format(amount);
}

export function formatMicros(priceMicros: number, currencyCode: string): string {
  return formatMoney(priceMicros / MICROS_PER_UNIT, currencyCode);
}

/** `$599 a year`. */
export function formatBilledPrice({ localizedPrice, productId }: Offer): string {
  return `${localizedPrice} a ${PRODUCTS[productId].period}`;
}

/** `7 days free`, `$39 for 1 month`, or `$39 a month for 3 months`. */
function describeIntroPhase({ price, localizedPrice, billingPeriod, periodCount }: IntroPhase): string {
  const duration = formatDuration(billingPeriod, periodCount);
  if (price === 0) return `${duration} free`;
  const charge = periodCount === 1 ? localizedPrice : formatPeriodPrice(localizedPrice, billingPeriod);
  return `${charge} for ${duration}`;
}

/** Every price in order: `7 days free, then $599 a year`. */
export function describePrices(offer: Offer): string {
  return [...offer.introPhases.map(describeIntroPhase), formatBilledPrice(offer)].join(', then ');
}

export const hasFreeTrial = ({ introPhases }: Offer) => introPhases[0]?.price === 0;

/** The label of the button that buys `offer`. */
export function describeCheckout(offer: Offer): string {
  const [firstPhase] = offer.introPhases;
  if (!firstPhase) return `Subscribe for ${formatBilledPrice(offer)}`;
  return hasFreeTrial(offer) ? 'Start my free trial' : `Subscribe for ${firstPhase.localizedPrice} today`;
}

/** The introductory terms, or else `$49.92 a month` for a longer plan. */
export function describeOffer(offer: Offer): string {
  if (offer.introPhases.length > 0) {
    return [...offer.introPhases.map(describeIntroPhase), offer.localizedPrice].join(', then ');
  }
  if (PRODUCTS[offer.productId].monthCount === 1) return 'Billed every month';
  return `${formatMoney(calculateMonthlyPrice(offer), offer.currencyCode)} a month`;
}

/** How much less `offer` costs per month than the most expensive of `offers`. */
export function calculateSavingPercent(offer: Offer, offers: Offer[]): number {
  const highestPrice = Math.max(...offers.map(calculateMonthlyPrice));
  return Math.round((1 - calculateMonthlyPrice(offer) / highestPrice) * 100);
}
