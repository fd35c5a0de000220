import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  MAX_SEARCH_LENGTH,
  pageQuerySchema,
} from '../../schemas/common.js';
import { mealSlotSchema } from '../../schemas/nutrition/nutrition.js';
import {
  catalogIngredientSchema,
  dislikeMatchSchema,
  exclusionTagsSchema,
  ingredientListInputSchema,
  ingredientListSchema,
  ingredientNameSchema,
  recipeInputSchema,
  recipeSchema,
  recipeTitleSchema,
} from '../../schemas/nutrition/recipes.js';
import { dislikesSchema } from '../../schemas/onboarding/onboarding.js';
import { ACCESS } from '../../services/access.js';
import { matchDislikes } from '../../services/nutrition/dislikeMatches.js';
import { readIngredientList } from '../../services/nutrition/ingredientLists.js';
import {
  listCatalogIngredients,
  saveRecipe,
  setRecipeArchived,
  suggestIngredientTags,
} from '../../services/nutrition/recipeEditing.js';
import {
  countMissingStarterRecipes,
  getRecipe,
  listRecipes,
  loadStarterRecipes,
  presentRecipe,
} from '../../services/nutrition/recipeLibrary.js';
import { defineRoute } from '../defineRoute.js';

const recipeParamsSchema = z.object({ recipeId: idSchema });

export const recipeRoutes = [
  defineRoute({
    operationId: 'listRecipes',
    summary: 'List recipes in title order',
    method: 'get',
    path: '/recipes',
    access: ACCESS.staff,
    query: pageQuerySchema.extend({
      cursor: recipeTitleSchema.optional(),
      search: createTextSchema(0, MAX_SEARCH_LENGTH).optional(),
      slot: mealSlotSchema.optional(),
      status: z.enum(['active', 'archived']).default('active'),
    }),
    response: createPageSchema(recipeSchema),
    handle: ({ context, query }) =>
      listRecipes(context, { ...query, isArchived: query.status === 'archived' }),
  }),
  defineRoute({
    operationId: 'getRecipe',
    summary: 'Get a recipe',
    method: 'get',
    path: '/recipes/{recipeId}',
    access: ACCESS.staff,
    params: recipeParamsSchema,
    response: recipeSchema,
    handle: async ({ context, params }) => presentRecipe(await getRecipe(context, params.recipeId)),
  }),
  defineRoute({
    operationId: 'saveRecipe',
    summary: 'Create or replace a recipe',
    method: 'put',
    path: '/recipes/{recipeId}',
    access: ACCESS.staff,
    params: recipeParamsSchema,
    body: recipeInputSchema,
    response: recipeSchema,
    handle: async ({ context, params, body }) =>
      presentRecipe(await saveRecipe(context, params.recipeId, body)),
  }),
  defineRoute({
    operationId: 'setRecipeArchived',
    summary: 'Archive or restore a recipe',
    method: 'patch',
    path: '/recipes/{recipeId}',
    access: ACCESS.staff,
    params: recipeParamsSchema,
    body: z.object({ isArchived: z.boolean() }),
    response: recipeSchema,
    handle: async ({ context, params, body }) =>
      presentRecipe(await setRecipeArchived(context, params.recipeId, body.isArchived)),
  }),
  defineRoute({
    operationId: 'countMissingStarterRecipes',
    summary: 'Count the starter recipes that the library lacks',
    method: 'get',
    path: '/starter-recipes',
    access: ACCESS.lead,
    response: z.object({ missingCount: z.int() }),
    handle: ({ context }) => countMissingStarterRecipes(context),
  }),
  defineRoute({
    operationId: 'loadStarterRecipes',
    summary: 'Add the starter recipes that the library lacks',
    method: 'post',
    path: '/starter-recipes',
    access: ACCESS.lead,
    response: z.object({ addedCount: z.int() }),
    handle: ({ context }) => loadStarterRecipes(context),
  }),
  defineRoute({
    operationId: 'listCatalogIngredients',
    summary: 'List the ingredient table',
    method: 'get',
    path: '/ingredients',
    access: ACCESS.staff,
    response: z.array(catalogIngredientSchema),
    handle: () => listCatalogIngredients(),
  }),
  defineRoute({
    operationId: 'suggestIngredientTags',
    summary: "Suggest an ingredient's exclusion tags from its name and USDA food group",
    method: 'get',
    path: '/ingredient-tags',
    access: ACCESS.staff,
    query: z.object({ name: ingredientNameSchema, ndbNumber: createTextSchema(1, 5).optional() }),
    response: exclusionTagsSchema,
    handle: ({ context, query }) => suggestIngredientTags(context, query),
  }),
  defineRoute({
    operationId: 'readIngredientList',
    summary: 'Match each line of a pasted ingredient list to a food and a quantity; stores nothing',
    method: 'post',
    path: '/ingredient-lists',
    access: ACCESS.staff,
    body: ingredientListInputSchema,
    response: ingredientListSchema,
    handle: ({ context, body }) => readIngredientList(context, body.text),
  }),
  defineRoute({
    operationId: 'matchDislikes',
    summary: 'List what each dislike rules out in the recipe library; stores nothing',
    method: 'post',
    path: '/dislike-matches',
    access: ACCESS.history,
    body: z.object({ entries: dislikesSchema }),
    response: z.array(dislikeMatchSchema),
    handle: ({ context, body }) => matchDislikes(context, body.entries),
  }),
];
