import { z } from 'zod';
import { SESSION_KINDS } from '../domain/enums.js';
import { MAX_SESSION_MINUTES } from '../domain/groupSessions.js';
import { createTextSchema, idSchema, personSchema, timestampInputSchema, timestampSchema } from './common.js';
import { mediaSchema } from './media.js';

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

export const groupSessionDetailSchema = groupSessionSchema
  .extend({
    description: z.string(),
    joinUrl: z.string().nullable().meta({ description: 'Null once the session is cancelled or has ended.' }),
    host: personSchema.nullable(),
    recording: mediaSchema.nullable(),
    isCancelled: z.boolean(),
    isRepeating: z.boolean(),
    cohort: z
      .object({
        id: z.uuid(),
        capacity: z.int(),
        seatedCount: z.int(),
        members: z
          .array(personSchema)
          .meta({ description: 'The seated members whom the caller may access.' }),
      })
      .nullable(),
  })
  .meta({ id: 'GroupSessionDetail' });

const meetingFields = {
  durationMin: z.int().min(10).max(MAX_SESSION_MINUTES),
  joinUrl: createTextSchema(1, 1000)
    .regex(/^https:\/\/\S+$/i)
    .refine((text) => URL.canParse(text), 'must be an https URL'),
};

const weeklySessionFields = {
  title: createTextSchema(1, 80),
  description: createTextSchema(0, 1000),
  startsAt: timestampInputSchema,
  ...meetingFields,
};

export const sessionScopeSchema = z
  .enum(['single', 'following'])
  .meta({ id: 'SessionScope', description: '`following` also covers the later sessions of a series.' });

export const newWeeklySessionSchema = z
  .object({
    ...weeklySessionFields,
    isRepeating: z
      .boolean()
      .meta({ description: "Repeats at the same wall-clock time in the caller's time zone." }),
  })
  .meta({ id: 'NewWeeklySession' });

export const weeklySessionUpdateSchema = z
  .object({ ...weeklySessionFields, scope: sessionScopeSchema })
  .meta({ id: 'WeeklySessionUpdate' });

export const cohortInputSchema = z
  .object({
    coachId: idSchema,
    capacity: z.int().min(1).max(8),
    sessionAt: timestampInputSchema,
    ...meetingFields,
  })
  .meta({ id: 'CohortInput' });
