import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFoodItem, createOwnFood } from '../../../../test/factories/ownFoods';
import { mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { createOwnFoodChoice } from '../addFood/foodChoices';
import { useFoodSelection } from '../addFood/foodSelection';
import { createDishSchema, createDishValues } from './dishForm';
import { createLabelTexts, labelSchema } from './labelForm';
import { OwnFoodScreen } from './OwnFoodScreen';

describe('label', () => {
  const BLANK_TEXTS = { ...createLabelTexts(undefined), name: 'Oat biscuits' };
  const parseLabel = (texts) => labelSchema.safeParse({ ...BLANK_TEXTS, ...texts });
  const PER_100_G = { basis: 'per100g', serving: '1 pot', servingGrams: '150', proteinG: '10' };

  test('reads the count and unit of a serving', () => {
    const { data } = parseLabel({ serving: '2 Biscuits', servingGrams: '25', carbsG: '16' });

    expect(data.items).toMatchObject([{ quantity: 2, unit: 'biscuit', grams: 25, carbsG: 16, fiberG: null }]);
  });

  test('offers one serving of a label per 100 g', () => {
    const { item } = createOwnFoodChoice(createOwnFood(parseLabel(PER_100_G).data));

    expect(item).toMatchObject({ quantity: 1, unit: 'pot', grams: 150, proteinG: 15 });
  });

  test('reopens a label per 100 g as it was typed', () => {
    expect(createLabelTexts(createOwnFood(parseLabel(PER_100_G).data))).toMatchObject(PER_100_G);
  });

  test('refuses more than 100 g of macros per 100 g', () => {
    const { error } = parseLabel({ basis: 'per100g', carbsG: '80', fatG: '40' });

    expect(error.issues).toMatchObject([
      { message: 'The macros add up to 120 g, more than the food weighs.' },
    ]);
  });

  test('saves the barcode that the screen was opened with, and selects the food', async () => {
    mockApi('get', '/members/:memberId/own-foods', []);
    const requests = mockApi('put', '/members/:memberId/own-foods/:id', ({ body, params }) => ({
      ...body,
      id: params.id,
    }));
    const { user } = await renderWithProviders(
      <OwnFoodScreen route={{ params: { barcode: '3017620422003' } }} />,
    );
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Spread');
    fireEvent.changeText(screen.getByLabelText('Fat'), '5');

    await user.press(screen.getByRole('button', { name: 'Save food' }));

    await waitFor(() => expect(requests).toMatchObject([{ body: { barcode: '3017620422003' } }]));
    expect(useFoodSelection.getState()).toMatchObject([{ item: { name: 'Spread' } }]);
  });
});

describe('recipe', () => {
  const RECIPE = createOwnFood({ kind: 'recipe', items: [createFoodItem(), createFoodItem()] });
  const parseRecipe = (fields) =>
    createDishSchema('recipe', 'metric').safeParse(createDishValues({ ...RECIPE, ...fields }, 'metric'));

  test.each([
    [
      { servingCount: 4, cookedGrams: 80 },
      { quantity: 1, unit: 'serving', grams: 20, proteinG: 3 },
    ],
    [{ cookedGrams: 200 }, { quantity: 100, unit: 'g', grams: 100, proteinG: 6 }],
  ])('divides the ingredients by the yield %j', (recipeYield, expectedItem) => {
    expect(createOwnFoodChoice({ ...RECIPE, ...recipeYield }).item).toMatchObject(expectedItem);
  });

  test.each([
    [{}, 'Enter servings or a weight.'],
    [{ cookedGrams: 2 }, 'The macros add up to 24 g, more than the food weighs.'],
    [{ servingCount: 2, items: [] }, 'Add at least one food.'],
  ])('refuses %j', (fields, expectedMessage) => {
    expect(parseRecipe(fields).error.issues).toMatchObject([{ message: expectedMessage }]);
  });
});
