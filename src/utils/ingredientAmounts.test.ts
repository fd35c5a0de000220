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
  test('converts the teaspoons of a batch to tablespoons', () => {
    expect(formatPortionAmount({ name: 'cumin', quantity: 1, unit: 'tsp' }, 9, 'metric')).toBe('3 tbsp');
  });

  test('rounds the weight of a batch to the nearest 5 g', () => {
    expect(formatPortionAmount({ name: 'turkey', quantity: 135, unit: 'g' }, 9.25, 'metric')).toBe('1,250 g');
  });

  test('rounds a tie down to the nearest half slice', () => {
    expect(formatPortionAmount({ name: 'bread', quantity: 1, unit: 'slice' }, 2.25, 'metric')).toBe(
      '2 slices',
    );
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
