import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ProductId } from '../../api/generated';
import { AppText, Button, FadeIn, ListRow, Row, RowGroup, Screen, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { usePurchaseFlow, type PurchaseFlow } from '../../hooks/usePurchases';
import { useOffers, useSubscription } from '../../hooks/useSubscription';
import type { Offer } from '../../services/billing';
import { useIsOffline } from '../../stores/connectivity';
import { formatShortDate } from '../../utils/dates';
import { LegalLinks } from '../settings/LegalLinks';
import { OfferList } from './OfferList';
import { formatBilledPrice, PRODUCTS } from './products';
import { PendingPurchaseBanner, PurchaseStatus } from './PurchaseStatus';

const BENEFITS = [
  {
    icon: 'restaurant',
    title: 'Your own macros and meals',
    subtitle: 'With a grocery list that writes itself',
  },
  {
    icon: 'barbell',
    iconTone: 'blue',
    title: 'Strength, pilates and breathwork',
    subtitle: 'Scheduled for you every day',
  },
  {
    icon: 'chatbubbles',
    iconTone: 'violet',
    title: 'Daily replies from your coach',
    subtitle: 'Plus form checks and weekly group calls',
  },
] as const;

function Introduction() {
  return (
    <FadeIn>
      <Stack gap="xs">
        <AppText variant="overline" tone="primary">
          Sorrel coaching
        </AppText>
        <AppText variant="display" role="heading">
          A plan built for you, and a coach who checks in
        </AppText>
        <RowGroup variant="plain">
          {BENEFITS.map((benefit) => (
            <ListRow key={benefit.title} {...benefit} />
          ))}
        </RowGroup>
      </Stack>
    </FadeIn>
  );
}

function WelcomeBack({ accessEndedAt }: { accessEndedAt: string }) {
  const navigation = useNavigation();
  const { displayName, member } = useAccount();
  return (
    <FadeIn>
      <Stack>
        <Stack gap="xs">
          <AppText variant="overline" tone="primary">
            Sorrel coaching
          </AppText>
          <AppText variant="display" role="heading">
            Welcome back, {displayName.split(' ')[0]}
          </AppText>
          <AppText tone="muted">
            Your membership ended on {formatShortDate(accessEndedAt)}, so Today is locked. Subscribe to pick
            up where you left off.
          </AppText>
        </Stack>
        {member?.hasIntake && (
          <RowGroup>
            <ListRow
              icon="trending-up"
              title="See your history"
              subtitle="Everything you logged is still yours"
              onPress={() => navigation.navigate('Tabs')}
            />
          </RowGroup>
        )}
      </Stack>
    </FadeIn>
  );
}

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
          ? 'Connect to the internet to subscribe.'
          : `Renews every ${PRODUCTS[offer.productId].period} until you cancel. Cancel any time.`}
      </AppText>
    </>
  );
}

export function SubscribeScreen() {
  const { id, member } = useAccount();
  const isOffline = useIsOffline();
  const offers = useOffers().data;
  const subscriptionQuery = useSubscription(id);
  const flow = usePurchaseFlow("You're subscribed");
  const [selectedId, setSelectedId] = useState<ProductId>();

  const offer = offers?.find(({ productId }) => productId === selectedId) ?? offers?.[0];
  const isPurchasePending = subscriptionQuery.data?.isPurchasePending ?? false;

  return (
    <Screen
      hasGlow
      onRefresh={subscriptionQuery.refetch}
      footer={
        <>
          <PurchaseStatus state={flow.state} />
          {isPurchasePending ? <PendingPurchaseBanner /> : offer && <Checkout offer={offer} flow={flow} />}
          <Row justify="center" gap="md" wrap>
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
      {member?.entitlement ? (
        <WelcomeBack accessEndedAt={member.entitlement.accessEndsAt} />
      ) : (
        <Introduction />
      )}
      {!isPurchasePending && <OfferList selectedId={offer?.productId} onSelect={setSelectedId} />}
    </Screen>
  );
}
