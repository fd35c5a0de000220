import { drawSpots } from './carriers.js';
import { blendColors, type Dish, tintColors } from './dish.js';
import { filterFoods, listPieceFoods, type PieceFood } from './foods.js';
import { drawGarnishes, drawMixture, drawPiece, drawRow, drawSectors, drawWedges, SHAPES } from './pieces.js';
import {
  clipMarkup,
  type Colors,
  createEllipsePath,
  createBlobPath,
  darkenColor,
  drawRaised,
  fillCircle,
  fillPath,
  mixColors,
  ORIGIN,
  placeMarkup,
  repeatMarkup,
  strokePath,
  toPoint,
} from './svg.js';
import { TEXTURES } from './textures.js';
import { drawBowl, drawPlate, drawSkillet, drawTray, FOOD_RADIUS } from './vessels.js';

const WEDGE_CENTER = toPoint(140, 112);
const SWIRL_PATH = 'M4 0q22 -8 20 16q-10 34 -46 12q-32 -38 8 -68q60 -24 78 36q8 72 -70 80';
const BROTH_COLORS: Colors = ['#f3cf7a', '#d9a344'];
const EGG_COLORS: Colors = ['#fbdf86', '#dc9c3c'];

const isLeaf = ({ shape }: PieceFood) => shape === 'leaf';
const isWhole = ({ shape }: PieceFood) => SHAPES[shape].isWhole;

function drawFinish({ foods, random }: Dish, radius = 112): string {
  return drawGarnishes(foods, radius, random) + drawWedges(foods, WEDGE_CENTER, random);
}

/** The heaviest base, so that oats with yogurt show as yogurt. */
function findBase({ foods }: Dish) {
  return filterFoods(foods, 'base').sort((left, right) => right.grams - left.grams)[0];
}

function drawBase(dish: Dish, radius = FOOD_RADIUS): string {
  const base = findBase(dish);
  return base ? TEXTURES[base.texture](tintColors(dish, base.colors, 0.45), radius, dish.random) : '';
}

/** The first sauce, lightened by a second one such as coconut milk. */
function getSauceColors(dish: Dish): Colors {
  const sauces = filterFoods(dish.foods, 'sauce').map(({ colors }) => colors);
  const [first = BROTH_COLORS, second = first] = sauces;
  return tintColors(dish, [mixColors(first[0], second[0], 0.45), mixColors(first[1], second[1], 0.45)], 0.55);
}

/** Mixes the dish's pieces, and lays the first whole one, such as a fillet, on top. */
function drawMixedPieces(
  { foods, random }: Dish,
  radius: number,
  options: { coverage: number; scale?: number },
) {
  const pieces = listPieceFoods(foods);
  const whole = pieces.find(isWhole);
  const mixture = drawMixture(
    pieces.filter((food) => food !== whole),
    radius,
    random,
    options,
  );
  if (whole?.shape === 'friedEgg')
    return (
      mixture + repeatMarkup(3, (index) => drawPiece(whole, toPoint(index * 120 - 80, radius / 2), random))
    );
  return mixture + (whole ? placeMarkup(ORIGIN, drawRow(whole, 80, random), -28) : '');
}

/** A base with a pile of each food on it. Without a base, the piles fill the bowl. */
export function drawComposedBowl(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const pieces = listPieceFoods(foods);
  const leaves = pieces.length > 1 && !findBase(dish) ? pieces.find(isLeaf) : undefined;
  const filling = leaves ? TEXTURES.leaves(leaves.colors, FOOD_RADIUS, random) : drawBase(dish);
  const piles = pieces.filter((food) => food !== leaves);
  const totalDegrees = leaves || !filling ? 360 : Math.min(280, 40 + piles.length * 90);
  const sectors = drawSectors(piles, FOOD_RADIUS, random, { totalDegrees, innerRadius: filling ? 30 : 0 });
  return drawBowl(glaze, filling) + sectors + drawFinish(dish);
}

/** Pieces tossed through a base, as in fried rice or a grain salad. */
export function drawTossedBowl(dish: Dish): string {
  const filling = drawBase(dish);
  const pieces = drawMixedPieces(
    dish,
    FOOD_RADIUS - 6,
    filling ? { coverage: 0.6 } : { coverage: 1.25, scale: 1.3 },
  );
  return drawBowl(dish.glaze, filling) + pieces + drawFinish(dish);
}

/** Fruit on porridge, yogurt or a smoothie. A base that does not fill the bowl is sprinkled on top. */
export function drawSweetBowl(dish: Dish): string {
  const { foods, glaze, random, title } = dish;
  const base = findBase(dish);
  const isBlended = !base || /smoothie|acai/.test(title);
  const filling = isBlended ? TEXTURES.cream(blendColors(dish), FOOD_RADIUS, random) : drawBase(dish);
  const clusters = filterFoods(foods, 'base')
    .filter((food) => food !== base && food.texture === 'oats')
    .map((food): PieceFood => ({ ...food, role: 'piece', shape: 'crumble', colors: ['#e9c48a', '#bd8646'] }));
  const piles = [...listPieceFoods(foods), ...clusters];
  const totalDegrees = Math.min(290, 70 + piles.length * 90);
  return (
    drawBowl(glaze, filling) +
    drawSectors(piles, FOOD_RADIUS - 10, random, { totalDegrees, innerRadius: 40 }) +
    drawGarnishes(foods, 100, random, 1.15)
  );
}

/** Soup, stew, chili or curry. Noodles and lentils lie in the liquid, and a grain beside it. */
export function drawSoup(dish: Dish): string {
  const { glaze, random, title } = dish;
  const base = findBase(dish);
  const colors = getSauceColors(dish);
  const isThin = /soup|broth|ramen|pho\b/.test(title);
  let filling = TEXTURES.broth(colors, FOOD_RADIUS + 2, random);
  if (base?.texture === 'noodles') filling += `<g opacity=".85">${drawBase(dish, 112)}</g>`;
  if (base?.texture === 'lentils')
    filling = TEXTURES.lentils([mixColors(colors[0], base.colors[0], 0.7), colors[1]], FOOD_RADIUS, random);
  const [, cream] = filterFoods(dish.foods, 'sauce').sort((left, right) => right.grams - left.grams);
  if (cream) filling += strokePath(SWIRL_PATH, cream.colors[0], 9, 0.8);
  const hasSideGrain = base?.texture === 'rice' || base?.texture === 'granules';
  const sideGrain = hasSideGrain
    ? clipMarkup(
        'bowl',
        createEllipsePath(FOOD_RADIUS + 2),
        placeMarkup(
          [-92, -84],
          fillCircle([3, 4], 132, '#2a1500', 0.2) + TEXTURES[base.texture](base.colors, 132, random),
        ),
      )
    : '';
  const coverage = base?.texture === 'lentils' ? 0.5 : isThin ? 0.5 : 0.72;
  return (
    drawBowl(glaze, filling) +
    drawMixedPieces(dish, FOOD_RADIUS - 8, { coverage }) +
    sideGrain +
    drawFinish(dish, 96)
  );
}

/** Noodles under a ladle of sauce, or tossed with the pieces when there is no sauce. */
export function drawPasta(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const noodles = filterFoods(foods, 'base').find(({ texture }) => texture === 'noodles');
  const nest = drawPlate(glaze) + (noodles ? TEXTURES.noodles(noodles.colors, 156, random) : '');
  if (filterFoods(foods, 'sauce').length === 0)
    return nest + drawMixedPieces(dish, 136, { coverage: 0.58 }) + drawFinish(dish);
  const cream = filterFoods(foods, 'base').find(({ texture }) => texture === 'curds' || texture === 'cream');
  const [light, dark] = getSauceColors(dish);
  const addCream = (color: string) => mixColors(color, '#ffd9a8', cream ? 0.35 : 0);
  const sauce =
    drawRaised(createBlobPath(104, 0.13, random, 18), addCream(dark)) +
    fillPath(createBlobPath(84, 0.15, random), addCream(light), 0.7);
  return nest + sauce + drawMixedPieces(dish, 92, { coverage: 0.72, scale: 0.85 }) + drawFinish(dish, 84);
}

export function drawSkilletDish(dish: Dish): string {
  const { foods, random } = dish;
  const hasSauce = filterFoods(foods, 'sauce').length > 0;
  const bottom = hasSauce
    ? TEXTURES.broth(getSauceColors(dish), FOOD_RADIUS + 6, random)
    : fillCircle(ORIGIN, FOOD_RADIUS, '#8a5626');
  return (
    drawSkillet(bottom) +
    drawMixedPieces(dish, FOOD_RADIUS + 2, { coverage: hasSauce ? 0.85 : 1.25, scale: 1.1 }) +
    drawFinish(dish)
  );
}

/** A frittata, a savory pancake or a pizza, cut into wedges. */
export function drawFrittata(dish: Dish): string {
  const { foods, random } = dish;
  const [light, dark] = findBase(dish)?.colors ?? EGG_COLORS;
  const pieces = listPieceFoods(foods).filter(({ stems }) => !stems.includes('egg'));
  const round =
    fillPath(createBlobPath(164, 0.015, random, 24), dark) +
    fillPath(createBlobPath(152, 0.03, random, 24), light) +
    drawSpots(dark, 148, random);
  const cuts = repeatMarkup(6, (index) =>
    strokePath(`M0 0L${toPoint(index * 60 + 15, 160)}`, darkenColor(dark, 0.35), 3, 0.75),
  );
  return (
    drawSkillet(round) +
    drawMixture(pieces, 140, random, { coverage: 0.42, scale: 0.9 }) +
    cuts +
    drawGarnishes(foods, 116, random)
  );
}

export function drawTrayBake(dish: Dish): string {
  return drawTray() + drawSectors(listPieceFoods(dish.foods), 162, dish.random) + drawFinish(dish);
}

/** Each food in its own place, with a mound of the base. */
export function drawComposedPlate(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const hasBase = findBase(dish) !== undefined;
  const mound = hasBase ? placeMarkup(toPoint(160, 66), drawBase(dish, 86)) : '';
  const sectors = drawSectors(listPieceFoods(foods), 158, random, {
    totalDegrees: hasBase ? 255 : 360,
    innerRadius: 14,
  });
  return drawPlate(glaze) + mound + sectors + drawFinish(dish, 100);
}
