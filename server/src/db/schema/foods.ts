import { boolean, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createMacroColumns } from '../columns.js';

/** The USDA foods. Macros describe 100 g. */
export const foods = pgTable(
  'foods',
  {
    ndbNumber: text().primaryKey(),
    description: text().notNull(),
    foodGroup: text().notNull(),
    ...createMacroColumns(),
    hasAlcohol: boolean().notNull(),
    portionDescription: text(),
    portionGrams: doublePrecision(),
    stems: text().array().notNull(),
    obscurity: doublePrecision().notNull(),
  },
  (table) => [index().using('gin', table.stems)],
);

/** The vocabulary of `foods.stems`, for completing and correcting a query. */
export const foodStems = pgTable(
  'food_stems',
  { stem: text().primaryKey(), foodCount: integer().notNull() },
  (table) => [index('food_stems_trigram_index').using('gist', table.stem.op('gist_trgm_ops'))],
);
