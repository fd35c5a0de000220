import { sql } from 'drizzle-orm';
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

/** A product with at least this many scans is also in the smaller index, which a search reads first. */
export const isPopularProduct = sql`scan_count >= 5`;

/** Packaged foods that an operator imported from Open Food Facts. Nutrients describe 100 g or 100 ml. */
export const products = pgTable(
  'products',
  {
    /** The result of `normalizeBarcode`. */
    barcode: text().primaryKey(),
    name: text().notNull(),
    brand: text(),
    ...createMacroColumns(),
    fiberG: doublePrecision(),
    hasAlcohol: boolean().notNull(),
    servingGrams: doublePrecision(),
    packageGrams: doublePrecision(),
    scanCount: integer().notNull(),
    stems: text().array().notNull(),
  },
  (table) => [
    index('products_stems_index').using('gin', sql`array_to_tsvector(${table.stems})`),
    index('products_popular_stems_index')
      .using('gin', sql`array_to_tsvector(${table.stems})`)
      .where(isPopularProduct),
  ],
);
