import { formatHabitValue, type HabitKind } from '../../utils/habits';
import { useAccount, useIsWeightHidden } from '../useAccount';

/** `formatHabitValue` for the signed-in user. A hidden body weight yields `hiddenText`. */
export function useHabitFormat() {
  const { units } = useAccount();
  const isWeightHidden = useIsWeightHidden();
  return (kind: HabitKind, value: number, hiddenText = 'Logged') =>
    kind === 'weight_kg' && isWeightHidden ? hiddenText : formatHabitValue(kind, value, units);
}
