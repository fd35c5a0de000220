import { getCalendars, getLocales } from 'expo-localization';

import type { UnitSystem } from '../../../api/generated';

export function getDeviceSettings(): { timezone: string; units: UnitSystem } {
  return {
    timezone: getCalendars()[0].timeZone ?? 'UTC',
    units: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
  };
}
