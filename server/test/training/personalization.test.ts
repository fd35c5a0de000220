import { describe, expect, test } from 'vitest';
import { getBuiltInExercise, listBuiltInExercises } from '../../src/db/exerciseData.js';
import { personalizeCatalog } from '../../src/domain/training/personalization.js';

const CATALOG = listBuiltInExercises().map((exercise) => ({ ...exercise, isArchived: false }));
const NO_CONSTRAINTS = { equipment: null, soreAreas: [], isPregnant: false, painfulExerciseIds: [] };

const getId = (key) => getBuiltInExercise(key).id;
const findById = (exerciseId) => CATALOG.find(({ id }) => id === exerciseId);
const createAdjustment = (key, substituteKey, fields = {}) => ({
  exerciseId: getId(key),
  substituteId: substituteKey && getId(substituteKey),
  loadKg: null,
  cue: '',
  acceptedConflicts: [],
  ...fields,
});

function personalize(key, constraints, adjustments = [], catalog = CATALOG) {
  return personalizeCatalog(catalog, { ...NO_CONSTRAINTS, ...constraints }, adjustments).find(
    ({ id }) => id === getId(key),
  );
}

describe('conflicts', () => {
  test('a sore joint marks an exercise without replacing it', () => {
    expect(personalize('reverseLunge', { soreAreas: ['knee'] }).performed).toMatchObject({
      reason: null,
      openConflicts: ['knee'],
    });
  });

  test('missing equipment is a conflict, except a mat', () => {
    expect(personalize('floorPress', { equipment: [] }).conflicts).toEqual(['dumbbells']);
  });

  test('unlisted equipment is no conflict', () => {
    expect(personalize('floorPress', { equipment: null }).conflicts).toEqual([]);
  });

  test('an untagged exercise is marked for a member with a sore area', () => {
    const catalog = [{ ...findById(getId('pushUp')), pattern: null, joints: [] }];

    expect(personalize('pushUp', { soreAreas: ['knee'] }, [], catalog).conflicts).toEqual(['untagged']);
  });

  test('an accepted conflict does not cover a later one', () => {
    const adjustments = [createAdjustment('reverseLunge', null, { acceptedConflicts: ['knee'] })];

    expect(
      personalize('reverseLunge', { soreAreas: ['knee', 'ankle'] }, adjustments).performed.openConflicts,
    ).toEqual(['ankle']);
  });
});

test('the alternatives to a lunge spare a sore knee and need only owned equipment', () => {
  const alternatives = personalize('reverseLunge', {
    soreAreas: ['knee'],
    equipment: ['dumbbells'],
  }).alternativeIds.map(findById);

  expect(alternatives).toHaveLength(5);
  expect(alternatives.flatMap(({ joints }) => joints)).not.toContain('knee');
  expect(alternatives.flatMap(({ equipment }) => equipment)).not.toContain('bench');
});

describe('substitutions', () => {
  test("apply with the coach's load and cue", () => {
    const adjustments = [createAdjustment('reverseLunge', 'hipThrust', { loadKg: 12, cue: 'Pause' })];

    expect(personalize('reverseLunge', {}, adjustments).performed).toMatchObject({
      exerciseId: getId('hipThrust'),
      reason: 'coach',
      loadKg: 12,
      cue: 'Pause',
    });
  });

  test('follow a substitute that was itself substituted', () => {
    const adjustments = [
      createAdjustment('reverseLunge', 'hipThrust', { loadKg: 12 }),
      createAdjustment('hipThrust', 'gluteBridge'),
    ];

    expect(personalize('reverseLunge', {}, adjustments).performed).toMatchObject({
      exerciseId: getId('gluteBridge'),
      loadKg: null,
    });
  });

  test('stop before a cycle', () => {
    const adjustments = [
      createAdjustment('reverseLunge', 'hipThrust'),
      createAdjustment('hipThrust', 'reverseLunge'),
    ];

    expect(personalize('reverseLunge', {}, adjustments).performed.exerciseId).toBe(getId('hipThrust'));
  });
});

describe('pregnancy', () => {
  const pregnancy = { isPregnant: true };

  test('every built-in exercise resolves to one that suits it, even without equipment', () => {
    const exercises = personalizeCatalog(CATALOG, { ...NO_CONSTRAINTS, ...pregnancy, equipment: [] }, []);

    expect(exercises.filter(({ performed }) => !findById(performed.exerciseId)?.suitsPregnancy)).toEqual([]);
  });

  test('replaces an unsuited substitute that was set before the report, and drops its load', () => {
    const { performed } = personalize('reverseLunge', pregnancy, [
      createAdjustment('reverseLunge', 'hipThrust', { loadKg: 30 }),
    ]);

    expect(performed).toMatchObject({ reason: 'pregnancy', loadKg: null });
  });

  test('keeps an exercise whose conflict the coach accepted', () => {
    const adjustments = [createAdjustment('gluteBridge', null, { acceptedConflicts: ['pregnancy'] })];

    expect(personalize('gluteBridge', pregnancy, adjustments).performed.reason).toBeNull();
  });

  test('leaves out an exercise that nothing can replace', () => {
    const { performed } = personalize('hundred', pregnancy, [], [findById(getId('hundred'))]);

    expect(performed).toMatchObject({ exerciseId: null, openConflicts: ['pregnancy'] });
  });
});
