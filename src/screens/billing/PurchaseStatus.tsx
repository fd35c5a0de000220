import { Banner, ErrorBanner } from '../../components';
import type { PurchaseState } from '../../hooks/billing/usePurchases';

const FAILURE_TEXTS = {
  purchaseFailed: { title: "That didn't go through.", message: 'Check your payment method.' },
  restoreFailed: { title: "We couldn't reach the store.", message: 'Nothing has changed.' },
  unverified: { title: "We couldn't confirm your purchase yet.", message: "You won't be charged twice." },
};

export function DeclinedBanner() {
  return (
    <Banner
      icon="card"
      title="Your purchase wasn't approved."
      message="You weren't charged, and you can try again."
    />
  );
}

/** Reports the progress or result of a purchase or restore. */
export function PurchaseStatus({ state }: { state: PurchaseState }) {
  switch (state.name) {
    case 'idle':
    case 'restoring':
      return null;
    case 'purchasing':
      return <Banner tone="blue" icon="storefront" message="Waiting for the store…" />;
    case 'verifying':
      return <Banner tone="blue" icon="shield-checkmark" message="Confirming your purchase…" />;
    case 'pending':
      return (
        <Banner icon="time" title="Waiting for approval." message="It starts when the store confirms it." />
      );
    case 'nothingToRestore':
      return (
        <Banner
          title="Nothing to restore."
          message="This phone's store account has no active subscription."
        />
      );
    case 'unchanged':
      return <Banner title="Your plan hasn't changed." message="The store kept the one that you have." />;
    case 'suspended':
      return <Banner title="We found your subscription." message="It needs restarting in the store." />;
    case 'refused':
      return <ErrorBanner error={state.error} />;
    case 'purchaseFailed':
    case 'restoreFailed':
    case 'unverified':
      return (
        <Banner
          tone="error"
          {...FAILURE_TEXTS[state.name]}
          action={{ label: 'Retry', onPress: state.retry }}
        />
      );
  }
}
