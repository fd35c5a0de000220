import type { StaticScreenProps } from '@react-navigation/native';

import { QueryView, SectionHeader, SkeletonCards } from '../../components';
import { useMembership } from '../../hooks/admin/useMemberships';
import { SubscriptionHistory } from '../billing/SubscriptionHistory';
import { SubscriptionSummary } from '../billing/SubscriptionSummary';
import { ComplimentaryAccess } from './ComplimentaryAccess';
import { MemberAssignment } from './MemberAssignment';
import { MembershipChip } from './MembershipRow';
import { PersonHeader } from './PersonHeader';
import { UnconfirmedEmail } from './UnconfirmedEmail';

export function MembershipScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { memberId } = route.params;
  const query = useMembership(memberId);

  return (
    <SubscriptionHistory
      memberId={memberId}
      renderHeader={(subscription) => (
        <>
          <QueryView query={query} skeleton={<SkeletonCards heights={[72, 66]} />}>
            {(membership) => (
              <>
                <PersonHeader person={membership} chip={<MembershipChip membership={membership} />} />
                <UnconfirmedEmail membership={membership} />
                <MemberAssignment membership={membership} />
              </>
            )}
          </QueryView>
          <SectionHeader title="Subscription" />
          <SubscriptionSummary subscription={subscription} />
          <ComplimentaryAccess memberId={memberId} subscription={subscription} />
        </>
      )}
    />
  );
}
