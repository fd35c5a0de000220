import { expect, test } from 'vitest';
import { toInstant } from './groupSessions.js';

test.each([
  ['2027-03-10', '18:00', 'America/New_York', '2027-03-10T23:00:00.000Z'],
  ['2027-03-17', '18:00', 'America/New_York', '2027-03-17T22:00:00.000Z'],
  ['2027-01-13', '00:15', 'Asia/Kolkata', '2027-01-12T18:45:00.000Z'],
])('toInstant reads %s %s in %s as %s', (date, localTime, timezone, expectedInstant) => {
  expect(toInstant(date, localTime, timezone).toISOString()).toBe(expectedInstant);
});

test('toInstant moves a time that daylight saving skips one hour forward', () => {
  expect(toInstant('2027-03-14', '02:30', 'America/New_York').toISOString()).toBe('2027-03-14T07:30:00.000Z');
});
