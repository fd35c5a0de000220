import { describe, expect, test } from 'vitest';
import { resolveServing } from './servings.js';

const createFood = (typicalGrams, gramsByUnit) => ({
  typicalGrams,
  portions: Object.entries(gramsByUnit).map(([unit, grams]) => ({ unit, grams })),
});
const BANANA = createFood(126, { 'cup, mashed': 225, cup: 150, slice: 6, banana: 126 });
const ALMONDS = createFood(28, { almond: 1.2, cup: 144, package: 50, oz: 28 });
const MILK = createFood(246, { 'fl oz': 31, cup: 246 });

function resolveGrams(food, quantity, unit) {
  const serving = resolveServing(food, { quantity, unit });
  return Math.round(serving.quantity * serving.portion.grams);
}

describe('resolveServing', () => {
  test('defaults to the portion nearest the typical weight', () => {
    expect(resolveServing(BANANA, null)).toMatchObject({ quantity: 1, portion: { unit: 'banana' } });
  });

  test('defaults to 100 g for a food without portions', () => {
    expect(resolveServing(createFood(null, {}), null)).toMatchObject({
      quantity: 100,
      portion: { unit: 'g' },
    });
  });

  test('defaults to grams when the only portion is a large package', () => {
    expect(resolveServing(createFood(100, { package: 750 }), null)).toMatchObject({
      quantity: 100,
      portion: { unit: 'g' },
    });
  });

  test('counts items when the natural portion is a measure', () => {
    expect(resolveGrams(ALMONDS, 10, null)).toBe(12);
  });

  test('prefers the plain portion of a named unit', () => {
    expect(resolveGrams(BANANA, 1, 'cup')).toBe(150);
  });

  test('converts an unlisted volume by the density of a listed one', () => {
    expect(resolveGrams(ALMONDS, 2, 'tablespoon')).toBe(18);
  });

  test('reads ounces of a drink as fluid ounces', () => {
    expect(resolveGrams(MILK, 8, 'oz')).toBe(248);
  });

  test('converts kilograms to grams', () => {
    expect(resolveGrams(BANANA, 0.25, 'kg')).toBe(250);
  });
});
