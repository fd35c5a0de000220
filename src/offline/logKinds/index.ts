import { habitEntryKind } from './habitEntry';

/** The keys are stored in the outbox, so renaming one strands the unsent logs of that kind. */
export const LOG_KINDS = {
  habitEntry: habitEntryKind,
};
