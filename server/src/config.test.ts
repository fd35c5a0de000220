import { expect, test } from 'vitest';
import { parseConfig } from './config.js';

test('a missing DATABASE_URL is named', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL/);
});

test('an invalid PORT is named', () => {
  expect(() => parseConfig({ DATABASE_URL: 'postgres://localhost/sorrel', PORT: 'eighty' })).toThrow(/PORT/);
});
