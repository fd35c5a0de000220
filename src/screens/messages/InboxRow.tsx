import { useNavigation } from '@react-navigation/native';
import { differenceInHours } from 'date-fns/differenceInHours';
import { StyleSheet } from 'react-native';

import type { InboxThread } from '../../api/generated';
import { AppText, Avatar, CountBadge, Row, Stack, Touchable } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useClockValue } from '../../hooks/useLocalToday';
import { spacing } from '../../theme';
import { formatElapsedTime, formatRelativeTime } from '../../utils/dates';
import { PLAN_UPDATES } from './PlanUpdateCard';

/** Lower than the 24-hour reply target, so that a thread is marked urgent before it is overdue. */
const URGENT_WAIT_HOURS = 12;

function describeAttachment({ recipeId, contentId }: InboxThread['lastMessage']): string {
  if (recipeId) return 'Recipe';
  return contentId ? 'Workout' : 'Photo';
}

function formatPreview(message: InboxThread['lastMessage'], staffId: string): string {
  const { body, planUpdate, senderId, isFromMember } = message;
  if (planUpdate) return PLAN_UPDATES[planUpdate.kind].title;
  const text = body.replace(/\s+/g, ' ') || describeAttachment(message);
  if (isFromMember) return text;
  return `${senderId === staffId ? 'You' : 'Team'}: ${text}`;
}

export function InboxRow({
  thread: { member, coach, waitingSince, unreadCount, lastMessage },
}: {
  thread: InboxThread;
}) {
  const navigation = useNavigation();
  const { id: staffId } = useAccount();
  const timeLabel = useClockValue((now) =>
    waitingSince
      ? `Waiting ${formatElapsedTime(waitingSince, now)}`
      : formatRelativeTime(lastMessage.sentAt, now),
  );
  const isUrgent = useClockValue(
    (now) => waitingSince !== null && differenceInHours(now, waitingSince) >= URGENT_WAIT_HOURS,
  );
  const waitingTone = isUrgent ? 'error' : 'amber';
  const preview = formatPreview(lastMessage, staffId);

  return (
    <Touchable
      aria-label={[member.displayName, timeLabel, unreadCount > 0 && `${unreadCount} unread`, preview]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Thread', { memberId: member.id })}
      style={styles.row}
    >
      <Avatar name={member.displayName} size={44} />
      <Stack flex gap={2}>
        <Row gap="sm">
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {member.displayName}
          </AppText>
          <AppText
            variant={waitingSince ? 'smallStrong' : 'small'}
            tone={waitingSince ? waitingTone : 'muted'}
          >
            {timeLabel}
          </AppText>
        </Row>
        <Row gap="sm">
          <AppText
            variant="caption"
            tone={unreadCount > 0 ? 'default' : 'muted'}
            numberOfLines={2}
            style={styles.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </Row>
        {coach?.id !== staffId && (
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {coach ? `Coach: ${coach.displayName}` : 'No coach yet'}
          </AppText>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
