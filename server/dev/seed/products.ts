import { products } from '../../src/db/schema/foods.js';
import { extractStems } from '../../src/domain/words.js';
import type { DemoSeed } from './index.js';

/** An invented product, under an in-store code that no real one has. The preview's scanner reads this code. */
export const seedProducts: DemoSeed = async ({ db }) => {
  await db.insert(products).values({
    barcode: '2000000000015',
    name: 'Almond oat bar',
    brand: 'Fieldhouse',
    proteinG: 20,
    carbsG: 48,
    fatG: 18,
    fiberG: 8,
    hasAlcohol: false,
    servingGrams: 45,
    packageGrams: 180,
    scanCount: 0,
    stems: extractStems('Almond oat bar Fieldhouse'),
  });
};
