import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createStaff } from '../../../../test/factories/accounts';
import { createRecipe } from '../../../../test/factories/nutrition';
import { API_URL, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { RecipesSegment } from './RecipesSegment';

function renderRecipes(role, recipes) {
  mockApi('get', '/recipes', { items: recipes, nextCursor: null });
  return renderWithProviders(<RecipesSegment />, { account: createStaff({ role }) });
}

test('an empty library offers a coach the editor', async () => {
  const { user, onNavigate } = await renderRecipes('coach', []);

  await user.press(await screen.findByRole('button', { name: 'Write a recipe' }));

  expect(onNavigate).toHaveBeenCalledWith('RecipeEditor', { recipeId: undefined });
});

test('an empty library offers a lead the starter recipes', async () => {
  const requests = mockApi('post', '/starter-recipes', { addedCount: 2 });
  const { user } = await renderRecipes('lead', []);

  await user.press(await screen.findByRole('button', { name: 'Add the starter recipes' }));

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('prefetches the thumbnail of a listed recipe', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

  await renderRecipes('coach', [createRecipe({ pictureId: 'picture-1' })]);

  await waitFor(() =>
    expect(prefetch).toHaveBeenCalledWith(`${API_URL}/recipe-pictures/picture-1?variant=thumbnail`),
  );
});
