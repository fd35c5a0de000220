import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { addDaysToDate, formatWeekday, parseDate } from '../../../utils/dates';
import { LIMITS } from '../../../utils/limits';

const countDays = (from: string, to: string) => differenceInCalendarDays(parseDate(to), parseDate(from));

/** The days from `today` to the next shopping day; 0 on that day, or when there is none. */
function countDaysToShopping(today: string, shoppingWeekday: number | null): number {
  return shoppingWeekday === null ? 0 : (shoppingWeekday - parseDate(today).getDay() + 7) % 7;
}

/** Today, tomorrow, the next shopping day and `initialOffset`, each as its offset from `today`. */
export function listStartOptions(today: string, shoppingWeekday: number | null, initialOffset: number) {
  return [...new Set([0, 1, countDaysToShopping(today, shoppingWeekday), initialOffset])]
    .sort((left, right) => left - right)
    .map((value) => ({
      value,
      label: ['Today', 'Tomorrow'][value] ?? formatWeekday(addDaysToDate(today, value), 'long'),
    }));
}

/**
 * The remaining days of `listRange`. A new list runs up to the next shopping day, or from it when that is tomorrow.
 * Without a shopping day, it is as long as the list that it follows.
 */
export function getInitialChoice(
  today: string,
  shoppingWeekday: number | null,
  listRange?: { from: string; to: string },
): { startOffset: number; dayCount: number } {
  if (listRange && listRange.to >= today) {
    const from = listRange.from > today ? listRange.from : today;
    return { startOffset: countDays(today, from), dayCount: countDays(from, listRange.to) + 1 };
  }
  if (listRange && shoppingWeekday === null)
    return { startOffset: 0, dayCount: countDays(listRange.from, listRange.to) + 1 };
  const daysToShopping = countDaysToShopping(today, shoppingWeekday);
  return daysToShopping > 1
    ? { startOffset: 0, dayCount: daysToShopping }
    : { startOffset: daysToShopping, dayCount: LIMITS.MAX_GROCERY_DAYS };
}
