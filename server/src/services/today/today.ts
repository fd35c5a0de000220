import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineJsonQuery, selectJsonObject } from '../../db/jsonRows.js';
import { getFirstRow } from '../../db/queries.js';
import { threads } from '../../db/schema/messages.js';
import type { LocalDate } from '../../domain/dates.js';
import { getGoals } from '../../domain/habits/habitGoals.js';
import { checkInStateField, findCheckInPrompt } from '../coaching/checkInSchedule.js';
import { selectOpenAnnouncements } from '../community/announcements.js';
import { getOnboarding } from '../groupSessions/cohorts.js';
import { nextSessionField, toNextSession } from '../groupSessions/nextSession.js';
import { habitDefinitionsField, toHabitDefinitions } from '../habits/habitGoals.js';
import type { Member } from '../members.js';
import { selectUnreadCount } from '../notifications/notifications.js';
import { daysField, toDaySummaries } from './daySummaries.js';

const memberId = sql.placeholder('memberId');

const queryToday = defineJsonQuery(
  'today',
  selectJsonObject({
    days: daysField,
    habitDefinitions: habitDefinitionsField,
    nextSession: nextSessionField,
    checkInState: checkInStateField,
    announcements: selectOpenAnnouncements(memberId),
    unreadMessageCount: sql<number | null>`(select ${threads.memberUnreadCount} from ${threads}
      where ${threads.memberId} = ${memberId})`,
    unreadNotificationCount: selectUnreadCount(memberId),
  }),
);

export async function getTodaySummary(context: Context, member: Member, date: LocalDate) {
  const range = { from: date, to: date };
  const row = await queryToday(context.db, {
    memberId: member.id,
    cohortId: member.cohortId,
    now: context.clock.now().toISOString(),
    ...range,
  });
  const { goalChanges, customHabits } = toHabitDefinitions(row.habitDefinitions);
  return {
    day: getFirstRow(await toDaySummaries(member, range, row.days)),
    habitGoals: getGoals(goalChanges, date),
    customHabits: customHabits.filter(({ isStopped }) => !isStopped),
    nextSession: toNextSession(row.nextSession),
    onboarding: member.status === 'onboarding' ? await getOnboarding(context, member) : null,
    checkInPrompt: findCheckInPrompt(member, date, row.checkInState),
    announcements: row.announcements,
    unreadMessageCount: row.unreadMessageCount ?? 0,
    unreadNotificationCount: row.unreadNotificationCount,
  };
}
