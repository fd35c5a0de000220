import { asc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { forumHeldTerms } from '../../db/schema/community.js';
import { normalizeWords } from '../../domain/community/community.js';

export async function listHeldTerms({ db }: Context): Promise<string[]> {
  const rows = await db.select().from(forumHeldTerms).orderBy(asc(forumHeldTerms.term));
  return rows.map(({ term }) => term);
}

export async function addHeldTerm({ db }: Context, term: string): Promise<void> {
  await db
    .insert(forumHeldTerms)
    .values({ term: normalizeWords(term) })
    .onConflictDoNothing();
}

export async function removeHeldTerm({ db }: Context, term: string): Promise<void> {
  await db.delete(forumHeldTerms).where(eq(forumHeldTerms.term, normalizeWords(term)));
}
