import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRecipe } from '../../../../test/factories/nutrition';
import { mockApi } from '../../../../test/mockApi';
import { EGGS, renderEditor } from '../../../../test/screens/recipeEditor';

const SALT = {
  name: 'salt',
  quantity: 1,
  unit: 'tsp',
  aisle: 'spices',
  macrosPerUnit: null,
  exclusionTags: [],
};
const BUTTER = {
  ndbNumber: '01001',
  description: 'Butter, salted',
  proteinG: 1,
  carbsG: 0,
  fatG: 81,
  hasAlcohol: false,
  portionDescription: null,
  portionGrams: null,
};

async function pressDone(user) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Done' })).toBeEnabled());
  await user.press(screen.getByRole('button', { name: 'Done' }));
}

async function addIngredient(user, searchText, resultText) {
  mockApi('get', '/ingredients', []);
  mockApi('get', '/foods', [BUTTER]);
  await user.press(screen.getByRole('button', { name: 'Add ingredient' }));
  fireEvent.changeText(await screen.findByLabelText('Search ingredients'), searchText);
  await user.press(await screen.findByText(resultText));
  fireEvent.changeText(await screen.findByLabelText('Amount for one serving'), '10');
}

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
  expect(screen.getByText('2 · 138 kcal · Eggs')).toBeOnTheScreen();
});

describe("an ingredient's tags", () => {
  test('are preselected for a USDA food', async () => {
    mockApi('get', '/ingredient-tags', ({ query }) => (query.ndbNumber === '01001' ? ['dairy'] : []));
    const { user } = await renderEditor(undefined);
    await addIngredient(user, 'butter', 'Butter, salted');

    await pressDone(user);

    expect(await screen.findByText('10 g · 73 kcal · Dairy')).toBeOnTheScreen();
  });

  test('need an answer when none is suggested', async () => {
    mockApi('get', '/ingredient-tags', []);
    const { user } = await renderEditor(undefined);
    await addIngredient(user, 'house dressing', /as typed/);

    await pressDone(user);

    expect(await screen.findByText('Choose what it contains, or None of these.')).toBeOnTheScreen();
  });

  test('gain the suggestion for a new name', async () => {
    mockApi('get', '/ingredient-tags', ['tree_nut']);
    const { user } = await renderEditor(createRecipe({ ingredients: [SALT], exclusionTags: [] }));
    await user.press(screen.getByRole('button', { name: /^Salt/ }));
    fireEvent.changeText(await screen.findByLabelText('Name on the grocery list'), 'salted pecans');

    await pressDone(user);

    expect(await screen.findByText('1 tsp · no macros · Tree nuts')).toBeOnTheScreen();
  });

  test('must be answered before an older recipe is saved', async () => {
    const { user, saveButton } = await renderEditor(
      createRecipe({ ingredients: [{ ...SALT, exclusionTags: undefined }] }),
    );

    await user.press(saveButton);

    expect(await screen.findByText('Tap “salt” and say what it contains.')).toBeOnTheScreen();
  });

  test('are removed from the recipe with the ingredient', async () => {
    const feta = { ...SALT, name: 'feta cheese', exclusionTags: ['dairy'] };
    const recipe = createRecipe({
      ingredients: [{ ...EGGS, quantity: 1 }, feta],
      exclusionTags: ['dairy', 'egg', 'sesame'],
    });
    const requests = mockApi('put', '/recipes/:recipeId', recipe);
    const { user, saveButton } = await renderEditor(recipe);
    await user.press(screen.getByRole('button', { name: 'Remove feta cheese' }));

    await user.press(saveButton);

    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject({ ingredients: [{ name: 'eggs' }], exclusionTags: ['sesame'] }),
    );
  });
});

describe('the macros', () => {
  const recipe = createRecipe({ ingredients: [{ ...EGGS, quantity: 3 }, SALT] });

  test('follow an edited amount beside an ingredient without data', async () => {
    const { user } = await renderEditor(recipe);
    await user.press(screen.getByRole('button', { name: /^Eggs/ }));
    fireEvent.changeText(await screen.findByLabelText('Amount for one serving'), '1');

    await pressDone(user);

    expect(await screen.findByText('69 kcal')).toBeOnTheScreen();
  });

  test("include an ingredient's own values", async () => {
    const { user } = await renderEditor(recipe);
    await user.press(screen.getByRole('button', { name: /^Salt/ }));
    fireEvent.changeText(await screen.findByLabelText('Carbs'), '2,5');

    await pressDone(user);

    expect(await screen.findByText('217 kcal')).toBeOnTheScreen();
  });

  test("refuse own values above the ingredient's weight", async () => {
    const { user } = await renderEditor(createRecipe({ ingredients: [{ ...SALT, unit: 'g', quantity: 5 }] }));
    await user.press(screen.getByRole('button', { name: /^Salt/ }));
    fireEvent.changeText(await screen.findByLabelText('Carbs'), '50');

    await pressDone(user);

    expect(await screen.findByText("50 g of macros can't fit in 5 g.")).toBeOnTheScreen();
  });
});

test('asks before closing an ingredient whose amount was edited', async () => {
  const { user } = await renderEditor(createRecipe({ ingredients: [{ ...EGGS, quantity: 1 }] }));
  await user.press(screen.getByRole('button', { name: /^Eggs/ }));
  fireEvent.changeText(await screen.findByLabelText('Amount for one serving'), '2');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a pasted list', () => {
  async function pasteList(rows) {
    mockApi('post', '/ingredient-lists', { yieldServings: 2, rows });
    const editor = await renderEditor(undefined);
    await editor.user.press(screen.getByRole('button', { name: 'Paste a list' }));
    fireEvent.changeText(await screen.findByLabelText('Ingredient list'), 'pasted text');
    await editor.user.press(screen.getByRole('button', { name: 'Add to recipe' }));
    await screen.findByText('2 servings');
    return editor;
  }

  test('fills a row that names its line', async () => {
    await pasteList([{ text: '2 large eggs', name: 'eggs', food: EGGS, quantity: 2 }]);

    expect(screen.getByText(/2 · 138 kcal · Eggs\s+From “2 large eggs”/)).toBeOnTheScreen();
  });

  test('keeps an unread line, which blocks the save', async () => {
    const { user, saveButton } = await pasteList([
      { text: 'a bit of magic', name: 'magic', food: null, quantity: null },
    ]);

    await user.press(saveButton);

    expect(await screen.findByText('Finish or remove each marked line.')).toBeOnTheScreen();
    expect(screen.getByText('a bit of magic')).toBeOnTheScreen();
  });

  test('turns an unread line into a row once it has an amount', async () => {
    const { user } = await pasteList([{ text: 'some eggs', name: 'eggs', food: EGGS, quantity: null }]);
    await user.press(screen.getByText('Tap to set the amount'));
    fireEvent.changeText(await screen.findByLabelText('Amount for 2 servings'), '2');

    await pressDone(user);

    expect(await screen.findByText('2 · 138 kcal · Eggs')).toBeOnTheScreen();
    expect(screen.queryByText('Tap to set the amount')).toBeNull();
  });
});
