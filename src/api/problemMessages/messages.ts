import type { ProblemMessages } from './types';

export const messagesMessages: ProblemMessages = {
  session_in_past: 'That time has already passed. Pick a later one.',
  session_not_editable: "This session has already started or been cancelled, so it can't change.",
  session_not_started: 'You can add a recording once the session has started.',
  cohort_capacity_too_low: 'More members than that already have a seat.',
};
