import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { IngredientList, IngredientListRow, RecipeIngredient } from '../../../api/generated';
import { zRecipeInput } from '../../../api/generated/zod.gen';
import {
  Button,
  Card,
  CardHeader,
  FieldMessage,
  ListRow,
  RowGroup,
  Sheet,
  Stack,
  Stepper,
} from '../../../components';
import { LIMITS } from '../../../utils/limits';
import { getNumberRange } from '../../../utils/numbers';
import { formatServings } from '../shared/mealLabels';
import { IngredientForm } from './IngredientForm';
import { IngredientRow, UnreadLineRow } from './IngredientRows';
import type { IngredientChoice } from './ingredientSchema';
import { IngredientSearch } from './IngredientSearch';
import { PasteIngredientsSheet } from './PasteIngredientsSheet';
import type { RecipeForm } from './recipeForm';

const YIELD_RANGE = getNumberRange(zRecipeInput.shape.yieldServings.unwrap());

export function IngredientsCard({ form: { control } }: { form: RecipeForm }) {
  const { field, fieldState } = useController({ control, name: 'ingredients' });
  const { field: unreadField, fieldState: unreadState } = useController({ control, name: 'unreadLines' });
  const { field: yieldField } = useController({ control, name: 'yieldServings' });
  const ingredients = field.value;
  const unreadLines = unreadField.value;
  const [openSheet, setOpenSheet] = useState<'ingredient' | 'paste' | null>(null);
  const [isDirty, setIsDirty] = useState(false);
  /** The index past the last ingredient adds a new one, which replaces `unreadLine` if that is set. */
  const [target, setTarget] = useState<{ index: number; unreadLine?: IngredientListRow }>({ index: 0 });
  const [choice, setChoice] = useState<IngredientChoice>();
  const closeSheet = () => setOpenSheet(null);

  function editIngredient(index: number, unreadLine?: IngredientListRow) {
    setTarget({ index, unreadLine });
    setChoice(ingredients[index] ?? unreadLine?.food ?? undefined);
    setOpenSheet('ingredient');
  }

  function removeUnreadLine(line: IngredientListRow) {
    unreadField.onChange(unreadLines.filter((other) => other !== line));
  }

  function saveIngredient(ingredient: RecipeIngredient) {
    field.onChange([
      ...ingredients.slice(0, target.index),
      ingredient,
      ...ingredients.slice(target.index + 1),
    ]);
    if (target.unreadLine) removeUnreadLine(target.unreadLine);
    closeSheet();
  }

  function addList({ rows, yieldServings }: IngredientList) {
    const readIngredients = rows.flatMap(({ food, quantity, text }) =>
      food && quantity ? { ...food, quantity, pastedText: text } : [],
    );
    field.onChange([...ingredients, ...readIngredients]);
    unreadField.onChange([...unreadLines, ...rows.filter(({ quantity }) => !quantity)]);
    if (yieldServings && ingredients.length === 0) yieldField.onChange(yieldServings);
    closeSheet();
  }

  return (
    <Card>
      <CardHeader title="Ingredients" subtitle="Amounts for the whole recipe" />
      <ListRow
        title="Makes"
        control={
          <Stepper
            label="servings"
            {...YIELD_RANGE}
            value={yieldField.value}
            onChange={yieldField.onChange}
            formatValue={formatServings}
          />
        }
      />
      {ingredients.length + unreadLines.length > 0 && (
        <RowGroup variant="plain">
          {ingredients.map((ingredient, index) => (
            <IngredientRow
              key={index}
              ingredient={ingredient}
              onPress={() => editIngredient(index)}
              onRemove={() => field.onChange(ingredients.filter((other) => other !== ingredient))}
            />
          ))}
          {unreadLines.map((line, index) => (
            <UnreadLineRow
              key={`unread-${index}`}
              line={line}
              onPress={() => editIngredient(ingredients.length, line)}
              onRemove={() => removeUnreadLine(line)}
            />
          ))}
        </RowGroup>
      )}
      <FieldMessage error={unreadState.error?.message ?? fieldState.error?.message} />
      {ingredients.length < LIMITS.MAX_INGREDIENT_COUNT && (
        <Stack gap="sm">
          <Button
            label="Add ingredient"
            icon="add"
            variant="secondary"
            size="small"
            onPress={() => editIngredient(ingredients.length)}
          />
          <Button
            label="Paste a list"
            icon="clipboard-outline"
            variant="secondary"
            size="small"
            onPress={() => setOpenSheet('paste')}
          />
        </Stack>
      )}
      <PasteIngredientsSheet isVisible={openSheet === 'paste'} onRead={addList} onClose={closeSheet} />
      <Sheet
        title="Add an ingredient"
        subtitle={target.unreadLine?.text}
        isVisible={openSheet === 'ingredient' && !choice}
        onClose={closeSheet}
      >
        <IngredientSearch initialText={target.unreadLine?.name} onSelect={setChoice} />
      </Sheet>
      <Sheet
        title="Ingredient"
        subtitle={target.unreadLine?.text ?? ingredients[target.index]?.pastedText}
        isVisible={openSheet === 'ingredient' && choice !== undefined}
        hasUnsavedChanges={isDirty}
        onClose={closeSheet}
      >
        {choice && (
          <IngredientForm
            choice={choice}
            yieldServings={yieldField.value}
            onSubmit={saveIngredient}
            onDirtyChange={setIsDirty}
          />
        )}
      </Sheet>
    </Card>
  );
}
