import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { DEV_PASSWORD, insertCohort } from '../../dev/factories/accounts.js';
import { users } from '../../src/db/schema/accounts.js';
import { getMember } from '../../src/services/members.js';
import { START_TIME } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createAdminRequests } from './adminRequests.js';

const { context, db, createMember, createStaff, deleteAllAccounts, listNotificationTitles, runJobs } =
  await startTestServer();

let admin, lead, coach;
beforeEach(async () => {
  await deleteAllAccounts();
  admin = await createStaff('admin', { displayName: 'Avery' });
  lead = await createStaff('lead', { displayName: 'Rosa' });
  coach = await createStaff('coach', { displayName: 'Imani' });
});

const { assignCoach, changeRole, getStaff } = createAdminRequests(() => admin);
const getProgram = async () => (await admin.api.get('/program')).body;
const transferMembers = (handover) => admin.api.post(`/team/${lead.id}/member-transfer`).send(handover);
const hostCohort = (daysAhead = 3) =>
  insertCohort(context, { coachId: lead.id, capacity: 8, sessionAt: addDays(START_TIME, daysAhead) });

async function hostSeries() {
  const series = {
    id: randomUUID(),
    hostId: lead.id,
    title: 'Group coaching',
    description: '',
    startsAt: addDays(START_TIME, 3),
    durationMin: 60,
    joinUrl: 'https://meet.example.com/group',
    isRepeating: true,
  };
  const response = await lead.api.post('/group-sessions').send(series).expect(200);
  await runJobs();
  return response.body;
}

describe('without a hand-over', () => {
  const removeLead = () => changeRole(lead, 'member');
  const demoteLead = () => changeRole(lead, 'coach');
  const deleteLead = () =>
    lead.api.post('/me/deletion').send({ password: DEV_PASSWORD, shouldErasePosts: false });

  test.each([
    ['removal', 'an upcoming cohort', removeLead, hostCohort],
    ['removal', 'a weekly series', removeLead, hostSeries],
    ['demotion', 'a weekly series', demoteLead, hostSeries],
    ['deletion', 'an upcoming cohort', deleteLead, hostCohort],
    ['deletion', 'a weekly series', deleteLead, hostSeries],
  ])('%s is refused for the host of %s', async (_action, _subject, sendRequest, createHosted) => {
    await createHosted();

    expect((await sendRequest()).body.code).toBe('staff_hosts_sessions');
  });

  test('the host of a past cohort can be removed', async () => {
    await hostCohort(-3);

    expect((await removeLead()).status).toBe(204);
  });

  test('a demoted lead keeps members and cohorts', async () => {
    await createMember({ status: 'onboarding', coachId: lead.id, cohortId: await hostCohort() });

    await demoteLead();

    expect(await getStaff(lead)).toMatchObject({ role: 'coach', onboardingCount: 1, upcomingCohortCount: 1 });
  });
});

describe('a hand-over', () => {
  let member;
  beforeEach(async () => {
    await hostSeries();
    member = await createMember({ status: 'onboarding', coachId: lead.id, cohortId: await hostCohort() });
  });

  test('with a removal moves members, cohorts and weekly sessions', async () => {
    await changeRole(lead, 'member', { handover: { coachId: coach.id, hostId: admin.id } });

    expect(await getStaff(lead)).toBeUndefined();
    expect(await getStaff(coach)).toMatchObject({ onboardingCount: 1, upcomingCohortCount: 1 });
    expect(await getStaff(admin)).toMatchObject({ weeklySessionCount: 1 });
  });

  test('is rolled back when the removal is refused', async () => {
    const { body } = await changeRole(lead, 'member', { handover: { coachId: coach.id } });

    expect(body.code).toBe('staff_hosts_sessions');
    expect((await getMember(context, member.id)).coachId).toBe(lead.id);
  });

  test('notifies the members, the successor and the predecessor once when repeated', async () => {
    await transferMembers({ coachId: coach.id, hostId: admin.id }).expect(204);
    await transferMembers({ coachId: coach.id, hostId: admin.id }).expect(204);

    expect(await listNotificationTitles(member)).toEqual([
      'Imani is now your coach',
      'Avery is hosting Group coaching',
    ]);
    expect(await listNotificationTitles(coach)).toEqual([
      'You now coach Maya Thompson',
      "You're hosting a welcome session",
    ]);
    expect(await listNotificationTitles(lead)).toEqual(['Imani took over your members']);
  });

  test("notifies another coach's member of the cohort's new host", async () => {
    await assignCoach(member, admin);

    await transferMembers({ coachId: coach.id });

    expect(await listNotificationTitles(member)).toEqual([
      'Avery is now your coach',
      'Imani now hosts your welcome session',
    ]);
  });

  test('sets isCoachChosen only for members who do not move with their cohort', async () => {
    const waitlistedMember = await createMember({ status: 'onboarding', coachId: lead.id, cohortId: null });

    await transferMembers({ coachId: coach.id });

    expect((await getMember(context, waitlistedMember.id)).isCoachChosen).toBe(true);
    expect((await getMember(context, member.id)).isCoachChosen).toBe(false);
  });

  test.each(['coachId', 'hostId'])('refuses the predecessor as %s', async (field) => {
    expect((await transferMembers({ [field]: lead.id })).body.code).toBe('invalid_request');
  });

  test.each(['coachId', 'hostId'])('refuses a member as %s', async (field) => {
    expect((await transferMembers({ [field]: member.id })).body.code).toBe('not_found');
  });
});

describe('a series whose host left without a hand-over', () => {
  test.each([
    ['removed', () => db.update(users).set({ role: 'member' }).where(eq(users.id, lead.id))],
    ['deleted', () => db.delete(users).where(eq(users.id, lead.id))],
  ])('is listed once when the host was %s', async (_state, removeHost) => {
    const { id } = await hostSeries();
    await removeHost();

    expect((await getProgram()).hostlessSessions).toMatchObject([{ id, isRepeating: true }]);
  });
});
