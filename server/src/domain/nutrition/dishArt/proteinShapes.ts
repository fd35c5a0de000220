import type { Shape } from './shape.js';
import {
  createBlobPath,
  createEllipsePath,
  createRectPath,
  darkenColor,
  fillCircle,
  fillEllipse,
  fillPath,
  lightenColor,
  mixColors,
  ORIGIN,
  placeMarkup,
  repeatMarkup,
  strokePath,
  toPoint,
} from './svg.js';

const SEAR_COLOR = '#5f2c0d';
const EGG_WHITE_PATH =
  'M-46 -8C-50 -36 -22 -50 0 -44C26 -52 48 -30 44 -6C54 20 30 48 4 43C-24 52 -52 24 -46 -8z';

export const PROTEIN_SHAPES = {
  slice: {
    radius: 62,
    row: { step: 24, maxCount: 6 },
    outline: 'M-17 -38Q-14 -50 2 -48Q15 -46 17 -32Q21 0 16 36Q12 48 -2 47Q-15 46 -18 34Q-14 0 -17 -38z',
    drawDetails: ([light, dark]) =>
      fillPath(
        'M-15 -36Q-12 -44 -3 -43Q3 -42 4 -30Q8 0 4 33Q1 42 -6 42Q-14 41 -16 33Q-12 0 -15 -36z',
        light,
      ) +
      strokePath('M-10 -26l9 -4M-9 -10l10 -4M-9 6l10 -4M-10 22l10 -4', dark, 1.2, 0.3) +
      repeatMarkup(4, (index) => strokePath(`M8 ${-26 + index * 19}l7 -5`, SEAR_COLOR, 4, 0.55)),
  },
  fillet: {
    radius: 70,
    isWhole: true,
    row: { step: 0, maxCount: 1 },
    outline: 'M-70 -40Q0 -50 68 -36Q86 -30 84 0Q84 32 66 36Q0 48 -70 42Q-86 38 -85 0Q-86 -36 -70 -40z',
    drawDetails: ([light, dark]) =>
      fillPath(
        'M-68 -37Q0 -46 66 -33Q81 -28 80 -2Q80 25 63 28Q0 38 -68 33Q-81 30 -81 -2Q-82 -33 -68 -37z',
        light,
      ) +
      repeatMarkup(8, (index) =>
        strokePath(`M${-58 + index * 18} -32q-20 30 -2 59`, lightenColor(light, 0.65), 3, 0.8),
      ) +
      repeatMarkup(3, (index) => strokePath(`M${-56 + index * 40} 20l32 -46`, dark, 6, 0.45)),
  },
  chunk: {
    radius: 19,
    outline: 'M-23 -5Q-22 -15 -12 -16L12 -18Q20 -17 22 -8L23 6Q22 13 14 15L-10 18Q-19 18 -21 9z',
    drawDetails: ([light, dark], random) =>
      fillPath(
        'M-20 -5Q-19 -13 -11 -14L11 -16Q18 -15 19 -8L20 2L4 10L-17 9z',
        mixColors(light, dark, random(0, 0.3)),
      ) +
      placeMarkup([random(0, 10), random(-6, 4)], fillPath(createBlobPath(8, 0.5, random, 7), dark, 0.4)) +
      strokePath('M-15 -7q3 -4 12 -4', '#ffffff', 2.4, 0.35),
  },
  cube: {
    radius: 15,
    outline: createRectPath(29, 29, 6),
    drawDetails: ([light]) =>
      fillPath(createRectPath(22, 22, 5, [-2, -2]), light) + strokePath('M-8 -8h8', '#ffffff', 2.4, 0.4),
  },
  crumble: {
    radius: 11,
    outline: 'M-13 -3L-9 -10L-3 -8L2 -13L9 -9L8 -4L14 0L10 8L4 7L0 12L-7 9L-7 4z',
    drawDetails: ([light, dark], random) =>
      fillPath(createBlobPath(9, 0.45, random, 9), mixColors(light, dark, random(0, 0.45))) +
      placeMarkup(
        [random(-4, 2), random(-4, 2)],
        fillPath(createBlobPath(3.5, 0.5, random, 5), lightenColor(light, 0.15)),
      ),
  },
  curd: {
    radius: 15,
    outline: 'M-20 0Q-22 -13 -9 -13Q0 -22 10 -13Q23 -12 20 2Q20 15 6 14Q-4 21 -11 12Q-21 11 -20 0z',
    drawDetails: ([light, dark]) =>
      fillPath('M-18 -1Q-19 -11 -8 -11Q0 -19 9 -11Q20 -10 17 1Q15 10 4 9Q-14 14 -18 -1z', light) +
      strokePath('M-9 1q5 -7 11 -2t9 -2', dark, 2, 0.7),
  },
  ball: {
    radius: 22,
    outline: createEllipsePath(27),
    drawDetails: ([light, dark], random) =>
      fillCircle([-3, -3], 22, light) +
      fillEllipse([-9, -10], 10, 8, lightenColor(light, 0.18)) +
      repeatMarkup(16, () => fillCircle(toPoint(random(0, 360), random(4, 22)), random(1, 2.4), dark, 0.6)),
  },
  patty: {
    radius: 58,
    isWhole: true,
    row: { step: 52, maxCount: 2 },
    outline: createEllipsePath(48),
    drawDetails: ([light, dark], random) =>
      fillCircle([-2, -2], 42, light) +
      repeatMarkup(30, () => fillCircle(toPoint(random(0, 360), random(5, 40)), random(1, 2.4), dark, 0.5)) +
      strokePath('M-32 4L2 -32M-22 23L22 -24M-2 31L32 -5', darkenColor(dark, 0.4), 6, 0.7),
  },
  shrimp: {
    radius: 27,
    outline:
      'M16 -27C-14 -40 -38 -14 -27 11C-20 28 2 32 17 23L31 28L27 17L33 8L16 14C-8 20 -16 -12 14 -8Q25 -17 16 -27z',
    drawDetails: ([light, dark]) =>
      fillPath(
        'M15 -23C-11 -33 -31 -12 -22 9C-16 22 0 26 14 19L14 14C-8 20 -16 -12 14 -8Q22 -16 15 -23z',
        light,
      ) +
      strokePath('M3 -26L4 -11M-12 -23L-4 -9M-23 -10L-9 -3M-23 6L-9 5M-14 19L-4 12M0 24L3 17', dark, 3, 0.8),
  },
  flake: {
    radius: 15,
    outline: 'M-22 -2L-12 -12L3 -15L20 -8L14 -3L22 4L8 9L11 14L-13 12z',
    drawDetails: ([light, dark], random) =>
      fillPath('M-19 -2L-11 -10L3 -13L16 -8L10 -3L17 3L4 7L-12 9z', mixColors(light, dark, random(0, 0.4))) +
      strokePath('M-10 -3L9 -3M-8 4L4 7', dark, 1.2, 0.7),
  },
  ribbon: {
    radius: 26,
    outline: 'M-36 -10Q-24 -28 -6 -18T32 -20Q42 -4 35 12Q22 28 4 19T-32 20Q-42 6 -36 -10z',
    drawDetails: ([light, dark]) =>
      fillPath('M-33 -9Q-23 -24 -6 -15T30 -17Q37 -5 33 5Q20 20 4 12T-31 13Q-37 3 -33 -9z', light) +
      strokePath('M-31 0Q-18 -12 -2 -3T32 -5', dark, 2.6, 0.8) +
      strokePath('M-20 -14l-5 22M-6 -11l-5 17M9 -8l-5 17M23 -9l-5 20', lightenColor(light, 0.6), 1.8, 0.8),
  },
  boiledEgg: {
    radius: 48,
    isWhole: true,
    row: { step: 50, maxCount: 3 },
    outline: 'M0 -39C20 -39 30 -10 30 7C30 27 16 37 0 37S-30 27 -30 7C-30 -10 -20 -39 0 -39z',
    drawDetails: ([light]) =>
      fillEllipse([-1, 2], 26, 32, light) +
      fillCircle([0, 6], 17, '#f9c238') +
      fillCircle([0, 6], 11, '#f59e1b') +
      fillEllipse([-4, 1], 4, 2.5, '#ffffff', 0.55),
  },
  friedEgg: {
    radius: 62,
    isWhole: true,
    row: { step: 96, maxCount: 2 },
    outline: EGG_WHITE_PATH,
    drawDetails: ([light]) =>
      placeMarkup(ORIGIN, fillPath(EGG_WHITE_PATH, light), 0, 0.94) +
      fillCircle([3, 3], 20, '#e9d9b4', 0.7) +
      fillCircle([1, 0], 19, '#f39a12') +
      fillCircle([-1, -2], 15, '#fbb929') +
      fillEllipse([-5, -8], 5.5, 3.2, '#ffffff', 0.7),
  },
  bean: {
    radius: 11,
    outline: 'M-12 0C-12 -12 12 -12 12 0C12 9 5 9 0 8C-5 9 -12 9 -12 0z',
    drawDetails: ([light]) =>
      fillEllipse([-1, -1.5], 9, 5.5, light, 0.8) + strokePath('M-6 -4q4 -3 8 -2', '#ffffff', 1.6, 0.4),
  },
  dollop: {
    radius: 42,
    isWhole: true,
    row: { step: 0, maxCount: 1 },
    outline: 'M-38 -6C-40 -28 -18 -40 2 -37C26 -40 40 -20 38 0C40 22 20 40 -2 37C-24 40 -40 18 -38 -6z',
    drawDetails: ([light, dark]) =>
      fillCircle([-2, -2], 32, light) +
      strokePath('M0 0q9 -4 8 6q-4 12 -17 4q-12 -14 3 -24q20 -8 27 12', dark, 3.5, 0.8),
  },
} satisfies Record<string, Shape>;
