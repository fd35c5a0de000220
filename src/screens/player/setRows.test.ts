import { createExercise } from '../../../test/factories/training';
import { buildExerciseRows, findRecords } from './setRows';

const SUMMARY = {
  name: 'goblet squat',
  measure: 'reps',
  lastSets: [
    { loadKg: 14, reps: 10 },
    { loadKg: 16, reps: 8 },
  ],
  bestSet: { loadKg: 16, reps: 8 },
  bestDate: '2027-01-04',
};

function buildRows({ sets = [], units = 'metric', summaries = [SUMMARY] } = {}) {
  const draft = { units, setsByExercise: { '0:Goblet squat': sets } };
  return buildExerciseRows([createExercise()], draft, summaries)[0].rows;
}

test('each set starts from the same set last time', () => {
  expect(buildRows().map(({ value }) => value)).toEqual(SUMMARY.lastSets);
});

test("a first attempt starts from the plan's repetitions, without a load", () => {
  expect(buildRows({ summaries: [] })[0].value).toEqual({ loadKg: null, reps: 10 });
});

test('a changed load carries to the next set', () => {
  expect(buildRows({ sets: [{ loadText: '20' }] })[1].loadText).toBe('20');
});

test("ticking an unchanged set leaves the next at last time's load", () => {
  expect(buildRows({ sets: [{ loadText: '14', isDone: true }] })[1].loadText).toBe('16');
});

test('a load in pounds is stored in kilograms', () => {
  expect(buildRows({ units: 'imperial', sets: [{ loadText: '35' }] })[0].value.loadKg).toBeCloseTo(15.876, 3);
});

test('an unchanged load shown in pounds sets no record', () => {
  const sets = buildRows({ units: 'imperial' }).map(({ value }) => value);

  expect(findRecords([{ name: 'Goblet squat', measure: 'reps', sets }], [SUMMARY])).toEqual([]);
});
