import { useState } from 'react';

import type { MealPlanDay, MealPlanMeal } from '../../api/generated';
import { AppText, Button, Card, ErrorBanner, Sheet } from '../../components';
import { useRemoveDraftMeal, useSaveDraftMeal } from '../../hooks/useMealPlanning';
import { scaleMacros, sumMacros } from '../../utils/macros';
import { KcalSummary } from '../foodLog/KcalSummary';
import { SLOT_STYLES } from '../meals/mealLabels';
import { ServingsField } from '../meals/ServingsField';
import { TargetComparison } from './TargetComparison';

interface DraftMealFormProps {
  memberId: string;
  day: MealPlanDay;
  meal: MealPlanMeal;
  onClose: () => void;
  onChangeRecipe: () => void;
}

export function DraftMealSheet({ isVisible, ...formProps }: DraftMealFormProps & { isVisible: boolean }) {
  const { meal, onClose } = formProps;
  return (
    <Sheet title={meal.title} subtitle={SLOT_STYLES[meal.slot].label} isVisible={isVisible} onClose={onClose}>
      <DraftMealForm {...formProps} />
    </Sheet>
  );
}

function DraftMealForm({ memberId, day, meal, onClose, onChangeRecipe }: DraftMealFormProps) {
  const [servings, setServings] = useState(meal.servings);
  const save = useSaveDraftMeal();
  const remove = useRemoveDraftMeal();
  const path = { memberId, date: meal.date, slot: meal.slot };
  const macros = scaleMacros(meal, servings / meal.servings);
  const otherMeals = day.meals.filter(({ slot }) => slot !== meal.slot);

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
      <ErrorBanner error={save.error ?? remove.error} />
      <Button
        label="Save portion"
        disabled={servings === meal.servings}
        isLoading={save.isPending}
        onPress={() =>
          save.mutate({ path, body: { recipeId: meal.recipeId, servings } }, { onSuccess: onClose })
        }
      />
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
        onPress={() => remove.mutate({ path }, { onSuccess: onClose })}
      />
    </>
  );
}
