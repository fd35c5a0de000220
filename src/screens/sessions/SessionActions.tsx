import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';

import type { GroupSessionDetail } from '../../api/generated';
import { Button, Row, showToast } from '../../components';
import { useServices } from '../../services/services';
import { createCalendarFile } from '../../utils/calendarFile';
import { useSessionCountdown, useSessionPhase } from './sessionTiming';

/** Join and Add to calendar. Renders nothing for a session that is cancelled or has ended. */
export function SessionActions({ session }: { session: GroupSessionDetail }) {
  const { fileSharer } = useServices();
  const phase = useSessionPhase(session);
  const isImminent = useSessionCountdown(session) !== null;
  const { joinUrl } = session;
  if (!joinUrl || phase === 'ended') return null;

  const joinSession = () =>
    openURL(joinUrl).catch(() => showToast("We couldn't open the meeting link.", { isError: true }));
  const addToCalendar = () =>
    fileSharer
      .shareText({
        text: createCalendarFile({ ...session, joinUrl }),
        fileName: 'sorrel-session.ics',
        mimeType: 'text/calendar',
      })
      .catch(() => showToast("We couldn't create the calendar event.", { isError: true }));

  return (
    <Row gap="sm" style={styles.actions}>
      <Button
        label="Join"
        variant={isImminent ? 'primary' : 'secondary'}
        icon="videocam"
        onPress={joinSession}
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
