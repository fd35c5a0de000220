import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ACTIVITY_LEVELS, GOALS } from '../enums.js';
import { LIFE_STAGES } from '../lifeStage.js';
import { doMacrosMatchKcal, suggestTarget } from './macroTargets.js';

const createProfile = (overrides = {}) => ({
  ageYears: 30,
  heightCm: 165,
  weightKg: 70,
  goal: 'lose',
  activityLevel: 1.375,
  lifeStage: null,
  ...overrides,
});

describe('suggestTarget', () => {
  test('returns an integer target for the reference profile', () => {
    expect(suggestTarget(createProfile())).toMatchObject({
      bmrKcal: 1420,
      target: { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 },
      cautions: [],
    });
  });

  test.each([
    ['maintain', 1952],
    ['recomp', 1952],
    ['gain', 2148],
  ])('the goal %s gives %i kcal', (goal, expectedKcal) => {
    expect(suggestTarget(createProfile({ goal })).target.kcal).toBe(expectedKcal);
  });

  test('applies the 1,200 kcal minimum before splitting the macros', () => {
    const profile = createProfile({ ageYears: 60, heightCm: 150, weightKg: 48, activityLevel: 1.2 });

    expect(suggestTarget(profile)).toMatchObject({
      target: { kcal: 1200, proteinG: 96, carbsG: 129, fatG: 33 },
      cautions: ['raised_to_minimum'],
    });
  });

  test.each([
    ['pregnant_or_breastfeeding', { lifeStage: 'pregnant' }],
    ['underweight', { weightKg: 50 }],
  ])('proposes no deficit and reports %s', (caution, overrides) => {
    expect(suggestTarget(createProfile(overrides))).toMatchObject({ goalFactor: 1, cautions: [caution] });
  });

  test('keeps the surplus of an underweight member whose goal is gain', () => {
    expect(suggestTarget(createProfile({ weightKg: 50, goal: 'gain' })).goalFactor).toBe(1.1);
  });

  test('warns when protein exceeds 40% of the kcal', () => {
    expect(suggestTarget(createProfile({ weightKg: 110, activityLevel: 1.2 })).cautions).toEqual([
      'high_protein',
    ]);
  });

  test('returns a valid target for every valid intake', () => {
    const profiles = fc.record({
      ageYears: fc.integer({ min: 18, max: 100 }),
      heightCm: fc.integer({ min: 120, max: 230 }),
      weightKg: fc.integer({ min: 30, max: 300 }),
      goal: fc.constantFrom(...GOALS),
      activityLevel: fc.constantFrom(...ACTIVITY_LEVELS),
      lifeStage: fc.constantFrom(null, ...LIFE_STAGES),
    });

    fc.assert(
      fc.property(profiles, (profile) => {
        const { target } = suggestTarget(profile);
        return target.kcal >= 1200 && target.carbsG >= 0 && doMacrosMatchKcal(target);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test.each([
  ['lose', ['postpartum']],
  ['maintain', []],
] as const)('the postpartum suggestion for goal %s has the cautions %j', (goal, expectedCautions) => {
  expect(suggestTarget(createProfile({ goal, lifeStage: 'postpartum' })).cautions).toEqual(expectedCautions);
});
