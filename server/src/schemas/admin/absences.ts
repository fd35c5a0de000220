import { z } from 'zod';
import { countDaysBetween } from '../../domain/dates.js';
import { idSchema, localDateSchema, personSchema, versionInputSchema, versionSchema } from '../common.js';

export const MAX_ABSENCE_DAYS = 365;

export const absenceInputSchema = z
  .object({
    coachId: idSchema,
    coveringCoachId: idSchema,
    firstDate: localDateSchema,
    lastDate: localDateSchema,
    version: versionInputSchema,
  })
  .refine(({ coachId, coveringCoachId }) => coachId !== coveringCoachId, {
    path: ['coveringCoachId'],
    message: 'coveringCoachId equals coachId',
  })
  .refine(
    ({ firstDate, lastDate }) =>
      firstDate <= lastDate && countDaysBetween(firstDate, lastDate) < MAX_ABSENCE_DAYS,
    { path: ['lastDate'], message: `firstDate to lastDate must span 1 to ${MAX_ABSENCE_DAYS} days` },
  )
  .meta({ id: 'AbsenceInput' });

export type AbsenceInput = z.output<typeof absenceInputSchema>;

const absenceSchema = z
  .object({
    id: z.uuid(),
    coach: personSchema,
    coveringCoach: personSchema,
    firstDate: z.iso.date(),
    lastDate: z.iso.date(),
    isInProgress: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'Absence' });

export const absenceListSchema = z
  .object({ absences: z.array(absenceSchema), staff: z.array(personSchema) })
  .meta({ id: 'AbsenceList' });
