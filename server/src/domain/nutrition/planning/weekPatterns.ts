import type { MealSlot } from '../../enums.js';
import type { MealVariety } from '../cookingPreferences.js';

export interface MealPosition {
  dayIndex: number;
  slot: MealSlot;
}

/** The meals that share one recipe, in chronological order. */
export type MealGroup = MealPosition[];

export interface WeekPattern {
  /** Covers each slot of seven days once. No group has two meals on one day. */
  groups: MealGroup[];
  /** The most cooking sessions longer than 15 minutes. */
  maxSessionCount: number;
  maxGroceryCount: number;
}

export const MAX_USES_PER_WEEK = 3;

const lunch = (dayIndex: number): MealPosition => ({ dayIndex, slot: 'lunch' });
const dinner = (dayIndex: number): MealPosition => ({ dayIndex, slot: 'dinner' });
const repeatSlot = (slot: MealSlot, dayIndexesByGroup: number[][]): MealGroup[] =>
  dayIndexesByGroup.map((dayIndexes) => dayIndexes.map((dayIndex) => ({ dayIndex, slot })));

export const WEEK_PATTERNS: Record<MealVariety, WeekPattern> = {
  simple: {
    groups: [
      [dinner(0), lunch(1), dinner(2)],
      [dinner(1), lunch(2), lunch(3)],
      [dinner(3), lunch(4), dinner(5)],
      [dinner(4), lunch(5), lunch(6)],
      [dinner(6)],
      [lunch(0)],
      ...repeatSlot('breakfast', [
        [0, 1, 3],
        [2, 4],
        [5, 6],
      ]),
      ...repeatSlot('snack', [
        [0, 2],
        [1, 3, 4],
        [5, 6],
      ]),
    ],
    maxSessionCount: 5,
    maxGroceryCount: 45,
  },
  varied: {
    groups: [
      [dinner(0), lunch(1)],
      [dinner(1), lunch(2)],
      [dinner(2), lunch(3)],
      [dinner(3), lunch(4)],
      [dinner(4)],
      [dinner(5), lunch(6)],
      [dinner(6)],
      [lunch(0)],
      [lunch(5)],
      ...repeatSlot('breakfast', [[0, 2], [1, 3], [4, 6], [5]]),
      ...repeatSlot('snack', [[0, 3], [1, 4], [2, 5], [6]]),
    ],
    maxSessionCount: 9,
    maxGroceryCount: 60,
  },
};
