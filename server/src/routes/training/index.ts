import { contentItemRoutes } from './contentItems.js';
import { programTemplateRoutes } from './programTemplates.js';
import { progressRoutes } from './progress.js';
import { scheduleRoutes } from './schedule.js';
import { workoutLogRoutes } from './workoutLogs.js';

export const trainingRoutes = [
  ...contentItemRoutes,
  ...programTemplateRoutes,
  ...progressRoutes,
  ...scheduleRoutes,
  ...workoutLogRoutes,
];
