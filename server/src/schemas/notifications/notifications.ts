import { z } from 'zod';
import { NOTIFICATION_CATEGORIES } from '../../domain/enums.js';
import { NOTIFICATION_CHANNELS } from '../../domain/notifications/notificationRules.js';
import { timestampSchema } from '../common.js';
import { notificationTargetSchema } from './notificationTargets.js';

const categorySchema = z.enum(NOTIFICATION_CATEGORIES).meta({ id: 'NotificationCategory' });
const channelSchema = z.enum(NOTIFICATION_CHANNELS).meta({ id: 'NotificationChannel' });

export const notificationSchema = z
  .object({
    id: z.uuid(),
    category: categorySchema,
    title: z.string(),
    body: z.string(),
    target: notificationTargetSchema,
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationCreatedEvent = {
  name: 'notification:new',
  payload: notificationSchema
    .extend({
      isBroadcast: z
        .boolean()
        .meta({ description: 'Many users receive it at once: delay any refetch at random.' }),
    })
    .meta({ id: 'NotificationCreated' }),
};

const channelSwitchSchema = z.object({ channel: channelSchema, isEnabled: z.boolean() });

export const notificationSettingSchema = channelSwitchSchema
  .extend({ category: categorySchema })
  .meta({ id: 'NotificationSetting' });

export const notificationSettingsSchema = z
  .object({
    categories: z.array(z.object({ category: categorySchema, channels: z.array(channelSwitchSchema) })),
  })
  .meta({ id: 'NotificationSettings' });
