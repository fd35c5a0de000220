import { subMinutes } from 'date-fns/subMinutes';
import { minutesInDay } from 'date-fns/constants';
import { notifications } from '../../src/db/schema/notifications.js';
import type { DemoSeed } from './index.js';

/** Maya's and Dana's inboxes. Notifications older than a day are read. */
export const seedNotifications: DemoSeed = async (
  { db, clock },
  { members: { maya, nora }, staff: { dana } },
) => {
  const entries = [
    [maya, 25, 'review', 'Dana reviewed your form check', 'See what she noticed.', { kind: 'form_checks' }],
    [
      maya,
      190,
      'plan',
      'Your meals for the week are ready',
      'Your grocery list is a tap away.',
      { kind: 'meals' },
    ],
    [
      maya,
      1.2 * minutesInDay,
      'session',
      'Group coaching this week',
      'Bring your questions for Rosa.',
      { kind: 'group_sessions' },
    ],
    [maya, 4 * minutesInDay, 'plan', 'Dana updated your targets', 'See them on Today.', { kind: 'today' }],
    [dana, 40, 'review', 'Maya sent a form check', 'It is waiting in Reviews.', { kind: 'reviews' }],
    [
      dana,
      2 * minutesInDay,
      'member',
      `${nora.displayName} joined your welcome session`,
      'Read her intake and start her plan.',
      { kind: 'member', memberId: nora.id },
      nora.id,
    ],
  ] as const;

  await db.insert(notifications).values(
    entries.map(([user, ageMinutes, category, title, body, target, namedUserId]) => {
      const createdAt = subMinutes(clock.now(), ageMinutes);
      return {
        userId: user.id,
        category,
        title,
        body,
        target,
        namedUserId,
        createdAt,
        readAt: ageMinutes > minutesInDay ? createdAt : null,
      };
    }),
  );
};
