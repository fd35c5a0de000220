import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { SIGNED_IN_AUDIENCES } from '../audiences';
import { defineScreen } from '../defineRoute';

export const notificationsRoutes = {
  Notifications: defineScreen({
    component: NotificationsScreen,
    title: 'Notifications',
    path: 'notifications',
    audiences: SIGNED_IN_AUDIENCES,
  }),
  NotificationSettings: defineScreen({
    component: NotificationSettingsScreen,
    title: 'Notifications',
    path: 'settings/notifications',
    audiences: SIGNED_IN_AUDIENCES,
  }),
};
