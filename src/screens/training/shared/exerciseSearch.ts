import type { CatalogExercise } from '../../../utils/memberExercises';
import { describeCatalogExercise } from './exerciseLabels';

/** Drops spaces and punctuation, so that "pushup" and "push up" find "Push-up". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’,·-]/g, '');
}

/** The exercises whose name, style, pattern or equipment has every word of `search`. Matches by name come first. */
export function searchExercises<Item extends CatalogExercise>(exercises: Item[], search: string): Item[] {
  const stems = search.split(/\s+/).map((word) => normalizeText(word).replace(/e?s$/, ''));
  const containsStems = (text: string) => stems.every((stem) => normalizeText(text).includes(stem));
  const nameMatches = exercises.filter(({ name }) => containsStems(name));
  const tagMatches = exercises.filter((exercise) =>
    containsStems(`${exercise.name} ${exercise.style} ${describeCatalogExercise(exercise)}`),
  );
  return [...new Set([...nameMatches, ...tagMatches])];
}
