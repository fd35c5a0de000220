import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ProductId } from '../../api/generated';
import { AppText, Banner, Button, Row, Screen } from '../../components';
import { usePurchaseFlow, type PurchaseFlow } from '../../hooks/billing/usePurchases';
import { useOffers, useSubscription } from '../../hooks/billing/useSubscription';
import { useAccount } from '../../hooks/useAccount';
import type { Offer } from '../../services/billing';
import { useIsOffline } from '../../stores/connectivity';
import { layout } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { LegalLinks } from '../accounts/shared/LegalLinks';
import { OfferList } from './OfferList';
import { formatBilledPrice, PRODUCTS } from './products';
import { PurchaseStatus } from './PurchaseStatus';
import { Benefits, Headline, HistoryLink, PendingPurchaseCard } from './SubscribeSections';

/** In a shorter window the offers come first, so that both prices show without scrolling. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 780;

function Checkout({ offer, flow }: { offer: Offer; flow: PurchaseFlow }) {
  const isOffline = useIsOffline();
  const { name } = flow.state;
  return (
    <>
      <Button
        label={`Subscribe for ${formatBilledPrice(offer)}`}
        isLoading={name === 'purchasing' || name === 'verifying'}
        disabled={isOffline || name === 'restoring' || name === 'unverified'}
        onPress={() => flow.purchaseProduct(offer.productId)}
      />
      <AppText variant="small" tone="muted" align="center">
        {isOffline
          ? "You're offline. Connect to subscribe."
          : `Renews every ${PRODUCTS[offer.productId].period} until you cancel. Cancel any time.`}
      </AppText>
    </>
  );
}

export function SubscribeScreen() {
  const { id, member } = useAccount();
  const isOffline = useIsOffline();
  const { height, fontScale } = useWindowDimensions();
  const offers = useOffers().data;
  const subscriptionQuery = useSubscription(id);
  const flow = usePurchaseFlow("You're subscribed");
  const [selectedId, setSelectedId] = useState<ProductId>();

  const offer = offers?.find(({ productId }) => productId === selectedId) ?? offers?.[0];
  const isPurchasePending = subscriptionQuery.data?.isPurchasePending ?? false;
  const removedFromTeamAt = subscriptionQuery.data?.removedFromTeamAt;
  const areBenefitsFirst = member?.status !== 'lapsed' && height / fontScale >= MIN_HEIGHT_FOR_BENEFITS_FIRST;

  function selectOffer(productId: ProductId) {
    setSelectedId(productId);
    flow.clearPurchaseFailure();
  }

  return (
    <Screen
      hasGlow
      isHeaderless
      header={<View style={styles.headerSpacer} />}
      onRefresh={subscriptionQuery.refetch}
      footer={
        <>
          <PurchaseStatus state={flow.state} />
          {offer && !isPurchasePending && <Checkout offer={offer} flow={flow} />}
          <Row justify="center" gap="lg" wrap>
            <Button
              variant="text"
              label="Restore purchase"
              isLoading={flow.state.name === 'restoring'}
              disabled={isOffline || flow.isBusy}
              onPress={flow.restorePurchase}
            />
            <LegalLinks />
          </Row>
        </>
      }
    >
      {removedFromTeamAt && (
        <Banner
          tone="blue"
          title="You're no longer on the team."
          message={`An admin ended your team access on ${formatShortDate(removedFromTeamAt)}. You're welcome to stay as a member.`}
        />
      )}
      <Headline />
      {areBenefitsFirst && <Benefits />}
      {isPurchasePending ? (
        <PendingPurchaseCard />
      ) : (
        <OfferList selectedId={offer?.productId} onSelect={selectOffer} />
      )}
      {member?.hasIntake && <HistoryLink />}
      {!areBenefitsFirst && <Benefits />}
    </Screen>
  );
}

/** The navigator's header is transparent, so that the glow shows behind it. */
const styles = StyleSheet.create({ headerSpacer: { height: layout.touchTarget } });
