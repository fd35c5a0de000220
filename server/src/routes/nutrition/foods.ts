import { z } from 'zod';
import { createTextSchema, MAX_SEARCH_LENGTH } from '../../schemas/common.js';
import { foodSchema } from '../../schemas/nutrition/nutrition.js';
import { ACCESS } from '../../services/access.js';
import { searchFoods } from '../../services/nutrition/foodSearch.js';
import { defineRoute } from '../defineRoute.js';

export const foodRoutes = [
  defineRoute({
    operationId: 'searchFoods',
    summary: 'Search the USDA foods, most likely food first',
    method: 'get',
    path: '/foods',
    access: ACCESS.subscriberOrStaff,
    query: z.object({ search: createTextSchema(1, MAX_SEARCH_LENGTH) }),
    response: z.array(foodSchema),
    handle: ({ context, query }) => searchFoods(context, query.search),
  }),
];
