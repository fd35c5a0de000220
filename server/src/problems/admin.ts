export const ADMIN_PROBLEMS = {
  already_staff: 409,
  invalid_invitation_code: 400,
  invitee_has_history: 409,
  invitee_is_subscribed: 409,
} as const;
