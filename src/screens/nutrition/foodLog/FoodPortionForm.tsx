import { useState } from 'react';

import type { Food } from '../../../api/generated';
import { AppText, Button, ChipGroup, Stack, TextField } from '../../../components';
import type { FoodPortion } from '../../../hooks/nutrition/useFoodLogs';
import { useAccount } from '../../../hooks/useAccount';
import { scaleMacros } from '../../../utils/macros';
import { formatNumberInput, parseNumberInput } from '../../../utils/numbers';
import { convertToMetric, formatQuantity, type UnitSystem } from '../../../utils/units';
import { KcalSummary } from '../shared/KcalSummary';
import { MAX_FOOD_GRAMS, MAX_MACRO_GRAMS } from './foodLimits';

interface Measure {
  label: string;
  suffix: string;
  grams: number;
}

const GRAMS: Measure = { label: 'Grams', suffix: 'g', grams: 1 };
const OUNCES: Measure = { label: 'Ounces', suffix: 'oz', grams: convertToMetric('foodMass', 1, 'imperial') };

function createPortionMeasure({ portionDescription, portionGrams }: Food, units: UnitSystem): Measure | null {
  if (!portionDescription || !portionGrams) return null;
  const description = portionDescription.replace(/\s*\(.*\)/, '');
  return {
    label: `${description} (${formatQuantity('foodMass', portionGrams, units)})`,
    suffix: 'portions',
    grams: portionGrams,
  };
}

/** The largest mass of `food` that one log can hold. */
function calculateMaxGrams({ proteinG, carbsG, fatG }: Food): number {
  return Math.min(MAX_FOOD_GRAMS, (100 * MAX_MACRO_GRAMS) / Math.max(proteinG, carbsG, fatG));
}

/** Chooses how much of a USDA food to log: by portion, grams or ounces. */
export function FoodPortionForm({
  food,
  onSubmit,
}: {
  food: Food;
  onSubmit: (food: FoodPortion) => Promise<unknown>;
}) {
  const { units } = useAccount();
  const portion = createPortionMeasure(food, units);
  const measures = [...(portion ? [portion] : []), GRAMS, OUNCES];
  const [measure, setMeasure] = useState(portion ?? (units === 'metric' ? GRAMS : OUNCES));
  const [amountText, setAmountText] = useState(portion ? '1' : formatNumberInput(100 / measure.grams));
  const [isSubmitting, setIsSubmitting] = useState(false);

  const amount = parseNumberInput(amountText, {
    min: 0.01,
    max: Math.floor((10 * calculateMaxGrams(food)) / measure.grams) / 10,
  });
  const grams = amount.isValid ? amount.value * measure.grams : 0;
  const macros = scaleMacros(food, grams / 100);

  function changeMeasure(label: string) {
    const nextMeasure = measures.find((other) => other.label === label) ?? GRAMS;
    if (amount.isValid)
      setAmountText(formatNumberInput(grams / nextMeasure.grams, nextMeasure === GRAMS ? 1 : 2));
    setMeasure(nextMeasure);
  }

  async function submitFood() {
    setIsSubmitting(true);
    await onSubmit({ name: food.description, grams, ...macros });
    setIsSubmitting(false);
  }

  return (
    <Stack>
      <AppText variant="bodyStrong">{food.description}</AppText>
      <ChipGroup
        label="Measure"
        options={measures.map(({ label }) => ({ label, value: label }))}
        value={measure.label}
        onChange={changeMeasure}
      />
      <TextField
        label="Amount"
        inputMode="decimal"
        maxLength={12}
        selectTextOnFocus
        suffix={measure.suffix}
        value={amountText}
        onChangeText={setAmountText}
        error={amount.isValid ? undefined : amount.message}
        hint={food.hasAlcohol ? 'The calories from alcohol are counted as carbs.' : undefined}
      />
      <KcalSummary macros={macros} />
      <Button label="Add to log" disabled={!amount.isValid} isLoading={isSubmitting} onPress={submitFood} />
    </Stack>
  );
}
