import type { CheckInForm } from '../../../api/generated';
import { addDaysToDate } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';

/** The means over those `confirmedDates` that are in the 7 days before the check-in, as it will store them. */
export function calculateFoodMeans({ date, foodDays }: CheckInForm, confirmedDates: string[]) {
  const weekStart = addDaysToDate(date, -LIMITS.CHECK_IN_INTERVAL_DAYS);
  const days = foodDays.filter((day) => day.date >= weekStart && confirmedDates.includes(day.date));
  const findMean = (field: 'kcal' | 'proteinG') =>
    days.length > 0 ? days.reduce((sum, day) => sum + day[field], 0) / days.length : null;
  return { meanKcal: findMean('kcal'), meanProteinG: findMean('proteinG') };
}
