import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import type { Intake, IntakeInput, UnitSystem } from '../../api/generated';
import { zIntakeInput } from '../../api/generated/zod.gen';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  formatNumberInput,
  getNumberRange,
} from '../../utils/numbers';
import {
  convertFromFeetAndInches,
  convertFromMetric,
  convertToFeetAndInches,
  createQuantitySchema,
} from '../../utils/units';

const fields = zIntakeInput.shape;

export const MAX_INJURIES_LENGTH = fields.injuries.maxLength ?? undefined;

function createChoiceSchema<Value>(schema: z.ZodType<Value>) {
  return z.custom<Value>((value) => schema.safeParse(value).success, 'Choose the closest one.');
}

const heightTextSchema = z.object({ centimeters: z.string(), feet: z.string(), inches: z.string() });

const HEIGHT_SCHEMAS = {
  metric: heightTextSchema
    .extend({ centimeters: createQuantitySchema('height', 'metric', getNumberRange(fields.heightCm)) })
    .transform(({ centimeters }) => centimeters),
  imperial: heightTextSchema
    .extend({
      feet: createNumberSchema({ min: 4, max: 7, isInteger: true, unit: 'ft' }),
      inches: createOptionalNumberSchema({ min: 0, max: 11.9, unit: 'in' }),
    })
    .transform(({ feet, inches }) => convertFromFeetAndInches(feet, inches ?? 0))
    .refine((heightCm) => fields.heightCm.safeParse(heightCm).success, {
      path: ['inches'],
      message: 'Enter up to 7 ft 6 in.',
    }),
};

const dislikedIngredientsSchema = z
  .string()
  .transform((text) =>
    text
      .split(/[,;\n]/)
      .map((name) => name.trim())
      .filter(Boolean),
  )
  .refine(
    (names) => fields.dislikedIngredients.safeParse(names).success,
    'List up to 30 short names, with commas between.',
  );

function createIntakeSchema(units: UnitSystem) {
  return z
    .object({
      goal: createChoiceSchema(fields.goal),
      ageYears: createNumberSchema({ ...getNumberRange(fields.ageYears), isInteger: true }),
      height: HEIGHT_SCHEMAS[units],
      weight: createQuantitySchema('weight', units, getNumberRange(fields.startWeightKg)),
      activityLevel: createChoiceSchema(fields.activityLevel),
      experienceLevel: createChoiceSchema(fields.experienceLevel),
      injuries: fields.injuries,
      isPregnantOrBreastfeeding: fields.isPregnantOrBreastfeeding,
      exclusions: fields.exclusions,
      dislikedIngredients: dislikedIngredientsSchema,
    })
    .transform(({ height, weight, ...answers }): IntakeInput => ({
      ...answers,
      heightCm: height,
      startWeightKg: weight,
    }));
}

export type IntakeValues = z.input<ReturnType<typeof createIntakeSchema>>;
export type IntakeForm = ReturnType<typeof useIntakeForm>;

const EMPTY_VALUES: DefaultValues<IntakeValues> = {
  ageYears: '',
  height: { centimeters: '', feet: '', inches: '' },
  weight: '',
  injuries: '',
  isPregnantOrBreastfeeding: false,
  exclusions: [],
  dislikedIngredients: '',
};

function formatHeightInput(heightCm: number): IntakeValues['height'] {
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return { centimeters: formatNumberInput(heightCm, 0), feet: String(feet), inches: String(inches) };
}

function formatWeightInput(weightKg: number, units: UnitSystem): string {
  return formatNumberInput(convertFromMetric('weight', weightKg, units));
}

export function useIntakeForm(units: UnitSystem, intake?: Intake) {
  return useForm<IntakeValues, unknown, IntakeInput>({
    resolver: zodResolver(createIntakeSchema(units)),
    defaultValues: intake
      ? {
          ...intake,
          ageYears: String(intake.ageYears),
          height: formatHeightInput(intake.heightCm),
          weight: formatWeightInput(intake.startWeightKg, units),
          dislikedIngredients: intake.dislikedIngredients.join(', '),
        }
      : EMPTY_VALUES,
    mode: 'onTouched',
  });
}

/** Rewrites the typed height and weight from `units` to `nextUnits`. Invalid text stays as typed. */
export function convertMeasurements(form: IntakeForm, units: UnitSystem, nextUnits: UnitSystem): void {
  const { height, weight } = createIntakeSchema(units).in.shape;
  const heightCm = height.safeParse(form.getValues('height')).data;
  const weightKg = weight.safeParse(form.getValues('weight')).data;
  if (heightCm) form.setValue('height', formatHeightInput(heightCm));
  if (weightKg) form.setValue('weight', formatWeightInput(weightKg, nextUnits));
  form.clearErrors(['height', 'weight']);
}
