import {
  addDaysToDate,
  formatLongDate,
  formatRelativeDay,
  formatTime,
  formatTimeOfDay,
  toLocalDate,
  toTimeOfDay,
} from './dates';
import { configureTimeZone, toInstant } from './timeZone';

/** `Date` stays in New York, as it does on Hermes. */
function changeTimeZoneAfterLaunch(timeZone: string): void {
  configureTimeZone(jest.fn(() => timeZone).mockReturnValueOnce('America/New_York'));
}

test.each([
  ['Asia/Kolkata', '2026-12-17T19:25:00Z', '2026-12-18', '00:55'],
  ['Pacific/Honolulu', '2026-12-18T06:00:30Z', '2026-12-17', '20:00'],
])('reads the local date and time in %s', (timeZone, timestamp, expectedDate, expectedTime) => {
  changeTimeZoneAfterLaunch(timeZone);

  expect([toLocalDate(timestamp), toTimeOfDay(timestamp)]).toEqual([expectedDate, expectedTime]);
});

test('formats a timestamp in the changed time zone', () => {
  changeTimeZoneAfterLaunch('Asia/Tokyo');

  expect(formatTime('2027-01-11T17:00:00Z')).toMatch(/^2:00\sAM$/);
});

test('names a day relative to today in the changed time zone', () => {
  changeTimeZoneAfterLaunch('Asia/Tokyo');

  expect(formatRelativeDay('2027-01-12', new Date('2027-01-11T17:00:00Z'))).toBe('Today');
});

test('does not shift a local date', () => {
  changeTimeZoneAfterLaunch('Pacific/Honolulu');

  expect(formatLongDate(addDaysToDate('2027-01-10', 1))).toBe('Monday, January 11');
});

test('does not shift a time of day', () => {
  changeTimeZoneAfterLaunch('Pacific/Honolulu');

  expect(formatTimeOfDay('18:00')).toMatch(/^6:00\sPM$/);
});

test.each([
  ['an ordinary', '2027-01-11', '18:00', '2027-01-11T17:00:00Z'],
  ['a skipped', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
  ['a daylight-saving', '2027-03-28', '08:00', '2027-03-28T06:00:00Z'],
  ['a repeated', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
])('converts %s local time to an instant', (_kind, localDate, timeOfDay, expectedTimestamp) => {
  changeTimeZoneAfterLaunch('Europe/Berlin');

  expect(toInstant(localDate, timeOfDay)).toEqual(new Date(expectedTimestamp));
});

test('uses the launch time zone when Intl does not know the reported one', () => {
  changeTimeZoneAfterLaunch('Mars/Olympus');

  expect(toTimeOfDay('2027-01-11T17:00:00Z')).toBe('12:00');
});
