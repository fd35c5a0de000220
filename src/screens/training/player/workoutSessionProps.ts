import type { ReactNode } from 'react';

import type { ContentItem, PersonalRecord, WorkoutLog } from '../../../api/generated';
import type { WorkoutDraft } from '../../../stores/workoutDrafts';
import type { MemberExercise } from '../../../utils/memberExercises';
import type { UpdateDraft } from './useWorkoutDraft';

export type WorkoutSessionResult = Pick<WorkoutLog, 'rpe' | 'exercises'> & { records: PersonalRecord[] };

/** The props that `PlayerScreen` passes to the view of each content type. */
export interface WorkoutSessionProps {
  item: ContentItem;
  /** `item.exercises` as the signed-in member does them. */
  memberExercises: MemberExercise[];
  draft: WorkoutDraft;
  updateDraft: UpdateDraft;
  /** Banners to show above the details. */
  notices: ReactNode;
  isSaving: boolean;
  onComplete: (result: WorkoutSessionResult) => void;
}
