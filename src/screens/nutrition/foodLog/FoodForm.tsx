import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { get, useForm, useWatch } from 'react-hook-form';

import { zFoodLogInput } from '../../../api/generated/zod.gen';
import { Banner, Button, FormNumberField, FormTextField, Stack } from '../../../components';
import type { FoodPortion } from '../../../hooks/nutrition/useFoodLogs';
import { useAccount } from '../../../hooks/useAccount';
import { scaleMacros } from '../../../utils/macros';
import { formatNumberInput } from '../../../utils/numbers';
import { convertFromMetric, convertToMetric, getUnitLabel } from '../../../utils/units';
import { KcalSummary } from '../shared/KcalSummary';
import { formatMacroTexts, MacroFields, parseMacroTexts } from '../shared/MacroFields';
import { createAmountSchema, createFoodSchema, MACRO_SCHEMAS } from './foodSchema';

interface FoodFormProps {
  /** The food to start from. Changing its amount scales its macros, until one of them is edited. */
  food?: FoodPortion;
  initialName?: string;
  submitLabel: string;
  onSubmit: (food: FoodPortion) => Promise<unknown>;
  onDirtyChange: (isDirty: boolean) => void;
}

export function FoodForm({ food, initialName = '', submitLabel, onSubmit, onDirtyChange }: FoodFormProps) {
  const { units } = useAccount();
  const initialAmount = formatNumberInput(
    food?.grams ? convertFromMetric('foodMass', food.grams, units) : null,
  );
  const { control, handleSubmit, setValue, trigger, formState } = useForm({
    resolver: zodResolver(createFoodSchema(units)),
    defaultValues: { name: food?.name ?? initialName, amount: initialAmount, ...formatMacroTexts(food) },
  });
  const [proteinG, carbsG, fatG] = useWatch({ control, name: ['proteinG', 'carbsG', 'fatG'] });
  const [hasTypedMacros, setHasTypedMacros] = useState(false);
  const blankMessage: string | undefined = get(formState.errors, 'macros.message');
  const scalableGrams = hasTypedMacros ? null : food?.grams;

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  /** An untouched amount keeps its exact grams, which the rounded ounces would change. */
  function convertToGrams(amount: number): number {
    return food?.grams && amount === Number(initialAmount)
      ? food.grams
      : convertToMetric('foodMass', amount, units);
  }

  function scaleToAmount(text: string) {
    const amount = createAmountSchema(units).safeParse(text).data;
    if (!food || !scalableGrams || !amount) return;
    const texts = formatMacroTexts(scaleMacros(food, convertToGrams(amount) / scalableGrams));
    for (const key of ['proteinG', 'carbsG', 'fatG'] as const) setValue(key, texts[key]);
  }

  /** Revalidates every field, since two of the rules span several. */
  function handleMacroChange() {
    setHasTypedMacros(true);
    if (formState.isSubmitted) void trigger();
  }

  const submitForm = handleSubmit(({ amount, ...fields }) =>
    onSubmit({ ...fields, grams: amount === null ? null : convertToGrams(amount) }),
  );

  return (
    <Stack>
      <FormTextField
        control={control}
        name="name"
        label="Food"
        maxLength={zFoodLogInput.shape.name.maxLength ?? undefined}
        autoCapitalize="sentences"
      />
      <FormNumberField
        control={control}
        name="amount"
        label="Amount (optional)"
        suffix={getUnitLabel('foodMass', units)}
        hint={
          scalableGrams
            ? 'Change the amount and the macros follow.'
            : 'Enter the macros for the whole portion.'
        }
        onChangeText={scaleToAmount}
      />
      <MacroFields control={control} onChangeText={handleMacroChange} />
      {blankMessage && <Banner tone="error" message={blankMessage} />}
      <KcalSummary macros={parseMacroTexts({ proteinG, carbsG, fatG }, MACRO_SCHEMAS)} />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </Stack>
  );
}
