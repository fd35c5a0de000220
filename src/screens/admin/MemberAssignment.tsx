import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Membership } from '../../api/generated';
import { Banner, ListRow, RowGroup } from '../../components';
import { formatDateTime } from '../../utils/dates';
import { ChangeSessionSheet } from '../groupSessions/ChangeSessionSheet';
import { CoachSheet } from './CoachSheet';

export function MemberAssignment({ membership }: { membership: Membership }) {
  const {
    id: memberId,
    coach,
    isCoachChosen,
    cohortId,
    seatVersion,
    status,
    welcomeSessionAt,
    intakeSubmittedAt,
  } = membership;
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'coach' | 'cohort'>();
  const closeSheet = () => setOpenSheet(undefined);

  if (!intakeSubmittedAt)
    return <Banner tone="blue" message="She gets a coach and a cohort when she completes her intake." />;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="heart"
          title="Coach"
          subtitle={coach?.displayName ?? 'None yet'}
          onPress={() => setOpenSheet('coach')}
        />
        {status === 'onboarding' && (
          <ListRow
            icon="calendar"
            iconTone="amber"
            title="Welcome session"
            subtitle={welcomeSessionAt ? formatDateTime(welcomeSessionAt) : 'On the waitlist'}
            onPress={() => setOpenSheet('cohort')}
          />
        )}
        <ListRow
          icon="clipboard"
          iconTone="blue"
          title="Plan and logs"
          onPress={() => navigation.navigate('MemberDetail', { memberId }, { pop: true })}
        />
      </RowGroup>
      <CoachSheet isVisible={openSheet === 'coach'} onClose={closeSheet} membership={membership} />
      <ChangeSessionSheet
        isVisible={openSheet === 'cohort'}
        onClose={closeSheet}
        memberId={memberId}
        seat={{ cohortId, sessionAt: welcomeSessionAt, version: seatVersion }}
        coach={coach}
        isCoachChosen={isCoachChosen}
      />
    </>
  );
}
