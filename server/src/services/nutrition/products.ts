import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { products } from '../../db/schema/foods.js';
import { normalizeBarcode } from '../../domain/nutrition/foodSearch/barcodes.js';
import { toFoodResult, type WeighedFood } from '../../domain/nutrition/foodSearch/foodResults.js';
import type { FoodResult } from '../../schemas/nutrition/foodSearch.js';

function toWeighedFood(product: typeof products.$inferSelect): WeighedFood {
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
