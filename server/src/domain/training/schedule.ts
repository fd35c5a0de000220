import { countDaysBetween, type LocalDate } from '../dates.js';
import { MAX_ITEMS_PER_DAY, type ProgramWeek } from './training.js';

/** The range of dates, relative to today, that a member can edit. */
export const MAX_DAYS_BACK = 7;
export const MAX_DAYS_AHEAD = 90;
/** The longest range that one request can read, pause or resume. */
export const MAX_SCHEDULE_RANGE_DAYS = 31;

const MOVE_TARGET_COUNT = 7;

export interface PlannedItem {
  id: string;
  movedFromDate: LocalDate | null;
}

/** The part of a day that staff write. */
export interface DayPlan {
  date: LocalDate;
  templateId: string | null;
  programWeek: ProgramWeek | null;
  isStaffEdited: boolean;
  items: PlannedItem[];
}

export interface ScheduleDay extends DayPlan {
  isPlanned: boolean;
  isPaused: boolean;
  items: (PlannedItem & { title: string; isCompleted: boolean })[];
}

/** Returns the reason why `day` cannot receive the item `contentId`, or null when it can. */
export function findMoveRefusal(day: ScheduleDay, contentId: string) {
  if (day.items.some(({ id }) => id === contentId)) return 'item_already_scheduled';
  if (day.isPaused) return 'day_paused';
  return day.items.length >= MAX_ITEMS_PER_DAY ? 'day_full' : null;
}

/** The days nearest to `fromDate` that can receive the item `contentId`, in the order of `days`. */
export function selectMoveTargets<Day extends ScheduleDay>(
  days: Day[],
  contentId: string,
  fromDate: LocalDate,
): Day[] {
  const calculateDistance = ({ date }: Day) => Math.abs(countDaysBetween(fromDate, date));
  const nearestDays = days
    .filter((day) => findMoveRefusal(day, contentId) === null)
    .sort((first, second) => calculateDistance(first) - calculateDistance(second))
    .slice(0, MOVE_TARGET_COUNT);
  return days.filter((day) => nearestDays.includes(day));
}
