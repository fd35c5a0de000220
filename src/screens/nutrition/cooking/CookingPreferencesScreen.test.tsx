import { screen, waitFor } from '@testing-library/react-native';

import { createCookingPreferences } from '../../../../test/factories/nutrition';
import { createNetworkError, createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { CookingPreferencesScreen } from './CookingPreferencesScreen';

const PREFERENCES_PATH = '/members/:memberId/cooking-preferences';
const RATINGS_PATH = '/members/:memberId/recipe-ratings';

beforeEach(() => {
  mockApi('get', PREFERENCES_PATH, createCookingPreferences());
  mockApi('get', RATINGS_PATH, [{ recipeId: 'recipe-1', title: 'Chili', rating: 'not_again' }]);
});

test('saves only the preference that changed', async () => {
  const requests = mockApi('patch', PREFERENCES_PATH, createCookingPreferences({ householdSize: 2 }));
  const { user } = await renderWithProviders(<CookingPreferencesScreen />);

  await user.press(await screen.findByRole('button', { name: 'Increase people at dinner' }));

  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([{ householdSize: 2 }]));
});

test('returns to the saved preference when a save fails', async () => {
  const requests = mockApi('patch', PREFERENCES_PATH, createProblemResponse(400, 'invalid_request'));
  const { user } = await renderWithProviders(<CookingPreferencesScreen />);

  await user.press(await screen.findByRole('radio', { name: /Varied/ }));

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(await screen.findByRole('radio', { name: /Simple/, checked: true })).toBeOnTheScreen();
});

test('clears a rating while offline', async () => {
  mockApi('put', `${RATINGS_PATH}/:recipeId`, createNetworkError());
  const { user } = await renderWithProviders(<CookingPreferencesScreen />);

  await user.press(await screen.findByRole('button', { name: 'Clear your rating of Chili' }));

  await waitFor(() => expect(screen.queryByText('Chili')).not.toBeOnTheScreen());
});
