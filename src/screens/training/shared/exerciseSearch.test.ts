import { createPersonalizedExercise } from '../../../../test/factories/training';
import { searchExercises } from './exerciseSearch';

const CATALOG = [
  createPersonalizedExercise({ name: 'Floor press', pattern: 'push' }),
  createPersonalizedExercise({ name: 'Push-up', pattern: 'push', equipment: [] }),
];

test.each([
  ['pushups', ['Push-up']],
  [' PUSH UP ', ['Push-up']],
  ['push', ['Push-up', 'Floor press']],
  ['dumbbell presses', ['Floor press']],
])('finds %j', (search, expectedNames) => {
  expect(searchExercises(CATALOG, search).map(({ name }) => name)).toEqual(expectedNames);
});
