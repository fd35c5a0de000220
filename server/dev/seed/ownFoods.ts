import { randomUUID } from 'node:crypto';
import { ownFoods } from '../../src/db/schema/ownFoods.js';
import type { FoodItem } from '../../src/domain/nutrition/foodItems.js';
import type { DevContext } from '../fakeAdapters.js';
import type { DemoMember } from './people.js';

function createItem(
  name: string,
  [quantity, unit, grams]: [number, string, number | null],
  [proteinG, carbsG, fatG, fiberG]: [number, number, number, number | null],
): FoodItem {
  return { name, quantity, unit, grams, proteinG, carbsG, fatG, fiberG, kcalWithoutMacros: 0 };
}

const BANANA = createItem('Banana', [1, 'medium', 118], [1.3, 27, 0.4, 3.1]);
const LATTE = createItem('Coconut latte', [1, 'cup', 240], [1, 9, 4.5, 0]);
const SHAKE = createItem('Pea protein shake', [1, 'scoop', null], [24, 3, 2, null]);

/** Have no exclusion tags, so they are valid for every member. */
export const EXTRA_FOODS = [
  BANANA,
  LATTE,
  createItem('Dark chocolate', [2, 'square', 20], [1.6, 9.2, 8.5, 2.2]),
  createItem('Clementines', [148, 'g', 148], [1.3, 17.8, 0.2, 2.5]),
  SHAKE,
];

const CHILI_INGREDIENTS = [
  createItem('Ground turkey, raw', [500, 'g', 500], [98, 0, 38, 0]),
  createItem('Kidney beans, canned', [480, 'g', 480], [38, 103, 5, 26]),
  createItem('Tomatoes, canned', [800, 'g', 800], [6, 28, 2, 15]),
  createItem('Onion, raw', [1, 'large', 150], [1.6, 14, 0.2, 2.6]),
];

export async function seedOwnFoods({ db, clock }: DevContext, member: DemoMember): Promise<void> {
  const foods = [
    { kind: 'food' as const, name: LATTE.name, items: [LATTE], isStarred: true },
    { kind: 'meal' as const, name: 'After the gym', items: [SHAKE, BANANA] },
    {
      kind: 'recipe' as const,
      name: 'Sunday chili',
      items: CHILI_INGREDIENTS,
      cookedGrams: 1600,
      servingCount: 4,
    },
  ];
  const defaults = {
    memberId: member.id,
    portions: [],
    isStarred: false,
    isDeleted: false,
    updatedAt: clock.now(),
  };
  await db.insert(ownFoods).values(foods.map((food) => ({ ...defaults, ...food, id: randomUUID() })));
}
