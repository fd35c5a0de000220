import type { DraftedMeal, MealPlanDay, MealPlanMeal, TargetMiss } from '../../../api/generated';
import type { Tone } from '../../../theme';
import { formatKcal } from '../../../utils/macros';
import { formatNumber } from '../../../utils/numbers';
import { DROPPED_STYLES } from '../shared/mealLabels';

const NUTRIENT_UNITS: Record<TargetMiss['nutrient'], string> = {
  kcal: 'kcal',
  proteinG: 'g protein',
  carbsG: 'g carbs',
  fatG: 'g fat',
};

/** `1,654 kcal · P 140`. The no-break space keeps `P` with its grams when the line wraps. */
export function formatDayTotals({ totals }: MealPlanDay): string {
  return `${formatKcal(totals)} · P\u00a0${formatNumber(totals.proteinG)}`;
}

/** `24 g protein under, 120 kcal over`. */
export function describeMisses(misses: TargetMiss[]): string {
  return misses
    .map(
      ({ nutrient, difference }) =>
        `${formatNumber(Math.abs(difference))} ${NUTRIENT_UNITS[nutrient]} ${difference > 0 ? 'over' : 'under'}`,
    )
    .join(', ');
}

/** Why `meal` must be replaced; null when it need not be. */
export function describeMealProblem({ isFlagged, isArchived }: DraftedMeal): string | null {
  if (isFlagged) return 'Has something she avoids';
  return isArchived ? 'This recipe has been archived' : null;
}

/** Null for a day with no meals or no target to compare with. A day before `today` reports no problems. */
export function getDayStatus(
  { date, meals, misses, target }: MealPlanDay,
  today: string,
): { label: string; tone: Tone } | null {
  if (date >= today && meals.some(describeMealProblem)) return { label: 'Conflict', tone: 'error' };
  if (meals.length === 0 || !target) return null;
  return misses.length > 0 ? { label: 'Off target', tone: 'amber' } : { label: 'On target', tone: 'primary' };
}

/** What the member has done with `meal`; null while it is planned and uneaten. */
export function getMealStatus({ isEaten, status }: MealPlanMeal): { label: string; tone: Tone } | null {
  if (isEaten) return { label: 'Eaten', tone: 'primary' };
  return status === 'planned'
    ? null
    : { label: DROPPED_STYLES[status].label, tone: DROPPED_STYLES[status].tone };
}
