import { extractStems } from '../../words.js';
import type { WeighedFood } from './foodResults.js';

export interface CatalogFood extends WeighedFood {
  /** USDA's own text, which is what a query is matched against. */
  description: string;
  otherNames: string[];
  category: string;
}

export interface FoodIndex {
  entriesByStem: Map<string, { food: CatalogFood; stems: string[] }[]>;
}

export function createFoodIndex(): FoodIndex {
  return { entriesByStem: new Map() };
}

export function addFood({ entriesByStem }: FoodIndex, food: CatalogFood): void {
  const entry = { food, stems: extractStems(food.name) };
  for (const stem of new Set(entry.stems)) {
    const entries = entriesByStem.get(stem) ?? [];
    entries.push(entry);
    entriesByStem.set(stem, entries);
  }
}

export function findFoods({ entriesByStem }: FoodIndex, text: string): CatalogFood[] {
  const stems = extractStems(text);
  return (entriesByStem.get(stems[0] ?? '') ?? [])
    .filter((entry) => stems.every((stem) => entry.stems.includes(stem)))
    .sort((left, right) => left.stems.length - right.stems.length)
    .slice(0, 25)
    .map(({ food }) => food);
}
