import { addDays } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertCohort } from '../../dev/factories/accounts.js';
import { START_TIME } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, createStaff, deleteAllAccounts, listSentNotifications } =
  await startTestServer();

let admin, coach, newCoach;
beforeEach(async () => {
  await deleteAllAccounts();
  admin = await createStaff('admin', { displayName: 'Avery' });
  coach = await createStaff('coach', { displayName: 'Dana' });
  newCoach = await createStaff('coach', { displayName: 'Imani' });
});

const changeRole = (staff, role, actor = admin) => actor.api.put(`/team/${staff.id}/role`).send({ role });
const assignCoach = (member, { id: coachId }) =>
  admin.api.put(`/members/${member.id}/coach`).send({ coachId });
const listAuditEvents = async () => (await admin.api.get('/program/audit-events')).body.items;
const getStaff = async ({ id }) => (await admin.api.get('/team')).body.staff.find((staff) => staff.id === id);

describe('changeRole', () => {
  test('applies to her next request', async () => {
    await changeRole(coach, 'admin');

    expect((await coach.api.get('/team')).status).toBe(200);
  });

  test('is recorded with who made it', async () => {
    await changeRole(coach, 'lead');

    expect(await listAuditEvents()).toMatchObject([
      {
        type: 'role_changed',
        subject: { id: coach.id },
        actor: { id: admin.id },
        previousRole: 'coach',
        role: 'lead',
      },
    ]);
  });

  test('refuses to demote the last admin', async () => {
    expect((await changeRole(admin, 'lead')).body.code).toBe('last_admin');
  });

  test('leaves one admin when two demote each other at once', async () => {
    const otherAdmin = await createStaff('admin');

    const responses = await Promise.all([
      changeRole(otherAdmin, 'coach'),
      changeRole(admin, 'coach', otherAdmin),
    ]);

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
  });

  test('refuses to remove a coach who has members', async () => {
    await createMember({ coachId: coach.id });

    expect((await changeRole(coach, 'member')).body.code).toBe('coach_has_members');
  });

  test('turns a removed coach into an unpaid member', async () => {
    await changeRole(coach, 'member');

    expect((await coach.api.get('/me')).body).toMatchObject({
      role: 'member',
      member: { status: 'pending_payment' },
    });
  });

  test("closes a removed coach's upcoming cohort", async () => {
    await insertCohort(context, { coachId: coach.id, capacity: 8, sessionAt: addDays(START_TIME, 3) });

    await changeRole(coach, 'member');

    expect((await admin.api.get('/cohorts/open')).body).toEqual([]);
  });

  test("deletes a removed coach's notifications about members", async () => {
    const member = await createMember();
    await assignCoach(member, coach);
    await assignCoach(member, newCoach);

    await changeRole(coach, 'member');

    expect((await coach.api.get('/me/notifications')).body.items).toEqual([]);
  });

  test('stops telling a removed lead of the sessions that she scheduled', async () => {
    const lead = await createStaff('lead');
    const { body: session } = await lead.api.post('/group-sessions').send({
      title: 'Group coaching',
      description: '',
      startsAt: addDays(START_TIME, 3),
      durationMin: 60,
      joinUrl: 'https://meet.example.com/group',
      isRepeating: false,
    });
    await changeRole(lead, 'member');

    await admin.api.post(`/group-sessions/${session.id}/cancellation`).send({ scope: 'single' }).expect(204);

    expect(await listSentNotifications(lead.id)).toEqual([]);
  });

  test('never promotes a member', async () => {
    expect((await changeRole(await createMember(), 'coach')).body.code).toBe('not_found');
  });
});

describe('assignCoach', () => {
  test("moves access to the new coach and ends the former coach's at once", async () => {
    const member = await createMember({ coachId: coach.id });

    await assignCoach(member, newCoach);

    expect((await newCoach.api.get(`/members/${member.id}/intake`)).status).toBe(200);
    expect((await coach.api.get(`/members/${member.id}/intake`)).status).toBe(404);
  });

  test('notifies the member and the new coach', async () => {
    const member = await createMember({ coachId: coach.id, displayName: 'Maya' });

    await assignCoach(member, newCoach);

    expect(await listSentNotifications(member.id)).toMatchObject([{ title: 'Imani is now your coach' }]);
    expect(await listSentNotifications(newCoach.id)).toMatchObject([{ title: 'You now coach Maya' }]);
  });

  test('is recorded once when repeated', async () => {
    const member = await createMember({ coachId: coach.id });

    await assignCoach(member, newCoach);
    await assignCoach(member, newCoach);

    expect(await listAuditEvents()).toMatchObject([
      {
        type: 'coach_changed',
        actor: { id: admin.id },
        previousCoach: { id: coach.id },
        coach: { id: newCoach.id },
      },
    ]);
  });

  test('refuses a member as the coach', async () => {
    expect((await assignCoach(await createMember(), await createMember())).body.code).toBe('not_found');
  });

  test('refuses a member without an intake, whose cohort would replace the coach', async () => {
    const member = await createMember({ status: 'onboarding', intake: null });

    expect((await assignCoach(member, coach)).body.code).toBe('intake_required');
  });
});

describe("a coach's load", () => {
  beforeEach(async () => {
    for (const status of ['active', 'active', 'onboarding', 'lapsed'])
      await createMember({ status, coachId: coach.id });
  });

  test('counts her members by status', async () => {
    expect(await getStaff(coach)).toMatchObject({ activeCount: 2, onboardingCount: 1, lapsedCount: 1 });
  });

  test('moves to another coach whole, lapsed members included', async () => {
    await admin.api.post(`/team/${coach.id}/member-transfer`).send({ coachId: newCoach.id });

    expect(await getStaff(newCoach)).toMatchObject({ activeCount: 2, onboardingCount: 1, lapsedCount: 1 });
  });
});
