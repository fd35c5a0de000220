import type { ProblemMessages } from './types';

export const commonMessages: ProblemMessages = {
  invalid_request: "Something in there doesn't look right. Check it and try again.",
  role_forbidden: "Your account can't do that.",
  status_forbidden: 'That needs an active subscription.',
  not_found: "We couldn't find that. It may have been removed.",
  edit_conflict: 'This changed in the meantime. Check it, then try again.',
  limit_reached: 'This day or list is full. Remove something you no longer need, then try again.',
  member_not_subscribed: 'She has no active subscription, so this has to wait.',
  log_date_in_future: "That day hasn't come yet. Check the date on your phone.",
  request_too_large: "That's too large to send.",
  cohort_unavailable: 'That session has just filled up. Please pick another.',
  intake_required: 'Tell us about you first.',
};
