import { createExercise } from '../../../../test/factories/training';
import { restoreExercise, skipExercise, swapExercise, tickSet, undoLatestAction } from './draftChanges';
import { createDraft } from './draftLifecycle';
import { matchExerciseDrafts } from './exerciseMatching';
import { buildExerciseRows, toLoggedExercises } from './setRows';
import { findCurrentStep, listPendingSteps } from './workoutSteps';

const SQUAT = createExercise({ name: 'Squat' });
const ROW = createExercise({ name: 'Row', restSeconds: 30 });
const SUPERSET = [{ ...SQUAT, isSupersetWithNext: true }, ROW];
const WALL_SIT = createExercise({ name: 'Wall sit', measure: 'seconds', reps: 20, isWeighted: false });

/** The state after each of `actions`, which receive the state and its current step. */
function runActions(workout, ...actions) {
  const createState = (draft) => ({
    draft,
    exercises: buildExerciseRows(matchExerciseDrafts(workout, draft.exercises), [], 'metric'),
  });
  return actions.reduce(
    (state, action) =>
      createState({ ...state.draft, ...action(state, findCurrentStep(state.exercises, state.draft)) }),
    createState(createDraft(undefined)),
  );
}

const listPendingSets = ({ exercises, draft }) =>
  listPendingSteps(exercises, draft.selectedKey).map(
    ({ exercise, setIndex }) => `${exercise.name} ${setIndex + 1}`,
  );
const listLoggedAmounts = ({ exercises }, isOpenLogged = false) =>
  toLoggedExercises(exercises, { ticked: true, typed: true, open: isOpenLogged }).map(({ name, sets }) => [
    name,
    sets.map(({ reps }) => reps),
  ]);
const swapToWallSit = (state, step) => swapExercise(state, step, WALL_SIT);

describe('order', () => {
  test('finishes one exercise before the next', () => {
    expect(listPendingSets(runActions([SQUAT, ROW]))).toEqual(['Squat 1', 'Squat 2', 'Row 1', 'Row 2']);
  });

  test('alternates the sets of a superset', () => {
    expect(listPendingSets(runActions(SUPERSET))).toEqual(['Squat 1', 'Row 1', 'Squat 2', 'Row 2']);
  });

  test('continues with the selected exercise', () => {
    const state = runActions([SQUAT, ROW], ({ exercises }) => ({ selectedKey: exercises[1].key }), tickSet);

    expect(listPendingSets(state)).toEqual(['Row 2', 'Squat 1', 'Squat 2']);
  });
});

describe('rest', () => {
  test('is omitted within a round of a superset', () => {
    expect(runActions(SUPERSET, tickSet).draft.countdown).toBeNull();
  });

  test("after a superset's round is the longest of its exercises", () => {
    expect(runActions(SUPERSET, tickSet, tickSet).draft.countdown.durationSeconds).toBe(60);
  });

  test('follows each set of a superset whose partner is skipped', () => {
    expect(runActions(SUPERSET, skipExercise, tickSet).draft.countdown.durationSeconds).toBe(30);
  });

  test('is omitted after the last set', () => {
    expect(runActions([SQUAT], tickSet, tickSet).draft.countdown).toBeNull();
  });
});

describe('skipExercise', () => {
  test('logs only the ticked sets, even when open sets are logged', () => {
    expect(listLoggedAmounts(runActions([SQUAT], tickSet, skipExercise), true)).toEqual([['Squat', [10]]]);
  });

  test('is reverted by restoreExercise', () => {
    const state = runActions([SQUAT], skipExercise, (skipped) =>
      restoreExercise(skipped, skipped.exercises[0]),
    );

    expect(listPendingSets(state)).toEqual(['Squat 1', 'Squat 2']);
  });
});

describe('swapExercise', () => {
  test('logs each set under the exercise that was performed', () => {
    expect(listLoggedAmounts(runActions([SQUAT], tickSet, swapToWallSit, tickSet))).toEqual([
      ['Squat', [10]],
      ['Wall sit', [20]],
    ]);
  });

  test('logs one entry after a swap back', () => {
    const swapBack = (state, step) => swapExercise(state, step, undefined);

    expect(listLoggedAmounts(runActions([SQUAT], tickSet, swapToWallSit, swapBack, tickSet))).toEqual([
      ['Squat', [10, 10]],
    ]);
  });

  test("gives an unticked earlier set the replacement's amount", () => {
    const state = runActions([SQUAT], tickSet, swapToWallSit, undoLatestAction, tickSet);

    expect(listLoggedAmounts(state)).toEqual([['Wall sit', [20]]]);
  });
});

describe('undoLatestAction', () => {
  test('reverts a skip before the tick that preceded it', () => {
    expect(listPendingSets(runActions([SQUAT], tickSet, skipExercise, undoLatestAction))).toEqual([
      'Squat 2',
    ]);
  });

  test('has nothing to revert after every action is reverted', () => {
    const state = runActions([SQUAT], tickSet, skipExercise, undoLatestAction, undoLatestAction);

    expect(undoLatestAction(state)).toBeUndefined();
  });
});
