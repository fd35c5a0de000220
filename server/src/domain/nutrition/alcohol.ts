import { calculateKcal, type Macros } from './macros.js';

const ALCOHOLIC_DRINK = /^alcoholic beverages?\b|^beverages,.*\b(wine|beer|lager|malt liquor|hard cider)\b/i;
/** A smaller surplus per 100 g is rounding in the source data. */
const MIN_ALCOHOL_KCAL = 5;

/**
 * Calories are always 4·P + 4·C + 9·F, which omits alcohol. For an alcoholic drink, this adds the
 * calories that USDA lists beyond that sum to `carbsG`.
 */
export function countAlcoholAsCarbs(
  food: Macros & { description: string; listedKcal: number },
): Macros & { hasAlcohol: boolean } {
  const { proteinG, carbsG, fatG } = food;
  const surplusKcal = food.listedKcal - calculateKcal(food);
  const hasAlcohol = ALCOHOLIC_DRINK.test(food.description) && surplusKcal >= MIN_ALCOHOL_KCAL;
  return { proteinG, carbsG: hasAlcohol ? carbsG + surplusKcal / 4 : carbsG, fatG, hasAlcohol };
}
