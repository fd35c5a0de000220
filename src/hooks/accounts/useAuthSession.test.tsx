import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../test/factories/accounts';
import { createNetworkError, createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { Button } from '../../components';
import { countUnsentEntries } from '../../offline/queues';
import { useAuthSessionStore } from '../../stores/authSession';
import { saveHabitValue } from '../habits/useHabits';
import { requestSignOut, startAuthSession } from './useAuthSession';

const HABIT_ENTRIES_PATH = '/members/:memberId/habit-entries';
const TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

const renderSignOutButton = () => renderWithProviders(<Button label="Sign out" onPress={requestSignOut} />);
const logWater = () => act(() => saveHabitValue('water_ml', '2027-01-11', 500));

async function waitForSignOut() {
  await waitFor(() => expect(useAuthSessionStore.getState().accountId).toBeNull());
  // Sign-out remounts the tree, whose effects are still pending.
  await act(async () => {});
}

/** Not awaited in act(), which would end while the account's cache and queues are still being restored. */
async function signIn(user) {
  void startAuthSession({ user, tokens: TOKENS });
  await waitFor(() => {
    expect(useAuthSessionStore.getState().accountId).toBe(user.id);
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
  await act(async () => {});
}

async function renderWithUnsentLog() {
  mockApi('put', HABIT_ENTRIES_PATH, createNetworkError());
  const result = await renderSignOutButton();
  await logWater();
  return result;
}

async function renderAfterRefusedRefresh(problemCode = 'invalid_refresh_token') {
  mockApi('put', HABIT_ENTRIES_PATH, createProblemResponse(401, 'unauthenticated'));
  mockApi('post', '/auth/refresh', createProblemResponse(401, problemCode));
  await renderSignOutButton();
  await logWater();
  await waitForSignOut();
  return mockApi('put', HABIT_ENTRIES_PATH, ({ body }) => ({ ...body, source: 'manual' }));
}

test('sign-out revokes the auth session', async () => {
  const requests = mockApi('post', '/auth/signout');
  const { user } = await renderSignOutButton();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ refreshToken: 'refresh-1' }]));
  await waitForSignOut();
});

test('sign-out deletes the stored account data', async () => {
  mockApi('post', '/auth/signout');
  const { user, services } = await renderSignOutButton();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitForSignOut();
  expect(await services.tokenStorage.load()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('sign-out deletes the cached files', async () => {
  mockApi('post', '/auth/signout');
  const { user, services } = await renderSignOutButton();
  expect(services.deleteCachedFiles).not.toHaveBeenCalled();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitForSignOut();
  await waitFor(() => expect(services.deleteCachedFiles).toHaveBeenCalledTimes(1));
});

test('cancelling the warning about unsent logs keeps the auth session', async () => {
  const { user, account } = await renderWithUnsentLog();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(await screen.findByRole('button', { name: 'Stay signed in' }));

  expect(useAuthSessionStore.getState().accountId).toBe(account.id);
});

test('the sign-out warning does not promise to sync a dead-lettered log', async () => {
  mockApi('put', HABIT_ENTRIES_PATH, createProblemResponse(403, 'status_forbidden'));
  const { user } = await renderSignOutButton();
  await logWater();
  await waitFor(() => expect(countUnsentEntries().deadLetteredCount).toBe(1));

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/1 entry didn't save and won't sync until you retry\.$/)).toBeOnTheScreen();
});

test('a confirmed offline sign-out deletes unsent logs', async () => {
  mockApi('post', '/auth/signout', createNetworkError());
  const { user } = await renderWithUnsentLog();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(await screen.findByRole('button', { name: 'Sign out anyway' }));

  await waitForSignOut();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('after a refused refresh, unsent logs are sent when the same account signs in', async () => {
  const requests = await renderAfterRefusedRefresh();

  await signIn(createMember());

  await waitFor(() => expect(requests.map(({ body }) => body.value)).toEqual([500]));
});

test('after a refused refresh, another account does not send the unsent logs', async () => {
  const requests = await renderAfterRefusedRefresh();

  await signIn(createMember({ id: 'other-account' }));
  await act(() => saveHabitValue('steps', '2027-01-11', 8000));

  await waitFor(() => expect(requests.map(({ body }) => body.habitKey)).toEqual(['steps']));
});

test('a refresh refused with account_deleted deletes the unsent logs', async () => {
  await renderAfterRefusedRefresh('account_deleted');

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});
