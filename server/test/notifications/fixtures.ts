import { addMinutes } from 'date-fns/addMinutes';
import { sweepNotificationEmailsJob } from '../../src/services/notifications/notificationEmails.js';
import { type NotificationContent, notifyUsers } from '../../src/services/notifications/notifications.js';
import { listEmails } from '../support/emails.js';
import type { startTestServer } from '../support/testServer.js';

export const REPLY: NotificationContent = {
  category: 'message',
  title: 'New message from Dana',
  body: 'Tap to read it.',
  target: { kind: 'messages' },
  email: true,
};

export const MOVE: NotificationContent = {
  category: 'session',
  title: 'Yoga has moved',
  body: "It's now Friday.",
  target: { kind: 'group_sessions' },
  email: true,
};

export const FAILED_PAYMENT: NotificationContent = {
  category: 'billing',
  title: "We haven't received your payment",
  body: 'Update your payment method.',
  target: { kind: 'subscription' },
  email: true,
};

export function createEmailFixtures(server: Awaited<ReturnType<typeof startTestServer>>) {
  const { context, clock, createMember } = server;
  return {
    async createNotifiedMember(content = REPLY, memberOptions = {}) {
      const member = await createMember(memberOptions);
      await notifyUsers(context, [member.id], content);
      return member;
    },
    /** Runs the queued jobs, advances the clock, runs the sweep, and returns every email that `user` has received. */
    async listEmailsAfter(minuteCount: number, user: { email: string }) {
      await server.runJobs();
      clock.setTime(addMinutes(clock.now(), minuteCount));
      await sweepNotificationEmailsJob.run(context);
      return listEmails(server, user.email);
    },
  };
}
