import { z } from 'zod';
import { createTextSchema, MAX_SEARCH_LENGTH } from '../../schemas/common.js';
import { foodSearchSchema, productLookupSchema } from '../../schemas/nutrition/foodSearch.js';
import { foodSchema } from '../../schemas/nutrition/nutrition.js';
import { ACCESS } from '../../services/access.js';
import { searchFoods } from '../../services/nutrition/foodSearch.js';
import { searchLoggableFoods } from '../../services/nutrition/loggableFoods.js';
import { findProduct } from '../../services/nutrition/products.js';
import { defineRoute } from '../defineRoute.js';

export const foodRoutes = [
  defineRoute({
    operationId: 'searchFoods',
    summary: 'Search the USDA reference foods for a recipe ingredient, most likely food first',
    method: 'get',
    path: '/foods',
    access: ACCESS.subscriberOrStaff,
    query: z.object({ search: createTextSchema(1, MAX_SEARCH_LENGTH) }),
    response: z.array(foodSchema),
    handle: ({ context, query }) => searchFoods(context, query.search),
  }),
  defineRoute({
    operationId: 'searchLoggableFoods',
    summary: 'Search recipes, everyday foods and products, with the amount that the text asks for',
    method: 'get',
    path: '/food-search',
    access: ACCESS.subscriberOrStaff,
    query: z.object({ search: createTextSchema(1, MAX_SEARCH_LENGTH) }),
    response: foodSearchSchema,
    handle: ({ context, query }) => searchLoggableFoods(context, query.search),
  }),
  defineRoute({
    operationId: 'findProduct',
    summary: 'Find the imported product that has a UPC or EAN barcode',
    method: 'get',
    path: '/products/{barcode}',
    access: ACCESS.subscriberOrStaff,
    params: z.object({ barcode: z.string().regex(/^\d{8,14}$/) }),
    response: productLookupSchema,
    handle: async ({ context, params }) => ({ product: await findProduct(context, params.barcode) }),
  }),
];
