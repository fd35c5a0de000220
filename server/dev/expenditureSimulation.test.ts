import { describe, expect, test } from 'vitest';
import { calculateMean } from '../src/domain/habits/lineFit.js';
import { simulateEstimateErrors } from './expenditureSimulation.js';

const MEMBER_COUNT = 300;

describe.each([false, true])('with isLogShared %s', (isLogShared) => {
  const errors = simulateEstimateErrors({ firstSeed: 0, memberCount: MEMBER_COUNT, isLogShared });

  test('the median error over 3 to 12 weeks is under 100 kcal, counting a missing estimate as a miss', () => {
    const absoluteErrors = errors.map((error) => Math.abs(error ?? Infinity)).sort((a, b) => a - b);

    expect(absoluteErrors[MEMBER_COUNT / 2]).toBeLessThan(100);
  });

  test('half-logged days and water do not bias the estimate', () => {
    expect(Math.abs(calculateMean(errors.filter((error) => error !== null)))).toBeLessThan(40);
  });
});
