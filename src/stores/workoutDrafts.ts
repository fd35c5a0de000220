import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Exercise } from '../api/generated';
import type { MemberExercise, PerformedExercise } from '../utils/memberExercises';
import type { UnitSystem } from '../utils/units';

/** An older draft belongs to an earlier workout session, so its ticks must not carry over. */
const MAX_DRAFT_AGE_MS = millisecondsInDay;
/** The maximum length of a content item. */
const MAX_INTERRUPTION_MS = 3 * millisecondsInHour;

/** The content of a load field. */
export interface LoadInput {
  text: string;
  units: UnitSystem;
  /** The unrounded load that `text` was formatted from. Undefined for typed text. */
  exactKg?: number;
}

export type ExerciseIdentity = Pick<Exercise, 'exerciseId' | 'name' | 'measure' | 'loadType'>;

/** A field is undefined until the set is edited or ticked. */
export interface SetDraft {
  load?: LoadInput;
  repsText?: string;
  /** False after an untick or an adjustment in guided mode, neither of which is logged by default. */
  isDone?: boolean;
  /** The exercise of a set that was ticked before a swap. */
  doneAs?: ExerciseIdentity;
}

/** Holds a copy of `exercise`, so that `sets` can be matched to an edited exercise list. */
export interface ExerciseDraft {
  /** The copy in a draft of an earlier release lacks the member's fields. */
  exercise: Exercise & Partial<MemberExercise>;
  sets: SetDraft[];
  /** Replaces `exercise` in this workout session. */
  swap?: PerformedExercise;
  /** Ticked sets are still logged. */
  isSkipped?: boolean;
}

/** A set that is timed. It is ticked when its countdown ends. */
export interface Hold {
  key: string;
  setIndex: number;
  seconds: number;
  isPerSide: boolean;
}

/** A tick, or with a null `setIndex` a skip, of the exercise with `key`. */
export interface UndoEntry {
  key: string;
  setIndex: number | null;
}

export interface Countdown {
  label: 'Rest' | 'Hold';
  startedAtMs: number;
  durationSeconds: number;
  /** The seconds that elapsed before the latest pause. */
  priorSeconds?: number;
  isPaused?: boolean;
  hold?: Hold;
}

/** An unfinished workout session in the player. */
export interface WorkoutDraft {
  /** The date that the log will have. */
  date: string;
  startedAtMs: number;
  lastActiveAtMs: number;
  activeMs: number;
  positionSeconds: number;
  /** Empty until a set is edited or ticked. */
  exercises: ExerciseDraft[];
  countdown: Countdown | null;
  /** Undefined until the member switches views. */
  view?: 'guided' | 'list';
  /** The exercise that both views show. Undefined selects the first unfinished one. */
  selectedKey?: string;
  /** Oldest first. */
  undoEntries?: UndoEntry[];
}

/** The stored format of release 0.1.0. The keys of `setsByExercise` are `<index>:<exercise name>`. */
export interface LegacyWorkoutDraft extends Pick<
  WorkoutDraft,
  'lastActiveAtMs' | 'activeMs' | 'positionSeconds'
> {
  units: UnitSystem;
  setsByExercise: Record<string, { loadText?: string; repsText?: string; isDone?: boolean }[]>;
}

type StoredDraft = WorkoutDraft | LegacyWorkoutDraft;

/** Keyed by `<accountId>:<contentId>`, and stored so that a workout session survives a restart. */
export const useWorkoutDraftStore = create(
  persist(() => ({ drafts: {} as Record<string, StoredDraft> }), {
    name: 'workoutDrafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function isUnexpired({ lastActiveAtMs }: StoredDraft): boolean {
  return Date.now() - lastActiveAtMs < MAX_DRAFT_AGE_MS;
}

/** Whether the last action is recent enough for the workout session to be merely interrupted. */
export function isRecentlyActive({ lastActiveAtMs }: WorkoutDraft): boolean {
  return Date.now() - lastActiveAtMs < MAX_INTERRUPTION_MS;
}

export function findWorkoutDraft(accountId: string, contentId: string): StoredDraft | undefined {
  const draft = useWorkoutDraftStore.getState().drafts[`${accountId}:${contentId}`];
  return draft && isUnexpired(draft) ? draft : undefined;
}

/** A null `draft` removes the stored one. Also removes expired drafts. */
export function storeWorkoutDraft(accountId: string, contentId: string, draft: WorkoutDraft | null): void {
  const key = `${accountId}:${contentId}`;
  const otherEntries = Object.entries(useWorkoutDraftStore.getState().drafts).filter(
    ([otherKey, other]) => otherKey !== key && isUnexpired(other),
  );
  useWorkoutDraftStore.setState({
    drafts: { ...Object.fromEntries(otherEntries), ...(draft && { [key]: draft }) },
  });
}

/** The `contentId` of a draft dated before `today` that holds sets or is recently active. */
export function useOverdueDraftContentId(accountId: string, today: string): string | undefined {
  const isOverdue = (draft: StoredDraft) =>
    'date' in draft &&
    draft.date < today &&
    (draft.exercises.length > 0 ? isUnexpired(draft) : isRecentlyActive(draft));
  return useWorkoutDraftStore(({ drafts }) => {
    const [key] =
      Object.entries(drafts).find(([key, draft]) => key.startsWith(accountId) && isOverdue(draft)) ?? [];
    return key?.split(':')[1];
  });
}

export function clearWorkoutDrafts(): void {
  useWorkoutDraftStore.setState({ drafts: {} });
  useWorkoutDraftStore.persist.clearStorage();
}
