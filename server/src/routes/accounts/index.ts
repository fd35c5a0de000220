import type { Route } from '../defineRoute.js';
import { accountSettingsRoutes } from '../settings/accountSettings.js';
import { emailRoutes } from './email.js';
import { notificationRoutes } from '../notifications/notifications.js';

export const accountRoutes: Route[] = [...accountSettingsRoutes, ...emailRoutes, ...notificationRoutes];
