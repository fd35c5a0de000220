import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { confirmedFoodDays } from '../../src/db/schema/coaching.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { getCheckInForm } from '../../src/services/coaching/checkInForm.js';
import { insertCheckIn } from '../factories/coaching.js';
import type { DevContext } from '../fakeAdapters.js';
import { drawNumber } from './history.js';
import type { DemoSeed } from './index.js';
import { DEMO_HISTORY_DAYS, type DemoMember } from './people.js';

const EXCHANGES = [
  {
    win: 'Did every workout, even on the day I really did not want to.',
    question: 'I am hungriest around 4 pm. Should I move my snack?',
    reply: 'Those are the sessions that count most. Yes, have the snack at 3:30 and keep the protein in it.',
  },
  {
    win: 'Batch-cooked on Sunday and the whole week felt easier.',
    question: '',
    reply: 'It shows in your numbers. Your trend is right on pace, so we keep the same targets.',
  },
  {
    win: 'My jeans fit again!',
    question: 'We are away next weekend. How do I handle eating out?',
    reply: 'Love that. While you are away: protein first, enjoy the rest, and log your best guess.',
  },
  {
    win: 'In bed by 10:30 on four nights.',
    question: 'The scale jumped before my period. Is that normal?',
    reply: 'Completely normal, and it is water. We follow the trend line, and yours is steady.',
  },
] as const;

/** Days since the latest check-in. At 7 or more, the next one is due. */
const LATEST_CHECK_INS = {
  maya: { daysAgo: 7, isAnswered: true },
  priya: { daysAgo: 0, isAnswered: false },
  jade: { daysAgo: 11, isAnswered: true },
  ana: { daysAgo: 1, isAnswered: true },
  sana: { daysAgo: 1, isAnswered: false },
  bea: { daysAgo: 4, isAnswered: true },
  chloe: { daysAgo: 0, isAnswered: false },
  alexandria: { daysAgo: 3, isAnswered: true },
} as const;

async function seedCheckIn(context: DevContext, member: DemoMember, daysAgo: number, isAnswered: boolean) {
  const submittedAt = subHours(subDays(context.clock.now(), daysAgo), 2);
  const { date, figures, foodDays } = await getCheckInForm(
    { ...context, clock: { now: () => submittedAt } },
    member,
  );
  const drawInteger = (key: string, count: number) =>
    Math.floor(drawNumber(member.email, key, daysAgo) * count);
  const { win, question, reply } = EXCHANGES[drawInteger('exchange', EXCHANGES.length)] ?? EXCHANGES[0];
  await insertCheckIn(context, {
    memberId: member.id,
    date,
    submittedAt,
    figures,
    win,
    question,
    energy: 3 + drawInteger('energy', 3),
    hunger: 2 + drawInteger('hunger', 3),
    stress: 1 + drawInteger('stress', 3),
    ...(isAnswered && {
      reply,
      repliedAt: addMinutes(submittedAt, 90),
      repliedBy: member.coachId,
      mealPlanRange: { from: addLocalDays(date, 1), to: addLocalDays(date, 7) },
    }),
  });
  const rows = foodDays
    .filter((day) => day.isPreselected)
    .map((day) => ({ memberId: member.id, date: day.date }));
  if (rows.length > 0) await context.db.insert(confirmedFoodDays).values(rows);
}

export const seedCheckIns: DemoSeed = async (context, { members }) => {
  for (const [key, latest] of Object.entries(LATEST_CHECK_INS)) {
    const member = members[key as keyof typeof LATEST_CHECK_INS];
    const earlierCount = Math.floor((DEMO_HISTORY_DAYS - 7 - latest.daysAgo) / 7);
    for (let weeksEarlier = earlierCount; weeksEarlier >= 0; weeksEarlier--) {
      await seedCheckIn(
        context,
        member,
        latest.daysAgo + 7 * weeksEarlier,
        weeksEarlier > 0 || latest.isAnswered,
      );
    }
  }
};
