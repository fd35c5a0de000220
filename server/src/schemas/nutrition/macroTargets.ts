import { z } from 'zod';
import {
  doMacrosMatchKcal,
  MAX_TARGET_KCAL,
  MIN_TARGET_FAT_G,
  MIN_TARGET_KCAL,
  MIN_TARGET_PROTEIN_G,
  TARGET_CAUTIONS,
} from '../../domain/nutrition/macroTargets.js';
import { versionInputSchema, versionSchema } from '../common.js';

const targetFields = { kcal: z.int(), proteinG: z.int(), carbsG: z.int(), fatG: z.int() };

export const targetValuesSchema = z.object(targetFields).meta({ id: 'TargetValues' });

export const macroTargetSchema = z
  .object({
    id: z.uuid(),
    ...targetFields,
    effectiveFrom: z.string(),
    setBy: z.uuid().nullable(),
    isRaisedForPregnancy: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'MacroTarget' });

export const currentMacroTargetSchema = z
  .object({
    target: macroTargetSchema.nullable(),
    pregnancyMinimumKcal: z.int().nullable().meta({
      description: 'Maintenance while the intake reports pregnancy or breastfeeding; otherwise null.',
    }),
  })
  .meta({ id: 'CurrentMacroTarget' });

export const macroTargetInputSchema = z
  .object({
    kcal: z.int().min(MIN_TARGET_KCAL).max(MAX_TARGET_KCAL),
    proteinG: z.int().min(MIN_TARGET_PROTEIN_G).max(600),
    carbsG: z.int().min(0).max(1500),
    fatG: z.int().min(MIN_TARGET_FAT_G).max(600),
    version: versionInputSchema,
    isDeficitConfirmed: z.boolean().optional().meta({
      description: 'Lets staff save a kcal below pregnancyMinimumKcal.',
    }),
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
