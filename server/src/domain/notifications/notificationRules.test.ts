import { expect, test } from 'vitest';
import { calculateEmailWindow, isNight, listSwitches } from './notificationRules.js';

const createdAt = new Date('2027-01-11T12:00:00Z');

test.each([
  ['2027-01-11T12:59:00Z', 'America/New_York', true],
  ['2027-01-11T13:00:00Z', 'America/New_York', false],
  ['2027-07-11T12:00:00Z', 'America/New_York', false],
  ['2027-01-11T15:29:00Z', 'Asia/Kolkata', false],
  ['2027-01-11T15:30:00Z', 'Asia/Kolkata', true],
])('isNight at %s in %s is %s', (instant, timezone, expected) => {
  expect(isNight(new Date(instant), timezone)).toBe(expected);
});

test('an email window ends after 72 hours when expiresAt is later', () => {
  expect(calculateEmailWindow('session', createdAt, { expiresAt: new Date('2027-02-01') })).toEqual({
    emailDueAt: createdAt,
    emailExpiresAt: new Date('2027-01-14T12:00:00Z'),
  });
});

test('staff have no billing switch', () => {
  expect(listSwitches('coach', []).map(({ category }) => category)).not.toContain('billing');
});
