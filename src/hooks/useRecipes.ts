import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getRecipe, type ListRecipesData } from '../api/generated';
import {
  getRecipeOptions,
  listCatalogIngredientsOptions,
  listRecipesInfiniteOptions,
  loadStarterRecipesMutation,
  saveRecipeMutation,
  setRecipeArchivedMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../api/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useRecipes(query: ListRecipesData['query']) {
  return usePagedQuery(listRecipesInfiniteOptions({ query }));
}

/** Not cached between visits, so that the editor never starts from an outdated recipe. */
export function useRecipe(recipeId: string) {
  return useQuery({ ...getRecipeOptions({ path: { recipeId } }), gcTime: 0 });
}

export async function fetchRecipe(recipeId: string) {
  return (await getRecipe({ path: { recipeId }, throwOnError: true })).data;
}

export function useCatalogIngredients() {
  return useQuery({ ...listCatalogIngredientsOptions(), staleTime: Infinity });
}

function useRecipeInvalidation() {
  const queryClient = useQueryClient();
  return { onSuccess: () => invalidateOperations(queryClient, ['listRecipes', 'getMealPlanWeek']) };
}

export function useSaveRecipe() {
  return useMutation({ ...saveRecipeMutation(), ...useRecipeInvalidation() });
}

export function useSetRecipeArchived() {
  return useMutation({ ...setRecipeArchivedMutation(), ...useRecipeInvalidation() });
}

export function useLoadStarterRecipes() {
  return useMutation({ ...loadStarterRecipesMutation(), ...useRecipeInvalidation() });
}
