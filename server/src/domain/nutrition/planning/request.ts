import type { LocalDate } from '../../dates.js';
import type { MealSlot } from '../../enums.js';
import type { CookingPreferences, RecipeRating } from '../cookingPreferences.js';
import type { DietaryRestrictions } from '../exclusions.js';
import type { Macros } from '../macros.js';
import type { NutrientTotals } from '../mealPlanTolerance.js';
import type { PlannableRecipe } from '../portions.js';

export interface CookableRecipe extends PlannableRecipe {
  prepMinutes: number | null;
  keepsDays: number;
}

export interface MealPlanRequest<Recipe = CookableRecipe> {
  /** The date of the first day. */
  from: LocalDate;
  /** One target for each day to plan, seven at most. */
  dailyTargets: readonly NutrientTotals[];
  recipes: readonly Recipe[];
  restrictions: DietaryRestrictions;
  preferences: CookingPreferences;
  /** The member's ratings, by recipe id. */
  ratings?: ReadonlyMap<string, RecipeRating>;
  /** Recipes of earlier weeks or of the replaced draft, which the plan avoids where the targets allow. */
  recentRecipeIds?: ReadonlySet<string>;
  /** The dinner recipes of the week before and the week after. The plan repeats one of them at most. */
  adjacentDinnerIds?: ReadonlySet<string>;
  /** The meals already eaten on each day. Their slots are skipped, and their macros count toward the target. */
  dailyEatenMeals?: readonly (readonly (Macros & { slot: MealSlot; recipeId: string })[])[];
}
