export const FOOD_DAY_COUNT = 7;
/** The share of a day's protein target from which the day counts as on protein. */
const ON_PROTEIN_SHARE = 0.9;

/** Day offsets: 0 is the member's today, 1 is yesterday. */
interface FoodDayRecords {
  /** Each array has one entry per day with a food log. */
  foodDays: { dayOffsets: number[]; proteinG: number[] };
  /** Newest first. */
  proteinTargets: { startOffset: number; proteinG: number }[];
}

/** Judges each day by the target that it had. A day without a target is not on protein. */
export function countFoodDays({ foodDays, proteinTargets }: FoodDayRecords) {
  const proteinDays = foodDays.dayOffsets.filter((dayOffset, index) => {
    const target = proteinTargets.find(({ startOffset }) => startOffset >= dayOffset);
    return target !== undefined && (foodDays.proteinG[index] ?? 0) >= target.proteinG * ON_PROTEIN_SHARE;
  });
  return { foodDayCount: foodDays.dayOffsets.length, proteinDayCount: proteinDays.length };
}
