import { addDaysToDate } from './dates';
import { summarizeSite } from './measurements';

function findChangeCm(valuesCm: number[], intervalDays = 7) {
  const measurements = valuesCm.map((value, index) => ({
    site: 'waist' as const,
    date: addDaysToDate('2026-01-01', index * intervalDays),
    value,
  }));
  return summarizeSite(measurements, 'waist').changeCm;
}

test.each([
  ['first', [180, 80, 79, 77]],
  ['middle', [80, 97, 79, 77]],
  ['last', [80, 79, 77, 97]],
])('changeCm ignores a typo in the %s entry', (_position, valuesCm) => {
  expect(findChangeCm(valuesCm)).toBe(-3);
});

test('changeCm is null when the only two entries disagree', () => {
  expect(findChangeCm([80, 180])).toBeNull();
});

test('a large change over 6 months is kept', () => {
  expect(findChangeCm([100, 80], 180)).toBe(-20);
});
