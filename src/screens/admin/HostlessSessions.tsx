import { useNavigation } from '@react-navigation/native';

import type { ProgramOverview } from '../../api/generated';
import { ListRow, RowGroup, SectionHeader } from '../../components';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

/** Upcoming cohorts and weekly group sessions without a host. Renders nothing when there are none. */
export function HostlessSessions({ upcomingCohorts, hostlessSessions }: ProgramOverview) {
  const navigation = useNavigation();
  const hostlessCohorts = upcomingCohorts.filter(({ coach }) => coach === null);
  if (hostlessCohorts.length === 0 && hostlessSessions.length === 0) return null;

  return (
    <>
      <SectionHeader title="Needs a host" />
      <RowGroup>
        {hostlessCohorts.map(({ sessionId, sessionAt, seatedCount }) => (
          <ListRow
            key={sessionId}
            icon="alert-circle"
            iconTone="amber"
            title="Welcome session"
            subtitle={`${formatDateTime(sessionAt)}\n${formatCount(seatedCount, 'member')} seated`}
            onPress={() => navigation.navigate('CohortEditor', { sessionId })}
          />
        ))}
        {hostlessSessions.map(({ id, title, startsAt, isRepeating }) => (
          <ListRow
            key={id}
            icon="alert-circle"
            iconTone="amber"
            title={title}
            subtitle={`${formatDateTime(startsAt)}${isRepeating ? '\nAnd every week after' : ''}`}
            onPress={() => navigation.navigate('SessionEditor', { sessionId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
