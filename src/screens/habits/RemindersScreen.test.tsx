import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeNotifier } from '../../../dev/fakeNotifier';
import { mockApi } from '../../../test/mockApi';
import { mockMemberApi } from '../../../test/mockMemberApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { useDeviceTokenRegistration, useReminderSchedule } from '../../hooks/habits/useReminders';
import { RemindersScreen } from './RemindersScreen';

const WATER_REMINDER = { habitKey: 'water_ml', time: '18:00', isEnabled: true };

function ScreenWithSchedule() {
  useReminderSchedule();
  useDeviceTokenRegistration();
  return <RemindersScreen />;
}

async function renderScreen(notifierState, reminder = WATER_REMINDER) {
  const notifier = createFakeNotifier();
  notifier.setState(notifierState);
  const requests = mockMemberApi({ settings: { reminders: [reminder] } });
  await renderWithProviders(<ScreenWithSchedule />, { services: { notifier } });
  const waterSwitch = await screen.findByRole('switch', { name: 'Water' });
  return {
    ...requests,
    waterSwitch,
    listHabitKeys: () => [...new Set(notifier.getState().scheduled.map(({ target }) => target.habitKey))],
  };
}

test('switching a reminder on schedules it once the permission is granted', async () => {
  const { waterSwitch, listHabitKeys } = await renderScreen(
    { permission: 'undetermined' },
    { ...WATER_REMINDER, isEnabled: false },
  );

  fireEvent(waterSwitch, 'valueChange', true);

  await waitFor(() => expect(listHabitKeys()).toEqual(['water_ml']));
});

test('switching a reminder off cancels it', async () => {
  const { waterSwitch, listHabitKeys } = await renderScreen({ permission: 'granted' });
  await waitFor(() => expect(listHabitKeys()).toHaveLength(1));

  fireEvent(waterSwitch, 'valueChange', false);

  await waitFor(() => expect(listHabitKeys()).toEqual([]));
});

test('shows that reminders are off when the permission is denied', async () => {
  const { waterSwitch, settingsRequests } = await renderScreen(
    { promptAnswer: 'denied' },
    { ...WATER_REMINDER, isEnabled: false },
  );

  fireEvent(waterSwitch, 'valueChange', true);

  expect(await screen.findByText('Reminders are off.')).toBeOnTheScreen();
  expect(settingsRequests).toEqual([]);
});

test('registers the device token when the phone has one', async () => {
  const token = { token: 'token-1', platform: 'ios' };
  const requests = mockApi('put', '/me/device-token');

  await renderScreen({ permission: 'granted', token });

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([token]));
});

test('describes the sleep reminder as a request for a log', async () => {
  mockMemberApi({ settings: { reminders: [{ ...WATER_REMINDER, habitKey: 'sleep_min' }] } });

  await renderWithProviders(<RemindersScreen />);

  expect(await screen.findByText("If you haven't logged it")).toBeOnTheScreen();
});

test('links to the exact alarm settings when the notifier has them', async () => {
  const notifier = { ...createFakeNotifier(), openExactAlarmSettings: jest.fn().mockResolvedValue() };
  notifier.setState({ permission: 'granted' });
  mockMemberApi();
  const { user } = await renderWithProviders(<RemindersScreen />, { services: { notifier } });

  await user.press(await screen.findByRole('button', { name: /Reminders arriving late/ }));

  expect(notifier.openExactAlarmSettings).toHaveBeenCalled();
});
