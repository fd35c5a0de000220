import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { IngredientUnit, RecipeIngredient } from '../../../api/generated';
import { zRecipeInput } from '../../../api/generated/zod.gen';
import {
  Button,
  FormChipsField,
  FormNumberField,
  FormTextField,
  getOptionLabel,
  LabeledField,
  SheetFooter,
  SwitchRow,
  type Option,
} from '../../../components';
import { formatKcal, formatMacros, scaleMacros } from '../../../utils/macros';
import { formatNumberInput } from '../../../utils/numbers';
import { AISLE_OPTIONS } from '../groceries/grocerySections';
import { formatMacroTexts, MacroFields } from '../shared/MacroFields';
import { createIngredientSchema, createQuantitySchema, type IngredientChoice } from './ingredientSchema';
import { IngredientTagsField } from './IngredientTagsField';
import { useIngredientTags } from './useIngredientTags';

const UNIT_OPTIONS: Option<IngredientUnit>[] = [
  { value: 'g', label: 'g' },
  { value: 'ml', label: 'ml' },
  { value: 'piece', label: 'whole' },
  { value: 'slice', label: 'slices' },
  { value: 'clove', label: 'cloves' },
  { value: 'tsp', label: 'tsp' },
  { value: 'tbsp', label: 'tbsp' },
  { value: 'cup', label: 'cups' },
];

export function IngredientForm({
  choice,
  yieldServings,
  onSubmit,
  onDirtyChange,
}: {
  choice: IngredientChoice;
  yieldServings: number;
  onSubmit: (ingredient: RecipeIngredient) => void;
  onDirtyChange: (isDirty: boolean) => void;
}) {
  const { macrosPerUnit } = choice;
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    resolver: zodResolver(createIngredientSchema(macrosPerUnit, yieldServings)),
    defaultValues: {
      name: choice.name,
      aisle: choice.aisle,
      unit: choice.unit,
      quantity: formatNumberInput(choice.quantity, 2),
      hasOwnMacros: !macrosPerUnit,
      ...formatMacroTexts(null),
    },
  });
  const [name, quantity, unit, hasOwnMacros] = useWatch({
    control,
    name: ['name', 'quantity', 'unit', 'hasOwnMacros'],
  });
  const { tags, setTags, hasSuggestion, isEdited, isChecking } = useIngredientTags(choice, name);
  const isDirty = formState.isDirty || isEdited;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const knownMacros =
    macrosPerUnit &&
    scaleMacros(macrosPerUnit, createQuantitySchema(yieldServings).safeParse(quantity).data ?? 0);

  /** Restores `choice.unit`, since `macrosPerUnit` holds for that unit only. */
  function switchMacroSource(isOwn: boolean) {
    const macroTexts = formatMacroTexts(isOwn ? knownMacros : null);
    reset(
      { ...getValues(), ...macroTexts, hasOwnMacros: isOwn, unit: choice.unit },
      { keepDefaultValues: true },
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name on the grocery list"
        maxLength={zRecipeInput.shape.ingredients.element.shape.name.maxLength ?? undefined}
      />
      <FormNumberField
        control={control}
        name="quantity"
        label={`Amount for ${yieldServings === 1 ? 'one serving' : `${yieldServings} servings`}`}
        suffix={getOptionLabel(UNIT_OPTIONS, unit)}
      />
      {knownMacros && (
        <SwitchRow
          title="Use my own macros"
          subtitle={
            hasOwnMacros ? undefined : `Now ${formatKcal(knownMacros)} · ${formatMacros(knownMacros)}`
          }
          value={hasOwnMacros}
          onChange={switchMacroSource}
        />
      )}
      {hasOwnMacros && (
        <>
          <FormChipsField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
          <LabeledField
            label="Macros in this amount. Blank counts as none."
            error={formState.errors.hasOwnMacros?.message}
          >
            <MacroFields control={control} />
          </LabeledField>
        </>
      )}
      <IngredientTagsField
        // Each submit scrolls the unanswered question into view again.
        key={formState.submitCount}
        tags={tags}
        onChange={setTags}
        hasSuggestion={hasSuggestion}
        error={formState.isSubmitted && !tags ? 'Choose what it contains, or None of these.' : undefined}
      />
      <FormChipsField control={control} name="aisle" label="Aisle" options={AISLE_OPTIONS} />
      <SheetFooter>
        <Button
          label="Done"
          isLoading={isChecking}
          onPress={handleSubmit((ingredient) => tags && onSubmit({ ...ingredient, exclusionTags: tags }))}
        />
      </SheetFooter>
    </>
  );
}
