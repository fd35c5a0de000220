import { habitEntryKind } from './habitEntry';
import { workoutLogKind } from './workoutLog';

/** The keys are stored in the outbox, so renaming one strands the unsent logs of that kind. */
export const LOG_KINDS = {
  habitEntry: habitEntryKind,
  workoutLog: workoutLogKind,
};
