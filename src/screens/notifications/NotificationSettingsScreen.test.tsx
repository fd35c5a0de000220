import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createNetworkError, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const channels = ['phone', 'email'].map((channel) => ({ channel, isEnabled: true }));
const findEmailSwitch = () => screen.findByRole('switch', { name: 'Messages by email' });

beforeEach(() => {
  mockApi('get', '/me/notification-settings', { categories: [{ category: 'message', channels }] });
});

test('saves one switch', async () => {
  const requests = mockApi('patch', '/me/notification-settings');
  await renderWithProviders(<NotificationSettingsScreen />);

  fireEvent(await findEmailSwitch(), 'valueChange', false);

  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { category: 'message', channel: 'email', isEnabled: false } }]),
  );
  expect(await findEmailSwitch()).not.toBeChecked();
});

test('reverts a switch whose save fails', async () => {
  mockApi('patch', '/me/notification-settings', createNetworkError());
  await renderWithProviders(<NotificationSettingsScreen />);

  fireEvent(await findEmailSwitch(), 'valueChange', false);

  await screen.findByText(/offline/);
  await waitFor(async () => expect(await findEmailSwitch()).toBeChecked());
});

test('prompts for the notification permission', async () => {
  const { user, services } = await renderWithProviders(<NotificationSettingsScreen />);

  await user.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(await services.notifier.getPermission()).toBe('granted');
});

test('links an unconfirmed address to its confirmation', async () => {
  const account = createMember({ emailStatus: 'unconfirmed' });
  const { user, onNavigate } = await renderWithProviders(<NotificationSettingsScreen />, { account });

  await user.press(await screen.findByRole('button', { name: 'Confirm' }));

  expect(onNavigate).toHaveBeenCalledWith('Email', undefined);
});
