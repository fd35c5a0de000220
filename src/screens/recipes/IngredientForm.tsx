import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CatalogIngredient, IngredientUnit, RecipeIngredient } from '../../api/generated';
import { zAisle, zIngredientUnit, zRecipeInput } from '../../api/generated/zod.gen';
import { Button, FormChipsField, FormNumberField, FormTextField, type Option } from '../../components';
import { createNumberSchema, formatNumberInput } from '../../utils/numbers';
import { AISLE_OPTIONS } from '../groceries/grocerySections';
import { getOptionLabel } from '../intake/intakeOptions';
import { CONTAINS_OPTIONS } from './recipeForm';

/** An ingredient of the recipe, or a search result that has no quantity yet. */
export type IngredientChoice = Omit<RecipeIngredient, 'quantity'> &
  Partial<Pick<RecipeIngredient, 'quantity'> & Pick<CatalogIngredient, 'exclusionTags'>>;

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

const ingredientSchema = z.object({
  name: z.string().trim().min(1, 'Name the ingredient.'),
  quantity: createNumberSchema({ min: 0.01, max: 5000 }),
  unit: zIngredientUnit,
  aisle: zAisle,
  exclusionTags: zRecipeInput.shape.exclusionTags,
});

export function IngredientForm({
  choice,
  onSubmit,
  onDirtyChange,
}: {
  choice: IngredientChoice;
  onSubmit: (ingredient: RecipeIngredient, exclusionTags: CatalogIngredient['exclusionTags']) => void;
  onDirtyChange: (isDirty: boolean) => void;
}) {
  const { name, aisle, macrosPerUnit } = choice;
  const isUntagged = choice.quantity === undefined && choice.exclusionTags === undefined;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ingredientSchema),
    defaultValues: {
      name,
      aisle,
      unit: choice.unit,
      quantity: formatNumberInput(choice.quantity, 2),
      exclusionTags: choice.exclusionTags ?? [],
    },
  });
  const unit = useWatch({ control, name: 'unit' });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  return (
    <>
      <FormTextField control={control} name="name" label="Name on the grocery list" maxLength={200} />
      <FormNumberField
        control={control}
        name="quantity"
        label="Amount for one serving"
        suffix={getOptionLabel(UNIT_OPTIONS, unit)}
      />
      {/* `macrosPerUnit` holds for one unit only. */}
      {!macrosPerUnit && <FormChipsField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />}
      <FormChipsField control={control} name="aisle" label="Aisle" options={AISLE_OPTIONS} />
      {isUntagged && (
        <FormChipsField
          control={control}
          name="exclusionTags"
          label="Does it contain any of these?"
          options={CONTAINS_OPTIONS}
          isMultiple
        />
      )}
      <Button
        label="Done"
        onPress={handleSubmit(({ exclusionTags, ...fields }) =>
          onSubmit({ ...fields, macrosPerUnit }, exclusionTags),
        )}
      />
    </>
  );
}
