import type { TransactionContext } from '../../context.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import { isSameSlot, type MealKey } from '../../domain/nutrition/batches.js';
import { areTargetsEqual } from '../../domain/nutrition/macroTargets.js';
import { refitPortion } from '../../domain/nutrition/mealSwaps.js';
import type { Portion } from '../../domain/nutrition/portions.js';
import { rescalePortions, type TargetChange } from '../../domain/nutrition/portionScaling.js';
import type { Member } from '../members.js';
import { type CurrentMeal, listCurrentMeals } from './currentMeals.js';
import { listDraftChanges, upsertDraftRows } from './mealDraftChanges.js';
import { upsertMealEntries } from './mealEntries.js';
import { enqueueMealRefresh } from './mealRefresh.js';
import type { Recipe } from './recipeLibrary.js';

type ScalableMeal = MealKey & Portion<Recipe>;

/** Resizes `meals` day by day. `otherMeals` are the rest of those days, and keep their size. */
function rescaleMeals<Meal extends ScalableMeal>(
  meals: Meal[],
  otherMeals: CurrentMeal[],
  change: TargetChange,
) {
  return [...new Set(meals.map(({ date }) => date))].flatMap((date) => {
    const dayMeals = meals.filter((meal) => meal.date === date);
    const otherDayMeals = otherMeals.filter((meal) => meal.date === date);
    const portions = rescalePortions(
      {
        portions: dayMeals,
        fixedMeals: otherDayMeals.filter(({ isUpcoming }) => isUpcoming),
        isStarted: otherDayMeals.some(({ isUpcoming }) => !isUpcoming),
      },
      change,
    );
    return dayMeals.map((meal, index): Meal => ({ ...meal, ...portions[index] }));
  });
}

async function rescalePublishedMeals(
  transaction: TransactionContext,
  member: Member,
  change: TargetChange,
  isRescaled: (date: LocalDate) => boolean,
): Promise<void> {
  const meals = (await listCurrentMeals(transaction, member)).filter(({ date }) => isRescaled(date));
  const scalableMeals = meals
    .filter(({ isCooked }) => !isCooked)
    .map((meal) => ({ ...meal, ...refitPortion(meal.currentRecipe, meal) }));
  if (scalableMeals.length === 0) return;
  const cookedMeals = meals.filter(({ isCooked }) => isCooked);
  const entries = rescaleMeals(scalableMeals, cookedMeals, change).map((meal) => ({
    ...meal,
    plannedKcal: meal.kcal,
  }));
  await upsertMealEntries(transaction, member.id, entries);
  await enqueueMealRefresh(transaction, member.id);
}

async function rescaleDraft(
  transaction: TransactionContext,
  member: Member,
  change: TargetChange,
): Promise<void> {
  const changes = await listDraftChanges(transaction, member);
  const draftedMeals = changes.flatMap(({ meal, baseRecipeId }) => (meal ? [{ ...meal, baseRecipeId }] : []));
  if (draftedMeals.length === 0) return;
  const keptMeals = (await listCurrentMeals(transaction, member)).filter(
    (meal) => !changes.some((other) => isSameSlot(other, meal)),
  );
  const rows = rescaleMeals(draftedMeals, keptMeals, change).map((meal) => ({
    ...meal,
    plannedKcal: meal.kcal,
  }));
  await upsertDraftRows(transaction, member.id, rows);
}

/**
 * Resizes the portions of the published meals that are not cooked yet, and of the draft, for a new target.
 * No recipe changes. `keptRange` holds meals that were already planned for `change.next`. Requires the member lock.
 */
export async function rescaleMealPlan(
  transaction: TransactionContext,
  member: Member,
  change: TargetChange,
  keptRange?: DateRange | null,
): Promise<void> {
  if (areTargetsEqual(change.previous, change.next)) return;
  const isRescaled = (date: LocalDate) => !keptRange || date < keptRange.from || date > keptRange.to;
  await rescalePublishedMeals(transaction, member, change, isRescaled);
  await rescaleDraft(transaction, member, change);
}
