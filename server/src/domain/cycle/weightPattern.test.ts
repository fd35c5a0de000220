import { expect, test } from 'vitest';
import { addLocalDays } from '../dates.js';
import { findWeightPattern } from './weightPattern.js';

const START_DAYS = [15, 55];
const getDate = (day) => addLocalDays('2027-01-01', day);
const PERIODS = START_DAYS.map((day) => ({ from: getDate(day), to: getDate(day + 4) }));

/** A steady loss, plus `changesKg[index]` within 2 days of `START_DAYS[index]`. */
const createWeighIns = (changesKg, dayCount = 70) =>
  Array.from({ length: dayCount }, (_, day) => ({
    date: getDate(day),
    weightKg: 70 - 0.05 * day + (changesKg[START_DAYS.findIndex((start) => Math.abs(day - start) <= 2)] ?? 0),
  }));

test('measures the mean change against the trend', () => {
  expect(findWeightPattern(createWeighIns([0.5, 0.7]), PERIODS)).toEqual({
    changeKg: expect.closeTo(0.6),
    periodCount: 2,
  });
});

test.each([
  ['within the noise', [0.2, 0.2]],
  ['in opposite directions', [1.5, -0.4]],
])('reports no change for changes %s', (_name, changesKg) => {
  expect(findWeightPattern(createWeighIns(changesKg), PERIODS).changeKg).toBe(0);
});

test('is null until a second period has weigh-ins after it', () => {
  expect(findWeightPattern(createWeighIns([1, 1], 59), PERIODS)).toBeNull();
});
