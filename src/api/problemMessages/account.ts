import type { ProblemMessages } from './types';

export const accountMessages: ProblemMessages = {
  coach_has_members: 'This account still coaches members. An admin can hand them over under Manage → Team.',
  staff_hosts_sessions:
    'This account still hosts upcoming sessions. An admin can hand them over under Manage → Team.',
  last_admin: 'The program needs an admin. Make someone else an admin first.',
};
