import { expect, test } from 'vitest';
import { formatFoodName, parsePortion } from './fnddsText.js';

test.each([
  ['Coffee, Iced Latte', 'Coffee', 'Iced latte'],
  ['Soup, tomato', 'Soups, broth-based', 'Tomato soup'],
  ['Rice, white, cooked, NS as to fat', 'Rice', 'White rice, cooked'],
  ['Fish, salmon, NFS', 'Fish', 'Salmon, cooked'],
  ['Fish, salmon, raw', 'Fish', 'Salmon, raw'],
  ['Cream, NS as to light, heavy, or half and half', 'Cream and cream substitutes', 'Cream'],
  ['Cake, fruit cake', 'Cakes and pies', 'Fruit cake'],
])('formatFoodName rewrites "%s"', (description, category, expectedName) => {
  expect(formatFoodName(description, category)).toBe(expectedName);
});

test.each([
  ['1 cup, NFS', 30, { unit: 'cup', grams: 30 }],
  ['1/2 bottle', 375, { unit: 'bottle', grams: 750 }],
  ['1 6 oz container', 170, { unit: 'container (6 oz)', grams: 170 }],
  ['Guideline amount per fl oz of beverage', 2.5, undefined],
  ['1 cubic inch', 17, undefined],
])('parsePortion reads "%s"', (description, grams, expectedPortion) => {
  expect(parsePortion(description, grams)).toEqual(expectedPortion);
});
