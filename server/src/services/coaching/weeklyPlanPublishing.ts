import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { weeklyPlanPublications } from '../../db/schema/weeklyPlans.js';
import { Problem } from '../../problems/index.js';
import type { weeklyPublicationResultSchema } from '../../schemas/coaching/weeklyPlans.js';
import { canAccessMember } from '../access.js';
import { lockMembers } from '../locks.js';
import { findAccount, type User } from '../members.js';
import { postPlanUpdate } from '../messages/sending.js';
import { type NotificationContent, notifyUsers } from '../notifications/notifications.js';
import { findDraftVersion } from '../nutrition/mealDraftChanges.js';
import { applyDraftWeek } from '../nutrition/mealPlanPublishing.js';
import { applyTemplate } from '../training/templateApplications.js';
import { listWeeklyPlanInputs } from './weeklyPlanInputs.js';
import { deriveWeeklyPlan, type WeeklyPlan } from './weeklyPlans.js';

type PublicationResult = z.output<typeof weeklyPublicationResultSchema>;

interface PlanReference {
  memberId: string;
  version: string;
}

function createNotification({ meals, program }: WeeklyPlan): NotificationContent {
  if (!meals) {
    return {
      category: 'plan',
      title: 'Your next program is ready',
      body: "See what's coming up in your week.",
      target: { kind: 'training_week' },
    };
  }
  return {
    category: 'plan',
    title: 'Your next week is ready',
    body: program
      ? 'Your coach has new meals and a new program for you.'
      : 'Your coach has new meals ready for you.',
    target: { kind: 'meals', date: meals.from },
  };
}

/** Publishes the meals and the successor of `plan` with one notification. Requires the member lock. */
async function applyWeeklyPlan(transaction: TransactionContext, staffId: string, plan: WeeklyPlan) {
  const { member, meals, program, version } = plan;
  if (meals) {
    const draftVersion = await findDraftVersion(transaction, member);
    await applyDraftWeek(transaction, member, meals.from, { version: draftVersion });
    await postPlanUpdate(transaction, staffId, member.id, {
      kind: 'meal_plan',
      from: meals.from,
      to: meals.to,
    });
  }
  if (program?.successor) {
    await applyTemplate(transaction, [member], {
      staffId,
      templateId: program.successor.id,
      startDate: program.successor.startDate,
      isRepeat: true,
      overwrittenDays: [],
      skipsNotification: true,
    });
  }
  await notifyUsers(transaction, [member.id], createNotification(plan));
  await transaction.db
    .insert(weeklyPlanPublications)
    .values({ memberId: member.id, version })
    .onConflictDoUpdate({ target: weeklyPlanPublications.memberId, set: { version } });
}

async function publishWeeklyPlan(
  transaction: TransactionContext,
  staff: User,
  { memberId, version }: PlanReference,
): Promise<PublicationResult['outcome']> {
  await lockMembers(transaction, [memberId]);
  const member = (await findAccount(transaction, memberId))?.member;
  if (!member || !canAccessMember(staff, member)) return 'unavailable';
  const [plan] = (await listWeeklyPlanInputs(transaction, [member])).map(deriveWeeklyPlan);
  if (plan?.status === 'ready' && plan.version === version) {
    await applyWeeklyPlan(transaction, staff.id, plan);
    return 'published';
  }
  const publicationCount = await transaction.db.$count(
    weeklyPlanPublications,
    and(eq(weeklyPlanPublications.memberId, memberId), eq(weeklyPlanPublications.version, version)),
  );
  return publicationCount > 0 ? 'already_published' : 'changed';
}

/** Publishes each of `plans` that is still ready at its `version`, in a transaction of its own. Idempotent. */
export async function publishWeeklyPlans(context: Context, staff: User, plans: PlanReference[]) {
  const results: PublicationResult[] = [];
  for (const plan of plans) {
    const { memberId } = plan;
    const outcome = await runInTransaction(context, (transaction) =>
      publishWeeklyPlan(transaction, staff, plan),
    ).catch((error: unknown) => {
      // A recipe or template is edited without the member lock, so it can change after the readiness check.
      if (error instanceof Problem) return 'changed' as const;
      context.logger.error({ err: error, memberId }, 'weekly plan publication failed');
      return 'failed' as const;
    });
    results.push({ memberId, outcome });
  }
  return results;
}
