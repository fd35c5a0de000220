import { describe, expect, test } from 'vitest';
import { addLocalDays } from '../dates.js';
import { estimateExpenditure } from './expenditure.js';

const TODAY = '2027-01-31';

const createDays = (dayCount, kcal) =>
  Array.from({ length: dayCount }, (_, index) => ({ date: addLocalDays(TODAY, -1 - index), kcal }));
const createWeighIns = (offsets) =>
  offsets.map((offset) => ({ date: addLocalDays(TODAY, -offset), weightKg: 70 + (0.3 / 7) * offset }));

describe('estimateExpenditure', () => {
  test('adds the energy of the weight lost to the mean consumed kcal', () => {
    const { estimate } = estimateExpenditure(createDays(12, 1650), createWeighIns([14, 7, 0]), TODAY);

    expect(estimate).toMatchObject({ expenditureKcal: 1980, meanIntakeKcal: 1650, confirmedDayCount: 12 });
  });

  test('ignores a week with too few confirmed days', () => {
    const days = [...createDays(12, 1650), { date: addLocalDays(TODAY, -21), kcal: 5000 }];

    expect(estimateExpenditure(days, createWeighIns([14, 7, 0]), TODAY).estimate.meanIntakeKcal).toBe(1650);
  });

  test.each([
    [11, [14, 7, 0], { confirmedDayCount: 1, weighInCount: 0, spanDays: 0 }],
    [12, [14, 0], { confirmedDayCount: 0, weighInCount: 1, spanDays: 0 }],
    [12, [13, 7, 0], { confirmedDayCount: 0, weighInCount: 0, spanDays: 1 }],
  ])(
    'reports what is missing with %i days and weigh-ins %j days ago',
    (dayCount, offsets, expectedMissing) => {
      expect(estimateExpenditure(createDays(dayCount, 1650), createWeighIns(offsets), TODAY)).toEqual({
        estimate: null,
        missing: expectedMissing,
      });
    },
  );
});

/** Daily weigh-ins at an expenditure of 1,980 kcal, plus `getExtraKg(daysAgo)`. */
function createDailyWeighIns(getExtraKg: (daysAgo: number) => number = () => 0) {
  return createWeighIns(Array.from({ length: 70 }, (_, index) => 69 - index)).map((weighIn, index) => ({
    ...weighIn,
    weightKg: weighIn.weightKg + getExtraKg(69 - index),
  }));
}

const createPeriod = (daysAgo) => ({
  from: addLocalDays(TODAY, -daysAgo),
  to: addLocalDays(TODAY, -daysAgo),
});

describe('with 10 weeks of history', () => {
  const days = createDays(69, 1650);

  test('uses the last 7 weeks', () => {
    expect(estimateExpenditure(days, createDailyWeighIns(), TODAY).estimate).toMatchObject({
      expenditureKcal: 1980,
      dayCount: 49,
    });
  });

  test.each([23, 30])('stops before a jump in weight %i days ago', (jumpDaysAgo) => {
    const weighIns = createDailyWeighIns((daysAgo) => (daysAgo > jumpDaysAgo ? 6 : 0));

    expect(estimateExpenditure(days, weighIns, TODAY).estimate.expenditureKcal).toBe(1980);
  });

  test('is unaffected by a change in consumed kcal', () => {
    const raisedDays = days.map((day, index) => (index < 7 ? { ...day, kcal: 2150 } : day));
    const weighIns = createDailyWeighIns((daysAgo) => (Math.max(0, 7 - daysAgo) * 500) / 7700);

    expect(estimateExpenditure(raisedDays, weighIns, TODAY).estimate.expenditureKcal).toBe(1980);
  });

  test('leaves out the water of a logged period', () => {
    const weighIns = createDailyWeighIns((daysAgo) => (daysAgo < 5 ? 1 : 0));

    expect(estimateExpenditure(days, weighIns, TODAY, [createPeriod(2)]).estimate.expenditureKcal).toBe(1980);
  });

  test('leaves out recurring water without a log, and reports no period', () => {
    const weighIns = createDailyWeighIns((daysAgo) => (daysAgo % 28 < 5 ? 1 : 0));

    expect(estimateExpenditure(days, weighIns, TODAY).estimate).toMatchObject({
      expenditureKcal: 1980,
      excludesPeriodWater: false,
    });
  });

  test('leaves out the water of a period that has not begun', () => {
    const weighIns = createDailyWeighIns((daysAgo) =>
      daysAgo % 28 < 3 || (daysAgo >= 26 && daysAgo < 28) ? 1 : 0,
    );

    expect(estimateExpenditure(days, weighIns, TODAY, [createPeriod(26)]).estimate.expenditureKcal).toBe(
      1980,
    );
  });
});
