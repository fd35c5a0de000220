import { useState } from 'react';

import type { ExclusionTag } from '../../../api/generated';
import { useIngredientTagSuggestion } from '../../../hooks/nutrition/useRecipes';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { IngredientChoice } from './ingredientSchema';

/** The selected tags, plus any tag suggested by a name change since the selection. */
export function useIngredientTags(choice: IngredientChoice, typedName: string) {
  const name = useDebouncedValue(typedName.trim());
  const needsSuggestion = name !== '' && (!choice.exclusionTags || name !== choice.name);
  const query = useIngredientTagSuggestion({ name, ndbNumber: choice.ndbNumber }, needsSuggestion);
  const suggestedTags = (needsSuggestion && query.data) || [];
  const [answer, setAnswer] = useState({ tags: choice.exclusionTags, seenTags: [] as ExclusionTag[] });
  const newTags = suggestedTags.filter((tag) => !answer.seenTags.includes(tag));

  return {
    /** Undefined while unanswered; empty for "None of these". */
    tags: newTags.length > 0 ? [...new Set([...(answer.tags ?? []), ...newTags])] : answer.tags,
    setTags: (tags: ExclusionTag[] | undefined) => setAnswer({ tags, seenTags: suggestedTags }),
    hasSuggestion: newTags.length > 0,
    isEdited: answer.tags !== choice.exclusionTags,
    isChecking: name !== typedName.trim() || query.isFetching,
  };
}
