import { z } from 'zod';
import { HABIT_KEYS } from '../../domain/enums.js';
import { memberStatusSchema, suspensionSchema } from '../accounts/accounts.js';
import { personSchema, timestampSchema } from '../common.js';
import { macroTargetSchema } from '../nutrition/macroTargets.js';
import { intakeSchema, lifeStageSchema } from '../onboarding/onboarding.js';

const memberNeedSchema = z
  .discriminatedUnion('reason', [
    z.object({ reason: z.literal('pregnancy_review'), since: timestampSchema, lifeStage: lifeStageSchema }),
    z.object({ reason: z.literal('pain_report'), since: timestampSchema, exerciseName: z.string() }),
    z.object({ reason: z.literal('unanswered_message'), since: timestampSchema }),
    z.object({ reason: z.literal('check_in_waiting'), since: timestampSchema, checkInId: z.uuid() }),
    z.object({ reason: z.literal('review_waiting'), since: timestampSchema, reviewCount: z.int() }),
    z.object({ reason: z.literal('plan_to_confirm') }),
    z.object({ reason: z.literal('fast_weight_loss'), percentPerWeek: z.number() }),
    z.object({
      reason: z.literal('plan_ending'),
      plan: z.enum(['meals', 'workouts', 'both']),
      daysLeft: z.int().nullable().meta({ description: 'Negative once it has ended; null without a plan.' }),
    }),
    z.object({
      reason: z.literal('no_logs'),
      dayCount: z.int().nullable().meta({ description: 'Null when the member has no logs.' }),
    }),
    z.object({ reason: z.literal('adherence_drop'), pointCount: z.int() }),
    z.object({ reason: z.literal('low_adherence'), percent: z.int() }),
    z.object({ reason: z.literal('payment_grace') }),
  ])
  .meta({ id: 'MemberNeed' });

const latestLogSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('food'), daysAgo: z.int(), name: z.string() }),
    z.object({ kind: z.literal('workout'), daysAgo: z.int(), name: z.string() }),
    z.object({ kind: z.literal('custom_habit'), daysAgo: z.int(), name: z.string() }),
    z.object({ kind: z.literal('habit'), daysAgo: z.int(), habitKey: z.enum(HABIT_KEYS), value: z.number() }),
  ])
  .meta({
    id: 'LatestLog',
    description: "The latest manual log. `daysAgo` counts from the member's local date.",
  });

const rosterFields = {
  id: z.uuid(),
  displayName: z.string(),
  status: memberStatusSchema,
  suspension: suspensionSchema.nullable(),
  coach: personSchema.nullable(),
  hasIntake: z.boolean(),
  adherencePercent: z.int().nullable(),
  foodDayCount: z.int().meta({ description: 'Days with a food log, of the 7 that end today.' }),
  proteinDayCount: z.int().meta({ description: "Those with at least 90% of that day's protein target." }),
  unreadMessageCount: z.int(),
  pendingReviewCount: z.int(),
  latestLog: latestLogSchema.nullable(),
  needs: z.array(memberNeedSchema).meta({ description: 'Most urgent first.' }),
};

export const rosterMemberSchema = z.object(rosterFields).meta({ id: 'RosterMember' });

export const rosterCoachSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    memberCount: z.int(),
    waitingThreadCount: z.int(),
    coveringCoach: personSchema.nullable(),
  })
  .meta({ id: 'RosterCoach' });

export const memberOverviewSchema = z
  .object({
    ...rosterFields,
    email: z.string(),
    today: z.string().meta({ description: "The member's local date." }),
    welcomeSessionAt: timestampSchema.nullable(),
    planConfirmedAt: timestampSchema.nullable(),
    activatedAt: timestampSchema.nullable(),
    intake: intakeSchema.nullable(),
    isWeightHidden: z.boolean(),
    weightKg: z
      .number()
      .nullable()
      .meta({ description: 'The latest weigh-in that is not an outlier, or the starting weight.' }),
    target: macroTargetSchema.nullable(),
    hasUpcomingMeals: z.boolean(),
    hasUpcomingProgram: z.boolean(),
    adherence: z.object({
      completedItemCount: z.int(),
      dueItemCount: z.int(),
      waterGoalDayCount: z.int(),
      dueDayCount: z.int(),
    }),
  })
  .meta({ id: 'MemberOverview' });
