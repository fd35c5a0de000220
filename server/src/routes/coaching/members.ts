import { z } from 'zod';
import {
  memberOverviewSchema,
  rosterCoachSchema,
  rosterMemberSchema,
} from '../../schemas/coaching/roster.js';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  MAX_SEARCH_LENGTH,
  pageQuerySchema,
  staffPageQuerySchema,
} from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { confirmPlan } from '../../services/coaching/planConfirmation.js';
import { getMemberOverview, listRosterMembers, searchRosterMembers } from '../../services/coaching/roster.js';
import { listRosterCoaches } from '../../services/coaching/rosterCoaches.js';
import { defineRoute } from '../defineRoute.js';

export const memberRoutes = [
  defineRoute({
    operationId: 'listRosterMembers',
    summary: 'List the members whom one coach has or covers, sorted by need',
    method: 'get',
    path: '/roster',
    access: ACCESS.staff,
    query: z.object({
      coachId: idSchema.optional().meta({
        description:
          'Defaults to the caller. A lead or admin may name anyone, and by default also gets the members without a coach.',
      }),
    }),
    response: z.array(rosterMemberSchema),
    handle: ({ context, actor, query }) => listRosterMembers(context, actor, query.coachId),
  }),
  defineRoute({
    operationId: 'searchRosterMembers',
    summary: 'Search the members whom the caller may access, newest first',
    method: 'get',
    path: '/roster/search',
    access: ACCESS.staff,
    query: pageQuerySchema.extend({ search: createTextSchema(0, MAX_SEARCH_LENGTH).optional() }),
    response: createPageSchema(rosterMemberSchema),
    handle: ({ context, actor, query }) => searchRosterMembers(context, actor, query),
  }),
  defineRoute({
    operationId: 'listRosterCoaches',
    summary: 'List a page of the staff who have members, with their counts',
    method: 'get',
    path: '/roster/coaches',
    access: ACCESS.lead,
    query: staffPageQuerySchema,
    response: createPageSchema(rosterCoachSchema),
    handle: ({ context, query }) => listRosterCoaches(context, query),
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
