import { and, arrayOverlaps, asc, desc, eq, getTableColumns, like, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { foods, foodStems } from '../../db/schema/foods.js';
import { rankFoods, type SearchTerm } from '../../domain/nutrition/foodRanking.js';
import { chooseCorrection, STEM_SYNONYMS } from '../../domain/nutrition/spelling.js';
import { extractStems } from '../../domain/words.js';

const MAX_TERM_COUNT = 6;
const MAX_COMPLETION_COUNT = 30;
const MAX_SPELLING_CANDIDATE_COUNT = 40;
/** Only this many matches, the least obscure, are ranked. */
const MAX_RANKED_COUNT = 300;
const MAX_RESULT_COUNT = 25;

const typedStem = sql.placeholder('stem');

const completionsQuery = definePreparedQuery('foodStemCompletions', (db) =>
  db
    .select({ stem: foodStems.stem })
    .from(foodStems)
    .where(like(foodStems.stem, sql`${typedStem} || '%'`))
    .orderBy(desc(eq(foodStems.stem, typedStem)), desc(foodStems.foodCount))
    .limit(MAX_COMPLETION_COUNT),
);

const spellingCandidatesQuery = definePreparedQuery('foodStemSpellings', (db) =>
  db
    .select({
      ...getTableColumns(foodStems),
      similarity: sql<number>`similarity(${foodStems.stem}, ${typedStem})`,
    })
    .from(foodStems)
    .orderBy(sql`${foodStems.stem} <-> ${typedStem}`)
    .limit(MAX_SPELLING_CANDIDATE_COUNT),
);

/** Resolves a stem to itself, its completions or its correction. An unknown word yields no term. */
async function resolveTerm({ db }: Context, stem: string, isLastWord: boolean): Promise<SearchTerm[]> {
  const completions = (await completionsQuery(db).execute({ stem })).map((row) => row.stem);
  if (completions.includes(stem) && !isLastWord) return [{ stem, matchingStems: [stem] }];
  if (completions.length > 0) return [{ stem, matchingStems: completions }];
  const correction = chooseCorrection(stem, await spellingCandidatesQuery(db).execute({ stem }));
  return correction ? [{ stem: correction, matchingStems: [correction] }] : [];
}

export async function searchFoods(context: Context, query: string) {
  const stems = extractStems(query).slice(0, MAX_TERM_COUNT);
  const resolvedTerms = await Promise.all(
    stems.map((stem, index) =>
      resolveTerm(context, STEM_SYNONYMS.get(stem) ?? stem, index === stems.length - 1),
    ),
  );
  const terms = resolvedTerms.flat();
  if (terms.length === 0) return [];

  const { stems: stemsColumn, ...foodColumns } = getTableColumns(foods);
  const matches = await context.db
    .select(foodColumns)
    .from(foods)
    .where(and(...terms.map((term) => arrayOverlaps(stemsColumn, term.matchingStems))))
    .orderBy(asc(foods.obscurity), asc(foods.ndbNumber))
    .limit(MAX_RANKED_COUNT);
  return rankFoods(matches, terms).slice(0, MAX_RESULT_COUNT);
}
