import {
  type Colors,
  createEllipsePath,
  createRectPath,
  darkenColor,
  drawRaised,
  fillCircle,
  fillEllipse,
  fillPath,
  lightenColor,
  ORIGIN,
  placeMarkup,
  type Point,
  type Random,
  repeatMarkup,
  strokePath,
  toPoint,
} from './svg.js';
import { TEXTURES } from './textures.js';

/** Something flat that is served open, with toppings on it. */
interface Carrier {
  draw(colors: Colors, random: Random): string;
  /** The center of each copy on the plate. */
  centers: Point[];
  /** The discs that toppings cover, relative to the carrier's center. */
  toppings: { centers: Point[]; radius: number };
}

const TOAST_PATH = 'M-60 70Q-70 70 -69 58L-66 -26C-92 -52 -62 -82 0 -82S92 -52 66 -26L69 58Q70 70 60 70z';
const LETTUCE_PATH =
  'M0 82C-44 66 -72 30 -66 -6Q-74 -30 -54 -44Q-50 -70 -24 -68Q0 -88 24 -68Q50 -70 54 -44Q74 -30 66 -6C72 30 44 66 0 82z';
const PAIR: Point[] = [
  [-66, -30],
  [66, 34],
];
const TRIO = [-90, 30, 150].map((degrees) => toPoint(degrees, 82));
const createCentered = (radius: number) => ({ centers: [ORIGIN], radius });

/** Browned spots within `radius`. */
export function drawSpots(color: string, radius: number, random: Random): string {
  return repeatMarkup(Math.round(radius / 3), () =>
    fillEllipse(
      toPoint(random(0, 360), radius * Math.sqrt(random())),
      random(2, 6),
      random(1.5, 3.5),
      color,
      random(0.25, 0.6),
    ),
  );
}

const FLATBREAD: Carrier = {
  centers: [
    [-48, -36],
    [46, 38],
  ],
  toppings: createCentered(74),
  draw: ([light, dark], random) =>
    drawRaised(createEllipsePath(98), dark) +
    fillCircle([-1, -1], 94, light) +
    drawSpots(darkenColor(dark, 0.2), 90, random),
};

export const CARRIERS = {
  toast: {
    centers: PAIR,
    toppings: createCentered(62),
    draw: ([light, dark], random) =>
      drawRaised(TOAST_PATH, dark) +
      placeMarkup(ORIGIN, fillPath(TOAST_PATH, light), 0, 0.89) +
      drawSpots(dark, 62, random),
  },
  riceCake: {
    centers: TRIO,
    toppings: createCentered(50),
    draw: (colors, random) =>
      drawRaised(createEllipsePath(68), colors[1]) + TEXTURES.lentils(colors, 66, random),
  },
  tortilla: FLATBREAD,
  wrap: FLATBREAD,
  pita: FLATBREAD,
  lettuceCup: {
    centers: TRIO,
    toppings: createCentered(52),
    draw: ([light, dark]) =>
      drawRaised(LETTUCE_PATH, dark) +
      placeMarkup(ORIGIN, fillPath(LETTUCE_PATH, light), 0, 0.88) +
      strokePath('M0 78V-66M0 50L-54 4M0 50L54 4M0 10L-44 -44M0 10L44 -44', lightenColor(light, 0.6), 3),
  },
  bakedPotato: {
    centers: [
      [-62, -8],
      [62, 12],
    ],
    toppings: {
      centers: [[0, -52], [0, 52], ORIGIN],
      radius: 44,
    },
    draw: ([light, dark], random) =>
      drawRaised(createRectPath(124, 226, 62), darkenColor(dark, 0.35)) +
      fillPath(createRectPath(106, 206, 53), light) +
      placeMarkup([0, -52], drawSpots(dark, 44, random)) +
      placeMarkup([0, 52], drawSpots(dark, 44, random)),
  },
  eggBite: {
    centers: [0, 1, 2, 3, 4].map((index) => toPoint(index * 72 - 90, 94)),
    toppings: createCentered(33),
    draw: ([light, dark], random) =>
      drawRaised(createEllipsePath(52), darkenColor(dark, 0.12)) +
      fillCircle([-1, -1], 46, light) +
      drawSpots(dark, 42, random),
  },
} satisfies Record<string, Carrier>;

export type CarrierName = keyof typeof CARRIERS;
