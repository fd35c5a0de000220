import { and, desc, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction } from '../../context.js';
import { isBeforeCursor, toPage } from '../../db/pagination.js';
import { getFirstRow } from '../../db/queries.js';
import { mediaFiles } from '../../db/schema/media.js';
import { contentItems } from '../../db/schema/training.js';
import { Problem } from '../../problems/index.js';
import type { contentItemInputSchema, contentQuerySchema } from '../../schemas/content.js';
import { deleteMedia } from '../media/deletion.js';
import { attachMedia } from '../media/files.js';
import { signMedia } from '../media/signedUrls.js';

type ContentItem = typeof contentItems.$inferSelect;

const searchableText = sql`lower(concat_ws(' ', ${contentItems.title}, ${contentItems.type},
  ${contentItems.workoutStyle}, jsonb_path_query_array(${contentItems.exercises}, '$[*].name')))`;

function containsAllWords(search: string): SQL | undefined {
  return and(...search.split(/\s+/).map((word) => sql`strpos(${searchableText}, lower(${word})) > 0`));
}

/** Newest first. */
export async function listContentItems(context: Context, query: z.output<typeof contentQuerySchema>) {
  const { search, type, workoutStyle, minDurationMin, maxDurationMin, availableEquipment } = query;
  const rows = await context.db
    .select({ item: contentItems, cover: mediaFiles })
    .from(contentItems)
    .leftJoin(mediaFiles, eq(mediaFiles.id, contentItems.coverId))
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
  const items = rows.map(({ item, cover }) => ({ ...item, cover: cover && signMedia(context, cover) }));
  return toPage(items, query.limit, ({ createdAt }) => createdAt);
}

function assertFound(item: ContentItem | undefined, contentId: string): asserts item {
  if (!item) throw new Problem('not_found', `content item ${contentId} does not exist`);
}

export async function getContentItem({ db }: Context, contentId: string): Promise<ContentItem> {
  const [item] = await db.select().from(contentItems).where(eq(contentItems.id, contentId));
  assertFound(item, contentId);
  return item;
}

const MEDIA_FIELDS = [
  { field: 'videoId', kind: 'content_video' },
  { field: 'coverId', kind: 'content_cover' },
] as const;

/** A file belongs to one item, since replacing it deletes it. */
async function attachUnusedMedia(
  context: Context,
  mediaId: string,
  { field, kind }: (typeof MEDIA_FIELDS)[number],
) {
  await attachMedia(context, mediaId, { kind });
  if ((await context.db.$count(contentItems, eq(contentItems[field], mediaId))) > 0)
    throw new Problem('media_not_ready', `${field} ${mediaId} belongs to another content item`);
}

export function saveContentItem(
  context: Context,
  contentId: string,
  input: z.output<typeof contentItemInputSchema>,
): Promise<ContentItem> {
  const fields = { ...input, equipment: [...new Set(input.equipment)] };
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const [oldItem] = await db
      .select()
      .from(contentItems)
      .where(eq(contentItems.id, contentId))
      .for('no key update');
    for (const mediaField of MEDIA_FIELDS) {
      const oldId = oldItem?.[mediaField.field];
      const newId = fields[mediaField.field];
      if (newId && newId !== oldId) await attachUnusedMedia(transaction, newId, mediaField);
      if (oldId && newId !== oldId) await deleteMedia(transaction, oldId);
    }
    return getFirstRow(
      await db
        .insert(contentItems)
        .values({ ...fields, id: contentId, createdAt: clock.now() })
        .onConflictDoUpdate({ target: contentItems.id, set: fields })
        .returning(),
    );
  });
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
