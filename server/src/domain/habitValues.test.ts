import { expect, test } from 'vitest';
import { pickShownValues } from './habitValues.js';

const pickValues = (...entries) =>
  pickShownValues(entries.map(([source, value]) => ({ date: '2027-01-11', source, value }))).map(
    ({ value }) => value,
  );

test('a manual value takes precedence over a newer synced one', () => {
  expect(pickValues(['manual', 500], ['health', 2500])).toEqual([500]);
});

test('the newest synced value is shown without a manual one', () => {
  expect(pickValues(['health', 400], ['wearable', 450])).toEqual([450]);
});

test('a cleared manual value falls back to the synced one', () => {
  expect(pickValues(['health', 1500], ['manual', null])).toEqual([1500]);
});
