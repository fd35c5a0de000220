import { expect, test } from 'vitest';
import barcodeCases from '../../rule-cases/barcode.json' with { type: 'json' };
import calorieSumCases from '../../rule-cases/calorieSum.json' with { type: 'json' };
import firstNameCases from '../../rule-cases/firstName.json' with { type: 'json' };
import foodAmountCases from '../../rule-cases/foodAmount.json' with { type: 'json' };
import macrosFitWeightCases from '../../rule-cases/macrosFitWeight.json' with { type: 'json' };
import macrosMatchKcalCases from '../../rule-cases/macrosMatchKcal.json' with { type: 'json' };
import mealBatchCases from '../../rule-cases/mealBatch.json' with { type: 'json' };
import personalRecordCases from '../../rule-cases/personalRecord.json' with { type: 'json' };
import servingLabelCases from '../../rule-cases/servingLabel.json' with { type: 'json' };
import shownHabitValueCases from '../../rule-cases/shownHabitValue.json' with { type: 'json' };
import waterGoalCases from '../../rule-cases/waterGoal.json' with { type: 'json' };
import waterTallyCases from '../../rule-cases/waterTally.json' with { type: 'json' };
import weightJumpCases from '../../rule-cases/weightJump.json' with { type: 'json' };
import wholeEggsCases from '../../rule-cases/wholeEggs.json' with { type: 'json' };
import workoutTickCases from '../../rule-cases/workoutTick.json' with { type: 'json' };
import { HABIT_TYPES, isWaterGoalMet } from '../src/domain/habits/habits.js';
import { pickShownValues } from '../src/domain/habits/habitValues.js';
import {
  calculateTotal,
  createTally,
  enterTotal,
  excludeAdditions,
  includeAddition,
} from '../src/domain/habits/tally.js';
import { hasJump } from '../src/domain/habits/weightOutliers.js';
import { fillFirstName } from '../src/domain/messages/firstName.js';
import { parseFoodQuery } from '../src/domain/nutrition/foodSearch/amounts.js';
import { normalizeBarcode } from '../src/domain/nutrition/foodSearch/barcodes.js';
import { formatServing } from '../src/domain/nutrition/foodSearch/servings.js';
import { findBatch, sumBatchServings } from '../src/domain/nutrition/batches.js';
import { sumGroceries } from '../src/domain/nutrition/groceries.js';
import { calculateKcal, doMacrosFitWeight } from '../src/domain/nutrition/macros.js';
import { doMacrosMatchKcal } from '../src/domain/nutrition/macroTargets.js';
import { sumMacros } from '../src/domain/nutrition/portions.js';
import { isBetterSet } from '../src/domain/training/personalRecords.js';
import { isTick } from '../src/domain/training/workoutTicks.js';

const date = '2027-01-11';

function applyWaterWrite(tally, { type, id, time, volumeMl }, syncedMl) {
  const timestamp = `${date}T${time}:00.000Z`;
  if (type === 'total') return enterTotal(tally, volumeMl, timestamp);
  if (type === 'undo') return excludeAdditions(tally, [id]);
  return includeAddition(tally, { id, volumeMl, addedAt: timestamp }, syncedMl);
}

test.each(barcodeCases)('barcode: $title', ({ text, expectedBarcode }) => {
  expect(normalizeBarcode(text)).toBe(expectedBarcode);
});

test.each(foodAmountCases)('food amount: $query', ({ query, expectedAmount, expectedFoodText }) => {
  expect(parseFoodQuery(query)).toEqual({ amount: expectedAmount, foodText: expectedFoodText });
});

test.each(servingLabelCases)('serving label: $expectedLabel', ({ quantity, unit, expectedLabel }) => {
  expect(formatServing(quantity, unit)).toBe(expectedLabel);
});

test.each(calorieSumCases)('calorie sum: $title', ({ items, expectedKcal }) => {
  expect(calculateKcal(sumMacros(items))).toBe(expectedKcal);
});

test.each(macrosFitWeightCases)('macros fit the weight: $title', ({ macros, grams, isFit }) => {
  expect(doMacrosFitWeight(macros, grams)).toBe(isFit);
});

test.each(macrosMatchKcalCases)('macros match kcal: $title', ({ target, isMatch }) => {
  expect(doMacrosMatchKcal(target)).toBe(isMatch);
});

test.each(personalRecordCases)('personal record: $title', ({ bestSet, set, loadType, isRecord }) => {
  expect(isBetterSet(set, bestSet, loadType)).toBe(isRecord);
});

test.each(shownHabitValueCases)(
  'shown habit value: $title',
  ({ syncedValue, manualValue, expectedValue }) => {
    const entries = [
      { date, source: 'manual', value: manualValue },
      { date, source: 'health', value: syncedValue },
    ];

    expect(pickShownValues(entries)).toMatchObject([{ value: expectedValue }]);
  },
);

test.each(waterGoalCases)('water goal: $title', ({ totalMl, goalMl, isMet }) => {
  expect(isWaterGoalMet(totalMl, goalMl)).toBe(isMet);
});

test.each(waterTallyCases)('water tally: $title', ({ syncedMl, writes, expectedMl }) => {
  const tally = writes.reduce(
    (previous, write) => applyWaterWrite(previous, write, syncedMl),
    createTally(null, null),
  );

  expect(calculateTotal(tally, HABIT_TYPES.water_ml.maxValue)).toBe(expectedMl);
});

test.each(weightJumpCases)('weight jump: $title', ({ previous, next, isJump }) => {
  expect(hasJump([previous, next])).toBe(isJump);
});

test.each(wholeEggsCases)('whole eggs: $title', ({ ingredient, servings, expectedGroceryQuantity }) => {
  expect(sumGroceries([{ servings, ingredients: [ingredient] }])).toMatchObject([
    { quantity: expectedGroceryQuantity },
  ]);
});

test.each(mealBatchCases)('meal batch: $title', ({ keepsDays, batchCandidates, mealIndex, ...expected }) => {
  const batch = findBatch({ ...batchCandidates[mealIndex], keepsDays, batchCandidates });

  expect(batch).toEqual(expected.expectedIndexes.map((index) => batchCandidates[index]));
  expect(sumBatchServings(batch)).toBe(expected.expectedServings);
});

test.each(firstNameCases)('first name: $title', ({ template, displayName, expectedText }) => {
  expect(fillFirstName(template, displayName)).toBe(expectedText);
});

test.each(workoutTickCases)('workout tick: $title', ({ log, isTick: expectedIsTick }) => {
  expect(isTick(log)).toBe(expectedIsTick);
});
