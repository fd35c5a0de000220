import { describe, expect, test } from 'vitest';
import { expandExclusionTags, isRecipeAllowed } from './exclusions.js';

const createRecipe = (name, exclusionTags = []) => ({ ingredients: [{ name }], exclusionTags });

describe('expandExclusionTags', () => {
  test('adds meat and animal products to pork', () => {
    expect(expandExclusionTags(['pork'])).toEqual(['pork', 'meat', 'animal_products']);
  });

  test('adds nothing to a plant allergen', () => {
    expect(expandExclusionTags(['soy'])).toEqual(['soy']);
  });
});

describe('isRecipeAllowed', () => {
  test('rejects a recipe with an excluded tag', () => {
    const recipe = createRecipe('feta cheese', ['dairy']);
    expect(isRecipeAllowed(recipe, { exclusions: ['dairy'], dislikedIngredients: [] })).toBe(false);
  });

  test.each([
    [' Mushroom ', 'mushrooms'],
    ['tomato', 'cherry tomatoes'],
    ['berries', 'blueberries'],
    ['cheese', 'feta cheese'],
    ['olive oil', 'olive oil'],
    ['jalapeño', 'Jalapenos'],
  ])('rejects a recipe when the dislike "%s" names its ingredient "%s"', (dislike, name) => {
    expect(isRecipeAllowed(createRecipe(name), { exclusions: [], dislikedIngredients: [dislike] })).toBe(
      false,
    );
  });

  test.each([
    ['peas', 'peanut butter'],
    ['olives', 'olive oil'],
    ['black beans', 'green beans'],
    ['?', 'eggs'],
  ])('allows a recipe when the dislike "%s" differs from its ingredient "%s"', (dislike, name) => {
    expect(isRecipeAllowed(createRecipe(name), { exclusions: [], dislikedIngredients: [dislike] })).toBe(
      true,
    );
  });

  test('rejects a recipe when a dislike names one of its tags', () => {
    const recipe = createRecipe('cod fillet', ['fish']);
    expect(isRecipeAllowed(recipe, { exclusions: [], dislikedIngredients: ['fish'] })).toBe(false);
  });
});
