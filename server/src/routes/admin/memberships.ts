import { z } from 'zod';
import { getFirstRow } from '../../db/queries.js';
import { membershipSchema } from '../../schemas/admin/admin.js';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  versionInputSchema,
} from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { listMemberships, toMemberships } from '../../services/admin/memberDirectory.js';
import { reassignMember } from '../../services/team/assignments.js';
import { defineRoute } from '../defineRoute.js';

export const membershipRoutes = [
  defineRoute({
    operationId: 'listMemberships',
    summary: 'Search members of every status, newest first',
    method: 'get',
    path: '/memberships',
    access: ACCESS.admin,
    query: pageQuerySchema.extend({
      search: createTextSchema(0, 254).optional(),
      coachId: idSchema.optional(),
    }),
    response: createPageSchema(membershipSchema),
    handle: ({ context, query }) => listMemberships(context, query),
  }),
  defineRoute({
    operationId: 'getMembership',
    summary: "Get a member's status, coach and cohort",
    method: 'get',
    path: '/members/{memberId}/membership',
    access: ACCESS.admin,
    response: membershipSchema,
    handle: async ({ context, member }) => getFirstRow(await toMemberships(context, [member])),
  }),
  defineRoute({
    operationId: 'assignCoach',
    summary: "Assign a member's coach; the former coach's access ends at once",
    method: 'put',
    path: '/members/{memberId}/coach',
    access: ACCESS.admin,
    body: z.object({ coachId: idSchema, version: versionInputSchema }),
    handle: ({ context, actor, member, body }) => reassignMember(context, actor, member.id, body),
  }),
];
