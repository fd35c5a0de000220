import { foodLogRoutes } from './foodLogs.js';

export const nutritionRoutes = [...foodLogRoutes];
