import type { ReactNode } from 'react';

import type { ContentItem, PersonalRecord, WorkoutLog } from '../../../api/generated';
import type { WorkoutDraft } from '../../../stores/workoutDrafts';
import type { MemberExercise } from '../../../utils/memberExercises';
import type { WorkoutState } from './draftChanges';
import type { UpdateDraft } from './useWorkoutDraft';
import type { WorkoutTimer } from './useWorkoutTimer';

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

export type ExerciseSheetKind = 'swap' | 'pain' | 'demonstration';

/** The props that `WorkoutSession` passes to guided mode and to the list. */
export interface WorkoutViewProps extends Pick<WorkoutSessionProps, 'item' | 'updateDraft' | 'notices'> {
  state: WorkoutState;
  timer: WorkoutTimer;
  onOpenSheet: (kind: ExerciseSheetKind, key: string) => void;
  onComplete: () => void;
}
