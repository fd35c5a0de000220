import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { accessGaps } from '../../src/db/schema/billing.js';
import { exercises } from '../../src/db/schema/exercises.js';
import { exerciseCheckpoints, streakCheckpoints } from '../../src/db/schema/progress.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const DAY_COUNT = 130;
const MISSED_DAY_INDEX = 20;
const RESOURCES = ['progress', 'exercise-summaries', 'results', 'workout-logs'];

const { context, db, createMember } = await startTestServer();
const { id: contentId } = await insertContentItem(context);

let member: Awaited<ReturnType<typeof createMember>>;
let logs: Awaited<ReturnType<typeof insertWorkoutLog>>[];

const getDate = (dayIndex: number) => addLocalDays(TODAY, dayIndex - DAY_COUNT);
const getResource = async (resource: string) =>
  (await member.api.get(`/members/${member.id}/${resource}`).expect(200)).body;

async function deleteCheckpoints() {
  await db.delete(exerciseCheckpoints);
  await db.delete(streakCheckpoints);
}

async function readFromCheckpoints() {
  const responses = [];
  for (const resource of RESOURCES) responses.push(await getResource(resource));
  return responses;
}

async function readFromFirstLog() {
  const responses = [];
  for (const resource of RESOURCES) {
    await deleteCheckpoints();
    responses.push(await getResource(resource));
  }
  return responses;
}

function saveLog(index: number, changes: object) {
  const { id, memberId, ...log } = logs[index]!;
  return member.api
    .put(`/members/${member.id}/workout-logs/${id}`)
    .send({ ...log, updatedAt: START_TIME, ...changes })
    .expect(200);
}

beforeEach(async () => {
  member = await createMember();
  logs = [];
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const day = { memberId: member.id, date: getDate(dayIndex) };
    await insertProgramDay(context, { ...day, contentIds: [contentId] });
    if (dayIndex === MISSED_DAY_INDEX) continue;
    const sets = [{ loadKg: 10 + Math.floor(dayIndex / 10), reps: 10 }];
    const exercise = { name: 'Goblet squat', measure: 'reps' as const, sets };
    logs.push(await insertWorkoutLog(context, { ...day, contentId, exercises: [exercise] }));
  }
  await getResource('progress');
});

test('a read of a long history stores both kinds of checkpoint', async () => {
  expect(await db.$count(exerciseCheckpoints, eq(exerciseCheckpoints.memberId, member.id))).toBe(2);
  expect(await db.$count(streakCheckpoints, eq(streakCheckpoints.memberId, member.id))).toBe(1);
});

test('checkpoints change no response', async () => {
  expect(await readFromCheckpoints()).toEqual(await readFromFirstLog());
});

test('a heavier load in an old log removes the later records', async () => {
  await saveLog(5, { exercises: [{ ...logs[5]?.exercises[0], sets: [{ loadKg: 100, reps: 10 }] }] });

  expect((await getResource('progress')).recentRecordCount).toBe(0);
});

test('deleting an old log shortens the streak', async () => {
  await saveLog(49, { isDeleted: true });

  expect((await getResource('progress')).streak).toEqual({ current: 79, best: 79 });
});

test('an access gap over an old missed day joins the streaks', async () => {
  const date = getDate(MISSED_DAY_INDEX);
  await db.insert(accessGaps).values({ memberId: member.id, firstDate: date, lastDate: date });

  expect((await getResource('progress')).streak.current).toBe(DAY_COUNT - 1);
});

test('a change of loadType to assisted makes the lightest old set the best', async () => {
  const [{ exerciseId }] = await getResource('exercise-summaries');
  await db.update(exercises).set({ loadType: 'assisted' }).where(eq(exercises.id, exerciseId));

  expect((await getResource('exercise-summaries'))[0].bestSet.loadKg).toBe(10);
});
