import { expect, test } from 'vitest';
import { createInterner } from './intern.js';

test('returns one instance for equal values', () => {
  const intern = createInterner();

  expect(intern([{ unit: 'cup', grams: 240 }])).toBe(intern([{ unit: 'cup', grams: 240 }]));
});

test('keeps different values apart', () => {
  const values = [['a', 'b'], ['a,b'], 'a,b', { grams: 1 }, { grams: null }];

  expect(values.map(createInterner())).toEqual(values);
});
