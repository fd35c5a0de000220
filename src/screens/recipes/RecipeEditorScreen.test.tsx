import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStaff } from '../../../test/factories/accounts';
import { createRecipe } from '../../../test/factories/nutrition';
import { createProblemResponse, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { RecipeEditorScreen } from './RecipeEditorScreen';

const EGGS = {
  name: 'eggs',
  unit: 'piece',
  aisle: 'dairy_eggs',
  exclusionTags: ['egg'],
  macrosPerUnit: { proteinG: 6, carbsG: 0, fatG: 5 },
};

async function renderEditor(recipe) {
  if (recipe) mockApi('get', '/recipes/:recipeId', recipe);
  const { user } = await renderWithProviders(
    <RecipeEditorScreen route={{ params: { recipeId: recipe?.id } }} />,
    { account: createStaff() },
  );
  return { user, saveButton: await screen.findByRole('button', { name: 'Save recipe' }) };
}

test('names each missing part of a new recipe', async () => {
  const { user, saveButton } = await renderEditor(undefined);

  await user.press(saveButton);

  expect(await screen.findByText('Give the recipe a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one meal.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
});

test('takes macros and tags from an ingredient of the table', async () => {
  mockApi('get', '/ingredients', [EGGS]);
  mockApi('get', '/foods', []);
  const { user } = await renderEditor(undefined);
  await user.press(screen.getByRole('button', { name: 'Add ingredient' }));
  fireEvent.changeText(await screen.findByLabelText('Search ingredients'), 'egg');
  await user.press(await screen.findByText('Dairy and eggs'));
  fireEvent.changeText(await screen.findByLabelText('Amount for one serving'), '2');

  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('138 kcal')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Eggs' })).toBeChecked();
});

test('sends typed macros when an ingredient has no nutrition data', async () => {
  const recipe = createRecipe({ ingredients: [{ ...EGGS, quantity: 1, macrosPerUnit: null }] });
  const requests = mockApi('put', '/recipes/:recipeId', recipe);
  const { user, saveButton } = await renderEditor(recipe);
  fireEvent.changeText(screen.getByLabelText('Protein'), '30,5');

  await user.press(saveButton);

  await waitFor(() =>
    expect(requests[0]?.body.typedMacros).toEqual({ proteinG: 30.5, carbsG: 57, fatG: 12 }),
  );
});

test('shows a taken title beside its field', async () => {
  mockApi('put', '/recipes/:recipeId', createProblemResponse(409, 'recipe_title_taken'));
  const { user, saveButton } = await renderEditor(createRecipe());

  await user.press(saveButton);

  expect(await screen.findByText(/Another recipe already has this title/)).toBeOnTheScreen();
});

test('asks before closing an ingredient whose amount was edited', async () => {
  const { user } = await renderEditor(createRecipe({ ingredients: [{ ...EGGS, quantity: 1 }] }));
  await user.press(screen.getByRole('button', { name: /^Eggs/ }));
  fireEvent.changeText(await screen.findByLabelText('Amount for one serving'), '2');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('after an edit conflict', () => {
  async function saveStaleTitle() {
    const latest = createRecipe({ version: 'version-2', exclusionTags: ['peanut'] });
    const requests = mockApi('put', '/recipes/:recipeId', ({ body }) =>
      body.version === latest.version ? latest : createProblemResponse(409, 'edit_conflict'),
    );
    const { user, saveButton } = await renderEditor(createRecipe({ exclusionTags: [] }));
    mockApi('get', '/recipes/:recipeId', latest);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Satay bowl');
    await user.press(saveButton);
    await screen.findByText('This changed while you were editing');
    return { user, saveButton, requests };
  }

  test('lists the changed field', async () => {
    await saveStaleTitle();

    expect(screen.getByText('Contains: Peanuts')).toBeOnTheScreen();
  });

  test('saves the typed title together with the newer tag', async () => {
    const { user, saveButton, requests } = await saveStaleTitle();

    await user.press(saveButton);

    await waitFor(() =>
      expect(requests[1]?.body).toMatchObject({
        version: 'version-2',
        title: 'Satay bowl',
        exclusionTags: ['peanut'],
      }),
    );
  });
});
