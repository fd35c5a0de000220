import type { Route } from '../defineRoute.js';

export const accountRoutes: Route[] = [];
