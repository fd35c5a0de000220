import { Banner } from '../../components';
import { useSubscription } from '../../hooks/billing/useSubscription';
import { useAccount } from '../../hooks/useAccount';
import { formatShortDate } from '../../utils/dates';
import { useStore } from './stores';

function PaymentDueBanner({ accessEndsAt }: { accessEndsAt: string }) {
  const plan = useSubscription(useAccount().id).data?.plan;
  const { openManagement } = useStore(plan?.store);
  return (
    <Banner
      icon="card"
      title="Your payment is due."
      message={`Fix it by ${formatShortDate(accessEndsAt)} to keep your access.`}
      action={plan ? { label: 'Update', onPress: openManagement } : undefined}
    />
  );
}

/** Renders and requests nothing unless the subscription is in its grace period. */
export function GraceBanner() {
  const entitlement = useAccount().member?.entitlement;
  return entitlement?.state === 'grace' ? <PaymentDueBanner accessEndsAt={entitlement.accessEndsAt} /> : null;
}
