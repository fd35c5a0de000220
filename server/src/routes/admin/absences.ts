import { z } from 'zod';
import { absenceInputSchema, absenceListSchema } from '../../schemas/admin/absences.js';
import { idSchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { deleteAbsence, listAbsences, saveAbsence } from '../../services/team/absences.js';
import { listStaff } from '../../services/team/staff.js';
import { defineRoute } from '../defineRoute.js';

const absenceParamsSchema = z.object({ absenceId: idSchema });

export const absenceRoutes = [
  defineRoute({
    operationId: 'listAbsences',
    summary: "List the team's absences that have not ended, earliest first, and the staff who can cover",
    method: 'get',
    path: '/absences',
    access: ACCESS.staff,
    response: absenceListSchema,
    handle: async ({ context }) => ({
      absences: await listAbsences(context),
      staff: await listStaff(context),
    }),
  }),
  defineRoute({
    operationId: 'saveAbsence',
    summary: 'Create or change an absence; a coach must be its `coachId`',
    method: 'put',
    path: '/absences/{absenceId}',
    access: ACCESS.staff,
    params: absenceParamsSchema,
    body: absenceInputSchema,
    handle: ({ context, actor, params, body }) => saveAbsence(context, actor, params.absenceId, body),
  }),
  defineRoute({
    operationId: 'deleteAbsence',
    summary: 'Cancel an absence, or end it at once; a coach must be its `coachId`',
    method: 'delete',
    path: '/absences/{absenceId}',
    access: ACCESS.staff,
    params: absenceParamsSchema,
    handle: ({ context, actor, params }) => deleteAbsence(context, actor, params.absenceId),
  }),
];
