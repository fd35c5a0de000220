import type { ProblemMessages } from './types';

export const coachingMessages: ProblemMessages = {
  target_required: 'Set her daily targets first.',
  deficit_not_allowed:
    "While you're pregnant or breastfeeding, your calories can't go under maintenance. Message your coach if you'd like to talk it over.",
  deficit_not_confirmed: "She's pregnant or breastfeeding, so a deficit needs your confirmation.",
  check_in_not_due: "Your next check-in isn't open yet.",
  check_in_already_replied: 'This check-in already has a reply.',
};
