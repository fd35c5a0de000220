import { useState } from 'react';

import { getProblemCode } from '../../../api/apiProblem';
import { getMealPlanWeek, type MealPlanWeek, type TargetValues } from '../../../api/generated';
import { useDraftNextWeekMeals } from '../../../hooks/coaching/useCheckIns';
import { useDiscardMealPlanDraft } from '../../../hooks/nutrition/useMealPlanning';
import { useEditConflict } from '../../../hooks/useEditConflict';
import { formatWeekday } from '../../../utils/dates';
import type { FieldTexts } from '../../../utils/fieldChanges';
import { describeMeal } from '../../nutrition/mealPlanning/draftChanges';

function describeWeek(week: MealPlanWeek | undefined): FieldTexts {
  const meals = week?.days.flatMap((day) => day.meals) ?? [];
  return Object.fromEntries(
    meals.map((meal) => [`${formatWeekday(meal.date)} ${meal.slot}`, describeMeal(meal)]),
  );
}

/** The drafted week that a check-in reply publishes. After a refusal of its meals, `week` is the latest draft. */
export function useReplyMeals(memberId: string) {
  const path = { memberId };
  const [replacesPlannedMeals, setReplacesPlannedMeals] = useState(false);
  const draft = useDraftNextWeekMeals();
  const discard = useDiscardMealPlanDraft();
  const {
    base: week,
    setBase: setWeek,
    reloadBase: reloadWeek,
    changes,
    handleSaveError: handleEditConflict,
  } = useEditConflict<MealPlanWeek | undefined>({
    record: undefined,
    fetchLatest: async () =>
      draft.data && (await getMealPlanWeek({ path, query: { from: draft.data.from } })).data,
    describeFields: describeWeek,
  });

  function handleSaveError(error: unknown) {
    handleEditConflict(error);
    if (getProblemCode(error) === 'meal_plan_replaces_groceries') reloadWeek();
  }

  function draftWeek(target: TargetValues | null) {
    setWeek(undefined);
    draft.mutate(
      { path, body: { target, replacesPlannedMeals } },
      { onSuccess: (draftedWeek) => setWeek(draftedWeek) },
    );
  }

  /** If the request fails, the draft stays unpublished on the member's Plan tab. */
  async function discardWeek() {
    draft.reset();
    setWeek(undefined);
    if (!week) return;
    await Promise.allSettled([
      discard.mutateAsync({ path, query: { from: week.from, version: week.draft?.version } }),
    ]);
  }

  return {
    week,
    changes,
    error: draft.error,
    isBusy: draft.isPending || discard.isPending,
    replacesPlannedMeals,
    setReplacesPlannedMeals,
    draftWeek,
    discardWeek,
    handleSaveError,
  };
}
