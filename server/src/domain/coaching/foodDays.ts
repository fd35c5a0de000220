import type { LocalDate } from '../dates.js';

export const FOOD_DAY_COUNT = 7;
/** The share of a day's protein target from which the day counts as on protein. */
const ON_PROTEIN_SHARE = 0.9;

export interface FoodDayRecords {
  /** One per date that has a food log. */
  foodDays: { date: LocalDate; proteinG: number }[];
  /** Newest first. */
  proteinTargets: { effectiveFrom: LocalDate; proteinG: number }[];
}

/** Judges each day by the target that it had. A day without a target is not on protein. */
export function countFoodDays({ foodDays, proteinTargets }: FoodDayRecords) {
  const proteinDays = foodDays.filter(({ date, proteinG }) => {
    const target = proteinTargets.find(({ effectiveFrom }) => effectiveFrom <= date);
    return target !== undefined && proteinG >= target.proteinG * ON_PROTEIN_SHARE;
  });
  return { foodDayCount: foodDays.length, proteinDayCount: proteinDays.length };
}
