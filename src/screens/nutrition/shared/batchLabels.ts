import type { BatchMeal, PlannedMeal } from '../../../api/generated';
import type { Tone } from '../../../theme';
import {
  countPortions,
  findBatch,
  findSourceMeal,
  listLaterLeftovers,
  type BatchedMeal,
} from '../../../utils/batches';
import { addDaysToDate, formatWeekday } from '../../../utils/dates';
import { SLOT_STYLES } from './mealLabels';

type MealKey = Pick<BatchMeal, 'date' | 'slot'>;

/** `Cook 5 portions` or `Leftovers from Monday`; null for a meal that is cooked for one, or not planned. */
export function getBatchLabel(meal: BatchedMeal): { label: string; tone: Tone } | null {
  const sourceMeal = findSourceMeal(meal);
  if (sourceMeal) {
    const source = sourceMeal.date === meal.date ? sourceMeal.slot : formatWeekday(sourceMeal.date, 'long');
    return { label: `Leftovers from ${source}`, tone: 'blue' };
  }
  const portionCount = countPortions(findBatch(meal));
  return portionCount > 1 ? { label: `Cook ${portionCount} portions`, tone: 'amber' } : null;
}

/** `Dinner · 25 min`, or `Lunch · ready to go` for leftovers. */
export function formatSlotAndTime(meal: BatchedMeal & Pick<PlannedMeal, 'prepMinutes'>): string {
  const { label } = SLOT_STYLES[meal.slot];
  if (findSourceMeal(meal)) return `${label} · ready to go`;
  return meal.prepMinutes ? `${label} · ${meal.prepMinutes} min` : label;
}

/** `Tuesday's lunch`. */
export function formatMealName({ date, slot }: MealKey): string {
  return `${formatWeekday(date, 'long')}'s ${slot}`;
}

function formatDay(date: string, today: string): string {
  if (date === today) return 'today';
  return date === addDaysToDate(today, 1) ? 'tomorrow' : `on ${formatWeekday(date, 'long')}`;
}

function describeBatchMeal(
  { date, slot, dinerCount }: BatchMeal,
  previousMeal: BatchMeal | undefined,
  today: string,
): string {
  if (previousMeal?.slot === slot && previousMeal.dinerCount === dinerCount) return formatDay(date, today);
  if (dinerCount === 1) return `your ${slot} ${formatDay(date, today)}`;
  return date === today ? `${dinerCount} tonight` : `${dinerCount} for dinner ${formatDay(date, today)}`;
}

function joinPhrases(phrases: string[]): string {
  return phrases.length > 1 ? `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}` : phrases.join('');
}

/** `4 tonight and your lunch tomorrow`. */
export function describeBatch(batch: readonly BatchMeal[], today: string): string {
  const text = joinPhrases(batch.map((meal, index) => describeBatchMeal(meal, batch[index - 1], today)));
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `Tuesday's lunch and Wednesday's dinner`. */
export function formatMealNames(meals: readonly MealKey[]): string {
  return joinPhrases(meals.map(formatMealName));
}

/** What happens to the batch when `meal` leaves it; null when no other meal is affected. */
export function describeMovedCooking(meal: BatchedMeal): string | null {
  const [nextMeal] = listLaterLeftovers(meal);
  return nextMeal && !findSourceMeal(meal) ? `The cooking moves to ${formatMealName(nextMeal)}.` : null;
}
