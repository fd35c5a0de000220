import { z } from 'zod';
import { auditEventSchema, programOverviewSchema } from '../../schemas/admin/admin.js';
import { createPageSchema, pageQuerySchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { listAuditEvents } from '../../services/accounts/auditLog.js';
import { getOrganizationOverview } from '../../services/admin/organization.js';
import { seatWaitlist } from '../../services/groupSessions/seating.js';
import { defineRoute } from '../defineRoute.js';

export const organizationRoutes = [
  defineRoute({
    operationId: 'getProgramOverview',
    summary: 'Get the setup checklist, the upcoming cohorts and the waitlist',
    method: 'get',
    path: '/program',
    access: ACCESS.admin,
    response: programOverviewSchema,
    handle: ({ context }) => getOrganizationOverview(context),
  }),
  defineRoute({
    operationId: 'seatWaitlist',
    summary: 'Assign waitlisted members to cohorts with capacity, longest wait first',
    method: 'post',
    path: '/program/waitlist/seating',
    access: ACCESS.admin,
    response: z.object({ seatedCount: z.int() }),
    handle: async ({ context, actor }) => ({ seatedCount: await seatWaitlist(context, actor.id) }),
  }),
  defineRoute({
    operationId: 'listAuditEvents',
    summary: 'List role and assignment changes, newest first',
    method: 'get',
    path: '/program/audit-events',
    access: ACCESS.admin,
    query: pageQuerySchema,
    response: createPageSchema(auditEventSchema),
    handle: ({ context, query }) => listAuditEvents(context, query),
  }),
];
