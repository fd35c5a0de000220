import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { FoodItem } from '../../../api/generated';
import { Banner, Button, FormTextField, Sheet, showToast } from '../../../components';
import { writeOwnFood } from '../../../hooks/nutrition/useOwnFoods';
import { sumNutrients } from '../../../utils/foodItems';
import { LIMITS } from '../../../utils/limits';
import { MAX_FOOD_NAME_LENGTH } from './foodLimits';
import { NutrientSummary } from './NutrientSummary';

const mealSchema = z.object({ name: z.string().trim().min(1, 'Give your meal a name.') });

interface SaveMealSheetProps {
  items: FoodItem[];
  isVisible: boolean;
  onClose: () => void;
}

/** Saves `items` to My meals under a name. */
export function SaveMealSheet({ items, isVisible, onClose }: SaveMealSheetProps) {
  return (
    <Sheet
      title="Save as a meal"
      subtitle={items.map(({ name }) => name).join(', ')}
      isVisible={isVisible}
      onClose={onClose}
    >
      {items.length > LIMITS.MAX_OWN_FOOD_ITEMS ? (
        <Banner message={`A meal can hold up to ${LIMITS.MAX_OWN_FOOD_ITEMS} foods.`} />
      ) : (
        <MealNameForm items={items} onSaved={onClose} />
      )}
    </Sheet>
  );
}

function MealNameForm({ items, onSaved }: { items: FoodItem[]; onSaved: () => void }) {
  const [id] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(mealSchema),
    defaultValues: { name: '' },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    if (!(await writeOwnFood({ id, kind: 'meal', name, items }))) return;
    onSaved();
    showToast('Saved to My meals');
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Meal name"
        placeholder="Usual breakfast"
        maxLength={MAX_FOOD_NAME_LENGTH}
        autoCapitalize="sentences"
      />
      <NutrientSummary nutrients={sumNutrients(items)} />
      <Button label="Save meal" isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
