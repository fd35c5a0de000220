import { useState, type ReactNode } from 'react';

import type { FoodItem, FoodPortion } from '../../../api/generated';
import { Button, ChipGroup, SheetFooter, Stack, TextField } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { formatNumberInput, parseNumberInput } from '../../../utils/numbers';
import { formatQuantity, getUnitLabel } from '../../../utils/units';
import { calculateMaxFactor, MAX_FOOD_QUANTITY } from './foodLimits';
import { isWeightUnit, listMeasures, measureItem, type Measure } from './measures';
import { NutrientSummary } from './NutrientSummary';

const UNIT_LABELS: Record<string, string> = { g: 'grams', oz: 'ounces' };

interface AmountFormProps<Item> {
  item: Item;
  portions?: FoodPortion[];
  hint?: string;
  submitLabel: string;
  onSubmit: (item: Item) => void;
  /** Fields between the amount and the submit button. */
  children?: ReactNode;
}

const formatQuantityInput = (quantity: number, { unit }: Measure) =>
  formatNumberInput(quantity, unit === 'g' ? 1 : 2);

/** Chooses how much of `item`: in its own unit, in one of `portions`, or by weight. */
export function AmountForm<Item extends FoodItem>({
  item,
  portions = [],
  hint,
  submitLabel,
  onSubmit,
  children,
}: AmountFormProps<Item>) {
  const { units } = useAccount();
  const measures = listMeasures(item, portions);
  const initialUnit = item.unit ?? getUnitLabel('foodMass', units);
  const initialMeasure = measures.find(({ unit }) => unit === initialUnit) ?? measures[0];
  const initialText = formatQuantityInput(1 / initialMeasure.factor, initialMeasure);
  const [measure, setMeasure] = useState(initialMeasure);
  const [quantityText, setQuantityText] = useState(initialText);

  const maxQuantity = Math.min(MAX_FOOD_QUANTITY, calculateMaxFactor(item) / measure.factor);
  const quantity = parseNumberInput(quantityText, { min: 0.01, max: Math.floor(maxQuantity * 100) / 100 });
  // An untouched amount keeps its exact values, which the rounded text would change.
  const isUntouched = measure.unit === initialMeasure.unit && quantityText === initialText;
  const measuredItem = isUntouched ? item : measureItem(item, quantity.isValid ? quantity.value : 0, measure);

  function describeMeasure({ unit, factor }: Measure): string {
    if (isWeightUnit(unit) || !item.grams) return UNIT_LABELS[unit] ?? unit;
    const weightText = formatQuantity('foodMass', item.grams * factor, units);
    return unit.endsWith(')') ? `${unit.slice(0, -1)}, ${weightText})` : `${unit} (${weightText})`;
  }

  /** A weight keeps the chosen amount; a household unit starts at 1. */
  function changeMeasure(unit: string) {
    const nextMeasure = measures.find((other) => other.unit === unit) ?? measure;
    if (unit === measure.unit) return;
    const factor = quantity.isValid ? quantity.value * measure.factor : 1;
    setQuantityText(isWeightUnit(unit) ? formatQuantityInput(factor / nextMeasure.factor, nextMeasure) : '1');
    setMeasure(nextMeasure);
  }

  return (
    <Stack>
      <TextField
        label="Amount"
        inputMode="decimal"
        maxLength={12}
        selectTextOnFocus
        suffix={isWeightUnit(measure.unit) ? measure.unit : `× ${measure.unit.split(/,| \(/)[0]}`}
        value={quantityText}
        onChangeText={setQuantityText}
        error={quantity.isValid ? undefined : quantity.message}
        hint={hint}
      />
      {measures.length > 1 && (
        <ChipGroup
          label="Measure"
          options={measures.map((option) => ({ value: option.unit, label: describeMeasure(option) }))}
          value={measure.unit}
          onChange={changeMeasure}
        />
      )}
      {children}
      <NutrientSummary nutrients={measuredItem} />
      <SheetFooter>
        <Button label={submitLabel} disabled={!quantity.isValid} onPress={() => onSubmit(measuredItem)} />
      </SheetFooter>
    </Stack>
  );
}
