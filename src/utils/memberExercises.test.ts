import {
  createExercise,
  createExerciseSummary,
  createMemberCatalog,
  createPersonalizedExercise,
  createWorkoutLog,
} from '../../test/factories/training';
import { applyToExerciseSummaries } from '../offline/logKinds/exerciseSummaries';
import { personalizeExercises } from './memberExercises';

const wallSit = createPersonalizedExercise({ name: 'Wall sit', measure: 'seconds', loadType: 'none' });

function personalize(entries, squatFields, { summaries = [], ...catalogFields } = {}) {
  const catalog = createMemberCatalog({
    exercises: [createPersonalizedExercise(squatFields), wallSit],
    ...catalogFields,
  });
  return personalizeExercises(entries, { catalog, summaries, units: 'metric' });
}

test("a replacement keeps the entry's sets, and takes its own measure, load type and cue", () => {
  const performed = { exerciseId: wallSit.id, reason: 'coach' };

  expect(personalize([createExercise({ sets: 4, cue: 'Elbows in' })], { performed })).toMatchObject([
    {
      name: 'Wall sit',
      sets: 4,
      reps: 20,
      isWeighted: false,
      cue: '',
      replaces: { name: 'Goblet squat', reason: 'coach' },
    },
  ]);
});

test("the coach's cue replaces the workout's", () => {
  expect(
    personalize([createExercise({ cue: 'Go deep' })], { performed: { cue: 'Stop at parallel' } })[0].cue,
  ).toBe('Stop at parallel');
});

test('a superset ends where its last entry is left out', () => {
  const entries = [
    createExercise({ name: 'Row', isSupersetWithNext: true }),
    createExercise(),
    createExercise({ name: 'Curl' }),
  ];

  expect(personalize(entries, { performed: { exerciseId: null, reason: 'pregnancy' } })).toMatchObject([
    { name: 'Row', isSupersetWithNext: false },
    { name: 'Curl' },
  ]);
});

test('a replacement for pregnancy does not repeat an exercise of the workout', () => {
  const birdDog = createPersonalizedExercise({ name: 'Bird dog' });
  const performed = { exerciseId: wallSit.id, reason: 'pregnancy' };
  const squat = createPersonalizedExercise({ performed, alternativeIds: [wallSit.id, birdDog.id] });

  const exercises = personalize(
    [createExercise(), createExercise({ name: 'Wall sit' })],
    {},
    { exercises: [squat, wallSit, birdDog] },
  );

  expect(exercises.map(({ name }) => name)).toEqual(['Bird dog', 'Wall sit']);
});

test('each alternative has its own proposal', () => {
  const [{ alternatives }] = personalize([createExercise()], { alternativeIds: [wallSit.id] });

  expect(alternatives).toMatchObject([
    { name: 'Wall sit', replaces: { reason: 'swap' }, proposal: { reason: 'first_time' } },
  ]);
});

test.each([
  ['with an id', { exerciseId: createExercise().exerciseId }],
  ['that release 0.1.0 queued without an id', {}],
])('the proposal counts an unsent log %s', (_description, identity) => {
  const sets = Array(3).fill({ loadKg: 22, reps: 12 });
  const log = createWorkoutLog({ exercises: [{ ...identity, name: 'Goblet squat', measure: 'reps', sets }] });
  const summaries = applyToExerciseSummaries([createExerciseSummary()], log);
  const profile = { dumbbellsKg: [22, 26], kettlebellsKg: [24] };

  const [{ proposal }] = personalize(
    [createExercise({ sets: 3, reps: 8, maxReps: 12 })],
    {},
    { summaries, profile },
  );

  expect(proposal.sets[0]).toEqual({ loadKg: 26, reps: 8 });
});

describe('after 3 × 11 at 20 kg and a later log with a single set', () => {
  function proposeFirstSet(prescription, singleSet) {
    const summary = createExerciseSummary({ lastEntries: [Array(3).fill({ loadKg: 20, reps: 11 })] });
    const log = createWorkoutLog({
      exercises: [{ name: 'Goblet squat', measure: 'reps', sets: [singleSet] }],
    });
    const summaries = applyToExerciseSummaries([summary], log);
    return personalize([createExercise(prescription)], {}, { summaries })[0].proposal.sets[0];
  }
  const workingEntry = { sets: 3, reps: 8, maxReps: 12 };
  const warmUpSet = { loadKg: 8, reps: 8 };

  test('a warm-up does not restart the progression', () => {
    expect(proposeFirstSet(workingEntry, warmUpSet)).toEqual({ loadKg: 20, reps: 12 });
  });

  test('a heavier set continues the progression', () => {
    expect(proposeFirstSet(workingEntry, { loadKg: 22, reps: 8 })).toEqual({ loadKg: 22, reps: 8 });
  });

  test('the next warm-up repeats the last one', () => {
    expect(proposeFirstSet({ sets: 1, reps: 8, maxReps: null }, warmUpSet)).toEqual(warmUpSet);
  });
});
