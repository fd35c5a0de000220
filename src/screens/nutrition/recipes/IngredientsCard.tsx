import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { RecipeIngredient } from '../../../api/generated';
import {
  Button,
  Card,
  CardHeader,
  FieldMessage,
  IconButton,
  ListRow,
  RowGroup,
  Sheet,
} from '../../../components';
import { formatIngredientName, formatRecipeAmount } from '../../../utils/ingredientAmounts';
import { LIMITS } from '../../../utils/limits';
import { formatKcal, scaleMacros } from '../../../utils/macros';
import { IngredientForm } from './IngredientForm';
import type { IngredientChoice } from './ingredientSchema';
import { IngredientSearch } from './IngredientSearch';
import { type RecipeForm } from './recipeForm';
import { listTagLabels } from './recipeTags';

function describeIngredient(ingredient: RecipeIngredient): string {
  const { macrosPerUnit, quantity, exclusionTags } = ingredient;
  const nutrition = macrosPerUnit ? formatKcal(scaleMacros(macrosPerUnit, quantity)) : 'no macros';
  const contents = exclusionTags ? listTagLabels(exclusionTags).join(', ') : 'Check allergens';
  return [formatRecipeAmount(ingredient, 'metric'), nutrition, contents].filter(Boolean).join(' · ');
}

export function IngredientsCard({ form }: { form: RecipeForm }) {
  const { field, fieldState } = useController({ control: form.control, name: 'ingredients' });
  const ingredients = field.value;
  const [isOpen, setIsOpen] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
  const [editedIndex, setEditedIndex] = useState(0);
  const [choice, setChoice] = useState<IngredientChoice>();

  /** The index past the last ingredient adds a new one. */
  function openSheet(index: number) {
    setEditedIndex(index);
    setChoice(ingredients[index]);
    setIsOpen(true);
  }

  function saveIngredient(ingredient: RecipeIngredient) {
    field.onChange([...ingredients.slice(0, editedIndex), ingredient, ...ingredients.slice(editedIndex + 1)]);
    setIsOpen(false);
  }

  return (
    <Card>
      <CardHeader title="Ingredients" subtitle="For one serving" />
      {ingredients.length > 0 && (
        <RowGroup variant="plain">
          {ingredients.map((ingredient, index) => (
            <ListRow
              key={index}
              title={formatIngredientName(ingredient.name)}
              subtitle={describeIngredient(ingredient)}
              subtitleTone={ingredient.exclusionTags ? 'muted' : 'amber'}
              onPress={() => openSheet(index)}
              control={
                <IconButton
                  icon="close"
                  label={`Remove ${ingredient.name}`}
                  variant="plain"
                  tone="muted"
                  size={28}
                  onPress={() => field.onChange(ingredients.filter((other) => other !== ingredient))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <FieldMessage error={fieldState.error?.message} />
      {ingredients.length < LIMITS.MAX_INGREDIENT_COUNT && (
        <Button
          label="Add ingredient"
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => openSheet(ingredients.length)}
        />
      )}
      <Sheet title="Add an ingredient" isVisible={isOpen && !choice} onClose={() => setIsOpen(false)}>
        <IngredientSearch onSelect={setChoice} />
      </Sheet>
      <Sheet
        title="Ingredient"
        isVisible={isOpen && choice !== undefined}
        hasUnsavedChanges={isDirty}
        onClose={() => setIsOpen(false)}
      >
        {choice && <IngredientForm choice={choice} onSubmit={saveIngredient} onDirtyChange={setIsDirty} />}
      </Sheet>
    </Card>
  );
}
