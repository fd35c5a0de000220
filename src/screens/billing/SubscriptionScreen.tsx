import { openURL } from 'expo-linking';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import type { ProductId, SubscriptionPlan } from '../../api/generated';
import { Icon, ListRow, RowGroup } from '../../components';
import { usePurchaseFlow } from '../../hooks/billing/usePurchases';
import { useAccount } from '../../hooks/useAccount';
import { STORE_MANAGEMENT_URL } from '../../services/billing';
import { useIsOffline } from '../../stores/connectivity';
import { GraceBanner } from './GraceBanner';
import { PlanSheet } from './PlanSheet';
import { PurchaseStatus } from './PurchaseStatus';
import { SubscriptionHistory } from './SubscriptionHistory';
import { SubscriptionSummary } from './SubscriptionSummary';

function SubscriptionActions({ plan }: { plan: SubscriptionPlan | null }) {
  const flow = usePurchaseFlow('Your plan is updated');
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const runningPlan = plan?.state === 'expired' ? null : plan;
  const isStoreReady = !flow.isBusy && !isOffline;

  function purchaseProduct(productId: ProductId) {
    setIsSheetVisible(false);
    void flow.purchaseProduct(productId);
  }

  return (
    <>
      <PurchaseStatus state={flow.state} />
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          title={runningPlan ? 'Change plan' : 'Choose a plan'}
          subtitle="Yearly or monthly"
          onPress={isStoreReady ? () => setIsSheetVisible(true) : undefined}
        />
        {plan && (
          <ListRow
            icon="storefront"
            iconTone="blue"
            title="Manage in the store"
            subtitle="Cancel, or update your payment"
            trailing={<Icon name="open-outline" size={18} tone="muted" />}
            onPress={() => openURL(STORE_MANAGEMENT_URL)}
          />
        )}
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
          <SubscriptionSummary subscription={subscription} />
          <SubscriptionActions plan={subscription.plan} />
        </>
      )}
    />
  );
}
