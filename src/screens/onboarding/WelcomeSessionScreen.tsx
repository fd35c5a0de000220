import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { useState } from 'react';

import type { Cohort } from '../../api/generated';
import {
  AppText,
  Avatar,
  Button,
  CoverArt,
  EmptyState,
  FadeIn,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenIntro,
  SectionHeader,
  SkeletonCards,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useTodaySummary } from '../../hooks/useDays';
import { formatLongDate, formatTime } from '../../utils/dates';
import { formatDuration } from '../../utils/units';
import { ChangeSessionSheet } from '../groupSessions/ChangeSessionSheet';

export function WelcomeSessionScreen() {
  const navigation = useNavigation();
  const query = useTodaySummary();

  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        <Button
          label="Go to Today"
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[80, 150, 130]} />}>
        {({ onboarding }) => {
          if (!onboarding)
            return (
              <EmptyState
                icon="checkmark-circle"
                title="You're all set"
                message="Your plan is waiting on Today."
              />
            );
          return onboarding.cohort ? (
            <BookedSession
              cohort={onboarding.cohort}
              seatVersion={onboarding.seatVersion}
              isCoachChosen={onboarding.isCoachChosen}
            />
          ) : (
            <Waitlist />
          );
        }}
      </QueryView>
    </Screen>
  );
}

interface BookedSessionProps {
  cohort: Cohort;
  seatVersion: string;
  isCoachChosen: boolean;
}

function BookedSession({ cohort, seatVersion, isCoachChosen }: BookedSessionProps) {
  const { id: memberId, member } = useAccount();
  const coach = member?.coach ?? cohort.coach;
  const otherHost = cohort.coach?.id === coach?.id ? null : cohort.coach;
  const navigation = useNavigation();
  const [isChanging, setIsChanging] = useState(false);
  return (
    <FadeIn>
      {isPast(cohort.sessionAt) ? (
        <ScreenIntro
          title="Your plan is next"
          message="It appears on Today as soon as your coach confirms it."
        />
      ) : (
        <ScreenIntro
          title="Your seat is saved"
          message={
            otherHost
              ? 'Meet a small group, learn how it all works and ask anything.'
              : 'Meet your coach in a small group, shape your plan together and ask anything.'
          }
        />
      )}
      <CoverArt type="meditation" icon="people" height={156}>
        <AppText variant="overline">{`${formatTime(cohort.sessionAt)} · ${formatDuration(cohort.durationMin)}`}</AppText>
        <AppText variant="title">{formatLongDate(cohort.sessionAt)}</AppText>
      </CoverArt>
      <RowGroup>
        {otherHost && (
          <ListRow
            leading={<Avatar name={otherHost.displayName} />}
            title={otherHost.displayName}
            subtitle="Hosts this session"
          />
        )}
        {coach && (
          <ListRow
            leading={<Avatar name={coach.displayName} />}
            title={coach.displayName}
            subtitle="Your macro coach"
          />
        )}
        <ListRow
          icon="videocam"
          iconTone="blue"
          title="A video call"
          subtitle="Join it, or add it to your calendar"
          onPress={() => navigation.navigate('GroupSession', { sessionId: cohort.sessionId })}
        />
        <ListRow
          icon="calendar"
          iconTone="amber"
          title="Change session"
          subtitle="If this time doesn't suit you"
          onPress={() => setIsChanging(true)}
        />
      </RowGroup>
      <ChangeSessionSheet
        isVisible={isChanging}
        memberId={memberId}
        onClose={() => setIsChanging(false)}
        seat={{ cohortId: cohort.id, sessionAt: cohort.sessionAt, version: seatVersion }}
        coach={coach}
        isCoachChosen={isCoachChosen}
      />
    </FadeIn>
  );
}

function Waitlist() {
  const navigation = useNavigation();
  return (
    <FadeIn>
      <ScreenIntro
        icon="hourglass"
        tone="amber"
        title="You're on the waitlist"
        message="Every welcome session is full right now. We'll book you into the next one and let you know."
      />
      <SectionHeader title="In the meantime" />
      <RowGroup>
        <ListRow
          icon="barbell"
          title="Try a workout"
          subtitle="The whole Library is already yours"
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
        <ListRow
          icon="chatbubbles"
          iconTone="violet"
          title="Ask us anything"
          subtitle="Write to the program lead"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Connect', params: { section: 'messages' } }, { pop: true })
          }
        />
      </RowGroup>
    </FadeIn>
  );
}
