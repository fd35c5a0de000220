import { daysInWeek } from 'date-fns/constants';
import type { LocalDate } from '../dates.js';
import type { DayPlan, PlannedItem, ScheduleDay } from './schedule.js';
import { MAX_ITEMS_PER_DAY, type ProgramWeek } from './training.js';

interface TemplateItem {
  id: string;
  title: string;
}

export interface TemplateApplication {
  templateId: string;
  title: string;
  /** Every date of the template, in order. */
  itemsByDate: Map<LocalDate, TemplateItem[]>;
  /** Every date from `today` that the template or an earlier application covers, and every date that their items moved to. */
  schedule: ScheduleDay[];
  today: LocalDate;
}

export interface DayReplacement {
  day: ScheduleDay;
  /** The items that staff planned for `day`, including those that the member moved to other dates. */
  currentItems: TemplateItem[];
  /** Null for a day of an earlier application that this application does not cover. */
  templateItems: TemplateItem[] | null;
  isDifferent: boolean;
}

/** The days from `today` on that the template covers, or that an earlier application of it filled. */
export function listDayReplacements({
  templateId,
  itemsByDate,
  schedule,
  today,
}: TemplateApplication): DayReplacement[] {
  return schedule
    .filter((day) => day.date >= today && (itemsByDate.has(day.date) || day.templateId === templateId))
    .map((day) => {
      const currentItems = schedule.flatMap(({ date, items }) =>
        items.filter(({ movedFromDate }) => (movedFromDate ?? date) === day.date),
      );
      const templateItems = itemsByDate.get(day.date) ?? null;
      const isDifferent = joinSortedIds(currentItems) !== joinSortedIds(templateItems ?? []);
      return { day, currentItems, templateItems, isDifferent };
    });
}

export function isOverwritingStaffEdit({ day, isDifferent }: DayReplacement): boolean {
  return day.isStaffEdited && isDifferent;
}

/**
 * The days to write for `replacements`. A moved item belongs to its `movedFromDate`: it stays where
 * it is while that day's replacement lists it, and is removed otherwise. Completed items always stay.
 */
export function planReplacements(
  application: TemplateApplication,
  replacements: DayReplacement[],
): DayPlan[] {
  const { templateId, schedule, today } = application;
  const replacementByDate = new Map(replacements.map((replacement) => [replacement.day.date, replacement]));

  function listRetainedItems({ date, items }: ScheduleDay): PlannedItem[] {
    return items.filter(({ id, movedFromDate, isCompleted }) => {
      const replacement = replacementByDate.get(movedFromDate ?? date);
      return isCompleted || !replacement || hasItem(replacement.templateItems ?? [], id);
    });
  }

  return schedule
    .filter(({ date }) => date >= today)
    .flatMap((day): DayPlan[] => {
      const retainedItems = listRetainedItems(day);
      const replacement = replacementByDate.get(day.date);
      if (!replacement)
        return retainedItems.length < day.items.length ? [{ ...day, items: retainedItems }] : [];
      return [
        {
          date: day.date,
          templateId: replacement.templateItems ? templateId : null,
          programWeek: findProgramWeek(application, day.date),
          isStaffEdited: false,
          items: mergeItems(replacement, retainedItems),
        },
      ];
    });
}

function findProgramWeek({ title, itemsByDate }: TemplateApplication, date: LocalDate): ProgramWeek | null {
  const dayIndex = [...itemsByDate.keys()].indexOf(date);
  if (dayIndex === -1) return null;
  return {
    title,
    weekNumber: Math.floor(dayIndex / daysInWeek) + 1,
    weekCount: itemsByDate.size / daysInWeek,
  };
}

/** Adds the template's new items to `retainedItems` up to `MAX_ITEMS_PER_DAY`, in the template's order. */
function mergeItems({ currentItems, templateItems }: DayReplacement, retainedItems: PlannedItem[]) {
  const templateIds = (templateItems ?? []).map(({ id }) => id);
  const addedItems = templateIds
    .filter((id) => !hasItem(currentItems, id) && !hasItem(retainedItems, id))
    .slice(0, Math.max(MAX_ITEMS_PER_DAY - retainedItems.length, 0))
    .map((id) => ({ id, movedFromDate: null }));
  const items = [...retainedItems, ...addedItems];
  return [
    ...templateIds.flatMap((id) => items.filter((item) => item.id === id)),
    ...items.filter(({ id }) => !templateIds.includes(id)),
  ];
}

function hasItem(items: { id: string }[], contentId: string): boolean {
  return items.some(({ id }) => id === contentId);
}

function joinSortedIds(items: TemplateItem[]): string {
  return items
    .map(({ id }) => id)
    .sort()
    .join();
}
