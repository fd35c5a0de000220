import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Thread } from '../../api/generated';
import { useSocketStore } from '../../api/socket';
import { AppText, Avatar, Row, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../stores/connectivity';
import { colors, spacing } from '../../theme';
import { describeCover } from '../../utils/cover';

/** Shows a member the thread's contact and the emergency notice. Hidden during typing. */
export function ContactHeader({ thread }: { thread: Pick<Thread, 'contact' | 'hasCoach'> }) {
  const isConnected = useSocketStore((state) => state.isConnected);
  const isConnecting = !useIsOffline() && !isConnected;
  const coverNote = describeCover(useAccount().member);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  const name = thread.contact?.displayName ?? 'Sorrel team';
  const role = thread.hasCoach ? 'Your coach' : 'Program lead';
  return (
    <Row gap="md" style={styles.header}>
      <Avatar name={name} />
      <Stack flex gap={1}>
        <Row gap="xs" align="baseline">
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" tone="muted" style={styles.role}>
            {isConnecting ? 'Connecting…' : !coverNote && role}
          </AppText>
        </Row>
        {coverNote && (
          <AppText variant="caption" tone="amber">
            {coverNote}
          </AppText>
        )}
        <AppText variant="caption" tone="muted">
          Replies every day · not for emergencies
        </AppText>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  name: { flexShrink: 1 },
  role: { flexShrink: 0 },
});
