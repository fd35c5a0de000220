import { useNavigation } from '@react-navigation/native';

import type { UpcomingCohort } from '../../api/generated';
import { Avatar, Card, CardHeader, Chip, ListRow, RowGroup } from '../../components';
import { formatDateTime } from '../../utils/dates';

export function CohortCard({ cohort }: { cohort: UpcomingCohort }) {
  const navigation = useNavigation();
  const { sessionAt, coach, capacity, seatedCount, seatedMembers } = cohort;
  return (
    <Card>
      <CardHeader
        title={formatDateTime(sessionAt)}
        subtitle={coach ? `With ${coach.displayName}` : 'Closed until it has a coach'}
        trailing={
          <Chip
            label={`${seatedCount} of ${capacity}`}
            tone={coach && seatedCount < capacity ? 'primary' : 'amber'}
          />
        }
      />
      {seatedMembers.length > 0 && (
        <RowGroup variant="plain">
          {seatedMembers.map(({ id, displayName }) => (
            <ListRow
              key={id}
              leading={<Avatar name={displayName} size={32} />}
              title={displayName}
              onPress={() => navigation.navigate('Membership', { memberId: id })}
            />
          ))}
        </RowGroup>
      )}
    </Card>
  );
}
