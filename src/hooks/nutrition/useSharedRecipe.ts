import { useQuery } from '@tanstack/react-query';

import { getSharedRecipeOptions } from '../../api/generated/@tanstack/react-query.gen';

/** Idle without `recipeId`. Not cached between uses, since `conflicts` follows the member's current intake. */
export function useSharedRecipe(memberId: string, recipeId: string | undefined) {
  return useQuery({
    ...getSharedRecipeOptions({ path: { memberId, recipeId: recipeId ?? '' } }),
    enabled: recipeId !== undefined,
    gcTime: 0,
  });
}
