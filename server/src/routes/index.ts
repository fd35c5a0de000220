import { accountRoutes } from './accounts/index.js';
import { adminRoutes } from './admin/index.js';
import { authRoutes } from './accounts/auth.js';
import { billingRoutes } from './billing/index.js';
import { coachingRoutes } from './coaching/index.js';
import { communityRoutes } from './community/index.js';
import { currentUserRoutes } from './accounts/currentUser.js';
import { errorReportRoutes } from './errorReports.js';
import { habitsRoutes } from './habits/index.js';
import { healthRoutes } from './health.js';
import { mediaRoutes } from './media/index.js';
import { messagesRoutes } from './messages/index.js';
import { nutritionRoutes } from './nutrition/index.js';
import { onboardingRoutes } from './onboarding/onboarding.js';
import { todayRoutes } from './today/today.js';
import { trainingRoutes } from './training/index.js';

export const routes = [
  ...healthRoutes,
  ...errorReportRoutes,
  ...authRoutes,
  ...currentUserRoutes,
  ...onboardingRoutes,
  ...todayRoutes,
  ...accountRoutes,
  ...adminRoutes,
  ...billingRoutes,
  ...coachingRoutes,
  ...communityRoutes,
  ...habitsRoutes,
  ...mediaRoutes,
  ...messagesRoutes,
  ...nutritionRoutes,
  ...trainingRoutes,
];
