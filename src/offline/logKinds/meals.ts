import {
  saveMealAdjustment,
  saveRecipeRating,
  type DaySummary,
  type MealSlot,
  type PlannedMeal,
  type SaveMealAdjustmentData,
  type SaveRecipeRatingData,
} from '../../api/generated';
import { isSameSlot } from '../../utils/batches';
import { formatShortDate } from '../../utils/dates';
import { replaceRow, type LogKind } from './logKind';

type QueuedAdjustment = SaveMealAdjustmentData['body'] & { date: string; slot: MealSlot };
type QueuedRating = SaveRecipeRatingData['body'] & { recipeId: string; title: string };

const STATUS_LABELS = { planned: 'Changed', eating_out: 'Eating out for', skipped: 'Skipped' };

/** Builds the `apply` functions of a log that can change the meals of any day. */
function applyToMeals<Log>(updateMeal: (meal: PlannedMeal, log: Log) => PlannedMeal): LogKind<Log>['apply'] {
  const updateDay = (day: DaySummary, log: Log) => ({
    ...day,
    meals: day.meals.map((meal) => updateMeal(meal, log)),
  });
  return {
    getTodaySummary: (summary, log) => ({ ...summary, day: updateDay(summary.day, log) }),
    listDaySummaries: (days, log) => days.map((day) => updateDay(day, log)),
  };
}

export const mealAdjustmentKind: LogKind<QueuedAdjustment> = {
  getRowKey: ({ date, slot }) => `${date}:${slot}`,
  describe: ({ date, slot, status }) => `${STATUS_LABELS[status]} ${slot}, ${formatShortDate(date)}`,
  async send({ date, slot, ...body }, memberId) {
    const { data } = await saveMealAdjustment({ path: { memberId, date, slot }, body });
    return { ...data, date, slot };
  },
  apply: applyToMeals((meal, log) => {
    const { status } = log;
    const batchCandidates = meal.batchCandidates.map((other) =>
      isSameSlot(other, log) ? { ...other, status } : other,
    );
    if (!isSameSlot(meal, log)) return { ...meal, batchCandidates };
    const reducedServings = log.recipeId === meal.recipeId ? log.reducedServings : null;
    return { ...meal, batchCandidates, status, reducedServings };
  }),
  invalidates: ['getGroceryList'],
};

export const recipeRatingKind: LogKind<QueuedRating> = {
  getRowKey: ({ recipeId }) => recipeId,
  describe: ({ title }) => `Your rating of ${title}`,
  async send({ recipeId, title, ...body }, memberId) {
    const { data } = await saveRecipeRating({ path: { memberId, recipeId }, body });
    return { ...data, recipeId, title };
  },
  apply: {
    ...applyToMeals<QueuedRating>((meal, { recipeId, rating }) =>
      meal.recipeId === recipeId ? { ...meal, rating } : meal,
    ),
    listRatedRecipes: (recipes, { recipeId, title, rating }) =>
      replaceRow(recipes, (recipe) => recipe.recipeId === recipeId, rating && { recipeId, title, rating }),
  },
};
