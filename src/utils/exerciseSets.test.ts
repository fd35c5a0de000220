import { formatSet } from './exerciseSets';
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
