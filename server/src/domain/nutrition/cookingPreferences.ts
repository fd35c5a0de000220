import type { MealSlot } from '../enums.js';

export const MEAL_VARIETIES = ['simple', 'varied'] as const;
export type MealVariety = (typeof MEAL_VARIETIES)[number];

export interface CookingPreferences {
  /** The number of people who eat dinner, including the member. */
  householdSize: number;
  /** The longest cooking session from Monday to Friday. */
  weeknightMinutes: number;
  /** From 0 for Sunday to 6 for Saturday; null without a fixed day. */
  shoppingWeekday: number | null;
  variety: MealVariety;
}

export const DEFAULT_COOKING_PREFERENCES: CookingPreferences = {
  householdSize: 1,
  weeknightMinutes: 30,
  shoppingWeekday: null,
  variety: 'simple',
};

export const RECIPE_RATINGS = ['love', 'not_again'] as const;
export type RecipeRating = (typeof RECIPE_RATINGS)[number];

export function countDiners(slot: MealSlot, { householdSize }: CookingPreferences): number {
  return slot === 'dinner' ? householdSize : 1;
}
