import { workoutLogRoutes } from './workoutLogs.js';

export const trainingRoutes = [...workoutLogRoutes];
