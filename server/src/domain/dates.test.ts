import { expect, test } from 'vitest';
import { listDates, toLocalDate } from './dates.js';

test('00:55 on 18 December in Kolkata is 18 December', () => {
  expect(toLocalDate(new Date('2026-12-17T19:25:00Z'), 'Asia/Kolkata')).toBe('2026-12-18');
});

test('a range lists each date once across a leap day', () => {
  expect(listDates({ from: '2028-02-28', to: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});
