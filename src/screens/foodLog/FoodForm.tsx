import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { RecentFood } from '../../api/generated';
import { Button, FormNumberField, FormTextField, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { scaleMacros } from '../../utils/macros';
import { createOptionalNumberSchema, formatNumberInput } from '../../utils/numbers';
import { convertFromMetric, convertToMetric, getUnitLabel, type UnitSystem } from '../../utils/units';
import { MAX_FOOD_GRAMS, MAX_MACRO_GRAMS } from './foodLimits';
import { KcalSummary } from './KcalSummary';
import { createMacroSchemas, formatMacroTexts, MacroFields, parseMacroTexts } from './MacroFields';

const MACRO_SCHEMAS = createMacroSchemas(MAX_MACRO_GRAMS);

function createFoodSchema(units: UnitSystem) {
  const max = Math.floor(convertFromMetric('foodMass', MAX_FOOD_GRAMS, units));
  return z.object({
    name: z.string().trim().min(1, 'Enter what you ate.'),
    amount: createOptionalNumberSchema({ min: 0.1, max, unit: getUnitLabel('foodMass', units) }),
    ...MACRO_SCHEMAS,
  });
}

interface FoodFormProps {
  /** The food to start from. Changing its amount scales its macros, until she types one of them. */
  food?: RecentFood;
  initialName?: string;
  submitLabel: string;
  onSubmit: (food: RecentFood) => Promise<unknown>;
  onDirtyChange: (isDirty: boolean) => void;
}

export function FoodForm({ food, initialName = '', submitLabel, onSubmit, onDirtyChange }: FoodFormProps) {
  const { units } = useAccount();
  const schema = createFoodSchema(units);
  const initialAmount = formatNumberInput(
    food?.grams ? convertFromMetric('foodMass', food.grams, units) : null,
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: food?.name ?? initialName, amount: initialAmount, ...formatMacroTexts(food) },
  });
  const [proteinG, carbsG, fatG] = useWatch({ control, name: ['proteinG', 'carbsG', 'fatG'] });
  const [hasTypedMacros, setHasTypedMacros] = useState(false);
  const scalableGrams = hasTypedMacros ? null : food?.grams;

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  /** An untouched amount keeps its exact grams, which the rounded ounces would change. */
  function convertToGrams(amount: number): number {
    return food?.grams && amount === Number(initialAmount)
      ? food.grams
      : convertToMetric('foodMass', amount, units);
  }

  function scaleToAmount(text: string) {
    const amount = schema.shape.amount.safeParse(text).data;
    if (!food || !scalableGrams || !amount) return;
    const texts = formatMacroTexts(scaleMacros(food, convertToGrams(amount) / scalableGrams));
    for (const key of ['proteinG', 'carbsG', 'fatG'] as const) setValue(key, texts[key]);
  }

  const submitForm = handleSubmit(({ amount, ...fields }) =>
    onSubmit({ ...fields, grams: amount === null ? null : convertToGrams(amount) }),
  );

  return (
    <Stack>
      <FormTextField control={control} name="name" label="Food" maxLength={200} autoCapitalize="sentences" />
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
      <MacroFields control={control} onChangeText={() => setHasTypedMacros(true)} />
      <KcalSummary macros={parseMacroTexts({ proteinG, carbsG, fatG }, MACRO_SCHEMAS)} />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </Stack>
  );
}
