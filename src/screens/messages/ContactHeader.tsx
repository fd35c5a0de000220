import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Thread } from '../../api/generated';
import { useSocketStore } from '../../api/socket';
import { AppText, Avatar, Icon, Row, Stack } from '../../components';
import { useIsOffline } from '../../stores/connectivity';
import { colors, spacing } from '../../theme';

/** Tells a member who answers her, and that the thread is not for emergencies. Hidden while she types. */
export function ContactHeader({ thread }: { thread: Pick<Thread, 'contact' | 'hasCoach'> }) {
  const isConnected = useSocketStore((state) => state.isConnected);
  const isConnecting = !useIsOffline() && !isConnected;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  const name = thread.contact?.displayName ?? 'Sorrel team';
  const role = thread.hasCoach ? 'Your macro coach' : 'Program lead';
  return (
    <Stack gap="xs" style={styles.header}>
      <Row gap="md">
        <Avatar name={name} size={44} />
        <Stack flex gap={1}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {`${role} · ${isConnecting ? 'connecting…' : 'replies every day'}`}
          </AppText>
        </Stack>
      </Row>
      <Row gap={5}>
        <Icon name="information-circle-outline" size={14} tone="muted" />
        <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.2} style={styles.notice}>
          Not for emergencies. Call emergency services instead.
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  notice: { flex: 1 },
});
