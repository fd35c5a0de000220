import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { checkIns, pregnancyReports } from '../../db/schema/coaching.js';
import { habitEntries } from '../../db/schema/habits.js';
import { mediaSubmissions } from '../../db/schema/media.js';
import { memberProfiles } from '../../db/schema/members.js';
import { threads } from '../../db/schema/messages.js';
import { foodLogs, mealPlanEntries } from '../../db/schema/nutrition.js';
import { contentItems, programDays, workoutLogs } from '../../db/schema/training.js';
import type { HabitKey } from '../../domain/enums.js';
import type { WeighIn } from '../../domain/weightOutliers.js';
import { FIT_DAY_COUNT } from '../../domain/weightTrend.js';
import { isAwaitingReview } from '../media/submissionStatus.js';
import { adherenceColumns } from './adherence.js';
import { selectShownHabitValues } from './habitValues.js';
import { type DatedMember, memberBatch, toBatchParameters } from './memberBatch.js';

type LatestLog = { daysAgo: number } & (
  { kind: 'food' | 'workout'; name: string } | { kind: 'habit'; habitKey: HabitKey; value: number }
);

const { memberId, today } = memberBatch;
const toDate = (value: string): Date | null => new Date(value);

// A log can be dated one day ahead after she travels west, so offsets are clamped to 0.
const daysAgo = sql`greatest(${today} - date, 0)`;
const newestFirst = sql`order by date desc, updated_at desc limit 1`;
const newestUpToTomorrow = sql`and date <= ${today} + 1 ${newestFirst}`;

/** Synced health values are not logs: they arrive without her doing anything. */
const latestLog = sql<LatestLog | null>`(
  select log from (
    (select date, updated_at, json_build_object('kind', 'food', 'daysAgo', ${daysAgo}, 'name', name) log
      from ${foodLogs} where member_id = ${memberId} and not is_deleted ${newestUpToTomorrow})
    union all
    (select date, updated_at, json_build_object('kind', 'workout', 'daysAgo', ${daysAgo},
        'name', (select title from ${contentItems} where id = content_id))
      from ${workoutLogs} where member_id = ${memberId} and not is_deleted ${newestUpToTomorrow})
    union all
    (select date, updated_at,
        json_build_object('kind', 'habit', 'daysAgo', ${daysAgo}, 'habitKey', habit_key, 'value', value)
      from ${habitEntries} where member_id = ${memberId} and source = 'manual' and value is not null ${newestUpToTomorrow})
  ) logs ${newestFirst}
)`;

const coachName = sql<string | null>`(
  select display_name from ${users} where id = (select coach_id from ${memberProfiles} where user_id = ${memberId})
)`;

const recentWeightValues = selectShownHabitValues({
  habitKey: sql`'weight_kg'`,
  memberId,
  from: sql`${today} - ${FIT_DAY_COUNT - 1}`.inlineParams(),
  to: today,
});

const recentWeighIns = sql<WeighIn[]>`to_json(array(
  select json_build_object('date', date, 'weightKg', value) from ${recentWeightValues} weigh_in order by date
))`;

const pendingReviews = sql`lateral (
  select count(*)::int review_count, min(submitted_at) since from ${mediaSubmissions}
  where member_id = ${memberId} and ${isAwaitingReview}
) pending_reviews`;

const waitingCheckIn = sql`lateral (
  select id, submitted_at from ${checkIns} where member_id = ${memberId} and replied_at is null
  order by submitted_at limit 1
) waiting_check_in`;

const rosterActivityQuery = definePreparedQuery('rosterActivity', (db) =>
  db
    .select({
      ...adherenceColumns,
      latestLog,
      coachName,
      mealDaysLeft: sql<
        number | null
      >`(select max(date) from ${mealPlanEntries} where member_id = ${memberId}) - ${today}`,
      programDaysLeft: sql<
        number | null
      >`(select max(date) from ${programDays} where member_id = ${memberId} and is_planned) - ${today}`,
      recentWeighIns,
      pregnancyWaitingSince: sql`(
        select reported_at from ${pregnancyReports} where member_id = ${memberId} and reviewed_at is null
      )`.mapWith(toDate),
      messageWaitingSince: sql`thread.waiting_since`.mapWith(toDate),
      unreadMessageCount: sql<number>`coalesce(thread.staff_unread_count, 0)`,
      waitingCheckInId: sql<string | null>`waiting_check_in.id`,
      checkInWaitingSince: sql`waiting_check_in.submitted_at`.mapWith(toDate),
      pendingReviewCount: sql<number>`pending_reviews.review_count`,
      reviewWaitingSince: sql`pending_reviews.since`.mapWith(toDate),
    })
    .from(
      sql`${memberBatch.table}
        cross join ${pendingReviews}
        left join ${threads} thread on thread.member_id = ${memberId}
        left join ${waitingCheckIn} on true`,
    )
    .orderBy(memberBatch.rowIndex),
);

export type RosterActivity = Awaited<ReturnType<typeof listRosterActivity>>[number];

/** One row for each of `datedMembers`, in the same order, from one query. */
export function listRosterActivity({ db }: Context, datedMembers: DatedMember[]) {
  return rosterActivityQuery(db).execute(toBatchParameters(datedMembers));
}
