import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { TargetValues } from '../../../api/generated';
import { zMacroTargetInput } from '../../../api/generated/zod.gen';
import { LIMITS } from '../../../utils/limits';
import { calculateKcal, doMacrosMatchKcal, formatKcal } from '../../../utils/macros';
import { createIntegerSchema, formatNumber } from '../../../utils/numbers';

export type TargetField = keyof TargetValues;
export type TargetTexts = Record<TargetField, string>;

const fieldsSchema = z.object({
  kcal: createIntegerSchema(zMacroTargetInput.shape.kcal, 'kcal'),
  proteinG: createIntegerSchema(zMacroTargetInput.shape.proteinG, 'g'),
  carbsG: createIntegerSchema(zMacroTargetInput.shape.carbsG, 'g'),
  fatG: createIntegerSchema(zMacroTargetInput.shape.fatG, 'g'),
});

export const targetSchema = fieldsSchema.pipe(
  z.custom<TargetValues>().superRefine((target, context) => {
    if (doMacrosMatchKcal(target)) return;
    const tolerancePercent = formatNumber(LIMITS.MACRO_KCAL_TOLERANCE * 100);
    const message = `These macros add up to ${formatKcal(target)}. Keep the two within ${tolerancePercent}%.`;
    context.addIssue({ code: 'custom', path: ['kcal'], message });
  }),
);

export function toTargetTexts(target: TargetValues | null): TargetTexts {
  const formatField = (field: TargetField) => (target ? formatNumber(target[field]) : '');
  return {
    kcal: formatField('kcal'),
    proteinG: formatField('proteinG'),
    carbsG: formatField('carbsG'),
    fatG: formatField('fatG'),
  };
}

/** The change that keeps kcal and macros equal after an edit: carbs follow kcal, and kcal follows a macro. */
export function findBalancingChange(
  texts: TargetTexts,
  editedField: TargetField,
): [TargetField, string] | null {
  if (editedField !== 'kcal') {
    const macros = fieldsSchema.omit({ kcal: true }).safeParse(texts).data;
    return macros ? ['kcal', formatNumber(calculateKcal(macros))] : null;
  }
  const values = fieldsSchema.omit({ carbsG: true }).safeParse(texts).data;
  if (!values) return null;
  const carbsKcal = values.kcal - calculateKcal({ ...values, carbsG: 0 });
  return ['carbsG', formatNumber(Math.max(0, carbsKcal / 4))];
}

export function areTargetsEqual(first: TargetValues | null, second: TargetValues | null): boolean {
  return (['kcal', 'proteinG', 'carbsG', 'fatG'] as const).every(
    (field) => first?.[field] === second?.[field],
  );
}

export type TargetForm = UseFormReturn<TargetTexts, unknown, TargetValues>;
