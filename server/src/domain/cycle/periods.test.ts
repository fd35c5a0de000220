import { expect, test } from 'vitest';
import { groupPeriods } from './periods.js';

test('an unlogged day does not split a period', () => {
  expect(groupPeriods(['2027-01-01', '2027-01-02', '2027-01-05'])).toEqual([
    { from: '2027-01-01', to: '2027-01-05' },
  ]);
});

test('short and long cycles each begin a period', () => {
  expect(groupPeriods(['2027-01-01', '2027-01-15', '2027-05-20'])).toHaveLength(3);
});
