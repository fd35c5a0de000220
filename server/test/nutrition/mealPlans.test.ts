import { describe, expect, test } from 'vitest';
import { upsertMealEntries } from '../../src/services/nutrition/mealEntries.js';
import { loadStarterRecipes } from '../../src/services/nutrition/recipeLibrary.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget, createRecipeInput, TOMORROW } from './fixtures.js';

const server = await startTestServer();
await loadStarterRecipes(server.context);

const getWeek = async ({ coach, path }, from = TODAY) =>
  (await coach.api.get(`${path}/meal-plan`).query({ from })).body;
const postDraftAction = async (plan, action, body) =>
  plan.coach.api
    .post(`${plan.path}/meal-plan/${action}`)
    .send({ ...body, version: (await getWeek(plan)).draft?.version });
const generateWeek = (plan, from = TODAY) => postDraftAction(plan, 'draft', { from });
const copyDays = (plan, source, startDates) => postDraftAction(plan, 'copies', { source, startDates });
const listRecipeIds = (week) => week.days.flatMap((day) => day.meals.map((meal) => meal.recipeId));

describe('generateMealPlan', () => {
  test('drafts seven days of four meals on target', async () => {
    const { body } = await generateWeek(await createMemberWithTarget(server));

    expect(body.days.map(({ meals, misses, hasDraft }) => [meals.length, misses, hasDraft])).toEqual(
      Array(7).fill([4, [], true]),
    );
  });

  test('fits the rest of today around an eaten meal', async () => {
    const plan = await createMemberWithTarget(server);
    await plan.markEaten(await plan.createRecipe(), { proteinG: 35, carbsG: 75, fatG: 22 });

    const { body } = await generateWeek(plan);

    expect(body.days[0]).toMatchObject({ misses: [], meals: [{}, { isEaten: true }, {}, {}] });
  });

  test('hides the draft from the member', async () => {
    const plan = await createMemberWithTarget(server);

    await generateWeek(plan);

    expect((await plan.getDay()).meals).toEqual([]);
  });

  test('gives a different week when drafting again', async () => {
    const plan = await createMemberWithTarget(server);
    const { body: firstWeek } = await generateWeek(plan);

    const { body: secondWeek } = await generateWeek(plan);

    expect(listRecipeIds(secondWeek)).not.toEqual(listRecipeIds(firstWeek));
  });

  test('reports the protein that a week misses when the target is out of reach', async () => {
    const plan = await createMemberWithTarget(server, { intake: { exclusions: ['animal_products', 'soy'] } });
    const { version } = (await plan.getWeek()).days[0].target;
    await plan.coach.api
      .put(`${plan.path}/macro-target`)
      .send({ kcal: 1659, proteinG: 230, carbsG: 81, fatG: 46, version })
      .expect(200);

    const { body } = await generateWeek(plan);

    expect(body.days[0].misses.find(({ nutrient }) => nutrient === 'proteinG').difference).toBeLessThan(-14);
  });

  test('refuses a member without targets', async () => {
    const coach = await server.createStaff('coach');
    const member = await server.createMember({ coachId: coach.id });

    const { body } = await generateWeek({ coach, path: `/members/${member.id}` });

    expect(body.code).toBe('meal_target_required');
  });

  test("refuses a day that is over in the member's time zone", async () => {
    const plan = await createMemberWithTarget(server, { timezone: 'Pacific/Auckland' });

    expect((await generateWeek(plan)).body.code).toBe('meal_date_past');
  });
});

describe('editing the draft', () => {
  test('refuses an excluded recipe', async () => {
    const plan = await createMemberWithTarget(server, { intake: { exclusions: ['meat'] } });

    const { body } = await plan.draftMeal(await plan.createRecipe({ exclusionTags: ['pork'] }));

    expect(body.code).toBe('recipe_not_allowed');
  });

  test('refuses to change an eaten meal', async () => {
    const plan = await createMemberWithTarget(server);
    await plan.markEaten(await plan.createRecipe());

    expect((await plan.draftMeal(await plan.createRecipe())).body.code).toBe('meal_already_eaten');
  });

  test('offers first a meal that keeps the day on target', async () => {
    const plan = await createMemberWithTarget(server);
    await generateWeek(plan);
    const { body: options } = await plan.coach.api.get(`${plan.path}/meal-plan/draft/${TODAY}/lunch/options`);

    await plan.draftMeal({ id: options[0].recipeId }, { servings: options[0].servings });

    expect((await getWeek(plan)).days[0].misses).toEqual([]);
  });

  test('copies a day onto other days, emptying their other slots', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();
    await plan.draftMeal(recipe, { servings: 1.5 });
    await plan.publishMeal(recipe, { date: TOMORROW, slot: 'dinner' });

    await copyDays(plan, { from: TODAY, to: TODAY }, [TOMORROW]);

    expect((await getWeek(plan)).days[1].meals).toMatchObject([{ slot: 'lunch', servings: 1.5 }]);
  });

  test('copies a week onto the next', async () => {
    const plan = await createMemberWithTarget(server);
    const { body: week } = await generateWeek(plan);

    await copyDays(plan, { from: week.from, to: week.to }, ['2027-01-18']);

    expect(listRecipeIds(await getWeek(plan, '2027-01-18'))).toEqual(listRecipeIds(week));
  });

  test('discarding restores the published plan', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();
    await plan.publishMeal(recipe);
    await generateWeek(plan);

    await plan.coach.api
      .delete(`${plan.path}/meal-plan/draft`)
      .query({ version: await plan.getDraftVersion() });

    expect(listRecipeIds(await getWeek(plan))).toEqual([recipe.id]);
  });
});

describe('publishMealPlan', () => {
  test('shows the member the drafted meals', async () => {
    const plan = await createMemberWithTarget(server);
    const { body: week } = await generateWeek(plan);

    await plan.publishWeek();

    expect(week.days[0].meals).toMatchObject(
      (await plan.getDay()).meals.map(
        ({ recipeRevisionId, rating, reducedServings, minServings, fiberG, ...meal }) => meal,
      ),
    );
  });

  test('sends one notification, also when published twice', async () => {
    const plan = await createMemberWithTarget(server);
    await generateWeek(plan);

    await Promise.all([plan.publishWeek(), plan.publishWeek()]);

    expect(await server.listSentNotifications(plan.member.id)).toMatchObject([
      { title: 'Meal plan updated' },
    ]);
  });

  test('removes a meal that the draft removed', async () => {
    const plan = await createMemberWithTarget(server);
    await plan.publishMeal(await plan.createRecipe());
    await plan.coach.api
      .delete(`${plan.path}/meal-plan/draft/${TODAY}/lunch`)
      .query({ version: await plan.getMealVersion(TODAY, 'lunch') });

    await plan.publishWeek();

    expect((await plan.getDay()).meals).toEqual([]);
  });

  test('keeps a meal that was eaten after it was drafted over', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();
    await plan.publishMeal(recipe);
    await generateWeek(plan);
    await plan.markEaten(recipe);

    await plan.publishWeek();

    expect((await plan.getDay()).meals[1]).toMatchObject({ slot: 'lunch', recipeId: recipe.id });
  });

  test('refuses a draft whose recipe has since gained an excluded tag', async () => {
    const plan = await createMemberWithTarget(server, { intake: { exclusions: ['dairy'] } });
    const recipe = await plan.createRecipe();
    await plan.draftMeal(recipe);
    await plan.coach.api
      .put(`/recipes/${recipe.id}`)
      .send(createRecipeInput({ version: recipe.version, exclusionTags: ['dairy'] }));

    expect((await plan.publishWeek()).body.code).toBe('meal_plan_conflict');
  });
});

describe("a member's recipes", () => {
  test('include published meals and no drafted ones', async () => {
    const plan = await createMemberWithTarget(server);
    const recipe = await plan.createRecipe();
    await plan.publishMeal(recipe);
    await generateWeek(plan);

    expect((await plan.member.api.get(`${plan.path}/recipes`)).body).toMatchObject([{ title: recipe.title }]);
  });

  test.each([
    ['include a meal from before the lapse', '2026-12-01', 200],
    ['exclude a meal after the lapse', TOMORROW, 404],
  ])('%s', async (_description, date, expectedStatus) => {
    const plan = await createMemberWithTarget(server, { status: 'lapsed' });
    const recipe = await plan.createRecipe();
    await upsertMealEntries(server.context, plan.member.id, [
      { date, slot: 'lunch', recipe, servings: 1, plannedKcal: 500, previousRecipeId: null },
    ]);

    expect((await plan.member.api.get(`${plan.path}/recipes/${recipe.id}`)).status).toBe(expectedStatus);
  });
});
