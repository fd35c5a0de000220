import { calculateKcal, type Macros } from './macros.js';
import { ALLOWED_SERVINGS, findClosestPortion, listPortions, type Portion } from './portions.js';

/**
 * Multiplies the calories of one day's `portions` by `factor`, which is at least 1, in quarter servings.
 * Each portion's rounding error carries over to the next, and none gets smaller.
 */
export function enlargePortions<Recipe extends Macros>(
  portions: Portion<Recipe>[],
  factor: number,
): Portion<Recipe>[] {
  let missingKcal = 0;
  return portions.map((portion) => {
    missingKcal += calculateKcal(portion) * factor;
    const options = listPortions(portion.recipe, { min: portion.servings, max: ALLOWED_SERVINGS.max });
    const enlargedPortion = findClosestPortion([portion, ...options], missingKcal);
    missingKcal -= enlargedPortion.kcal;
    return enlargedPortion;
  });
}
