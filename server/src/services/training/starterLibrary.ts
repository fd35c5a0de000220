import { subSeconds } from 'date-fns/subSeconds';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { contentItems, programTemplateItems, programTemplates } from '../../db/schema/training.js';
import { BREATHWORK } from '../../db/starterLibrary/breathwork.js';
import type { StarterItem } from '../../db/starterLibrary/builders.js';
import { PILATES } from '../../db/starterLibrary/pilates.js';
import { STARTER_PROGRAMS } from '../../db/starterLibrary/programs.js';
import { STRENGTH } from '../../db/starterLibrary/strength.js';
import { toTemplateRows } from './programTemplates.js';

/** In Library order. */
const STARTER_ITEMS = [STRENGTH, PILATES, BREATHWORK].flatMap((items) => Object.values<StarterItem>(items));

/** The number of content items that `loadStarterLibrary` would add. */
export async function countMissingStarterItems({ db }: Context) {
  const starterIds = STARTER_ITEMS.map(({ id }) => id);
  const loadedCount = await db.$count(contentItems, inArray(contentItems.id, starterIds));
  return { missingCount: starterIds.length - loadedCount };
}

/**
 * Adds the missing starter items, and changes no existing row. A program is added only together with one of
 * its items. Items are never deleted, so a program that staff deleted does not return.
 */
export function loadStarterLibrary({ db, clock }: Pick<Context, 'db' | 'clock'>) {
  const getCreatedAt = (index: number) => subSeconds(clock.now(), index);
  return db.transaction(async (transaction) => {
    const addedItems = await transaction
      .insert(contentItems)
      .values(STARTER_ITEMS.map((item, index) => ({ ...item, createdAt: getCreatedAt(index) })))
      .onConflictDoNothing()
      .returning({ id: contentItems.id });
    const programs = STARTER_PROGRAMS.filter(({ days }) =>
      addedItems.some(({ id }) => days.flat().includes(id)),
    );

    const addedPrograms = [];
    for (const [index, { id, ...program }] of programs.entries()) {
      const { fields, items } = toTemplateRows(id, program);
      const [addedTemplate] = await transaction
        .insert(programTemplates)
        .values({ ...fields, id, createdAt: getCreatedAt(index) })
        .onConflictDoNothing()
        .returning();
      if (!addedTemplate) continue;
      await transaction.insert(programTemplateItems).values(items);
      addedPrograms.push({ id, successorId: program.successorId });
    }
    // Set last, because a successor can be inserted after its predecessor. Staff may have deleted one.
    for (const { id, successorId } of addedPrograms) {
      if ((await transaction.$count(programTemplates, eq(programTemplates.id, successorId))) === 0) continue;
      await transaction.update(programTemplates).set({ successorId }).where(eq(programTemplates.id, id));
    }
    return { addedItemCount: addedItems.length, addedProgramCount: addedPrograms.length };
  });
}
