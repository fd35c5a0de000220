import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeHealthSource } from '../../../dev/fakeHealthSource';
import { mockMemberApi } from '../../../test/mockMemberApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useAutomaticHealthSync } from '../../hooks/habits/useHealthSync';
import { addDaysToDate, listDates, toLocalDate } from '../../utils/dates';
import { HealthDataScreen } from './HealthDataScreen';

const getPastDate = (dayCount) => addDaysToDate(toLocalDate(), -dayCount);
const READINGS = listDates(getPastDate(119), 120).map((date) => ({
  date,
  habitKey: 'steps',
  source: 'health',
  value: 8000,
}));

function ScreenWithSync() {
  useAutomaticHealthSync();
  return <HealthDataScreen />;
}

async function renderScreen(storeState, healthSync = { isEnabled: false, lastSyncedAt: null }) {
  const healthSource = createFakeHealthSource();
  healthSource.setState(storeState);
  const requests = mockMemberApi({ settings: { healthSync } });
  await renderWithProviders(<ScreenWithSync />, { services: { healthSource } });
  return { ...requests, healthSource };
}

async function switchSyncOn() {
  fireEvent(await screen.findByRole('switch', { name: 'Apple Health' }), 'valueChange', true);
}

test('connecting sends 30 days in one request', async () => {
  const { readingRequests } = await renderScreen({ readings: READINGS });

  await switchSyncOn();

  await screen.findByText('Last synced just now');
  expect(readingRequests.map(({ body }) => body.readings.length)).toEqual([30]);
});

test.each([
  [1, 7],
  [19, 20],
  [110, 90],
])('on open, %d days after the last sync, it sends %d days', async (elapsedDayCount, expectedDayCount) => {
  const lastSyncedAt = new Date(`${getPastDate(elapsedDayCount)}T12:00`).toISOString();

  const { readingRequests } = await renderScreen({ readings: READINGS }, { isEnabled: true, lastSyncedAt });

  await waitFor(() =>
    expect(readingRequests.map(({ body }) => body.readings.length)).toEqual([expectedDayCount]),
  );
});

test.each([
  ['denied', 'Access is off.'],
  ['unavailable', "Apple Health isn't ready on this phone."],
])('shows a hint instead of enabling sync when access is %s', async (access, expectedText) => {
  const { settingsRequests } = await renderScreen({ access });

  await switchSyncOn();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(settingsRequests).toEqual([]);
});

test('shows a hint when the connected health store is empty', async () => {
  await renderScreen({ readings: [] });

  await switchSyncOn();

  expect(await screen.findByText('Connected, but no data yet.')).toBeOnTheScreen();
});

describe('after access is granted outside the app', () => {
  const listeners = new Set<(state: string) => void>();

  beforeEach(() => {
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  async function resumeAppWithAccess(healthSource) {
    healthSource.setState({ access: 'granted' });
    await act(async () => listeners.forEach((listener) => listener('active')));
  }

  test('completes the denied connection', async () => {
    const { healthSource } = await renderScreen({ access: 'denied', readings: READINGS });
    await switchSyncOn();
    await screen.findByText('Access is off.');

    await resumeAppWithAccess(healthSource);

    expect(await screen.findByText('Last synced just now')).toBeOnTheScreen();
    expect(screen.queryByText('Access is off.')).toBeNull();
  });

  test('leaves sync off if it was switched off', async () => {
    const { healthSource, settingsRequests } = await renderScreen(
      { access: 'denied', readings: READINGS },
      { isEnabled: true, lastSyncedAt: null },
    );
    await screen.findByText('Access is off.');
    fireEvent(screen.getByRole('switch', { name: 'Apple Health' }), 'valueChange', false);
    await screen.findByText('Steps and sleep fill in by themselves');

    await resumeAppWithAccess(healthSource);

    expect(settingsRequests.map(({ body }) => body)).toEqual([{ isHealthSyncEnabled: false }]);
  });
});

test('a connection without background access offers it until it is granted', async () => {
  await renderScreen({ hasBackgroundAccess: false }, { isEnabled: true, lastSyncedAt: null });

  fireEvent.press(await screen.findByText('Sync while closed'));

  await waitFor(() => expect(screen.queryByText('Sync while closed')).not.toBeOnTheScreen());
});
