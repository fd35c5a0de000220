import { expect, test } from 'vitest';
import { calculateMean } from '../src/domain/habits/weightTrend.js';
import { simulateEstimateErrors } from './expenditureSimulation.js';

const errors = simulateEstimateErrors(100);

test('the median error over 100 members is under 150 kcal, counting a missing estimate as a miss', () => {
  const absoluteErrors = errors.map((error) => Math.abs(error ?? Infinity)).sort((a, b) => a - b);

  expect(absoluteErrors[50]).toBeLessThan(150);
});

test('half-logged days do not bias the estimate', () => {
  expect(Math.abs(calculateMean(errors.filter((error) => error !== null)))).toBeLessThan(40);
});
