import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import type { ProductId, SubscriptionOverview, SubscriptionPlan } from '../../api/generated';
import { Banner, Icon, ListRow, RowGroup } from '../../components';
import { usePurchaseFlow } from '../../hooks/billing/usePurchases';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../stores/connectivity';
import { GraceBanner } from './GraceBanner';
import { PlanSheet } from './PlanSheet';
import { DeclinedBanner, PurchaseStatus } from './PurchaseStatus';
import { useStore } from './stores';
import { SubscriptionHistory } from './SubscriptionHistory';
import { SubscriptionSummary } from './SubscriptionSummary';
import { describePlanChange } from './planTexts';
import { describeSuspension } from './suspensionTexts';

function ManagementRow({ plan }: { plan: SubscriptionPlan }) {
  const store = useStore(plan.store);
  const suspensionTexts = plan.suspension && describeSuspension(plan.suspension, plan, store.name);
  const subtitle = store.isOtherStore
    ? `Change or cancel it there, or on ${store.device}`
    : 'Cancel, or update your payment';
  return (
    <ListRow
      icon={suspensionTexts?.icon ?? 'storefront'}
      iconTone={suspensionTexts?.tone ?? 'blue'}
      title={suspensionTexts?.actionLabel ?? `Manage in ${store.name}`}
      subtitle={suspensionTexts ? 'You can also cancel there' : subtitle}
      trailing={<Icon name="open-outline" size={18} tone="muted" />}
      onPress={store.openManagement}
    />
  );
}

function SubscriptionActions({ subscription }: { subscription: SubscriptionOverview }) {
  const { plan, isPurchasePending } = subscription;
  const runningPlan = plan?.state === 'expired' ? null : plan;
  const flow = usePurchaseFlow((productId, nextPlan) => describePlanChange(productId, runningPlan, nextPlan));
  const isOffline = useIsOffline();
  const { isOtherStore } = useStore(runningPlan?.store);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isStoreReady = !flow.isBusy && !isOffline;
  // In each of these cases, a purchase would start a second subscription.
  const canPurchase =
    !isOtherStore && !plan?.suspension && !isPurchasePending && flow.state.name !== 'unverified';

  function purchaseProduct(productId: ProductId) {
    setIsSheetVisible(false);
    void flow.purchaseProduct(productId);
  }

  return (
    <>
      <PurchaseStatus state={flow.state} />
      <RowGroup>
        {canPurchase && (
          <ListRow
            icon="swap-horizontal"
            title={runningPlan ? 'Change plan' : 'Choose a plan'}
            subtitle="Yearly or monthly"
            onPress={isStoreReady ? () => setIsSheetVisible(true) : undefined}
          />
        )}
        {plan && <ManagementRow plan={plan} />}
        <ListRow
          icon="refresh"
          iconTone="violet"
          title="Restore purchase"
          subtitle="If you paid and it isn't shown here"
          trailing={
            flow.state.name === 'restoring' ? <ActivityIndicator size={18} aria-label="Restoring" /> : null
          }
          onPress={isStoreReady ? flow.restorePurchase : undefined}
        />
      </RowGroup>
      <PlanSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        plan={runningPlan}
        onPurchase={purchaseProduct}
      />
    </>
  );
}

export function SubscriptionScreen() {
  return (
    <SubscriptionHistory
      memberId={useAccount().id}
      renderHeader={(subscription) => (
        <>
          <GraceBanner />
          {subscription.isPurchaseDeclined && <DeclinedBanner />}
          {subscription.billedPlans.length > 1 && (
            <Banner
              icon="card"
              title="You have more than one subscription."
              message="One is all you need. Cancel the other in its store."
            />
          )}
          <SubscriptionSummary subscription={subscription} />
          <SubscriptionActions subscription={subscription} />
        </>
      )}
    />
  );
}
