import { filterFoods, type Food } from './foods.js';
import { type Colors, lightenColor, mixColors, type Random } from './svg.js';

export interface Dish {
  /** In lowercase. */
  title: string;
  foods: Food[];
  glaze: string;
  random: Random;
}

const MILK_COLOR = '#fbf1dc';

/** Applies the dish's first tint, such as cocoa or curry powder, to `colors`. */
export function tintColors({ foods }: Dish, colors: Colors, fraction = 0.7): Colors {
  const [tint] = filterFoods(foods, 'tint');
  if (!tint) return colors;
  return [mixColors(colors[0], tint.colors[0], fraction), mixColors(colors[1], tint.colors[1], fraction)];
}

/** The colors of the dish's foods blended with milk. A banana adds none. */
export function blendColors(dish: Dish): Colors {
  const [source] = dish.foods
    .filter(
      (food) =>
        (food.role === 'fruit' && !food.stems.includes('banana')) ||
        ('shape' in food && food.shape === 'leaf'),
    )
    .sort((left, right) => right.grams - left.grams);
  const color = source ? mixColors(source.colors[1], MILK_COLOR, 0.42) : MILK_COLOR;
  return tintColors(dish, [lightenColor(color, 0.3), color], 0.78);
}
