import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { calculateObscurity } from '../domain/nutrition/foodRanking.js';
import { extractStems } from '../domain/words.js';
import type { Database } from './database.js';
import { getIngredientTable, readUsdaFoods } from './nutritionData.js';
import { foods, foodStems } from './schema/foods.js';

/** Fills `foods` and `food_stems` from the USDA file, unless `foods` already has rows. */
export async function loadFoodsOnce(db: Database): Promise<void> {
  if ((await db.$count(foods)) > 0) return;
  const stapleNumbers = new Set([...(await getIngredientTable()).values()].map(({ ndbNumber }) => ndbNumber));
  const rows = (await readUsdaFoods()).map((food) => {
    const row: typeof foods.$inferInsert = {
      ...food,
      stems: [...new Set(extractStems(food.description))],
      obscurity: calculateObscurity({ ...food, isStaple: stapleNumbers.has(food.ndbNumber) }),
    };
    return Object.fromEntries(Object.entries(row).map(([name, value]) => [toSnakeCase(name), value]));
  });

  // One JSON parameter, since a multi-row insert of this size exceeds PostgreSQL's parameter limit.
  await db.transaction(async (transaction) => {
    await transaction.execute(
      sql`insert into ${foods} select * from json_populate_recordset(null::${foods}, ${JSON.stringify(rows)})`,
    );
    await transaction.delete(foodStems);
    await transaction.execute(
      sql`insert into ${foodStems} select stem, count(*) from ${foods}, unnest(stems) as stem group by stem`,
    );
    await transaction.execute(sql`analyze ${foods}, ${foodStems}`);
  });
}
