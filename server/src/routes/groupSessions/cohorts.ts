import { z } from 'zod';
import { idSchema, personSchema } from '../../schemas/common.js';
import {
  cohortUpdateSchema,
  groupSessionDetailSchema,
  newCohortSchema,
} from '../../schemas/groupSessions/groupSessions.js';
import { ACCESS } from '../../services/access.js';
import {
  createCohort,
  deleteCohort,
  getCohortOptions,
  updateCohort,
} from '../../services/groupSessions/cohortEditing.js';
import { getGroupSession } from '../../services/groupSessions/listing.js';
import { defineRoute } from '../defineRoute.js';

const cohortParamsSchema = z.object({ cohortId: idSchema });

export const cohortRoutes = [
  defineRoute({
    operationId: 'getCohortOptions',
    summary: 'List the staff who can host a cohort, and count the waitlist',
    method: 'get',
    path: '/cohorts/options',
    access: ACCESS.lead,
    response: z
      .object({ coaches: z.array(personSchema), waitlistCount: z.int() })
      .meta({ id: 'CohortOptions' }),
    handle: ({ context }) => getCohortOptions(context),
  }),
  defineRoute({
    operationId: 'createCohort',
    summary: 'Create an onboarding cohort, assign waitlisted members, and return its group session',
    method: 'post',
    path: '/cohorts',
    access: ACCESS.lead,
    body: newCohortSchema,
    response: groupSessionDetailSchema,
    handle: async ({ context, actor, body }) =>
      getGroupSession(context, actor, await createCohort(context, actor, body)),
  }),
  defineRoute({
    operationId: 'updateCohort',
    summary: 'Update a cohort whose group session has not started, and notify its members',
    method: 'put',
    path: '/cohorts/{cohortId}',
    access: ACCESS.lead,
    params: cohortParamsSchema,
    body: cohortUpdateSchema,
    handle: ({ context, actor, params, body }) => updateCohort(context, actor, params.cohortId, body),
  }),
  defineRoute({
    operationId: 'deleteCohort',
    summary: 'Cancel a cohort whose group session has not started, and reassign its members',
    method: 'delete',
    path: '/cohorts/{cohortId}',
    access: ACCESS.lead,
    params: cohortParamsSchema,
    handle: ({ context, actor, params }) => deleteCohort(context, actor, params.cohortId),
  }),
];
