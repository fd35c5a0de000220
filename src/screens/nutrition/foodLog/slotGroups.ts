import type { FoodLog, MealSlot } from '../../../api/generated';
import { MEAL_SLOTS } from '../../../hooks/nutrition/useMeals';
import { toTimeOfDay } from '../../../utils/dates';
import { SLOT_STYLES } from '../shared/mealLabels';

export interface SlotGroup {
  /** Null for the logs that have no slot. */
  slot: MealSlot | null;
  label: string;
  logs: FoodLog[];
}

/** The snapshot of a planned meal states its amount in `servings`. */
function toSlottedLog(log: FoodLog): FoodLog {
  return log.plannedSlot ? { ...log, slot: log.plannedSlot, quantity: log.servings, unit: 'serving' } : log;
}

/** One group per slot, empty ones too, then the logs without a slot if there are any. */
export function groupBySlot(foodLogs: FoodLog[]): SlotGroup[] {
  const logs = foodLogs.map(toSlottedLog);
  return [...MEAL_SLOTS, null]
    .map((slot) => ({
      slot,
      label: slot ? SLOT_STYLES[slot].label : 'Other foods',
      logs: logs.filter((log) => log.slot === slot),
    }))
    .filter((group) => group.slot !== null || group.logs.length > 0);
}

/** The slot that is usual at the local time of `now`. */
export function suggestSlot(now: Date): MealSlot {
  const hour = Number(toTimeOfDay(now).slice(0, 2));
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 21 ? 'dinner' : 'snack';
}
