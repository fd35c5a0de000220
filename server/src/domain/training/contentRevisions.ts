import { addLocalDays, type LocalDate, toLocalDate } from '../dates.js';
import type { CONTENT_TYPES } from '../enums.js';
import type { WorkoutStyle } from './training.js';

/** The fields of a content item that past days and logs display or are evaluated against. */
interface ContentDetails {
  type: (typeof CONTENT_TYPES)[number];
  workoutStyle: WorkoutStyle | null;
  title: string;
  durationMin: number;
}

/** Details that an edit replaced. `replacedAt` is an ISO 8601 instant. */
export interface ContentRevision extends ContentDetails {
  replacedAt: string;
}

interface RevisedContent extends ContentDetails {
  /** Oldest first. */
  revisions: ContentRevision[];
}

const DETAIL_FIELDS = ['type', 'workoutStyle', 'title', 'durationMin'] as const;

function pickDetails({ type, workoutStyle, title, durationMin }: ContentDetails): ContentDetails {
  return { type, workoutStyle, title, durationMin };
}

/** The revisions of `stored` once `edited` has replaced it. */
export function appendRevision(stored: RevisedContent, edited: ContentDetails, now: Date): ContentRevision[] {
  if (DETAIL_FIELDS.every((field) => stored[field] === edited[field])) return stored.revisions;
  return [...stored.revisions, { ...pickDetails(stored), replacedAt: now.toISOString() }];
}

/**
 * Returns a function that gives the details that `item` had at the end of `date` in `timezone`, or at
 * `completedAt` if that is earlier. Each revision is converted to `timezone` once, since that is slow.
 */
export function createDetailsLookup(item: RevisedContent, timezone: string) {
  const revisions = item.revisions.map((revision) => {
    const replacedAt = new Date(revision.replacedAt);
    return { ...revision, replacedAt, replacedDate: toLocalDate(replacedAt, timezone) };
  });
  return (date: LocalDate, completedAt?: Date | null): ContentDetails =>
    pickDetails(
      revisions.find(
        ({ replacedAt, replacedDate }) => date < replacedDate || (completedAt && completedAt <= replacedAt),
      ) ?? item,
    );
}

export interface TypeChange {
  contentId: string;
  changedAt: Date;
  /** The dates that end before `changedAt` in some time zones and after it in others. */
  ambiguousDates: LocalDate[];
}

export function listTypeChanges(
  item: { id: string } & Pick<RevisedContent, 'type' | 'revisions'>,
): TypeChange[] {
  return item.revisions
    .filter(({ type }, index) => type !== (item.revisions[index + 1] ?? item).type)
    .map(({ replacedAt }) => {
      const changedAt = new Date(replacedAt);
      const utcDate = toLocalDate(changedAt, 'UTC');
      return { contentId: item.id, changedAt, ambiguousDates: [addLocalDays(utcDate, -1), utcDate] };
    });
}
