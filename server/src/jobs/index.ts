import { deleteExpiredInvitationsJob, sendInvitationJob } from '../services/admin/invitations.js';
import {
  reconcileAllSubscriptionsJob,
  reconcileUnpaidSubscriptionsJob,
} from '../services/billing/reconciliation.js';
import { acknowledgePurchaseJob, checkAccessJob } from '../services/billing/snapshots.js';
import { deleteExpiredCredentialsJob } from '../services/cleanup.js';
import { remindCheckInsJob } from '../services/coaching/checkInSchedule.js';
import { seatWaitlistJob } from '../services/cohorts.js';
import { remindOfSessionsJob } from '../services/groupSessions/notices.js';
import { extendSessionSeriesJob } from '../services/groupSessions/series.js';
import type { Job } from '../services/jobQueue.js';
import { emitPlanUpdateJob } from '../services/messages/sending.js';
import { notifyUnreadMessageJob } from '../services/messages/unreadNotifications.js';
import { cleanUpMediaJob } from '../services/media/cleanup.js';
import { deleteStoredFilesJob } from '../services/media/deletion.js';
import { deliverNotificationsJob, emitAccountChangeJob } from '../services/notifications.js';
import { sendResetCodeJob } from '../services/passwordReset.js';

export const jobs: Job[] = [
  acknowledgePurchaseJob,
  checkAccessJob,
  cleanUpMediaJob,
  deleteExpiredCredentialsJob,
  deleteExpiredInvitationsJob,
  deleteStoredFilesJob,
  deliverNotificationsJob,
  emitAccountChangeJob,
  emitPlanUpdateJob,
  extendSessionSeriesJob,
  notifyUnreadMessageJob,
  remindCheckInsJob,
  remindOfSessionsJob,
  reconcileAllSubscriptionsJob,
  reconcileUnpaidSubscriptionsJob,
  seatWaitlistJob,
  sendInvitationJob,
  sendResetCodeJob,
];
