import { beforeEach, describe, expect, test } from 'vitest';
import { recipes } from '../../src/db/schema/nutrition.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget } from './fixtures.js';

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
      plan.createRecipe({ servingMacros: { proteinG: 0, carbsG: kcal / 4, fatG: 0 } }),
    swapToRecipe: (recipe) => plan.member.api.put(mealPath).send({ recipeId: recipe.id, servings: 1 }),
    listOptions: async () => (await plan.member.api.get(`${mealPath}/swap-options`)).body,
  };
}

describe('swapMeal', () => {
  test.each([450, 550])('accepts %i kcal in a slot planned at 500', async (kcal) => {
    const plan = await createPlannedLunch();
    const recipe = await plan.createRecipeOfKcal(kcal);

    await plan.swapToRecipe(recipe);

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: recipe.id }]);
  });

  test.each([449, 551])('refuses %i kcal in a slot planned at 500', async (kcal) => {
    const plan = await createPlannedLunch();

    expect((await plan.swapToRecipe(await plan.createRecipeOfKcal(kcal))).body.code).toBe(
      'meal_swap_invalid',
    );
  });

  test('keeps the range of the planned calories after a swap', async () => {
    const plan = await createPlannedLunch();

    await plan.swapToRecipe(await plan.createRecipeOfKcal(550));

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

    expect((await plan.swapToRecipe(await plan.createRecipe(overrides))).body.code).toBe('meal_swap_invalid');
  });

  test('refuses to swap an eaten meal', async () => {
    const plan = await createPlannedLunch();
    await plan.markEaten(plan.lunch);

    expect((await plan.swapToRecipe(await plan.createRecipe())).body.code).toBe('meal_already_eaten');
  });

  test('undoes a swap away from an archived recipe, also after a repeated swap request', async () => {
    const plan = await createPlannedLunch();
    const recipe = await plan.createRecipe();
    await plan.coach.api.patch(`/recipes/${plan.lunch.id}`).send({ isArchived: true });
    await plan.swapToRecipe(recipe);
    await plan.swapToRecipe(recipe);

    expect((await plan.swapToRecipe(plan.lunch)).body).toMatchObject({
      recipeId: plan.lunch.id,
      servings: 1,
    });
  });

  test('refuses to undo a swap once the previous recipe is excluded', async () => {
    const plan = await createPlannedLunch();
    await plan.swapToRecipe(await plan.createRecipe());
    await plan.updateIntake({ exclusions: ['dairy'] });

    expect((await plan.swapToRecipe(plan.lunch)).body.code).toBe('meal_swap_invalid');
  });

  test('offers no archived recipe', async () => {
    const plan = await createPlannedLunch();
    const recipe = await plan.createRecipe();

    await plan.coach.api.patch(`/recipes/${recipe.id}`).send({ isArchived: true });

    expect((await plan.listOptions()).options).toEqual([]);
  });
});
