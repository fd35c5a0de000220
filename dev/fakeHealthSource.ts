import type { HealthReading } from '../src/api/generated';
import type { HealthAccess, HealthSource } from '../src/services/health/healthSource';
import { createMemoryStorage, createStoredState } from './fakeStorage';

export const FAKE_HEALTH_STORAGE_KEY = 'fake:healthSource';

interface FakeHealthState {
  access: HealthAccess;
  hasBackgroundAccess: boolean;
  readings: HealthReading[];
}

export function createFakeHealthSource(storage = createMemoryStorage(), readings: HealthReading[] = []) {
  const { getState, setState } = createStoredState<FakeHealthState>(storage, FAKE_HEALTH_STORAGE_KEY, {
    access: 'granted',
    hasBackgroundAccess: true,
    readings,
  });
  const healthSource: HealthSource = {
    name: 'Apple Health',
    getAccess: async () => getState().access,
    requestAccess: async () => getState().access,
    backgroundAccess: {
      isGranted: async () => getState().hasBackgroundAccess,
      request: async () => setState({ hasBackgroundAccess: true }),
    },
    readDailyTotals: async (from, to) => getState().readings.filter(({ date }) => date >= from && date <= to),
    openSettings: async () => setState({ access: 'granted' }),
  };
  return { ...healthSource, setState };
}
