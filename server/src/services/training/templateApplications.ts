import { and, eq, inArray, max } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { programDays } from '../../db/schema/training.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { addLocalDays, findDateRange } from '../../domain/dates.js';
import { MAX_DAYS_AHEAD } from '../../domain/training/schedule.js';
import {
  isOverwritingStaffEdit,
  listDayReplacements,
  planReplacements,
  type TemplateApplication,
} from '../../domain/training/templateApplication.js';
import { Problem } from '../../problems/index.js';
import type {
  templateApplicationSchema,
  templateStartSchema,
} from '../../schemas/training/programTemplates.js';
import { assertSubscribed } from '../access.js';
import { lockAssignments, lockMember, lockMembers } from '../locks.js';
import { getMemberToday, listMembers, type Member } from '../members.js';
import { publishDays } from './programEditing.js';
import { getProgramTemplate } from './programTemplates.js';
import { calculateDayVersion, getSchedule } from './schedule.js';

type TemplateStart = z.output<typeof templateStartSchema>;
type ApplicationInput = z.output<typeof templateApplicationSchema> & {
  staffId: string;
  skipsNotification?: boolean;
};

async function loadApplications(
  context: Context,
  members: Member[],
  { templateId, startDate }: TemplateStart,
): Promise<(TemplateApplication & { member: Member })[]> {
  const { title, days } = await getProgramTemplate(context, templateId);
  const itemsByDate = new Map(days.map((items, dayIndex) => [addLocalDays(startDate, dayIndex), items]));
  const endDate = addLocalDays(startDate, days.length - 1);
  const applications = [];
  for (const member of members) {
    const today = getMemberToday(context, member);
    if (endDate < today)
      throw new Problem('template_already_ended', `every day from startDate ${startDate} is in the past`);
    const { lastDate } = getFirstRow(
      await context.db
        .select({ lastDate: max(programDays.date) })
        .from(programDays)
        .where(eq(programDays.memberId, member.id)),
    );
    // An item of an upcoming day can have been moved to a day that has since passed.
    const range = findDateRange([addLocalDays(today, -MAX_DAYS_AHEAD), endDate, lastDate ?? endDate]);
    const schedule = await getSchedule(context, member.id, range);
    applications.push({ member, templateId, title, itemsByDate, today, schedule });
  }
  return applications;
}

/** What applying would replace for each of `members`. */
export async function previewTemplate(context: Context, members: Member[], start: TemplateStart) {
  const listTitles = (items: { title: string }[]) => items.map(({ title }) => title);
  return (await loadApplications(context, members, start)).map((application) => {
    const replacements = listDayReplacements(application);
    const uncoveredDates = replacements
      .filter(({ templateItems }) => !templateItems)
      .map(({ day }) => day.date);
    return {
      member: application.member,
      replacedDayCount: replacements.filter(
        ({ day, templateItems, isDifferent }) =>
          templateItems && isDifferent && day.isPlanned && !day.isStaffEdited,
      ).length,
      earlierRange: uncoveredDates.length > 0 ? findDateRange(uncoveredDates) : null,
      editedDays: replacements.filter(isOverwritingStaffEdit).map(({ day, currentItems, templateItems }) => ({
        date: day.date,
        version: calculateDayVersion(day),
        titles: listTitles(currentItems),
        templateTitles: templateItems && listTitles(templateItems),
      })),
    };
  });
}

/** Call it with `members` locked. Idempotent. */
export async function applyTemplate(
  transaction: TransactionContext,
  members: Member[],
  input: ApplicationInput,
) {
  const { staffId, isRepeat, overwrittenDays, skipsNotification } = input;
  let keptDayCount = 0;
  for (const application of await loadApplications(transaction, members, input)) {
    const { member, schedule } = application;
    const candidates = listDayReplacements(application).filter(
      ({ templateItems }) => templateItems || !isRepeat,
    );
    const replacements = candidates.filter(
      (replacement) =>
        !isOverwritingStaffEdit(replacement) ||
        overwrittenDays.some(
          ({ memberId, date, version }) =>
            memberId === member.id &&
            date === replacement.day.date &&
            version === calculateDayVersion(replacement.day),
        ),
    );
    keptDayCount += candidates.length - replacements.length;
    const days = planReplacements(application, replacements);
    await publishDays(transaction, { staffId, memberId: member.id, schedule, days, skipsNotification });
  }
  return { memberCount: members.length, keptDayCount };
}

export function applyTemplateToMember(context: Context, memberId: string, input: ApplicationInput) {
  return runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction, memberId);
    assertSubscribed(member);
    return applyTemplate(transaction, [member], input);
  });
}

/** The cohort's subscribed members by name, limited to `memberIds` when given. */
async function listCohortMembers(context: Context, cohortId: string, memberIds?: string[]) {
  if ((await context.db.$count(onboardingCohorts, eq(onboardingCohorts.id, cohortId))) === 0)
    throw new Problem('not_found', `cohort ${cohortId} does not exist`);
  const members = await listMembers(
    context,
    and(eq(memberProfiles.cohortId, cohortId), memberIds && inArray(memberProfiles.userId, memberIds)),
  );
  return members
    .filter(({ entitlement }) => hasAccess(entitlement))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

export async function previewTemplateForCohort(context: Context, cohortId: string, start: TemplateStart) {
  return previewTemplate(context, await listCohortMembers(context, cohortId), start);
}

export function applyTemplateToCohort(context: Context, cohortId: string, input: ApplicationInput) {
  return runInTransaction(context, async (transaction) => {
    await lockAssignments(transaction);
    const memberIds = (await listCohortMembers(transaction, cohortId)).map(({ id }) => id);
    await lockMembers(transaction, memberIds);
    // A member can lapse while the member locks are awaited.
    return applyTemplate(transaction, await listCohortMembers(transaction, cohortId, memberIds), input);
  });
}
