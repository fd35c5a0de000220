import { invitationRoutes } from './invitations.js';
import { membershipRoutes } from './memberships.js';
import { programRoutes } from './program.js';
import { teamRoutes } from './team.js';

export const adminRoutes = [...invitationRoutes, ...teamRoutes, ...membershipRoutes, ...programRoutes];
