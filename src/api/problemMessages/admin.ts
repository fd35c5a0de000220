import type { ProblemMessages } from './types';

export const adminMessages: ProblemMessages = {
  already_staff: 'Someone on the team already uses this email address.',
  invalid_invitation_code:
    "That code doesn't match this email address, or it's expired or used. Check both, or sign in if you've already joined.",
  invitee_is_subscribed:
    'This email address belongs to a subscribed member. A team account needs a different one.',
};
