import { z } from 'zod';
import {
  checkInDetailSchema,
  checkInFormSchema,
  checkInInputSchema,
  checkInReplyInputSchema,
  checkInSchema,
  weeklyAdjustmentSchema,
} from '../../schemas/coaching/checkIns.js';
import { createPageSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import { macroTargetInputSchema } from '../../schemas/nutrition/macroTargets.js';
import { mealPlanWeekSchema } from '../../schemas/nutrition/mealPlans.js';
import { ACCESS } from '../../services/access.js';
import { addCheckInCycle } from '../../services/coaching/checkInCycle.js';
import { getCheckInForm } from '../../services/coaching/checkInForm.js';
import { draftNextWeekMeals } from '../../services/coaching/checkInMeals.js';
import { replyToCheckIn } from '../../services/coaching/checkInReply.js';
import { getCheckIn, listCheckIns } from '../../services/coaching/checkIns.js';
import { submitCheckIn } from '../../services/coaching/checkInSubmission.js';
import { getWeeklyAdjustment } from '../../services/coaching/weeklyAdjustment.js';
import { defineRoute } from '../defineRoute.js';

const checkInParamsSchema = z.object({ checkInId: idSchema });

export const checkInRoutes = [
  defineRoute({
    operationId: 'getCheckInForm',
    summary: "Get the next check-in's due date, weekly figures and confirmable days",
    method: 'get',
    path: '/members/{memberId}/check-in-form',
    access: ACCESS.subscriber,
    response: checkInFormSchema,
    handle: async ({ context, actor, member }) =>
      addCheckInCycle(
        context,
        { memberId: member.id, viewerId: actor.id },
        await getCheckInForm(context, member),
      ),
  }),
  defineRoute({
    operationId: 'submitCheckIn',
    summary: 'Submit the check-in that is due, or replace the answers of one that has no reply',
    method: 'post',
    path: '/members/{memberId}/check-ins',
    access: ACCESS.subscriber,
    body: checkInInputSchema,
    response: checkInSchema,
    handle: ({ context, member, body }) => submitCheckIn(context, member.id, body),
  }),
  defineRoute({
    operationId: 'listCheckIns',
    summary: "List a member's check-ins, newest first",
    method: 'get',
    path: '/members/{memberId}/check-ins',
    access: ACCESS.history,
    query: pageQuerySchema,
    response: createPageSchema(checkInSchema),
    handle: ({ context, member, query }) => listCheckIns(context, member.id, query),
  }),
  defineRoute({
    operationId: 'getCheckIn',
    summary: 'Get a check-in with its reply and what the reply changed',
    method: 'get',
    path: '/members/{memberId}/check-ins/{checkInId}',
    access: ACCESS.history,
    params: checkInParamsSchema,
    response: checkInDetailSchema,
    async handle({ context, actor, member, params }) {
      const checkIn = await getCheckIn(context, member.id, params.checkInId);
      return addCheckInCycle(context, { memberId: member.id, viewerId: actor.id }, checkIn);
    },
  }),
  defineRoute({
    operationId: 'getWeeklyAdjustment',
    summary: "Estimate a member's expenditure over the last 3 to 7 weeks and propose a target",
    method: 'get',
    path: '/members/{memberId}/weekly-adjustment',
    access: ACCESS.staff,
    response: weeklyAdjustmentSchema,
    handle: ({ context, actor, member }) => getWeeklyAdjustment(context, member, actor.id),
  }),
  defineRoute({
    operationId: 'draftNextWeekMeals',
    summary: "Draft a member's next 7 days of meals, for the current target or an unsaved one",
    method: 'post',
    path: '/members/{memberId}/weekly-adjustment/meal-draft',
    access: ACCESS.planEditor,
    body: z.object({
      target: macroTargetInputSchema.nullable(),
      replacesPlannedMeals: z
        .boolean()
        .optional()
        .meta({ description: 'Starts tomorrow instead of after the published meals.' }),
    }),
    response: mealPlanWeekSchema,
    handle: ({ context, member, body }) => draftNextWeekMeals(context, member, body),
  }),
  defineRoute({
    operationId: 'replyToCheckIn',
    summary: 'Reply to a check-in, optionally with a new target and new meals, in one notification',
    method: 'post',
    path: '/members/{memberId}/check-ins/{checkInId}/reply',
    access: ACCESS.staff,
    params: checkInParamsSchema,
    body: checkInReplyInputSchema,
    response: checkInSchema,
    handle: ({ context, actor, member, params, body }) =>
      replyToCheckIn(context, actor, member, params.checkInId, body),
  }),
];
