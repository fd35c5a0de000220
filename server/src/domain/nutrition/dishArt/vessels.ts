import type { Food } from './foods.js';
import {
  createEllipsePath,
  createRectPath,
  darkenColor,
  fillCircle,
  fillPath,
  lightenColor,
  mixColors,
  ORIGIN,
  placeMarkup,
  type Random,
  strokePath,
} from './svg.js';

/** The radius of the food in a bowl or a skillet, and on a plate. */
export const FOOD_RADIUS = 154;
const COLORED_GLAZES = ['#7fa9b8', '#9db79a', '#56698a', '#5f9c96'] as const;
const PALE_GLAZES = ['#f1ece2', '#e9dcc6', '#f1ece2'];
/** Red and green are both at least 0xf0. */
const PALE_FOOD_PATTERN = /^#f.f/;

const IRON_COLOR = '#4a505b';
const RIM_HIGHLIGHT = 'M-176 -16A177 177 0 0 1 -30 -174';

export const VESSEL_DEFINITIONS = `<defs><radialGradient id="shadow"><stop offset=".86" stop-opacity=".45"/><stop offset="1" stop-opacity="0"/></radialGradient><radialGradient id="depth"><stop offset=".84" stop-opacity="0"/><stop offset="1" stop-color="#2a1500" stop-opacity=".3"/></radialGradient></defs>`;

const SHADOW = fillCircle([2, 5], 195, 'url(#shadow)');

/** A dish with a nearly white food gets a colored vessel. */
export function chooseGlaze(foods: Food[], random: Random): string {
  const hasPaleFood = foods.some(
    ({ colors: [light], role }) => role !== 'garnish' && PALE_FOOD_PATTERN.test(light),
  );
  const glazes = hasPaleFood ? COLORED_GLAZES : [...COLORED_GLAZES, ...PALE_GLAZES];
  return glazes[Math.floor(random(0, glazes.length))] ?? COLORED_GLAZES[0];
}

/** `filling` covers the bottom, and is shaded at the wall. */
export function drawBowl(glaze: string, filling: string): string {
  return (
    SHADOW +
    fillCircle(ORIGIN, 184, glaze) +
    fillCircle(ORIGIN, 171, mixColors(glaze, '#000000', 0.13)) +
    strokePath(RIM_HIGHLIGHT, '#ffffff', 3, 0.5) +
    filling +
    fillCircle(ORIGIN, FOOD_RADIUS + 3, 'url(#depth)')
  );
}

export function drawPlate(glaze: string): string {
  const color = lightenColor(glaze, 0.25);
  return (
    SHADOW +
    fillCircle(ORIGIN, 186, color) +
    fillCircle(ORIGIN, 152, darkenColor(color, 0.1)) +
    fillCircle([2, 3], 148, lightenColor(color, 0.12)) +
    strokePath(createEllipsePath(181), '#ffffff', 1.5, 0.35)
  );
}

export function drawSkillet(filling: string): string {
  const handle =
    fillPath(createRectPath(90, 40, 20, [200, 0]), IRON_COLOR) + fillCircle([225, 0], 8, '#14171c');
  return (
    SHADOW +
    placeMarkup(ORIGIN, handle, 45) +
    placeMarkup(ORIGIN, strokePath(createRectPath(56, 76, 22, [-178, 0]), IRON_COLOR, 12), 45) +
    fillCircle(ORIGIN, 180, IRON_COLOR) +
    fillCircle(ORIGIN, 169, '#2b2e35') +
    strokePath(RIM_HIGHLIGHT, '#ffffff', 3, 0.3) +
    filling
  );
}

/** A baking tray lined with paper. */
export function drawTray(): string {
  return (
    fillPath(createRectPath(356, 356, 64), '#8d949e') +
    fillPath(createRectPath(336, 336, 55), '#636a75') +
    placeMarkup(ORIGIN, fillPath(createRectPath(312, 312, 30), '#efdfc0'), -3)
  );
}

/** The disc behind a vessel that is seen from the side. */
export function drawBackdrop(glaze: string): string {
  return (
    SHADOW +
    fillCircle(ORIGIN, 184, mixColors(glaze, '#1f5f73', 0.5)) +
    fillCircle([-8, -10], 150, '#ffffff', 0.08)
  );
}
