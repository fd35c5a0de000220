import { expect, test } from 'vitest';
import { listDates } from '../dates.js';
import {
  getShoppingDate,
  getSuccessorStart,
  isNextWeekDue,
  isProgramEnding,
  listOffTargetBlockers,
} from './weeklyPlans.js';

const MONDAY = '2027-01-18';

test.each([
  [null, '2027-01-17'],
  [6, '2027-01-16'],
  [1, MONDAY],
  [2, '2027-01-12'],
])('a week from Monday with shoppingWeekday %s is shopped for on %s', (shoppingWeekday, expectedDate) => {
  expect(getShoppingDate(MONDAY, shoppingWeekday)).toBe(expectedDate);
});

test.each([
  ['2027-01-12', false],
  ['2027-01-13', true],
  ['2027-01-25', true],
])('with Saturday shopping and meals until January 17, the next week is due on %s: %s', (today, isDue) => {
  expect(isNextWeekDue({ today, lastMealDate: '2027-01-17', shoppingWeekday: 6 })).toBe(isDue);
});

test.each([
  ['2027-01-24', false],
  ['2027-01-23', true],
  ['2027-01-04', true],
  ['2027-01-03', false],
])('on January 18, a program with lastDate %s is ending: %s', (lastDate, isEnding) => {
  expect(isProgramEnding(lastDate, MONDAY)).toBe(isEnding);
});

test('the successor of an ended program starts today', () => {
  expect(getSuccessorStart('2027-01-10', MONDAY)).toBe(MONDAY);
});

test('the off-target blocker is the most frequent miss, with its mean difference', () => {
  const week = { from: MONDAY, to: '2027-01-24' };
  const onTarget = { proteinG: 100, carbsG: 200, fatG: 60 };
  const deviations = [{ fatG: 90 }, { proteinG: 80 }, { proteinG: 84 }];
  const meals = listDates(week).map((date, index) => ({ date, ...onTarget, ...deviations[index] }));

  expect(listOffTargetBlockers(week, meals, { ...onTarget, kcal: 1740 })).toEqual([
    { reason: 'off_target', nutrient: 'proteinG', difference: -18, dayCount: 2 },
  ]);
});
