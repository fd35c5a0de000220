import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { MAX_TEMPLATE_WEEK_COUNT } from '../../domain/training/training.js';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  personSchema,
  versionInputSchema,
  versionSchema,
} from '../common.js';
import { contentItemSchema } from './content.js';
import { dayContentIdsSchema } from './training.js';

const templateFields = { id: z.uuid(), title: z.string(), description: z.string(), weekCount: z.int() };

export const programTemplateSummarySchema = z
  .object({ ...templateFields, workoutCount: z.int() })
  .meta({ id: 'ProgramTemplateSummary' });

export const programTemplateSchema = z
  .object({
    ...templateFields,
    version: versionSchema,
    successor: z.object({ id: z.uuid(), title: z.string() }).nullable(),
    days: z.array(z.array(contentItemSchema)),
  })
  .meta({ id: 'ProgramTemplate', description: '`days` holds the items of each day from the start date on.' });

export const programTemplateInputSchema = z
  .object({
    version: versionInputSchema,
    title: createTextSchema(1, 80),
    description: createTextSchema(0, 300),
    successorId: idSchema
      .nullish()
      .meta({ description: 'The template that follows. Omitted, it stays as stored.' }),
    days: z
      .array(dayContentIdsSchema)
      .min(daysInWeek)
      .max(MAX_TEMPLATE_WEEK_COUNT * daysInWeek)
      .refine((days) => days.length % daysInWeek === 0, 'length must be a multiple of 7'),
  })
  .meta({ id: 'ProgramTemplateInput' });

export const templateStartSchema = z.object({ templateId: idSchema, startDate: localDateSchema });

export const templateApplicationSchema = templateStartSchema
  .extend({
    isRepeat: z.boolean().default(false).meta({
      description: 'Keeps the upcoming days of earlier applications of the template; false removes them.',
    }),
    overwrittenDays: z
      .array(z.object({ memberId: idSchema, date: localDateSchema, version: versionInputSchema.unwrap() }))
      .default([])
      .meta({
        description:
          "The preview's `editedDays` to overwrite. Any other, or one with a stale version, is kept.",
      }),
  })
  .meta({ id: 'TemplateApplication' });

export const templateApplicationResultSchema = z
  .object({ memberCount: z.int(), keptDayCount: z.int() })
  .meta({ id: 'TemplateApplicationResult' });

const editedDaySchema = z
  .object({
    date: z.string(),
    version: versionSchema,
    titles: z.array(z.string()),
    templateTitles: z.array(z.string()).nullable().meta({ description: 'Null for a day in `earlierRange`.' }),
  })
  .meta({
    id: 'EditedDay',
    description: 'A day that staff edited manually and that differs from the template.',
  });

export const templatePreviewSchema = z
  .object({
    member: personSchema,
    replacedDayCount: z.int().meta({ description: 'Planned days that would change, besides `editedDays`.' }),
    earlierRange: z.object({ from: z.string(), to: z.string() }).nullable().meta({
      description: 'Spans the upcoming days of earlier applications that this one does not cover.',
    }),
    editedDays: z.array(editedDaySchema),
  })
  .meta({ id: 'TemplatePreview' });
