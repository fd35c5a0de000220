import { z } from 'zod';
import { subscriptionEventSchema, subscriptionOverviewSchema } from '../../schemas/billing/billing.js';
import {
  createPageSchema,
  localDateSchema,
  pageQuerySchema,
  versionInputSchema,
} from '../../schemas/common.js';
import { ACCESS, type AccessRule } from '../../services/access.js';
import { endComplimentaryAccess, grantComplimentaryAccess } from '../../services/billing/complimentary.js';
import { listSubscriptionHistory } from '../../services/billing/history.js';
import { getSubscriptionOverview } from '../../services/billing/overview.js';
import { defineRoute } from '../defineRoute.js';

const MEMBER_OR_ADMIN: AccessRule = { ...ACCESS.anyMember, staffRoles: ['admin'] };

export const subscriptionRoutes = [
  defineRoute({
    operationId: 'getSubscription',
    summary: "Get a member's plan, its state and any complimentary access",
    method: 'get',
    path: '/members/{memberId}/subscription',
    access: MEMBER_OR_ADMIN,
    response: subscriptionOverviewSchema,
    handle: ({ context, member }) => getSubscriptionOverview(context, member.id),
  }),
  defineRoute({
    operationId: 'listSubscriptionEvents',
    summary: "List a member's subscription history, newest first",
    method: 'get',
    path: '/members/{memberId}/subscription/events',
    access: MEMBER_OR_ADMIN,
    query: pageQuerySchema,
    response: createPageSchema(subscriptionEventSchema),
    handle: ({ context, member, query }) => listSubscriptionHistory(context, member.id, query),
  }),
  defineRoute({
    operationId: 'grantComplimentaryAccess',
    summary: "Grant complimentary access through the end of lastDate in the member's time zone",
    method: 'put',
    path: '/members/{memberId}/complimentary-access',
    access: ACCESS.admin,
    body: z.object({ lastDate: localDateSchema, version: versionInputSchema }),
    handle: ({ context, actor, member, body }) => grantComplimentaryAccess(context, actor, member, body),
  }),
  defineRoute({
    operationId: 'endComplimentaryAccess',
    summary: "End a member's complimentary access immediately",
    method: 'delete',
    path: '/members/{memberId}/complimentary-access',
    access: ACCESS.admin,
    handle: ({ context, actor, member }) => endComplimentaryAccess(context, actor, member.id),
  }),
];
