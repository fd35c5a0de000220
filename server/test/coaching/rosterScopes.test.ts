import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { macroTargets } from '../../src/db/schema/macroTargets.js';
import { foodLogs } from '../../src/db/schema/nutrition.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { sendMessage } from '../../src/services/messages/sending.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, db, createMember, createStaff, createCoachedMember, deleteAllAccounts } =
  await startTestServer();

let lead, coach, member;
beforeEach(async () => {
  await deleteAllAccounts();
  lead = await createStaff('lead');
  ({ coach, member } = await createCoachedMember({ displayName: 'Zoë Park' }));
});

const toIds = (rows) => rows.map(({ id }) => id);
const getBody = async (staff, path) => (await staff.api.get(path).expect(200)).body;

describe('listRosterMembers', () => {
  test('gives a lead the members of coachId', async () => {
    await createCoachedMember();

    expect(toIds(await getBody(lead, `/roster?coachId=${coach.id}`))).toEqual([member.id]);
  });

  test("includes members without a coach in a lead's own roster", async () => {
    const waitlistedMember = await createMember({ status: 'onboarding', cohortId: null });

    expect(toIds(await getBody(lead, '/roster'))).toEqual([waitlistedMember.id]);
  });

  test("refuses a coach who names another coach's id", async () => {
    const otherCoach = await createStaff('coach');

    expect((await otherCoach.api.get(`/roster?coachId=${coach.id}`)).body.code).toBe('role_forbidden');
  });
});

describe('searchRosterMembers', () => {
  test("finds any coach's member for a lead, ignoring case and accents", async () => {
    await createCoachedMember();

    expect(toIds((await getBody(lead, '/roster/search?search=PARK%20zoe')).items)).toEqual([member.id]);
  });

  test("omits another coach's member for a coach", async () => {
    expect((await getBody(await createStaff('coach'), '/roster/search?search=zoe')).items).toEqual([]);
  });

  test('omits an unpaid member', async () => {
    await createMember({ status: 'pending_payment' });

    expect(toIds((await getBody(lead, '/roster/search')).items)).toEqual([member.id]);
  });

  test('returns each member once across pages', async () => {
    const otherMember = await createMember({ coachId: coach.id });

    const firstPage = await getBody(lead, '/roster/search?limit=1');
    const secondPage = await getBody(lead, `/roster/search?limit=1&cursor=${firstPage.nextCursor}`);

    expect(toIds([...firstPage.items, ...secondPage.items]).sort()).toEqual(
      [member.id, otherMember.id].sort(),
    );
  });
});

test('listRosterCoaches counts subscribed members and waiting threads', async () => {
  await createMember({ coachId: coach.id, status: 'lapsed' });
  await sendMessage(context, member, member, { id: randomUUID(), body: 'Hello' });

  expect((await getBody(lead, '/roster/coaches')).items).toMatchObject([
    { id: coach.id, memberCount: 1, waitingThreadCount: 1 },
  ]);
});

test('listRosterCoaches lists each coach on one page', async () => {
  await createMember({ coachId: lead.id });

  const firstPage = await getBody(lead, '/roster/coaches?limit=1');
  const lastPage = await getBody(lead, `/roster/coaches?limit=1&cursor=${firstPage.nextCursor}`);

  const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect([ids.toSorted(), lastPage.nextCursor]).toEqual([[coach.id, lead.id].toSorted(), null]);
});

describe('food days', () => {
  const insertFoodLog = (daysAgo, proteinG, isDeleted = false) =>
    db.insert(foodLogs).values({
      memberId: member.id,
      id: randomUUID(),
      date: addLocalDays(TODAY, -daysAgo),
      name: 'Food',
      proteinG,
      carbsG: 0,
      fatG: 0,
      isDeleted,
      updatedAt: START_TIME,
    });
  const insertTarget = (daysAgo, proteinG) =>
    db.insert(macroTargets).values({
      memberId: member.id,
      kcal: 1800,
      proteinG,
      carbsG: 200,
      fatG: 60,
      effectiveFrom: addLocalDays(TODAY, -daysAgo),
    });

  test('foodDayCount excludes deleted logs, future dates and dates before the last 7 days', async () => {
    await Promise.all([
      insertFoodLog(0, 1),
      insertFoodLog(6, 1),
      insertFoodLog(6, 1),
      insertFoodLog(7, 1),
      insertFoodLog(-1, 1),
      insertFoodLog(3, 1, true),
    ]);

    expect((await getBody(coach, '/roster'))[0].foodDayCount).toBe(2);
  });

  test("proteinDayCount compares each day's sum with 90% of that day's target", async () => {
    await Promise.all([insertTarget(30, 100), insertTarget(2, 150)]);
    await Promise.all([
      insertFoodLog(4, 50),
      insertFoodLog(4, 40),
      insertFoodLog(3, 89),
      insertFoodLog(1, 100),
    ]);

    expect((await getBody(coach, '/roster'))[0].proteinDayCount).toBe(1);
  });
});
