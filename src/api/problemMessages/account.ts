import type { ProblemMessages } from './types';

export const accountMessages: ProblemMessages = {
  coach_has_members: 'This account still coaches members. An admin can hand them over under Manage → Team.',
  staff_hosts_sessions:
    'This account still hosts upcoming sessions. An admin can hand them over under Manage → Team.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_used:
    'That code has already been used. If you set a password with it, sign in. If not, ask for a new one.',
  email_taken: 'That email already has an account.',
  email_unconfirmed: 'Confirm your email first.',
  invalid_confirmation_code: "That code isn't right. Check your latest email.",
  invalid_credentials: "That email and password don't match.",
  invalid_reset_code: "That code isn't right. Check your latest email.",
  long_code_required: 'Too many wrong codes were tried. Enter the long code from the same email instead.',
  last_admin: 'The program needs an admin. Make someone else an admin first.',
};
