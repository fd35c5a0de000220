import { and, eq, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { contentItems, programDayItems, workoutLogs } from '../../db/schema/training.js';
import { listTypeChanges, type TypeChange } from '../../domain/training/contentRevisions.js';

const retypedItemsQuery = definePreparedQuery('retypedItems', (db) => {
  const { id, type, revisions } = contentItems;
  return db
    .select({ id, type, revisions })
    .from(contentItems)
    .where(
      sql`jsonb_path_exists(${revisions}, '$[*] ? (@.type != $type)', jsonb_build_object('type', ${type}))`,
    );
});

/** The changes of an item's type through which the time zone can affect a workout day of `memberId`. */
export async function listTimezoneDependentChanges({ db }: Context, memberId: string): Promise<TypeChange[]> {
  const changes = (await retypedItemsQuery(db).execute()).flatMap(listTypeChanges);
  if (changes.length === 0) return [];
  const dates = changes.flatMap(({ ambiguousDates }) => ambiguousDates);
  const selectItems = (table: typeof programDayItems | typeof workoutLogs) =>
    db
      .select({ date: table.date, contentId: table.contentId })
      .from(table)
      .where(and(eq(table.memberId, memberId), inArray(table.date, dates)));
  const items = await union(selectItems(programDayItems), selectItems(workoutLogs));
  return changes.filter(({ contentId, ambiguousDates }) =>
    items.some((item) => item.contentId === contentId && ambiguousDates.includes(item.date)),
  );
}
