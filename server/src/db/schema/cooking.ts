import { date, doublePrecision, integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { MEAL_STATUSES } from '../../domain/nutrition/batches.js';
import { MEAL_VARIETIES, RECIPE_RATINGS } from '../../domain/nutrition/cookingPreferences.js';
import { createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';
import { mealSlotEnum, recipes } from './nutrition.js';

export const mealVarietyEnum = pgEnum('meal_variety', MEAL_VARIETIES);
export const mealStatusEnum = pgEnum('meal_status', MEAL_STATUSES);
export const recipeRatingEnum = pgEnum('recipe_rating', RECIPE_RATINGS);

/** A member without a row has DEFAULT_COOKING_PREFERENCES. */
export const cookingPreferences = pgTable('cooking_preferences', {
  memberId: createOwnerIdColumn().primaryKey(),
  householdSize: integer().notNull(),
  weeknightMinutes: integer().notNull(),
  shoppingWeekday: integer(),
  variety: mealVarietyEnum().notNull(),
});

/** The member's own changes to a planned meal. They belong to the slot, so they outlast a new publication. */
export const mealAdjustments = pgTable(
  'meal_adjustments',
  {
    memberId: createOwnerIdColumn(),
    date: date().notNull(),
    slot: mealSlotEnum().notNull(),
    status: mealStatusEnum().notNull(),
    /** A smaller portion, which applies while the slot has the recipe `recipeId`. */
    reducedServings: doublePrecision(),
    recipeId: uuid()
      .notNull()
      .references(() => recipes.id),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.date, table.slot] })],
);

export const recipeRatings = pgTable(
  'recipe_ratings',
  {
    memberId: createOwnerIdColumn(),
    recipeId: uuid()
      .notNull()
      .references(() => recipes.id),
    /** Null after a rating is withdrawn, so that an older write cannot restore it. */
    rating: recipeRatingEnum(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.recipeId] })],
);
