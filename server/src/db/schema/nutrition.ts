import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { MEAL_SLOTS } from '../../domain/enums.js';
import type { GroceryAmount, Purchase } from '../../domain/nutrition/groceries.js';
import type { RecipeIngredient } from '../../domain/nutrition/recipeIngredients.js';
import { bytea, createIdColumn, createMacroColumns, createTimestampColumn } from '../columns.js';
import { createOwnerIdColumn } from './accounts.js';
import { createMediaIdColumn, mediaFiles } from './media.js';
import { exclusionTagEnum } from './members.js';

export const mealSlotEnum = pgEnum('meal_slot', MEAL_SLOTS);

/** A rendered illustration or photo. `id` is a hash of its source, so equal content shares one row. */
export const recipePictures = pgTable('recipe_pictures', {
  id: text().primaryKey(),
  /** Null for an illustration. */
  photoId: uuid().references(() => mediaFiles.id, { onDelete: 'cascade' }),
  image: bytea().notNull(),
  /** Null for a picture from a release before 0.2.2, until `renderRecipePicturesJob` has run. */
  thumbnail: bytea(),
});

/** Macros and ingredient quantities describe one serving. */
export const recipes = pgTable(
  'recipes',
  {
    id: createIdColumn(),
    title: text().notNull(),
    slots: mealSlotEnum().array().notNull(),
    prepMinutes: integer(),
    /** The servings that the recipe makes as its author wrote it. The editor scales the ingredients by it. */
    yieldServings: integer().notNull().default(1),
    /** The days after cooking on which leftovers may be eaten; 0 for a dish that is eaten fresh. */
    keepsDays: integer().notNull().default(0),
    ingredients: jsonb().$type<RecipeIngredient[]>().notNull(),
    steps: text().array().notNull(),
    /** The tags of the ingredients, and any that the author added for the whole recipe. */
    exclusionTags: exclusionTagEnum().array().notNull(),
    ...createMacroColumns(),
    isUnsafeInPregnancy: boolean().notNull().default(false),
    isArchived: boolean().notNull().default(false),
    photoId: createMediaIdColumn(),
    /** Set by `renderRecipePicturesJob`, so it lags an edit. */
    pictureId: text().references(() => recipePictures.id, { onDelete: 'set null' }),
    /** The title in the starter library, so that loading it again skips a renamed recipe. */
    starterTitle: text().unique(),
  },
  (table) => [uniqueIndex('recipes_title_index').on(sql`lower(${table.title})`)],
);

/** An immutable copy of a recipe, as it was when a meal was planned with it. */
export const recipeRevisions = pgTable('recipe_revisions', {
  id: text().primaryKey(),
  recipeId: uuid()
    .notNull()
    .references(() => recipes.id),
  title: text().notNull(),
  prepMinutes: integer(),
  ingredients: jsonb().$type<RecipeIngredient[]>().notNull(),
  steps: text().array().notNull(),
  exclusionTags: exclusionTagEnum().array().notNull(),
  ...createMacroColumns(),
});

const createMealKeyColumns = () => ({
  memberId: createOwnerIdColumn(),
  date: date().notNull(),
  slot: mealSlotEnum().notNull(),
});

/** The published plan. */
export const mealPlanEntries = pgTable(
  'meal_plan_entries',
  {
    ...createMealKeyColumns(),
    recipeId: uuid()
      .notNull()
      .references(() => recipes.id),
    recipeRevisionId: text()
      .notNull()
      .references(() => recipeRevisions.id),
    servings: doublePrecision().notNull(),
    /** The calories that the coach published. Every swap is measured against it. */
    plannedKcal: integer().notNull(),
    /** The recipe that the member's latest swap replaced, which Undo can restore. */
    previousRecipeId: uuid().references(() => recipes.id),
    /** Meals of one group and revision are cooked in batches, as far as the recipe keeps. Null is cooked alone. */
    batchGroupId: uuid(),
    /** The people who eat the meal, including the member. */
    dinerCount: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.date, table.slot] }),
    index().on(table.recipeId, table.date),
    index().on(table.memberId, table.recipeId),
    index().on(table.batchGroupId, table.recipeRevisionId),
  ],
);

/** Unpublished changes, visible to staff only. A row without a recipe removes the slot's meal. */
export const mealPlanDrafts = pgTable(
  'meal_plan_drafts',
  {
    ...createMealKeyColumns(),
    recipeId: uuid().references(() => recipes.id),
    servings: doublePrecision(),
    /** The calories of the drafted portion, which a later recipe edit or swap is refitted to. */
    plannedKcal: integer(),
    /** The slot's published recipe when the row was written. */
    baseRecipeId: uuid().references(() => recipes.id),
    batchGroupId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.date, table.slot] }),
    check('servings_with_recipe', sql`(${table.recipeId} is null) = (${table.servings} is null)`),
  ],
);

/** The latest request on the member's whole draft, which identifies a repeat after a lost response. */
export const mealDraftRequests = pgTable('meal_draft_requests', {
  memberId: createOwnerIdColumn().primaryKey(),
  /** Of the request and the draft version that it produced. */
  hash: text().notNull(),
  result: jsonb(),
});

export const foodLogs = pgTable(
  'food_logs',
  {
    memberId: createOwnerIdColumn(),
    id: uuid().notNull(),
    date: date().notNull(),
    name: text().notNull(),
    grams: doublePrecision(),
    /** The amount in a household unit, such as 2 and `slice`. */
    quantity: doublePrecision(),
    unit: text(),
    ...createMacroColumns(),
    /** Calories whose macros are unknown. They add to the 4/4/9 sum. */
    kcalWithoutMacros: doublePrecision().notNull().default(0),
    fiberG: doublePrecision(),
    /** The slot that the member chose. Null on a snapshot, and on a log from before slots existed. */
    slot: mealSlotEnum(),
    /** Set, with `recipeId` and `servings`, on the snapshot of a planned meal that is marked as eaten. */
    plannedSlot: mealSlotEnum(),
    recipeId: uuid().references(() => recipes.id),
    servings: doublePrecision(),
    isDeleted: boolean().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.id] }),
    uniqueIndex().on(table.memberId, table.date, table.plannedSlot),
    index()
      .on(table.memberId, table.recipeId)
      .where(sql`${table.recipeId} is not null`),
    // Covers the Roster's reads: protein per day, and the newest log.
    index('food_logs_day_index')
      .on(table.memberId, table.date, table.updatedAt, table.proteinG)
      .where(sql`not ${table.isDeleted}`),
  ],
);

/** The generated part of a member's list. Regenerating replaces the row. */
export const groceryLists = pgTable('grocery_lists', {
  memberId: createOwnerIdColumn().primaryKey(),
  rangeStart: date().notNull(),
  rangeEnd: date().notNull(),
  amounts: jsonb().$type<GroceryAmount[]>().notNull(),
});

/** Keyed by name and unit, so that a check persists when the list is regenerated. */
export const groceryChecks = pgTable(
  'grocery_checks',
  {
    memberId: createOwnerIdColumn(),
    name: text().notNull(),
    unit: text().$type<GroceryAmount['unit']>().notNull(),
    isChecked: boolean().notNull(),
    /** The item's quantity and the list's range when the check was made. */
    purchase: jsonb().$type<Purchase>().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.name, table.unit] })],
);

export const manualGroceryItems = pgTable(
  'manual_grocery_items',
  {
    memberId: createOwnerIdColumn(),
    id: uuid().notNull(),
    name: text().notNull(),
    isChecked: boolean().notNull(),
    isDeleted: boolean().notNull(),
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.id] })],
);
