import { z } from 'zod';
import {
  doMacrosMatchKcal,
  MAX_TARGET_KCAL,
  MIN_TARGET_KCAL,
  TARGET_CAUTIONS,
} from '../domain/macroTargets.js';

const targetFields = { kcal: z.int(), proteinG: z.int(), carbsG: z.int(), fatG: z.int() };

export const targetValuesSchema = z.object(targetFields).meta({ id: 'TargetValues' });

export const macroTargetSchema = z
  .object({ id: z.uuid(), ...targetFields, effectiveFrom: z.string(), setBy: z.uuid().nullable() })
  .meta({ id: 'MacroTarget' });

export const macroTargetInputSchema = z
  .object({
    kcal: z.int().min(MIN_TARGET_KCAL).max(MAX_TARGET_KCAL),
    proteinG: z.int().min(0).max(600),
    carbsG: z.int().min(0).max(1500),
    fatG: z.int().min(0).max(600),
  })
  .refine(doMacrosMatchKcal, {
    path: ['kcal'],
    message: 'kcal must be within 5% of 4·proteinG + 4·carbsG + 9·fatG',
  })
  .meta({ id: 'MacroTargetInput' });

export const targetCautionSchema = z.enum(TARGET_CAUTIONS).meta({ id: 'TargetCaution' });

export const targetSuggestionSchema = z
  .object({
    target: targetValuesSchema,
    bmrKcal: z.int(),
    activityLevel: z.number(),
    goalFactor: z.number(),
    weightKg: z.number(),
    cautions: z.array(targetCautionSchema),
  })
  .meta({ id: 'TargetSuggestion' });
