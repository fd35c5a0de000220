import { useNavigation } from '@react-navigation/native';

import type { ProgramOverview } from '../../api/generated';
import {
  Banner,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonCards,
  StatTile,
} from '../../components';
import { useOrganizationOverview } from '../../hooks/admin/useOrganizationOverview';
import { CohortCard } from './CohortCard';
import { HostlessSessions } from './HostlessSessions';
import { SetupChecklistCard } from './SetupChecklistCard';
import { Waitlist } from './Waitlist';

function Seats({ upcomingCohorts, waitlist }: ProgramOverview) {
  const navigation = useNavigation();
  const seatedCount = upcomingCohorts.reduce((sum, cohort) => sum + cohort.seatedCount, 0);
  const freeSeatCount = upcomingCohorts
    .filter(({ coach }) => coach !== null)
    .reduce((sum, cohort) => sum + cohort.capacity - cohort.seatedCount, 0);

  return (
    <>
      <Row align="stretch">
        <StatTile value={seatedCount} label="seated" tone="blue" />
        <StatTile value={freeSeatCount} label="seats free" tone={freeSeatCount > 0 ? 'primary' : 'amber'} />
        <StatTile value={waitlist.length} label="waiting" tone={waitlist.length > 0 ? 'amber' : 'muted'} />
      </Row>
      {waitlist.length > 0 && <Waitlist waitlist={waitlist} freeSeatCount={freeSeatCount} />}
      <SectionHeader
        title="Upcoming cohorts"
        action={{ label: 'New cohort', icon: 'add', onPress: () => navigation.navigate('CohortEditor') }}
      />
      {upcomingCohorts.map((cohort) => (
        <CohortCard key={cohort.id} cohort={cohort} />
      ))}
      {upcomingCohorts.length === 0 && (
        <Banner tone="blue" title="No cohort is coming up." message="New members wait until you open one." />
      )}
    </>
  );
}

export function ProgramSegment() {
  const navigation = useNavigation();
  const query = useOrganizationOverview();
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<SkeletonCards heights={[70, 180, 80]} />}>
        {(program) => (
          <>
            <HostlessSessions {...program} />
            {Object.values(program.checklist).includes(false) && (
              <SetupChecklistCard checklist={program.checklist} />
            )}
            {(program.checklist.hasCohort || program.waitlist.length > 0) && <Seats {...program} />}
            <RowGroup>
              <ListRow
                icon="time"
                iconTone="violet"
                title="Change history"
                subtitle="Roles, coaches and cohorts"
                onPress={() => navigation.navigate('AuditLog')}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
