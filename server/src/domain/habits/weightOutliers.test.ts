import { expect, test } from 'vitest';
import { addLocalDays } from '../dates.js';
import { removeOutliers } from './weightOutliers.js';

const START_DATE = '2027-01-01';
const STARTING_WEIGHT = { date: START_DATE, weightKg: 70 };

const createWeighIns = (weights, intervalDays = 1) =>
  weights.map((weightKg, index) => ({ date: addLocalDays(START_DATE, index * intervalDays), weightKg }));
const listKeptWeights = (weighIns, startingWeight) =>
  removeOutliers(weighIns, startingWeight).map(({ weightKg }) => weightKg);

test.each([
  ['first', [31.8, 70, 70.4, 69.8]],
  ['last', [70, 70.4, 69.8, 83.6]],
  ['in the middle', [70, 31.8, 70.4, 69.8]],
  ['twice at the start', [83.6, 83.6, 70, 70.4, 69.8]],
  ['twice at the end', [70, 70.4, 69.8, 31.8, 31.8]],
  ['twice in the middle', [70, 83.6, 83.6, 70.4, 69.8]],
  ['on alternate days', [70, 83.6, 70.4, 83.6, 69.8]],
])('removes an outlier that occurs %s', (_description, weights) => {
  expect(listKeptWeights(createWeighIns(weights))).toEqual([70, 70.4, 69.8]);
});

test.each([
  [[31.8], []],
  [[31.8, 31.8], []],
  [[31.8, 70.2], [70.2]],
  [[70.2, 83.6], [70.2]],
  [[70.2, 83.6, 83.6], [70.2]],
])('compares the short series %j with startingWeight', (weights, expectedWeights) => {
  expect(listKeptWeights(createWeighIns(weights), STARTING_WEIGHT)).toEqual(expectedWeights);
});

test('removes a run of 4 outliers once the weight returns', () => {
  const weighIns = createWeighIns([70, 70, 70, 82, 82, 82, 82, 70, 70, 70]);

  expect(listKeptWeights(weighIns)).toEqual([70, 70, 70, 70, 70, 70]);
});

test.each([
  ['3 kilogram values typed as pounds', [31.8, 31.8, 31.7]],
  ['6 readings of another person', [92, 92, 92, 92, 92, 92]],
  ['12 readings of another person once the weight returns', [...Array(12).fill(92), ...Array(14).fill(70)]],
])('removes %s', (_description, weights) => {
  const weighIns = createWeighIns([...Array(14).fill(70), ...weights]);

  expect(new Set(listKeptWeights(weighIns, STARTING_WEIGHT))).toEqual(new Set([70]));
});

test('keeps a change of 20% over a year after 3 weigh-ins', () => {
  const earlierWeighIns = ['2026-01-01', '2026-01-02', '2026-01-03'].map((date) => ({ date, weightKg: 70 }));

  expect(listKeptWeights([...earlierWeighIns, ...createWeighIns([84, 84, 84])])).toHaveLength(6);
});

test('removes an outlier that follows a long gap', () => {
  const weighIns = [{ date: '2026-06-01', weightKg: 70 }, ...createWeighIns([76, 70, 70, 70])];

  expect(listKeptWeights(weighIns)).toEqual([70, 70, 70, 70]);
});

test.each([
  ['a jump that lasts 3 weigh-ins', [70, 70, 70, 64, 64.2, 63.9], 1],
  ['a loss of 12% that lasts 3 weigh-ins', [70, 70, 70, 61.6, 61.5, 61.4], 1],
  ['a change of 20% that lasts 7 weigh-ins', [...Array(7).fill(70), ...Array(7).fill(84)], 1],
  ['3 weigh-ins far from the starting weight', [90, 90.2, 89.8], 1],
  ['daily water swings', [70, 71.5, 69.8, 71.2, 70], 1],
  ['a loss of 2 kg a week, weighed weekly', [70, 68, 66, 64], 7],
])('keeps %s', (_description, weights, intervalDays) => {
  expect(listKeptWeights(createWeighIns(weights, intervalDays), STARTING_WEIGHT)).toEqual(weights);
});
