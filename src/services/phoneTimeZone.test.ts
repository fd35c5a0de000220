import { getCalendars } from 'expo-localization';

import { getPhoneTimeZone } from './phoneTimeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const setPhoneTimeZone = (timeZone: string) => jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);

jest.useFakeTimers();
beforeEach(() => {
  jest.advanceTimersByTime(60_000);
  setPhoneTimeZone('America/New_York');
  getPhoneTimeZone();
  setPhoneTimeZone('Asia/Tokyo');
});

test('reuses a reading within one second', () => {
  expect(getPhoneTimeZone()).toBe('America/New_York');
});

test.each([1000, -1000])('reads the time zone again after the clock moves by %d ms', (offsetMs) => {
  jest.setSystemTime(Date.now() + offsetMs);

  expect(getPhoneTimeZone()).toBe('Asia/Tokyo');
});
