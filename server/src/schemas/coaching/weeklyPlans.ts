import { z } from 'zod';
import { DRAFT_INPUTS } from '../../domain/coaching/weeklyPlans.js';
import { NUTRIENTS } from '../../domain/nutrition/mealPlanTolerance.js';
import { idSchema, personSchema, versionInputSchema, versionSchema } from '../common.js';

/** Each member takes a transaction, so this bounds the duration of a request. */
export const MAX_WEEKLY_PLAN_BATCH_SIZE = 20;

const planBlockerSchema = z
  .discriminatedUnion('reason', [
    z.object({ reason: z.literal('pregnancy_review') }),
    z.object({ reason: z.literal('check_in_waiting'), checkInId: z.uuid() }),
    z.object({ reason: z.literal('no_target') }),
    z.object({ reason: z.literal('not_drafted') }),
    z.object({ reason: z.literal('edited') }),
    z.object({ reason: z.literal('start_passed') }),
    z.object({ reason: z.literal('input_changed'), input: z.enum(DRAFT_INPUTS) }),
    z.object({
      reason: z.literal('off_target'),
      nutrient: z.enum(NUTRIENTS),
      difference: z.int().meta({ description: 'Planned minus target, averaged over the `dayCount` days.' }),
      dayCount: z.int(),
    }),
    z.object({ reason: z.literal('partly_paused'), dayCount: z.int() }),
    z.object({ reason: z.literal('no_successor') }),
    z.object({ reason: z.literal('pain_report') }),
    z.object({ reason: z.literal('program_in_pregnancy') }),
  ])
  .meta({ id: 'PlanBlocker' });

const dateRangeFields = { from: z.iso.date(), to: z.iso.date() };

const weeklyPlanSchema = z
  .object({
    member: personSchema,
    today: z.iso.date(),
    status: z.enum(['ready', 'blocked', 'paused', 'lapsed']),
    version: versionSchema,
    blockers: z.array(planBlockerSchema).meta({ description: 'Most urgent first.' }),
    isDraftNeeded: z
      .boolean()
      .meta({ description: 'The week has no draft, or a stale one that nobody edited.' }),
    pausedRange: z.object(dateRangeFields).nullable(),
    meals: z
      .object({
        ...dateRangeFields,
        shoppingDate: z.iso.date(),
        recipeCount: z.int(),
        groceryItemCount: z.int(),
        pictureIds: z.array(z.string()),
      })
      .nullable()
      .meta({ description: 'Null when only the program is due.' }),
    program: z
      .object({
        lastDate: z.iso.date(),
        successor: z.object({ id: z.uuid(), title: z.string(), startDate: z.iso.date() }).nullable(),
      })
      .nullable()
      .meta({ description: 'Null unless the program is ending.' }),
  })
  .meta({ id: 'WeeklyPlan' });

export const weeklyPlanListSchema = z
  .object({
    coachId: z.uuid().meta({ description: 'The coach whose members are listed.' }),
    coaches: z.array(personSchema).meta({ description: 'Staff who have members. Empty for a coach.' }),
    plans: z.array(weeklyPlanSchema),
    plannedAheadCount: z.int().meta({ description: 'Active members for whom nothing is due.' }),
  })
  .meta({ id: 'WeeklyPlanList' });

export const weeklyDraftInputSchema = z.object({
  memberIds: z.array(idSchema).min(1).max(MAX_WEEKLY_PLAN_BATCH_SIZE),
});

export const weeklyPublicationInputSchema = z.object({
  plans: z
    .array(z.object({ memberId: idSchema, version: versionInputSchema.unwrap() }))
    .min(1)
    .max(MAX_WEEKLY_PLAN_BATCH_SIZE),
});

export const weeklyPublicationResultSchema = z
  .object({
    memberId: z.uuid(),
    outcome: z.enum(['published', 'already_published', 'changed', 'unavailable', 'failed']).meta({
      description:
        '`changed`: no longer ready at that version. `unavailable`: the caller has no such member. `failed`: a server error.',
    }),
  })
  .meta({ id: 'WeeklyPublicationResult' });
