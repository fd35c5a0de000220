import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { FoodItem } from '../../../api/generated';
import { Button, FormNumberField, FormTextField, SheetFooter, Stack } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { isCaloriesOnly } from '../../../utils/foodItems';
import { getUnitLabel } from '../../../utils/units';
import { MAX_FOOD_NAME_LENGTH } from './foodLimits';
import { createFoodSchema, formatNutrientTexts, formatWeightInput } from './foodSchema';
import { NutrientFields } from './NutrientFields';

export interface FoodFormProps {
  /** The food to edit. */
  food?: FoodItem;
  initialName?: string;
  submitLabel: string;
  onSubmit: (food: FoodItem) => unknown;
  onDirtyChange: (isDirty: boolean) => void;
}

/** Manual entry of a food's macros. Typed macros replace any calories that had none. */
export function FoodForm({ food, initialName = '', submitLabel, onSubmit, onDirtyChange }: FoodFormProps) {
  const { units } = useAccount();
  const { control, handleSubmit, trigger, formState } = useForm({
    resolver: zodResolver(createFoodSchema(units)),
    defaultValues: {
      name: food?.name ?? initialName,
      grams: formatWeightInput(food?.grams, units),
      ...formatNutrientTexts(food && !isCaloriesOnly(food) ? food : undefined),
    },
  });
  const { isDirty, dirtyFields, isSubmitting } = formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = handleSubmit((fields) => {
    // An untouched amount keeps its unit and its exact grams, which the rounded ounces would change.
    const { grams, quantity, unit } =
      food && !dirtyFields.grams ? food : { grams: fields.grams, quantity: null, unit: null };
    return onSubmit({ ...fields, grams, quantity, unit, kcalWithoutMacros: 0 });
  });

  return (
    <Stack>
      <FormTextField
        control={control}
        name="name"
        label="Food"
        maxLength={MAX_FOOD_NAME_LENGTH}
        autoCapitalize="sentences"
      />
      <FormNumberField
        control={control}
        name="grams"
        label="Amount (optional)"
        suffix={getUnitLabel('foodMass', units)}
        hint="Enter the macros for the whole portion."
      />
      <NutrientFields control={control} onRevalidate={trigger} />
      <SheetFooter>
        <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      </SheetFooter>
    </Stack>
  );
}
