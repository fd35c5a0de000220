import barcodeCases from '../rule-cases/barcode.json';
import calorieSumCases from '../rule-cases/calorieSum.json';
import firstNameCases from '../rule-cases/firstName.json';
import foodAmountCases from '../rule-cases/foodAmount.json';
import macrosFitWeightCases from '../rule-cases/macrosFitWeight.json';
import macrosMatchKcalCases from '../rule-cases/macrosMatchKcal.json';
import mealBatchCases from '../rule-cases/mealBatch.json';
import nameSearchCases from '../rule-cases/nameSearch.json';
import personalRecordCases from '../rule-cases/personalRecord.json';
import servingLabelCases from '../rule-cases/servingLabel.json';
import shownHabitValueCases from '../rule-cases/shownHabitValue.json';
import waterGoalCases from '../rule-cases/waterGoal.json';
import waterTallyCases from '../rule-cases/waterTally.json';
import weightJumpCases from '../rule-cases/weightJump.json';
import wholeEggsCases from '../rule-cases/wholeEggs.json';
import workoutTickCases from '../rule-cases/workoutTick.json';
import { habitEntryKind, waterAdditionKind } from '../src/offline/logKinds/habitEntry';
import { isTick } from '../src/offline/logKinds/workoutLog';
import { selectMembers } from '../src/screens/coaching/roster/rosterItems';
import { parseFoodQuery } from '../src/screens/nutrition/addFood/foodQuery';
import { formatServing } from '../src/screens/nutrition/foodLog/foodLabels';
import { findBatch, sumBatchServings } from '../src/utils/batches';
import { normalizeBarcode } from '../src/utils/barcodes';
import { isBetterSet } from '../src/utils/exerciseSets';
import { findDayEntries, isGoalMet } from '../src/utils/habits';
import { formatPortionAmount } from '../src/utils/ingredientAmounts';
import { calculateKcal, doMacrosFitWeight, doMacrosMatchKcal, sumMacros } from '../src/utils/macros';
import { fillFirstName } from '../src/utils/names';
import { findWeightJump } from '../src/utils/weightJump';

const date = '2027-01-11';

const applyLog = (kind, entries, log) =>
  kind.apply.listHabitEntries(entries, { date, ...log }, { query: { from: date, to: date } });

function applyWaterWrite(entries, { type, id, time, volumeMl }) {
  const updatedAt = `${date}T${time}:00.000Z`;
  return type === 'total'
    ? applyLog(habitEntryKind, entries, { habitKey: 'water_ml', value: volumeMl, updatedAt })
    : applyLog(waterAdditionKind, entries, { id, volumeMl, isDeleted: type === 'undo', updatedAt });
}

test.each(barcodeCases)('barcode: $title', ({ text, expectedBarcode }) => {
  expect(normalizeBarcode(text)).toBe(expectedBarcode);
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

test.each(foodAmountCases)('food amount: $query', ({ query, expectedAmount, expectedFoodText }) => {
  expect(parseFoodQuery(query)).toEqual({ amount: expectedAmount, foodText: expectedFoodText });
});

test.each(servingLabelCases)('serving label: $expectedLabel', ({ quantity, unit, expectedLabel }) => {
  expect(formatServing(quantity, unit)).toBe(expectedLabel);
});

test.each(nameSearchCases)('name search: $title', ({ displayName, search, isMatch }) => {
  expect(selectMembers([{ displayName }], 'all', search)).toHaveLength(isMatch ? 1 : 0);
});

test.each(personalRecordCases)('personal record: $title', ({ bestSet, set, loadType, isRecord }) => {
  expect(isBetterSet(set, bestSet, loadType)).toBe(isRecord);
});

test.each(shownHabitValueCases)(
  'shown habit value: $title',
  ({ syncedValue, manualValue, expectedValue }) => {
    const syncedEntry = { date, habitKey: 'steps', source: 'health', value: syncedValue };

    const entries = applyLog(habitEntryKind, [syncedEntry], { habitKey: 'steps', value: manualValue });

    expect(findDayEntries(entries, 'steps', date).value).toBe(expectedValue);
  },
);

test.each(waterGoalCases)('water goal: $title', ({ totalMl, goalMl, isMet }) => {
  expect(isGoalMet('water_ml', totalMl, goalMl)).toBe(isMet);
});

test.each(waterTallyCases)('water tally: $title', ({ syncedMl, writes, expectedMl }) => {
  const syncedEntry = { date, habitKey: 'water_ml', source: 'health', value: syncedMl };

  const entries = writes.reduce(applyWaterWrite, [syncedEntry]);

  expect(findDayEntries(entries, 'water_ml', date).manualValue).toBe(expectedMl);
});

test.each(weightJumpCases)('weight jump: $title', ({ previous, next, isJump }) => {
  const [reference, entry] = [previous, next].map((weighIn) => ({
    date: weighIn.date,
    value: weighIn.weightKg,
  }));

  expect(findWeightJump(entry, [reference], 'metric') !== null).toBe(isJump);
});

test.each(wholeEggsCases)('whole eggs: $title', ({ ingredient, servings, expectedRecipeText }) => {
  expect(formatPortionAmount(ingredient, servings, 'metric')).toBe(expectedRecipeText);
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
