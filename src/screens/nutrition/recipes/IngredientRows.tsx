import type { IngredientListRow } from '../../../api/generated';
import { IconButton, ListRow } from '../../../components';
import { formatIngredientName, formatRecipeAmount } from '../../../utils/ingredientAmounts';
import { formatKcal, scaleMacros } from '../../../utils/macros';
import type { FormIngredient } from './recipeForm';
import { listTagLabels } from './recipeTags';

interface RowActions {
  onPress: () => void;
  onRemove: () => void;
}

function describeIngredient(ingredient: FormIngredient): string {
  const { macrosPerUnit, quantity, exclusionTags, pastedText } = ingredient;
  const nutrition = macrosPerUnit ? formatKcal(scaleMacros(macrosPerUnit, quantity)) : 'no macros';
  const contents = exclusionTags ? listTagLabels(exclusionTags).join(', ') : 'Check allergens';
  const summary = [formatRecipeAmount(ingredient, 'metric'), nutrition, contents].filter(Boolean).join(' · ');
  return pastedText ? `${summary}\nFrom “${pastedText}”` : summary;
}

function RemoveButton({ name, onPress }: { name: string; onPress: () => void }) {
  return (
    <IconButton
      icon="close"
      label={`Remove ${name}`}
      variant="plain"
      tone="muted"
      size={28}
      onPress={onPress}
    />
  );
}

export function IngredientRow({
  ingredient,
  onPress,
  onRemove,
}: RowActions & { ingredient: FormIngredient }) {
  return (
    <ListRow
      title={formatIngredientName(ingredient.name)}
      subtitle={describeIngredient(ingredient)}
      subtitleTone={ingredient.exclusionTags ? 'muted' : 'amber'}
      onPress={onPress}
      control={<RemoveButton name={ingredient.name} onPress={onRemove} />}
    />
  );
}

/** A pasted line that lacks a food or an amount. */
export function UnreadLineRow({ line, onPress, onRemove }: RowActions & { line: IngredientListRow }) {
  return (
    <ListRow
      title={line.text}
      subtitle={line.food ? 'Tap to set the amount' : 'Tap to choose the food'}
      subtitleTone="amber"
      icon="help"
      iconTone="amber"
      onPress={onPress}
      control={<RemoveButton name={line.text} onPress={onRemove} />}
    />
  );
}
