import { randomUUID } from 'node:crypto';
import { drizzle } from 'drizzle-orm/node-postgres';
import { describe, expect, test, vi } from 'vitest';
import { insertCheckIn, insertDailyFoodLogs, insertDailyWeighIns } from '../../dev/factories/coaching.js';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { habitEntries, habitGoals } from '../../src/db/schema/habits.js';
import { mediaSubmissions } from '../../src/db/schema/media.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { listRosterMembers } from '../../src/services/coaching/roster.js';
import { sendMessage } from '../../src/services/messages/sending.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, db, clock, createMember, createStaff, createCoachedMember, signInUser } =
  await startTestServer();
const workout = await insertContentItem(context);

const getPastDate = (daysAgo) => addLocalDays(TODAY, -daysAgo);
const listRoster = async (staff) => (await staff.api.get('/roster')).body;
const getRosterRow = async (coach) => (await listRoster(coach))[0];
const findNeed = async (coach, reason) =>
  (await getRosterRow(coach)).needs.find((need) => need.reason === reason);

const insertWater = (member, daysAgo, value, source = 'manual') =>
  db.insert(habitEntries).values({
    memberId: member.id,
    date: getPastDate(daysAgo),
    habitKey: 'water_ml',
    source,
    value,
    updatedAt: START_TIME,
  });
const scheduleWorkout = (member, daysAgo, fields = {}) =>
  insertProgramDay(context, {
    memberId: member.id,
    date: getPastDate(daysAgo),
    contentIds: [workout.id],
    ...fields,
  });
const logWorkout = (member, daysAgo, fields = {}) =>
  insertWorkoutLog(context, {
    memberId: member.id,
    date: getPastDate(daysAgo),
    contentId: workout.id,
    ...fields,
  });
const insertSubmission = (member, fields) =>
  db.insert(mediaSubmissions).values({
    id: randomUUID(),
    memberId: member.id,
    kind: 'progress_photo',
    status: 'pending',
    fileCount: 1,
    date: TODAY,
    note: '',
    isPrivate: false,
    createdAt: START_TIME,
    submittedAt: START_TIME,
    ...fields,
  });

describe('members listed', () => {
  test('a coach gets only assigned members', async () => {
    const { coach, member } = await createCoachedMember();
    await createCoachedMember();

    expect(await listRoster(coach)).toMatchObject([{ id: member.id }]);
  });

  test('an unpaid member is excluded', async () => {
    const unpaidMember = await createMember({ status: 'pending_payment' });

    const roster = await listRoster(await createStaff('lead'));

    expect(roster.map(({ id }) => id)).not.toContain(unpaidMember.id);
  });

  test('a member with an unanswered message is listed first', async () => {
    const { coach } = await createCoachedMember({ displayName: 'Ana Lima' });
    const zoe = await createMember({ coachId: coach.id, displayName: 'Zoe Park' });
    await sendMessage(context, zoe, zoe, { id: randomUUID(), body: 'Hello' });

    expect(await listRoster(coach)).toMatchObject([
      { displayName: 'Zoe Park', unreadMessageCount: 1 },
      { displayName: 'Ana Lima', unreadMessageCount: 0 },
    ]);
  });

  test.each([1, 6])('a roster of %i members takes 2 queries', async (memberCount) => {
    const coach = await createStaff('coach');
    for (let index = 0; index < memberCount; index++) await createMember({ coachId: coach.id });
    const logQuery = vi.fn();
    const loggedDb = drizzle({ client: db.$client, casing: 'snake_case', logger: { logQuery } });

    const roster = await listRosterMembers({ ...context, db: loggedDb }, coach);

    expect(roster).toHaveLength(memberCount);
    expect(logQuery).toHaveBeenCalledTimes(2);
  });
});

describe('adherence', () => {
  const getAdherence = async ({ coach, path }) => (await coach.api.get(`${path}/overview`)).body.adherence;

  test('counts a scheduled item once, and neither an unscheduled nor a deleted log', async () => {
    const people = await createCoachedMember();
    const { member } = people;
    await Promise.all([scheduleWorkout(member, 1), scheduleWorkout(member, 2)]);
    await Promise.all([
      logWorkout(member, 1),
      logWorkout(member, 1),
      logWorkout(member, 2, { isDeleted: true }),
      logWorkout(member, 3),
    ]);

    expect(await getAdherence(people)).toMatchObject({ completedItemCount: 1, dueItemCount: 2 });
  });

  test("compares the manual water value, or else the synced one, with the member's goal", async () => {
    const people = await createCoachedMember();
    const { member } = people;
    await db
      .insert(habitGoals)
      .values({ memberId: member.id, habitKey: 'water_ml', dailyGoal: 1500, effectiveFrom: getPastDate(2) });
    await Promise.all([insertWater(member, 1, 500), insertWater(member, 1, 2500, 'health')]);
    await Promise.all([insertWater(member, 2, null), insertWater(member, 2, 1500, 'health')]);

    expect((await getAdherence(people)).waterGoalDayCount).toBe(1);
  });

  test('excludes paused days and days before activation', async () => {
    const people = await createCoachedMember({ activeDayCount: 3 });
    await scheduleWorkout(people.member, 1, { isPaused: true });

    expect(await getAdherence(people)).toMatchObject({ dueItemCount: 0, dueDayCount: 2 });
  });

  test("ends on the member's local date", async () => {
    const people = await createCoachedMember({ timezone: 'Pacific/Auckland' });
    await scheduleWorkout(people.member, 0);

    expect((await getAdherence(people)).dueItemCount).toBe(1);
  });
});

describe('latest log', () => {
  test('is the newest of the food, workout and manual habit logs', async () => {
    const { coach, member } = await createCoachedMember();
    await insertDailyFoodLogs(context, member.id, { from: getPastDate(3), to: getPastDate(2) }, 1500);
    await logWorkout(member, 1);
    await insertWater(member, 1, 750);

    expect((await getRosterRow(coach)).latestLog).toEqual({
      kind: 'habit',
      daysAgo: 1,
      habitKey: 'water_ml',
      value: 750,
    });
  });

  test.each([0, 1, 2, 60])('is found %i days ago, with its name', async (daysAgo) => {
    const { coach, member } = await createCoachedMember();
    await insertWater(member, daysAgo + 1, 750);
    await logWorkout(member, daysAgo);

    expect((await getRosterRow(coach)).latestLog).toEqual({ kind: 'workout', daysAgo, name: workout.title });
  });

  test('is never a workout that was completed ahead of its day', async () => {
    const { coach, member } = await createCoachedMember();
    await logWorkout(member, 4);
    await logWorkout(member, -20);

    expect(await findNeed(coach, 'no_logs')).toEqual({ reason: 'no_logs', dayCount: 4 });
  });

  test('is never a synced value', async () => {
    const { coach, member } = await createCoachedMember();
    await logWorkout(member, 4);
    await insertWater(member, 0, 750, 'health');

    expect(await findNeed(coach, 'no_logs')).toEqual({ reason: 'no_logs', dayCount: 4 });
  });
});

describe('needs', () => {
  test('an unanswered check-in is reported', async () => {
    const { coach, member } = await createCoachedMember();
    await insertCheckIn(context, {
      memberId: member.id,
      date: getPastDate(7),
      reply: 'Good',
      repliedAt: START_TIME,
    });
    const checkInId = await insertCheckIn(context, { memberId: member.id, date: TODAY });

    expect(await findNeed(coach, 'check_in_waiting')).toEqual({
      reason: 'check_in_waiting',
      checkInId,
      since: '2027-01-11T08:00:00.000Z',
    });
  });

  test('private and reviewed submissions need no review', async () => {
    const { coach, member } = await createCoachedMember();
    for (const fields of [{}, { isPrivate: true }, { status: 'reviewed' }])
      await insertSubmission(member, fields);

    expect((await findNeed(coach, 'review_waiting')).reviewCount).toBe(1);
  });

  test('a submission counts only for its own member', async () => {
    const { coach, member } = await createCoachedMember();
    const otherMember = await createMember({ coachId: coach.id });
    await insertSubmission(member);

    expect(await listRoster(coach)).toMatchObject([
      { id: member.id, pendingReviewCount: 1 },
      { id: otherMember.id, pendingReviewCount: 0 },
    ]);
  });

  test('an onboarding member needs only plan confirmation', async () => {
    const { coach } = await createCoachedMember({ status: 'onboarding' });

    expect((await getRosterRow(coach)).needs).toEqual([{ reason: 'plan_to_confirm' }]);
  });

  test('a loss of over 1% a week is reported as a share of the mean weight', async () => {
    const { coach, member } = await createCoachedMember();
    await insertDailyWeighIns(context, member.id, TODAY, -1.4);

    expect((await findNeed(coach, 'fast_weight_loss')).percentPerWeek).toBeCloseTo(140 / 72);
  });

  test('adherence is compared with the week before', async () => {
    const { coach, member } = await createCoachedMember();
    await Promise.all([
      scheduleWorkout(member, 1),
      scheduleWorkout(member, 8),
      logWorkout(member, 8),
      insertWater(member, 8, 2000),
    ]);

    expect(await findNeed(coach, 'adherence_drop')).toEqual({ reason: 'adherence_drop', pointCount: 25 });
  });

  test('two weeks at 0% adherence are reported', async () => {
    const { coach, member } = await createCoachedMember();
    await Promise.all([scheduleWorkout(member, 1), scheduleWorkout(member, 8)]);

    expect(await findNeed(coach, 'low_adherence')).toEqual({ reason: 'low_adherence', percent: 0 });
  });

  test('a pause after the last planned day does not extend the plan', async () => {
    const { coach, member, path } = await createCoachedMember();
    await scheduleWorkout(member, 1);
    await insertProgramDay(context, {
      memberId: member.id,
      date: '2027-01-20',
      isPlanned: false,
      isPaused: true,
    });

    expect((await coach.api.get(`${path}/overview`)).body.hasUpcomingProgram).toBe(false);
  });

  test.each([0, 2])(
    'a member paused until %i days ago is not flagged for having no logs',
    async (daysAgo) => {
      const { coach, member } = await createCoachedMember();
      await scheduleWorkout(member, daysAgo, { isPaused: true });

      expect(await findNeed(coach, 'no_logs')).toBeUndefined();
    },
  );

  test('a payment in grace is reported', async () => {
    const { coach } = await createCoachedMember();
    clock.advance({ days: 302 });
    const signedInCoach = await signInUser(coach);

    expect(await findNeed(signedInCoach, 'payment_grace')).toEqual({ reason: 'payment_grace' });
  });
});
