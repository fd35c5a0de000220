import type { Appearance } from './appearances.js';
import type { Food } from './foods.js';
import { darkenColor, lightenColor } from './svg.js';

/** A dish whose title matches `title` shows the foods that match `isAffected` in another form. */
interface Preparation {
  title: RegExp;
  isAffected(food: Food): boolean;
  /** Null hides the food. */
  prepare(food: Food): Appearance | null;
}

const hasStem =
  (...stems: string[]) =>
  (food: Food) =>
    stems.every((stem) => food.stems.includes(stem));
const hasShape = (shape: string) => (food: Food) => 'shape' in food && food.shape === shape;
const isProtein = ({ role }: Food) => role === 'protein';
const isMeat = (food: Food) => isProtein(food) && !food.stems.includes('egg');

/** The first match for a food applies. */
const PREPARATIONS: Preparation[] = [
  {
    title: /^(?!.*(\band|with) ).*edamame$/,
    isAffected: hasStem('edamame'),
    prepare: ({ colors }) => ({ role: 'piece', shape: 'pod', colors }),
  },
  { title: /soup/, isAffected: hasStem('carrot'), prepare: (food) => food },
  {
    title: /meatball|falafel/,
    isAffected: isMeat,
    prepare: () => ({ role: 'protein', shape: 'ball', colors: ['#b5733e', '#7d4420'] }),
  },
  {
    title: /patt(y|ies)|burger|fritter/,
    isAffected: isMeat,
    prepare: ({ colors: [, dark] }) => ({
      role: 'protein',
      shape: 'patty',
      colors: [lightenColor(dark, 0.15), darkenColor(dark, 0.2)],
    }),
  },
  {
    title: /scramble/,
    isAffected: isProtein,
    prepare: () => ({ role: 'protein', shape: 'curd', colors: ['#fde07a', '#edb232'] }),
  },
  {
    title: /fried rice|wrap|taco|burrito/,
    isAffected: hasShape('boiledEgg'),
    prepare: () => ({ role: 'protein', shape: 'curd', colors: ['#fde07a', '#edb232'] }),
  },
  {
    title: /shakshuka|toast|huevos|hash|skillet|fried/,
    isAffected: hasShape('boiledEgg'),
    prepare: ({ colors }) => ({ role: 'protein', shape: 'friedEgg', colors }),
  },
  {
    title: /egg (bite|muffin|cup)/,
    isAffected: hasStem('egg'),
    prepare: () => ({ role: 'carrier', carrier: 'eggBite', colors: ['#fde9a4', '#e6ad48'] }),
  },
  { title: /shakshuka|toast|huevos/, isAffected: hasStem('egg', 'white'), prepare: () => null },
  {
    title: /fries|chips/,
    isAffected: hasStem('potato'),
    prepare: ({ colors }) => ({ role: 'piece', shape: 'stick', colors }),
  },
  {
    title: /(stuffed|loaded|baked|jacket) (sweet )?potato|potato toast/,
    isAffected: hasStem('potato'),
    prepare: ({ colors }) => ({ role: 'carrier', carrier: 'bakedPotato', colors }),
  },
  {
    title: /lettuce (cup|wrap)/,
    isAffected: hasStem('lettuce'),
    prepare: ({ colors }) => ({ role: 'carrier', carrier: 'lettuceCup', colors }),
  },
  {
    title: /taco|stew|soup/,
    isAffected: hasShape('fillet'),
    prepare: ({ colors }) => ({ role: 'protein', shape: 'chunk', colors }),
  },
  {
    title: /noodle|soba|lettuce|slaw|bowl/,
    isAffected: hasStem('carrot'),
    prepare: ({ colors }) => ({ role: 'piece', shape: 'strip', colors }),
  },
  {
    title: /roasted carrot/,
    isAffected: hasStem('carrot'),
    prepare: ({ colors }) => ({ role: 'piece', shape: 'stick', colors }),
  },
  { title: /bites|balls/, isAffected: hasStem('date'), prepare: ({ colors }) => ({ role: 'tint', colors }) },
];

/** `title` is in lowercase. */
export function prepareFoods(title: string, foods: Food[]): Food[] {
  const preparations = PREPARATIONS.filter((preparation) => preparation.title.test(title));
  return foods.flatMap((food) => {
    const preparation = preparations.find(({ isAffected }) => isAffected(food));
    if (!preparation) return food;
    const appearance = preparation.prepare(food);
    return appearance ? { ...appearance, grams: food.grams, stems: food.stems } : [];
  });
}
