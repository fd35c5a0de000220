import { useNavigation } from '@react-navigation/native';

import type { UpcomingCohort } from '../../api/generated';
import { Avatar, Chip, ListRow, RowGroup } from '../../components';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { getFirstName } from '../../utils/names';

export function CohortCard({ cohort }: { cohort: UpcomingCohort }) {
  const navigation = useNavigation();
  const { sessionId, sessionAt, coach, capacity, seatedCount, seatedMembers } = cohort;
  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        onPress={() => navigation.navigate('CohortEditor', { sessionId })}
        title={formatRelativeDay(sessionAt)}
        subtitle={
          coach
            ? `${formatTime(sessionAt)} with ${getFirstName(coach.displayName)}`
            : 'Closed until it has a coach'
        }
        trailing={
          <Chip
            label={`${seatedCount} of ${capacity}`}
            tone={coach && seatedCount < capacity ? 'primary' : 'amber'}
          />
        }
      />

      {seatedMembers.map(({ id, displayName }) => (
        <ListRow
          key={id}
          leading={<Avatar name={displayName} />}
          title={displayName}
          onPress={() => navigation.navigate('Membership', { memberId: id })}
        />
      ))}
    </RowGroup>
  );
}
