import { z } from 'zod';
import { idSchema } from '../common.js';
import { messageTemplateSchema } from './messages.js';

export const MAX_BROADCAST_RECIPIENT_COUNT = 500;

export const broadcastInputSchema = z
  .object({
    body: messageTemplateSchema,
    memberIds: z.array(idSchema).min(1).max(MAX_BROADCAST_RECIPIENT_COUNT),
  })
  .meta({ id: 'BroadcastInput' });

export type BroadcastInput = z.output<typeof broadcastInputSchema>;

export const broadcastSchema = z
  .object({
    recipientCount: z
      .int()
      .meta({ description: 'Excludes members who are not subscribed, or whom the caller may not access.' }),
  })
  .meta({ id: 'Broadcast' });
