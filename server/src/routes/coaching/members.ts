import { z } from 'zod';
import { memberOverviewSchema, rosterMemberSchema } from '../../schemas/coaching/roster.js';
import { ACCESS } from '../../services/access.js';
import { confirmPlan } from '../../services/coaching/planConfirmation.js';
import { getMemberOverview, listRosterMembers } from '../../services/coaching/roster.js';
import { defineRoute } from '../defineRoute.js';

export const memberRoutes = [
  defineRoute({
    operationId: 'listRosterMembers',
    summary: "List the caller's members, sorted by need; lead and admin get all members",
    method: 'get',
    path: '/roster',
    access: ACCESS.staff,
    response: z.array(rosterMemberSchema),
    handle: ({ context, actor }) => listRosterMembers(context, actor),
  }),
  defineRoute({
    operationId: 'getMemberOverview',
    summary: "Get a member's roster row, intake, target and onboarding dates",
    method: 'get',
    path: '/members/{memberId}/overview',
    access: ACCESS.staff,
    response: memberOverviewSchema,
    handle: ({ context, member }) => getMemberOverview(context, member),
  }),
  defineRoute({
    operationId: 'confirmPlan',
    summary: "Confirm a member's plan; activation also requires a past onboarding group session",
    method: 'put',
    path: '/members/{memberId}/plan-confirmation',
    access: ACCESS.planEditor,
    handle: ({ context, actor, member }) => confirmPlan(context, actor, member),
  }),
];
