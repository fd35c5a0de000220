import { describe, expect, test } from 'vitest';
import { assertNoEditConflict, calculateVersion } from './versions.js';

const original = { title: 'Original', tags: [] };
const edited = { title: 'Original', tags: ['peanut'] };
const submitted = { title: 'Renamed', tags: [] };
const version = calculateVersion(original);

test('calculateVersion ignores key order', () => {
  expect(calculateVersion({ tags: [], title: 'Original' })).toBe(version);
});

describe('assertNoEditConflict', () => {
  test.each([
    ['a create', { version: undefined, stored: undefined }],
    ['an edit of the stored version', { version, stored: original }],
    ['a repeated create', { version: undefined, stored: submitted }],
    ['a repeated edit', { version, stored: submitted }],
  ])('accepts %s', (_description, save) => {
    expect(() => assertNoEditConflict({ ...save, submitted })).not.toThrow();
  });

  test.each([
    ['an edit of an older version', { version, stored: edited }, 'edit_conflict'],
    ['a create over another record', { version: undefined, stored: edited }, 'edit_conflict'],
    ['an edit of a deleted record', { version, stored: undefined }, 'not_found'],
  ])('refuses %s', (_description, save, code) => {
    expect(() => assertNoEditConflict({ ...save, submitted })).toThrow(expect.objectContaining({ code }));
  });
});
