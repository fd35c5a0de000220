import { z } from 'zod';
import { idSchema, versionInputSchema } from '../../schemas/common.js';
import {
  cohortSchema,
  editableIntakeSchema,
  intakeInputSchema,
  onboardingSchema,
} from '../../schemas/onboarding/onboarding.js';
import { ACCESS } from '../../services/access.js';
import { getOnboarding, listOpenCohorts } from '../../services/groupSessions/cohorts.js';
import { moveMemberToCohort } from '../../services/groupSessions/seating.js';
import { getIntake } from '../../services/intakeAnswers.js';
import { saveIntake } from '../../services/onboarding/intakes.js';
import { presentIntake } from '../../services/onboarding/intakeVersions.js';
import { defineRoute } from '../defineRoute.js';

export const onboardingRoutes = [
  defineRoute({
    operationId: 'getIntake',
    summary: "Get a member's intake",
    method: 'get',
    path: '/members/{memberId}/intake',
    access: ACCESS.history,
    response: editableIntakeSchema,
    handle: async ({ context, member }) => presentIntake(await getIntake(context, member.id)),
  }),
  defineRoute({
    operationId: 'saveIntake',
    summary: "Submit or update the member's intake; the first submission reserves a cohort seat",
    method: 'put',
    path: '/members/{memberId}/intake',
    access: ACCESS.subscriber,
    body: intakeInputSchema,
    response: onboardingSchema,
    handle: async ({ context, member, body }) =>
      getOnboarding(context, await saveIntake(context, member, body)),
  }),
  defineRoute({
    operationId: 'listOpenCohorts',
    summary: 'List future cohorts that have a free seat',
    method: 'get',
    path: '/cohorts/open',
    access: { ...ACCESS.staff, memberStatuses: ['onboarding'] },
    response: z.array(cohortSchema),
    handle: ({ context }) => listOpenCohorts(context),
  }),
  defineRoute({
    operationId: 'moveToCohort',
    summary:
      'Move an onboarding member to another cohort, whose host becomes the coach unless `isCoachChosen`',
    method: 'put',
    path: '/members/{memberId}/cohort',
    access: { staffRoles: ['admin'], memberStatuses: ['onboarding'] },
    body: z.object({ cohortId: idSchema, version: versionInputSchema }),
    response: onboardingSchema,
    handle: async ({ context, actor, member, body }) =>
      getOnboarding(context, await moveMemberToCohort(context, actor.id, member.id, body)),
  }),
];
