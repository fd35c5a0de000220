import { z } from 'zod';
import {
  weeklyDraftInputSchema,
  weeklyPlanListSchema,
  weeklyPublicationInputSchema,
  weeklyPublicationResultSchema,
} from '../../schemas/coaching/weeklyPlans.js';
import { idSchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { draftWeeklyPlans } from '../../services/coaching/weeklyPlanDrafting.js';
import { publishWeeklyPlans } from '../../services/coaching/weeklyPlanPublishing.js';
import { listWeeklyPlans } from '../../services/coaching/weeklyPlans.js';
import { defineRoute } from '../defineRoute.js';

export const weeklyPlanRoutes = [
  defineRoute({
    operationId: 'listWeeklyPlans',
    summary: "List the meal weeks and programs that are due for one coach's members, with their readiness",
    method: 'get',
    path: '/weekly-plans',
    access: ACCESS.staff,
    query: z.object({ coachId: idSchema.optional() }),
    response: weeklyPlanListSchema,
    handle: ({ context, actor, query }) => listWeeklyPlans(context, actor, query.coachId),
  }),
  defineRoute({
    operationId: 'draftWeeklyPlans',
    summary: 'Draft the weeks that are missing or stale; a draft that staff edited stays as it is',
    method: 'post',
    path: '/weekly-plans/drafts',
    access: ACCESS.staff,
    body: weeklyDraftInputSchema,
    response: z.object({ draftedMemberIds: z.array(z.uuid()) }),
    handle: ({ context, actor, body }) => draftWeeklyPlans(context, actor, body.memberIds),
  }),
  defineRoute({
    operationId: 'publishWeeklyPlans',
    summary: 'Publish the plans that are still ready, and report the outcome of each; safe to repeat',
    method: 'post',
    path: '/weekly-plans/publications',
    access: ACCESS.staff,
    body: weeklyPublicationInputSchema,
    response: z.array(weeklyPublicationResultSchema),
    handle: ({ context, actor, body }) => publishWeeklyPlans(context, actor, body.plans),
  }),
];
