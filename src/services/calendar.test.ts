import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createDeviceCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const EVENT = { title: 'Group coaching' };

function openEditorOnIos(version: string) {
  jest.mocked(createEventInCalendarAsync).mockClear();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createDeviceCalendar().openEventEditor(EVENT);
}

test('opens the editor without permission on iOS 17', async () => {
  expect(await openEditorOnIos('17.0')).toBe('opened');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

test('does not open the editor without permission on iOS 16', async () => {
  expect(await openEditorOnIos('16.7')).toBe('denied');
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});
