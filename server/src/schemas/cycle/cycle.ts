import { z } from 'zod';
import { SYMPTOMS } from '../../domain/cycle/symptoms.js';
import { idSchema, logFields, timestampSchema } from '../common.js';

const symptomSchema = z.enum(SYMPTOMS).meta({ id: 'Symptom' });

const cycleDaySchema = z
  .object({ date: z.string(), isPeriod: z.boolean(), symptoms: z.array(symptomSchema) })
  .meta({ id: 'CycleDay' });

const cycleLogSchema = z
  .object({
    id: z.uuid(),
    isShared: z.boolean(),
    offersPeriod: z.boolean(),
    offeredSymptoms: z.array(symptomSchema),
    days: z.array(cycleDaySchema).meta({ description: 'The logged days of the last year.' }),
    periods: z.array(z.object({ from: z.string(), to: z.string() })).meta({ description: 'Oldest first.' }),
  })
  .meta({ id: 'CycleLog' });

export const cycleLogStateSchema = z
  .object({ log: cycleLogSchema.nullable().meta({ description: 'Null while the log is turned off.' }) })
  .meta({ id: 'CycleLogState' });

export const cycleSharingSchema = z.object({ logId: idSchema, isShared: z.boolean() });

export const cycleDayInputSchema = z
  .object({
    ...logFields,
    logId: idSchema.meta({ description: 'A day of an erased log is acknowledged as empty and not stored.' }),
    isPeriod: z.boolean(),
    symptoms: z.array(symptomSchema).max(SYMPTOMS.length),
  })
  .meta({ id: 'CycleDayInput' });

export const savedCycleDaySchema = cycleDaySchema
  .extend({ logId: z.uuid(), updatedAt: timestampSchema })
  .meta({ id: 'SavedCycleDay' });

export const cycleSummarySchema = z
  .object({
    days: z.array(cycleDaySchema),
    weightPattern: z
      .object({
        changeKg: z.number().meta({ description: '0 when there is no consistent change.' }),
        periodCount: z.int(),
      })
      .nullable()
      .meta({ description: 'How weight usually differs around a period. Null with too little data.' }),
  })
  .meta({ id: 'CycleSummary' });
