import type { Route } from '../defineRoute.js';
import { accountSettingsRoutes } from './accountSettings.js';
import { notificationRoutes } from './notifications.js';

export const accountRoutes: Route[] = [...accountSettingsRoutes, ...notificationRoutes];
