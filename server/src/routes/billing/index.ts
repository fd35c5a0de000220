import type { Route } from '../defineRoute.js';

export const billingRoutes: Route[] = [];
