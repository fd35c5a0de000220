import { useState } from 'react';

import type { MealPlanDay, MealPlanMeal } from '../../../api/generated';
import { AppText, Button, Card, ErrorBanner, Sheet } from '../../../components';
import { useRemoveDraftMeal, useSaveDraftMeal } from '../../../hooks/nutrition/useMealPlanning';
import { findSourceMeal, listLaterLeftovers } from '../../../utils/batches';
import { scaleMacros, sumMacros } from '../../../utils/macros';
import { formatMealName } from '../shared/batchLabels';
import { KcalSummary } from '../shared/KcalSummary';
import { SLOT_STYLES } from '../shared/mealLabels';
import { ServingsField } from '../shared/ServingsField';
import { TargetComparison } from './TargetComparison';
import { useSlotConflict } from './useSlotConflict';

interface DraftMealFormProps {
  memberId: string;
  /** The first day of the week on screen. */
  from: string;
  day: MealPlanDay;
  meal: MealPlanMeal;
  onClose: () => void;
  onChangeRecipe: () => void;
}

export function DraftMealSheet({ isVisible, ...formProps }: DraftMealFormProps & { isVisible: boolean }) {
  const { day, meal, onClose } = formProps;
  const { title } = day.meals.find(({ slot }) => slot === meal.slot) ?? meal;
  return (
    <Sheet title={title} subtitle={SLOT_STYLES[meal.slot].label} isVisible={isVisible} onClose={onClose}>
      <DraftMealForm {...formProps} />
    </Sheet>
  );
}

function DraftMealForm({
  memberId,
  from,
  day,
  meal: openedMeal,
  onClose,
  onChangeRecipe,
}: DraftMealFormProps) {
  const [editedServings, setServings] = useState<number>();
  const save = useSaveDraftMeal();
  const remove = useRemoveDraftMeal();
  const path = { memberId, date: openedMeal.date, slot: openedMeal.slot };
  const { baseMeal, changes, handleSaveError } = useSlotConflict(path, from);
  const meal = baseMeal ?? openedMeal;
  const version = baseMeal?.version;
  const servings = editedServings ?? meal.servings;
  const callbacks = { onSuccess: onClose, onError: handleSaveError };
  const macros = scaleMacros(meal, servings / meal.servings);
  const otherMeals = day.meals.filter(({ slot }) => slot !== meal.slot);
  const [nextMeal] = findSourceMeal(openedMeal) ? [] : listLaterLeftovers(openedMeal);

  function changeRecipe() {
    onClose();
    onChangeRecipe();
  }

  return (
    <>
      <ServingsField value={servings} onChange={setServings} />
      <KcalSummary macros={macros} />
      <Card>
        <AppText variant="label" tone="muted">
          Her day with this portion
        </AppText>
        <TargetComparison macros={sumMacros([...otherMeals, macros])} target={day.target} />
      </Card>
      <ErrorBanner error={save.error ?? remove.error} changes={changes} />
      <Button
        label="Save portion"
        disabled={servings === baseMeal?.servings}
        isLoading={save.isPending}
        onPress={() => save.mutate({ path, body: { recipeId: meal.recipeId, servings, version } }, callbacks)}
      />
      {nextMeal && (
        <AppText
          variant="caption"
          tone="muted"
        >{`If you replace or remove this meal, she cooks its leftovers for ${formatMealName(nextMeal)}.`}</AppText>
      )}
      <Button
        label="Choose another recipe"
        icon="swap-horizontal"
        variant="secondary"
        onPress={changeRecipe}
      />
      <Button
        label="Remove meal"
        variant="text"
        tone="error"
        isLoading={remove.isPending}
        onPress={() => remove.mutate({ path, query: { version } }, callbacks)}
      />
    </>
  );
}
