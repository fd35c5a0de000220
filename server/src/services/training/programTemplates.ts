import { daysInWeek } from 'date-fns/constants';
import { asc, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { contentItems, programTemplateItems, programTemplates } from '../../db/schema/training.js';
import { addLocalDays, type LocalDate } from '../../domain/dates.js';
import { Problem } from '../../problems/index.js';
import type { programTemplateInputSchema } from '../../schemas/programTemplates.js';
import { lockMembers } from '../locks.js';
import { getMemberToday, listMembers, type Member } from '../members.js';
import { type DayPlan, publishDays } from './programEditing.js';
import { getSchedule, MAX_DAYS_AHEAD } from './schedule.js';

export async function listProgramTemplates({ db }: Context, { cursor, limit }: PageRequest) {
  const rows = await db
    .select({
      ...getTableColumns(programTemplates),
      workoutCount: sql`count(*) filter (where ${contentItems.type} = 'workout')`.mapWith(Number),
    })
    .from(programTemplates)
    .leftJoin(programTemplateItems, eq(programTemplateItems.templateId, programTemplates.id))
    .leftJoin(contentItems, eq(contentItems.id, programTemplateItems.contentId))
    .where(isBeforeCursor(programTemplates.createdAt, programTemplates.id, cursor))
    .groupBy(programTemplates.id)
    .orderBy(desc(programTemplates.createdAt), desc(programTemplates.id))
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt }) => createdAt);
}

export async function getProgramTemplate({ db }: Context, templateId: string) {
  const [template] = await db.select().from(programTemplates).where(eq(programTemplates.id, templateId));
  if (!template) throw new Problem('not_found', `program template ${templateId} does not exist`);
  const rows = await db
    .select({ dayIndex: programTemplateItems.dayIndex, item: contentItems })
    .from(programTemplateItems)
    .innerJoin(contentItems, eq(contentItems.id, programTemplateItems.contentId))
    .where(eq(programTemplateItems.templateId, templateId))
    .orderBy(asc(programTemplateItems.position));
  const days = Array.from({ length: template.weekCount * daysInWeek }, (_, dayIndex) =>
    rows.filter((row) => row.dayIndex === dayIndex).map(({ item }) => item),
  );
  return { ...template, days };
}

export function saveProgramTemplate(
  context: Context,
  templateId: string,
  { days, ...input }: z.output<typeof programTemplateInputSchema>,
): Promise<void> {
  const fields = { ...input, weekCount: days.length / daysInWeek };
  const items = days.flatMap((contentIds, dayIndex) =>
    contentIds.map((contentId, position) => ({ templateId, dayIndex, contentId, position })),
  );
  return runInTransaction(context, async ({ db, clock }) => {
    await db
      .insert(programTemplates)
      .values({ ...fields, id: templateId, createdAt: clock.now() })
      .onConflictDoUpdate({ target: programTemplates.id, set: fields });
    await db.delete(programTemplateItems).where(eq(programTemplateItems.templateId, templateId));
    if (items.length > 0) await db.insert(programTemplateItems).values(items);
  });
}

export async function deleteProgramTemplate({ db }: Context, templateId: string): Promise<void> {
  await db.delete(programTemplates).where(eq(programTemplates.id, templateId));
}

interface Application {
  staffId: string;
  templateId: string;
  startDate: LocalDate;
}

/**
 * The days that a template gives one member: none before her today, with what she has completed
 * today kept, and with the items that she has moved left where she put them.
 */
async function fitToMember(
  context: Context,
  member: Member,
  templateDays: DayPlan[],
  startDate: LocalDate,
): Promise<DayPlan[]> {
  const today = getMemberToday(context, member);
  // She can have moved an item to a day outside the template.
  const schedule = await getSchedule(context, member.id, {
    from: addLocalDays(startDate, -MAX_DAYS_AHEAD),
    to: addLocalDays(startDate, templateDays.length + MAX_DAYS_AHEAD),
  });
  const currentItems = schedule.flatMap(({ date, items }) => items.map((item) => ({ ...item, date })));
  const movedItems = currentItems.filter(({ id, movedFromDate }) =>
    templateDays.some(({ date, contentIds }) => date === movedFromDate && contentIds.includes(id)),
  );
  const keptItems = [...movedItems, ...currentItems.filter(({ isCompleted }) => isCompleted)];

  return templateDays
    .filter(({ date }) => date >= today)
    .map(({ date, contentIds }) => {
      const unmovedIds = contentIds.filter(
        (id) => !movedItems.some((item) => item.id === id && item.movedFromDate === date),
      );
      const keptIds = keptItems.filter((item) => item.date === date).map(({ id }) => id);
      return { date, contentIds: [...new Set([...unmovedIds, ...keptIds])] };
    });
}

/** Replaces the days that the template covers, so that applying it twice equals applying it once. */
export function applyTemplate(
  context: Context,
  members: Member[],
  { staffId, templateId, startDate }: Application,
) {
  return runInTransaction(context, async (transaction) => {
    const template = await getProgramTemplate(transaction, templateId);
    const templateDays = template.days.map((items, dayIndex) => ({
      date: addLocalDays(startDate, dayIndex),
      contentIds: items.map(({ id }) => id),
    }));
    await lockMembers(
      transaction,
      members.map(({ id }) => id),
    );
    for (const member of members) {
      const days = await fitToMember(transaction, member, templateDays, startDate);
      if (days.length === 0)
        throw new Problem('template_already_ended', `every day from startDate ${startDate} is in the past`);
      await publishDays(transaction, staffId, member.id, days);
    }
    return { memberCount: members.length };
  });
}

/** Skips lapsed members. */
export async function applyTemplateToCohort(context: Context, cohortId: string, application: Application) {
  if ((await context.db.$count(onboardingCohorts, eq(onboardingCohorts.id, cohortId))) === 0)
    throw new Problem('not_found', `cohort ${cohortId} does not exist`);
  const members = await listMembers(context, eq(memberProfiles.cohortId, cohortId));
  return applyTemplate(
    context,
    members.filter(({ status }) => status !== 'lapsed'),
    application,
  );
}
