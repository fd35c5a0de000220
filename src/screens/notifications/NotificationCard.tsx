import { StyleSheet, View } from 'react-native';

import type { Notification } from '../../api/generated';
import { AppText, Card, IconDisc, Stack } from '../../components';
import { applyOpacity, colors, spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { CATEGORY_APPEARANCE } from './categories';

export function NotificationCard({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  const { category, title, body, createdAt, readAt } = notification;
  // A newer server can send a category that this release does not know.
  const { icon, tone } = CATEGORY_APPEARANCE[category] ?? CATEGORY_APPEARANCE.member;
  const isUnread = readAt === null;
  const relativeTime = formatRelativeTime(createdAt);

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${relativeTime}`}
      style={[styles.card, isUnread && styles.unreadCard]}
    >
      <IconDisc name={icon} tone={tone} />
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
