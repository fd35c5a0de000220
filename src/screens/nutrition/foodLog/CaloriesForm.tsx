import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormNumberField, FormTextField, SheetFooter, Stack } from '../../../components';
import { createNumberSchema, formatNumberInput } from '../../../utils/numbers';
import type { FoodFormProps } from './FoodForm';
import { MAX_FOOD_KCAL, MAX_FOOD_NAME_LENGTH } from './foodLimits';

const DEFAULT_NAME = 'Quick calories';
const UNKNOWN_VALUES = {
  grams: null,
  quantity: null,
  unit: null,
  proteinG: 0,
  carbsG: 0,
  fatG: 0,
  fiberG: null,
};

const caloriesSchema = z.object({
  name: z.string().transform((name) => name.trim() || DEFAULT_NAME),
  kcalWithoutMacros: createNumberSchema({ min: 1, max: MAX_FOOD_KCAL, isInteger: true, unit: 'kcal' }),
});

/** Manual entry of a food whose macros are unknown. */
export function CaloriesForm({
  food,
  initialName = '',
  submitLabel,
  onSubmit,
  onDirtyChange,
}: FoodFormProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(caloriesSchema),
    defaultValues: {
      name: food?.name ?? initialName,
      kcalWithoutMacros: formatNumberInput(food?.kcalWithoutMacros, 0),
    },
  });

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  return (
    <Stack>
      <FormNumberField
        control={control}
        name="kcalWithoutMacros"
        label="Calories"
        suffix="kcal"
        isInteger
        hint="It counts toward your calories. Your macros will show as incomplete."
      />
      <FormTextField
        control={control}
        name="name"
        label="Food (optional)"
        maxLength={MAX_FOOD_NAME_LENGTH}
        autoCapitalize="sentences"
      />
      <SheetFooter>
        <Button
          label={submitLabel}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit((fields) => onSubmit({ ...UNKNOWN_VALUES, ...fields }))}
        />
      </SheetFooter>
    </Stack>
  );
}
