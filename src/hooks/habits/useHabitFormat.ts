import type { HabitKey } from '../../api/generated';
import { formatHabitValue } from '../../utils/habits';
import { useAccount, useIsWeightHidden } from '../useAccount';

/** `formatHabitValue` for the signed-in user. A hidden body weight yields `hiddenText`. */
export function useHabitFormat() {
  const { units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  return (habitKey: HabitKey, value: number, hiddenText = 'Logged') =>
    habitKey === 'weight_kg' && isWeightHidden ? hiddenText : formatHabitValue(habitKey, value, units);
}
