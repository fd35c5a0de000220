import { z } from 'zod';
import { createTextSchema, idSchema, personSchema, timestampSchema } from '../common.js';

export const staffNoteInputSchema = z
  .object({ id: idSchema, body: createTextSchema(1, 2000) })
  .meta({ id: 'StaffNoteInput' });

export const staffNoteSchema = z
  .object({ id: z.uuid(), body: z.string(), author: personSchema.nullable(), createdAt: timestampSchema })
  .meta({ id: 'StaffNote' });
