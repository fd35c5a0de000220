import { subHours } from 'date-fns/subHours';
import { minutesInDay } from 'date-fns/constants';
import { and, count, eq, gte, isNull, lt, max, not, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { countWhere } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { messages, threads } from '../../db/schema/messages.js';
import { ACTIVITY_DAY_COUNT, calculatePercent } from '../../domain/insights/insights.js';
import { selectCoveringCoachId } from '../coverage.js';
import { personColumns } from '../members.js';
import { type GroupMembersQuery, toGroupKey } from './groupQueries.js';

/**
 * One row per recent wait for a reply. An answered one belongs to the reply's sender. One that has been open
 * for more than a day belongs to the coach on duty, and its `waitMinutes` is null.
 */
function selectQuestions({ db, clock }: Context) {
  const now = clock.now();
  const windowStart = subHours(now, 24 * ACTIVITY_DAY_COUNT);
  const waitMinutes = sql<number | null>`date_part('epoch', ${messages.sentAt} - ${messages.askedAt}) / 60`;
  const answered = db
    .select({
      memberId: messages.memberId,
      askedAt: messages.askedAt,
      responderId: messages.senderId,
      waitMinutes: waitMinutes.as('wait_minutes'),
    })
    .from(messages)
    .where(gte(messages.askedAt, windowStart));
  const overdue = db
    .select({
      memberId: threads.memberId,
      askedAt: threads.waitingSince,
      responderId: sql<string | null>`coalesce(${selectCoveringCoachId(now)}, ${memberProfiles.coachId})`,
      waitMinutes: sql<null>`null`.as('wait_minutes'),
    })
    .from(threads)
    .innerJoin(memberProfiles, eq(memberProfiles.userId, threads.memberId))
    .where(and(gte(threads.waitingSince, windowStart), lt(threads.waitingSince, subHours(now, 24))));
  const questions = answered.unionAll(overdue).as('questions');
  return { questions, isOnTime: sql`coalesce(${questions.waitMinutes} <= ${minutesInDay}, false)` };
}

/** One entry per coach with a question, lowest share first. */
export async function listCoachReplies(context: Context) {
  const { questions, isOnTime } = selectQuestions(context);
  const median = sql`percentile_cont(0.5) within group (order by ${questions.waitMinutes})`;
  const totals = context.db
    .select({
      responderId: questions.responderId,
      questionCount: count().as('question_count'),
      onTimeCount: countWhere(isOnTime).as('on_time_count'),
      overdueCount: countWhere(isNull(questions.waitMinutes)).as('overdue_count'),
      medianMinutes: sql<number | null>`round(${median})`.as('median_minutes'),
    })
    .from(questions)
    .groupBy(questions.responderId)
    .as('totals');
  const { questionCount, onTimeCount, overdueCount, medianMinutes } = totals;
  const rows = await context.db
    .select({ coach: personColumns, questionCount, onTimeCount, overdueCount, medianMinutes })
    .from(totals)
    .leftJoin(users, eq(users.id, totals.responderId))
    .orderBy(sql`${onTimeCount}::float / ${questionCount}`, users.displayName);
  return rows.map((row) => ({ ...row, onTimePercent: calculatePercent(row.onTimeCount, row.questionCount) }));
}

/** One group per coach, and one for the late questions that belong to no coach. */
export function selectLateReplyMembers(context: Context): GroupMembersQuery {
  const { questions, isOnTime } = selectQuestions(context);
  const { responderId, memberId, askedAt } = questions;
  return context.db
    .select({ groupKey: toGroupKey('late_reply', responderId), memberId, date: max(askedAt) })
    .from(questions)
    .where(not(isOnTime))
    .groupBy(responderId, memberId);
}
