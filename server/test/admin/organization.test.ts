import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertCohort } from '../../dev/factories/accounts.js';
import { forumTopics } from '../../src/db/schema/community.js';
import { START_TIME } from '../support/fakeClock.js';
import { createMoveInput } from '../support/seats.js';
import { startTestServer } from '../support/testServer.js';

const { clock, context, createMember, createStaff, deleteAllAccounts, listSentNotifications } =
  await startTestServer();

let admin;
beforeEach(async () => {
  await deleteAllAccounts();
  await context.db.delete(forumTopics);
  admin = await createStaff('admin');
});

const getProgram = async () => (await admin.api.get('/program')).body;
const openCohort = (coach, capacity) =>
  insertCohort(context, { coachId: coach.id, capacity, sessionAt: addDays(START_TIME, 5) });

async function createMembersInOrder(displayNames, options = {}) {
  for (const displayName of displayNames) {
    await createMember({ displayName, ...options });
    clock.advance({ minutes: 1 });
  }
}

describe('the setup checklist', () => {
  test('has no completed item in an empty organization', async () => {
    expect(Object.values((await getProgram()).checklist)).toEqual(Array(6).fill(false));
  });

  test('does not count an archived community topic', async () => {
    const topic = { name: 'Wins', description: '', position: 0, isStaffOnly: false };
    await context.db.insert(forumTopics).values({ ...topic, id: randomUUID(), isArchived: true });
    expect((await getProgram()).checklist.hasForumTopic).toBe(false);
  });

  test('counts a community topic that is not archived', async () => {
    const topic = { name: 'Wins', description: '', position: 0, isStaffOnly: false };

    await context.db.insert(forumTopics).values({ ...topic, id: randomUUID(), isArchived: false });
    expect((await getProgram()).checklist.hasForumTopic).toBe(true);
  });

  test('counts an admin who leads a cohort as a coach', async () => {
    await openCohort(admin, 8);

    expect((await getProgram()).checklist).toMatchObject({ hasCoach: true, hasCohort: true });
  });
});

describe('cohort seats', () => {
  test('assigns waitlisted members in order of wait time', async () => {
    await createMembersInOrder(['Ana', 'Bea'], { status: 'onboarding', cohortId: null });
    await openCohort(admin, 1);

    await admin.api.post('/program/waitlist/seating').expect(200, { seatedCount: 1 });

    expect(await getProgram()).toMatchObject({
      upcomingCohorts: [{ seatedMembers: [{ displayName: 'Ana' }] }],
      waitlist: [{ displayName: 'Bea' }],
    });
  });

  test("an admin's move is recorded with both coaches", async () => {
    const [coach, newCoach] = [await createStaff('coach'), await createStaff('coach')];
    const member = await createMember({ status: 'onboarding', coachId: coach.id });

    await admin.api
      .put(`/members/${member.id}/cohort`)
      .send(await createMoveInput(context, member, await openCohort(newCoach, 8)));

    expect((await admin.api.get('/program/audit-events')).body.items).toMatchObject([
      {
        type: 'cohort_changed',
        actor: { id: admin.id },
        previousCoach: { id: coach.id },
        coach: { id: newCoach.id },
      },
    ]);
  });

  test("an admin's move notifies the member", async () => {
    const [coach, newCoach] = [await createStaff('coach'), await createStaff('coach')];
    const member = await createMember({ status: 'onboarding', coachId: coach.id });

    await admin.api
      .put(`/members/${member.id}/cohort`)
      .send(await createMoveInput(context, member, await openCohort(newCoach, 8)));

    expect(await listSentNotifications(member.id)).toMatchObject([
      { title: 'Dana Reyes is now your coach' },
      { title: 'Your welcome session has a new time' },
    ]);
  });
});

describe('listMemberships', () => {
  const listMemberships = async (query) => (await admin.api.get('/memberships').query(query)).body;
  const getNames = (page) => page.items.map(({ displayName }) => displayName);

  test('pages through members, newest first', async () => {
    await createMembersInOrder(['Ana', 'Bea', 'Chloe'], { status: 'pending_payment' });

    const firstPage = await listMemberships({ limit: 2 });
    const secondPage = await listMemberships({ limit: 2, cursor: firstPage.nextCursor });

    expect([getNames(firstPage), getNames(secondPage)]).toEqual([['Chloe', 'Bea'], ['Ana']]);
  });

  test.each([
    [' LIMA ', ['Ana Lima']],
    ['ana.l@', ['Ana Lima']],
    ['%', []],
    ['nunez', ['Inés Núñez']],
    ['NÚÑEZ ines', ['Inés Núñez']],
    ["o'walsh", ['Bea O’Walsh']],
  ])('searching for "%s" finds %j', async (search, expectedNames) => {
    await createMember({ displayName: 'Ana Lima', email: 'ana.l@example.com' });
    await createMember({ displayName: 'Bea O’Walsh' });
    await createMember({ displayName: 'Inés Núñez' });

    expect(getNames(await listMemberships({ search }))).toEqual(expectedNames);
  });

  test('pages through search results', async () => {
    await createMembersInOrder(['Ana Núñez', 'Bea Walsh', 'Chloe Nunez'], { status: 'pending_payment' });

    const firstPage = await listMemberships({ search: 'nunez', limit: 1 });
    const secondPage = await listMemberships({ search: 'nunez', limit: 1, cursor: firstPage.nextCursor });

    expect([getNames(firstPage), getNames(secondPage)]).toEqual([['Chloe Nunez'], ['Ana Núñez']]);
  });

  test('filters by coach', async () => {
    await createMember({ displayName: 'Ana', coachId: admin.id });
    await createMember({ displayName: 'Bea' });

    expect(getNames(await listMemberships({ coachId: admin.id }))).toEqual(['Ana']);
  });
});
