import { useRef, useState } from 'react';

import type { ContentItem } from '../../../api/generated';
import { useAccount } from '../../../hooks/useAccount';
import { findWorkoutDraft, storeWorkoutDraft, type WorkoutDraft } from '../../../stores/workoutDrafts';
import { createDraft, recordActivity, resumeDraft } from './draftLifecycle';

export type UpdateDraft = (changes?: Partial<WorkoutDraft>) => WorkoutDraft;

/**
 * The signed-in member's unfinished workout session of `item`. It is stored from the first update on,
 * and each update counts as active time.
 */
export function useWorkoutDraft(item: ContentItem, openedDate: string | undefined) {
  const { id: accountId } = useAccount();
  const [draft, setDraft] = useState(() => {
    const storedDraft = findWorkoutDraft(accountId, item.id);
    return storedDraft ? resumeDraft(storedDraft, item, openedDate) : createDraft(openedDate);
  });
  // The video and the timers update the draft between renders.
  const latestDraftRef = useRef(draft);
  const [wasResumed, setWasResumed] = useState(draft.positionSeconds > 0 || draft.exercises.length > 0);

  function replaceDraft(nextDraft: WorkoutDraft): void {
    latestDraftRef.current = nextDraft;
    setDraft(nextDraft);
  }

  const updateDraft: UpdateDraft = (changes) => {
    const nextDraft = recordActivity({ ...latestDraftRef.current, ...changes }, item);
    replaceDraft(nextDraft);
    storeWorkoutDraft(accountId, item.id, nextDraft);
    return nextDraft;
  };

  function discardDraft(): void {
    replaceDraft(createDraft(openedDate));
    storeWorkoutDraft(accountId, item.id, null);
    setWasResumed(false);
  }

  return { draft, wasResumed, updateDraft, discardDraft };
}
