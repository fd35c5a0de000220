import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components';
import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications"
      tone="primary"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
