import { expect, test } from 'vitest';
import { findTrimEndSeconds } from './videoEdits.js';

const createEdit = (mediaStartSeconds: number | null, durationSeconds: number, mediaRate = 1) => ({
  mediaStartSeconds,
  durationSeconds,
  mediaRate,
});

test.each([
  ['counts a leading empty edit', [createEdit(null, 2), createEdit(10, 30)], 32],
  ['ignores a trailing empty edit', [createEdit(10, 30), createEdit(null, 2)], 30],
  ['joins edits that are one frame apart', [createEdit(0, 10), createEdit(10.0625, 10)], 20.0625],
  ['rejects reordered edits', [createEdit(10, 10), createEdit(0, 10)], null],
  ['rejects a first edit in slow motion', [createEdit(10, 10, 0.25)], null],
  ['rejects a list without media', [createEdit(null, 10)], null],
])('findTrimEndSeconds %s', (_name, edits, expectedSeconds) => {
  expect(findTrimEndSeconds(edits)).toBe(expectedSeconds);
});
