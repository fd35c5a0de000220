export const ACCOUNT_PROBLEMS = {
  coach_has_members: 409,
  last_admin: 409,
  staff_hosts_sessions: 409,
} as const;
