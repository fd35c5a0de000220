import { expect, test } from 'vitest';
import { calculateRecipeFiber, createFiberKey } from './recipeFiber.js';
import type { RecipeIngredient } from './recipeIngredients.js';

function createIngredient(name: string, quantity: number, carbsPerGram: number): RecipeIngredient {
  const macrosPerUnit = { proteinG: 0, carbsG: carbsPerGram, fatG: 0 };
  return { name, quantity, unit: 'g', aisle: 'other', macrosPerUnit };
}

const oats = createIngredient('Oats', 50, 0.6);
const fiberTable = new Map([[createFiberKey({ name: 'oats', unit: 'g' }), 0.1]]);

test('scales the fiber of the ingredients to the servings', () => {
  expect(calculateRecipeFiber([oats], 1.5, fiberTable)).toBe(7.5);
});

test('ignores an unlisted ingredient with negligible carbs', () => {
  expect(calculateRecipeFiber([oats, createIngredient('ghee', 10, 0)], 1, fiberTable)).toBe(5);
});

test('returns null when an unlisted ingredient has carbs', () => {
  expect(calculateRecipeFiber([oats, createIngredient('granola', 30, 0.6)], 1, fiberTable)).toBeNull();
});

test('returns null for a listed ingredient in another unit', () => {
  expect(calculateRecipeFiber([{ ...oats, unit: 'cup' }], 1, fiberTable)).toBeNull();
});
