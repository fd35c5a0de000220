import type { ProblemMessages } from './types';

export const accountMessages: ProblemMessages = {
  coach_has_members: 'This coach still has members. An admin needs to move them to another coach first.',
  last_admin: 'The program needs an admin. Make someone else an admin first.',
};
