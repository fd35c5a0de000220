import type { ZodNumber } from 'zod';

import type { HabitKey } from '../../api/generated';
import { zHabitEntryInput, zHabitGoalChanges } from '../../api/generated/zod.gen';
import type { GoalHabitKey } from '../../utils/habits';

export interface ValueRange {
  min: number;
  max: number;
}

function toRange(schema: ZodNumber | undefined): ValueRange {
  return { min: schema?.minValue ?? -Infinity, max: schema?.maxValue ?? Infinity };
}

/** The server's limits for a day's value, in metric units. */
export function getValueRange(habitKey: HabitKey): ValueRange {
  return toRange(
    zHabitEntryInput.options.find(({ shape }) => shape.habitKey.value === habitKey)?.shape.value.unwrap(),
  );
}

/** The server's limits for a daily goal, in metric units. */
export function getGoalRange(habitKey: GoalHabitKey): ValueRange {
  return toRange(zHabitGoalChanges.shape[habitKey].unwrap());
}
