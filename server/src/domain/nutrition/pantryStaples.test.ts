import { expect, test } from 'vitest';
import { isPantryStaple } from './pantryStaples.js';

test.each([
  ['cumin', 'spices', true],
  ['Olive Oil', 'pantry', true],
  ['gluten-free tamari', 'pantry', true],
  ['salt', 'other', true],
  ['almonds', 'pantry', false],
  ['chickpea flour', 'pantry', false],
  ['tuna in olive oil', 'canned', false],
])('isPantryStaple of %s in the aisle %s is %s', (name, aisle, expectedResult) => {
  expect(isPantryStaple({ name, aisle })).toBe(expectedResult);
});
