import type { Store } from '../../api/generated';
import { Banner } from '../../components';
import { useSubscription } from '../../hooks/billing/useSubscription';
import { useAccount } from '../../hooks/useAccount';
import { useStore } from './stores';

function BilledPlanWarning({ store }: { store: Store | null }) {
  const { name, openManagement } = useStore(store);
  return (
    <Banner
      icon="card"
      title="This doesn't cancel your subscription."
      message={`You'll keep being billed until you cancel in ${name}.`}
      action={{ label: 'Manage', onPress: openManagement }}
    />
  );
}

/** For Delete account: a warning for each store that will charge the member again. */
export function BillingWarnings() {
  const { data, error } = useSubscription(useAccount().id);
  if (!data && error) {
    return (
      <Banner
        icon="card"
        title="We couldn't check your subscription."
        message="If you pay through an app store, cancel there too."
      />
    );
  }
  const stores = new Set(data?.billedPlans.map(({ store }) => store));
  return [...stores].map((store) => <BilledPlanWarning key={store ?? 'unknown'} store={store} />);
}
