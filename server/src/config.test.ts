import { expect, test } from 'vitest';
import { parseConfig } from './config.js';

test('the error names a missing DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL/);
});

test('the error names an invalid PORT', () => {
  expect(() => parseConfig({ DATABASE_URL: 'postgres://localhost/sorrel', PORT: 'eighty' })).toThrow(/PORT/);
});

test.each(['', ' '])('PORT=%j means the default', (PORT) => {
  const environment = {
    DATABASE_URL: 'postgres://localhost/sorrel',
    MEDIA_DIRECTORY: 'media',
    MEDIA_SIGNING_SECRET: 'x'.repeat(32),
    PUBLIC_URL: 'https://api.example.com',
  };

  expect(parseConfig({ ...environment, PORT }).PORT).toBe(4000);
});
