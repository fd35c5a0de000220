import { describe, expect, test } from 'vitest';
import { chooseBaselineKg, evaluateGoal, type GoalContext } from './weightGoal.js';

const TODAY = '2027-01-11';
const LOSS_GOAL = { goalKg: 65, baselineKg: 70 };

const evaluate = (context: Partial<GoalContext>, goal = LOSS_GOAL) =>
  evaluateGoal(
    goal,
    { currentKg: 68, heightCm: 165, lifeStage: null, weeklyRateKg: -0.4, ...context },
    TODAY,
  );

describe('the projection', () => {
  test('uses three quarters of the measured rate', () => {
    expect(evaluate({ weeklyRateKg: -0.5 })).toEqual({
      status: 'active',
      goalKg: 65,
      progress: 0.4,
      projectedDate: '2027-03-08',
    });
  });

  test('is no earlier for a rate above the cap', () => {
    expect(evaluate({ weeklyRateKg: -2 })).toEqual(evaluate({ weeklyRateKg: -0.6 }));
  });

  test.each<[string, Partial<GoalContext>]>([
    ['few_weigh_ins', { weeklyRateKg: null }],
    ['not_approaching', { weeklyRateKg: 0.3 }],
    ['distant', { weeklyRateKg: -0.06 }],
    ['life_stage', { lifeStage: 'breastfeeding' }],
  ])('is absent with the reason %s', (projectionGap, context) => {
    expect(evaluate(context)).toEqual({ status: 'active', goalKg: 65, progress: 0.4, projectionGap });
  });

  test('is absent for a gain goal in pregnancy', () => {
    expect(
      evaluate({ lifeStage: 'pregnant', weeklyRateKg: 0.4 }, { goalKg: 75, baselineKg: 66 }),
    ).toMatchObject({ projectionGap: 'life_stage' });
  });
});

test('a goal is reached once currentKg passes it', () => {
  expect(evaluate({ currentKg: 64.8 })).toEqual({ status: 'reached', goalKg: 65 });
});

test.each<[string, Partial<GoalContext>]>([
  ['pregnancy', { lifeStage: 'pregnant' }],
  ['pregnancy', { lifeStage: 'pregnant_or_breastfeeding' }],
  ['goal_underweight', { heightCm: 190 }],
  ['underweight', { currentKg: 50 }],
])('a loss goal is paused with the reason %s for %o', (reason, context) => {
  expect(evaluate(context)).toEqual({ status: 'paused', reason });
});

test('a gain goal that currentKg has passed is paused in pregnancy', () => {
  expect(evaluate({ lifeStage: 'pregnant' }, { goalKg: 66, baselineKg: 62 }).status).toBe('paused');
});

test.each([
  ['startKg after a change toward the goal', 68, 70],
  ['currentKg after a change away from the goal', 72, 72],
])('the baseline is %s', (_description, currentKg, expectedKg) => {
  expect(chooseBaselineKg(65, 70, currentKg)).toBe(expectedKg);
});
