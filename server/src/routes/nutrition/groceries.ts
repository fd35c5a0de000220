import { z } from 'zod';
import { MAX_GROCERY_DAYS } from '../../domain/nutrition/groceries.js';
import { createDateRangeSchema, createTextSchema, idSchema, logFields } from '../../schemas/common.js';
import { groceryListSchema } from '../../schemas/nutrition/groceries.js';
import { ingredientNameSchema, ingredientUnitSchema } from '../../schemas/nutrition/recipes.js';
import { ACCESS } from '../../services/access.js';
import {
  generateGroceryList,
  getGroceryList,
  saveGroceryCheck,
  saveManualGroceryItem,
  uncheckGroceries,
} from '../../services/nutrition/groceries.js';
import { defineRoute } from '../defineRoute.js';

const { updatedAt } = logFields;
const rangeSchema = createDateRangeSchema(MAX_GROCERY_DAYS);

export const groceryRoutes = [
  defineRoute({
    operationId: 'getGroceryList',
    summary: "Get the member's grocery list",
    method: 'get',
    path: '/members/{memberId}/grocery-list',
    access: ACCESS.history,
    response: groceryListSchema,
    handle: ({ context, member }) => getGroceryList(context, member),
  }),
  defineRoute({
    operationId: 'generateGroceryList',
    summary: 'Replace the generated items with the ingredients of 1 to 7 days of meals',
    method: 'put',
    path: '/members/{memberId}/grocery-list',
    access: ACCESS.subscriber,
    body: rangeSchema,
    response: groceryListSchema,
    async handle({ context, member, body }) {
      await generateGroceryList(context, member.id, body);
      return getGroceryList(context, member);
    },
  }),
  defineRoute({
    operationId: 'saveGroceryCheck',
    summary: 'Check or uncheck a generated item by name and unit; the newer updatedAt wins',
    method: 'put',
    path: '/members/{memberId}/grocery-list/checks',
    access: ACCESS.queuedLog,
    body: z.object({
      name: ingredientNameSchema,
      unit: ingredientUnitSchema,
      isChecked: z.boolean(),
      purchase: z
        .object({ quantity: z.number().min(0).max(100_000_000), range: rangeSchema })
        .optional()
        .meta({
          description: 'The quantity and range on screen at the check. Defaults to those of the stored list.',
        }),
      updatedAt,
    }),
    handle: ({ context, member, body }) => saveGroceryCheck(context, member, body),
  }),
  defineRoute({
    operationId: 'saveManualGroceryItem',
    summary: 'Add, check or delete a manual item; the newer updatedAt wins',
    method: 'put',
    path: '/members/{memberId}/grocery-list/items/{itemId}',
    access: ACCESS.queuedLog,
    params: z.object({ itemId: idSchema }),
    body: z.object({
      name: createTextSchema(1, 100),
      isChecked: z.boolean(),
      isDeleted: z.boolean(),
      updatedAt,
    }),
    handle: ({ context, member, params, body }) =>
      saveManualGroceryItem(context, member, { ...body, id: params.itemId }),
  }),
  defineRoute({
    operationId: 'uncheckGroceries',
    summary: 'Clear every check made up to updatedAt',
    method: 'post',
    path: '/members/{memberId}/grocery-list/resets',
    access: ACCESS.queuedLog,
    body: z.object({ updatedAt }),
    handle: ({ context, member, body }) => uncheckGroceries(context, member, body),
  }),
];
