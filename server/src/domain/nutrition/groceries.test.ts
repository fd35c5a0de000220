import { describe, expect, test } from 'vitest';
import { applyPurchase, sumGroceries } from './groceries.js';

const createMeal = (name, quantity, servings = 1, unit = 'piece') => ({
  servings,
  ingredients: [{ name, quantity, unit, aisle: 'dairy_eggs' }],
});

describe('sumGroceries', () => {
  const threeDaysOfEggs = [createMeal('eggs', 2), createMeal('eggs', 2), createMeal('eggs', 2)];

  test('sums an ingredient over the meals', () => {
    expect(sumGroceries(threeDaysOfEggs)).toEqual([
      { name: 'eggs', quantity: 6, unit: 'piece', aisle: 'dairy_eggs' },
    ]);
  });

  test('multiplies a quantity by servings', () => {
    expect(sumGroceries([...threeDaysOfEggs, createMeal('eggs', 1, 1.5)])).toMatchObject([
      { name: 'eggs', quantity: 7.5 },
    ]);
  });

  test('ignores case and outer spaces in a name', () => {
    expect(sumGroceries([...threeDaysOfEggs, createMeal('Eggs ', 1)])).toMatchObject([
      { name: 'eggs', quantity: 7 },
    ]);
  });

  test.each([
    ['kohlrabi bulb', 'kohlrabi bulbs'],
    ['tomato', 'tomatoes'],
    ['bay leaf', 'bay leaves'],
    ['red chili', 'Red chilies'],
  ])('sums "%s" and "%s" in one row', (singular, plural) => {
    expect(sumGroceries([createMeal(singular, 1), createMeal(plural, 2)])).toMatchObject([
      { name: plural, quantity: 3 },
    ]);
  });

  test('covers the 2 whole eggs that each of 7 portions of 1.75 shows', () => {
    expect(sumGroceries(Array(7).fill(createMeal('eggs', 1, 1.75)))[0].quantity).toBe(14);
  });

  test('lists different units in separate rows', () => {
    expect(sumGroceries([createMeal('eggs', 2), createMeal('eggs', 100, 1, 'g')])).toMatchObject([
      { quantity: 2, unit: 'piece' },
      { quantity: 100, unit: 'g' },
    ]);
  });

  test('leaves no floating-point error in a sum', () => {
    expect(sumGroceries([createMeal('limes', 0.1), createMeal('limes', 0.2)])[0].quantity).toBe(0.3);
  });
});

describe('applyPurchase', () => {
  test('unchecks an item whose purchase is consumed before listRange', () => {
    const amount = { name: 'eggs', quantity: 6, unit: 'piece', aisle: 'dairy_eggs' };
    const purchase = { quantity: 4, range: { from: '2027-01-11', to: '2027-01-17' } };
    const meals = [{ ...createMeal('eggs', 4), date: '2027-01-12' }];

    expect(applyPurchase(amount, { from: '2027-01-17', to: '2027-01-23' }, purchase, meals)).toEqual({
      isChecked: false,
      missingQuantity: 0,
    });
  });
});
