import {
  boolean,
  doublePrecision,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { type FoodItem, OWN_FOOD_KINDS } from '../../domain/nutrition/foodItems.js';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';

export const ownFoodKindEnum = pgEnum('own_food_kind', OWN_FOOD_KINDS);

/** A member's saved foods, meals and recipes. Food logs copy their values and do not reference them. */
export const ownFoods = pgTable(
  'own_foods',
  {
    memberId: createOwnerIdColumn(),
    id: uuid().notNull(),
    kind: ownFoodKindEnum().notNull(),
    name: text().notNull(),
    /** One serving of a food or favorite, the foods of a meal, or the ingredients of a whole recipe. */
    items: jsonb().$type<FoodItem[]>().notNull(),
    /** The household units of a favorite. */
    portions: jsonb().$type<{ unit: string; grams: number }[]>().notNull(),
    /** A recipe has `cookedGrams`, `servingCount` or both. */
    cookedGrams: doublePrecision(),
    servingCount: doublePrecision(),
    barcode: text(),
    isStarred: boolean().notNull(),
    isDeleted: boolean().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.id] })],
);
