import { formatGroceryAmount, formatPortionAmount, formatRecipeAmount } from './ingredientAmounts';

describe('formatGroceryAmount', () => {
  test.each([
    [6, 'piece', 'metric', '6'],
    [7.5, 'piece', 'metric', '8'],
    [0.25, 'piece', 'metric', '1'],
    [2.5, 'clove', 'metric', '3 cloves'],
    [212.5, 'g', 'metric', '220 g'],
    [980, 'g', 'metric', '1 kg'],
    [1120, 'g', 'metric', '1.2 kg'],
    [1250, 'ml', 'metric', '1.3 L'],
    [7, 'tsp', 'metric', '3 tbsp'],
    [3, 'g', 'imperial', '1 oz'],
    [453.59237, 'g', 'imperial', '1 lb'],
    [620, 'g', 'imperial', '1½ lb'],
    [250, 'ml', 'imperial', '9 fl oz'],
  ])('shows %d %s in %s units as "%s"', (quantity, unit, units, expectedText) => {
    expect(formatGroceryAmount({ quantity, unit }, units)).toBe(expectedText);
  });
});

describe('formatPortionAmount', () => {
  test.each([
    [2, 'piece', 'eggs', 1.25, '2'],
    [1, 'piece', 'Egg, whole, hard-boiled', 2.75, '3'],
    [1, 'piece', 'eggs', 0.5, '1'],
    [0.5, 'piece', 'eggplant', 1.5, '¾'],
    [1, 'slice', 'bread', 2.25, '2 slices'],
    [90, 'ml', 'egg whites', 1.25, '113 ml'],
  ])('shows %d %s of %s for %d servings as "%s"', (quantity, unit, name, servings, expectedText) => {
    expect(formatPortionAmount({ name, quantity, unit }, servings, 'metric')).toBe(expectedText);
  });
});

describe('formatRecipeAmount', () => {
  test.each([
    [212.5, 'g', 'metric', '213 g'],
    [170, 'g', 'imperial', '6 oz'],
    [4, 'g', 'imperial', '4 g'],
    [1.5, 'tsp', 'metric', '1½ tsp'],
    [0.1, 'piece', 'metric', '¼'],
    [1, 'slice', 'metric', '1 slice'],
  ])('shows %d %s in %s units as "%s"', (quantity, unit, units, expectedText) => {
    expect(formatRecipeAmount({ quantity, unit }, units)).toBe(expectedText);
  });
});
