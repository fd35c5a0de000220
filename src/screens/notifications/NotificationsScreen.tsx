import type { Notification } from '../../api/generated';
import { EmptyState, ListScreen, SectionHeader, SkeletonCards, Stack } from '../../components';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../hooks/notifications/useNotifications';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { NotificationCard } from './NotificationCard';
import { PermissionBanner } from './PermissionBanner';

export function NotificationsScreen() {
  const openTarget = useOpenTarget();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const notifications = query.data;

  function markAllRead() {
    markRead.mutate({ body: {} }, { onError: showErrorToast });
  }

  function openNotification({ id, target, readAt }: Notification) {
    if (!readAt) markRead.mutate({ body: { notificationId: id } });
    openTarget(target);
  }

  return (
    <ListScreen
      query={query}
      items={notifications}
      keyExtractor={({ id }) => id}
      renderItem={(notification) => (
        <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
      )}
      listHeader={
        notifications?.length ? (
          <Stack>
            <PermissionBanner />
            <SectionHeader
              title={unreadCount > 0 ? `${unreadCount} unread` : 'All caught up'}
              action={
                unreadCount > 0
                  ? { label: 'Mark all read', icon: 'checkmark-done', onPress: markAllRead }
                  : undefined
              }
            />
          </Stack>
        ) : null
      }
      skeleton={<SkeletonCards heights={[88, 88, 88, 88]} />}
      emptyState={
        <EmptyState
          icon="notifications"
          title="Nothing new yet"
          message="Plan updates, replies and session reminders will appear here."
        />
      }
    />
  );
}
