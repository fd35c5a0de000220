import type { ProductId } from '../../api/generated';
import { AppText, Card, ChoiceCard, EmptyState, SkeletonCards, Stack } from '../../components';
import { useOffers } from '../../hooks/billing/useSubscription';
import type { Offer } from '../../services/billing';
import { useIsOffline } from '../../stores/connectivity';
import { calculateSavingPercent, describeOffer, PRODUCTS } from './products';

interface OfferListProps {
  selectedId: ProductId | undefined;
  onSelect: (productId: ProductId) => void;
}

function OfferCards({ offers, selectedId, onSelect }: OfferListProps & { offers: Offer[] }) {
  return (
    <Stack role="radiogroup" aria-label="Plan" gap="sm">
      {offers.map((offer) => {
        const savingPercent = calculateSavingPercent(offer, offers);
        return (
          <ChoiceCard
            key={offer.productId}
            title={PRODUCTS[offer.productId].name}
            badge={savingPercent > 0 ? `Save ${savingPercent}%` : undefined}
            description={describeOffer(offer)}
            trailing={<AppText variant="title">{offer.localizedPrice}</AppText>}
            isSelected={offer.productId === selectedId}
            onPress={() => onSelect(offer.productId)}
          />
        );
      })}
    </Stack>
  );
}

export function OfferList(props: OfferListProps) {
  const { data: offers, isFetching, refetch } = useOffers();
  const isOffline = useIsOffline();

  if (offers?.length) return <OfferCards offers={offers} {...props} />;
  if (!offers && isFetching) return <SkeletonCards heights={[72, 72]} />;
  return (
    <Card>
      {offers ? (
        <EmptyState
          icon="storefront"
          title="Subscriptions aren't available yet"
          message="We're still getting them ready. Please check back soon."
        />
      ) : (
        <EmptyState
          icon={isOffline ? 'cloud-offline' : 'storefront'}
          tone="amber"
          title="We couldn't load the plans"
          message={isOffline ? 'Connect to the internet to see them.' : "The store didn't answer."}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
    </Card>
  );
}
