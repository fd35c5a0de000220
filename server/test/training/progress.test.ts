import { beforeEach, describe, expect, test } from 'vitest';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { habitEntries } from '../../src/db/schema/habits.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { putWorkoutLog } from './workoutLogRequests.js';

const { context, db, createMember } = await startTestServer();
const workout = await insertContentItem(context);
const breathwork = await insertContentItem(context, { type: 'breathwork', title: 'Box breathing' });

let member;
beforeEach(async () => {
  member = await createMember();
});

const getDate = (dayOffset) => addLocalDays(TODAY, dayOffset);
const getResource = async (resource, query = {}) =>
  (await member.api.get(`/members/${member.id}/${resource}`).query(query).expect(200)).body;
const planDay = (dayOffset, contentIds = [workout.id], fields = {}) =>
  insertProgramDay(context, { memberId: member.id, date: getDate(dayOffset), contentIds, ...fields });
const logWorkout = (dayOffset, fields = {}) =>
  insertWorkoutLog(context, {
    memberId: member.id,
    date: getDate(dayOffset),
    contentId: workout.id,
    ...fields,
  });
const createSquats = (loadKg) => [{ name: 'Goblet squat', measure: 'reps', sets: [{ loadKg, reps: 10 }] }];

async function completeDay(dayOffset) {
  await planDay(dayOffset);
  await logWorkout(dayOffset);
}

describe('streak', () => {
  test('survives a rest day, a paused day, skipped breathwork and an unfinished today', async () => {
    await completeDay(-5);
    await planDay(-4, []);
    await planDay(-3, [workout.id], { isPaused: true });
    await planDay(-2, [breathwork.id]);
    await completeDay(-1);
    await planDay(0);

    expect((await getResource('progress')).streak).toEqual({ current: 2, best: 2 });
  });

  test('ends on a day whose log was deleted', async () => {
    await completeDay(-2);
    await planDay(-1);
    await logWorkout(-1, { isDeleted: true });

    expect((await getResource('progress')).streak).toEqual({ current: 0, best: 1 });
  });

  test.each([
    ['the day before', -2],
    ['the day after', 0],
  ])('and adherence credit the date of a log completed %s', async (_description, completedDayOffset) => {
    await planDay(-1);
    await logWorkout(-1, { completedAt: new Date(`${getDate(completedDayOffset)}T12:00:00Z`) });

    const { streak, adherencePercent } = await getResource('progress');

    expect(streak.current).toBe(1);
    expect(adherencePercent).toBeGreaterThan(0);
  });

  test('counts a workout logged twice on one day once', async () => {
    await completeDay(0);
    await logWorkout(0);

    expect((await getResource('progress')).streak.current).toBe(1);
  });

  test('is not ended by the days after a lapse', async () => {
    member = await createMember({ status: 'lapsed' });
    await completeDay(-15);
    await planDay(-1);

    expect((await getResource('progress')).streak.current).toBe(1);
  });
});

test('the calendar gives the status of each day', async () => {
  await completeDay(-3);
  await planDay(-2);
  await logWorkout(-1);
  await planDay(1);

  const days = await getResource('workout-days', { from: getDate(-3), to: getDate(2) });

  expect(days.map(({ status }) => status)).toEqual(['completed', 'missed', 'extra', 'scheduled']);
});

describe('three workouts other than those planned', () => {
  beforeEach(async () => {
    const { id: contentId } = await insertContentItem(context, { title: 'Pilates core' });
    for (const dayOffset of [-3, -2, -1]) {
      await planDay(dayOffset);
      await logWorkout(dayOffset, { contentId });
    }
    await logWorkout(-4, { contentId: breathwork.id });
  });

  test('are 3 days trained on Progress', async () => {
    expect((await getResource('progress')).workoutDayCount).toBe(3);
  });

  test('are 3 days trained in the check-in', async () => {
    expect((await getResource('check-in-form')).figures.trainedDayCount).toBe(3);
  });

  test('are marked as trained in the calendar', async () => {
    const days = await getResource('workout-days', { from: getDate(-3), to: getDate(-1) });

    expect(days).toMatchObject(Array(3).fill({ status: 'missed', isTrained: true }));
  });
});

describe('records', () => {
  test('a saved log prefills the next workout', async () => {
    await putWorkoutLog(member, { contentId: workout.id, rpe: 7, exercises: createSquats(16) }).expect(200);

    expect(await getResource('exercise-summaries')).toMatchObject([
      { lastEntries: [[{ loadKg: 16, reps: 10 }]] },
    ]);
  });

  test('the history marks a record against logs on later pages', async () => {
    await logWorkout(-2, { exercises: createSquats(14) });
    await logWorkout(-1, { exercises: createSquats(16) });

    const { items } = await getResource('workout-logs', { limit: 1 });

    expect(items).toMatchObject([{ title: workout.title, records: [{ set: { loadKg: 16 } }] }]);
  });

  test('counts each record once across batches of logs with one completedAt', async () => {
    const getLogId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    await Promise.all(
      Array.from({ length: 201 }, (_, index) =>
        logWorkout(-1, { id: getLogId(index), exercises: createSquats(index) }),
      ),
    );

    expect((await getResource('progress')).recentRecordCount).toBe(200);
  });

  test('a deleted log holds no record', async () => {
    await logWorkout(-2, { exercises: createSquats(14) });
    await logWorkout(-1, { exercises: createSquats(160), isDeleted: true });

    expect(await getResource('exercise-summaries')).toMatchObject([{ bestSet: { loadKg: 14 } }]);
  });

  test('the summary counts the records of the last 30 days', async () => {
    await logWorkout(-40, { exercises: createSquats(12) });
    await logWorkout(-30, { exercises: createSquats(14) });
    await logWorkout(-29, { exercises: createSquats(16) });

    expect((await getResource('progress')).recentRecordCount).toBe(1);
  });
});

test('a lapsed member can read the weight trend', async () => {
  member = await createMember({ status: 'lapsed' });
  const weighIn = { memberId: member.id, habitKey: 'weight_kg', source: 'manual', updatedAt: START_TIME };
  await db.insert(habitEntries).values([
    { ...weighIn, date: getDate(-20), value: 70 },
    { ...weighIn, date: getDate(-19), value: 69 },
  ]);

  const { points } = await getResource('weight-trend');

  expect(points.map(({ trendKg }) => trendKg)).toEqual([70, 69.9]);
});
