import { daysInWeek } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import type { ProgramTemplate } from '../../../api/generated';
import type { FieldTexts } from '../../../utils/fieldChanges';
import type { DayItem } from './EditableDay';

export const templateFormSchema = z.object({
  title: z.string().trim().min(1, 'Give it a name.'),
  description: z.string(),
  successor: z.custom<ProgramTemplate['successor']>(),
  days: z.custom<DayItem[][]>(),
});

export type TemplateFormValues = z.infer<typeof templateFormSchema>;

export function createTemplateFormValues(template?: ProgramTemplate): TemplateFormValues {
  return {
    title: template?.title ?? '',
    description: template?.description ?? '',
    successor: template?.successor ?? null,
    days: template?.days ?? Array.from({ length: daysInWeek }, () => []),
  };
}

export function formatTemplateDay(dayIndex: number): string {
  return `Week ${Math.floor(dayIndex / daysInWeek) + 1} · Day ${(dayIndex % daysInWeek) + 1}`;
}

export function describeTemplateFields({
  title,
  description,
  successor,
  weekCount,
  days,
}: ProgramTemplate): FieldTexts {
  const dayEntries = days.map((items, dayIndex) => [
    formatTemplateDay(dayIndex),
    items.map((item) => item.title).join(', '),
  ]);
  return {
    Name: title,
    'Who it suits': description,
    'Followed by': successor?.title ?? '',
    Weeks: String(weekCount),
    ...Object.fromEntries(dayEntries),
  };
}

export function listContentIds(days: DayItem[][]): string[][] {
  return days.map((items) => items.map(({ id }) => id));
}

/** Takes from `latest` each day that `edited` leaves as it is in `base`, and each week that only `latest` adds. */
export function mergeTemplateDays(base: DayItem[][], edited: DayItem[][], latest: DayItem[][]): DayItem[][] {
  const baseIds = listContentIds(base);
  const editedIds = listContentIds(edited);
  if (isEqual(editedIds, baseIds)) return latest;
  // Removing a week shifts the later ones, so that days no longer correspond by index.
  if (edited.length < base.length || latest.length < base.length) return edited;
  const mergedDays = latest
    .slice(0, base.length)
    .map((items, index) => (isEqual(editedIds[index], baseIds[index]) ? items : (edited[index] ?? items)));
  return [...mergedDays, ...(edited.length > base.length ? edited : latest).slice(base.length)];
}
