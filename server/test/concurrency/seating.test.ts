import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { beforeEach, expect, test } from 'vitest';
import { DEFAULT_INTAKE, insertCohort } from '../../dev/factories/accounts.js';
import { getMember } from '../../src/services/members.js';
import { createAdminRequests } from '../admin/adminRequests.js';
import { START_TIME } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { clock, context, createMember, createStaff, deleteAllAccounts, listNotificationTitles } =
  await startTestServer();

/** Each attempt is one race. */
const RACE_OPTIONS = { repeats: 5 };

let admin, coach;
beforeEach(async () => {
  await deleteAllAccounts();
  [admin, coach] = [await createStaff('admin'), await createStaff('coach')];
});

const createCohort = (host) =>
  admin.api.post('/cohorts').send({
    id: randomUUID(),
    coachId: host.id,
    capacity: 8,
    sessionAt: addDays(START_TIME, 3),
    durationMin: 45,
    joinUrl: 'https://meet.example.com/welcome',
  });
const submitIntake = (member) => member.api.put(`/members/${member.id}/intake`).send(DEFAULT_INTAKE);

test('two concurrent new cohorts assign a waitlisted member once', RACE_OPTIONS, async () => {
  const member = await createMember({ status: 'onboarding', cohortId: null });

  await Promise.all([createCohort(coach), createCohort(admin)]);

  expect(await listNotificationTitles(member)).toEqual(['Your welcome session is booked']);
});

test('an intake that is concurrent with a new cohort gets a seat', RACE_OPTIONS, async () => {
  const member = await createMember({ status: 'onboarding', intake: null });

  const [{ body: session }] = await Promise.all([createCohort(coach), submitIntake(member)]);

  expect((await getMember(context, member.id)).cohortId).toBe(session.cohort.id);
});

test("of a coach's removal and a new cohort for that coach, one succeeds", RACE_OPTIONS, async () => {
  const { version } = await createAdminRequests(() => admin).getStaff(coach);

  const responses = await Promise.all([
    admin.api.put(`/team/${coach.id}/role`).send({ role: 'member', version }),
    createCohort(coach),
  ]);

  expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
});

test('a new intake does not take a free seat ahead of the waitlist', async () => {
  const waitlistedMember = await createMember({ status: 'onboarding', cohortId: null });
  const cohortId = await insertCohort(context, {
    coachId: coach.id,
    capacity: 1,
    sessionAt: addDays(START_TIME, 3),
  });
  clock.advance({ minutes: 1 });

  const { body } = await submitIntake(await createMember({ status: 'onboarding', intake: null }));

  expect(body.cohort).toBeNull();
  expect((await getMember(context, waitlistedMember.id)).cohortId).toBe(cohortId);
});
