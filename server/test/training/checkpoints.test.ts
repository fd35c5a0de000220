import { addDays } from 'date-fns/addDays';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { users } from '../../src/db/schema/accounts.js';
import { accessGaps } from '../../src/db/schema/billing.js';
import { exercises } from '../../src/db/schema/exercises.js';
import { exerciseCheckpoints, streakCheckpoints } from '../../src/db/schema/progress.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { backfillCheckpointsJob } from '../../src/services/training/checkpointBackfill.js';
import { saveExerciseCheckpointsJob } from '../../src/services/training/exerciseScan.js';
import { saveStreakCheckpointJob } from '../../src/services/training/streak.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const DAY_COUNT = 130;
const MISSED_DAY_INDEX = 20;
const RESOURCES = ['progress', 'exercise-summaries', 'results', 'workout-logs'];

const { clock, context, db, createMember, runJobs } = await startTestServer();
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

const countCheckpoints = async () => ({
  exercise: await db.$count(exerciseCheckpoints, eq(exerciseCheckpoints.memberId, member.id)),
  streak: await db.$count(streakCheckpoints, eq(streakCheckpoints.memberId, member.id)),
});

async function runBackfill() {
  await backfillCheckpointsJob.run(context);
  await runJobs();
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
  await runJobs();
});

test('a read of a long history queues both kinds of checkpoint', async () => {
  expect(await countCheckpoints()).toEqual({ exercise: 2, streak: 1 });
});

test('a read stores no checkpoint inside its request', async () => {
  await deleteCheckpoints();

  await getResource('progress');

  expect(await countCheckpoints()).toEqual({ exercise: 0, streak: 0 });
});

test('an edit of an old log queues the checkpoints that it discards', async () => {
  await saveLog(5, { rpe: 9 });
  expect(await countCheckpoints()).toEqual({ exercise: 0, streak: 0 });

  await runJobs();

  expect(await countCheckpoints()).toEqual({ exercise: 2, streak: 1 });
});

test('backfillCheckpointsJob queues the missing checkpoints without a read', async () => {
  await deleteCheckpoints();

  await runBackfill();

  expect(await countCheckpoints()).toEqual({ exercise: 2, streak: 1 });
});

test('backfillCheckpointsJob queues nothing for a member with current checkpoints', async () => {
  await backfillCheckpointsJob.run(context);

  const { rows } = await db.execute(
    sql`select key from graphile_worker.jobs where key like ${`%${member.id}`}`,
  );
  expect(rows).toEqual([]);
});

test('backfillCheckpointsJob advances a streak checkpoint that is older than 56 days', async () => {
  clock.setTime(addDays(START_TIME, 29));

  await runBackfill();

  const rows = await db.select().from(streakCheckpoints).where(eq(streakCheckpoints.memberId, member.id));
  expect(rows).toMatchObject([{ lastDate: addLocalDays(TODAY, 1) }]);
});

test('backfillCheckpointsJob replaces the exercise checkpoints of another inputsHash', async () => {
  await db.update(exerciseCheckpoints).set({ inputsHash: 'outdated' });

  await runBackfill();

  expect(await db.$count(exerciseCheckpoints, eq(exerciseCheckpoints.inputsHash, 'outdated'))).toBe(0);
});

test.each([saveExerciseCheckpointsJob, saveStreakCheckpointJob])(
  '$name skips a deleted member',
  async (job) => {
    await db.delete(users).where(eq(users.id, member.id));

    await expect(job.run(context, { memberId: member.id })).resolves.toBeUndefined();
  },
);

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
