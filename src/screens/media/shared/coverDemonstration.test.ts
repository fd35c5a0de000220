import { createExercise } from '../../../../test/factories/training';
import { selectCoverDemonstration } from './coverDemonstration';

test('selects the drawn exercise with the most sets', () => {
  const exercises = [
    createExercise({ demonstration: 'catCow', sets: 1 }),
    createExercise({ demonstration: 'gobletSquat', sets: 3 }),
    createExercise({ demonstration: null, sets: 4 }),
  ];

  expect(selectCoverDemonstration({ title: 'Legs', exercises })).toBe('gobletSquat');
});

test('returns null without a drawn exercise', () => {
  expect(selectCoverDemonstration({ title: 'Legs', exercises: [createExercise()] })).toBeNull();
});
