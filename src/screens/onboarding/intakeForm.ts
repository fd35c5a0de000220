import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import type { EditableIntake, IntakeInput, UnitSystem } from '../../api/generated';
import { zIntakeInput, zUnitSystem } from '../../api/generated/zod.gen';
import { LIMITS } from '../../utils/limits';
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
import type { TrainingSetup } from '../training/exercises/TrainingSetupFields';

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
      inches: createOptionalNumberSchema({ min: 0, max: 11.99, unit: 'in' }),
    })
    .transform(({ feet, inches }) => convertFromFeetAndInches(feet, inches ?? 0))
    .refine((heightCm) => fields.heightCm.safeParse(heightCm).success, {
      path: ['inches'],
      message: 'Enter up to 7 ft 6 in.',
    }),
};

export function splitDislikes(text: string): string[] {
  const entries = text.split(/[,;\n]/).map((entry) => entry.trim());
  return [...new Set(entries.filter(Boolean))];
}

export const dislikedIngredientsSchema = z
  .string()
  .transform(splitDislikes)
  .refine(
    (entries) => fields.dislikedIngredients.safeParse(entries).success,
    `List up to ${LIMITS.MAX_DISLIKE_COUNT} short names, with commas between.`,
  );

/** The unrounded values from which the height and weight texts were last formatted. */
interface ExactMeasurements {
  heightCm?: number;
  weightKg?: number;
}

function formatHeightInput(heightCm: number): z.input<typeof heightTextSchema> {
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return { centimeters: formatNumberInput(heightCm), feet: String(feet), inches: String(inches) };
}

function formatWeightInput(weightKg: number, units: UnitSystem): string {
  return formatNumberInput(convertFromMetric('weight', weightKg, units));
}

/** A text that still equals the rounded form of a value in `exact` yields that value. */
function createMeasurementSchemas(units: UnitSystem, { heightCm, weightKg }: ExactMeasurements) {
  const heightSchema = HEIGHT_SCHEMAS[units];
  const weightSchema = createQuantitySchema('weight', units, getNumberRange(fields.startWeightKg));
  const roundedHeightCm = heightCm && heightSchema.safeParse(formatHeightInput(heightCm)).data;
  const roundedWeightKg = weightKg && weightSchema.safeParse(formatWeightInput(weightKg, units)).data;
  return {
    height: heightSchema.transform((value) => (heightCm && value === roundedHeightCm ? heightCm : value)),
    weight: weightSchema.transform((value) => (weightKg && value === roundedWeightKg ? weightKg : value)),
  };
}

function createIntakeSchema(units: UnitSystem, exactMeasurements: ExactMeasurements) {
  return z
    .object({
      units: zUnitSystem,
      exactMeasurements: z.custom<ExactMeasurements>(),
      goal: createChoiceSchema(fields.goal),
      ageYears: createNumberSchema({ ...getNumberRange(fields.ageYears), isInteger: true }),
      ...createMeasurementSchemas(units, exactMeasurements),
      activityLevel: createChoiceSchema(fields.activityLevel),
      experienceLevel: createChoiceSchema(fields.experienceLevel),
      injuries: fields.injuries,
      trainingSetup: z.custom<TrainingSetup>().optional(),
      lifeStage: fields.lifeStage,
      exclusions: fields.exclusions,
      dislikedIngredients: dislikedIngredientsSchema,
    })
    .transform(
      ({
        units: _units,
        exactMeasurements: _exact,
        trainingSetup: _setup,
        height,
        weight,
        ...answers
      }): IntakeInput => ({
        ...answers,
        heightCm: height,
        startWeightKg: weight,
      }),
    );
}

export type IntakeValues = z.input<ReturnType<typeof createIntakeSchema>>;
export type IntakeForm = ReturnType<typeof useIntakeForm>;

export function createEmptyIntakeValues(units: UnitSystem): DefaultValues<IntakeValues> {
  return {
    units,
    exactMeasurements: {},
    ageYears: '',
    height: { centimeters: '', feet: '', inches: '' },
    weight: '',
    injuries: '',
    lifeStage: null,
    exclusions: [],
    dislikedIngredients: '',
  };
}

export function createIntakeValues(intake: EditableIntake, units: UnitSystem): IntakeValues {
  const { heightCm, startWeightKg, submittedAt, version, ...answers } = intake;
  return {
    ...answers,
    units,
    exactMeasurements: { heightCm, weightKg: startWeightKg },
    ageYears: String(intake.ageYears),
    height: formatHeightInput(heightCm),
    weight: formatWeightInput(startWeightKg, units),
    dislikedIngredients: intake.dislikedIngredients.join(', '),
  };
}

export function useIntakeForm(defaultValues: DefaultValues<IntakeValues>) {
  return useForm<IntakeValues, unknown, IntakeInput>({
    resolver: (values, context, options) =>
      zodResolver(createIntakeSchema(values.units, values.exactMeasurements))(values, context, options),
    defaultValues,
    mode: 'onTouched',
  });
}

/** Rewrites the typed height and weight in `nextUnits`. Invalid text stays as typed. */
export function changeFormUnits(form: IntakeForm, nextUnits: UnitSystem): void {
  const { units, exactMeasurements, height, weight } = form.getValues();
  if (nextUnits === units) return;
  const schemas = createMeasurementSchemas(units, exactMeasurements);
  const heightCm = schemas.height.safeParse(height).data;
  const weightKg = schemas.weight.safeParse(weight).data;
  form.setValue('units', nextUnits);
  form.setValue('exactMeasurements', { heightCm, weightKg });
  if (heightCm) form.setValue('height', formatHeightInput(heightCm));
  if (weightKg) form.setValue('weight', formatWeightInput(weightKg, nextUnits));
  form.clearErrors(['height', 'weight']);
}
