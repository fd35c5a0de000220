import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import { notificationSchema } from '../../schemas/notifications/notifications.js';
import { ACCESS } from '../../services/access.js';
import { listNotifications, markNotificationsRead } from '../../services/notifications/notificationInbox.js';
import { countUnreadNotifications } from '../../services/notifications/notifications.js';
import { defineRoute } from '../defineRoute.js';

const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadNotificationCount' });

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    method: 'get',
    path: '/me/notifications',
    access: ACCESS.signedIn,
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema).meta({ id: 'NotificationPage' }),
    handle: ({ context, actor, query }) => listNotifications(context, actor.id, query),
  }),
  defineRoute({
    operationId: 'getUnreadNotificationCount',
    summary: "Count the caller's unread notifications",
    method: 'get',
    path: '/me/notifications/unread-count',
    access: ACCESS.signedIn,
    response: unreadCountSchema,
    handle: async ({ context, actor }) => ({
      unreadCount: await countUnreadNotifications(context, actor.id),
    }),
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark one notification as read, or all of them when notificationId is omitted',
    method: 'post',
    path: '/me/notifications/read',
    access: ACCESS.signedIn,
    body: z.object({ notificationId: idSchema.optional() }),
    handle: ({ context, actor, body }) => markNotificationsRead(context, actor.id, body.notificationId),
  }),
];
