import { extractStems } from '../words.js';
import type { GroceryAmount } from './groceries.js';

const STAPLE_NAMES =
  `baking powder, baking soda, black pepper, cocoa powder, cooking spray, cornstarch, flour, honey,
  hot sauce, ketchup, maple syrup, mustard, oil, salt, salt and pepper, soy sauce, sriracha, sugar, tamari,
  vanilla extract, vinegar, water`.split(/,\s+/);

/** A name that ends with one of these is a staple of any kind, such as "sesame oil". */
const STAPLE_KINDS = ['oil', 'mustard', 'salt', 'sugar', 'tamari', 'vinegar'];

const toStemKey = (name: string) => extractStems(name).join(' ');
const STAPLE_KEYS = new Set(STAPLE_NAMES.map(toStemKey));
const STAPLE_KIND_STEMS = new Set(STAPLE_KINDS.map(toStemKey));

/** Whether the item is used in small amounts and lasts for months, so that a kitchen usually has it. */
export function isPantryStaple({ name, aisle }: Pick<GroceryAmount, 'name' | 'aisle'>): boolean {
  if (aisle === 'spices' || STAPLE_KEYS.has(toStemKey(name))) return true;
  return aisle === 'pantry' && STAPLE_KIND_STEMS.has(extractStems(name).at(-1) ?? '');
}
