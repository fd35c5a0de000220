import { createExercise, createExerciseSummary } from '../../../../test/factories/training';
import { buildExerciseRows, findRecords, findUnusualRecord } from './setRows';

const SUMMARY = createExerciseSummary({
  name: 'goblet squat',
  lastEntries: [
    [
      { loadKg: 14, reps: 10 },
      { loadKg: 16, reps: 8 },
    ],
  ],
  bestSet: { loadKg: 16, reps: 10 },
});

function buildRows({ exercise = createExercise(), sets = [], units = 'metric', summaries = [SUMMARY] } = {}) {
  return buildExerciseRows([{ exercise, sets }], summaries, units)[0].rows;
}

const createLoad = (text, units = 'metric') => ({ text, units });
const listStatuses = (sets) => buildRows({ sets }).map(({ status }) => status);

describe('prefill', () => {
  test("each set has the same set's last load and the prescribed repetitions", () => {
    expect(buildRows().map(({ value }) => value)).toEqual([
      { loadKg: 14, reps: 10 },
      { loadKg: 16, reps: 10 },
    ]);
  });

  test('a first attempt has no load', () => {
    expect(buildRows({ summaries: [] })[0].value).toEqual({ loadKg: null, reps: 10 });
  });

  test('a prescribed 45 s is not replaced by the last logged 20 s', () => {
    const plank = { name: 'Plank', measure: 'seconds' };
    const [row] = buildRows({
      exercise: createExercise({ ...plank, reps: 45, isWeighted: false }),
      summaries: [createExerciseSummary({ ...plank, lastEntries: [[{ loadKg: null, reps: 20 }]] })],
    });

    expect(row).toMatchObject({ repsText: '45', lastSet: { reps: 20 } });
  });

  test('an exercise listed twice prefills each entry from its own', () => {
    const lastEntries = [[{ loadKg: 20, reps: 12 }], [{ loadKg: 60, reps: 5 }]];
    const drafts = [12, 5].map((reps) => ({ exercise: createExercise({ sets: 1, reps }), sets: [] }));

    const exercises = buildExerciseRows(drafts, [createExerciseSummary({ lastEntries })], 'metric');

    expect(exercises.map(({ rows }) => rows.map(({ value }) => value))).toEqual(lastEntries);
  });

  test('a changed load carries to the next set', () => {
    expect(buildRows({ sets: [{ load: createLoad('20') }] })[1].load.text).toBe('20');
  });

  test('changed repetitions carry from a ticked set to the next', () => {
    expect(buildRows({ sets: [{ repsText: '12', isDone: true }] })[1].repsText).toBe('12');
  });

  test('a hold that was cut short does not shorten the next', () => {
    const exercise = createExercise({ measure: 'seconds', reps: 30 });

    expect(buildRows({ exercise, sets: [{ repsText: '12', isDone: true }] })[1].repsText).toBe('30');
  });

  test('ticking an unchanged set leaves the next at the last logged load', () => {
    expect(buildRows({ sets: [{ load: createLoad('14'), isDone: true }] })[1].load.text).toBe('16');
  });
});

describe('status', () => {
  test('a typed load marks its set and the sets that it carries to', () => {
    expect(listStatuses([{ load: createLoad('20') }])).toEqual(['typed', 'typed']);
  });

  test('a load carried from a ticked set leaves the next set open', () => {
    expect(listStatuses([{ load: createLoad('20'), isDone: true }])).toEqual(['ticked', 'open']);
  });

  test('typed repetitions mark only their set', () => {
    expect(listStatuses([{ repsText: '8' }])).toEqual(['typed', 'open']);
  });

  test('an unticked set is open', () => {
    expect(listStatuses([{ load: createLoad('20'), isDone: false }])).toEqual(['open', 'open']);
  });
});

describe('units', () => {
  test('a load in pounds is logged in kilograms', () => {
    const [row] = buildRows({ units: 'imperial', sets: [{ load: createLoad('35', 'imperial') }] });

    expect(row.value.loadKg).toBeCloseTo(15.876, 3);
  });

  test('a load typed in kilograms is shown in pounds and logged unrounded', () => {
    const [row] = buildRows({ units: 'imperial', sets: [{ load: createLoad('20') }] });

    expect(row).toMatchObject({ load: { text: '44.1' }, value: { loadKg: 20 } });
  });

  test('invalid text survives a change of units', () => {
    const [row] = buildRows({ units: 'imperial', sets: [{ load: createLoad('1x') }] });

    expect(row).toMatchObject({ load: { text: '1x' }, error: { field: 'load' } });
  });

  test('an unchanged load shown in pounds sets no record', () => {
    const sets = buildRows({ units: 'imperial' }).map(({ value }) => value);

    expect(findRecords([{ name: 'Goblet squat', measure: 'reps', sets }], [SUMMARY])).toEqual([]);
  });
});

test.each([
  [16, '160', true],
  [16, '24', false],
  [2, '5', false],
])('after a best of %d kg, a load of %s kg is unusual: %s', (bestKg, loadText, isUnusual) => {
  const summaries = [{ ...SUMMARY, bestSet: { loadKg: bestKg, reps: 10 } }];
  const drafts = [{ exercise: createExercise(), sets: [{ load: createLoad(loadText), isDone: true }] }];

  const record = findUnusualRecord(buildExerciseRows(drafts, summaries, 'metric'), summaries);

  expect(record !== undefined).toBe(isUnusual);
});
