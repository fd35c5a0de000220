import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ProductId, SubscriptionOverview } from '../../api/generated';
import { AppText, Banner, Button } from '../../components';
import type { PurchaseFlow } from '../../hooks/billing/usePurchases';
import { useOffers } from '../../hooks/billing/useSubscription';
import { useAccount } from '../../hooks/useAccount';
import type { Offer } from '../../services/billing';
import { useIsOffline } from '../../stores/connectivity';
import { formatShortDate } from '../../utils/dates';
import { OfferList } from './OfferList';
import { OfferTerms } from './OfferTerms';
import { describeCheckout } from './products';
import { DeclinedBanner, PurchaseStatus } from './PurchaseStatus';
import { SubscribeLayout } from './SubscribeLayout';
import { Benefits, Headline, HistoryLink, PendingPurchaseCard } from './SubscribeSections';

/** In a shorter window the offers come first, so that both prices show without scrolling. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 780;

function Checkout({ offer, flow }: { offer: Offer; flow: PurchaseFlow }) {
  const isOffline = useIsOffline();
  const { name } = flow.state;
  return (
    <>
      <Button
        label={describeCheckout(offer)}
        isLoading={name === 'purchasing' || name === 'verifying'}
        disabled={isOffline || name === 'restoring'}
        onPress={() => flow.purchaseProduct(offer.productId)}
      />
      {isOffline ? (
        <AppText variant="small" tone="muted" align="center">
          {"You're offline. Connect to subscribe."}
        </AppText>
      ) : (
        <OfferTerms offer={offer} />
      )}
    </>
  );
}

export function Paywall({ flow, subscription }: { flow: PurchaseFlow; subscription: SubscriptionOverview }) {
  const { member } = useAccount();
  const { height, fontScale } = useWindowDimensions();
  const offers = useOffers().data;
  const [selectedId, setSelectedId] = useState<ProductId>();

  const { isPurchasePending, isPurchaseDeclined, removedFromTeamAt } = subscription;
  const offer = offers?.find(({ productId }) => productId === selectedId) ?? offers?.[0];
  const areBenefitsFirst = member?.status !== 'lapsed' && height / fontScale >= MIN_HEIGHT_FOR_BENEFITS_FIRST;

  function selectOffer(productId: ProductId) {
    setSelectedId(productId);
    flow.clearPurchaseFailure();
  }

  return (
    <SubscribeLayout
      flow={flow}
      footer={
        <>
          <PurchaseStatus state={flow.state} />
          {offer && !isPurchasePending && <Checkout offer={offer} flow={flow} />}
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
      {isPurchaseDeclined && <DeclinedBanner />}
      <Headline />
      {areBenefitsFirst && <Benefits />}
      {isPurchasePending ? (
        <PendingPurchaseCard />
      ) : (
        <OfferList selectedId={offer?.productId} onSelect={selectOffer} />
      )}
      {member?.hasIntake && <HistoryLink />}
      {!areBenefitsFirst && <Benefits />}
    </SubscribeLayout>
  );
}
