import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import { users } from '../../src/db/schema/accounts.js';
import { groupSessions } from '../../src/db/schema/groupSessions.js';
import { memberProfiles } from '../../src/db/schema/members.js';
import { Problem } from '../../src/problems/index.js';
import { parseInput } from '../../src/problems/parseInput.js';
import {
  authenticationSchema,
  emailSchema,
  emailStatusSchema,
  memberStatusSchema,
  roleSchema,
  timezoneSchema,
  unitSystemSchema,
} from '../../src/schemas/accounts/accounts.js';
import { idSchema, timestampInputSchema } from '../../src/schemas/common.js';
import { intakeInputSchema } from '../../src/schemas/onboarding/onboarding.js';
import { startAuthSession } from '../../src/services/accounts/credentials.js';
import { findAddressHolder } from '../../src/services/accounts/users.js';
import { seatWaitlist } from '../../src/services/groupSessions/seating.js';
import { getMember, listMembers } from '../../src/services/members.js';
import { announceAccountChange } from '../../src/services/notifications/notifications.js';
import { DEV_PASSWORD, insertCohort, insertMember, insertStaff } from '../factories/accounts.js';
import type { DevContext } from '../fakeAdapters.js';
import { DEMO_LOGINS } from '../seed/people.js';

const newAccountSchema = z
  .object({
    role: roleSchema,
    email: emailSchema,
    emailStatus: emailStatusSchema,
    displayName: z.string(),
    timezone: timezoneSchema,
    units: unitSystemSchema,
    status: memberStatusSchema,
    coachId: idSchema,
    cohortId: idSchema.nullable(),
    intake: intakeInputSchema.partial().nullable(),
    activeDayCount: z.int(),
  })
  .partial();

const newCohortSchema = z.object({
  coachId: idSchema.optional(),
  capacity: z.int().min(1).max(8).default(8),
  sessionAt: timestampInputSchema.optional(),
});

async function getAnyCoachId({ db }: DevContext): Promise<string> {
  const [coach] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.role, 'coach'))
    .orderBy(users.createdAt)
    .limit(1);
  if (!coach) throw new Problem('not_found', 'no coach exists; pass coachId');
  return coach.id;
}

export function createAccountControls(context: DevContext): Router {
  const router = Router();

  router.get('/demo-logins', (_request, response) => {
    response.json(DEMO_LOGINS);
  });

  router.post('/sessions', async (request, response) => {
    const { email } = parseInput(z.object({ email: emailSchema }), request.body, 'body');
    const holder = await findAddressHolder(context, email);
    if (!holder) throw new Problem('not_found', `no account has the email ${email}`);
    response.json(authenticationSchema.parse(await startAuthSession(context, holder.id)));
  });

  router.post('/accounts', async (request, response) => {
    const { role = 'member', ...options } = parseInput(newAccountSchema, request.body, 'body');
    const user =
      role === 'member' ? await insertMember(context, options) : await insertStaff(context, role, options);
    response.json({
      ...authenticationSchema.parse(await startAuthSession(context, user.id)),
      password: DEV_PASSWORD,
    });
  });

  router.post('/cohorts', async (request, response) => {
    const { coachId, capacity, sessionAt } = parseInput(newCohortSchema, request.body, 'body');
    const id = await insertCohort(context, {
      coachId: coachId ?? (await getAnyCoachId(context)),
      capacity,
      sessionAt: sessionAt ?? addDays(context.clock.now(), 3),
    });
    await seatWaitlist(context);
    response.json({ id });
  });

  router.post('/members/:memberId/finish-welcome-session', async (request, response) => {
    const { cohortId } = await getMember(context, request.params.memberId);
    if (!cohortId) throw new Problem('not_found', `member ${request.params.memberId} has no cohort`);
    await context.db
      .update(groupSessions)
      .set({ startsAt: subHours(context.clock.now(), 2) })
      .where(eq(groupSessions.cohortId, cohortId));
    for (const { id } of await listMembers(context, eq(memberProfiles.cohortId, cohortId)))
      await announceAccountChange(context, id);
    response.status(204).end();
  });

  router.get('/notifications', (request, response) => {
    response.json(context.notifier.sentNotifications.filter(({ userId }) => userId === request.query.userId));
  });

  return router;
}
