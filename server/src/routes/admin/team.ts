import { z } from 'zod';
import { roleSchema } from '../../schemas/accounts.js';
import { teamSchema } from '../../schemas/admin.js';
import { idSchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { transferMembers } from '../../services/admin/assignments.js';
import { listInvitations } from '../../services/admin/invitations.js';
import { changeRole } from '../../services/admin/roles.js';
import { listStaffWithLoad } from '../../services/admin/staff.js';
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
    summary: "Change a staff user's role; `member` removes her from the team",
    method: 'put',
    path: '/team/{staffId}/role',
    access: ACCESS.admin,
    params: staffParamsSchema,
    body: z.object({ role: roleSchema }),
    handle: ({ context, actor, params, body }) => changeRole(context, actor, params.staffId, body.role),
  }),
  defineRoute({
    operationId: 'transferMembers',
    summary: "Move all of a coach's members to another coach",
    method: 'post',
    path: '/team/{staffId}/member-transfer',
    access: ACCESS.admin,
    params: staffParamsSchema,
    body: z.object({ coachId: idSchema }),
    handle: ({ context, actor, params, body }) =>
      transferMembers(context, actor, params.staffId, body.coachId),
  }),
];
