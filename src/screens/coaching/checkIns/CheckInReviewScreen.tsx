import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { IconButton, QueryFallback, Screen, SkeletonCards } from '../../../components';
import { useCheckIn, useWeeklyAdjustment } from '../../../hooks/coaching/useCheckIns';
import { useMemberOverview } from '../../../hooks/coaching/useRoster';
import { getFirstName } from '../../../utils/names';
import { CheckInReplyForm } from './CheckInReplyForm';

export function CheckInReviewScreen({ route }: StaticScreenProps<{ memberId: string; checkInId: string }>) {
  const { memberId, checkInId } = route.params;
  const navigation = useNavigation();
  const memberQuery = useMemberOverview(memberId);
  const checkInQuery = useCheckIn(memberId, checkInId);
  const adjustmentQuery = useWeeklyAdjustment(memberId);
  const displayName = memberQuery.data?.displayName;

  useLayoutEffect(() => {
    if (!displayName) return;
    navigation.setOptions({
      title: displayName,
      headerRight: () => (
        <IconButton
          icon="stats-chart-outline"
          label="Open her logs"
          onPress={() => navigation.navigate('MemberDetail', { memberId, tab: 'logs' })}
        />
      ),
    });
  }, [navigation, memberId, displayName]);

  const { data: checkIn } = checkInQuery;
  const { data: adjustment } = adjustmentQuery;
  if (!displayName || !checkIn || !adjustment) {
    const emptyQueries = [memberQuery, checkInQuery, adjustmentQuery].filter(({ data }) => !data);
    const refetch = () => Promise.all(emptyQueries.map((query) => query.refetch()));
    const { error, fetchStatus } =
      emptyQueries.find((query) => query.error) ?? emptyQueries[0] ?? memberQuery;
    return (
      <Screen>
        <QueryFallback
          query={{ error, fetchStatus, refetch }}
          skeleton={<SkeletonCards heights={[200, 180, 220]} />}
        />
      </Screen>
    );
  }

  return (
    <CheckInReplyForm
      key={checkInId}
      memberId={memberId}
      firstName={getFirstName(displayName)}
      isWeightHidden={memberQuery.data?.isWeightHidden ?? false}
      checkIn={checkIn}
      adjustment={adjustment}
    />
  );
}
