import { createExerciseSummary, createWorkoutLog } from '../../../test/factories/training';
import { applyToExerciseSummaries } from './exerciseSummaries';

const SUMMARY = createExerciseSummary({ bestSet: { loadKg: 22, reps: 10 } });

function createSquatLog(loadsKg, overrides = {}) {
  const exercises = loadsKg.map((loadKg) => ({
    name: 'Goblet squat',
    measure: 'reps',
    sets: [{ loadKg, reps: 10 }],
  }));
  return createWorkoutLog({ exercises, ...overrides });
}

const applyLogs = (logs, summaries = [SUMMARY]) => logs.reduce(applyToExerciseSummaries, summaries);

test('a new log keeps each entry of a repeated exercise', () => {
  const [{ lastEntries }] = applyLogs([createSquatLog([20, 60])]);

  expect(lastEntries).toEqual([[{ loadKg: 20, reps: 10 }], [{ loadKg: 60, reps: 10 }]]);
});

test('correcting a mistyped load restores the earlier best', () => {
  const [summary] = applyLogs([createSquatLog([200]), createSquatLog([20])]);

  expect(summary).toMatchObject({ bestSet: SUMMARY.bestSet, bestDate: SUMMARY.bestDate });
});

test('a corrected load that still exceeds the earlier best is the best', () => {
  const [summary] = applyLogs([createSquatLog([240]), createSquatLog([24])]);

  expect(summary).toMatchObject({ bestSet: { loadKg: 24 }, bestDate: '2027-01-11' });
});

test('deleting the best log restores the earlier best', () => {
  const [summary] = applyLogs([createSquatLog([200]), createSquatLog([200], { isDeleted: true })]);

  expect(summary.bestSet).toEqual(SUMMARY.bestSet);
});

test("deleting an exercise's only log removes its summary", () => {
  expect(applyLogs([createSquatLog([20]), createSquatLog([20], { isDeleted: true })], [])).toEqual([]);
});

test('equalling the best keeps its date', () => {
  expect(applyLogs([createSquatLog([22])])[0].bestDate).toBe(SUMMARY.bestDate);
});

test('editing an older log keeps the sets of the latest log', () => {
  const [summary] = applyLogs([createSquatLog([8], { completedAt: '2026-12-01T08:00:00.000Z' })]);

  expect(summary.lastEntries).toEqual(SUMMARY.lastEntries);
});

test('applying a log twice equals applying it once', () => {
  const log = createSquatLog([30]);

  expect(applyLogs([log, log])).toEqual(applyLogs([log]));
});
