import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';

import { getProblemCode } from '../../api/apiProblem';
import type { GroupSessionDetail } from '../../api/generated';
import {
  AppText,
  Avatar,
  Banner,
  CoverArt,
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  SectionHeader,
  SkeletonCards,
} from '../../components';
import { useGroupSession } from '../../hooks/groupSessions/useGroupSessions';
import { useAccount, useIsLeadOrAdmin } from '../../hooks/useAccount';
import { formatLongDate, formatTime } from '../../utils/dates';
import { VideoPlayer } from '../media/shared/VideoPlayer';
import { GroupSessionActions } from './GroupSessionActions';
import { GroupSessionCover } from './GroupSessionCover';
import { GroupSessionManagement } from './GroupSessionManagement';
import { useGroupSessionPhase } from './groupSessionTiming';
import { RecordingField } from './RecordingField';

const PLAYBACK_SPEEDS = [1, 1.25, 1.5, 2];

export function GroupSessionScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const query = useGroupSession(route.params.sessionId);
  return (
    <Screen onRefresh={query.refetch}>
      {getProblemCode(query.error) === 'not_found' ? (
        <EmptyState
          icon="calendar"
          tone="muted"
          title="This session isn't on the schedule"
          message="Look under Sessions for what's coming up."
        />
      ) : (
        <QueryView query={query} skeleton={<SkeletonCards heights={[150, 52, 130]} />}>
          {(session) => <SessionDetails session={session} />}
        </QueryView>
      )}
    </Screen>
  );
}

function SessionDetails({ session }: { session: GroupSessionDetail }) {
  const isMember = useAccount().role === 'member';
  const canManage = useIsLeadOrAdmin();
  const phase = useGroupSessionPhase(session);
  const { title, description, startsAt, durationMin, host, recording, cohort, isRepeating } = session;
  const timeRange = `${formatTime(startsAt)} – ${formatTime(addMinutes(startsAt, durationMin))} your time`;
  const canHaveRecording = !cohort && phase === 'ended';

  return (
    <>
      {recording ? (
        <>
          <VideoPlayer
            media={recording}
            audioMode="background"
            title={title}
            speeds={PLAYBACK_SPEEDS}
            poster={<CoverArt type="workout" icon="people" height={150} style={{ flex: 1 }} />}
          />
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </>
      ) : (
        <GroupSessionCover session={session} />
      )}
      {phase === 'cancelled' && (
        <Banner tone="error" icon="close-circle" title="This session is cancelled." />
      )}
      {canHaveRecording && !recording && !canManage && (
        <Banner tone="muted" message="There's no recording yet. We'll tell you if one is added." />
      )}
      <GroupSessionActions session={session} />
      {description ? <AppText tone="muted">{description}</AppText> : null}
      <RowGroup>
        <ListRow
          icon="calendar"
          iconTone="amber"
          title={formatLongDate(startsAt)}
          subtitle={isRepeating && phase === 'upcoming' ? `${timeRange} · weekly` : timeRange}
        />
        {host && (
          <ListRow
            leading={<Avatar name={host.displayName} />}
            title={host.displayName}
            subtitle={cohort ? 'Macro coach' : 'Host'}
          />
        )}
        {cohort && isMember && phase === 'upcoming' && <ChangeSessionRow />}
      </RowGroup>
      {cohort && !isMember && <CohortMembers cohort={cohort} />}
      {canManage && canHaveRecording && <RecordingField session={session} />}
      {canManage && (phase === 'upcoming' || (phase === 'live' && !cohort)) && (
        <GroupSessionManagement session={session} />
      )}
    </>
  );
}

function ChangeSessionRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="swap-horizontal"
      title="Can't make it?"
      subtitle="Move to another welcome session"
      onPress={() => navigation.navigate('WelcomeSession')}
    />
  );
}

function CohortMembers({
  cohort: { members, seatedCount, capacity },
}: {
  cohort: NonNullable<GroupSessionDetail['cohort']>;
}) {
  const navigation = useNavigation();
  const otherCount = seatedCount - members.length;
  return (
    <>
      <SectionHeader title={`Members · ${seatedCount} of ${capacity}`} />
      <RowGroup>
        {members.map(({ id, displayName }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
            onPress={() => navigation.navigate('MemberDetail', { memberId: id })}
          />
        ))}
        {otherCount > 0 && (
          <ListRow icon="people" iconTone="muted" title={`${otherCount} with another coach`} />
        )}
        {seatedCount === 0 && (
          <ListRow
            icon="people"
            iconTone="muted"
            title="Nobody yet"
            subtitle="New members take a seat when they finish their intake."
          />
        )}
      </RowGroup>
    </>
  );
}
