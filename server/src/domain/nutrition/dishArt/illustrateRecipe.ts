import type { RecipeIngredient } from '../recipeIngredients.js';
import {
  drawComposedBowl,
  drawComposedPlate,
  drawFrittata,
  drawPasta,
  drawSkilletDish,
  drawSoup,
  drawSweetBowl,
  drawTossedBowl,
  drawTrayBake,
} from './bowlDishes.js';
import type { Dish } from './dish.js';
import { chooseDishKind, type DishKind } from './dishKinds.js';
import { listFoods } from './foods.js';
import { drawBites, drawDip, drawOpenCarriers, drawSkewers, drawTacos, drawWrap } from './handheldDishes.js';
import { prepareFoods } from './preparations.js';
import { drawGlass, drawJar, drawPancakes, drawSandwich } from './sideViewDishes.js';
import { createRandom } from './svg.js';
import { chooseGlaze, VESSEL_DEFINITIONS } from './vessels.js';

const DRAW_FUNCTIONS: Record<DishKind, (dish: Dish) => string> = {
  bites: drawBites,
  composedBowl: drawComposedBowl,
  composedPlate: drawComposedPlate,
  dip: drawDip,
  frittata: drawFrittata,
  glass: drawGlass,
  jar: drawJar,
  openCarriers: drawOpenCarriers,
  pancakes: drawPancakes,
  pasta: drawPasta,
  sandwich: drawSandwich,
  skewers: drawSkewers,
  skillet: drawSkilletDish,
  soup: drawSoup,
  sweetBowl: drawSweetBowl,
  tacos: drawTacos,
  tossedBowl: drawTossedBowl,
  trayBake: drawTrayBake,
  wrap: drawWrap,
};

/** An SVG document that depends only on `recipe`. None of the recipe's text enters it. */
export function illustrateRecipe(recipe: {
  title: string;
  ingredients: readonly RecipeIngredient[];
}): string {
  const title = recipe.title.toLowerCase();
  const foods = prepareFoods(title, listFoods(recipe.ingredients));
  const random = createRandom(foods.flatMap(({ stems }) => stems).join());
  const markup = DRAW_FUNCTIONS[chooseDishKind(title, foods)]({
    title,
    foods,
    random,
    glaze: chooseGlaze(foods, random),
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-200 -200 400 400" stroke-linecap="round" stroke-linejoin="round">${VESSEL_DEFINITIONS}${markup}</svg>`;
}
