import type { CheckInForm } from '../../../api/generated';
import { addDaysToDate } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';
import { findMean } from '../../../utils/numbers';

/** The means over those `confirmedDates` that are in the 7 days before the check-in, as it will store them. */
export function calculateFoodMeans({ date, foodDays }: CheckInForm, confirmedDates: string[]) {
  const weekStart = addDaysToDate(date, -LIMITS.CHECK_IN_INTERVAL_DAYS);
  const days = foodDays.filter((day) => day.date >= weekStart && confirmedDates.includes(day.date));
  return {
    meanKcal: findMean(days.map(({ kcal }) => kcal)),
    meanProteinG: findMean(days.filter((day) => !day.hasUnknownMacros).map(({ proteinG }) => proteinG)),
  };
}
