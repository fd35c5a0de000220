import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { subscriptions } from '../../src/db/schema/billing.js';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { START_TIME } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createAdminRequests } from './adminRequests.js';

const { context, createMember, createStaff, deleteAllAccounts, listSentNotifications } =
  await startTestServer();
const { changeRole, assignCoach, getStaff } = createAdminRequests(() => admin);

let admin, coach, newCoach;
beforeEach(async () => {
  await deleteAllAccounts();
  admin = await createStaff('admin', { displayName: 'Avery' });
  coach = await createStaff('coach', { displayName: 'Dana' });
  newCoach = await createStaff('coach', { displayName: 'Imani' });
});

const listAuditEvents = async () => (await admin.api.get('/program/audit-events')).body.items;

describe('getTeam', () => {
  const getTeam = async (query) => (await admin.api.get('/team').query(query).expect(200)).body;

  test('a cursor continues in name order', async () => {
    const { nextCursor } = await getTeam({ limit: 2 });

    expect(await getTeam({ limit: 2, cursor: nextCursor })).toMatchObject({
      staff: [{ id: newCoach.id }],
      nextCursor: null,
    });
  });

  test('search ignores case and accents', async () => {
    const { id } = await createStaff('coach', { displayName: 'Lucía' });

    expect((await getTeam({ search: 'LUCIA' })).staff).toMatchObject([{ id }]);
  });
});

describe('getTeamMember', () => {
  test('isLastAdmin is true for the only admin', async () => {
    expect((await getStaff(admin)).isLastAdmin).toBe(true);
  });

  test('isLastAdmin is false with a second admin', async () => {
    await createStaff('admin');

    expect((await getStaff(admin)).isLastAdmin).toBe(false);
  });

  test("a member's id answers 404", async () => {
    await admin.api.get(`/team/${(await createMember()).id}`).expect(404);
  });
});

describe('changeRole', () => {
  test('applies to the next request', async () => {
    await changeRole(coach, 'admin');

    expect((await coach.api.get('/team')).status).toBe(200);
  });

  test('is recorded with its actor', async () => {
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
      createAdminRequests(() => otherAdmin).changeRole(admin, 'coach'),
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

  test("replaces a removed coach's notifications with the reason", async () => {
    const member = await createMember();
    await assignCoach(member, coach);
    await assignCoach(member, newCoach);

    await changeRole(coach, 'member');

    expect((await coach.api.get('/me/notifications')).body.items).toMatchObject([
      { title: "You're no longer on the team" },
    ]);
  });

  test('gives a removed coach the reason for the paywall', async () => {
    await changeRole(coach, 'member');

    const { body } = await coach.api.get(`/members/${coach.id}/subscription`);
    expect(body.removedFromTeamAt).toBe(START_TIME.toISOString());
  });

  test('notifies a promoted coach', async () => {
    await changeRole(coach, 'lead');

    expect(await listSentNotifications(coach.id)).toMatchObject([{ title: "You're now a program lead" }]);
  });

  test("hides a demoted lead's notifications about other coaches' members", async () => {
    const lead = await createStaff('lead');
    const members = [await createMember({ coachId: lead.id }), await createMember({ coachId: coach.id })];
    for (const { id } of members) {
      await notifyUsers(context, [lead.id], {
        category: 'member',
        title: id,
        body: '',
        target: { kind: 'member', memberId: id },
        namedUserId: id,
      });
    }

    await changeRole(lead, 'coach');

    const titles = (await lead.api.get('/me/notifications')).body.items.map(({ title }) => title);
    expect(titles).toContain(members[0].id);
    expect(titles).not.toContain(members[1].id);
  });

  test('refuses a change based on a role that another admin has replaced', async () => {
    const { version } = await getStaff(coach);
    await changeRole(coach, 'admin');

    expect((await changeRole(coach, 'lead', { version })).body.code).toBe('edit_conflict');
  });

  test('accepts a repeated removal', async () => {
    const { version } = await getStaff(coach);
    await changeRole(coach, 'member');

    expect((await changeRole(coach, 'member', { version })).status).toBe(204);
  });

  test('never promotes a member', async () => {
    expect((await changeRole(await createMember(), 'coach')).body.code).toBe('not_found');
  });
});

describe('assignCoach', () => {
  test('transfers access from the former coach to the new coach immediately', async () => {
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

  test('refuses a change based on a coach whom another admin has replaced', async () => {
    const member = await createMember({ coachId: coach.id });
    const { version } = (await admin.api.get(`/members/${member.id}/membership`)).body;
    await assignCoach(member, newCoach);

    expect((await assignCoach(member, admin, { version })).body.code).toBe('edit_conflict');
  });

  test('refuses a member as the coach', async () => {
    expect((await assignCoach(await createMember(), await createMember())).body.code).toBe('not_found');
  });

  test('refuses a member without an intake', async () => {
    const member = await createMember({ status: 'onboarding', intake: null });

    expect((await assignCoach(member, coach)).body.code).toBe('intake_required');
  });
});

describe("a coach's load", () => {
  beforeEach(async () => {
    for (const status of ['active', 'active', 'onboarding', 'lapsed'])
      await createMember({ status, coachId: coach.id });
  });

  test('counts members by status', async () => {
    expect(await getStaff(coach)).toMatchObject({ activeCount: 2, onboardingCount: 1, lapsedCount: 1 });
  });

  test.each(['paused', 'on_hold'])('counts a %s member as suspended, not lapsed', async (suspension) => {
    const { id } = await createMember({ status: 'lapsed', coachId: coach.id });
    await context.db.update(subscriptions).set({ suspension }).where(eq(subscriptions.userId, id));

    expect(await getStaff(coach)).toMatchObject({ suspendedCount: 1, lapsedCount: 1 });
  });

  test('is transferred in full, including lapsed members', async () => {
    await admin.api.post(`/team/${coach.id}/member-transfer`).send({ coachId: newCoach.id });

    expect(await getStaff(newCoach)).toMatchObject({ activeCount: 2, onboardingCount: 1, lapsedCount: 1 });
  });
});
