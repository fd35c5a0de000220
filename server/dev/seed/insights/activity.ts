import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import { messages, threads } from '../../../src/db/schema/messages.js';
import { programDayItems, programDays, workoutLogs } from '../../../src/db/schema/training.js';
import { toLocalDate } from '../../../src/domain/dates.js';
import type { Member } from '../../../src/services/members.js';
import type { DevContext } from '../../fakeAdapters.js';
import { drawNumber } from '../history.js';

export interface ActiveSubscriber {
  id: string;
  index: number;
  activatedAt: Date;
  coach: { id: string; medianReplyMinutes: number };
}

const SCHEDULE_DAYS_BACK = 14;

const EXCHANGES = [
  ['Can I swap two days this week?', 'Of course. Move them in your week and keep the rest day.'],
  ['Any quick lunch ideas for the office?', 'Cook double at dinner and take the rest with you.'],
  ['The last workout felt easy. Should I go heavier?', 'Yes, add a little and keep two reps in reserve.'],
] as const;

/** One answered and read exchange every 8 days, so that no thread waits in an inbox. */
export async function seedExchanges({ db, clock }: DevContext, subscribers: ActiveSubscriber[]) {
  const rows = subscribers.flatMap(({ id: memberId, index, activatedAt, coach }) =>
    EXCHANGES.flatMap(([question, reply], weekIndex) => {
      const askedAt = subHours(clock.now(), 24 * (5 + 8 * weekIndex) + index);
      if (askedAt < activatedAt) return [];
      const waitFactor = 6 ** (2 * drawNumber('reply', index, weekIndex) - 1);
      const sentAt = addMinutes(askedAt, coach.medianReplyMinutes * waitFactor);
      return [
        { memberId, senderId: memberId, isFromMember: true, body: question, sentAt: askedAt },
        { memberId, senderId: coach.id, isFromMember: false, body: reply, sentAt, askedAt },
      ];
    }),
  );
  rows.sort((first, second) => Number(first.sentAt) - Number(second.sentAt));
  const lastSentAtByMemberId = new Map(rows.map(({ memberId, sentAt }) => [memberId, sentAt]));
  await db
    .insert(threads)
    .values([...lastSentAtByMemberId].map(([memberId, lastMessageAt]) => ({ memberId, lastMessageAt })));
  await db
    .insert(messages)
    .values(rows.map((row) => ({ ...row, id: crypto.randomUUID(), readAt: row.sentAt })));
}

/** Gives each subscriber the workouts that `model` has around today. Each item has its own chance of a log. */
export async function seedSchedules(
  { db, clock }: DevContext,
  subscribers: ActiveSubscriber[],
  model: Member,
) {
  const now = clock.now();
  const today = toLocalDate(now, model.timezone);
  const modelItems = await db
    .select()
    .from(programDayItems)
    .where(eq(programDayItems.memberId, model.id))
    .orderBy(programDayItems.date, programDayItems.position);
  const contentIds = [...new Set(modelItems.map(({ contentId }) => contentId))];
  const items = subscribers.flatMap(({ id: memberId, index, activatedAt }) => {
    const firstDate = toLocalDate(max([activatedAt, subDays(now, SCHEDULE_DAYS_BACK)]), model.timezone);
    return modelItems
      .filter(({ date, position }) => position === 0 && date >= firstDate)
      .map(({ date, contentId, position }, dayIndex) => {
        const logRatio = 0.6 + 0.38 * drawNumber('content', contentIds.indexOf(contentId));
        const isLogged = date < today && drawNumber('log', index, dayIndex) < logRatio;
        return { memberId, date, contentId, position, isLogged };
      });
  });
  await db.insert(programDays).values(items.map(({ memberId, date }) => ({ memberId, date })));
  await db.insert(programDayItems).values(items);
  await db.insert(workoutLogs).values(
    items
      .filter(({ isLogged }) => isLogged)
      .map(({ memberId, date, contentId }) => {
        const completedAt = min([new Date(`${date}T12:00Z`), now]);
        return {
          id: crypto.randomUUID(),
          memberId,
          date,
          contentId,
          completedAt,
          updatedAt: completedAt,
          isDeleted: false,
        };
      }),
  );
}
