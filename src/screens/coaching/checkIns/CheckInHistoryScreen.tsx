import type { StaticScreenProps } from '@react-navigation/native';

import { EmptyState, ListScreen } from '../../../components';
import { useCheckIns } from '../../../hooks/coaching/useCheckIns';
import { useAccount } from '../../../hooks/useAccount';
import { CheckInRow } from './CheckInRow';

/** Lists the check-ins of `memberId`, or of the signed-in member without it. */
export function CheckInHistoryScreen({ route }: StaticScreenProps<{ memberId: string } | undefined>) {
  const account = useAccount();
  const memberId = route.params?.memberId ?? account.id;
  const query = useCheckIns(memberId);
  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={(checkIn) => checkIn.id}
      renderItem={(checkIn) => <CheckInRow memberId={memberId} checkIn={checkIn} />}
      emptyState={
        <EmptyState
          icon="clipboard"
          title="No check-ins yet"
          message="The first one opens on Today, a week after the plan starts."
        />
      }
    />
  );
}
