import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertCheckIn } from '../../dev/factories/coaching.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { loadStarterRecipes } from '../../src/services/nutrition/recipeLibrary.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget, TOMORROW } from './fixtures.js';

const server = await startTestServer();
await loadStarterRecipes(server.context);

const WEEK = { from: TODAY, to: addLocalDays(TODAY, 6) };
const HIGHER_TARGET = { kcal: 1809, proteinG: 140, carbsG: 199, fatG: 50 };
const LOWER_TARGET = { kcal: 1509, proteinG: 140, carbsG: 143, fatG: 42 };

const listMeals = (week) => week.days.flatMap(({ meals }) => meals);
const listRecipeIds = (week) => listMeals(week).map(({ recipeId }) => recipeId);
const listKcalMisses = (week) =>
  week.days.flatMap(({ misses }) => misses.filter(({ nutrient }) => nutrient === 'kcal'));

async function createDraftedPlan() {
  const plan = await createMemberWithTarget(server);
  const { coach, member, path } = plan;
  const draftWeek = async (from = TODAY) =>
    (
      await coach.api
        .post(`${path}/meal-plan/draft`)
        .send({ from, version: await plan.getDraftVersion() })
        .expect(200)
    ).body;
  return {
    ...plan,
    draftWeek,
    week: await draftWeek(),
    async saveTarget(target) {
      const { version } = (await plan.getWeek()).days[0].target;
      await coach.api
        .put(`${path}/macro-target`)
        .send({ ...target, version })
        .expect(200);
    },
    rateRecipe: (recipeId, rating, updatedAt = `${TODAY}T11:00:00Z`) =>
      member.api.put(`${path}/recipe-ratings/${recipeId}`).send({ rating, updatedAt }).expect(200),
  };
}

async function createPublishedPlan() {
  const plan = await createDraftedPlan();
  await plan.publishWeek();
  return plan;
}

describe.each([HIGHER_TARGET, LOWER_TARGET])('a target change from 1659 to $kcal kcal', (target) => {
  test('changes no recipe', async () => {
    const plan = await createPublishedPlan();

    await plan.saveTarget(target);

    expect(listRecipeIds(await plan.getWeek())).toEqual(listRecipeIds(plan.week));
  });

  test('adds no grocery item', async () => {
    const plan = await createPublishedPlan();
    const generateItemNames = async () =>
      (await plan.member.api.put(`${plan.path}/grocery-list`).send(WEEK)).body.generatedItems.map(
        ({ name }) => name,
      );
    const expectedNames = await generateItemNames();

    await plan.saveTarget(target);

    expect(await generateItemNames()).toEqual(expectedNames);
  });

  test('brings each published day to the new calories', async () => {
    const plan = await createPublishedPlan();

    await plan.saveTarget(target);

    expect(listKcalMisses(await plan.getWeek())).toEqual([]);
  });

  test('brings each drafted day to the new calories', async () => {
    const plan = await createDraftedPlan();

    await plan.saveTarget(target);

    expect(listKcalMisses(await plan.getWeek())).toEqual([]);
  });
});

test('a target change leaves the portions of a cooked batch', async () => {
  const plan = await createPublishedPlan();
  const dinner = plan.week.days[0].meals.find(({ slot }) => slot === 'dinner');
  await plan.member.api
    .put(`${plan.path}/eaten-meals/${TODAY}/dinner`)
    .send({ ...dinner, name: dinner.title, isDeleted: false, updatedAt: `${TODAY}T11:00:00Z` })
    .expect(200);
  const listServings = (week) =>
    listMeals(week)
      .filter(({ recipeId }) => recipeId === dinner.recipeId)
      .map(({ servings }) => servings);

  await plan.saveTarget({ kcal: 2200, proteinG: 160, carbsG: 253, fatG: 61 });

  expect(listServings(await plan.getWeek())).toEqual(listServings(plan.week));
});

test('a pregnancy report rescales an earlier draft', async () => {
  const plan = await createDraftedPlan();

  await plan.updateIntake({ lifeStage: 'pregnant' });

  const week = await plan.getWeek();
  expect(week.days[0].target.kcal).toBeGreaterThan(1800);
  expect(listKcalMisses(week)).toEqual([]);
});

describe('the meals of a check-in reply with a new target', () => {
  const draftReplyMeals = async ({ coach, path }, fields) =>
    (
      await coach.api
        .post(`${path}/weekly-adjustment/meal-draft`)
        .send({ target: HIGHER_TARGET, ...fields })
        .expect(200)
    ).body;

  test('start after the published meals', async () => {
    const plan = await createPublishedPlan();

    expect((await draftReplyMeals(plan)).from).toBe(addLocalDays(WEEK.to, 1));
  });

  test('start tomorrow with replacesPlannedMeals, and count the grocery items that change', async () => {
    const plan = await createPublishedPlan();
    await plan.member.api.put(`${plan.path}/grocery-list`).send(WEEK);

    const week = await draftReplyMeals(plan, { replacesPlannedMeals: true });

    expect(week.from).toBe(TOMORROW);
    expect(week.draft.groceryImpact.addedItemCount).toBeGreaterThan(0);
  });

  async function sendReplacingReply(isConfirmed) {
    const plan = await createPublishedPlan();
    await plan.member.api.put(`${plan.path}/grocery-list`).send(WEEK);
    const checkInId = await insertCheckIn(server.context, { memberId: plan.member.id, date: TODAY });
    const { from, draft } = await draftReplyMeals(plan, { replacesPlannedMeals: true });
    return plan.coach.api.post(`${plan.path}/check-ins/${checkInId}/reply`).send({
      id: randomUUID(),
      reply: 'Great week!',
      target: null,
      mealPlanFrom: from,
      mealDraftVersion: draft.version,
      confirmedReplacementCount: isConfirmed ? draft.groceryImpact.replacedMealCount : undefined,
    });
  }

  test('do not replace meals on the grocery list without a confirmation', async () => {
    expect((await sendReplacingReply(false)).body.code).toBe('meal_plan_replaces_groceries');
  });

  test('replace the confirmed meals on the grocery list', async () => {
    expect((await sendReplacingReply(true)).status).toBe(200);
  });
});

describe('a later draft', () => {
  test('repeats at most half of the dinners of the week before', async () => {
    const plan = await createPublishedPlan();
    const listDinnerIds = (week) =>
      listMeals(week)
        .filter(({ slot }) => slot === 'dinner')
        .map(({ recipeId }) => recipeId);

    const nextWeek = await plan.draftWeek(addLocalDays(TODAY, 7));

    expect(
      listDinnerIds(nextWeek).filter((id) => listDinnerIds(plan.week).includes(id)).length,
    ).toBeLessThanOrEqual(3);
  });

  test('omits a recipe rated not_again', async () => {
    const plan = await createDraftedPlan();
    const [recipeId] = listRecipeIds(plan.week);

    await plan.rateRecipe(recipeId, 'not_again');
    await plan.coach.api
      .delete(`${plan.path}/meal-plan/draft`)
      .query({ version: await plan.getDraftVersion() });

    expect(listRecipeIds(await plan.draftWeek())).not.toContain(recipeId);
  });

  test('follows the cooking preferences', async () => {
    const plan = await createDraftedPlan();

    await plan.member.api.patch(`${plan.path}/cooking-preferences`).send({ variety: 'varied' }).expect(200);

    expect(new Set(listRecipeIds(await plan.draftWeek())).size).toBeGreaterThan(12);
  });
});

test('an older rating does not restore one that was withdrawn', async () => {
  const plan = await createPublishedPlan();
  const [recipeId] = listRecipeIds(plan.week);
  await plan.rateRecipe(recipeId, null);

  await plan.rateRecipe(recipeId, 'love', `${TODAY}T10:00:00Z`);

  expect((await plan.member.api.get(`${plan.path}/recipe-ratings`)).body).toEqual([]);
});

test('a change of one cooking preference keeps the others', async () => {
  const { member, path } = await createMemberWithTarget(server);
  await member.api.patch(`${path}/cooking-preferences`).send({ householdSize: 4 });

  const { body } = await member.api.patch(`${path}/cooking-preferences`).send({ shoppingWeekday: 6 });

  expect(body).toEqual({ householdSize: 4, weeknightMinutes: 30, shoppingWeekday: 6, variety: 'simple' });
});
