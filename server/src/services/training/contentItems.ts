import { and, desc, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import { isBeforeCursor, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { contentItems } from '../../db/schema/training.js';
import { Problem } from '../../problems/index.js';
import type { contentItemInputSchema, contentQuerySchema } from '../../schemas/content.js';

export type ContentItem = typeof contentItems.$inferSelect;

const searchableText = sql`lower(concat_ws(' ', ${contentItems.title}, ${contentItems.type},
  ${contentItems.workoutStyle}, jsonb_path_query_array(${contentItems.exercises}, '$[*].name')))`;

function containsAllWords(search: string): SQL | undefined {
  return and(...search.split(/\s+/).map((word) => sql`strpos(${searchableText}, lower(${word})) > 0`));
}

/** Newest first. */
export async function listContentItems({ db }: Context, query: z.output<typeof contentQuerySchema>) {
  const { search, type, workoutStyle, minDurationMin, maxDurationMin, availableEquipment } = query;
  const rows = await db
    .select()
    .from(contentItems)
    .where(
      and(
        eq(contentItems.isArchived, query.status === 'archived'),
        search ? containsAllWords(search) : undefined,
        type && eq(contentItems.type, type),
        workoutStyle && eq(contentItems.workoutStyle, workoutStyle),
        minDurationMin ? gte(contentItems.durationMin, minDurationMin) : undefined,
        maxDurationMin ? lte(contentItems.durationMin, maxDurationMin) : undefined,
        availableEquipment &&
          sql`${contentItems.equipment} <@ ${sql.param(availableEquipment, contentItems.equipment)}`,
        isBeforeCursor(contentItems.createdAt, contentItems.id, query.cursor),
      ),
    )
    .orderBy(desc(contentItems.createdAt), desc(contentItems.id))
    .limit(query.limit + 1);
  return toPage(rows, query.limit, ({ createdAt }) => createdAt);
}

function assertFound(item: ContentItem | undefined, contentId: string): asserts item {
  if (!item) throw new Problem('not_found', `content item ${contentId} does not exist`);
}

export async function getContentItem({ db }: Context, contentId: string): Promise<ContentItem> {
  const [item] = await db.select().from(contentItems).where(eq(contentItems.id, contentId));
  assertFound(item, contentId);
  return item;
}

export async function saveContentItem(
  { db, clock }: Context,
  contentId: string,
  input: z.output<typeof contentItemInputSchema>,
): Promise<ContentItem> {
  const fields = { ...input, equipment: [...new Set(input.equipment)] };
  return getFirstRow(
    await db
      .insert(contentItems)
      .values({ ...fields, id: contentId, createdAt: clock.now() })
      .onConflictDoUpdate({ target: contentItems.id, set: fields })
      .returning(),
  );
}

export async function setContentItemArchived(
  { db }: Context,
  contentId: string,
  isArchived: boolean,
): Promise<void> {
  const [item] = await db
    .update(contentItems)
    .set({ isArchived })
    .where(eq(contentItems.id, contentId))
    .returning();
  assertFound(item, contentId);
}
