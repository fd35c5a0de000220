import { tz } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { and, eq, gte, not, sql } from 'drizzle-orm';
import { type Context, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { memberProfiles } from '../../db/schema/members.js';
import { automaticDrafts } from '../../db/schema/weeklyPlans.js';
import { toLocalDate } from '../../domain/dates.js';
import { isNight, NIGHT_END_HOUR } from '../../domain/notifications/notificationRules.js';
import { selectCoveringCoachId } from '../coverage.js';
import { defineJob } from '../jobQueue.js';
import { notifyUsers } from '../notifications/notifications.js';

/** Each coach on duty, with the times at which that coach's pending drafts of the last 2 days were written. */
function listRecentDraftTimes({ db, clock }: Context) {
  const now = clock.now();
  const onDutyCoachId = sql`coalesce(${selectCoveringCoachId(now)}, ${memberProfiles.coachId})`;
  return db
    .select({
      coachId: users.id,
      timezone: users.timezone,
      draftTimes: sql<string[]>`json_agg(distinct date_trunc('minute', ${automaticDrafts.draftedAt}))`,
    })
    .from(automaticDrafts)
    .innerJoin(memberProfiles, eq(memberProfiles.userId, automaticDrafts.memberId))
    .innerJoin(users, eq(users.id, onDutyCoachId))
    .where(and(not(automaticDrafts.isEdited), gte(automaticDrafts.draftedAt, subDays(now, 2))))
    .groupBy(users.id);
}

/** Sends a coach at most one notification per local date, for the drafts of the 24 hours before that morning. */
export const announceWeeklyDraftsJob = defineJob({
  name: 'announceWeeklyDrafts',
  schedule: '0 * * * *',
  async run(context) {
    const now = context.clock.now();
    for (const { coachId, timezone, draftTimes } of await listRecentDraftTimes(context)) {
      const morning = addHours(startOfDay(now, { in: tz(timezone) }), NIGHT_END_HOUR);
      const hasNewDraft = draftTimes
        .map((time) => new Date(time))
        .some((time) => time >= subDays(morning, 1) && time < morning);
      if (!hasNewDraft || isNight(now, timezone)) continue;
      await runInTransaction(context, (transaction) =>
        notifyUsers(transaction, [coachId], {
          category: 'member',
          title: "Next week's plans are drafted",
          body: 'Look them over and publish before your members shop.',
          target: { kind: 'weekly_plans' },
          idempotencyKey: `weeklyDrafts:${toLocalDate(now, timezone)}`,
        }),
      );
    }
  },
});
