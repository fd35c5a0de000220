import { showToast } from '../../../components';
import { adjustMeal } from '../../../hooks/nutrition/useCooking';
import type { DayMeal } from '../../../hooks/nutrition/useMeals';
import { formatKcal } from '../../../utils/macros';
import { describeMovedCooking } from '../shared/batchLabels';
import { SLOT_STYLES, type DroppedStatus } from '../shared/mealLabels';

export function isMealOpen({ isEaten, status }: DayMeal): boolean {
  return !isEaten && status === 'planned';
}

export function describeDroppedMeal(meal: DayMeal): string {
  return meal.status === 'eating_out' ? `${formatKcal(meal)} set aside` : 'Nothing to cook or buy';
}

/** Takes `meal` out of the cooking and the groceries, and offers Undo. */
export async function dropMeal(meal: DayMeal, status: DroppedStatus): Promise<void> {
  if (!(await adjustMeal(meal, { status }))) return;
  const result =
    status === 'eating_out'
      ? `Enjoy! ${formatKcal(meal)} set aside.`
      : `${SLOT_STYLES[meal.slot].label} skipped.`;
  showToast([result, describeMovedCooking(meal)].filter(Boolean).join(' '), {
    onUndo: () => void adjustMeal(meal, { reducedServings: meal.reducedServings }),
  });
}
