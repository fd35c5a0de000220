import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRecipe } from '../../../../test/factories/nutrition';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { createRecordWithLostResponse } from '../../../../test/versionedRecord';
import { EGGS, renderEditor } from '../../../../test/screens/recipeEditor';

test('names each missing part of a new recipe', async () => {
  const { user, saveButton } = await renderEditor(undefined);

  await user.press(saveButton);

  expect(await screen.findByText('Give the recipe a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one meal.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
});

test('keeps unsaved edits when the recipe is archived', async () => {
  mockApi('patch', '/recipes/:recipeId', createRecipe({ isArchived: true }));
  const { user } = await renderEditor(createRecipe());
  fireEvent.changeText(screen.getByLabelText('Title'), 'Satay bowl');
  await user.press(screen.getByRole('button', { name: 'Archive recipe' }));

  await user.press(await screen.findByRole('button', { name: 'Archive' }));

  expect(await screen.findByText('Recipe archived. Your edits are still here to save.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Satay bowl');
});

test('shows a taken title beside its field', async () => {
  mockApi('put', '/recipes/:recipeId', createProblemResponse(409, 'recipe_title_taken'));
  const { user, saveButton } = await renderEditor(createRecipe());

  await user.press(saveButton);

  expect(await screen.findByText(/Another recipe already has this title/)).toBeOnTheScreen();
});

test('a correction after a lost response replaces the first attempt', async () => {
  const { user, saveButton } = await renderEditor(createRecipe());
  const record = createRecordWithLostResponse(createRecipe());
  mockApi('put', '/recipes/:recipeId', record.save);
  mockApi('get', '/recipes/:recipeId', record.getStored);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Satya bowl');
  await user.press(saveButton);
  await screen.findByText("You're offline.");

  fireEvent.changeText(screen.getByLabelText('Title'), 'Satay bowl');
  await user.press(saveButton);

  await screen.findByText('Recipe saved');
  expect(record.getStored().title).toBe('Satay bowl');
});

describe('after an edit conflict', () => {
  async function saveStaleTitle({ tagLabel } = {}) {
    const latest = createRecipe({
      version: 'version-2',
      exclusionTags: ['peanut', 'meat', 'animal_products'],
    });
    const requests = mockApi('put', '/recipes/:recipeId', ({ body }) =>
      body.version === latest.version ? latest : createProblemResponse(409, 'edit_conflict'),
    );
    const { user, saveButton } = await renderEditor(createRecipe());
    mockApi('get', '/recipes/:recipeId', latest);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Satay bowl');
    if (tagLabel) await user.press(screen.getByRole('checkbox', { name: tagLabel }));
    await user.press(saveButton);
    await screen.findByText('This changed while you were editing');
    return { user, saveButton, requests };
  }

  test('lists the changed field', async () => {
    await saveStaleTitle();

    expect(screen.getByText('Contains: Peanuts, Meat')).toBeOnTheScreen();
  });

  test("keeps the other coach's tag when both changed the tags", async () => {
    const { user, saveButton, requests } = await saveStaleTitle({ tagLabel: 'Soy' });

    await user.press(saveButton);

    await waitFor(() => expect(requests[1]?.body.exclusionTags).toEqual(['peanut', 'soy']));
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

describe('a recipe that makes several servings', () => {
  const recipe = createRecipe({ yieldServings: 3, ingredients: [{ ...EGGS, quantity: 1.333333 }] });

  async function saveAndReadBody(user, saveButton) {
    let savedBody;
    mockApi('put', '/recipes/:recipeId', ({ body }) => {
      savedBody = body;
      return recipe;
    });
    await user.press(saveButton);
    await waitFor(() => expect(savedBody).toBeDefined());
    return savedBody;
  }

  test('shows the amounts of the whole recipe, and the macros of a serving', async () => {
    await renderEditor(recipe);

    expect(screen.getByText('4 · 276 kcal · Eggs')).toBeOnTheScreen();
    expect(screen.getByText('92 kcal')).toBeOnTheScreen();
  });

  test('saves unchanged quantities as they were', async () => {
    const { user, saveButton } = await renderEditor(recipe);

    expect((await saveAndReadBody(user, saveButton)).ingredients).toEqual(recipe.ingredients);
  });

  test('divides the same amounts by a new yield', async () => {
    const { user, saveButton } = await renderEditor(recipe);

    await user.press(screen.getByRole('button', { name: 'Increase servings' }));

    expect(await saveAndReadBody(user, saveButton)).toMatchObject({
      yieldServings: 4,
      ingredients: [{ quantity: 1 }],
    });
  });

  test('saves how long leftovers keep', async () => {
    const { user, saveButton } = await renderEditor(recipe);

    await user.press(screen.getByRole('button', { name: 'Increase days that leftovers keep' }));

    expect((await saveAndReadBody(user, saveButton)).keepsDays).toBe(1);
  });
});
