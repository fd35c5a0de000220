import type { MealSlot, PlannedMeal } from '../../api/generated';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';
import { formatKcal, type Macros } from '../../utils/macros';
import { formatCount } from '../../utils/numbers';

export const SLOT_STYLES: Record<MealSlot, { label: string; icon: IconName; tone: Tone }> = {
  breakfast: { label: 'Breakfast', icon: 'sunny', tone: 'amber' },
  lunch: { label: 'Lunch', icon: 'restaurant', tone: 'primary' },
  dinner: { label: 'Dinner', icon: 'moon', tone: 'violet' },
  snack: { label: 'Snack', icon: 'nutrition', tone: 'error' },
};

/** The limits of a `Stepper` for servings. */
export const SERVING_LIMITS = { min: 0.25, max: 4, step: 0.25 };

export function formatServings(servings: number): string {
  return formatCount(servings, 'serving');
}

/** `1.25 servings · 520 kcal`. */
export function formatPortion(portion: Macros & { servings: number }): string {
  return `${formatServings(portion.servings)} · ${formatKcal(portion)}`;
}

/** `Lunch · 1.25 servings · 520 kcal`. */
export function formatMealSummary(meal: Omit<PlannedMeal, 'isFlagged'>): string {
  return `${SLOT_STYLES[meal.slot].label} · ${formatPortion(meal)}`;
}
