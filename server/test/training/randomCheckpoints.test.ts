import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { eq, TransactionRollbackError } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertContentItem, insertWorkoutLog } from '../../dev/factories/training.js';
import { users } from '../../src/db/schema/accounts.js';
import { accessGaps } from '../../src/db/schema/billing.js';
import { exerciseCheckpoints, streakCheckpoints } from '../../src/db/schema/progress.js';
import { programDayItems, programDays } from '../../src/db/schema/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { identifyExercise } from '../../src/domain/training/exercises.js';
import { getMember } from '../../src/services/members.js';
import { saveExerciseCheckpointsJob, scanExerciseLogs } from '../../src/services/training/exerciseScan.js';
import { getStreakTotals, saveStreakCheckpointJob } from '../../src/services/training/streak.js';
import { saveWorkoutLog } from '../../src/services/training/workoutLogs.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const DAY_COUNT = 120;
const RUN_COUNT = 20;

const { clock, context, db, createMember } = await startTestServer();

const getDate = (dayIndex: number) => addLocalDays(TODAY, dayIndex - DAY_COUNT);
const getTime = (dayIndex: number, hour: number) => addHours(new Date(getDate(dayIndex)), hour);
const createExercises = (loadKg: number) => [
  identifyExercise({ name: 'Goblet squat', measure: 'reps', sets: [{ loadKg, reps: 10 }] }),
];

const dayIndexArbitrary = fc.nat(DAY_COUNT - 1);
const hourArbitrary = fc.nat(23);
const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'move', 'delete', 'tick', 'changeTimezone', 'addGap', 'advanceClock'),
  dayIndex: dayIndexArbitrary,
  otherDayIndex: dayIndexArbitrary,
  hour: hourArbitrary,
  timezone: fc.constantFrom('UTC', 'Pacific/Honolulu', 'Pacific/Kiritimati'),
});
const historyArbitrary = fc.record({
  typeChange: fc.record({ dayIndex: dayIndexArbitrary, hour: hourArbitrary }),
  steps: fc.array(stepArbitrary, { minLength: 8, maxLength: 8 }),
});

/** A logged workout on each day. The two days around `typeChange` also have an unlogged item that becomes a workout. */
async function insertHistory(memberId: string, typeChange: { dayIndex: number; hour: number }) {
  const { id: contentId } = await insertContentItem(context);
  const replacedAt = getTime(typeChange.dayIndex, typeChange.hour).toISOString();
  const { id: retypedId } = await insertContentItem(context, {
    revisions: [{ type: 'meditation', workoutStyle: null, title: 'Flow', durationMin: 10, replacedAt }],
  });
  const days = Array.from({ length: DAY_COUNT }, (_, dayIndex) => ({ memberId, date: getDate(dayIndex) }));
  await db.insert(programDays).values(days);
  const retypedDays = days.slice(Math.max(typeChange.dayIndex - 1, 0), typeChange.dayIndex + 1);
  await db
    .insert(programDayItems)
    .values([
      ...days.map((day) => ({ ...day, contentId, position: 0 })),
      ...retypedDays.map((day) => ({ ...day, contentId: retypedId, position: 1 })),
    ]);
  const logs = await Promise.all(
    days.map((day, dayIndex) =>
      insertWorkoutLog(context, { ...day, contentId, exercises: createExercises(dayIndex % 40) }),
    ),
  );
  await saveStreakCheckpointJob.run(context, { memberId });
  await saveExerciseCheckpointsJob.run(context, { memberId });
  return logs;
}

async function runStep(memberId: string, logs, { action, dayIndex, otherDayIndex, hour, timezone }) {
  const member = await getMember(context, memberId);
  const saveLog = (changes: object) =>
    saveWorkoutLog(context, member, { ...logs[dayIndex], updatedAt: clock.now(), ...changes });
  const gap = { memberId, firstDate: getDate(dayIndex), lastDate: getDate(dayIndex + hour) };
  clock.advance({ minutes: 1 });
  await {
    edit: () => saveLog({ exercises: createExercises(otherDayIndex) }),
    move: () => saveLog({ date: getDate(otherDayIndex), completedAt: getTime(otherDayIndex, hour) }),
    delete: () => saveLog({ isDeleted: true }),
    tick: () => saveLog({ id: randomUUID(), exercises: [] }),
    changeTimezone: () => db.update(users).set({ timezone }).where(eq(users.id, memberId)),
    addGap: () => db.insert(accessGaps).values(gap).onConflictDoNothing(),
    advanceClock: () => clock.advance({ days: 1 }),
  }[action]();
}

async function readFigures(readContext: typeof context, memberId: string) {
  return {
    totals: await getStreakTotals(readContext, await getMember(readContext, memberId)),
    summaries: (await scanExerciseLogs(readContext, memberId)).summaries,
  };
}

/** Rolls the deletion of the checkpoints back, so that the next step still finds them. */
async function readFiguresWithoutCheckpoints(memberId: string) {
  let figures;
  const replay = db.transaction(async (transaction) => {
    await transaction.delete(streakCheckpoints);
    await transaction.delete(exerciseCheckpoints);
    figures = await readFigures({ ...context, db: transaction }, memberId);
    transaction.rollback();
  });
  await expect(replay).rejects.toThrow(TransactionRollbackError);
  return figures;
}

test('a read from checkpoints equals a full replay after each step of a random history', async () => {
  const property = fc.asyncProperty(historyArbitrary, async ({ typeChange, steps }) => {
    const { id: memberId } = await createMember();
    const logs = await insertHistory(memberId, typeChange);
    for (const step of steps) {
      await runStep(memberId, logs, step);
      expect(await readFigures(context, memberId)).toEqual(await readFiguresWithoutCheckpoints(memberId));
    }
  });

  await fc.assert(property, { numRuns: RUN_COUNT, seed: 1, endOnFailure: true });
}, 120_000);
