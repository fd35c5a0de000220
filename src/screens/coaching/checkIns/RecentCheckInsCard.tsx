import { useNavigation } from '@react-navigation/native';

import { Card, CardFallback, CardHeader, RowGroup } from '../../../components';
import { useCheckIns } from '../../../hooks/coaching/useCheckIns';
import { LIMITS } from '../../../utils/limits';
import { CheckInRow } from './CheckInRow';

const PREVIEW_ROW_COUNT = 3;

export function RecentCheckInsCard({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const query = useCheckIns(memberId);
  const hasMore = (query.data?.length ?? 0) > PREVIEW_ROW_COUNT;
  return (
    <Card style={query.data && { gap: 0 }}>
      <CardHeader
        title="Check-ins"
        subtitle={
          query.data?.length === 0
            ? `None yet. She is asked for one every ${LIMITS.CHECK_IN_INTERVAL_DAYS} days.`
            : undefined
        }
        action={
          hasMore
            ? { label: 'See all', onPress: () => navigation.navigate('MemberCheckIns', { memberId }) }
            : undefined
        }
      />
      {query.data ? (
        <RowGroup variant="plain">
          {query.data.slice(0, PREVIEW_ROW_COUNT).map((checkIn) => (
            <CheckInRow key={checkIn.id} memberId={memberId} checkIn={checkIn} />
          ))}
        </RowGroup>
      ) : (
        <CardFallback query={query} skeletonHeight={120} />
      )}
    </Card>
  );
}
