import { z } from 'zod';
import { createTextSchema } from '../common.js';
import { messageTemplateSchema } from './messages.js';

export const MAX_SAVED_REPLY_COUNT = 100;

export const savedReplyInputSchema = z
  .object({ title: createTextSchema(1, 40), body: messageTemplateSchema })
  .meta({ id: 'SavedReplyInput' });

export type SavedReplyInput = z.output<typeof savedReplyInputSchema>;

export const savedReplySchema = z
  .object({ id: z.uuid(), title: z.string(), body: z.string() })
  .meta({ id: 'SavedReply' });
