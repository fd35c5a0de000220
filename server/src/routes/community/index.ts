import type { Route } from '../defineRoute.js';

export const communityRoutes: Route[] = [];
