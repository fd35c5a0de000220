import { requestConfirmation, showToast } from '../../components';
import type { useHabitFormat } from '../../hooks/habits/useHabitFormat';
import { saveWeighInRemoval } from '../../hooks/habits/useHabits';
import { formatShortDate } from '../../utils/dates';

/** Removes a synced weigh-in after a confirmation. Resolves to whether it did. */
export async function requestWeighInRemoval(
  date: string,
  weightKg: number,
  formatValue: ReturnType<typeof useHabitFormat>,
): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: 'Remove this weigh-in?',
    message: `${formatValue('weight_kg', weightKg, 'The weigh-in')} on ${formatShortDate(date)} will leave your trend and won't sync again. Your health app keeps its own copy.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed || !(await saveWeighInRemoval(date, weightKg))) return false;
  showToast('Weigh-in removed');
  return true;
}
