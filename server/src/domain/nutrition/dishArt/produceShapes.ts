import type { Shape } from './shape.js';
import {
  createEllipsePath,
  createRectPath,
  darkenColor,
  fillCircle,
  fillEllipse,
  fillPath,
  lightenColor,
  ORIGIN,
  placeMarkup,
  repeatMarkup,
  strokePath,
  toPoint,
} from './svg.js';

const LEAF_PATH = 'M0 -32C26 -20 25 16 0 29C-25 16 -26 -20 0 -32z';
const PITH_COLOR = '#fffbe0';
const STEM_COLOR = '#4c9a3c';

const createRosettePath = (count: number, distance: number, radius: number) =>
  repeatMarkup(count, (index) =>
    createEllipsePath(radius, radius, toPoint((index * 360) / count, distance)),
  ) + createEllipsePath(distance);

const repeatAround = (count: number, distance: number, markup: string) =>
  repeatMarkup(count, (index) =>
    placeMarkup(toPoint((index * 360) / count, distance), markup, (index * 360) / count),
  );

export const PRODUCE_SHAPES = {
  floret: {
    radius: 24,
    outline: `${createRosettePath(7, 14, 13)}M-7 10l1 20q6 6 12 0l1 -20z`,
    drawDetails: ([light], random) =>
      fillPath('M-6 22v8q6 6 12 0v-8z', lightenColor(light, 0.4)) +
      repeatMarkup(30, () =>
        fillCircle(toPoint(random(0, 360), 21 * Math.sqrt(random())), random(2, 4.4), light),
      ),
  },
  disc: {
    radius: 20,
    outline: createEllipsePath(23),
    drawDetails: ([light, dark]) =>
      fillCircle(ORIGIN, 20, light) + repeatAround(6, 8, fillEllipse(ORIGIN, 3.4, 1.5, dark, 0.55)),
  },
  coin: {
    radius: 14,
    outline: createEllipsePath(15),
    drawDetails: ([light, dark]) => fillCircle([-1, -1], 12.5, light) + fillCircle([-1, -1], 5, dark, 0.4),
  },
  tomato: {
    radius: 17,
    outline: createEllipsePath(18),
    drawDetails: ([light]) =>
      repeatAround(
        3,
        8,
        fillEllipse(ORIGIN, 5, 7.5, light) +
          fillCircle([0, -2.5], 1.3, '#ffe08a') +
          fillCircle([0, 2.5], 1.3, '#ffe08a'),
      ),
  },
  leaf: {
    radius: 19,
    outline: LEAF_PATH,
    drawDetails: ([light], random) =>
      fillPath(LEAF_PATH, light, random(0.15, 1)) +
      strokePath('M0 -24V33M0 -6l9 -9M0 8l11 -9M0 -6l-9 -9M0 8l-11 -9', '#d4eea8', 1.6, 0.55),
  },
  stalk: {
    radius: 28,
    outline: 'M-9 44Q-18 30 -11 4C-34 -8 -24 -44 0 -44S34 -8 11 4Q18 30 9 44z',
    drawDetails: ([light]) =>
      fillPath('M-9 44Q-19 30 -10 4L0 -26L10 4Q19 30 9 44z', light) +
      strokePath('M0 -6l12 -16M0 -6l-12 -16M0 -20v-16', light, 2, 0.8),
  },
  pea: {
    radius: 7.5,
    outline: createEllipsePath(7.5),
    drawDetails: ([light]) => fillCircle([-1.5, -1.5], 4.8, light),
  },
  sphere: {
    radius: 10,
    outline: createEllipsePath(10.5),
    drawDetails: ([light]) =>
      fillCircle([-1.5, -1.5], 7.6, light) + fillCircle([-3.5, -4], 2, '#ffffff', 0.4),
  },
  berry: {
    radius: 12,
    outline: createEllipsePath(12.5),
    drawDetails: ([light, dark]) =>
      fillCircle([-2.5, -2.5], 8, light) + fillCircle([1, 1], 2.8, darkenColor(dark, 0.4)),
  },
  raspberry: {
    radius: 16,
    outline: createRosettePath(9, 12, 5),
    drawDetails: ([light, dark]) =>
      repeatAround(9, 12, fillCircle(ORIGIN, 3.2, light)) +
      repeatAround(5, 5.5, fillCircle(ORIGIN, 3.2, light)) +
      fillCircle(ORIGIN, 2, darkenColor(dark, 0.3)),
  },
  strawberry: {
    radius: 20,
    outline: 'M0 -19C16 -28 27 -12 19 5Q11 23 0 27Q-11 23 -19 5C-27 -12 -16 -28 0 -19z',
    drawDetails: ([light]) =>
      fillPath('M0 -15C11 -21 19 -10 13 3Q7 17 0 20Q-7 17 -13 3C-19 -10 -11 -21 0 -15z', light) +
      fillEllipse([0, -2], 4, 11, '#ffe3dc') +
      fillPath('M0 -17l-12 -8l9 1l3 -7l3 7l9 -1z', STEM_COLOR),
  },
  strip: {
    radius: 15,
    outline: 'M-27 -2Q0 -13 28 -3L24 7Q0 -1 -24 9z',
    drawDetails: ([light]) => fillPath('M-25 -1Q0 -11 26 -2L25 2Q0 -6 -24 3z', light),
  },
  dice: {
    radius: 9,
    outline: createRectPath(16, 15, 4),
    drawDetails: ([light], random) =>
      fillPath(createRectPath(12, 11, 3, [-1, -1]), light, random(0.3, 1)) +
      fillEllipse([random(-6, 6), random(-6, 6)], 3.5, 2, STEM_COLOR, Math.round(random(0, 0.7))),
  },
  pod: {
    radius: 22,
    outline: 'M-44 4Q-32 -18 -16 -11Q0 -20 14 -11Q32 -17 46 -2Q34 14 16 9Q0 16 -15 10Q-30 16 -44 4z',
    drawDetails: ([light]) => repeatMarkup(3, (index) => fillEllipse([index * 27 - 27, -2], 11, 7.5, light)),
  },
  stick: {
    radius: 19,
    outline: createRectPath(13, 70, 5),
    drawDetails: ([light]) => fillPath(createRectPath(7, 62, 3.5, [-1.5, 0]), light),
  },
  spear: {
    radius: 62,
    row: { step: 13, maxCount: 7 },
    outline: 'M-5 62L-5 -36Q-11 -48 0 -66Q11 -48 5 -36L5 62z',
    drawDetails: ([light, dark]) =>
      strokePath('M-1 58V-34', light, 5) +
      strokePath(
        'M-5 -46l5 5l5 -5M-3 -54l3 4l3 -4M-4 -18l4 4M4 4l-4 4M-4 26l4 4',
        darkenColor(dark, 0.3),
        1.6,
      ),
  },
  crescent: {
    radius: 52,
    row: { step: -21, maxCount: 6 },
    outline: 'M-10 -48C28 -32 28 32 -10 48C-6 20 -6 -20 -10 -48z',
    drawDetails: ([light]) => fillPath('M-10 -46C21 -29 21 29 -10 46C-12 20 -12 -20 -10 -46z', light),
  },
  wedge: {
    radius: 36,
    row: { step: 30, maxCount: 2 },
    outline: 'M-34 -12a34 34 0 0 0 68 0z',
    drawDetails: ([light]) =>
      placeMarkup(
        [0, -12],
        fillPath('M-30 0a30 30 0 0 0 60 0z', PITH_COLOR) +
          fillPath('M-27 1a27 26 0 0 0 54 0z', light) +
          repeatMarkup(3, (index) => strokePath(`M0 1L${toPoint(45 + index * 45, 27)}`, PITH_COLOR, 2)),
      ),
  },
  wheel: {
    radius: 32,
    outline: createEllipsePath(36),
    drawDetails: ([light]) =>
      fillCircle(ORIGIN, 32.5, PITH_COLOR) +
      fillCircle(ORIGIN, 30, light) +
      repeatAround(9, 0, strokePath('M0 0h30', PITH_COLOR, 1.8)),
  },
  mushroom: {
    radius: 19,
    outline: 'M-23 4C-25 -26 25 -26 23 4Q16 9 8 6L9 21H-9L-8 6Q-16 9 -23 4z',
    drawDetails: ([light, dark]) =>
      fillPath('M-19 1C-19 -20 19 -20 19 1L6 0L7 19H-7L-6 0z', light) +
      strokePath('M-15 1q5 -6 8 1M15 1q-5 -6 -8 1', darkenColor(dark, 0.3), 3),
  },
  sprout: {
    radius: 19,
    outline: createEllipsePath(19, 21),
    drawDetails: ([light, dark]) =>
      fillEllipse([0, 1], 15, 17, light) +
      strokePath('M0 16V-2M0 12C-16 6 -10 -12 0 -12S16 6 0 12M0 6C-8 2 -5 -6 0 -6S8 2 0 6', dark, 1.5, 0.7),
  },
  ring: {
    radius: 9,
    outline: 'M-9 0a9 9 0 1 0 18 0a9 9 0 1 0 -18 0zM-3.5 0a3.5 3.5 0 1 1 7 0a3.5 3.5 0 1 1 -7 0z',
    drawDetails: ([light]) => strokePath(createEllipsePath(5.4), light, 2.2),
  },
  nut: {
    radius: 12,
    outline: 'M-15 0C-13 -12 6 -10 16 0C6 10 -13 12 -15 0z',
    drawDetails: ([light]) => strokePath('M-10 -3q10 -3 19 2M-10 2q9 2 16 0', light, 2.2),
  },
  seed: {
    radius: 6,
    outline: 'M-7 0C-6 -5 3 -5 8 0C3 5 -6 5 -7 0z',
    drawDetails: ([light]) => fillEllipse([-1, -0.8], 4, 1.6, light),
  },
  fleck: {
    radius: 3,
    outline: createEllipsePath(3.2, 1.8),
    drawDetails: ([light], random) => fillEllipse(ORIGIN, 3.2, 1.8, light, random()),
  },
  herb: {
    radius: 10,
    outline: 'M0 9C-16 6 -14 -7 -5 -3C-8 -16 8 -16 5 -3C14 -7 16 6 0 9z',
    drawDetails: ([light]) => strokePath('M0 8V-8M0 6l-8 -5M0 6l8 -5', light, 1.8),
  },
  tube: {
    radius: 14,
    outline: 'M-24 8L-15 -8H24L15 8z',
    drawDetails: ([light, dark]) =>
      fillPath('M-22 5L-15 -7H22L15 5z', light) +
      strokePath('M-15 -3H17M-17 1H15', dark, 1, 0.7) +
      placeMarkup([-19, 0], fillEllipse(ORIGIN, 2, 6.5, darkenColor(dark, 0.25)), 30),
  },
  puff: {
    radius: 16,
    outline: createRosettePath(5, 10, 9.5),
    drawDetails: ([light], random) =>
      repeatAround(5, 9.5, fillCircle(ORIGIN, 8, light)) +
      fillCircle([random(-3, 3), random(-3, 3)], 3.5, '#c98a3a'),
  },
} satisfies Record<string, Shape>;
