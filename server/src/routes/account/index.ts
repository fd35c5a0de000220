import type { Route } from '../defineRoute.js';
import { accountSettingsRoutes } from './accountSettings.js';
import { emailRoutes } from './email.js';
import { notificationRoutes } from './notifications.js';

export const accountRoutes: Route[] = [...accountSettingsRoutes, ...emailRoutes, ...notificationRoutes];
