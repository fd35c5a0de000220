import { toLocalDate } from './dates';
import type { Target } from './targets';

/** The meals of a published range: today's while the range lasts, otherwise its first day's. */
export function createMealsTarget({ from, to }: { from: string; to?: string | null }): Target {
  const today = toLocalDate();
  return { kind: 'meals', date: from <= today && today <= (to ?? today) ? today : from };
}
