import { expect, test } from 'vitest';
import { pickShownValues } from './habitValues.js';

const pickValues = (...entries) =>
  pickShownValues(entries.map(([source, value]) => ({ date: '2027-01-11', source, value }))).map(
    ({ value }) => value,
  );

test('the newest synced value is shown without a manual one', () => {
  expect(pickValues(['health', 400], ['wearable', 450])).toEqual([450]);
});
