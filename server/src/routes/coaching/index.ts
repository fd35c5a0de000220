import type { Route } from '../defineRoute.js';

export const coachingRoutes: Route[] = [];
