import { beforeEach, describe, expect, test } from 'vitest';
import { recipes } from '../../src/db/schema/nutrition.js';
import { TODAY } from '../support/fakeClock.js';
import { saveIntake } from '../support/intakes.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget, createIngredient, createRecipeInput, TOMORROW } from './fixtures.js';

const server = await startTestServer();
beforeEach(() => server.db.update(recipes).set({ isArchived: true }));

/** A 500 kcal lunch with dairy, published for today. */
async function createPlannedLunch(memberOptions = {}) {
  const plan = await createMemberWithTarget(server, memberOptions);
  const lunch = await plan.createRecipe({ exclusionTags: ['dairy'] });
  await plan.publishMeal(lunch);
  const mealPath = `${plan.path}/meals/${TODAY}/lunch`;
  return {
    ...plan,
    lunch,
    createRecipeOfKcal: (kcal) =>
      plan.createRecipe({ typedMacros: { proteinG: 0, carbsG: kcal / 4, fatG: 0 } }),
    swapTo: (recipe) => plan.member.api.put(mealPath).send({ recipeId: recipe.id, servings: 1 }),
    listOptions: async () => (await plan.member.api.get(`${mealPath}/swap-options`)).body,
    updateIntake: (answers) => saveIntake(plan.member, answers),
  };
}

describe('swapMeal', () => {
  test.each([450, 550])('accepts %i kcal in a slot planned at 500', async (kcal) => {
    const plan = await createPlannedLunch();
    const recipe = await plan.createRecipeOfKcal(kcal);

    await plan.swapTo(recipe);

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: recipe.id }]);
  });

  test.each([449, 551])('refuses %i kcal in a slot planned at 500', async (kcal) => {
    const plan = await createPlannedLunch();

    expect((await plan.swapTo(await plan.createRecipeOfKcal(kcal))).body.code).toBe('meal_swap_invalid');
  });

  test('keeps the range of the planned calories after a swap', async () => {
    const plan = await createPlannedLunch();

    await plan.swapTo(await plan.createRecipeOfKcal(550));

    expect(await plan.listOptions()).toMatchObject({
      minKcal: 450,
      maxKcal: 550,
      options: [{ recipeId: plan.lunch.id }],
    });
  });

  test.each([
    ['an excluded recipe', { exclusionTags: ['soy'] }],
    ['a recipe for another slot', { slots: ['dinner'] }],
  ])('refuses %s', async (_description, overrides) => {
    const plan = await createPlannedLunch({ intake: { exclusions: ['soy'] } });

    expect((await plan.swapTo(await plan.createRecipe(overrides))).body.code).toBe('meal_swap_invalid');
  });

  test('refuses to swap an eaten meal', async () => {
    const plan = await createPlannedLunch();
    await plan.markEaten(plan.lunch);

    expect((await plan.swapTo(await plan.createRecipe())).body.code).toBe('meal_already_eaten');
  });

  test('offers no archived recipe', async () => {
    const plan = await createPlannedLunch();
    const recipe = await plan.createRecipe();

    await plan.coach.api.patch(`/recipes/${recipe.id}`).send({ isArchived: true });

    expect((await plan.listOptions()).options).toEqual([]);
  });
});

describe('a new exclusion', () => {
  test('replaces a meal ahead with an allowed one', async () => {
    const plan = await createPlannedLunch();
    const replacement = await plan.createRecipe();

    await plan.updateIntake({ exclusions: ['dairy'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: replacement.id, isFlagged: false }]);
  });

  test('flags a meal that nothing can replace', async () => {
    const plan = await createPlannedLunch();

    await plan.updateIntake({ dislikedIngredients: ['Millet'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.lunch.id, isFlagged: true }]);
  });

  test('clears the flag once it is lifted', async () => {
    const plan = await createPlannedLunch();
    await plan.updateIntake({ exclusions: ['dairy'] });

    await plan.updateIntake({ exclusions: [] });

    expect((await plan.getDay()).meals).toMatchObject([{ isFlagged: false }]);
  });

  test('leaves an eaten meal as it is', async () => {
    const plan = await createPlannedLunch();
    await plan.createRecipe();
    await plan.markEaten(plan.lunch);

    await plan.updateIntake({ exclusions: ['dairy'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.lunch.id, isFlagged: false }]);
  });

  test('leaves an earlier day as it is', async () => {
    const plan = await createPlannedLunch();
    await plan.createRecipe();
    server.clock.setTime(`${TOMORROW}T12:00:00Z`);

    await plan.updateIntake({ exclusions: ['dairy'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.lunch.id, isFlagged: false }]);
  });
});

test('a recipe edit that adds her allergen replaces the meal', async () => {
  const plan = await createPlannedLunch({ intake: { exclusions: ['peanut'] } });
  const replacement = await plan.createRecipe();

  await plan.coach.api
    .put(`/recipes/${plan.lunch.id}`)
    .send(
      createRecipeInput({ version: plan.lunch.version, ingredients: [createIngredient('Peanut butter')] }),
    );

  expect((await plan.getDay()).meals).toMatchObject([{ recipeId: replacement.id }]);
});
