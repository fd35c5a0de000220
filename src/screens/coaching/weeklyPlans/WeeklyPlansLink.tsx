import { useNavigation } from '@react-navigation/native';

import { ListRow, RowGroup } from '../../../components';

/** Shows no counts, so that the Roster needs no second request. */
export function WeeklyPlansLink({ coachId }: { coachId?: string }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        title="Next week's plans"
        subtitle="Review and publish together"
        onPress={() => navigation.navigate('WeeklyPlans', { coachId })}
      />
    </RowGroup>
  );
}
