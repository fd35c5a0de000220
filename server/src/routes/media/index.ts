import type { Route } from '../defineRoute.js';

export const mediaRoutes: Route[] = [];
