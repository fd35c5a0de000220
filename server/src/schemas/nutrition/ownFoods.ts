import { z } from 'zod';
import { MAX_OWN_FOOD_ITEMS, OWN_FOOD_KINDS } from '../../domain/nutrition/foodItems.js';
import { createTextSchema, timestampInputSchema, timestampSchema } from '../common.js';
import { foodItemInputSchema, foodItemSchema, foodUnitSchema } from './nutrition.js';

const ownFoodKindSchema = z.enum(OWN_FOOD_KINDS).meta({ id: 'OwnFoodKind' });

export const ownFoodInputSchema = z
  .object({
    kind: ownFoodKindSchema,
    name: createTextSchema(1, 200),
    items: z.array(foodItemInputSchema).min(1).max(MAX_OWN_FOOD_ITEMS),
    portions: z
      .array(z.object({ unit: foodUnitSchema, grams: z.number().positive() }))
      .max(MAX_OWN_FOOD_ITEMS),
    cookedGrams: z.number().min(1).max(30_000).nullable(),
    servingCount: z.number().min(1).max(100).nullable(),
    barcode: z
      .string()
      .regex(/^\d{8,14}$/)
      .nullable(),
    isStarred: z.boolean(),
    isDeleted: z.boolean(),
    updatedAt: timestampInputSchema,
  })
  .refine(({ kind, items }) => kind === 'meal' || kind === 'recipe' || items.length === 1, {
    path: ['items'],
    message: 'kinds food and favorite must have exactly 1 item',
  })
  .refine(
    ({ kind, cookedGrams, servingCount }) => kind !== 'recipe' || (cookedGrams ?? servingCount) !== null,
    {
      path: ['servingCount'],
      message: 'kind recipe requires cookedGrams or servingCount',
    },
  )
  .meta({ id: 'OwnFoodInput' });

export const ownFoodSchema = z
  .object({
    id: z.uuid(),
    kind: ownFoodKindSchema,
    name: z.string(),
    items: z.array(foodItemSchema).meta({
      description:
        'One serving of a food or favorite, the foods of a meal, or the ingredients of a whole recipe.',
    }),
    portions: z.array(z.object({ unit: z.string(), grams: z.number() })),
    cookedGrams: z.number().nullable(),
    servingCount: z.number().nullable(),
    barcode: z.string().nullable(),
    isStarred: z.boolean(),
    isDeleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'OwnFood' });
