import { beforeEach, describe, expect, test } from 'vitest';
import { recipes } from '../../src/db/schema/nutrition.js';
import { calculateKcal } from '../../src/domain/nutrition/macros.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createIngredient, createMemberWithTarget, TOMORROW } from './fixtures.js';

const server = await startTestServer();
beforeEach(() => server.db.update(recipes).set({ isArchived: true }));

const createRecipeFields = (kcal) => ({
  ingredients: [createIngredient('millet', kcal / 4)],
  servingMacros: { proteinG: 0, carbsG: kcal / 4, fatG: 0 },
});

/** A 388 kcal recipe, published as lunch for today and tomorrow. */
async function createPlan(servings = 1.25) {
  const plan = await createMemberWithTarget(server);
  const lunch = await plan.createRecipe(createRecipeFields(388));
  for (const date of [TODAY, TOMORROW]) await plan.draftMeal(lunch, { date, servings });
  await plan.publishWeek();
  await server.runJobs();
  const getLunch = async (date) => (await plan.getDay(date)).meals[0];
  return {
    ...plan,
    lunch,
    getLunch,
    getLunchKcal: async (date) => calculateKcal(await getLunch(date)),
    swapToRecipe: ({ recipeId, servings }) =>
      plan.member.api.put(`${plan.path}/meals/${TOMORROW}/lunch`).send({ recipeId, servings }),
    async raiseRecipeTo648Kcal() {
      await plan.editRecipe(lunch, createRecipeFields(648));
      await server.runJobs();
    },
  };
}

describe('editing a published recipe from 388 to 648 kcal', () => {
  test("leaves a past day's unticked meal unchanged", async () => {
    const plan = await createPlan();
    const expectedMeal = await plan.getLunch(TODAY);
    server.clock.advance({ days: 1 });

    await plan.raiseRecipeTo648Kcal();

    expect(await plan.getLunch(TODAY)).toEqual(expectedMeal);
  });

  test("leaves the ingredients of a past day's recipe unchanged", async () => {
    const plan = await createPlan();
    server.clock.advance({ days: 1 });
    await plan.raiseRecipeTo648Kcal();
    const { recipeId, recipeRevisionId: revisionId } = await plan.getLunch(TODAY);

    const { body } = await plan.member.api.get(`${plan.path}/recipes/${recipeId}`).query({ revisionId });

    expect(body.ingredients).toMatchObject([{ quantity: 97 }]);
  });

  test('offers an unticked meal at the calories that it was eaten with', async () => {
    const plan = await createPlan(1);
    await plan.markEaten(plan.lunch, createRecipeFields(388).servingMacros);
    await plan.raiseRecipeTo648Kcal();

    await plan.markEaten(plan.lunch, { isDeleted: true, updatedAt: `${TODAY}T11:30:00Z` });

    expect(await plan.getLunchKcal(TODAY)).toBe(388);
  });

  test('keeps an upcoming meal at its planned calories before the job has run', async () => {
    const plan = await createPlan();

    await plan.editRecipe(plan.lunch, createRecipeFields(648));

    expect(await plan.getLunchKcal(TOMORROW)).toBeCloseTo(485, 0);
  });

  test('refits an upcoming meal to its planned 485 kcal', async () => {
    const plan = await createPlan();

    await plan.raiseRecipeTo648Kcal();

    expect(await plan.getLunch(TOMORROW)).toMatchObject({ servings: 0.75, carbsG: 121.5 });
  });

  test('refits a drafted meal', async () => {
    const plan = await createPlan();
    await plan.draftMeal(plan.lunch, { date: '2027-01-13', servings: 1.25 });

    await plan.raiseRecipeTo648Kcal();

    expect((await plan.getWeek()).days[2].meals).toMatchObject([{ servings: 0.75 }]);
  });

  test('notifies the member once, with a link to the first changed day', async () => {
    const plan = await createPlan();

    await plan.raiseRecipeTo648Kcal();

    expect((await server.listSentNotifications(plan.member.id)).slice(1)).toMatchObject([
      { title: 'A recipe in your plan changed', target: { kind: 'meals', date: TODAY } },
    ]);
  });

  test.each([1.25, 1])('lets Undo restore the refitted portion of %d planned servings', async (servings) => {
    const plan = await createPlan(servings);
    const other = await plan.createRecipe(createRecipeFields(388));
    await plan.raiseRecipeTo648Kcal();
    const refittedMeal = await plan.getLunch(TOMORROW);
    await plan.swapToRecipe({ recipeId: other.id, servings }).expect(200);

    expect((await plan.swapToRecipe(refittedMeal)).body).toEqual(refittedMeal);
  });

  test('refits an Undo whose recipe was edited after the swap', async () => {
    const plan = await createPlan();
    const other = await plan.createRecipe(createRecipeFields(388));
    const originalMeal = await plan.getLunch(TOMORROW);
    await plan.swapToRecipe({ recipeId: other.id, servings: 1.25 }).expect(200);
    await plan.raiseRecipeTo648Kcal();

    expect((await plan.swapToRecipe(originalMeal)).body).toMatchObject({
      recipeId: plan.lunch.id,
      servings: 0.75,
    });
  });
});

test('a title edit reaches upcoming meals without a notification', async () => {
  const plan = await createPlan();

  await plan.editRecipe(plan.lunch, { ...createRecipeFields(388), title: 'Millet bowl' });

  expect(await server.listNotificationTitles(plan.member)).toEqual(['Meal plan updated']);
  expect(await plan.getLunch(TOMORROW)).toMatchObject({ title: 'Millet bowl' });
});
