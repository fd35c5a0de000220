import { createMacroTarget } from '../../../../test/factories/coaching';
import { createDaySummary } from '../../../../test/factories/days';
import { createFoodLog } from '../../../../test/factories/nutrition';
import { summarizeFiber, summarizeWeek } from './weekAverages';

const TODAY = '2027-01-11';

function createDay(date, logOverrides, targetKcal = 1500) {
  const foodLogs = logOverrides ? [createFoodLog(logOverrides)] : [];
  return createDaySummary({ date, foodLogs, target: createMacroTarget({ kcal: targetKcal }) });
}

test('averages the targets of the logged days only', () => {
  const days = [
    createDay('2027-01-08', {}, 1500),
    createDay('2027-01-09', null, 3000),
    createDay('2027-01-10', {}, 1900),
  ];

  expect(summarizeWeek(days, 'kcal', TODAY)).toMatchObject({ meanValue: 290, meanGoal: 1700 });
});

test('omits today and food that was logged ahead', () => {
  const days = [
    createDay('2027-01-10', {}),
    createDay(TODAY, { fatG: 0 }),
    createDay('2027-01-12', { fatG: 0 }),
  ];

  expect(summarizeWeek(days, 'kcal', TODAY)).toMatchObject({ meanValue: 290, countedDayCount: 1 });
});

test('omits a day with unknown macros from the protein average', () => {
  const days = [
    createDay('2027-01-09', {}),
    createDay('2027-01-10', { proteinG: 0, kcalWithoutMacros: 900 }),
  ];

  expect(summarizeWeek(days, 'proteinG', TODAY)).toMatchObject({ meanValue: 20, incompleteDayCount: 1 });
});

test.each([
  [[9, 6, null], { meanG: 5, isComplete: false }],
  [[9, null, null], null],
])('summarizes the daily fiber %j as %j', (fiberValues, expectedSummary) => {
  const days = fiberValues.map((fiberG, index) => createDay(`2027-01-0${index + 1}`, { fiberG }));

  expect(summarizeFiber(days, TODAY)).toEqual(expectedSummary);
});
