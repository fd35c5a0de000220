import { cohortRoutes } from './cohorts.js';
import { groupSessionRoutes } from './groupSessions.js';
import { threadRoutes } from './threads.js';

export const messagesRoutes = [...threadRoutes, ...groupSessionRoutes, ...cohortRoutes];
