import type { FoodPortion } from '../../../hooks/nutrition/useFoodLogs';
import { formatKcal, formatMacros } from '../../../utils/macros';
import { formatQuantity, type UnitSystem } from '../../../utils/units';

/** `118 g · 117 kcal · P 1 · C 27 · F 0`. */
export function formatFoodSummary(food: FoodPortion, units: UnitSystem): string {
  const amount = food.grams ? [formatQuantity('foodMass', food.grams, units)] : [];
  return [...amount, formatKcal(food), formatMacros(food)].join(' · ');
}
