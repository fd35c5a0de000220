import { z } from 'zod';
import { createDateRangeSchema, localDateSchema } from '../../schemas/common.js';
import { mealPlanWeekSchema } from '../../schemas/mealPlans.js';
import { mealKeySchema, mealOptionSchema, portionInputSchema } from '../../schemas/nutrition.js';
import { ACCESS } from '../../services/access.js';
import {
  copyMealPlanDays,
  discardDraftWeek,
  draftMealPlanWeek,
  listMealOptions,
  saveDraftMeal,
} from '../../services/nutrition/mealPlanDrafts.js';
import { publishMealPlanWeek } from '../../services/nutrition/mealPlanPublishing.js';
import { getMealPlanWeek } from '../../services/nutrition/mealPlanWeek.js';
import { defineRoute } from '../defineRoute.js';

const weekStartSchema = z.object({ from: localDateSchema });

export const mealPlanRoutes = [
  defineRoute({
    operationId: 'getMealPlanWeek',
    summary: 'Get seven days of her plan and draft against her targets, by default from her today',
    method: 'get',
    path: '/members/{memberId}/meal-plan',
    access: ACCESS.staff,
    query: weekStartSchema.partial(),
    response: mealPlanWeekSchema,
    handle: ({ context, member, query }) => getMealPlanWeek(context, member, query.from),
  }),
  defineRoute({
    operationId: 'generateMealPlan',
    summary: 'Draft seven days to her targets and exclusions',
    method: 'post',
    path: '/members/{memberId}/meal-plan/draft',
    access: ACCESS.planEditor,
    body: weekStartSchema,
    response: mealPlanWeekSchema,
    async handle({ context, member, body }) {
      await draftMealPlanWeek(context, member, body.from);
      return getMealPlanWeek(context, member, body.from);
    },
  }),
  defineRoute({
    operationId: 'discardMealPlanDraft',
    summary: 'Discard the unpublished changes of seven days',
    method: 'delete',
    path: '/members/{memberId}/meal-plan/draft',
    access: ACCESS.staff,
    query: weekStartSchema,
    handle: ({ context, member, query }) => discardDraftWeek(context, member.id, query.from),
  }),
  defineRoute({
    operationId: 'listMealOptions',
    summary: "List the recipes that she can eat in a slot, best fit for the day's target first",
    method: 'get',
    path: '/members/{memberId}/meal-plan/draft/{date}/{slot}/options',
    access: ACCESS.staff,
    params: mealKeySchema,
    response: z.array(mealOptionSchema),
    handle: ({ context, member, params }) => listMealOptions(context, member, params),
  }),
  defineRoute({
    operationId: 'saveDraftMeal',
    summary: 'Put a meal in the draft',
    method: 'put',
    path: '/members/{memberId}/meal-plan/draft/{date}/{slot}',
    access: ACCESS.planEditor,
    params: mealKeySchema,
    body: portionInputSchema,
    handle: ({ context, member, params, body }) =>
      saveDraftMeal(context, member, { ...params, portion: body }),
  }),
  defineRoute({
    operationId: 'removeDraftMeal',
    summary: 'Empty a slot in the draft',
    method: 'delete',
    path: '/members/{memberId}/meal-plan/draft/{date}/{slot}',
    access: ACCESS.planEditor,
    params: mealKeySchema,
    handle: ({ context, member, params }) => saveDraftMeal(context, member, params),
  }),
  defineRoute({
    operationId: 'copyMealPlanDays',
    summary: 'Copy a day or week into the draft, once for each start date',
    method: 'post',
    path: '/members/{memberId}/meal-plan/copies',
    access: ACCESS.planEditor,
    body: z.object({ source: createDateRangeSchema(7), startDates: z.array(localDateSchema).min(1).max(7) }),
    handle: ({ context, member, body }) => copyMealPlanDays(context, member, body.source, body.startDates),
  }),
  defineRoute({
    operationId: 'publishMealPlan',
    summary: 'Publish the draft of seven days and notify her once',
    method: 'post',
    path: '/members/{memberId}/meal-plan/publication',
    access: ACCESS.planEditor,
    body: weekStartSchema,
    handle: ({ context, actor, member, body }) => publishMealPlanWeek(context, actor.id, member, body.from),
  }),
];
