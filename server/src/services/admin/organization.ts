import { and, asc, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { forumTopics } from '../../db/schema/community.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { onboardingCohorts } from '../../db/schema/members.js';
import { recipes } from '../../db/schema/nutrition.js';
import { contentItems } from '../../db/schema/training.js';
import { listUpcomingCohorts, listWaitlistedMembers } from '../groupSessions/cohorts.js';
import { toMemberships } from './memberDirectory.js';

/** An admin who hosts a cohort counts as a coach. */
async function getSetupChecklist({ db }: Context) {
  const [coachCount, cohortCount, recipeCount, contentCount, weeklySessionCount, topicCount] =
    await Promise.all([
      db.$count(users, or(eq(users.role, 'coach'), eq(users.role, 'lead'))),
      db.$count(onboardingCohorts, isNotNull(onboardingCohorts.coachId)),
      db.$count(recipes, eq(recipes.isArchived, false)),
      db.$count(contentItems, eq(contentItems.isArchived, false)),
      db.$count(groupSessions, eq(groupSessions.kind, 'weekly')),
      db.$count(forumTopics, eq(forumTopics.isArchived, false)),
    ]);
  return {
    hasCoach: coachCount > 0 || cohortCount > 0,
    hasRecipes: recipeCount > 0,
    hasContent: contentCount > 0,
    hasCohort: cohortCount > 0,
    hasWeeklySession: weeklySessionCount > 0,
    hasForumTopic: topicCount > 0,
  };
}

/** Data from version 1 can have a host who left the team. Lists only the first such group session of a series. */
async function listHostlessGroupSessions({ db, clock }: Context) {
  const { id, title, startsAt, seriesId } = groupSessions;
  const sessions = await db
    .select({ id, title, startsAt, seriesId })
    .from(groupSessions)
    .leftJoin(users, eq(users.id, groupSessions.hostId))
    .where(
      and(
        eq(groupSessions.kind, 'weekly'),
        gt(startsAt, clock.now()),
        isNull(groupSessions.cancelledAt),
        or(isNull(users.id), eq(users.role, 'member')),
      ),
    )
    .orderBy(asc(startsAt));
  return sessions
    .filter(
      (session) =>
        !session.seriesId || session === sessions.find((other) => other.seriesId === session.seriesId),
    )
    .map((session) => ({ ...session, isRepeating: session.seriesId !== null }));
}

export async function getOrganizationOverview(context: Context) {
  const [checklist, waitlistedMembers, upcomingCohorts, hostlessSessions] = await Promise.all([
    getSetupChecklist(context),
    listWaitlistedMembers(context),
    listUpcomingCohorts(context),
    listHostlessGroupSessions(context),
  ]);
  return {
    checklist,
    upcomingCohorts,
    hostlessSessions,
    waitlist: await toMemberships(context, waitlistedMembers),
  };
}
