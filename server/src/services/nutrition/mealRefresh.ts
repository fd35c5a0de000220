import { isDeepStrictEqual } from 'node:util';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { type DietaryRestrictions, isRecipeAllowed } from '../../domain/nutrition/exclusions.js';
import { findReplacement, keepsRepeatLimits } from '../../domain/nutrition/mealReplacements.js';
import { findSwapOptions, refitPortion } from '../../domain/nutrition/mealSwaps.js';
import { type Portion, scaleMacros } from '../../domain/nutrition/portions.js';
import type { RecipeIngredient } from '../../domain/nutrition/recipeIngredients.js';
import { announceMemberChange } from '../dataChanges.js';
import { defineJob, enqueueJob, enqueueJobs } from '../jobQueue.js';
import { lockMembers } from '../locks.js';
import { findAccount, type Member } from '../members.js';
import { notifyUsers } from '../notifications/notifications.js';
import { listCurrentMeals } from './currentMeals.js';
import { lockRestrictions, saveUpcomingMeals } from './mealEntries.js';
import type { PlannedMeal } from './plannedMeals.js';
import { announceRecipeChange, listRecipeMemberIds } from './recipeAudience.js';
import type { Recipe } from './recipeLibrary.js';
import { listAcceptedRecipes } from './recipeRatings.js';
import { createRecipeRevision } from './recipeRevisions.js';
import { findBatch, isSameSlot } from '../../domain/nutrition/batches.js';

/** Most urgent first. One refresh sends the first notice that applies to any meal. */
const NOTICES = [
  {
    outcome: 'flagged',
    title: 'Check your meals',
    body: 'An upcoming meal no longer suits you, and nothing could replace it.',
  },
  {
    outcome: 'replaced',
    title: 'Your meals were updated',
    body: 'Some upcoming meals no longer suited you. Take a look at what changed.',
  },
  {
    outcome: 'refitted',
    title: 'A recipe in your plan changed',
    body: 'Your portions still fit your plan. Take a look before you shop or cook.',
  },
] as const;

interface RefreshedMeal {
  meal: PlannedMeal;
  portion: Portion<Recipe>;
  /** Undefined when the refresh changes neither the member's groceries nor the meal. */
  outcome?: (typeof NOTICES)[number]['outcome'];
}

function isEntryOutdated({ meal, portion }: RefreshedMeal): boolean {
  return (
    portion.servings !== meal.servings || createRecipeRevision(portion.recipe).id !== meal.recipeRevisionId
  );
}

function isSameFood(meal: PlannedMeal, portion: Portion<Recipe>): boolean {
  const listAmounts = (ingredients: RecipeIngredient[], servings: number) =>
    ingredients.map(({ name, quantity, unit }) => [name, quantity * servings, unit]);
  return isDeepStrictEqual(
    [scaleMacros(meal, 1), listAmounts(meal.ingredients, meal.servings)],
    [scaleMacros(portion, 1), listAmounts(portion.recipe.ingredients, portion.servings)],
  );
}

/** A portion for `meal` of the recipe that replaced an earlier meal of its batch, if one fits. */
function findBatchReplacement(
  meal: PlannedMeal,
  earlierMeals: RefreshedMeal[],
  restrictions: DietaryRestrictions,
) {
  const batch = findBatch(meal);
  const recipe = earlierMeals.find(
    (other) => other.outcome === 'replaced' && batch.some((batchMeal) => isSameSlot(batchMeal, other.meal)),
  )?.portion.recipe;
  return recipe && findSwapOptions(meal, [recipe], restrictions)[0];
}

/**
 * For each upcoming meal: its current recipe refitted, or a replacement if that conflicts. Leftovers that are
 * already cooked stay as they are, unless they conflict.
 */
async function planRefresh(
  context: Context,
  member: Member,
  restrictions: DietaryRestrictions,
): Promise<RefreshedMeal[]> {
  const meals = await listCurrentMeals(context, member);
  const openMeals = meals.filter(
    ({ isUpcoming, isCooked, isFlagged }) => isUpcoming && (!isCooked || isFlagged),
  );
  const library = openMeals.some(({ isFlagged }) => isFlagged)
    ? await listAcceptedRecipes(context, member.id)
    : [];
  const uses = meals.map(({ date, recipeId, eatenRecipeId }) => ({
    date,
    recipeId: eatenRecipeId ?? recipeId,
  }));

  const refreshedMeals: RefreshedMeal[] = [];
  function refreshMeal(meal: PlannedMeal): RefreshedMeal {
    const portion = refitPortion(meal.currentRecipe, meal);
    if (isRecipeAllowed(meal.currentRecipe, restrictions)) {
      return { meal, portion, outcome: isSameFood(meal, portion) ? undefined : 'refitted' };
    }
    const batchReplacement = findBatchReplacement(meal, refreshedMeals, restrictions);
    const replacement =
      batchReplacement && keepsRepeatLimits(uses, { date: meal.date, recipeId: batchReplacement.recipe.id })
        ? batchReplacement
        : findReplacement(meal, uses, library, restrictions);
    if (!replacement) return { meal, portion, outcome: 'flagged' };
    uses.push({ date: meal.date, recipeId: replacement.recipe.id });
    return { meal, portion: replacement, outcome: 'replaced' };
  }
  for (const meal of openMeals) refreshedMeals.push(refreshMeal(meal));
  return refreshedMeals;
}

async function refreshMeals(transaction: TransactionContext, member: Member): Promise<RefreshedMeal[]> {
  const refreshedMeals = await planRefresh(
    transaction,
    member,
    await lockRestrictions(transaction, member.id),
  );
  const entries = refreshedMeals
    .filter(isEntryOutdated)
    .map(({ meal, portion }) => ({ ...meal, recipe: portion.recipe, servings: portion.servings }));
  await saveUpcomingMeals(transaction, member, entries);
  if (entries.length > 0) await enqueueMealRefresh(transaction, member.id);
  return refreshedMeals;
}

async function notifyOfRefresh(
  transaction: TransactionContext,
  member: Member,
  refreshedMeals: RefreshedMeal[],
): Promise<void> {
  if (member.status === 'lapsed') return;
  for (const { outcome, ...text } of NOTICES) {
    const date = refreshedMeals.find((refreshed) => refreshed.outcome === outcome)?.meal.date;
    if (date)
      return notifyUsers(transaction, [member.id], {
        ...text,
        category: 'plan',
        target: { kind: 'meals', date },
      });
  }
}

/** Replaces the upcoming meals that the new intake rules out, and notifies `member` once. */
export async function refreshMealsAfterIntake(
  transaction: TransactionContext,
  member: Member,
): Promise<void> {
  await notifyOfRefresh(transaction, member, await refreshMeals(transaction, member));
}

/** Moves a member's upcoming meals to the current recipes. A meal that was already flagged sends no notice. */
export const refreshMemberMealsJob = defineJob({
  name: 'refreshMemberMeals',
  // One recipe edit can queue thousands. Until then, a conflicting meal is flagged on every read.
  isLowPriority: true,
  run: (context, { memberId }: { memberId: string }) =>
    runInTransaction(context, async (transaction) => {
      await lockMembers(transaction, [memberId]);
      const member = (await findAccount(transaction, memberId))?.member;
      if (!member) return;
      const changedMeals = (await refreshMeals(transaction, member)).filter(isEntryOutdated);
      if (changedMeals.length > 0) await announceMemberChange(transaction, 'meals', member);
      await notifyOfRefresh(transaction, member, changedMeals);
    }),
});

const getRefreshJobKey = (memberId: string) => `refreshMemberMeals:${memberId}`;

/**
 * Call it after writing plan entries. The job of a concurrent recipe edit cannot read uncommitted entries, so
 * this one compares them with their recipes after the commit.
 */
export function enqueueMealRefresh(context: Context, memberId: string): Promise<void> {
  return enqueueJob(context, refreshMemberMealsJob, { memberId }, { jobKey: getRefreshJobKey(memberId) });
}

/**
 * Queues a refresh for each member with an upcoming meal of the edited recipe. The announcement precedes those
 * refreshes, since a read already shows a conflict, and fields that no revision holds, such as `keepsDays`.
 */
export const refreshRecipeMealsJob = defineJob({
  name: 'refreshRecipeMeals',
  async run(context, { recipeId }: { recipeId: string }) {
    const memberIds = await listRecipeMemberIds(context, recipeId);
    await announceRecipeChange(context, memberIds);
    const entries = memberIds.map((memberId) => ({
      payload: { memberId },
      jobKey: getRefreshJobKey(memberId),
    }));
    await enqueueJobs(context, refreshMemberMealsJob, entries);
  },
});
