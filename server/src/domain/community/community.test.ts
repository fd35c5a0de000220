import { expect, test } from 'vitest';
import { findHeldTerms } from './community.js';

test.each([
  'Diet pills work',
  'try DIET\n pills!',
  'diet-pills',
  'díet pills',
  'di\u200Bet pills',
  'ｄｉｅｔ pills',
])('findHeldTerms matches a phrase in %j', (body) => {
  expect(findHeldTerms(body, ['diet pills'])).toEqual(['diet pills']);
});

test('findHeldTerms does not match inside a word', () => {
  expect(findHeldTerms('A caterpillar on my pillow.', ['pill'])).toEqual([]);
});
