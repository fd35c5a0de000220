import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import {
  getRecipe,
  matchDislikes,
  type ListRecipesData,
  type SuggestIngredientTagsData,
} from '../../api/generated';
import {
  countMissingStarterRecipesOptions,
  getRecipeOptions,
  listCatalogIngredientsOptions,
  listRecipesInfiniteOptions,
  loadStarterRecipesMutation,
  readIngredientListMutation,
  saveRecipeMutation,
  setRecipeArchivedMutation,
  suggestIngredientTagsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { createQueryKey } from '../../api/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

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
  return useQuery({ ...listCatalogIngredientsOptions(), staleTime: 'static' });
}

export function useIngredientTagSuggestion(query: SuggestIngredientTagsData['query'], isEnabled: boolean) {
  return useQuery({
    ...suggestIngredientTagsOptions({ query }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

/** The operation is a POST, which keeps `entries` out of URLs and logs, so it has no generated query. */
export function useDislikeMatches(entries: string[]) {
  return useQuery({
    queryKey: createQueryKey('matchDislikes', { body: { entries } }),
    queryFn: async ({ signal }) =>
      (await matchDislikes({ body: { entries }, signal, throwOnError: true })).data,
    placeholderData: keepPreviousData,
  });
}

export function useSaveRecipe() {
  return useMutation(saveRecipeMutation());
}

export function useSetRecipeArchived() {
  return useMutation(setRecipeArchivedMutation());
}

export function useReadIngredientList() {
  return useMutation({ ...readIngredientListMutation(), meta: { skipsInvalidation: true } });
}

export function useMissingStarterRecipeCount(): number {
  return useQuery(countMissingStarterRecipesOptions()).data?.missingCount ?? 0;
}

export function useLoadStarterRecipes() {
  return useMutation({
    ...loadStarterRecipesMutation(),
    meta: { awaitedOperations: ['listRecipes', 'countMissingStarterRecipes'] },
  });
}
