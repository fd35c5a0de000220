import { CARRIERS, drawSpots } from './carriers.js';
import { type Dish, tintColors } from './dish.js';
import { filterFoods, listPieceFoods, type PieceFood } from './foods.js';
import { diceFood, drawGarnishes, drawMixture, drawPiece, drawWedges, SHAPES } from './pieces.js';
import {
  clipMarkup,
  type Colors,
  createBlobPath,
  createEllipsePath,
  darkenColor,
  drawRaised,
  fillCircle,
  fillEllipse,
  fillPath,
  ORIGIN,
  placeMarkup,
  type Point,
  repeatMarkup,
  strokePath,
  toPoint,
} from './svg.js';
import { drawPlate } from './vessels.js';

const TORTILLA_COLORS: Colors = ['#f3dca0', '#d6ac62'];
const DOUGH_COLORS: Colors = ['#dfb47a', '#b07f44'];

const findCarrier = ({ foods }: Dish) => filterFoods(foods, 'carrier')[0];

/** The foods that go inside. Fruit in a savory dish is served beside it. */
function listFillings({ foods }: Dish): PieceFood[] {
  const savoryFoods = listPieceFoods(foods).filter(({ role }) => role !== 'fruit');
  return savoryFoods.length > 0 ? savoryFoods : listPieceFoods(foods);
}

function drawToppings(dish: Dish, radius: number): string {
  const { foods, random } = dish;
  const spread = filterFoods(foods, 'base', 'sauce').find(({ texture }) =>
    ['cream', 'curds', 'broth'].includes(texture),
  );
  const pieces = listPieceFoods(foods);
  const egg = pieces.find(({ shape }) => shape === 'friedEgg');
  const scale = Math.min(0.9, radius / 58);
  return (
    (spread
      ? drawRaised(createBlobPath(radius + 3, 0.07, random), spread.colors[spread.role === 'sauce' ? 1 : 0])
      : '') +
    drawMixture(
      pieces.filter((food) => food !== egg),
      radius + 2,
      random,
      { coverage: spread ? 0.9 : 1.15, scale },
    ) +
    (egg ? drawPiece(egg, ORIGIN, random, radius / 66) : '') +
    drawGarnishes(foods, radius * 0.8, random, 0.8)
  );
}

/** Toast, rice cakes or any other carrier, served open. */
export function drawOpenCarriers(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const food = findCarrier(dish);
  const { centers, draw, toppings } = CARRIERS[food?.carrier ?? 'toast'];
  const drawCopy = (center: Point, index: number) => {
    const toppingMarkup = toppings.centers.map((point) =>
      placeMarkup(point, drawToppings(dish, toppings.radius)),
    );
    return placeMarkup(
      center,
      draw(food?.colors ?? DOUGH_COLORS, random) + toppingMarkup.join(''),
      index * 22 - 12,
    );
  };
  return (
    drawPlate(glaze) +
    placeMarkup(ORIGIN, centers.map(drawCopy).join(''), 0, 1.1) +
    drawWedges(foods, toPoint(centers.length > 2 ? 90 : 122, 130), random)
  );
}

function drawTaco(dish: Dish): string {
  const { foods, random } = dish;
  const [light, dark] = findCarrier(dish)?.colors ?? TORTILLA_COLORS;
  const filling = [-62, 62, 0].map((x) =>
    placeMarkup(
      [x, x === 0 ? -16 : -4],
      drawMixture(listFillings(dish), 45, random, { coverage: 1.9, scale: 0.78 }) +
        drawGarnishes(foods, 30, random, 0.8),
    ),
  );
  const front = 'M-112 2Q0 22 112 2C104 86 -104 86 -112 2z';
  return (
    drawRaised('M-112 2C-104 -88 104 -88 112 2C104 86 -104 86 -112 2z', dark) +
    filling.join('') +
    drawRaised(front, light) +
    clipMarkup('taco', front, placeMarkup([0, 30], drawSpots(darkenColor(dark, 0.25), 100, random))) +
    strokePath('M-110 3Q0 23 110 3', dark, 3)
  );
}

/** Folded tortillas or pita pockets. */
export function drawTacos(dish: Dish): string {
  const offsets = findCarrier(dish)?.carrier === 'pita' ? [-56, 62] : [-84, 2, 88];
  const tacos = offsets.map((y) => placeMarkup([0, y], drawTaco(dish), 0, Math.abs(y) > 80 ? 1 : 1.14));
  return (
    drawPlate(dish.glaze) +
    placeMarkup(ORIGIN, tacos.join(''), -24) +
    drawWedges(dish.foods, [118, 78], dish.random)
  );
}

/** Two halves that show their filling. */
export function drawWrap(dish: Dish): string {
  const { glaze, random } = dish;
  const [light, dark] = findCarrier(dish)?.colors ?? TORTILLA_COLORS;
  const body = 'M-62 -62L-57 92Q-55 126 0 126T57 92L62 -62z';
  const drawHalf = () =>
    drawRaised(body, light) +
    clipMarkup(
      'wrap',
      body,
      placeMarkup([0, 44], drawSpots(darkenColor(dark, 0.25), 90, random)) +
        fillPath('M34 -62h30V130H20Q40 60 34 -62z', dark, 0.4),
    ) +
    strokePath('M-59 10Q0 44 50 106M59 24Q30 50 10 62', dark, 3) +
    fillCircle([0, -62], 63, dark) +
    fillCircle([0, -62], 60, light) +
    fillCircle([0, -62], 53, darkenColor(dark, 0.3)) +
    placeMarkup(
      [0, -62],
      clipMarkup(
        'filling',
        createEllipsePath(54),
        drawMixture(listFillings(dish), 58, random, { coverage: 1.8, scale: 0.68 }),
      ),
    );
  return drawPlate(glaze) + placeMarkup([-62, -6], drawHalf(), -10) + placeMarkup([62, 14], drawHalf(), 12);
}

/** Rolled balls, coated in the garnishes. */
export function drawBites(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const ball = { shape: 'ball', colors: tintColors(dish, DOUGH_COLORS, 0.9) } as const;
  const garnishes = filterFoods(foods, 'garnish');
  const drawOats = () =>
    repeatMarkup(7, () => fillEllipse(toPoint(random(0, 360), random(8, 34)), 5, 3, '#f6e6c4', 0.85));
  const balls = [...[0, 1, 2, 3, 4, 5].map((index) => toPoint(index * 60 + 10, 94)), ORIGIN].map(
    (center) =>
      drawPiece(ball, center, random, 1.65, 0) +
      placeMarkup(center, drawOats() + drawGarnishes(garnishes, 32, random, 0.9)),
  );
  return drawPlate(glaze) + balls.join('');
}

export function drawSkewers(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const pieces = listPieceFoods(foods).map(diceFood);
  const drawSkewer = () =>
    strokePath('M-165 0H165', '#a9763e', 6) +
    repeatMarkup(6, (index) => {
      const piece = pieces[index % pieces.length];
      if (!piece) return '';
      const colors =
        piece.role === 'protein'
          ? ([piece.colors[1], darkenColor(piece.colors[1], 0.35)] as const)
          : piece.colors;
      return drawPiece({ ...piece, colors }, [index * 43 - 108, 0], random, 22 / SHAPES[piece.shape].radius);
    });
  const skewers = [-68, 0, 68].map((y) => placeMarkup([0, y], drawSkewer())).join('');
  return (
    drawPlate(glaze) +
    placeMarkup(ORIGIN, skewers, -35) +
    drawGarnishes(foods, 100, random) +
    drawWedges(foods, [80, 112], random)
  );
}

/** A small bowl of dip, with the other foods around it. */
export function drawDip(dish: Dish): string {
  const { foods, glaze, random } = dish;
  const pieces = listPieceFoods(foods);
  const dip = pieces.find(({ shape }) => shape === 'dollop') ?? filterFoods(foods, 'drizzle', 'base')[0];
  const dippers = pieces.filter((food) => food !== dip);
  const ring = repeatMarkup(18, (index) => {
    const food = dippers[Math.floor((index * dippers.length) / 18)];
    if (!food) return '';
    const shape = food.shape === 'coin' || food.shape === 'strip' ? 'stick' : food.shape;
    return drawPiece(
      { ...food, shape },
      toPoint(index * 20, 108),
      random,
      shape === 'stick' ? 1.55 : 1.1,
      index * 20 + 75,
    );
  });
  const ramekin =
    drawRaised(createEllipsePath(74), '#faf6ee') +
    (dip ? drawPiece({ shape: 'dollop', colors: dip.colors }, ORIGIN, random, 1.62) : '');
  return drawPlate(glaze) + ring + ramekin + drawGarnishes(filterFoods(foods, 'garnish'), 46, random);
}
