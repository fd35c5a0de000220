import { createContentItem, createExercise } from '../../../../test/factories/training';
import { createDraft, recordActivity, resumeDraft } from './draftLifecycle';

const item = createContentItem({ durationMin: 35 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const setTime = (localTime) => jest.setSystemTime(new Date(localTime));

function createDraftAt(localTime, openedDate) {
  setTime(localTime);
  return createDraft(openedDate);
}

describe('resumeDraft', () => {
  test("keeps the start date when today's item is opened just after midnight", () => {
    const draft = createDraftAt('2027-01-11T23:40');

    setTime('2027-01-12T00:03');

    expect(resumeDraft(draft, item, '2027-01-12').date).toBe('2027-01-11');
  });

  test("takes the date of today's item when the draft was abandoned the day before", () => {
    const draft = createDraftAt('2027-01-11T08:00');

    setTime('2027-01-12T07:00');

    expect(resumeDraft(draft, item, '2027-01-12').date).toBe('2027-01-12');
  });

  test("takes the date of today's item when the draft was started today for yesterday's", () => {
    const draft = createDraftAt('2027-01-11T10:00', '2027-01-10');

    expect(resumeDraft(draft, item, '2027-01-11').date).toBe('2027-01-11');
  });

  test('drops a countdown that has ended', () => {
    const draft = createDraftAt('2027-01-11T10:00');
    const countdown = { label: 'Rest', startedAtMs: Date.now(), durationSeconds: 60 };

    setTime('2027-01-11T10:01');

    expect(resumeDraft({ ...draft, countdown }, item).countdown).toBeNull();
  });
});

describe('resumeDraft with a draft of release 0.1.0', () => {
  const tickedSets = [{ isDone: true }];

  function resumeLegacyDraft(setsByExercise, exerciseNames) {
    const legacyDraft = {
      units: 'imperial',
      positionSeconds: 0,
      activeMs: 0,
      lastActiveAtMs: Date.now(),
      setsByExercise,
    };
    const exercises = exerciseNames.map((name) => createExercise({ name }));
    return resumeDraft(legacyDraft, { ...item, exercises }).exercises.map(({ sets }) => sets);
  }

  test('keeps the typed load with its units', () => {
    const sets = [{ loadText: '35', repsText: '8', isDone: true }];

    expect(resumeLegacyDraft({ '0:Squat': sets }, ['Squat'])).toEqual([
      [{ load: { text: '35', units: 'imperial' }, repsText: '8', isDone: true }],
    ]);
  });

  test('keeps the sets of a moved exercise', () => {
    expect(resumeLegacyDraft({ '0:Squat': tickedSets }, ['Row', 'Squat'])).toEqual([[], tickedSets]);
  });

  test('keeps the sets of a renamed exercise', () => {
    expect(resumeLegacyDraft({ '1:Squat': tickedSets }, ['Row', 'Air squat'])).toEqual([[], tickedSets]);
  });

  test('keeps both rounds of an exercise after they shift', () => {
    const secondSets = [{ repsText: '6' }];

    expect(
      resumeLegacyDraft({ '0:Squat': tickedSets, '2:Squat': secondSets }, ['Lunge', 'Squat', 'Row', 'Squat']),
    ).toEqual([[], tickedSets, [], secondSets]);
  });
});

describe('recordActivity', () => {
  test("counts a gap of the item's length in full", () => {
    const draft = createDraftAt('2027-01-11T10:00');

    setTime('2027-01-11T10:35');

    expect(recordActivity(draft, item).activeMs).toBe(35 * 60_000);
  });

  test('counts a break as 5 minutes', () => {
    const draft = createDraftAt('2027-01-11T10:00');

    setTime('2027-01-11T13:00');

    expect(recordActivity(draft, item).activeMs).toBe(5 * 60_000);
  });

  test('omits time outside the player', () => {
    const draft = createDraftAt('2027-01-11T10:00');

    setTime('2027-01-11T10:20');

    expect(recordActivity(resumeDraft(draft, item), item).activeMs).toBe(0);
  });
});
