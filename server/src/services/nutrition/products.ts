import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/queries.js';
import { isPopularProduct, products } from '../../db/schema/foods.js';
import { normalizeBarcode } from '../../domain/nutrition/foodSearch/barcodes.js';
import { toFoodResult, type WeighedFood } from '../../domain/nutrition/foodSearch/foodResults.js';
import { extractStems } from '../../domain/words.js';
import type { FoodResult } from '../../schemas/nutrition/foodSearch.js';

const MAX_WORD_COUNT = 6;
/** A shorter last word must match whole, since its prefix would cover much of the index. */
const MIN_PREFIX_LENGTH = 4;
/** Only this many matches of each index are read and ranked. */
const MAX_CANDIDATE_COUNT = 150;
const MAX_RESULT_COUNT = 10;

type Product = typeof products.$inferSelect;

function toWeighedFood(product: Product): WeighedFood {
  const { barcode, name, brand, hasAlcohol, proteinG, carbsG, fatG, fiberG, servingGrams, packageGrams } =
    product;
  return {
    id: barcode,
    source: 'product',
    name,
    brand,
    hasAlcohol,
    per100g: { proteinG, carbsG, fatG, fiberG },
    portions: [
      ...(servingGrams ? [{ unit: 'serving', grams: servingGrams }] : []),
      ...(packageGrams ? [{ unit: 'package', grams: packageGrams }] : []),
    ],
    typicalGrams: servingGrams ?? 100,
  };
}

export async function findProduct({ db }: Context, code: string): Promise<FoodResult | null> {
  const barcode = normalizeBarcode(code);
  const [product] = barcode ? await db.select().from(products).where(eq(products.barcode, barcode)) : [];
  return product ? toFoodResult(toWeighedFood(product), null) : null;
}

/** A literal, unlike a parameter, lets PostgreSQL keep one plan for the prepared statement. */
const toLiteral = (count: number) => sql.raw(String(count));
/** Few other words and many scans rank a product first. */
const rankingCost = sql`cardinality(stems) - ln(1 + scan_count)`;
// The subquery hides the words from the planner, and MATERIALIZED hides the limits. With either known, it
// scans the table for common words, which reads every row if no product has them all.
const hasStems = sql`array_to_tsvector(${products.stems}) @@ (select ${sql.placeholder('tsquery')}::tsquery)`;

/** Reads the full index only when the popular products do not fill the results. */
const productSearchQuery = definePreparedQuery('productSearch', (db) =>
  db
    .select()
    .from(products)
    .where(
      sql`${products.barcode} in (
        with popular as materialized (select * from ${products} where ${hasStems} and ${isPopularProduct}),
          other as materialized (select * from ${products} where ${hasStems} and not ${isPopularProduct}),
          candidates as (
            (select * from popular limit ${toLiteral(MAX_CANDIDATE_COUNT)})
            union all
            (select * from other where not exists (select from popular offset ${toLiteral(MAX_RESULT_COUNT - 1)}) limit ${toLiteral(MAX_CANDIDATE_COUNT)})
          )
        select barcode from candidates order by ${rankingCost} limit ${toLiteral(MAX_RESULT_COUNT)}
      )`,
    )
    .orderBy(rankingCost),
);

/** The products that have every word of `text`, best first. */
export async function searchProducts({ db }: Context, text: string): Promise<WeighedFood[]> {
  const stems = extractStems(text).slice(0, MAX_WORD_COUNT);
  const lastStem = stems.at(-1);
  if (!lastStem) return [];
  // Stems hold only letters and digits, so they need no escaping.
  const tsquery = `${stems.join(' & ')}${lastStem.length >= MIN_PREFIX_LENGTH ? ':*' : ''}`;
  return (await productSearchQuery(db).execute({ tsquery })).map(toWeighedFood);
}
