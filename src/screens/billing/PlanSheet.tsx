import { useState } from 'react';

import type { ProductId, SubscriptionPlan } from '../../api/generated';
import { AppText, Button, Sheet, type SheetProps } from '../../components';
import { useOffers } from '../../hooks/billing/useSubscription';
import type { Offer } from '../../services/billing';
import { LegalLinks } from '../accounts/shared/LegalLinks';
import { OfferList } from './OfferList';
import { OfferTerms } from './OfferTerms';
import { describeCheckout, formatBilledPrice } from './products';

interface PlanFormProps {
  /** The member's active store subscription, if any. */
  plan: SubscriptionPlan | null;
  onPurchase: (productId: ProductId) => void;
}

const describeChange = (offer: Offer) => `Continue at ${formatBilledPrice(offer)}`;

function PlanForm({ plan, onPurchase }: PlanFormProps) {
  const offers = useOffers().data;
  const renewingId = plan?.isAutoRenewing ? (plan.upcomingProductId ?? plan.productId) : undefined;
  const [selectedId, setSelectedId] = useState<ProductId>();
  const offer = offers?.find(({ productId }) =>
    selectedId ? productId === selectedId : productId !== renewingId,
  );
  const isCurrent = offer?.productId === renewingId;
  const describeAction = plan ? describeChange : describeCheckout;

  return (
    <>
      <OfferList selectedId={offer?.productId} onSelect={setSelectedId} />
      {offer && (
        <>
          <Button
            label={isCurrent ? 'This is your plan' : describeAction(offer)}
            disabled={isCurrent}
            onPress={() => onPurchase(offer.productId)}
          />
          <OfferTerms offer={offer} />
          {plan && (
            <AppText variant="small" tone="muted" align="center">
              The store shows when it starts before you confirm.
            </AppText>
          )}
          <LegalLinks />
        </>
      )}
    </>
  );
}

export function PlanSheet({
  isVisible,
  onClose,
  ...formProps
}: PlanFormProps & Pick<SheetProps, 'isVisible' | 'onClose'>) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Choose a plan">
      <PlanForm {...formProps} />
    </Sheet>
  );
}
