import {
  boolean,
  date,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { MEAL_SLOTS } from '../../domain/enums.js';
import { idColumn, macroColumns, timestampColumn } from '../columns.js';
import { ownerIdColumn } from './accounts.js';

export const mealSlotEnum = pgEnum('meal_slot', MEAL_SLOTS);

export const recipes = pgTable('recipes', {
  id: idColumn(),
  title: text().notNull(),
  ...macroColumns(),
});

export const mealPlanEntries = pgTable(
  'meal_plan_entries',
  {
    memberId: ownerIdColumn(),
    date: date().notNull(),
    slot: mealSlotEnum().notNull(),
    recipeId: uuid()
      .notNull()
      .references(() => recipes.id),
    servings: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.date, table.slot] })],
);

export const foodLogs = pgTable(
  'food_logs',
  {
    memberId: ownerIdColumn(),
    id: uuid().notNull(),
    date: date().notNull(),
    name: text().notNull(),
    grams: doublePrecision(),
    ...macroColumns(),
    /** Set when the row is the snapshot of a planned meal that she marked as eaten. */
    plannedSlot: mealSlotEnum(),
    isDeleted: boolean().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.id] }), index().on(table.memberId, table.date)],
);
