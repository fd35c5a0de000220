import type { ReactNode } from 'react';

import type { SubscriptionOverview } from '../../api/generated';
import {
  ListRow,
  ListScreen,
  QueryFallback,
  Screen,
  SectionHeader,
  SkeletonCards,
  SkeletonRows,
} from '../../components';
import { useSubscription, useSubscriptionEvents } from '../../hooks/billing/useSubscription';
import { describeSubscriptionEvent } from './subscriptionTexts';

interface SubscriptionHistoryProps {
  memberId: string;
  renderHeader: (subscription: SubscriptionOverview) => ReactNode;
}

/** A screen that lists a member's subscription events below `renderHeader`. */
export function SubscriptionHistory({ memberId, renderHeader }: SubscriptionHistoryProps) {
  const subscriptionQuery = useSubscription(memberId);
  const eventsQuery = useSubscriptionEvents(memberId);

  if (!subscriptionQuery.data) {
    return (
      <Screen>
        <QueryFallback query={subscriptionQuery} skeleton={<SkeletonCards heights={[112, 190, 130]} />} />
      </Screen>
    );
  }
  return (
    <ListScreen
      query={{
        ...eventsQuery,
        refetch: () => Promise.all([subscriptionQuery.refetch(), eventsQuery.refetch()]),
      }}
      items={eventsQuery.data}
      variant="rows"
      keyExtractor={({ id }) => id}
      renderItem={(event) => <ListRow {...describeSubscriptionEvent(event)} />}
      skeleton={<SkeletonRows rowCount={2} />}
      emptyState={null}
      listHeader={
        <>
          {renderHeader(subscriptionQuery.data)}
          {eventsQuery.data?.length !== 0 && <SectionHeader title="History" />}
        </>
      }
    />
  );
}
