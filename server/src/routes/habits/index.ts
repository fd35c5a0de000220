import { habitEntryRoutes } from './habitEntries.js';

export const habitsRoutes = [...habitEntryRoutes];
