import { z } from 'zod';
import { SESSION_KINDS } from '../domain/enums.js';
import { timestampSchema } from './common.js';

export const groupSessionSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(SESSION_KINDS).meta({ id: 'SessionKind' }),
    title: z.string(),
    startsAt: timestampSchema,
    durationMin: z.int(),
    joinUrl: z.string(),
  })
  .meta({ id: 'GroupSession' });
