import { isDeepStrictEqual } from 'node:util';
import { addLocalDays, countDaysBetween, type LocalDate, toLocalDate } from '../dates.js';
import { toInstant, toLocalTime } from './groupSessions.js';

const DAYS_PER_WEEK = 7;

/** The editable fields of a weekly group session. */
export interface SessionFields {
  title: string;
  description: string;
  startsAt: Date;
  durationMin: number;
  joinUrl: string;
  hostId: string | null;
}

export type SessionFieldName = keyof SessionFields;

export type SessionChanges = Partial<SessionFields>;

export interface Series extends Omit<SessionFields, 'startsAt'> {
  localTime: string;
  timezone: string;
  nextDate: LocalDate | null;
}

/** One group session of a series. */
export interface Occurrence extends SessionFields {
  id: string;
  seriesDate: LocalDate;
  overriddenFields: SessionFieldName[];
  cancelledAt: Date | null;
}

const listFieldNames = (changes: SessionChanges) => Object.keys(changes) as SessionFieldName[];

function filterChanges(
  changes: SessionChanges,
  predicate: (name: SessionFieldName) => boolean,
): SessionChanges {
  return Object.fromEntries(
    listFieldNames(changes)
      .filter(predicate)
      .map((name) => [name, changes[name]]),
  );
}

/** The fields of `submitted` that differ from `stored`. */
export function findChanges(stored: SessionFields, submitted: SessionChanges): SessionChanges {
  return filterChanges(submitted, (name) => !isDeepStrictEqual(submitted[name], stored[name]));
}

export function hasChanges(changes: SessionChanges): boolean {
  return listFieldNames(changes).length > 0;
}

/** `overriddenFields` after `changes`: a changed field is overridden unless it equals the value of `series`. */
export function listOverriddenFields(
  series: Series,
  { seriesDate, overriddenFields }: Pick<Occurrence, 'seriesDate' | 'overriddenFields'>,
  changes: SessionChanges,
): SessionFieldName[] {
  const seriesFields = { ...series, startsAt: toInstant(seriesDate, series.localTime, series.timezone) };
  return [
    ...overriddenFields.filter((name) => !(name in changes)),
    ...listFieldNames(findChanges(seriesFields, changes)),
  ];
}

/** The first of `date`, `date` + 7 days and so on that is over half a week from each of `occupiedDates`. */
export function findFreeWeek(date: LocalDate, occupiedDates: LocalDate[]): LocalDate {
  const isOccupied = occupiedDates.some(
    (occupiedDate) => Math.abs(countDaysBetween(occupiedDate, date)) < DAYS_PER_WEEK / 2,
  );
  return isOccupied ? findFreeWeek(addLocalDays(date, DAYS_PER_WEEK), occupiedDates) : date;
}

export function findNextFreeWeek(date: LocalDate, occupiedDates: LocalDate[]): LocalDate {
  return findFreeWeek(addLocalDays(date, DAYS_PER_WEEK), occupiedDates);
}

interface SeriesEdit {
  series: Series;
  /** The edited group session, before `changes`. */
  session: Occurrence;
  /** The other group sessions of `series`, in order of `startsAt`. */
  otherSessions: Occurrence[];
  changes: SessionChanges;
  now: Date;
}

/** Gives `movedSessions` consecutive weeks after `firstDate`, except the weeks of `fixedSessions`. */
function assignWeeks(firstDate: LocalDate, movedSessions: Occurrence[], fixedSessions: Occurrence[]) {
  const occupiedDates = fixedSessions.map(({ seriesDate }) => seriesDate);
  const dateById = new Map<string, LocalDate>();
  let nextDate = findNextFreeWeek(firstDate, occupiedDates);
  for (const { id } of movedSessions) {
    dateById.set(id, nextDate);
    nextDate = findNextFreeWeek(nextDate, occupiedDates);
  }
  return { dateById, nextDate };
}

/** The series schedule for a new `startsAt`. Dates change only when the date of `session` does. */
function planSchedule(
  { series, session, otherSessions, changes: { startsAt } }: SeriesEdit,
  laterSessions: Occurrence[],
) {
  const { localTime, nextDate, timezone } = series;
  const unchanged = { localTime, nextDate, dateById: new Map<string, LocalDate>() };
  if (!startsAt) return unchanged;
  const retimed = { ...unchanged, localTime: toLocalTime(startsAt, timezone) };
  const date = toLocalDate(startsAt, timezone);
  if (date === toLocalDate(session.startsAt, timezone)) return retimed;

  const movedSessions = laterSessions.filter(
    ({ overriddenFields }) => !overriddenFields.includes('startsAt'),
  );
  const fixedSessions = otherSessions.filter((other) => !movedSessions.includes(other));
  const weeks = assignWeeks(date, movedSessions, fixedSessions);
  return { ...retimed, nextDate: nextDate && weeks.nextDate, dateById: weeks.dateById.set(session.id, date) };
}

/**
 * Applies `changes` to the series and to the group sessions that start after `session`, except cancelled
 * ones. A later one keeps its `overriddenFields`, and `hasKeptOverride` is true when that prevented a change.
 */
export function planSeriesEdit(edit: SeriesEdit) {
  const { series, session, otherSessions, changes, now } = edit;
  const { startsAt, ...details } = changes;
  const laterSessions = otherSessions.filter(
    (other) => !other.cancelledAt && other.startsAt > session.startsAt && other.startsAt > now,
  );
  const { dateById, ...schedule } = planSchedule(edit, laterSessions);
  const getSeriesDate = ({ id, seriesDate }: Occurrence) => dateById.get(id) ?? seriesDate;

  return {
    series: { ...series, ...details, ...schedule },
    seriesDate: getSeriesDate(session),
    laterEdits: laterSessions.map((laterSession) => {
      const seriesDate = getSeriesDate(laterSession);
      const start = startsAt && { startsAt: toInstant(seriesDate, schedule.localTime, series.timezone) };
      const differences = findChanges(laterSession, { ...details, ...start });
      const isOverridden = (name: SessionFieldName) => laterSession.overriddenFields.includes(name);
      return {
        session: laterSession,
        seriesDate,
        changes: filterChanges(differences, (name) => !isOverridden(name)),
        hasKeptOverride: listFieldNames(differences).some(isOverridden),
      };
    }),
  };
}
