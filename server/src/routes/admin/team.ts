import { z } from 'zod';
import { roleSchema } from '../../schemas/accounts/accounts.js';
import { handoverSchema, teamSchema } from '../../schemas/admin/admin.js';
import { idSchema, versionInputSchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { handOverResponsibilities } from '../../services/admin/handover.js';
import { listInvitations } from '../../services/admin/invitations.js';
import { changeRole } from '../../services/admin/roles.js';
import { listStaffWithLoad } from '../../services/admin/team.js';
import { defineRoute } from '../defineRoute.js';

const staffParamsSchema = z.object({ staffId: idSchema });

export const teamRoutes = [
  defineRoute({
    operationId: 'getTeam',
    summary: "List staff with each one's member load, and open invitations",
    method: 'get',
    path: '/team',
    access: ACCESS.admin,
    response: teamSchema,
    handle: async ({ context }) => ({
      staff: await listStaffWithLoad(context),
      invitations: await listInvitations(context),
    }),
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
