import type { ScheduleDay } from '../../../api/generated';
import { formatShortDate, formatWeekday } from '../../../utils/dates';
import type { FieldTexts } from '../../../utils/fieldChanges';
import type { DayItem } from './EditableDay';

export interface DayEdit {
  /** The stored day that `items` is an edit of. */
  base: ScheduleDay;
  items: DayItem[];
}

/** Reapplies the additions and removals of `edit` on `latest`. A completed item cannot be removed. */
export function rebaseDayEdit({ base, items }: DayEdit, latest: ScheduleDay): DayEdit {
  const isRemoved = (item: DayItem) => hasItem(base.items, item) && !hasItem(items, item);
  const retainedItems = latest.items.filter((item) => item.isCompleted || !isRemoved(item));
  const addedItems = items.filter((item) => !hasItem(base.items, item) && !hasItem(retainedItems, item));
  return { base: latest, items: [...retainedItems, ...addedItems] };
}

function hasItem(items: DayItem[], { id }: DayItem): boolean {
  return items.some((item) => item.id === id);
}

export function formatDayTitle(date: string): string {
  return `${formatWeekday(date)}, ${formatShortDate(date)}`;
}

export function describeDayTitles(titles: string[]): string {
  return titles.join(', ') || 'Rest day';
}

function describeItem({ title, isCompleted, movedFromDate }: DayItem): string {
  if (isCompleted) return `${title} (done)`;
  return movedFromDate ? `${title} (moved from ${formatShortDate(movedFromDate)})` : title;
}

export function describeScheduleDays(days: ScheduleDay[]): FieldTexts {
  return Object.fromEntries(
    days.map(({ date, isPlanned, items }) => [
      formatDayTitle(date),
      isPlanned ? describeDayTitles(items.map(describeItem)) : 'Not planned',
    ]),
  );
}
