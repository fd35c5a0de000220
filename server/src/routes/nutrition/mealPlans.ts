import { z } from 'zod';
import { createDateRangeSchema, localDateSchema, versionInputSchema } from '../../schemas/common.js';
import { confirmedReplacementCountSchema, mealPlanWeekSchema } from '../../schemas/nutrition/mealPlans.js';
import { mealKeySchema, mealOptionSchema, portionInputSchema } from '../../schemas/nutrition/nutrition.js';
import { ACCESS } from '../../services/access.js';
import { editDraft } from '../../services/nutrition/mealDraftChanges.js';
import { editDraftOnce } from '../../services/nutrition/mealDraftRequests.js';
import {
  copyMealPlanDays,
  discardDraft,
  listMealOptions,
  saveDraftMeal,
} from '../../services/nutrition/mealPlanDrafts.js';
import { publishMealPlan } from '../../services/nutrition/mealPlanPublishing.js';
import { createWeekRange, getMealPlanWeek } from '../../services/nutrition/mealPlanWeek.js';
import { defineRoute } from '../defineRoute.js';
import { draftMealPlanWeek } from '../../services/nutrition/mealPlanGeneration.js';

const weekStartSchema = z.object({ from: localDateSchema });
const versionedSchema = z.object({ version: versionInputSchema });

export const mealPlanRoutes = [
  defineRoute({
    operationId: 'getMealPlanWeek',
    summary: "Get seven days of plan, draft and targets, by default from the member's local date",
    method: 'get',
    path: '/members/{memberId}/meal-plan',
    access: ACCESS.staff,
    query: weekStartSchema.partial(),
    response: mealPlanWeekSchema,
    handle: ({ context, member, query }) => getMealPlanWeek(context, member, query.from),
  }),
  defineRoute({
    operationId: 'generateMealPlan',
    summary: "Draft seven days from a member's targets and exclusions",
    method: 'post',
    path: '/members/{memberId}/meal-plan/draft',
    access: ACCESS.planEditor,
    body: versionedSchema.extend(weekStartSchema.shape),
    response: mealPlanWeekSchema,
    async handle({ context, actor, member, body }) {
      await editDraftOnce(
        context,
        member,
        { ...body, action: 'generate', staffId: actor.id },
        (transaction) => draftMealPlanWeek(transaction, member, body.from),
      );
      return getMealPlanWeek(context, member, body.from);
    },
  }),
  defineRoute({
    operationId: 'discardMealPlanDraft',
    summary: 'Discard the draft, or only its seven days from `from`',
    method: 'delete',
    path: '/members/{memberId}/meal-plan/draft',
    access: ACCESS.staff,
    query: versionedSchema.extend(weekStartSchema.partial().shape),
    handle: ({ context, member, query: { version, from } }) =>
      editDraft(context, member, version, (transaction) =>
        discardDraft(transaction, member.id, from ? createWeekRange(from) : undefined),
      ),
  }),
  defineRoute({
    operationId: 'listMealOptions',
    summary: "List the allowed recipes for a slot, best fit for the day's target first",
    method: 'get',
    path: '/members/{memberId}/meal-plan/draft/{date}/{slot}/options',
    access: ACCESS.staff,
    params: mealKeySchema,
    response: z.array(mealOptionSchema),
    handle: ({ context, member, params }) => listMealOptions(context, member, params),
  }),
  defineRoute({
    operationId: 'saveDraftMeal',
    summary: "Set a slot's meal in the draft",
    method: 'put',
    path: '/members/{memberId}/meal-plan/draft/{date}/{slot}',
    access: ACCESS.planEditor,
    params: mealKeySchema,
    body: versionedSchema.extend(portionInputSchema.shape),
    handle: ({ context, member, params, body: { version, ...portion } }) =>
      saveDraftMeal(context, member, { ...params, version, portion }),
  }),
  defineRoute({
    operationId: 'removeDraftMeal',
    summary: 'Empty a slot in the draft',
    method: 'delete',
    path: '/members/{memberId}/meal-plan/draft/{date}/{slot}',
    access: ACCESS.planEditor,
    params: mealKeySchema,
    query: versionedSchema,
    handle: ({ context, member, params, query }) => saveDraftMeal(context, member, { ...params, ...query }),
  }),
  defineRoute({
    operationId: 'copyMealPlanDays',
    summary: 'Copy a day or week into the draft, once for each start date',
    method: 'post',
    path: '/members/{memberId}/meal-plan/copies',
    access: ACCESS.planEditor,
    body: versionedSchema.extend({
      source: createDateRangeSchema(7),
      startDates: z.array(localDateSchema).min(1).max(7),
    }),
    response: z.object({
      omittedTitles: z
        .array(z.string())
        .meta({ description: 'Archived or excluded recipes, which were not copied.' }),
    }),
    handle: ({ context, actor, member, body }) =>
      editDraftOnce(context, member, { ...body, action: 'copy', staffId: actor.id }, (transaction) =>
        copyMealPlanDays(transaction, member, body.source, body.startDates),
      ),
  }),
  defineRoute({
    operationId: 'publishMealPlan',
    summary: 'Publish the whole draft and notify the member once',
    method: 'post',
    path: '/members/{memberId}/meal-plan/publication',
    access: ACCESS.planEditor,
    body: versionedSchema.extend({
      confirmedReplacementCount: confirmedReplacementCountSchema,
    }),
    handle: ({ context, actor, member, body }) => publishMealPlan(context, actor.id, member, body),
  }),
];
