import type { Route } from '../defineRoute.js';

export const messagesRoutes: Route[] = [];
