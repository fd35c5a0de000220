import { z } from 'zod';
import { FIT_DAY_COUNT } from '../domain/weightTrend.js';
import { createTextSchema, localDateSchema, personSchema, timestampSchema } from './common.js';
import { macroTargetInputSchema, targetCautionSchema, targetValuesSchema } from './macroTargets.js';

const ratingSchema = z.int().min(1).max(5);
const dateRangeSchema = z.object({ from: z.string(), to: z.string() });

const weekFiguresSchema = z
  .object({
    adherencePercent: z.int().nullable(),
    completedItemCount: z.int(),
    dueItemCount: z.int(),
    trainedDayCount: z.int().optional().meta({ description: 'Days with a workout log, scheduled or not.' }),
    meanKcal: z.number().nullable(),
    meanProteinG: z.number().nullable(),
    meanSteps: z.number().nullable(),
    meanSleepMin: z.number().nullable(),
    weeklyRateKg: z.number().nullable(),
  })
  .meta({ id: 'WeekFigures' });

export const checkInFormSchema = z
  .object({
    dueDate: z.string(),
    isDue: z.boolean(),
    date: z.string().meta({ description: 'Her local date.' }),
    figures: weekFiguresSchema,
    foodDays: z
      .array(z.object({ date: z.string(), kcal: z.number(), isPreselected: z.boolean() }))
      .meta({ description: 'The finished days with food logs that she can confirm, oldest first.' }),
  })
  .meta({ id: 'CheckInForm' });

export const checkInInputSchema = z
  .object({
    energy: ratingSchema,
    hunger: ratingSchema,
    stress: ratingSchema,
    win: createTextSchema(0, 1000),
    question: createTextSchema(0, 1000),
    confirmedDates: z.array(localDateSchema).max(FIT_DAY_COUNT),
  })
  .meta({ id: 'CheckInInput' });

export const checkInSchema = z
  .object({
    id: z.uuid(),
    date: z.string(),
    submittedAt: timestampSchema,
    energy: z.int(),
    hunger: z.int(),
    stress: z.int(),
    win: z.string(),
    question: z.string(),
    figures: weekFiguresSchema,
    reply: z.string().nullable(),
    repliedAt: timestampSchema.nullable(),
    coach: personSchema.nullable().meta({ description: 'Who replied.' }),
    targetChange: z.object({ previous: targetValuesSchema.nullable(), next: targetValuesSchema }).nullable(),
    mealPlanRange: dateRangeSchema.nullable(),
  })
  .meta({ id: 'CheckIn' });

export const checkInPromptSchema = z
  .discriminatedUnion('state', [
    z.object({ state: z.literal('due') }),
    z.object({ state: z.literal('replied'), checkInId: z.uuid() }),
  ])
  .meta({ id: 'CheckInPrompt' });

export const weeklyAdjustmentSchema = z
  .object({
    currentTarget: targetValuesSchema.nullable(),
    estimate: z
      .object({
        expenditureKcal: z.int(),
        meanIntakeKcal: z.int(),
        weeklyRateKg: z.number(),
        confirmedDayCount: z.int(),
      })
      .nullable(),
    missing: z
      .object({ confirmedDayCount: z.int(), weighInCount: z.int(), spanDays: z.int() })
      .nullable()
      .meta({ description: 'How much more data the estimate needs. Null when there is an estimate.' }),
    proposal: z
      .object({
        target: targetValuesSchema,
        goalFactor: z.number(),
        isStepLimited: z.boolean(),
        cautions: z.array(targetCautionSchema),
      })
      .nullable(),
  })
  .meta({ id: 'WeeklyAdjustment' });

export const checkInReplyInputSchema = z
  .object({
    reply: createTextSchema(1, 2000),
    target: macroTargetInputSchema.nullable().meta({ description: 'Null keeps her current target.' }),
    mealPlanFrom: localDateSchema
      .nullable()
      .meta({ description: 'The first day of a drafted week to publish.' }),
  })
  .meta({ id: 'CheckInReplyInput' });
