import { and, eq, gte, inArray, max, min, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { getFirstRow } from '../../db/queries.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { programDayItems, programDays } from '../../db/schema/training.js';
import { hasAccess } from '../../domain/billing/subscription.js';
import { addLocalDays, type DateRange, findDateRange, type LocalDate } from '../../domain/dates.js';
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

/** From `today` to the end of the template or of the member's plan, and back to the earliest moved item. */
async function findAffectedRange({ db }: Context, memberId: string, { from: today, to: endDate }: DateRange) {
  const { lastDate, firstMovedDate } = getFirstRow(
    await db
      .select({
        lastDate: max(programDays.date),
        // An item of an upcoming day can have been moved to a day that has since passed.
        firstMovedDate: sql<LocalDate | null>`${db
          .select({ date: min(programDayItems.date) })
          .from(programDayItems)
          .where(
            and(
              eq(programDayItems.memberId, memberId),
              gte(programDayItems.date, addLocalDays(today, -MAX_DAYS_AHEAD)),
              gte(programDayItems.movedFromDate, today),
            ),
          )}`,
      })
      .from(programDays)
      .where(and(eq(programDays.memberId, memberId), gte(programDays.date, today))),
  );
  return findDateRange([today, endDate, firstMovedDate ?? today, lastDate ?? today]);
}

/** Yields one member's application at a time, so that a cohort's schedules are never all in memory. */
async function* streamApplications(
  context: Context,
  members: Member[],
  { templateId, startDate }: TemplateStart,
): AsyncGenerator<TemplateApplication & { member: Member }> {
  const { title, days } = await getProgramTemplate(context, templateId);
  const itemsByDate = new Map(days.map((items, dayIndex) => [addLocalDays(startDate, dayIndex), items]));
  const endDate = addLocalDays(startDate, days.length - 1);
  for (const member of members) {
    const today = getMemberToday(context, member);
    if (endDate < today)
      throw new Problem('template_already_ended', `every day from startDate ${startDate} is in the past`);
    const range = await findAffectedRange(context, member.id, { from: today, to: endDate });
    const schedule = await getSchedule(context, member.id, range);
    yield { member, templateId, title, itemsByDate, today, schedule };
  }
}

function previewApplication(application: TemplateApplication) {
  const listTitles = (items: { title: string }[]) => items.map(({ title }) => title);
  const replacements = listDayReplacements(application);
  const uncoveredDates = replacements
    .filter(({ templateItems }) => !templateItems)
    .map(({ day }) => day.date);
  return {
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
}

/** What applying would replace for each of `members`. */
export async function previewTemplate(context: Context, members: Member[], start: TemplateStart) {
  const previews = [];
  for await (const application of streamApplications(context, members, start)) {
    previews.push({ member: application.member, ...previewApplication(application) });
  }
  return previews;
}

/** Call it with `members` locked. Idempotent. */
export async function applyTemplate(
  transaction: TransactionContext,
  members: Member[],
  input: ApplicationInput,
) {
  const { staffId, isRepeat, overwrittenDays, skipsNotification } = input;
  let keptDayCount = 0;
  for await (const application of streamApplications(transaction, members, input)) {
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
