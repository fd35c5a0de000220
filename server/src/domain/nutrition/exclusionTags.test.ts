import { describe, expect, test } from 'vitest';
import { getIngredientTable, readUsdaFoods } from '../../db/nutritionData.js';
import { expandExclusionTags, suggestExclusionTags } from './exclusionTags.js';

describe('expandExclusionTags', () => {
  test('adds meat and animal products to pork', () => {
    expect(expandExclusionTags(['pork'])).toEqual(['pork', 'meat', 'animal_products']);
  });

  test('adds nothing to a plant allergen', () => {
    expect(expandExclusionTags(['soy'])).toEqual(['soy']);
  });
});

describe('suggestExclusionTags', async () => {
  const usdaFoods = await readUsdaFoods();

  test.each([
    ['Butter, salted', ['dairy']],
    ['Nuts, pecans', ['tree_nut']],
    ['Peanut butter, smooth style, with salt', ['peanut']],
    ['Squash, winter, butternut, raw', []],
    ['Squash, winter, spaghetti, raw', []],
    ['Nuts, coconut milk, raw (liquid expressed from grated meat and water)', []],
    ['Eggplant, raw', []],
    ['Spices, nutmeg, ground', []],
    ['Buckwheat flour, whole-groat', []],
    ['Beans, kidney, red, mature seeds, raw', []],
    ['Mushrooms, oyster, raw', []],
    ['Waterchestnuts, chinese, (matai), raw', []],
    ['Leavening agents, cream of tartar', []],
    ['Cheese, goat, soft type', ['dairy']],
    ['Egg, duck, whole, fresh, raw', ['egg']],
    ['Salad dressing, mayonnaise, regular', ['egg']],
    ['Sauce, worcestershire', ['fish']],
    ['Mollusks, squid, mixed species, raw', ['shellfish']],
    ['Soy sauce made from soy and wheat (shoyu)', ['gluten', 'soy']],
    ['Pasta, gluten-free, corn, dry', []],
    ['Bacon, meatless', ['gluten', 'soy']],
    ["Candies, REESE'S PIECES Candy", ['peanut']],
    ['Egg rolls, vegetable, frozen, prepared', ['egg', 'gluten']],
    ['Honey', ['animal_products']],
  ])('tags the USDA food "%s" as %j', (description, expectedTags) => {
    const { foodGroup } = usdaFoods.find((food) => food.description === description);

    expect(suggestExclusionTags(description, foodGroup)).toEqual(expandExclusionTags(expectedTags));
  });

  test.each([
    ['rice with milk', ['dairy']],
    ['oat milk', []],
    ['lactose-free milk', ['dairy']],
    ['vegan mayo', []],
    ['butter beans', []],
    ['green beans with butter', ['dairy']],
    ['chopped nuts', ['peanut', 'tree_nut']],
    ['frozen seafood mix', ['fish', 'shellfish']],
    ['salmon steak', ['fish']],
    ['turkey bacon', ['meat']],
    ['king prawns', ['shellfish']],
    ['basil pesto', ['dairy', 'tree_nut']],
  ])('tags the typed name "%s" as %j', (name, expectedTags) => {
    expect(suggestExclusionTags(name)).toEqual(expandExclusionTags(expectedTags));
  });

  test('adds no tag that the ingredient table lacks', async () => {
    const overtaggedNames = [...(await getIngredientTable()).values()]
      .filter(({ name, exclusionTags }) =>
        suggestExclusionTags(name).some((tag) => !exclusionTags.includes(tag)),
      )
      .map(({ name }) => name);

    expect(overtaggedNames).toEqual([]);
  });
});
