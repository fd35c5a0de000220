import { deleteExpiredCredentialsJob } from '../services/accounts/cleanup.js';
import { sendConfirmationCodeJob, sendEmailChangeNoticeJob } from '../services/accounts/emailConfirmation.js';
import { sendResetCodeJob } from '../services/accounts/passwordReset.js';
import { deleteExpiredInvitationsJob, sendInvitationJob } from '../services/admin/invitations.js';
import {
  reconcileAllSubscriptionsJob,
  reconcileUnpaidSubscriptionsJob,
} from '../services/billing/reconciliation.js';
import { acknowledgePurchaseJob, checkAccessJob } from '../services/billing/snapshots.js';
import { deleteExpiredClampsJob } from '../services/clampedTimestamps.js';
import { remindCheckInsJob } from '../services/coaching/checkInSchedule.js';
import { draftWeeklyPlanJob, queueWeeklyDraftsJob } from '../services/coaching/weeklyPlanDrafting.js';
import { announceWeeklyDraftsJob } from '../services/coaching/weeklyPlanNotices.js';
import { deliverAnnouncementJob } from '../services/community/announcements.js';
import { broadcastSessionNoticeJob, remindOfSessionsJob } from '../services/groupSessions/notices.js';
import { seatWaitlistJob } from '../services/groupSessions/seating.js';
import { extendSessionSeriesJob } from '../services/groupSessions/series.js';
import { refreshInsightsJob } from '../services/insights/storedReports.js';
import type { Job } from '../services/jobQueue.js';
import { cleanUpMediaJob } from '../services/media/cleanup.js';
import { deleteStoredFilesJob } from '../services/media/deletion.js';
import { remuxStoredVideosJob } from '../services/media/remuxStoredVideos.js';
import { deliverBroadcastJob } from '../services/messages/broadcasts.js';
import { alertOfWaitingThreadsJob } from '../services/messages/replyAlerts.js';
import { emitPlanUpdateJob } from '../services/messages/sending.js';
import { notifyUnreadMessageJob } from '../services/messages/unreadNotifications.js';
import {
  sendNotificationEmailJob,
  sweepNotificationEmailsJob,
} from '../services/notifications/notificationEmails.js';
import { deliverNotificationsJob, emitAccountChangeJob } from '../services/notifications/notifications.js';
import { refreshMemberMealsJob, refreshRecipeMealsJob } from '../services/nutrition/mealRefresh.js';
import { syncPregnancyReportsJob } from '../services/nutrition/pregnancy.js';
import { renderRecipePicturesJob } from '../services/nutrition/recipePictures.js';
import { announceCoverageJob } from '../services/team/absenceNotices.js';
import { backfillCheckpointsJob } from '../services/training/checkpointBackfill.js';
import { saveExerciseCheckpointsJob } from '../services/training/exerciseScan.js';
import { saveStreakCheckpointJob } from '../services/training/streak.js';
import { unlockOrphanedJobsJob } from './workerLease.js';

/** These run in a separate worker, so that a slow mail server delays no other job. */
export const mailJobs: Job[] = [
  sendConfirmationCodeJob,
  sendEmailChangeNoticeJob,
  sendInvitationJob,
  sendNotificationEmailJob,
  sendResetCodeJob,
];

export const generalJobs: Job[] = [
  acknowledgePurchaseJob,
  alertOfWaitingThreadsJob,
  announceCoverageJob,
  announceWeeklyDraftsJob,
  backfillCheckpointsJob,
  broadcastSessionNoticeJob,
  checkAccessJob,
  cleanUpMediaJob,
  deleteExpiredClampsJob,
  deleteExpiredCredentialsJob,
  deleteExpiredInvitationsJob,
  deleteStoredFilesJob,
  deliverAnnouncementJob,
  deliverBroadcastJob,
  deliverNotificationsJob,
  draftWeeklyPlanJob,
  emitAccountChangeJob,
  emitPlanUpdateJob,
  extendSessionSeriesJob,
  notifyUnreadMessageJob,
  queueWeeklyDraftsJob,
  refreshInsightsJob,
  refreshMemberMealsJob,
  refreshRecipeMealsJob,
  remindCheckInsJob,
  remindOfSessionsJob,
  remuxStoredVideosJob,
  renderRecipePicturesJob,
  reconcileAllSubscriptionsJob,
  reconcileUnpaidSubscriptionsJob,
  saveExerciseCheckpointsJob,
  saveStreakCheckpointJob,
  seatWaitlistJob,
  sweepNotificationEmailsJob,
  unlockOrphanedJobsJob,
  syncPregnancyReportsJob,
];
