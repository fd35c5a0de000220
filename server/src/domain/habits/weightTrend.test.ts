import { describe, expect, test } from 'vitest';
import { calculateWeeklyRateKg, calculateWeightTrend, thinWeightTrend } from './weightTrend.js';

const createWeighIns = (weightsByDay) =>
  Object.entries(weightsByDay).map(([day, weightKg]) => ({
    date: `2027-01-${day.padStart(2, '0')}`,
    weightKg,
  }));

describe('calculateWeightTrend', () => {
  test('moves a tenth of the way to each weigh-in', () => {
    const points = calculateWeightTrend(createWeighIns({ 1: 70, 2: 71 }));

    expect(points.map(({ trendKg }) => trendKg)).toEqual([70, expect.closeTo(70.1)]);
  });

  test('interpolates the days between weigh-ins', () => {
    expect(calculateWeightTrend(createWeighIns({ 1: 70, 3: 68 }))).toEqual([
      { date: '2027-01-01', weightKg: 70, trendKg: 70 },
      { date: '2027-01-02', weightKg: null, trendKg: expect.closeTo(69.9) },
      { date: '2027-01-03', weightKg: 68, trendKg: expect.closeTo(69.71) },
    ]);
  });

  test('is empty without weigh-ins', () => {
    expect(calculateWeightTrend([])).toEqual([]);
  });
});

describe('calculateWeeklyRateKg', () => {
  test('fits only the last 21 days', () => {
    const weighIns = createWeighIns({ 9: 90, 10: 70, 17: 69.5, 24: 69 });

    expect(calculateWeeklyRateKg(weighIns, '2027-01-30')).toBeCloseTo(-0.5);
  });

  test('ignores an outlier', () => {
    const weighIns = createWeighIns({ 10: 70, 17: 69.5, 24: 69, 30: 31.8 });

    expect(calculateWeeklyRateKg(weighIns, '2027-01-30')).toBeCloseTo(-0.5);
  });

  test('ignores a run of 4 outliers at the start of the 21 days', () => {
    const weightsByDay = Array.from({ length: 21 }, (_, index) => [10 + index, index < 4 ? 75 : 70]);

    expect(calculateWeeklyRateKg(createWeighIns(Object.fromEntries(weightsByDay)), '2027-01-30')).toBeCloseTo(
      0,
    );
  });

  test('keeps a steady loss of 2.5 kg a week', () => {
    const weighIns = createWeighIns({ 10: 70, 17: 67.5, 24: 65 });

    expect(calculateWeeklyRateKg(weighIns, '2027-01-30')).toBeCloseTo(-2.5);
  });

  test.each([
    ['3 weigh-ins of which 1 is an outlier', { 10: 70, 20: 83.6, 30: 69 }],
    ['2 weigh-ins', { 10: 70, 30: 69 }],
    ['a span of 13 days', { 17: 70, 20: 69.5, 30: 69 }],
  ])('is null with %s', (_description, weightsByDay) => {
    expect(calculateWeeklyRateKg(createWeighIns(weightsByDay), '2027-01-30')).toBeNull();
  });
});

describe('thinWeightTrend of 5 years', () => {
  const points = calculateWeightTrend([
    { date: '2022-01-01', weightKg: 80 },
    { date: '2027-01-01', weightKg: 70 },
  ]);

  test('returns fewer than 200 points', () => {
    expect(thinWeightTrend(points).length).toBeLessThan(200);
  });

  test('keeps the first point and the last 91', () => {
    expect(thinWeightTrend(points)).toEqual(expect.arrayContaining([points[0], ...points.slice(-91)]));
  });
});
