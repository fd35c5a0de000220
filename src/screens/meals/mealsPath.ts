import { toLocalDate } from '../../utils/dates';

/** The path to the meals of a published range: today's while the range lasts, otherwise its first day's. */
export function createMealsPath({ from, to }: { from: string; to?: string | null }): string {
  const today = toLocalDate();
  return `/meals/plan?date=${from <= today && today <= (to ?? today) ? today : from}`;
}
