import { z } from 'zod';
import { ACTIVITY_LEVELS, EXCLUSION_TAGS, EXPERIENCE_LEVELS, GOALS } from '../../domain/enums.js';
import { HABIT_TYPES } from '../../domain/habits/habits.js';
import { LIFE_STAGES } from '../../domain/lifeStage.js';
import {
  createTextSchema,
  personSchema,
  timestampSchema,
  versionInputSchema,
  versionSchema,
} from '../common.js';

export const lifeStageSchema = z.enum(LIFE_STAGES).meta({ id: 'LifeStage' });

const exclusionTagSchema = z.enum(EXCLUSION_TAGS).meta({ id: 'ExclusionTag' });

export const MAX_DISLIKE_COUNT = 30;
export const dislikesSchema = z.array(createTextSchema(1, 60)).max(MAX_DISLIKE_COUNT);

const intakeFields = {
  ageYears: z.int().min(18).max(100),
  heightCm: z.number().min(120).max(230),
  startWeightKg: z.number().min(HABIT_TYPES.weight_kg.minValue).max(HABIT_TYPES.weight_kg.maxValue),
  goal: z.enum(GOALS).meta({ id: 'Goal' }),
  activityLevel: z.literal(ACTIVITY_LEVELS).meta({ id: 'ActivityLevel' }),
  experienceLevel: z.enum(EXPERIENCE_LEVELS).meta({ id: 'ExperienceLevel' }),
  injuries: createTextSchema(0, 1000),
  exclusions: z.array(exclusionTagSchema).max(EXCLUSION_TAGS.length),
  dislikedIngredients: dislikesSchema,
  lifeStage: lifeStageSchema.nullable(),
};

export const intakeInputSchema = z
  .object({ ...intakeFields, version: versionInputSchema })
  .meta({ id: 'IntakeInput' });
export const intakeSchema = z
  .object({ ...intakeFields, submittedAt: timestampSchema })
  .meta({ id: 'Intake' });
export const editableIntakeSchema = intakeSchema
  .extend({ version: versionSchema })
  .meta({ id: 'EditableIntake' });

export const cohortSchema = z
  .object({
    id: z.uuid(),
    coach: personSchema.nullable(),
    sessionId: z.uuid(),
    sessionAt: timestampSchema,
    durationMin: z.int(),
    capacity: z.int(),
    seatedCount: z.int(),
  })
  .meta({ id: 'Cohort' });

export const isCoachChosenSchema = z
  .boolean()
  .meta({ description: 'An admin chose the coach, who stays when the cohort changes.' });

export const onboardingSchema = z
  .object({
    cohort: cohortSchema.nullable().meta({ description: 'Null before intake and on the waitlist.' }),
    seatVersion: versionSchema,
    isCoachChosen: isCoachChosenSchema,
    isPlanConfirmed: z.boolean(),
  })
  .meta({ id: 'Onboarding' });
