import type { Colors, Random } from './svg.js';

/** One piece of food, centered on the origin of a 400-unit canvas. */
export interface Shape {
  /** The radius of the area that one piece covers in a pile. */
  radius: number;
  /** Casts the shadow, and is filled with the dark color. */
  outline: string;
  drawDetails(colors: Colors, random: Random): string;
  /** Pieces lie side by side, `step` apart, instead of in a pile. A negative `step` overlaps them from the right. Mixed dishes get them diced. */
  row?: { step: number; maxCount: number };
  /** The piece stays whole in a mixed dish, on top of the rest. */
  isWhole?: boolean;
}
