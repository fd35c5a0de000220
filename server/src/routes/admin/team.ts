import { z } from 'zod';
import { roleSchema } from '../../schemas/accounts/accounts.js';
import { handoverSchema, teamMemberDetailSchema, teamSchema } from '../../schemas/admin/admin.js';
import {
  createTextSchema,
  idSchema,
  staffPageQuerySchema,
  versionInputSchema,
} from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { handOverResponsibilities } from '../../services/admin/handover.js';
import { listInvitations } from '../../services/admin/invitations.js';
import { changeRole } from '../../services/admin/roles.js';
import { getTeamMember, listStaffWithLoad } from '../../services/admin/team.js';
import { defineRoute } from '../defineRoute.js';

const staffParamsSchema = z.object({ staffId: idSchema });

export const teamRoutes = [
  defineRoute({
    operationId: 'getTeam',
    summary: "List a page of the staff by name, with each one's member load, and all open invitations",
    method: 'get',
    path: '/team',
    access: ACCESS.admin,
    query: staffPageQuerySchema.extend({ search: createTextSchema(0, 254).optional() }),
    response: teamSchema,
    handle: async ({ context, query }) => ({
      ...(await listStaffWithLoad(context, query)),
      invitations: await listInvitations(context),
    }),
  }),
  defineRoute({
    operationId: 'getTeamMember',
    summary: 'Get a staff user with the member load',
    method: 'get',
    path: '/team/{staffId}',
    access: ACCESS.admin,
    params: staffParamsSchema,
    response: teamMemberDetailSchema,
    handle: ({ context, params }) => getTeamMember(context, params.staffId),
  }),
  defineRoute({
    operationId: 'changeRole',
    summary:
      "Change a staff user's role, after an optional hand-over; `member` removes the user from the team",
    method: 'put',
    path: '/team/{staffId}/role',
    access: ACCESS.admin,
    params: staffParamsSchema,
    body: z.object({ role: roleSchema, version: versionInputSchema, handover: handoverSchema.optional() }),
    handle: ({ context, actor, params, body }) => changeRole(context, actor, params.staffId, body),
  }),
  defineRoute({
    operationId: 'transferMembers',
    summary: "Hand over a staff user's members and upcoming cohorts, weekly sessions, or both",
    method: 'post',
    path: '/team/{staffId}/member-transfer',
    access: ACCESS.admin,
    params: staffParamsSchema,
    body: handoverSchema,
    handle: ({ context, actor, params, body }) =>
      handOverResponsibilities(context, actor, params.staffId, body),
  }),
];
