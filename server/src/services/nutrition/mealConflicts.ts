import { and, asc, eq, gte, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { intakes } from '../../db/schema/members.js';
import { foodLogs, mealPlanEntries, recipes } from '../../db/schema/nutrition.js';
import { addLocalDays, toLocalDate } from '../../domain/dates.js';
import { isRecipeAllowed } from '../../domain/exclusions.js';
import { findSwapOptions } from '../../domain/mealSwaps.js';
import { scaleMacros } from '../../domain/portions.js';
import { notifyUsers } from '../notifications.js';
import { isEatenSnapshotOfEntry, upsertMealEntries } from './mealEntries.js';
import { listActiveRecipes } from './recipeLibrary.js';

type Scope = { memberId: string } | { recipeId: string };

/** Replacements rotate through this many of the closest options, so that a week stays varied. */
const ROTATED_OPTION_COUNT = 4;

async function lockUpcomingEntries({ db, clock }: Context, scope: Scope) {
  const now = clock.now();
  const rows = await db
    .select({ entry: mealPlanEntries, recipe: recipes, intake: intakes, timezone: users.timezone })
    .from(mealPlanEntries)
    .innerJoin(recipes, eq(recipes.id, mealPlanEntries.recipeId))
    .innerJoin(intakes, eq(intakes.memberId, mealPlanEntries.memberId))
    .innerJoin(users, eq(users.id, mealPlanEntries.memberId))
    .leftJoin(foodLogs, isEatenSnapshotOfEntry)
    .where(
      and(
        'memberId' in scope
          ? eq(mealPlanEntries.memberId, scope.memberId)
          : eq(mealPlanEntries.recipeId, scope.recipeId),
        // No time zone is more than a day behind UTC.
        gte(mealPlanEntries.date, addLocalDays(toLocalDate(now, 'UTC'), -1)),
        isNull(foodLogs.id),
      ),
    )
    .orderBy(asc(mealPlanEntries.memberId), asc(mealPlanEntries.date), asc(mealPlanEntries.slot))
    .for('update', { of: mealPlanEntries });
  return rows.filter(({ entry, timezone }) => entry.date >= toLocalDate(now, timezone));
}

/**
 * Run it after exclusions or a recipe change. Each published meal ahead that now conflicts is
 * replaced by a valid swap, or flagged when there is none, and the member is notified once.
 */
export async function resolveMealConflicts(transaction: Context, scope: Scope): Promise<void> {
  const rows = await lockUpcomingEntries(transaction, scope);
  const clearedRows = rows.filter(
    ({ entry, recipe, intake }) => entry.isFlagged && isRecipeAllowed(recipe, intake),
  );
  await upsertMealEntries(
    transaction,
    clearedRows.map(({ entry }) => ({ ...entry, isFlagged: false })),
  );

  const conflictingRows = rows.filter(({ recipe, intake }) => !isRecipeAllowed(recipe, intake));
  if (conflictingRows.length === 0) return;
  const library = await listActiveRecipes(transaction);
  const changedEntries = conflictingRows.flatMap(({ entry, recipe, intake }, index) => {
    const meal = { ...entry, ...scaleMacros(recipe, entry.servings) };
    const options = findSwapOptions(meal, library, intake).slice(0, ROTATED_OPTION_COUNT);
    const option = options[index % options.length];
    if (option)
      return [{ ...entry, recipeId: option.recipe.id, servings: option.servings, isFlagged: false }];
    return entry.isFlagged ? [] : [{ ...entry, isFlagged: true }];
  });
  await upsertMealEntries(transaction, changedEntries);
  await notifyUsers(transaction, [...new Set(changedEntries.map(({ memberId }) => memberId))], {
    category: 'plan',
    title: 'Your meals were updated',
    body: 'Some upcoming meals no longer suited you. Take a look at what changed.',
    path: '/meals',
  });
}
