import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import { notificationSchema } from '../../schemas/notifications/notifications.js';
import { notificationTargetSchema } from '../../schemas/notifications/notificationTargets.js';
import { ACCESS } from '../../services/access.js';
import {
  listNotifications,
  listPhoneNotifications,
  markNotificationsRead,
} from '../../services/notifications/notificationInbox.js';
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
    operationId: 'listPhoneNotifications',
    summary: "List the caller's recent unread notifications whose category is on for the phone, newest first",
    method: 'get',
    path: '/me/notifications/phone',
    access: ACCESS.signedIn,
    response: z.array(notificationSchema),
    handle: ({ context, actor }) => listPhoneNotifications(context, actor.id),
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
    summary: 'Mark as read one notification, those that open target, or all when both are omitted',
    method: 'post',
    path: '/me/notifications/read',
    access: ACCESS.signedIn,
    body: z.object({ notificationId: idSchema.optional(), target: notificationTargetSchema.optional() }),
    handle: ({ context, actor, body }) => markNotificationsRead(context, actor.id, body),
  }),
];
