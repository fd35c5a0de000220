import { calculateVolumeKg, formatSet, matchLoggedEntries } from './exerciseSets';
import { convertToMetric } from './units';

const convertPounds = (pounds) => convertToMetric('weight', pounds, 'imperial');

test.each([
  ['1.25 kg × 10', 1.25, 'metric'],
  ['61.25 kg × 10', 61.25, 'metric'],
  ['15.9 kg × 10', convertPounds(35), 'metric'],
  ['2.25 lb × 10', convertPounds(2.25), 'imperial'],
  ['30.9 lb × 10', 14, 'imperial'],
])('formats %s', (expectedText, loadKg, units) => {
  expect(formatSet({ loadKg, reps: 10 }, 'reps', units)).toBe(expectedText);
});

describe('matchLoggedEntries', () => {
  const light = [{ loadKg: 20, reps: 12 }];
  const heavy = [{ loadKg: 60, reps: 5 }];

  test('keeps the order of a pyramid whose repetitions are below the prescription', () => {
    const entries = [10, 8, 6].map((reps) => [{ loadKg: 400 / reps, reps }]);

    expect(matchLoggedEntries([12, 10, 8], entries)).toEqual(entries);
  });

  test('follows the prescriptions when the entries are in the opposite order', () => {
    expect(matchLoggedEntries([5, 12], [light, heavy])).toEqual([heavy, light]);
  });

  test('gives a skipped warm-up no sets', () => {
    expect(matchLoggedEntries([12, 5], [heavy])).toEqual([[], heavy]);
  });

  test('gives a single prescription the nearest entry', () => {
    expect(matchLoggedEntries([6], [light, heavy])).toEqual([heavy]);
  });

  test('repeats a single entry for equal rounds', () => {
    expect(matchLoggedEntries([10, 10], [light])).toEqual([light, light]);
  });
});

test.each([
  ['total', 'reps', 80],
  ['per_hand', 'reps', 160],
  ['assisted', 'reps', 0],
  ['total', 'seconds', 0],
])('the volume of 10 kg × 8 with loadType %s and measure %s is %d kg', (loadType, measure, expectedKg) => {
  const exercise = { name: 'Row', loadType, measure, sets: [{ loadKg: 10, reps: 8 }] };

  expect(calculateVolumeKg([exercise])).toBe(expectedKg);
});
