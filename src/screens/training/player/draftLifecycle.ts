import { millisecondsInMinute } from 'date-fns/constants';

import type { ContentItem, Exercise } from '../../../api/generated';
import { isRecentlyActive, type LegacyWorkoutDraft, type WorkoutDraft } from '../../../stores/workoutDrafts';
import { toLocalDate } from '../../../utils/dates';
import { getElapsedSeconds } from './countdowns';

/** The time that a break adds to `activeMs`. A break is a gap that exceeds the item's duration by this value. */
const BREAK_MS = 5 * millisecondsInMinute;

/** `openedDate` is the date of the scheduled item that was opened, if any. */
export function createDraft(openedDate: string | undefined): WorkoutDraft {
  const nowMs = Date.now();
  return {
    date: openedDate ?? toLocalDate(),
    startedAtMs: nowMs,
    lastActiveAtMs: nowMs,
    activeMs: 0,
    positionSeconds: 0,
    exercises: [],
    countdown: null,
  };
}

/** Matches by index and name, then by name for a moved exercise, then by index for a renamed one. */
function assignLegacySets(setsByExercise: LegacyWorkoutDraft['setsByExercise'], exercises: Exercise[]) {
  const unmatchedEntries = new Map(Object.entries(setsByExercise));
  const setsByIndex = new Map<number, LegacyWorkoutDraft['setsByExercise'][string]>();
  const hasIndex = (key: string, index: number) => parseInt(key, 10) === index;
  const hasName = (key: string, index: number) =>
    key.replace(/^\d+:/, '').toLowerCase() === exercises[index]?.name.toLowerCase();
  for (const conditions of [[hasIndex, hasName], [hasName], [hasIndex]]) {
    for (const [key, sets] of unmatchedEntries) {
      const matchedIndex = exercises.findIndex(
        (_, index) => !setsByIndex.has(index) && conditions.every((isMatch) => isMatch(key, index)),
      );
      if (matchedIndex === -1) continue;
      setsByIndex.set(matchedIndex, sets);
      unmatchedEntries.delete(key);
    }
  }
  return setsByIndex;
}

function upgradeLegacyDraft(
  { units, setsByExercise, ...draft }: LegacyWorkoutDraft,
  exercises: Exercise[],
): WorkoutDraft {
  const setsByIndex = assignLegacySets(setsByExercise, exercises);
  const exerciseDrafts = exercises.map((exercise, index) => ({
    exercise,
    sets: (setsByIndex.get(index) ?? []).map(({ loadText, ...set }) => ({
      ...set,
      load: loadText === undefined ? undefined : { text: loadText, units },
    })),
  }));
  const startedAtMs = draft.lastActiveAtMs - draft.activeMs;
  return {
    ...draft,
    date: toLocalDate(new Date(startedAtMs)),
    startedAtMs,
    exercises: setsByIndex.size > 0 ? exerciseDrafts : [],
    countdown: null,
  };
}

/** `openedDate` replaces the draft's date, unless midnight passed during an interruption. */
function getResumedDate(draft: WorkoutDraft, openedDate: string | undefined): string {
  const spansMidnight = toLocalDate(new Date(draft.startedAtMs)) < toLocalDate() && isRecentlyActive(draft);
  return openedDate === undefined || (spansMidnight && openedDate === toLocalDate())
    ? draft.date
    : openedDate;
}

/** Time outside the player is not active time, and a countdown that ended meanwhile is dropped. */
export function resumeDraft(
  storedDraft: WorkoutDraft | LegacyWorkoutDraft,
  item: ContentItem,
  openedDate: string | undefined,
): WorkoutDraft {
  const draft = 'date' in storedDraft ? storedDraft : upgradeLegacyDraft(storedDraft, item.exercises);
  const nowMs = Date.now();
  const { countdown } = draft;
  const isCounting = countdown !== null && getElapsedSeconds(countdown) < countdown.durationSeconds;
  return {
    ...draft,
    date: getResumedDate(draft, openedDate),
    lastActiveAtMs: nowMs,
    countdown: isCounting ? countdown : null,
  };
}

/** Adds the time since the previous action to `activeMs`. */
export function recordActivity(draft: WorkoutDraft, { durationMin }: ContentItem): WorkoutDraft {
  const nowMs = Date.now();
  const gapMs = Math.max(0, nowMs - draft.lastActiveAtMs);
  const isBreak = gapMs > durationMin * millisecondsInMinute + BREAK_MS;
  return { ...draft, activeMs: draft.activeMs + (isBreak ? BREAK_MS : gapMs), lastActiveAtMs: nowMs };
}
