import { describe, expect, test } from 'vitest';
import { findImplausibility, isLikelyFullyLogged, proposeTarget } from './weeklyAdjustment.js';

const TARGET = { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 };
const PROFILE = {
  ageYears: 30,
  heightCm: 165,
  weightKg: 70,
  goal: 'lose',
  activityLevel: 1.375,
  lifeStage: null,
};

describe('proposeTarget', () => {
  test("scales the target to the goal's share of the expenditure at constant proteinG", () => {
    expect(proposeTarget(PROFILE, TARGET, 1980, [])).toMatchObject({
      target: { kcal: 1683, proteinG: 140, carbsG: 176, fatG: 47 },
      limit: null,
    });
  });

  test.each([
    [2600, 1809],
    [1500, 1509],
  ])('an expenditure of %i kcal moves the target by only 150, to %i', (expenditureKcal, expectedKcal) => {
    expect(proposeTarget(PROFILE, TARGET, expenditureKcal, [])).toMatchObject({
      target: { kcal: expectedKcal },
      limit: 'step',
    });
  });

  test.each([
    [[-150], 1659],
    [[-100], 1609],
    [[-400], 1659],
    [[150], 1509],
    [[150, -150], 1659],
  ])('after recent steps of %j a decrease stops at %i', (recentStepsKcal, expectedKcal) => {
    expect(proposeTarget(PROFILE, TARGET, 1500, recentStepsKcal).target.kcal).toBe(expectedKcal);
  });

  test('raises a stored protein and fat of 0 g to the minimums', () => {
    const current = { kcal: 1659, proteinG: 0, carbsG: 415, fatG: 0 };

    expect(proposeTarget(PROFILE, current, 1980, []).target).toMatchObject({ proteinG: 40, fatG: 20 });
  });

  test('proposes at least maintenance to a pregnant member with a lower estimate', () => {
    const profile = { ...PROFILE, lifeStage: 'pregnant' };

    expect(proposeTarget(profile, TARGET, 1500, [])).toMatchObject({
      target: { kcal: 1952 },
      limit: 'no_deficit',
    });
  });

  test('never goes below 1,200 kcal', () => {
    const current = { kcal: 1250, proteinG: 96, carbsG: 138, fatG: 35 };

    expect(proposeTarget(PROFILE, current, 1300, [])).toMatchObject({
      target: { kcal: 1200 },
      goalKcal: 1105,
      limit: 'minimum',
    });
  });

  test('ends the deficit of a pregnant member in one step', () => {
    const profile = { ...PROFILE, lifeStage: 'pregnant' };

    expect(proposeTarget(profile, TARGET, 1980, []).target.kcal).toBe(1980);
  });

  test.each([
    ['pregnant', { lifeStage: 'pregnant' }, 2102],
    ['underweight', { weightKg: 48 }, 1800],
  ])(
    'stops 150 kcal above maintenance for a high estimate of a %s member',
    (_state, changes, expectedKcal) => {
      const current = { kcal: 1500, proteinG: 96, carbsG: 185, fatG: 42 };

      expect(proposeTarget({ ...PROFILE, ...changes }, current, 2700, []).target.kcal).toBe(expectedKcal);
    },
  );
});

test.each([
  [1600, 2000, true],
  [1599, 2000, false],
  [1600, null, false],
])('a day of %i kcal against a target of %s is preselected: %s', (kcal, targetKcal, expectedResult) => {
  expect(isLikelyFullyLogged(kcal, targetKcal)).toBe(expectedResult);
});

test.each([
  [-399, 'too_low'],
  [1136, 'too_low'],
  [1137, null],
  [3408, null],
  [3409, 'too_high'],
])('at a BMR of 1,420 the implausibility of %i kcal is %s', (expenditureKcal, expectedResult) => {
  expect(findImplausibility(PROFILE, expenditureKcal)).toBe(expectedResult);
});
