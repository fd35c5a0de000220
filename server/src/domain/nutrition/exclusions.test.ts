import { describe, expect, test } from 'vitest';
import { getIngredientTable } from '../../db/nutritionData.js';
import { isRecipeAllowed } from './exclusions.js';

const NO_RESTRICTIONS = { exclusions: [], dislikedIngredients: [], lifeStage: null };

function createRecipe(name, overrides = {}) {
  return {
    title: 'Lunch',
    ingredients: [{ name, exclusionTags: [] }],
    steps: [],
    exclusionTags: [],
    ...overrides,
  };
}

describe('with an excluded tag', () => {
  const restrictions = { ...NO_RESTRICTIONS, exclusions: ['dairy'] };

  test('rejects a recipe that has the tag', () => {
    expect(isRecipeAllowed(createRecipe('spread', { exclusionTags: ['dairy'] }), restrictions)).toBe(false);
  });

  test('rejects an untagged ingredient whose name suggests the tag', () => {
    const recipe = createRecipe('', { ingredients: [{ name: 'Butter, salted' }] });
    expect(isRecipeAllowed(recipe, restrictions)).toBe(false);
  });

  test("prefers an ingredient's exclusionTags to its name", () => {
    expect(isRecipeAllowed(createRecipe('margarine'), restrictions)).toBe(true);
  });
});

describe('with a dislike', () => {
  const isAllowed = (dislike, recipe) =>
    isRecipeAllowed(recipe, { ...NO_RESTRICTIONS, dislikedIngredients: [dislike] });

  test.each([
    [' Mushroom ', 'mushrooms'],
    ['tomato', 'cherry tomatoes'],
    ['olive oil', 'olive oil'],
    ['jalapeño', 'Jalapenos'],
    ['black beans', 'Beans, black, mature seeds, raw'],
    ['za’atar', 'zaatar'],
    ['gooseneck barnacles', 'fresh gooseneck barnacle'],
    ['sprouts', 'Brussels sprouts'],
    // Families
    ['seafood', 'cod fillet'],
    ['seafood', 'peeled shrimp'],
    ['nuts', 'walnuts'],
    ['nuts', 'peanut butter'],
    ['lactose', 'nonfat Greek yogurt'],
    ['berries', 'cloudberries'],
    ['cheese', 'halloumi'],
    ['legumes', 'canned chickpeas'],
    ['poultry', 'lean ground turkey'],
    ['citrus', 'limes'],
    ['onions', 'scallions'],
    ['nightshades', 'bell peppers'],
    ['leafy greens', 'kale'],
    ['wheat', 'couscous'],
    ['whey', 'whey protein powder'],
    ['spicy food', 'sriracha'],
    // Synonyms
    ['prawns', 'peeled shrimp'],
    ['shrimp', 'king prawns'],
    ['courgettes', 'zucchini'],
    ['eggplant', 'aubergines'],
    ['coriander', 'cilantro'],
    ['spring onions', 'scallions'],
    ['yoghurt', 'nonfat Greek yogurt'],
    ['mince', 'extra-lean ground beef'],
    ['soya milk', 'soy milk'],
    // Lists and phrases
    ['mushrooms and olives', 'olives'],
    ['mushrooms/olives', 'mushrooms'],
    ['eggs milk tuna', 'low-fat milk'],
    ['no red meat', 'beef sirloin steak'],
    ["I really can't stand raw onion!", 'onions'],
    ['lactose intolerant', 'feta cheese'],
    ['gluten-free', 'whole-wheat pasta'],
    ["I'm vegetarian", 'salmon fillet'],
    ['smoked fish', 'smoked salmon'],
    ['fish except salmon', 'cod fillet'],
    ['I like salmon but not cod', 'cod fillet'],
    ['milk allergy', 'feta cheese'],
    ['vegan no soy', 'chicken breast'],
    ['vegetarian but I eat fish', 'chicken breast'],
    // Exceptions
    ['peanuts (other nuts are fine)', 'peanut butter'],
    ['smoked salmon (fresh salmon is ok)', 'smoked salmon'],
    ['anything but mushrooms', 'mushrooms'],
    ['not fussy apart from olives', 'olives'],
    ['I like all veg except spinach', 'spinach'],
    ['all fish but not tuna', 'canned tuna'],
    ['fish (except salmon) and olives', 'olives'],
    ['dairy except cheese and no milk', 'low-fat milk'],
    ['fish (even tuna is not ok)', 'canned tuna'],
    // Typos
    ['egg plant', 'aubergines'],
    ['peanutbutter', 'peanut butter'],
    ['mushroms', 'mushrooms'],
    ['brocolli', 'broccoli'],
    ['penut butter', 'peanut butter'],
    ['avacado', 'avocados'],
    ['zuchini', 'zucchini'],
    ['tomatos', 'crushed tomatoes'],
    ['sea food', 'canned tuna'],
  ])('"%s" excludes "%s"', (dislike, name) => {
    expect(isAllowed(dislike, createRecipe(name))).toBe(false);
  });

  test.each([
    ['peas', 'peanut butter'],
    ['olives', 'olive oil'],
    ['black beans', 'green beans'],
    ['?', 'eggs'],
    ['eggs', 'eggplant'],
    ['nuts', 'butternut squash'],
    ['nuts', 'nutmeg'],
    ['tree nuts', 'peanut butter'],
    ['butter', 'almond butter'],
    ['lactose', 'coconut milk'],
    ['almond milk', 'almonds'],
    ['feta cheese', 'cheddar cheese'],
    ['no red meat', 'lean ground turkey'],
    ['chicken thighs', 'chicken breast'],
    ['smoked fish', 'salmon fillet'],
    ['wheat', 'rice noodles'],
    ['gluten', 'gluten-free oats'],
    ['beets', 'beef sirloin steak'],
    ['fish except salmon', 'salmon fillet'],
    ['meat (chicken is fine)', 'chicken breast'],
    ['fish except salmon and tuna', 'canned tuna'],
    ['no fish but tuna is ok', 'canned tuna'],
    ['shellfish allergy (fish ok)', 'cod fillet'],
    ['peanuts (other nuts are fine)', 'walnuts'],
    ['nuts except coconut', 'coconut milk'],
    ['vegetarian but I eat fish', 'cod fillet'],
    ['vegan cheese', 'chicken breast'],
    ['I like all veg except spinach', 'kale'],
    ['green veg', 'potatoes'],
    ['egg plant', 'eggs'],
    ['cow', 'cod fillet'],
  ])('"%s" allows "%s"', (dislike, name) => {
    expect(isAllowed(dislike, createRecipe(name))).toBe(true);
  });

  test('excludes each ingredient of the ingredient table by its own name', async () => {
    const names = [...(await getIngredientTable()).values()].map(({ name }) => name);

    expect(names.filter((name) => isAllowed(name, createRecipe(name)))).toEqual([]);
  });

  test("excludes a family by an ingredient's tag", () => {
    const recipe = createRecipe('', { ingredients: [{ name: 'house sauce', exclusionTags: ['fish'] }] });
    expect(isAllowed('seafood', recipe)).toBe(false);
  });

  test("excludes a family by the recipe's own tag", () => {
    expect(isAllowed('nuts', createRecipe('millet', { exclusionTags: ['peanut'] }))).toBe(false);
  });

  test('excludes a dish by its title', () => {
    expect(isAllowed('soups', createRecipe('red lentils', { title: 'Red lentil soup' }))).toBe(false);
  });
});

describe('in pregnancy', () => {
  const isAllowed = (recipe) => isRecipeAllowed(recipe, { ...NO_RESTRICTIONS, lifeStage: 'pregnant' });

  test.each([
    'smoked salmon',
    'Fish, salmon, chinook, smoked',
    'Fish, mackerel, king, raw',
    'swordfish steak',
    'Cheese, blue',
    "goat's cheese",
    'Brie',
    'unpasteurised cheddar',
    'Beef, variety meats and by-products, liver, raw',
    'mushroom pâté',
    'Parma ham',
    'sliced turkey breast',
    'pheasant breast',
    'Alfalfa seeds, sprouted, raw',
    'beansprouts',
    'dry white wine',
  ])('rejects the ingredient "%s"', (name) => {
    expect(isAllowed(createRecipe(name))).toBe(false);
  });

  test.each([
    'Fish, salmon, Atlantic, wild, raw',
    'canned tuna',
    'smoked paprika',
    'feta cheese',
    'blueberries',
    'Brussels sprouts, raw',
    'Nuts, coconut milk, raw',
    'red wine vinegar',
    'Vinegar, red wine',
    'soy chorizo',
    'eggs',
  ])('allows the ingredient "%s"', (name) => {
    expect(isAllowed(createRecipe(name))).toBe(true);
  });

  test.each([
    { title: 'Steak tartare' },
    { title: 'Salmon sushi bowl' },
    { title: 'Jammy eggs' },
    { steps: ['Grill to medium-rare.'] },
    { steps: ['Poach the eggs for 3 minutes.'] },
    { steps: ['Sear the steak for 3 minutes a side.'] },
    { isUnsafeInPregnancy: true },
  ])('rejects a recipe with %o', (overrides) => {
    expect(isAllowed(createRecipe('millet', overrides))).toBe(false);
  });

  test('allows a steak that is cooked through', () => {
    expect(isAllowed(createRecipe('steak', { steps: ['Sear the steak until cooked through.'] }))).toBe(true);
  });
});
