import { addDays } from 'date-fns/addDays';
import { beforeEach, expect, test } from 'vitest';
import { insertCohort } from '../../dev/factories/accounts.js';
import { getMember } from '../../src/services/members.js';
import { START_TIME } from '../support/fakeClock.js';
import { createMoveInput } from '../support/seats.js';
import { startTestServer } from '../support/testServer.js';
import { createAdminRequests } from './adminRequests.js';

const { context, createMember, createStaff, deleteAllAccounts, listNotificationTitles } =
  await startTestServer();

let admin, chosenCoach, host;
beforeEach(async () => {
  await deleteAllAccounts();
  admin = await createStaff('admin');
  chosenCoach = await createStaff('coach', { displayName: 'Dana' });
  host = await createStaff('coach', { displayName: 'Imani' });
});

const { assignCoach } = createAdminRequests(() => admin);
const openCohort = (coach = host) =>
  insertCohort(context, { coachId: coach.id, capacity: 8, sessionAt: addDays(START_TIME, 5) });
const moveToCohort = async (actor, member, cohortId) =>
  actor.api
    .put(`/members/${member.id}/cohort`)
    .send(await createMoveInput(context, member, cohortId))
    .expect(200);

async function createAssignedMember(cohortId: string | null = null) {
  const member = await createMember({ status: 'onboarding', cohortId });
  await assignCoach(member, chosenCoach);
  return member;
}

test.each([
  ['seating', () => admin.api.post('/program/waitlist/seating')],
  ["the member's move", (member, cohortId) => moveToCohort(member, member, cohortId)],
  ["an admin's move", (member, cohortId) => moveToCohort(admin, member, cohortId)],
])('%s keeps the chosen coach', async (_action, seatMember) => {
  const member = await createAssignedMember();
  const cohortId = await openCohort();

  await seatMember(member, cohortId);

  expect(await getMember(context, member.id)).toMatchObject({ cohortId, coachId: chosenCoach.id });
});

test("a cohort's new host does not replace a chosen coach who hosted it", async () => {
  const cohortId = await openCohort(chosenCoach);
  const member = await createAssignedMember(cohortId);
  const [session] = (await admin.api.get('/group-sessions').query({ period: 'upcoming' })).body.items;

  await admin.api
    .put(`/cohorts/${cohortId}`)
    .send({ ...session, ...session.cohort, sessionAt: session.startsAt, coachId: host.id })
    .expect(204);

  expect((await getMember(context, member.id)).coachId).toBe(chosenCoach.id);
});

test("the host's notification omits the name of another coach's member", async () => {
  const member = await createAssignedMember();

  await moveToCohort(member, member, await openCohort());

  expect(await listNotificationTitles(host)).toEqual(['A member joined your welcome session']);
});

test('a member without isCoachChosen is notified of the new coach', async () => {
  const member = await createMember({ status: 'onboarding', cohortId: null, coachId: chosenCoach.id });
  await openCohort();

  await admin.api.post('/program/waitlist/seating');

  expect(await listNotificationTitles(member)).toEqual([
    'Imani is now your coach',
    'Your welcome session is booked',
  ]);
});
