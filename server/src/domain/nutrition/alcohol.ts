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

const KCAL_PER_ALCOHOL_GRAM = 7;

/** The same for a source that lists the alcohol: adds the calories of `alcoholG` to `carbsG`. */
export function addAlcoholToCarbs(macros: Macros, alcoholG: number): Macros & { hasAlcohol: boolean } {
  return {
    ...macros,
    carbsG: macros.carbsG + (alcoholG * KCAL_PER_ALCOHOL_GRAM) / 4,
    hasAlcohol: alcoholG > 0,
  };
}
