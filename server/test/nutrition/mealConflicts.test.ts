import { beforeEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../src/context.js';
import { recipes } from '../../src/db/schema/nutrition.js';
import { publishMealPlan } from '../../src/services/nutrition/mealPlanPublishing.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { createMemberWithTarget, TOMORROW } from './fixtures.js';

const server = await startTestServer();
beforeEach(() => server.db.update(recipes).set({ isArchived: true }));

/** A 500 kcal lunch with egg, published for today. */
async function createPlannedLunch(memberOptions = {}) {
  const plan = await createMemberWithTarget(server, memberOptions);
  const lunch = await plan.createRecipe({ exclusionTags: ['egg'] });
  await plan.publishMeal(lunch);
  await server.runJobs();
  return { ...plan, lunch };
}

describe('a new exclusion', () => {
  test('replaces a meal ahead with an allowed one', async () => {
    const plan = await createPlannedLunch();
    const replacement = await plan.createRecipe();

    await plan.updateIntake({ exclusions: ['egg'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: replacement.id, isFlagged: false }]);
  });

  test('flags a meal that nothing can replace', async () => {
    const plan = await createPlannedLunch();

    await plan.updateIntake({ dislikedIngredients: ['Millet'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.lunch.id, isFlagged: true }]);
  });

  test('clears the flag once it is lifted', async () => {
    const plan = await createPlannedLunch();
    await plan.updateIntake({ exclusions: ['egg'] });

    await plan.updateIntake({ exclusions: [] });

    expect((await plan.getDay()).meals).toMatchObject([{ isFlagged: false }]);
  });

  test('flags the planned meal under an eaten snapshot, for an offline untick', async () => {
    const plan = await createPlannedLunch();
    await plan.createRecipe();
    await plan.markEaten(plan.lunch);

    await plan.updateIntake({ exclusions: ['egg'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.lunch.id, isFlagged: true }]);
  });

  test('flags a meal that is unticked afterwards, on Today and for the coach', async () => {
    const plan = await createPlannedLunch();
    await plan.markEaten(plan.lunch);
    await plan.updateIntake({ exclusions: ['egg'] });

    await plan.markEaten(plan.lunch, { isDeleted: true, updatedAt: `${TODAY}T11:30:00Z` });

    const { body: today } = await plan.member.api.get(`${plan.path}/today`).query({ date: TODAY });
    expect(today.day.meals).toMatchObject([{ isFlagged: true }]);
    expect((await plan.getWeek()).days[0].meals).toMatchObject([{ isFlagged: true, isEaten: false }]);
  });

  test('does not replace the meal of an earlier day', async () => {
    const plan = await createPlannedLunch();
    await plan.createRecipe();
    server.clock.setTime(`${TOMORROW}T12:00:00Z`);

    await plan.updateIntake({ exclusions: ['egg'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.lunch.id }]);
  });

  test('does not put one replacement at both lunch and dinner', async () => {
    const plan = await createPlannedLunch();
    const dinner = await plan.createRecipe({ slots: ['dinner'], exclusionTags: ['egg'] });
    await plan.publishMeal(dinner, { slot: 'dinner' });
    const stew = await plan.createRecipe({ slots: ['lunch', 'dinner'] });

    await plan.updateIntake({ exclusions: ['egg'] });

    expect((await plan.getDay()).meals).toMatchObject([
      { recipeId: stew.id },
      { recipeId: dinner.id, isFlagged: true },
    ]);
  });

  test('reports a flagged meal once, however many refreshes follow', async () => {
    const plan = await createPlannedLunch();
    await plan.updateIntake({ exclusions: ['egg'] });

    await plan.publishMeal(await plan.createRecipe({ slots: ['dinner'] }), { slot: 'dinner' });

    const titles = await server.listNotificationTitles(plan.member);
    expect(titles.filter((title) => title === 'Check your meals')).toHaveLength(1);
  });
});

describe('a recipe edit that adds an excluded tag', () => {
  const PEANUT_FREE = { intake: { exclusions: ['peanut'] } };

  test('flags the meal before any job has run', async () => {
    const plan = await createPlannedLunch(PEANUT_FREE);

    await plan.editRecipe(plan.lunch, { exclusionTags: ['peanut'] });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: plan.lunch.id, isFlagged: true }]);
  });

  test('replaces the meal once the job has run', async () => {
    const plan = await createPlannedLunch(PEANUT_FREE);
    const replacement = await plan.createRecipe();
    await plan.editRecipe(plan.lunch, { exclusionTags: ['peanut'] });

    await server.runJobs();

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: replacement.id, isFlagged: false }]);
  });

  test('during an uncommitted publication flags the meal, then replaces it', async () => {
    const plan = await createMemberWithTarget(server, PEANUT_FREE);
    const [lunch, replacement] = [await plan.createRecipe(), await plan.createRecipe()];
    await plan.draftMeal(lunch);
    const version = await plan.getDraftVersion();

    await runInTransaction(server.context, async (transaction) => {
      await publishMealPlan(transaction, plan.coach.id, plan.member, { version });
      await plan.editRecipe(lunch, { exclusionTags: ['peanut'] });
      await server.runJobs();
    });

    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: lunch.id, isFlagged: true }]);
    await server.runJobs();
    expect((await plan.getDay()).meals).toMatchObject([{ recipeId: replacement.id }]);
  });
});

test('an exclusion concurrent with a publication never leaves the meal unflagged', async () => {
  for (let attempt = 0; attempt < 15; attempt += 1) {
    const plan = await createMemberWithTarget(server);
    await plan.draftMeal(await plan.createRecipe({ exclusionTags: ['peanut'] }));

    await Promise.all([plan.publishWeek(), plan.updateIntake({ exclusions: ['peanut'] })]);

    expect((await plan.getDay()).meals.filter(({ isFlagged }) => !isFlagged)).toEqual([]);
  }
});
