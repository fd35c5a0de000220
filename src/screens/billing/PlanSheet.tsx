import { useState } from 'react';

import type { ProductId, SubscriptionPlan } from '../../api/generated';
import { AppText, Button, Sheet, type SheetProps } from '../../components';
import { useOffers } from '../../hooks/billing/useSubscription';
import { LegalLinks } from '../accounts/shared/LegalLinks';
import { OfferList } from './OfferList';
import { formatBilledPrice, PRODUCTS } from './products';

interface PlanFormProps {
  /** The member's active store subscription, if any. */
  plan: SubscriptionPlan | null;
  onPurchase: (productId: ProductId) => void;
}

function PlanForm({ plan, onPurchase }: PlanFormProps) {
  const offers = useOffers().data;
  const renewingId = plan?.isAutoRenewing ? (plan.upcomingProductId ?? plan.productId) : undefined;
  const [selectedId, setSelectedId] = useState<ProductId>();
  const offer = offers?.find(({ productId }) =>
    selectedId ? productId === selectedId : productId !== renewingId,
  );
  const isCurrent = offer?.productId === renewingId;

  return (
    <>
      <OfferList selectedId={offer?.productId} onSelect={setSelectedId} />
      {offer && (
        <>
          <Button
            label={isCurrent ? 'This is your plan' : `Continue at ${formatBilledPrice(offer)}`}
            disabled={isCurrent}
            onPress={() => onPurchase(offer.productId)}
          />
          <AppText variant="small" tone="muted" align="center">
            Renews every {PRODUCTS[offer.productId].period} until you cancel. The store shows when it starts
            before you confirm.
          </AppText>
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
