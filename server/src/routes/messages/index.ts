import { threadRoutes } from './threads.js';

export const messagesRoutes = [...threadRoutes];
