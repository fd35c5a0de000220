import { Router } from 'express';
import { addLocalDays, toLocalDate } from '../../src/domain/dates.js';
import { draftWeeklyPlanJob } from '../../src/services/coaching/weeklyPlanDrafting.js';
import { getMember } from '../../src/services/members.js';
import { loadStarterRecipes } from '../../src/services/nutrition/recipeLibrary.js';
import { insertDailyFoodLogs, insertDailyWeighIns, insertMacroTarget } from '../factories/coaching.js';
import type { DevContext } from '../fakeAdapters.js';
import { seedLargeData } from '../seed/largeData.js';

export function createCoachingControls(context: DevContext): Router {
  const router = Router();

  /** A 1,659 kcal target, 13 days at 1,650 kcal, a half-logged yesterday, and a loss of 0.3 kg per week. */
  router.post('/members/:memberId/check-in-history', async (request, response) => {
    const { id, timezone } = await getMember(context, request.params.memberId);
    const today = toLocalDate(context.clock.now(), timezone);
    const yesterday = addLocalDays(today, -1);
    await loadStarterRecipes(context);
    await insertMacroTarget(context, id);
    await insertDailyFoodLogs(
      context,
      id,
      { from: addLocalDays(today, -14), to: addLocalDays(today, -2) },
      1650,
    );
    await insertDailyFoodLogs(context, id, { from: yesterday, to: yesterday }, 700);
    await insertDailyWeighIns(context, id, today, -0.3);
    response.status(204).end();
  });

  /** Gives the member a 1,659 kcal target, and runs the nightly draft. */
  router.post('/members/:memberId/weekly-draft', async (request, response) => {
    const { memberId } = request.params;
    await insertMacroTarget(context, memberId);
    await draftWeeklyPlanJob.run(context, { memberId });
    response.status(204).end();
  });

  router.post('/members/:memberId/large-data', async (request, response) => {
    await seedLargeData(context, await getMember(context, request.params.memberId));
    response.status(204).end();
  });

  return router;
}
