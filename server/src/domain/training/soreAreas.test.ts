import { expect, test } from 'vitest';
import { findMentionedJoints } from './soreAreas.js';

test.each([
  ['Left knee aches on deep lunges.', ['knee']],
  ['ACL repair in 2019, sore SHOULDERS', ['shoulder', 'knee']],
  ['back and wrists', ['wrist', 'lower_back']],
  ['Lower-back pain when I bend', ['lower_back']],
  ['No jumping because of my ankle', ['ankle']],
  ['Knees are fine, but my neck gets stiff', ['neck']],
  ['No knee or hip problems', []],
  ['Getting back into it after a long break', []],
  ['', []],
])('finds the joints in %j', (note, expectedJoints) => {
  expect(findMentionedJoints(note)).toEqual(expectedJoints);
});
