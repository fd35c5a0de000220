import { createExerciseSummary } from '../../../../test/factories/training';
import { createExerciseChart } from './exerciseChart';

const createEntry = (date, ...loadsKg) => ({
  date,
  sets: loadsKg.map((loadKg, index) => ({ loadKg, reps: 10 + index })),
});
const createChart = (entries, overrides) =>
  createExerciseChart(entries, createExerciseSummary(overrides), 'metric');

test.each([
  ['the heaviest load', 'total', [12, 16], 'From 10 to 16 kg since Jan 4'],
  ['the least assistance', 'assisted', [8, 6], 'From 10 to 6 kg since Jan 4'],
])('plots %s of each day', (_description, loadType, loadsKg, expectedSummary) => {
  const entries = [createEntry('2027-01-11', ...loadsKg), createEntry('2027-01-04', 10)];

  expect(createChart(entries, { loadType }).summary).toBe(expectedSummary);
});

test('plots repetitions when no set has a load', () => {
  const entries = [createEntry('2027-01-11', null, null), createEntry('2027-01-04', null)];

  expect(createChart(entries).summary).toBe('From 10 to 11 reps since Jan 4');
});

test('has no chart for two logs of one day', () => {
  expect(createChart([createEntry('2027-01-11', 10), createEntry('2027-01-11', 12)])).toBeNull();
});
