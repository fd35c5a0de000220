import type { ProductId } from '../../api/generated';
import type { Offer } from '../../services/billing';

export const PRODUCTS: Record<ProductId, { name: string; period: string; monthCount: number }> = {
  'sorrel.yearly': { name: 'Yearly', period: 'year', monthCount: 12 },
  'sorrel.monthly': { name: 'Monthly', period: 'month', monthCount: 1 },
};

const calculateMonthlyPrice = ({ price, productId }: Offer) => price / PRODUCTS[productId].monthCount;

/** `$599 a year`. */
export function formatBilledPrice({ localizedPrice, productId }: Offer): string {
  return `${localizedPrice} a ${PRODUCTS[productId].period}`;
}

/** `$49.92 a month` for a longer plan. */
export function describeOffer(offer: Offer): string {
  if (PRODUCTS[offer.productId].monthCount === 1) return 'Billed every month';
  const currencyFormat = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: offer.currencyCode,
  });
  return `${currencyFormat.format(calculateMonthlyPrice(offer))} a month`;
}

/** How much less `offer` costs per month than the most expensive of `offers`. */
export function calculateSavingPercent(offer: Offer, offers: Offer[]): number {
  const highestPrice = Math.max(...offers.map(calculateMonthlyPrice));
  return Math.round((1 - calculateMonthlyPrice(offer) / highestPrice) * 100);
}
