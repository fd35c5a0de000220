import { useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useWorkoutDraftStore, type WorkoutDraft } from '../../stores/workoutDrafts';

/** An older draft belongs to an earlier session, so its ticks must not carry over. */
const MAX_DRAFT_AGE_MS = 24 * 60 * 60_000;
/** A longer gap between two actions is a break, and adds only this much to the duration. */
const MAX_IDLE_MS = 5 * 60_000;

function hasProgress({ positionSeconds, setsByExercise }: WorkoutDraft): boolean {
  return positionSeconds > 0 || Object.keys(setsByExercise).length > 0;
}

export type UpdateDraft = (changes?: Partial<WorkoutDraft>) => WorkoutDraft;

/** The signed-in member's unfinished session of `contentId`. Each update also counts as active time. */
export function useWorkoutDraft(contentId: string) {
  const { id: accountId, units } = useAccount();
  const key = `${accountId}:${contentId}`;
  const [openedAtMs] = useState(Date.now);
  const isCurrent = (draft?: WorkoutDraft): draft is WorkoutDraft =>
    draft !== undefined && openedAtMs - draft.lastActiveAtMs < MAX_DRAFT_AGE_MS;
  const storedDraft = useWorkoutDraftStore(({ drafts }) => drafts[key]);
  const [wasResumed, setWasResumed] = useState(isCurrent(storedDraft) && hasProgress(storedDraft));
  const emptyDraft = { units, positionSeconds: 0, activeMs: 0, lastActiveAtMs: 0, setsByExercise: {} };

  function storeDraft(draft: WorkoutDraft | undefined): void {
    useWorkoutDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
  }

  const updateDraft: UpdateDraft = (changes) => {
    const nowMs = Date.now();
    const latestDraft = useWorkoutDraftStore.getState().drafts[key];
    const previous = isCurrent(latestDraft) ? latestDraft : { ...emptyDraft, lastActiveAtMs: nowMs };
    const gapMs = nowMs - Math.max(previous.lastActiveAtMs, openedAtMs);
    const activeMs = previous.activeMs + Math.max(0, Math.min(gapMs, MAX_IDLE_MS));
    const draft = { ...previous, ...changes, activeMs, lastActiveAtMs: nowMs };
    storeDraft(draft);
    return draft;
  };

  function discardDraft(): void {
    storeDraft(undefined);
    setWasResumed(false);
  }

  return { draft: isCurrent(storedDraft) ? storedDraft : emptyDraft, wasResumed, updateDraft, discardDraft };
}
