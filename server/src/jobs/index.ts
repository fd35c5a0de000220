import { purgeAccountJob } from '../services/account/accountDeletion.js';
import { deleteExpiredCredentialsJob } from '../services/cleanup.js';
import { seatWaitlistJob } from '../services/cohorts.js';
import type { Job } from '../services/jobQueue.js';
import { emitPlanUpdateJob } from '../services/messages/sending.js';
import { notifyUnreadMessageJob } from '../services/messages/unreadNotifications.js';
import { deliverNotificationsJob, emitAccountChangeJob } from '../services/notifications.js';
import { sendResetCodeJob } from '../services/passwordReset.js';

export const jobs: Job[] = [
  deleteExpiredCredentialsJob,
  deliverNotificationsJob,
  emitAccountChangeJob,
  emitPlanUpdateJob,
  notifyUnreadMessageJob,
  purgeAccountJob,
  seatWaitlistJob,
  sendResetCodeJob,
];
