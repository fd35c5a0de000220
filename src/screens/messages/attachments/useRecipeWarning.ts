import type { MessageAttachment } from '../../../api/generated';
import { useSharedRecipe } from '../../../hooks/nutrition/useSharedRecipe';
import { describeConflicts } from '../../recipeConflicts';

/** Checks an attached recipe against the member's restrictions. A check that fails also gives a `warning`. */
export function useRecipeWarning(memberId: string, attachment: MessageAttachment | null) {
  const recipeId = attachment?.kind === 'recipe' ? attachment.id : undefined;
  const { data: recipe, isLoading } = useSharedRecipe(memberId, recipeId);
  if (!recipeId || isLoading) return { isChecking: isLoading, warning: null };
  if (!recipe)
    return { isChecking: false, warning: "We couldn't check this recipe against what she avoids." };
  const warning = recipe.conflicts && `Has something she avoids: ${describeConflicts(recipe.conflicts)}.`;
  return { isChecking: false, warning };
}
