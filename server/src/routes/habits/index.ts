import { deviceTokenRoutes } from '../notifications/deviceTokens.js';
import { habitEntryRoutes } from './habitEntries.js';
import { habitSettingsRoutes } from './habitSettings.js';

export const habitsRoutes = [...habitEntryRoutes, ...habitSettingsRoutes, ...deviceTokenRoutes];
