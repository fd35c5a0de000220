// The current API needs calendar permission to open the editor. The legacy one does not.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  title: string;
  notes: string;
  location: string;
  startDate: Date;
  endDate: Date;
}

export interface Calendar {
  /** Opens the system's event editor with `event` filled in. The user saves or discards it there. */
  openEventEditor(event: CalendarEvent): Promise<'opened' | 'denied'>;
}

/** From this version, iOS runs the editor outside the app's process, where it needs no permission. */
const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

export function createDeviceCalendar(): Calendar {
  return {
    async openEventEditor(event) {
      const needsPermission =
        Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION;
      if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
      await createEventInCalendarAsync(event);
      return 'opened';
    },
  };
}
