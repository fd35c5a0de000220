import { addMinutes } from 'date-fns/addMinutes';
import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';

import type { GroupSessionDetail } from '../../api/generated';
import { Button, Row, showToast } from '../../components';
import { explainDeniedPermission } from '../../hooks/explainDeniedPermission';
import { reportError } from '../../services/errorReporting';
import { useServices } from '../../services/services';
import { useGroupSessionCountdown, useGroupSessionPhase } from './groupSessionTiming';

const CALENDAR_DENIAL_TEXT = {
  title: 'Calendar access is off',
  message: "Sorrel only adds the sessions that you choose. You can allow it in your phone's settings.",
};

/** Join and Add to calendar. Renders nothing for a cancelled or ended group session. */
export function GroupSessionActions({ session }: { session: GroupSessionDetail }) {
  const { calendar } = useServices();
  const phase = useGroupSessionPhase(session);
  const isImminent = useGroupSessionCountdown(session) !== null;
  const { joinUrl } = session;
  if (!joinUrl || phase === 'ended') return null;

  const joinGroupSession = () =>
    openURL(joinUrl).catch((error) => {
      reportError('openMeetingLink', error);
      showToast("We couldn't open the meeting link.", { isError: true });
    });

  const addToCalendar = async () => {
    try {
      const result = await calendar.openEventEditor({
        title: session.title,
        notes: session.description,
        location: joinUrl,
        startDate: new Date(session.startsAt),
        endDate: addMinutes(session.startsAt, session.durationMin),
      });
      if (result === 'denied') await explainDeniedPermission(CALENDAR_DENIAL_TEXT);
    } catch (error) {
      reportError('openCalendar', error);
      showToast("We couldn't open your calendar.", { isError: true });
    }
  };

  return (
    <Row gap="sm" style={styles.actions}>
      <Button
        label="Join"
        variant={isImminent ? 'primary' : 'secondary'}
        icon="videocam"
        onPress={joinGroupSession}
        style={styles.action}
      />
      {phase === 'upcoming' && (
        <Button
          label="Add to calendar"
          variant="secondary"
          icon="calendar-outline"
          onPress={addToCalendar}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
