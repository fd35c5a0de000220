import { authRoutes } from './accounts/auth.js';
import { currentUserRoutes } from './accounts/currentUser.js';
import { emailRoutes } from './accounts/email.js';
import { absenceRoutes } from './admin/absences.js';
import { invitationRoutes } from './admin/invitations.js';
import { membershipRoutes } from './admin/memberships.js';
import { organizationRoutes } from './admin/organization.js';
import { teamRoutes } from './admin/team.js';
import { purchaseRoutes } from './billing/purchases.js';
import { subscriptionRoutes } from './billing/subscriptions.js';
import { checkInRoutes } from './coaching/checkIns.js';
import { ownExpenditureRoutes } from './coaching/ownExpenditure.js';
import { memberRoutes } from './coaching/members.js';
import { staffNoteRoutes } from './coaching/staffNotes.js';
import { weeklyPlanRoutes } from './coaching/weeklyPlans.js';
import { blockRoutes } from './community/blocks.js';
import { moderationRoutes } from './community/moderation.js';
import { postRoutes } from './community/posts.js';
import { topicRoutes } from './community/topics.js';
import { cycleLogRoutes } from './cycle/cycleLog.js';
import { errorReportRoutes } from './errorReports.js';
import { cohortRoutes } from './groupSessions/cohorts.js';
import { groupSessionRoutes } from './groupSessions/groupSessions.js';
import { customHabitRoutes } from './habits/customHabits.js';
import { habitEntryRoutes } from './habits/habitEntries.js';
import { habitSettingsRoutes } from './habits/habitSettings.js';
import { measurementRoutes } from './habits/measurements.js';
import { healthRoutes } from './health.js';
import { insightRoutes } from './insights/insights.js';
import { fileRoutes } from './media/files.js';
import { submissionRoutes } from './media/submissions.js';
import { savedReplyRoutes } from './messages/savedReplies.js';
import { threadRoutes } from './messages/threads.js';
import { deviceTokenRoutes } from './notifications/deviceTokens.js';
import { emailPageRoutes } from './notifications/emailPages.js';
import { notificationRoutes } from './notifications/notifications.js';
import { notificationSettingsRoutes } from './notifications/notificationSettings.js';
import { cookingRoutes } from './nutrition/cooking.js';
import { foodLogRoutes } from './nutrition/foodLogs.js';
import { foodRoutes } from './nutrition/foods.js';
import { groceryRoutes } from './nutrition/groceries.js';
import { macroTargetRoutes } from './nutrition/macroTargets.js';
import { mealPlanRoutes } from './nutrition/mealPlans.js';
import { mealRoutes } from './nutrition/meals.js';
import { ownFoodRoutes } from './nutrition/ownFoods.js';
import { recipePictureRoutes } from './nutrition/recipePictures.js';
import { recipeRoutes } from './nutrition/recipes.js';
import { sharedRecipeRoutes } from './nutrition/sharedRecipes.js';
import { onboardingRoutes } from './onboarding/onboarding.js';
import { accountSettingsRoutes } from './settings/accountSettings.js';
import { deletionPageRoutes } from './settings/deletionPages.js';
import { todayRoutes } from './today/today.js';
import { contentItemRoutes } from './training/contentItems.js';
import { exerciseRoutes } from './training/exercises.js';
import { programTemplateRoutes } from './training/programTemplates.js';
import { progressRoutes } from './training/progress.js';
import { resultRoutes } from './training/results.js';
import { scheduleRoutes } from './training/schedule.js';
import { workoutLogRoutes } from './training/workoutLogs.js';

export const routes = [
  ...authRoutes,
  ...currentUserRoutes,
  ...emailRoutes,
  ...absenceRoutes,
  ...invitationRoutes,
  ...membershipRoutes,
  ...insightRoutes,
  ...organizationRoutes,
  ...teamRoutes,
  ...purchaseRoutes,
  ...subscriptionRoutes,
  ...checkInRoutes,
  ...ownExpenditureRoutes,
  ...memberRoutes,
  ...staffNoteRoutes,
  ...weeklyPlanRoutes,
  ...blockRoutes,
  ...moderationRoutes,
  ...postRoutes,
  ...topicRoutes,
  ...errorReportRoutes,
  ...cohortRoutes,
  ...groupSessionRoutes,
  ...customHabitRoutes,
  ...habitEntryRoutes,
  ...habitSettingsRoutes,
  ...cycleLogRoutes,
  ...healthRoutes,
  ...measurementRoutes,
  ...fileRoutes,
  ...submissionRoutes,
  ...threadRoutes,
  ...savedReplyRoutes,
  ...deviceTokenRoutes,
  ...emailPageRoutes,
  ...notificationRoutes,
  ...notificationSettingsRoutes,
  ...foodLogRoutes,
  ...foodRoutes,
  ...ownFoodRoutes,
  ...groceryRoutes,
  ...cookingRoutes,
  ...macroTargetRoutes,
  ...mealPlanRoutes,
  ...mealRoutes,
  ...recipeRoutes,
  ...sharedRecipeRoutes,
  ...recipePictureRoutes,
  ...onboardingRoutes,
  ...accountSettingsRoutes,
  ...deletionPageRoutes,
  ...todayRoutes,
  ...contentItemRoutes,
  ...exerciseRoutes,
  ...programTemplateRoutes,
  ...progressRoutes,
  ...resultRoutes,
  ...scheduleRoutes,
  ...workoutLogRoutes,
];
