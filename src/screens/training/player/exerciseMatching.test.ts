import { createExercise } from '../../../../test/factories/training';
import { matchExerciseDrafts } from './exerciseMatching';

describe('matchExerciseDrafts', () => {
  const squat = createExercise({ name: 'Squat', reps: 5 });
  const row = createExercise({ name: 'Row' });
  const tickedSquat = { exercise: squat, sets: [{ isDone: true }] };
  const createEmptyDraft = (exercise) => ({ exercise, sets: [] });

  test('keeps sets with their exercise after a reorder', () => {
    const drafts = matchExerciseDrafts([row, squat], [tickedSquat, createEmptyDraft(row)]);

    expect(drafts).toEqual([createEmptyDraft(row), tickedSquat]);
  });

  test('keeps sets with their entry when a warm-up of the same exercise is inserted', () => {
    const warmUp = { ...squat, reps: 12 };

    expect(matchExerciseDrafts([warmUp, squat], [tickedSquat])).toEqual([
      createEmptyDraft(warmUp),
      tickedSquat,
    ]);
  });

  test('keeps sets with their round when a circuit shifts', () => {
    const drafts = matchExerciseDrafts([row, squat, squat], [createEmptyDraft(squat), tickedSquat]);

    expect(drafts.map(({ sets }) => sets.length)).toEqual([0, 0, 1]);
  });

  test('keeps sets when the prescription changes', () => {
    const exercise = { ...squat, reps: 8 };

    expect(matchExerciseDrafts([exercise], [tickedSquat])).toEqual([{ exercise, sets: tickedSquat.sets }]);
  });

  test('appends a removed exercise that has a tick', () => {
    expect(matchExerciseDrafts([row], [tickedSquat])).toEqual([createEmptyDraft(row), tickedSquat]);
  });

  test('drops a removed exercise without input', () => {
    expect(matchExerciseDrafts([squat], [createEmptyDraft(row), tickedSquat])).toEqual([tickedSquat]);
  });
});
