import { screen } from '@testing-library/react-native';

import { RecipeEditorScreen } from '../../src/screens/nutrition/recipes/RecipeEditorScreen';
import { createStaff } from '../factories/accounts';
import { mockApi } from '../mockApi';
import { renderWithProviders } from '../renderWithProviders';

export const EGGS = {
  name: 'eggs',
  unit: 'piece',
  aisle: 'dairy_eggs',
  exclusionTags: ['egg'],
  macrosPerUnit: { proteinG: 6, carbsG: 0, fatG: 5 },
};

export async function renderEditor(recipe) {
  if (recipe) mockApi('get', '/recipes/:recipeId', recipe);
  const { user } = await renderWithProviders(
    <RecipeEditorScreen route={{ params: { recipeId: recipe?.id } }} />,
    { account: createStaff() },
  );
  return { user, saveButton: await screen.findByRole('button', { name: 'Save recipe' }) };
}
