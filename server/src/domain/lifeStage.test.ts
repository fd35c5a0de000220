import { expect, test } from 'vitest';
import {
  forbidsDeficit,
  forbidsLossGoal,
  forbidsPregnancyRiskFoods,
  LIFE_STAGES,
  requiresPregnancyExercises,
} from './lifeStage.js';

const STAGES = [null, ...LIFE_STAGES];

test('pregnancy and breastfeeding forbid a deficit', () => {
  expect(STAGES.filter(forbidsDeficit)).toEqual(['pregnant', 'breastfeeding', 'pregnant_or_breastfeeding']);
});

test.each([forbidsPregnancyRiskFoods, requiresPregnancyExercises, forbidsLossGoal])(
  '$name holds only for a possible pregnancy',
  (rule) => {
    expect(STAGES.filter(rule)).toEqual(['pregnant', 'pregnant_or_breastfeeding']);
  },
);
