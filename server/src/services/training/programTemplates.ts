import { daysInWeek } from 'date-fns/constants';
import { asc, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { type Context, runInTransaction } from '../../context.js';
import { isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { contentItems, programTemplateItems, programTemplates } from '../../db/schema/training.js';
import { Problem } from '../../problems/index.js';
import type { programTemplateInputSchema } from '../../schemas/training/programTemplates.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { attachExerciseDetails, exerciseDetailsField } from './workoutExercises.js';

const successors = alias(programTemplates, 'successors');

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

/** One statement, so that a concurrent save cannot pair a `weekCount` with another version's items. */
async function findProgramTemplate({ db }: Context, templateId: string) {
  const rows = await db
    .select({
      template: programTemplates,
      successor: { id: successors.id, title: successors.title },
      dayIndex: programTemplateItems.dayIndex,
      item: contentItems,
      exerciseDetails: exerciseDetailsField,
    })
    .from(programTemplates)
    .leftJoin(programTemplateItems, eq(programTemplateItems.templateId, programTemplates.id))
    .leftJoin(contentItems, eq(contentItems.id, programTemplateItems.contentId))
    .leftJoin(successors, eq(successors.id, programTemplates.successorId))
    .where(eq(programTemplates.id, templateId))
    .orderBy(asc(programTemplateItems.position));
  const template = rows[0]?.template;
  if (!template) return undefined;
  const days = Array.from({ length: template.weekCount * daysInWeek }, (_, dayIndex) =>
    rows
      .filter((row) => row.dayIndex === dayIndex)
      .flatMap(({ item, exerciseDetails }) => (item ? attachExerciseDetails({ item, exerciseDetails }) : [])),
  );
  return { ...template, days, successor: rows[0]?.successor ?? null };
}

function getEditableFields(template: {
  title: string;
  description: string;
  successorId: string | null;
  days: { id: string }[][];
}) {
  const { title, description, successorId, days } = template;
  return { title, description, successorId, days: days.map((items) => items.map(({ id }) => id)) };
}

export async function getProgramTemplate(context: Context, templateId: string) {
  const template = await findProgramTemplate(context, templateId);
  if (!template) throw new Problem('not_found', `program template ${templateId} does not exist`);
  return { ...template, version: calculateVersion(getEditableFields(template)) };
}

export function toTemplateRows(
  templateId: string,
  { title, description, days }: z.output<typeof programTemplateInputSchema>,
) {
  return {
    fields: { title, description, weekCount: days.length / daysInWeek },
    items: days.flatMap((contentIds, dayIndex) =>
      contentIds.map((contentId, position) => ({ templateId, dayIndex, contentId, position })),
    ),
  };
}

export function saveProgramTemplate(
  context: Context,
  templateId: string,
  { version, ...submitted }: z.output<typeof programTemplateInputSchema>,
): Promise<void> {
  const { fields, items } = toTemplateRows(templateId, submitted);
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // `for update` would deadlock the saves of two templates that name each other as `successorId`.
    await db.select().from(programTemplates).where(eq(programTemplates.id, templateId)).for('no key update');
    const stored = await findProgramTemplate(transaction, templateId);
    const { successorId = stored?.successorId ?? null } = submitted;
    assertNoEditConflict({
      version,
      stored: stored && getEditableFields(stored),
      submitted: { ...submitted, successorId },
    });
    await db
      .insert(programTemplates)
      .values({ ...fields, successorId, id: templateId, createdAt: clock.now() })
      .onConflictDoUpdate({ target: programTemplates.id, set: { ...fields, successorId } });
    await db.delete(programTemplateItems).where(eq(programTemplateItems.templateId, templateId));
    if (items.length > 0) await db.insert(programTemplateItems).values(items);
  });
}

export async function deleteProgramTemplate({ db }: Context, templateId: string): Promise<void> {
  await db.delete(programTemplates).where(eq(programTemplates.id, templateId));
}
