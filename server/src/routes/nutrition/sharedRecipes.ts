import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { sharedRecipeSchema } from '../../schemas/nutrition/sharedRecipes.js';
import { ACCESS } from '../../services/access.js';
import { getSharedRecipe } from '../../services/nutrition/sharedRecipes.js';
import { defineRoute } from '../defineRoute.js';

export const sharedRecipeRoutes = [
  defineRoute({
    operationId: 'getSharedRecipe',
    summary: "Get a recipe of a member's thread, with its conflicts with the member's restrictions",
    method: 'get',
    path: '/members/{memberId}/shared-recipes/{recipeId}',
    access: ACCESS.subscriberOrStaff,
    params: z.object({ recipeId: idSchema }),
    response: sharedRecipeSchema,
    handle: ({ context, actor, member, params }) =>
      getSharedRecipe(context, actor, member.id, params.recipeId),
  }),
];
