import type { Route } from '../defineRoute.js';

export const adminRoutes: Route[] = [];
