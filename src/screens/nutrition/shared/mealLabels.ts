import type { MealSlot, MealStatus, PlannedMeal } from '../../../api/generated';
import type { IconName } from '../../../components';
import { MEAL_SLOTS } from '../../../hooks/nutrition/useMeals';
import type { Tone } from '../../../theme';
import { formatKcal, type Macros } from '../../../utils/macros';
import { formatCount, formatNumber } from '../../../utils/numbers';

const NO_BREAK_SPACE = '\u00A0';

export const SLOT_STYLES: Record<MealSlot, { label: string; icon: IconName; tone: Tone }> = {
  breakfast: { label: 'Breakfast', icon: 'sunny', tone: 'amber' },
  lunch: { label: 'Lunch', icon: 'restaurant', tone: 'primary' },
  dinner: { label: 'Dinner', icon: 'moon', tone: 'violet' },
  snack: { label: 'Snack', icon: 'nutrition', tone: 'error' },
};

export type DroppedStatus = Exclude<MealStatus, 'planned'>;

export const DROPPED_STYLES: Record<DroppedStatus, { label: string; icon: IconName; tone: Tone }> = {
  eating_out: { label: 'Eating out', icon: 'storefront', tone: 'violet' },
  skipped: { label: 'Skipped', icon: 'play-skip-forward', tone: 'muted' },
};

export const SLOT_OPTIONS = MEAL_SLOTS.map((slot) => ({ value: slot, label: SLOT_STYLES[slot].label }));

export function formatServings(servings: number): string {
  return formatCount(servings, 'serving');
}

/** `1.25 servings · 520 kcal`. */
function formatPortion(portion: Macros & { servings: number }): string {
  return `${formatServings(portion.servings)} · ${formatKcal(portion).replace(' ', NO_BREAK_SPACE)}`;
}

/** `Lunch · 1.25 servings · 520 kcal`. */
export function formatMealSummary(meal: Macros & Pick<PlannedMeal, 'slot' | 'servings'>): string {
  return `${SLOT_STYLES[meal.slot].label} · ${formatPortion(meal)}`;
}

/** `520 kcal · 46 g protein`. */
export function formatKcalAndProtein(macros: Macros): string {
  return `${formatKcal(macros)} · ${formatNumber(macros.proteinG)} g protein`;
}
