import { z } from 'zod';
import { NOTIFICATION_CATEGORIES } from '../../domain/enums.js';
import { timestampSchema } from '../common.js';
import { notificationTargetSchema } from './notificationTargets.js';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    category: z.enum(NOTIFICATION_CATEGORIES).meta({ id: 'NotificationCategory' }),
    title: z.string(),
    body: z.string(),
    target: notificationTargetSchema,
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationCreatedEvent = { name: 'notification:new', payload: notificationSchema };
