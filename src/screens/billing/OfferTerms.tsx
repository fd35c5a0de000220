import { AppText } from '../../components';
import type { Offer } from '../../services/billing';
import { LIMITS } from '../../utils/limits';
import { describePrices, hasFreeTrial } from './products';
import { useStore } from './stores';

/** The prices, renewal and cancellation terms that the stores require beside a purchase button. */
export function OfferTerms({ offer }: { offer: Offer }) {
  const store = useStore();
  const cancellationText = hasFreeTrial(offer)
    ? `We'll remind you ${LIMITS.TRIAL_NOTICE_DAYS} days before the trial ends. Cancel at least a day before it does, and you won't be charged.`
    : `Cancel any time in ${store.name}.`;
  return (
    <AppText variant="small" tone="muted" align="center">
      {`${describePrices(offer)}. Renews until you cancel. ${cancellationText}`}
    </AppText>
  );
}
