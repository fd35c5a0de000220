import { StyleSheet, View } from 'react-native';

import type { Notification, NotificationCategory } from '../../api/generated';
import { AppText, Card, IconDisc, Stack, type IconName } from '../../components';
import { applyOpacity, colors, spacing, type Tone } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';

const CATEGORY_ICONS: Record<NotificationCategory, { name: IconName; tone: Tone }> = {
  plan: { name: 'restaurant', tone: 'primary' },
  message: { name: 'chatbubble', tone: 'violet' },
  review: { name: 'videocam', tone: 'blue' },
  check_in: { name: 'clipboard', tone: 'primary' },
  session: { name: 'people', tone: 'amber' },
  community: { name: 'chatbubbles', tone: 'primary' },
  billing: { name: 'card', tone: 'amber' },
  member: { name: 'person', tone: 'blue' },
};

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const { category, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const relativeTime = formatRelativeTime(createdAt);

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${relativeTime}`}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      <IconDisc {...CATEGORY_ICONS[category]} />
      <Stack flex gap={2}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {body}
        </AppText>
        <AppText variant="smallStrong" tone={isUnread ? 'primary' : 'muted'} style={styles.time}>
          {relativeTime}
        </AppText>
      </Stack>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 14 },
  unreadCard: { borderColor: applyOpacity(colors.primary, 0.3) },
  time: { marginTop: 2 },
  dot: { width: 8, height: 8, marginTop: spacing.xs, borderRadius: 4 },
  unreadDot: { backgroundColor: colors.primary },
});
