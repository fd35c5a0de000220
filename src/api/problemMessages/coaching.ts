import type { ProblemMessages } from './types';

export const coachingMessages: ProblemMessages = {
  target_required: 'Set her daily targets first.',
  check_in_not_due: "Your next check-in isn't open yet.",
  check_in_already_replied: 'Someone has already replied to this check-in.',
};
