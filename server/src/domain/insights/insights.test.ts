import { expect, test } from 'vitest';
import { calculatePercent } from './insights.js';
import { listReportMonths } from './months.js';
import { calculateMonthlyMicros } from './revenue.js';

test.each([
  [999, 1000, 99],
  [1, 1000, 1],
  [2, 3, 67],
  [0, 0, 0],
])('calculatePercent(%i, %i) is %i', (partCount, totalCount, expectedPercent) => {
  expect(calculatePercent(partCount, totalCount)).toBe(expectedPercent);
});

test.each([
  ['P1M', 120],
  ['P3M', 40],
  ['P1Y', 10],
  ['P1W', 522],
  ['P7D', 522],
])('a price of 120 for %s is %i a month', (billingPeriod, expectedPrice) => {
  expect(calculateMonthlyMicros(120, billingPeriod)).toBeCloseTo(expectedPrice, 0);
});

test('the bounds of a month follow a daylight saving change', () => {
  const months = listReportMonths(new Date('2027-01-11T12:00Z'), 'America/New_York');

  expect(months.find(({ month }) => month === '2026-11')).toEqual({
    month: '2026-11',
    startsAt: new Date('2026-11-01T04:00Z'),
    measuredAt: new Date('2026-12-01T04:59:59.999Z'),
  });
});
