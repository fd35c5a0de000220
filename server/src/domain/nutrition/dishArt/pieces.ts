import { filterFoods, type Food, type PieceFood } from './foods.js';
import { PRODUCE_SHAPES } from './produceShapes.js';
import { PROTEIN_SHAPES } from './proteinShapes.js';
import type { Shape } from './shape.js';
import {
  type Colors,
  drawShadow,
  fillPath,
  listDiscPositions,
  mixColors,
  placeMarkup,
  type Point,
  type Random,
  repeatMarkup,
  roundNumber,
  strokePath,
  toPoint,
} from './svg.js';

export type ShapeName = keyof typeof PROTEIN_SHAPES | keyof typeof PRODUCE_SHAPES;
export const SHAPES: Record<ShapeName, Shape> = { ...PROTEIN_SHAPES, ...PRODUCE_SHAPES };

type Piece = { shape: ShapeName; colors: Colors };

const PILE_SCALE = 1.15;
const MAX_PILE_COUNT = 6;
const MAX_GARNISH_COUNT = 3;

export function drawPiece(
  { shape, colors }: Piece,
  [x, y]: Point,
  random: Random,
  scale = 1,
  degrees = random(0, 360),
) {
  const { outline, drawDetails } = SHAPES[shape];
  return (
    placeMarkup([x + scale, y + 2.4 * scale], drawShadow(outline), degrees, scale) +
    placeMarkup([x, y], fillPath(outline, colors[1]) + drawDetails(colors, random), degrees, scale)
  );
}

/** A fan of pieces, centered on the origin, that fits a disc of `radius`. */
export function drawRow(piece: Piece, radius: number, random: Random): string {
  const { row = { step: 0, maxCount: 1 }, radius: naturalRadius } = SHAPES[piece.shape];
  const scale = Math.min(1.2, Math.max(0.7, radius / naturalRadius));
  const count = Math.min(row.maxCount, Math.max(1, Math.round((2 * radius) / Math.abs(row.step * scale))));
  return repeatMarkup(count, (index) => {
    const offset = index - (count - 1) / 2;
    const point: Point = [offset * row.step * scale, offset ** 2 * 1.4];
    return drawPiece(
      piece,
      point,
      random,
      scale * (1.06 - offset ** 2 * 0.022),
      Math.sign(row.step) * offset * 5,
    );
  });
}

/** The form of `food` among other pieces. */
export function diceFood(food: PieceFood): PieceFood {
  if (!SHAPES[food.shape].row) return food;
  if (food.shape === 'spear') return { ...food, shape: 'stick' };
  const [light, dark] = food.colors;
  return {
    ...food,
    shape: 'chunk',
    colors:
      food.role === 'protein' ? [mixColors(light, dark, 0.3), dark] : [light, mixColors(light, dark, 0.5)],
  };
}

/** The square root keeps a small ingredient visible beside a large one. */
function calculateShares(foods: PieceFood[]): number[] {
  const weights = foods.map(({ grams, role }) => Math.sqrt(grams) * (role === 'protein' ? 1.15 : 1));
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / totalWeight);
}

/** Keeps a single food from hiding what lies under a partial cover, and leaves from hiding the other foods. */
function limitShare({ shape }: PieceFood, share: number, coverage: number): number {
  if (coverage >= 1) return share;
  return Math.min(share, shape === 'leaf' ? 0.3 : 0.55);
}

/** Mixes `foods` over a disc. At `coverage` 1 the pieces' areas add up to the disc's. */
export function drawMixture(
  foods: PieceFood[],
  radius: number,
  random: Random,
  { coverage = 1, scale = 1 } = {},
) {
  const shares = calculateShares(foods);
  const pieces = foods.map(diceFood).flatMap((food, foodIndex) => {
    const capacity = (radius / (SHAPES[food.shape].radius * scale)) ** 2;
    const count = Math.max(
      1,
      Math.round(capacity * coverage * limitShare(food, shares[foodIndex] ?? 0, coverage)),
    );
    return Array.from({ length: count }, () => food);
  });
  const getLayer = ({ shape }: PieceFood) => (shape === 'crumble' ? 0 : SHAPES[shape].radius < 12 ? 1 : 2);
  return (
    listDiscPositions(pieces.length, radius - 12 * scale, random(0, 360))
      .map(({ point }, index) => ({ point, order: (index * Math.SQRT2) % 1 }))
      // A second irrational step spreads each food evenly over the positions.
      .sort((left, right) => left.order - right.order)
      .flatMap(({ point }, index) => (pieces[index] ? { point, food: pieces[index] } : []))
      .sort((left, right) => getLayer(left.food) - getLayer(right.food))
      .map(({ point, food }) =>
        drawPiece(food, point, random, scale * random(0.88, 1.1) * (food.shape === 'leaf' ? 0.8 : 1)),
      )
      .join('')
  );
}

interface Sector {
  startDegrees: number;
  sweepDegrees: number;
  innerRadius: number;
  radius: number;
}

function drawSector(
  food: PieceFood,
  { startDegrees, sweepDegrees, innerRadius, radius }: Sector,
  random: Random,
) {
  const shape = SHAPES[food.shape];
  const middleDegrees = startDegrees + sweepDegrees / 2;
  const halfSine = Math.sin((Math.min(sweepDegrees, 180) * Math.PI) / 360);
  const inscribedRadius = (radius * halfSine) / (1 + halfSine);
  const center = toPoint(middleDegrees, sweepDegrees > 300 ? 0 : (radius - inscribedRadius) * 0.88);
  if (shape.row) return placeMarkup(center, drawRow(food, inscribedRadius, random), middleDegrees + 90);

  const outerRadius = radius - shape.radius * 0.85;
  const positions = listDiscPositions(
    Math.round(1.15 * (outerRadius / (shape.radius * PILE_SCALE)) ** 2),
    outerRadius,
  ).filter(
    ({ degrees, distance }) =>
      (degrees - startDegrees + 720) % 360 <= sweepDegrees && distance >= innerRadius,
  );
  const points = positions.length > 0 ? positions.map(({ point }) => point) : [center];
  return points.map((point) => drawPiece(food, point, random, PILE_SCALE * random(0.92, 1.1))).join('');
}

/** Gives each food a sector of a disc. The sectors take `totalDegrees` together, and the rest stays empty. */
export function drawSectors(
  foods: PieceFood[],
  radius: number,
  random: Random,
  { totalDegrees = 360, innerRadius = 0 } = {},
) {
  const shownFoods = foods.slice(0, MAX_PILE_COUNT);
  const shares = calculateShares(shownFoods);
  let startDegrees = 215;
  const sectors = shownFoods.map((food, index) => {
    const sweepDegrees = totalDegrees * (shares[index] ?? 0);
    const markup = drawSector(food, { startDegrees, sweepDegrees, innerRadius, radius }, random);
    startDegrees += sweepDegrees;
    return { markup, layer: food.shape === 'leaf' ? 0 : SHAPES[food.shape].row ? 2 : 1 };
  });
  return sectors
    .reverse()
    .sort((left, right) => left.layer - right.layer)
    .map(({ markup }) => markup)
    .join('');
}

function drawDrizzle([light, dark]: Colors, radius: number, random: Random): string {
  const step = roundNumber(radius / 4);
  const waves = repeatMarkup(5, (index) => {
    const height = roundNumber((index % 2 === 0 ? 1 : -1) * radius * random(0.55, 0.8));
    return `c${step * 0.1} ${height} ${step * 0.9} ${height} ${step} 0`;
  });
  const path = `M${-2.5 * step} 0${waves}`;
  return placeMarkup([0, 0], strokePath(path, dark, 4.4, 0.9) + strokePath(path, light, 2), -35);
}

/** The drizzle and the garnishes among `foods`, over a disc. */
export function drawGarnishes(foods: Food[], radius: number, random: Random, scale = 1): string {
  const [drizzle] = filterFoods(foods, 'drizzle');
  const garnishes = filterFoods(foods, 'garnish')
    .slice(0, MAX_GARNISH_COUNT)
    .map((food) => {
      const count = Math.max(2, Math.round(radius / (SHAPES[food.shape].radius * 1.5)));
      return listDiscPositions(count, radius, random(0, 360))
        .map(({ point }) => drawPiece(food, point, random, scale * (food.shape === 'strip' ? 0.65 : 1)))
        .join('');
    });
  return (drizzle ? drawDrizzle(drizzle.colors, radius * 0.8, random) : '') + garnishes.join('');
}

/** The citrus wedges among `foods`, at `center`. */
export function drawWedges(foods: Food[], center: Point, random: Random): string {
  const [wedge] = filterFoods(foods, 'wedge');
  return wedge ? placeMarkup(center, drawRow(wedge, 31, random), -20) : '';
}
