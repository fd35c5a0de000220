import { drawSpots } from './carriers.js';
import { blendColors, type Dish, tintColors } from './dish.js';
import { filterFoods, listPieceFoods, type PieceFood } from './foods.js';
import { drawGarnishes, drawMixture, drawPiece, SHAPES } from './pieces.js';
import {
  clipMarkup,
  type Colors,
  createRectPath,
  darkenColor,
  drawRaised,
  fillEllipse,
  fillPath,
  lightenColor,
  placeMarkup,
  type Point,
  repeatMarkup,
  strokePath,
} from './svg.js';
import { TEXTURES } from './textures.js';
import { drawBackdrop, drawPlate } from './vessels.js';

const GLASS_PATH = 'M-76 -112H76L60 126Q58 146 0 146T-60 126z';
const JAR_PATH = 'M-84 -72H84Q100 -56 100 -30V104Q100 136 66 138H-66Q-100 136 -100 104V-30Q-100 -56 -84 -72z';
const PANCAKE_COLORS: Colors = ['#f8dfa4', '#d9953f'];
const SYRUP_COLOR = '#b3621a';

/** Pieces heaped on an ellipse at `center`, each seen from above. */
function drawHeap({ random }: Dish, foods: PieceFood[], [x, y]: Point, halfWidth: number): string {
  const stepCount = Math.max(1, Math.round(halfWidth / 17));
  return repeatMarkup(3, (rowIndex) => {
    const count = stepCount + (rowIndex === 1 ? 1 : 0);
    return repeatMarkup(count, (index) => {
      const food = foods[(index + rowIndex) % foods.length];
      if (!food) return '';
      const point: Point = [
        x + (index - (count - 1) / 2) * 30 + random(-3, 3),
        y + rowIndex * 15 - 18 + random(-3, 3),
      ];
      return drawPiece(food, point, random, Math.min(1.3, 21 / SHAPES[food.shape].radius));
    });
  });
}

function drawFlatGarnishes({ foods, random }: Dish, [x, y]: Point, radius: number): string {
  const garnishes = drawGarnishes(filterFoods(foods, 'garnish'), radius, random);
  return `<g transform="translate(${x} ${y}) scale(1 .55)">${garnishes}</g>`;
}

export function drawGlass(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const [light, dark] = blendColors(dish);
  const fruits = filterFoods(foods, 'fruit');
  const drink =
    fillPath(createRectPath(170, 240, 0, [0, 30]), dark) +
    strokePath('M-80 0q40 -26 80 0t80 -6M-80 62q40 -22 80 0t80 -6', light, 16, 0.45) +
    fillPath('M44 -112h40V150H34z', '#2a1500', 0.1);
  return (
    drawBackdrop(glaze) +
    fillEllipse([6, 142], 88, 13, '#000000', 0.25) +
    fillPath(GLASS_PATH, '#ffffff', 0.25) +
    clipMarkup('glass', GLASS_PATH, drink) +
    fillEllipse([0, -90], 74, 13, light) +
    strokePath('M18 -90L38 -150L74 -166', '#fdf8ee', 11) +
    strokePath(GLASS_PATH, '#ffffff', 4, 0.7) +
    strokePath('M-56 -66L-45 104', '#ffffff', 8, 0.4) +
    (fruits[0] ? drawPiece(fruits[0], [-70, -112], random, 30 / SHAPES[fruits[0].shape].radius, -20) : '') +
    drawHeap(dish, fruits, [88, 112], 34) +
    drawHeap(dish, fruits, [-96, 116], 17)
  );
}

/** A layered jar: the base, fruit against the glass, and a heap of fruit on top. */
export function drawJar(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const fruits = listPieceFoods(foods).filter(({ role }) => role !== 'protein');
  const [bottomBase, topBase = bottomBase] = filterFoods(foods, 'base');
  const hasChia = foods.some(({ stems }) => stems.includes('chia'));
  const drawLayer = (base: typeof bottomBase) =>
    TEXTURES[base?.texture ?? 'cream'](
      tintColors(dish, base?.colors ?? ['#fffaf0', '#f0e6d2'], 0.95),
      150,
      random,
    );
  const fruitBand = fruits[0]
    ? fillPath('M-104 14q52 -16 104 0t104 0v44q-52 16 -104 0t-104 0z', fruits[0].colors[1], 0.8) +
      [-64, 0, 64]
        .map((x) => placeMarkup([x, 36], drawMixture(fruits, 32, random, { coverage: 0.9, scale: 0.9 })))
        .join('')
    : '';
  const layers =
    placeMarkup([0, 40], drawLayer(bottomBase)) +
    clipMarkup('upper', createRectPath(210, 110, 0, [0, -24]), drawLayer(topBase)) +
    (hasChia
      ? repeatMarkup(150, () => fillEllipse([random(-100, 100), random(-66, 136)], 2, 1.5, '#4a4240', 0.7))
      : '') +
    fruitBand +
    fillPath('M70 -72h34V140H62Q76 40 70 -72z', '#2a1500', 0.1);
  return (
    drawBackdrop(glaze) +
    fillEllipse([6, 138], 108, 13, '#000000', 0.25) +
    strokePath('M44 -80L92 -146', '#d5d9df', 12) +
    clipMarkup('jar', JAR_PATH, layers) +
    strokePath(JAR_PATH, '#ffffff', 4, 0.7) +
    strokePath('M-82 -26V96', '#ffffff', 8, 0.4) +
    drawHeap(dish, fruits, [0, -94], 68) +
    drawFlatGarnishes(dish, [0, -96], 62) +
    fillPath(createRectPath(184, 16, 8, [0, -68]), '#e9f1f3', 0.9)
  );
}

export function drawPancakes(dish: Dish): string {
  const { foods, glaze } = dish;
  const [light, dark] = tintColors(dish, PANCAKE_COLORS);
  const stack = repeatMarkup(4, (index) => {
    const [x, y] = [index % 2 === 0 ? 3 : -3, 50 - index * 27];
    return (
      fillEllipse([x, y + 22], 126, 62, darkenColor(dark, 0.3), 0.6) +
      fillEllipse([x, y + 16], 128, 62, light) +
      fillEllipse([x, y], 124, 58, dark)
    );
  });
  const syrup =
    'M-78 -36C-70 -78 66 -80 80 -38Q88 -14 62 0V40q-8 14 -16 0V10Q20 18 -6 14V66q-9 15 -18 0V12Q-84 0 -78 -36z';
  return (
    drawPlate(glaze) +
    stack +
    fillEllipse([-8, -36], 98, 42, lightenColor(dark, 0.2)) +
    fillPath(syrup, SYRUP_COLOR, 0.8) +
    strokePath('M-15 22V58M54 8V34', '#ffffff', 3, 0.35) +
    drawHeap(dish, filterFoods(foods, 'fruit'), [0, -46], 40) +
    drawFlatGarnishes(dish, [0, -30], 76)
  );
}

/** A sandwich or burger with one layer per food, proteins at the bottom. */
export function drawSandwich(dish: Dish): string {
  const { foods, glaze, random, title } = dish;
  const [light, dark] = filterFoods(foods, 'carrier')[0]?.colors ?? PANCAKE_COLORS;
  const fillings = [...listPieceFoods(foods), ...filterFoods(foods, 'garnish', 'drizzle')].slice(0, 4);
  const bottomY = 24 + fillings.length * 12;
  const topY = bottomY - 22 - fillings.length * 24;
  const layers = fillings.map(({ colors, role }, index) => {
    const y = bottomY - 30 - index * 24;
    const path =
      role === 'protein'
        ? createRectPath(250, 34, 17, [0, y])
        : `M-128 ${y - 12}h256v18${'q-16 20 -32 0'.repeat(8)}z`;
    return drawRaised(path, colors[1]) + strokePath(`M-108 ${y + 2}H108`, colors[0], 5, 0.7);
  });
  const drawSlice = (y: number) =>
    drawRaised(createRectPath(256, 44, 16, [0, y]), dark) +
    fillPath(createRectPath(240, 30, 10, [0, y]), light);
  const bun =
    drawRaised(`M-124 ${topY + 6}c0 -116 248 -116 248 0q-124 14 -248 0z`, dark) +
    placeMarkup([0, topY - 34], drawSpots('#fff3d6', 40, random));
  return (
    drawPlate(glaze) +
    drawSlice(bottomY) +
    layers.join('') +
    (/burger/.test(title) ? bun : drawSlice(topY - 16))
  );
}
