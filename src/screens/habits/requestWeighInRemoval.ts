import { requestConfirmation, showToast } from '../../components';
import { saveWeighInRemoval } from '../../hooks/habits/useHabits';
import { formatShortDate } from '../../utils/dates';
import { formatWeight, type UnitSystem } from '../../utils/units';

/** Removes a synced weigh-in after a confirmation. Resolves to whether it did. */
export async function requestWeighInRemoval(
  date: string,
  weightKg: number,
  units: UnitSystem,
): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: 'Remove this weigh-in?',
    message: `${formatWeight(weightKg, units)} on ${formatShortDate(date)} will leave your trend and won't sync again. Your health app keeps its own copy.`,
    confirmLabel: 'Remove',
    isDestructive: true,
  });
  if (!isConfirmed || !(await saveWeighInRemoval(date, weightKg))) return false;
  showToast('Weigh-in removed');
  return true;
}
