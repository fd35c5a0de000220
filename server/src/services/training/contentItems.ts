import { and, arrayOverlaps, desc, eq, gte, lte, or, type SQL, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction } from '../../context.js';
import { isBeforeCursor, toPage } from '../../db/pagination.js';
import { exercises } from '../../db/schema/exercises.js';
import { mediaFiles } from '../../db/schema/media.js';
import { contentItems } from '../../db/schema/training.js';
import { appendRevision } from '../../domain/training/contentRevisions.js';
import type { Equipment } from '../../domain/training/training.js';
import { extractStems } from '../../domain/words.js';
import { Problem } from '../../problems/index.js';
import type { contentItemInputSchema, contentQuerySchema } from '../../schemas/training/content.js';
import { signMedia } from '../media/signedUrls.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';
import { replaceContentMedia } from './contentMedia.js';
import {
  assertExercisesExist,
  attachExerciseDetails,
  exerciseDetailsField,
  isListedInItem,
} from './workoutExercises.js';

type ContentItem = typeof contentItems.$inferSelect;

const searchableText = sql`lower(concat_ws(' ', ${contentItems.title}, ${contentItems.type},
  ${contentItems.workoutStyle}, ${contentItems.equipment},
  array(select ${exercises.name} from ${exercises} where ${isListedInItem})))`;

const containsText = (text: string) => sql`strpos(${searchableText}, lower(${text})) > 0`;

/** A word also matches by its stem, so that "bands" finds "band". */
function containsAllWords(search: string): SQL | undefined {
  return and(
    ...search
      .split(/\s+/)
      .map((word) => or(containsText(word), and(...extractStems(word).map(containsText)))),
  );
}

/** An empty `equipment` matches the items that use none. */
function usesAnyEquipment(equipment: Equipment[]): SQL {
  return equipment.length > 0
    ? arrayOverlaps(contentItems.equipment, equipment)
    : eq(contentItems.equipment, []);
}

function pickEditableFields({ id, revisions, isArchived, createdAt, ...editableFields }: ContentItem) {
  return editableFields;
}

/** Newest first. */
export async function listContentItems(context: Context, query: z.output<typeof contentQuerySchema>) {
  const { search, type, workoutStyle, minDurationMin, maxDurationMin, availableEquipment } = query;
  const rows = await context.db
    .select({ item: contentItems, exerciseDetails: exerciseDetailsField, cover: mediaFiles })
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
        availableEquipment && usesAnyEquipment(availableEquipment),
        isBeforeCursor(contentItems.createdAt, contentItems.id, query.cursor),
      ),
    )
    .orderBy(desc(contentItems.createdAt), desc(contentItems.id))
    .limit(query.limit + 1);
  const items = rows.map(({ cover, ...row }) => ({
    ...attachExerciseDetails(row),
    cover: cover && signMedia(context, cover),
  }));
  return toPage(items, query.limit, ({ createdAt }) => createdAt);
}

const SHELF_ITEM_COUNT = 8;

const SHELF_FILTERS = [
  { key: 'strength', workoutStyle: 'strength' },
  { key: 'pilates', workoutStyle: 'pilates' },
  { key: 'short', type: 'workout', maxDurationMin: 15 },
  { key: 'breathwork', type: 'breathwork' },
  { key: 'meditation', type: 'meditation' },
] as const;

/** Omits empty shelves. */
export async function listLibraryShelves(context: Context) {
  const shelves = await Promise.all(
    SHELF_FILTERS.map(async ({ key, ...filter }) => {
      const { items } = await listContentItems(context, {
        ...filter,
        status: 'published',
        limit: SHELF_ITEM_COUNT,
      });
      return { key, items };
    }),
  );
  return shelves.filter(({ items }) => items.length > 0);
}

function assertFound(item: object | undefined, contentId: string): asserts item {
  if (!item) throw new Problem('not_found', `content item ${contentId} does not exist`);
}

export async function getContentItem({ db }: Context, contentId: string) {
  const [row] = await db
    .select({ item: contentItems, exerciseDetails: exerciseDetailsField })
    .from(contentItems)
    .where(eq(contentItems.id, contentId));
  assertFound(row, contentId);
  return { ...attachExerciseDetails(row), version: calculateVersion(pickEditableFields(row.item)) };
}

export function saveContentItem(
  context: Context,
  contentId: string,
  { version, ...input }: z.output<typeof contentItemInputSchema>,
) {
  const fields = { ...input, equipment: [...new Set(input.equipment)] };
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const [oldItem] = await db
      .select()
      .from(contentItems)
      .where(eq(contentItems.id, contentId))
      .for('no key update');
    assertNoEditConflict({ version, stored: oldItem && pickEditableFields(oldItem), submitted: fields });
    await assertExercisesExist(
      transaction,
      fields.exercises.map(({ exerciseId }) => exerciseId),
    );
    await replaceContentMedia(transaction, {
      kind: 'content_video',
      oldId: oldItem?.videoId,
      newId: fields.videoId,
    });
    await replaceContentMedia(transaction, {
      kind: 'content_cover',
      oldId: oldItem?.coverId,
      newId: fields.coverId,
    });
    const revisions = oldItem ? appendRevision(oldItem, fields, clock.now()) : [];
    await db
      .insert(contentItems)
      .values({ ...fields, id: contentId, createdAt: clock.now() })
      .onConflictDoUpdate({ target: contentItems.id, set: { ...fields, revisions } });
    return getContentItem(transaction, contentId);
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
