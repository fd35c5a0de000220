import { addDaysToDate } from './dates';
import { findWeightJump } from './weightJump';

const DATE = '2027-01-11';
const POUND_KG = 0.45359237;

const createWeighIn = (value, daysAgo = 0) => ({ date: addDaysToDate(DATE, -daysAgo), value });
const findJump = (weightKg, weighIns, units = 'metric') =>
  findWeightJump(createWeighIn(weightKg), weighIns, units);

test.each([
  ['imperial', 70 * POUND_KG, 70],
  ['metric', 154, 154 * POUND_KG],
])('recognizes the other unit when the setting is %s', (units, weightKg, expectedKg) => {
  expect(findJump(weightKg, [createWeighIn(70, 1)], units).otherUnitWeightKg).toBeCloseTo(expectedKg);
});

test('suggests no other unit for 184.3 lb after 154.3 lb', () => {
  const jump = findJump(184.3 * POUND_KG, [createWeighIn(154.3 * POUND_KG, 1)], 'imperial');

  expect(jump).toMatchObject({ otherUnitWeightKg: null });
});

test('accepts a correct weight after a wrong weigh-in', () => {
  expect(findJump(70, [createWeighIn(70.2, 2), createWeighIn(95, 1)])).toBeNull();
});

test('recognizes the other unit again after one weigh-in was saved in it', () => {
  const weighIns = [createWeighIn(70.4, 3), createWeighIn(70.2, 2), createWeighIn(70 * POUND_KG, 1)];

  expect(findJump(70 * POUND_KG, weighIns, 'imperial').otherUnitWeightKg).toBeCloseTo(70);
});

test('does not cite a wrong weigh-in as the reference', () => {
  const weighIns = [createWeighIn(70.4, 3), createWeighIn(70.2, 2), createWeighIn(95, 1)];

  expect(findJump(83.6, weighIns).reference.value).toBe(70.2);
});

test('accepts the second weigh-in at a new level', () => {
  expect(findJump(64, [createWeighIn(70, 3), createWeighIn(70, 2), createWeighIn(64.2, 1)])).toBeNull();
});

test('accepts any weight without a reference', () => {
  expect(findJump(70, [])).toBeNull();
});
