import { cohortRoutes } from '../groupSessions/cohorts.js';
import { groupSessionRoutes } from '../groupSessions/groupSessions.js';
import { threadRoutes } from './threads.js';

export const messagesRoutes = [...threadRoutes, ...groupSessionRoutes, ...cohortRoutes];
