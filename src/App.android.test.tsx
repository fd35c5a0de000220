import { render, screen, userEvent } from '@testing-library/react-native';

import { createMember, createStaff } from '../test/factories/accounts';
import { createNetworkError, mockApi } from '../test/mockApi';
import { mockMemberApi } from '../test/mockMemberApi';
import { createTestServices } from '../test/testServices';
import { App } from './App';

function startApp(account) {
  mockApi('get', '/me', account);
  mockMemberApi();
  render(<App services={createTestServices(account?.id)} />);
}

describe('App', () => {
  test('opens on Welcome when signed out', async () => {
    startApp(null);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('opens on Today for an active member', async () => {
    startApp(createMember());

    expect(await screen.findByRole('button', { name: 'Log food' })).toBeOnTheScreen();
  });

  test('hides the screen from TalkBack while the side menu is open', async () => {
    startApp(createMember());
    await screen.findByRole('button', { name: 'Log food' });

    await userEvent.press(screen.getByRole('button', { name: 'Open menu' }));

    expect(screen.queryByRole('button', { name: 'Log food' })).toBeNull();
  });

  test('reports the offline state once on a screen without cached data', async () => {
    startApp(createMember());
    await screen.findByRole('button', { name: 'Log food' });
    mockApi('get', '/*', createNetworkError());

    await userEvent.press(screen.getByRole('tab', { name: 'Library' }));

    expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
    expect(screen.getAllByText("You're offline.")).toHaveLength(1);
  });

  test('opens on the roster for a coach', async () => {
    startApp(createStaff());

    expect(await screen.findByRole('tab', { name: 'Roster' })).toBeSelected();
  });
});
