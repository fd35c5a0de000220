import { describe, expect, test } from 'vitest';
import { identifyExercise } from './exercises.js';
import { createExerciseHistory, MAX_SUMMARY_COUNT } from './personalRecords.js';

const createLog = (id, sets, name = 'Goblet squat') => ({
  id,
  date: '2027-01-11',
  completedAt: new Date('2027-01-11T12:00:00Z'),
  exercises: [identifyExercise({ name, measure: 'reps', sets })],
});

function summarizeExercises(logs, catalog = []) {
  const history = createExerciseHistory(catalog);
  const records = logs.flatMap(history.addLog);
  return { records, summaries: history.listSummaries() };
}

const listRecordLogIds = (logs) => summarizeExercises(logs).records.map(({ workoutLogId }) => workoutLogId);

describe('createExerciseHistory', () => {
  const baseline = createLog('baseline', [{ loadKg: 16, reps: 10 }]);

  test('counts the first log of an exercise as no record', () => {
    expect(listRecordLogIds([baseline])).toEqual([]);
  });

  test('matches exercise names whatever their case', () => {
    expect(
      listRecordLogIds([baseline, createLog('next', [{ loadKg: 18, reps: 10 }], 'GOBLET Squat')]),
    ).toEqual(['next']);
  });

  test('takes the lightest set as the best of an assisted exercise', () => {
    const catalog = [
      { id: baseline.exercises[0].exerciseId, name: 'Assisted pull-up', loadType: 'assisted' },
    ];
    const next = createLog(
      'next',
      [20, 12].map((loadKg) => ({ loadKg, reps: 10 })),
    );

    expect(summarizeExercises([baseline, next], catalog).records).toMatchObject([{ set: { loadKg: 12 } }]);
  });

  test('keeps the best set while the last sets follow the newest log', () => {
    const { summaries } = summarizeExercises([baseline, createLog('next', [{ loadKg: 12, reps: 8 }])]);

    expect(summaries).toMatchObject([
      { bestSet: { loadKg: 16, reps: 10 }, lastEntries: [[{ loadKg: 12, reps: 8 }]] },
    ]);
  });

  test('keeps the latest log with several sets while later logs have a single set', () => {
    const workingSets = Array(3).fill({ loadKg: 20, reps: 11 });

    const { summaries } = summarizeExercises([createLog('working', workingSets), baseline, baseline]);

    expect(summaries).toMatchObject([{ multiSetLog: { entries: [workingSets] } }]);
  });

  test('keeps the entries of an exercise listed twice separate', () => {
    const entries = [[{ loadKg: 20, reps: 12 }], [{ loadKg: 60, reps: 5 }]];
    const exercises = entries.map((sets) => identifyExercise({ name: 'Squat', measure: 'reps', sets }));

    expect(summarizeExercises([{ ...baseline, exercises }]).summaries).toMatchObject([
      { lastEntries: entries },
    ]);
  });

  test.each([
    ['an earlier log', [16, 200, 12], 'log 0'],
    ['a later log', [16, 200, 18], 'log 2'],
  ])('takes runnerUp from %s', (_description, loadsKg, workoutLogId) => {
    const logs = loadsKg.map((loadKg, index) => createLog(`log ${index}`, [{ loadKg, reps: 10 }]));

    expect(summarizeExercises(logs).summaries).toMatchObject([
      { bestLogId: 'log 1', runnerUp: { workoutLogId } },
    ]);
  });

  test('drops the exercise logged longest ago when MAX_SUMMARY_COUNT is exceeded', () => {
    const otherLogs = Array.from({ length: MAX_SUMMARY_COUNT }, (_, index) =>
      createLog(`log ${index}`, [{ loadKg: null, reps: 5 }], `Exercise ${index}`),
    );

    const { summaries } = summarizeExercises([baseline, otherLogs[0], baseline, ...otherLogs.slice(1)]);

    expect(summaries.map(({ name }) => name)).toEqual([
      'Goblet squat',
      ...otherLogs.slice(1).map(({ exercises }) => exercises[0].name),
    ]);
  });
});
