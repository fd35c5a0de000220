import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { MAX_TEMPLATE_WEEK_COUNT } from '../domain/training.js';
import { createTextSchema, idSchema, localDateSchema } from './common.js';
import { contentItemSchema } from './content.js';
import { dayContentIdsSchema } from './training.js';

const templateFields = { id: z.uuid(), title: z.string(), description: z.string(), weekCount: z.int() };

export const programTemplateSummarySchema = z
  .object({ ...templateFields, workoutCount: z.int() })
  .meta({ id: 'ProgramTemplateSummary' });

export const programTemplateSchema = z
  .object({ ...templateFields, days: z.array(z.array(contentItemSchema)) })
  .meta({ id: 'ProgramTemplate', description: '`days` holds the items of each day from the start date on.' });

export const programTemplateInputSchema = z
  .object({
    title: createTextSchema(1, 80),
    description: createTextSchema(0, 300),
    days: z
      .array(dayContentIdsSchema)
      .min(daysInWeek)
      .max(MAX_TEMPLATE_WEEK_COUNT * daysInWeek)
      .refine((days) => days.length % daysInWeek === 0, 'length must be a multiple of 7'),
  })
  .meta({ id: 'ProgramTemplateInput' });

export const templateApplicationSchema = z
  .object({ templateId: idSchema, startDate: localDateSchema })
  .meta({ id: 'TemplateApplication' });

export const templateApplicationResultSchema = z
  .object({ memberCount: z.int() })
  .meta({ id: 'TemplateApplicationResult' });
