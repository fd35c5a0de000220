import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import { users } from '../../src/db/schema/accounts.js';
import { accessGaps, subscriptions } from '../../src/db/schema/billing.js';
import { exercises } from '../../src/db/schema/exercises.js';
import { exerciseCheckpoints, streakCheckpoints } from '../../src/db/schema/progress.js';
import { programDayItems } from '../../src/db/schema/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { backfillCheckpointsJob } from '../../src/services/training/checkpointBackfill.js';
import { saveExerciseCheckpointsJob } from '../../src/services/training/exerciseScan.js';
import { saveStreakCheckpointJob } from '../../src/services/training/streak.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const DAY_COUNT = 130;
const MISSED_DAY_INDEX = 20;
const RETYPED_DAY_INDEX = 30;
const CHECKPOINT_COUNTS = { exercise: 2, streak: 4 };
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

const changeTimezone = (timezone: string) => member.api.patch('/me').send({ timezone }).expect(200);

const listQueuedJobs = async () =>
  (await db.execute(sql`select key from graphile_worker.jobs where key like ${`%${member.id}`}`)).rows;

/** The item stopped being a workout after its day ended in UTC, and before it ended in Honolulu. */
async function scheduleRetypedItem(memberId: string) {
  const replacedAt = `${getDate(RETYPED_DAY_INDEX + 1)}T02:00:00.000Z`;
  const revision = {
    type: 'workout' as const,
    workoutStyle: null,
    title: 'Flow',
    durationMin: 10,
    replacedAt,
  };
  const { id } = await insertContentItem(context, { type: 'meditation', revisions: [revision] });
  await db
    .insert(programDayItems)
    .values({ memberId, date: getDate(RETYPED_DAY_INDEX), contentId: id, position: 1 });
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
  expect(await countCheckpoints()).toEqual(CHECKPOINT_COUNTS);
});

test('a read stores no checkpoint inside its request', async () => {
  await deleteCheckpoints();

  await getResource('progress');

  expect(await countCheckpoints()).toEqual({ exercise: 0, streak: 0 });
});

test('an edit of an old log rebuilds the checkpoints inside its request', async () => {
  await saveLog(5, { rpe: 9 });

  expect(await countCheckpoints()).toEqual(CHECKPOINT_COUNTS);
});

test('an edit whose rebuild exceeds REBUILD_TIMEOUT_MS leaves the rest to a job', async () => {
  let elapsedSeconds = 0;
  const nowSpy = vi
    .spyOn(clock, 'now')
    .mockImplementation(() => addSeconds(START_TIME, (elapsedSeconds += 2)));
  await saveLog(5, { rpe: 9 });
  nowSpy.mockRestore();
  expect((await countCheckpoints()).exercise).toBe(1);

  await runJobs();

  expect(await countCheckpoints()).toEqual(CHECKPOINT_COUNTS);
});

test.each([
  ['a deletion', { isDeleted: true }],
  ['a removal of the exercises', { exercises: [] }],
  ['a later date', { date: getDate(90), completedAt: new Date(getDate(90)) }],
  ['an earlier date', { date: getDate(MISSED_DAY_INDEX), completedAt: new Date(getDate(MISSED_DAY_INDEX)) }],
])('the checkpoints that are rebuilt after %s change no response', async (_, changes) => {
  await saveLog(59, changes);

  expect(await readFromCheckpoints()).toEqual(await readFromFirstLog());
});

test('a change of time zone keeps the streak checkpoints', async () => {
  await changeTimezone('Pacific/Honolulu');

  await getResource('progress');

  expect(await listQueuedJobs()).toEqual([]);
});

test('a change of time zone that moves the type change of a missed item updates the streak', async () => {
  await scheduleRetypedItem(member.id);
  await saveStreakCheckpointJob.run(context, { memberId: member.id });
  expect((await getResource('progress')).streak.current).toBe(DAY_COUNT - RETYPED_DAY_INDEX - 1);

  await changeTimezone('Pacific/Honolulu');

  expect((await getResource('progress')).streak.current).toBe(DAY_COUNT - MISSED_DAY_INDEX - 1);
});

test("a change of time zone that moves the type change of another member's item keeps the checkpoints", async () => {
  const otherMember = await createMember();
  await insertProgramDay(context, {
    memberId: otherMember.id,
    date: getDate(RETYPED_DAY_INDEX),
    contentIds: [],
  });
  await scheduleRetypedItem(otherMember.id);
  await changeTimezone('Pacific/Honolulu');

  await getResource('progress');

  expect(await listQueuedJobs()).toEqual([]);
});

test('a read after an access gap continues from the last checkpoint before the gap', async () => {
  await db.update(streakCheckpoints).set({ workoutDayCount: sql`workout_day_count + 1000` });

  await db.insert(accessGaps).values({ memberId: member.id, firstDate: getDate(90), lastDate: getDate(95) });

  expect((await getResource('progress')).workoutDayCount).toBe(1000 + logs.length);
});

test('a lapse before the latest checkpoint ends the streak on its date', async () => {
  const lapsedAt = new Date(`${getDate(70)}T23:00Z`);

  await db
    .update(subscriptions)
    .set({ activeUntil: lapsedAt, accessEndsAt: lapsedAt })
    .where(eq(subscriptions.userId, member.id));

  expect((await getResource('progress')).streak.current).toBe(70 - MISSED_DAY_INDEX);
});

test('backfillCheckpointsJob queues the missing checkpoints without a read', async () => {
  await deleteCheckpoints();

  await runBackfill();

  expect(await countCheckpoints()).toEqual(CHECKPOINT_COUNTS);
});

test('backfillCheckpointsJob queues nothing for a member with current checkpoints', async () => {
  await backfillCheckpointsJob.run(context);

  expect(await listQueuedJobs()).toEqual([]);
});

test('backfillCheckpointsJob adds a streak checkpoint when the latest is older than 56 days', async () => {
  clock.setTime(addDays(START_TIME, 29));

  await runBackfill();

  const rows = await db.select().from(streakCheckpoints).where(eq(streakCheckpoints.memberId, member.id));
  expect(rows.map(({ lastDate }) => lastDate)).toContain(addLocalDays(TODAY, 1));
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
