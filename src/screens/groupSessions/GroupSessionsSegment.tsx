import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { GroupSessionDetail } from '../../api/generated';
import {
  ActionSheet,
  ChipGroup,
  EmptyState,
  IconButton,
  ListScreen,
  Row,
  SectionHeader,
  Stack,
  Touchable,
} from '../../components';
import { useGroupSessions } from '../../hooks/groupSessions/useGroupSessions';
import { useAccount, useIsLeadOrAdmin } from '../../hooks/useAccount';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { LIMITS } from '../../utils/limits';
import { GroupSessionActions } from './GroupSessionActions';
import { GroupSessionCover } from './GroupSessionCover';
import { GroupSessionRow } from './GroupSessionRow';

const FILTERS = {
  upcoming: {
    label: 'Upcoming',
    request: { period: 'upcoming' },
    emptyState: {
      icon: 'people',
      title: 'Nothing scheduled yet',
      message: 'The next group session will appear here.',
    },
  },
  cohorts: {
    label: 'Cohorts',
    request: { period: 'upcoming', kind: 'onboarding' },
    emptyState: {
      icon: 'sparkles',
      title: 'No cohorts ahead',
      message: 'Welcome sessions for new members appear here.',
    },
  },
  past: {
    label: 'Past',
    request: { period: 'past' },
    emptyState: {
      icon: 'play',
      title: 'No past sessions',
      message: 'Recordings appear here after each session.',
    },
  },
} as const;

type FilterName = keyof typeof FILTERS;

export function GroupSessionsSegment() {
  const navigation = useNavigation();
  const isMember = useAccount().role === 'member';
  const canSchedule = useIsLeadOrAdmin();
  const [filterName, setFilterName] = useState<FilterName>('upcoming');
  const [isScheduleMenuOpen, setIsScheduleMenuOpen] = useState(false);
  const query = useGroupSessions(FILTERS[filterName].request);

  const filterNames: FilterName[] = isMember ? ['upcoming', 'past'] : ['upcoming', 'cohorts', 'past'];
  const [firstSession] = query.data ?? [];
  const nextSession = filterName === 'upcoming' && !firstSession?.isCancelled ? firstSession : undefined;
  const rowSessions = nextSession ? query.data?.slice(1) : query.data;
  const openScheduleMenu = () => setIsScheduleMenuOpen(true);

  return (
    <>
      <ListScreen
        query={query}
        items={rowSessions}
        variant="rows"
        header={
          <Row justify="space-between" gap="xs">
            <Stack flex>
              <ChipGroup
                label="Sessions to show"
                options={filterNames.map((value) => ({ value, label: FILTERS[value].label }))}
                value={filterName}
                onChange={setFilterName}
              />
            </Stack>
            {canSchedule && (
              <IconButton
                icon="add"
                variant="filled"
                size={38}
                label="Schedule a session"
                onPress={openScheduleMenu}
              />
            )}
          </Row>
        }
        listHeader={
          nextSession && <NextSession session={nextSession} hasLaterSessions={Boolean(rowSessions?.length)} />
        }
        keyExtractor={({ id }) => id}
        renderItem={(session) => <GroupSessionRow session={session} />}
        emptyState={
          !nextSession && (
            <EmptyState
              {...FILTERS[filterName].emptyState}
              action={
                canSchedule && filterName !== 'past'
                  ? { label: 'Schedule one', onPress: openScheduleMenu }
                  : undefined
              }
            />
          )
        }
      />
      <ActionSheet
        isVisible={isScheduleMenuOpen}
        onClose={() => setIsScheduleMenuOpen(false)}
        title="Schedule"
        actions={[
          {
            label: 'Group coaching',
            description: 'For every member, once or weekly',
            icon: 'people',
            onPress: () => navigation.navigate('SessionEditor', {}),
          },
          {
            label: 'Welcome cohort',
            description: `Up to ${LIMITS.MAX_COHORT_CAPACITY} new members meet their coach`,
            icon: 'sparkles',
            onPress: () => navigation.navigate('CohortEditor', {}),
          },
        ]}
      />
    </>
  );
}

function NextSession({
  session,
  hasLaterSessions,
}: {
  session: GroupSessionDetail;
  hasLaterSessions: boolean;
}) {
  const navigation = useNavigation();
  return (
    <>
      <Touchable onPress={() => navigation.navigate('GroupSession', { sessionId: session.id })}>
        <GroupSessionCover
          session={session}
          caption={`${formatRelativeDay(session.startsAt)} · ${formatTime(session.startsAt)}`}
        />
      </Touchable>
      <GroupSessionActions session={session} />
      {hasLaterSessions && <SectionHeader title="Later" />}
    </>
  );
}
