import type { MealPlanWeek, MealSlot } from '../../../api/generated';
import { useMealPlanWeek } from '../../../hooks/nutrition/useMealPlanning';
import { useEditConflict } from '../../../hooks/useEditConflict';
import { SLOT_STYLES } from '../shared/mealLabels';
import { describeMeal } from './draftChanges';

/** Tracks the meal that a save to one slot is based on. The week from `from` must be in the cache. */
export function useSlotConflict(
  { memberId, date, slot }: { memberId: string; date: string; slot: MealSlot },
  from: string,
) {
  const query = useMealPlanWeek(memberId, from);
  const findMeal = (week?: MealPlanWeek) =>
    week?.days.find((day) => day.date === date)?.meals.find((meal) => meal.slot === slot);
  const { base, ...conflict } = useEditConflict({
    record: { meal: findMeal(query.data) },
    fetchLatest: async () => ({ meal: findMeal((await query.refetch({ throwOnError: true })).data) }),
    describeFields: ({ meal }) => ({ [SLOT_STYLES[slot].label]: describeMeal(meal) }),
  });
  return { ...conflict, baseMeal: base?.meal };
}
