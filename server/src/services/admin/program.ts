import { eq, gt, isNotNull, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { onboardingCohorts } from '../../db/schema/members.js';
import { recipes } from '../../db/schema/nutrition.js';
import { contentItems } from '../../db/schema/training.js';
import { listCohorts, listWaitlistedMembers } from '../onboarding/cohorts.js';
import { toMemberships } from './memberDirectory.js';

/** An admin who leads a cohort herself has a coach too. */
async function getSetupChecklist({ db }: Context) {
  const [coachCount, cohortCount, recipeCount, contentCount, weeklySessionCount] = await Promise.all([
    db.$count(users, or(eq(users.role, 'coach'), eq(users.role, 'lead'))),
    db.$count(onboardingCohorts, isNotNull(onboardingCohorts.coachId)),
    db.$count(recipes, eq(recipes.isArchived, false)),
    db.$count(contentItems, eq(contentItems.isArchived, false)),
    db.$count(groupSessions, eq(groupSessions.kind, 'weekly')),
  ]);
  return {
    hasCoach: coachCount > 0 || cohortCount > 0,
    hasRecipes: recipeCount > 0,
    hasContent: contentCount > 0,
    hasCohort: cohortCount > 0,
    hasWeeklySession: weeklySessionCount > 0,
  };
}

export async function getProgramOverview(context: Context) {
  const [checklist, waitlistedMembers, upcomingCohorts] = await Promise.all([
    getSetupChecklist(context),
    listWaitlistedMembers(context),
    listCohorts(context, gt(groupSessions.startsAt, context.clock.now())),
  ]);
  return { checklist, upcomingCohorts, waitlist: await toMemberships(context, waitlistedMembers) };
}
