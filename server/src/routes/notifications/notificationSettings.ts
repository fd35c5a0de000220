import {
  notificationSettingSchema,
  notificationSettingsSchema,
} from '../../schemas/notifications/notifications.js';
import { ACCESS } from '../../services/access.js';
import {
  getNotificationSettings,
  saveNotificationSetting,
} from '../../services/notifications/notificationSettings.js';
import { defineRoute } from '../defineRoute.js';

export const notificationSettingsRoutes = [
  defineRoute({
    operationId: 'getNotificationSettings',
    summary: "Get the caller's switch for each category and channel",
    method: 'get',
    path: '/me/notification-settings',
    access: ACCESS.signedIn,
    response: notificationSettingsSchema,
    handle: ({ context, actor }) => getNotificationSettings(context, actor),
  }),
  defineRoute({
    operationId: 'saveNotificationSetting',
    summary: 'Turn one category on or off for one channel',
    method: 'patch',
    path: '/me/notification-settings',
    access: ACCESS.signedIn,
    body: notificationSettingSchema,
    handle: ({ context, actor, body }) => saveNotificationSetting(context, actor.id, body),
  }),
];
