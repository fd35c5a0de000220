import type { ZodNumber } from 'zod';

import {
  zBuiltInHabitEntryInput,
  zCustomHabitEntryInput,
  zHabitGoalChanges,
} from '../../api/generated/zod.gen';
import type { GoalHabitKey, HabitKind } from '../../utils/habits';

export interface ValueRange {
  min: number;
  max: number;
}

function toRange(schema: ZodNumber | undefined): ValueRange {
  return { min: schema?.minValue ?? -Infinity, max: schema?.maxValue ?? Infinity };
}

/** The server's limits for a day's value, in metric units. */
export function getValueRange(kind: Exclude<HabitKind, 'yes_no'>): ValueRange {
  if (kind === 'count') return toRange(zCustomHabitEntryInput.shape.value.unwrap());
  return toRange(
    zBuiltInHabitEntryInput.options.find(({ shape }) => shape.habitKey.value === kind)?.shape.value.unwrap(),
  );
}

/** The server's limits for a daily goal, in metric units. */
export function getGoalRange(habitKey: GoalHabitKey): ValueRange {
  return toRange(zHabitGoalChanges.shape[habitKey].unwrap());
}
