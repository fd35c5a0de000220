import type { SubscriptionPlan, Suspension } from '../../api/generated';
import { Button, Card, EmptyState, QueryFallback, SkeletonCards } from '../../components';
import { usePurchaseFlow, type PurchaseFlow } from '../../hooks/billing/usePurchases';
import { useSubscription } from '../../hooks/billing/useSubscription';
import { useAccount } from '../../hooks/useAccount';
import { Paywall } from './Paywall';
import { PurchaseStatus } from './PurchaseStatus';
import { useStore } from './stores';
import { SubscribeLayout } from './SubscribeLayout';
import { Heading, HistoryLink } from './SubscribeSections';
import { PlanCard } from './SubscriptionSummary';
import { describeNewPlan } from './planTexts';
import { describeSuspension } from './suspensionTexts';

interface SuspendedPlanProps {
  flow: PurchaseFlow;
  plan: SubscriptionPlan;
  suspension: Suspension;
}

function SuspendedPlan({ flow, plan, suspension }: SuspendedPlanProps) {
  const { member } = useAccount();
  const store = useStore(plan.store);
  const { title, message, actionLabel } = describeSuspension(suspension, plan, store.name);
  return (
    <SubscribeLayout
      flow={flow}
      footer={
        <>
          <PurchaseStatus state={flow.state} />
          <Button label={actionLabel} onPress={store.openManagement} />
        </>
      }
    >
      <Heading title={title} message={message} />
      <PlanCard plan={plan} />
      {member?.hasIntake && <HistoryLink />}
    </SubscribeLayout>
  );
}

function UnverifiedPurchase({ flow, onRetry }: { flow: PurchaseFlow; onRetry: () => void }) {
  return (
    <SubscribeLayout flow={flow} footer={<Button label="Retry" onPress={onRetry} />}>
      <Heading title="Almost there" />
      <Card>
        <EmptyState
          icon="shield-checkmark"
          title="We couldn't confirm your purchase yet"
          message="The store has it, and you won't be charged twice. We'll keep trying."
        />
      </Card>
    </SubscribeLayout>
  );
}

/** Shows offers only once it is known that the member holds no purchase that a second one would duplicate. */
export function SubscribeScreen() {
  const { id, member } = useAccount();
  const query = useSubscription(id);
  const flow = usePurchaseFlow((_, plan) => describeNewPlan(plan));
  const skeleton = <SkeletonCards heights={[96, 72, 72, 170]} />;
  // A cached response can predate the pause or hold that opened this screen.
  const subscription = query.isFetching && !query.isFetchedAfterMount ? undefined : query.data;
  const plan = subscription?.plan;

  if (plan?.suspension) return <SuspendedPlan flow={flow} plan={plan} suspension={plan.suspension} />;
  if (flow.state.name === 'unverified') return <UnverifiedPurchase flow={flow} onRetry={flow.state.retry} />;
  // With a running plan, the account's refetch is about to replace this screen.
  const isPlanRunning = plan && plan.state !== 'expired';
  if (subscription && !isPlanRunning && !flow.isLoading)
    return <Paywall flow={flow} subscription={subscription} />;
  return (
    <SubscribeLayout flow={flow} footer={<PurchaseStatus state={flow.state} />}>
      {query.data ? skeleton : <QueryFallback query={query} skeleton={skeleton} />}
      {query.isError && member?.hasIntake && <HistoryLink />}
    </SubscribeLayout>
  );
}
