import type { FoodLog } from '../../../api/generated';
import { MEAL_SLOTS } from '../../../hooks/nutrition/useMeals';

function getSortIndex({ plannedSlot }: FoodLog): number {
  return plannedSlot ? MEAL_SLOTS.indexOf(plannedSlot) : MEAL_SLOTS.length;
}

/** Eaten meals in slot order, then the other foods. */
export function sortFoodLogs(logs: FoodLog[]): FoodLog[] {
  return [...logs].sort((left, right) => getSortIndex(left) - getSortIndex(right));
}
