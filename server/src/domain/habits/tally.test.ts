import { expect, test } from 'vitest';
import { calculateTotal, createTally, enterTotal, excludeAdditions, includeAddition } from './tally.js';

const toTimestamp = (time) => `2027-01-11T${time}:00.000Z`;
const createAdditionWrite =
  (id, time, { syncedMl = 0 } = {}) =>
  (tally) =>
    includeAddition(tally, { id, volumeMl: 250, addedAt: toTimestamp(time) }, syncedMl);
const createTotalWrite = (enteredMl, time) => (tally) => enterTotal(tally, enteredMl, toTimestamp(time));
const createUndoWrite = (id) => (tally) => excludeAdditions(tally, [id]);
const applyWrites = (writes) =>
  calculateTotal(
    writes.reduce((tally, write) => write(tally), createTally(null, null)),
    Infinity,
  );

function listPermutations(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((item) =>
    listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
  );
}

test('gives the same total in every order of arrival, with every write repeated', () => {
  const permutations = listPermutations([
    createTotalWrite(300, '07:00'),
    createAdditionWrite('replaced', '08:00'),
    createTotalWrite(1000, '09:00'),
    createAdditionWrite('counted', '10:00'),
    createAdditionWrite('undone', '11:00'),
    createUndoWrite('undone'),
  ]);

  const totals = permutations.map((writes) => applyWrites([...writes, ...writes]));

  expect(new Set(totals)).toEqual(new Set([1250]));
});

test('ignores a replaced addition that is repeated with a later timestamp', () => {
  const writes = [
    createAdditionWrite('first', '08:00'),
    createTotalWrite(1000, '09:00'),
    createAdditionWrite('first', '09:01'),
  ];

  expect(applyWrites(writes)).toBe(1000);
});

test('keeps the synced base of the first addition', () => {
  const writes = [
    createAdditionWrite('first', '08:00', { syncedMl: 500 }),
    createAdditionWrite('second', '09:00', { syncedMl: 1500 }),
  ];

  expect(applyWrites(writes)).toBe(1000);
});
