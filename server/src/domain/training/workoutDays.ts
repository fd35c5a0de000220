import type { LocalDate } from '../dates.js';
import type { createDetailsLookup } from './contentRevisions.js';
import type { WorkoutDay } from './streak.js';

interface DatedItem {
  date: LocalDate;
  contentId: string;
}

/** One member's rows in a date range. */
interface WorkoutRecords {
  days: { date: LocalDate; isPaused: boolean }[];
  scheduledItems: DatedItem[];
  /** The first completion of each item on each date. */
  loggedItems: (DatedItem & { completedAt: Date | null })[];
}

const toItemKey = ({ date, contentId }: DatedItem) => `${date} ${contentId}`;

/** One entry per program day or logged date, oldest first. An item has the type that it had on its date. */
export function countWorkoutsByDay(
  { days, scheduledItems, loggedItems }: WorkoutRecords,
  lookupsByContentId: Map<string, ReturnType<typeof createDetailsLookup>>,
): WorkoutDay[] {
  const isWorkout = ({ date, contentId }: DatedItem, completedAt: Date | null) =>
    lookupsByContentId.get(contentId)?.(date, completedAt).type === 'workout';
  const completionTimes = new Map(loggedItems.map((item) => [toItemKey(item), item.completedAt]));
  const daysByDate = new Map<LocalDate, WorkoutDay>();
  const getOrCreateDay = (date: LocalDate) => {
    const day = daysByDate.get(date) ?? {
      date,
      isPaused: false,
      scheduledCount: 0,
      completedCount: 0,
      hasLog: false,
    };
    daysByDate.set(date, day);
    return day;
  };

  for (const { date, isPaused } of days) getOrCreateDay(date).isPaused = isPaused;
  for (const item of scheduledItems) {
    const completedAt = completionTimes.get(toItemKey(item)) ?? null;
    if (!isWorkout(item, completedAt)) continue;
    const day = getOrCreateDay(item.date);
    day.scheduledCount += 1;
    if (completedAt) day.completedCount += 1;
  }
  for (const item of loggedItems) {
    const day = getOrCreateDay(item.date);
    if (isWorkout(item, item.completedAt)) day.hasLog = true;
  }
  return [...daysByDate.values()].sort((first, second) => (first.date < second.date ? -1 : 1));
}
