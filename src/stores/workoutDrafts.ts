import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { UnitSystem } from '../utils/units';

/** A text is undefined until she edits or ticks the set. */
export interface SetDraft {
  loadText?: string;
  repsText?: string;
  isDone?: boolean;
}

/** An unfinished session in the player. */
export interface WorkoutDraft {
  /** The unit system of each `loadText`. */
  units: UnitSystem;
  positionSeconds: number;
  activeMs: number;
  lastActiveAtMs: number;
  setsByExercise: Record<string, SetDraft[]>;
}

/** Keyed by account and content item, and stored so that a session survives a restart. */
export const useWorkoutDraftStore = create(
  persist(() => ({ drafts: {} as Record<string, WorkoutDraft | undefined> }), {
    name: 'workoutDrafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function clearWorkoutDrafts(): void {
  useWorkoutDraftStore.setState({ drafts: {} });
  useWorkoutDraftStore.persist.clearStorage();
}
