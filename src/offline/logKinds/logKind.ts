import type { DaySummary } from '../../api/generated';
import type { OperationId, OperationRequest, OperationResponse } from '../../api/queryKeys';

/** One kind of log that a member can make offline. `Log` is JSON, with its own id and `updatedAt`. */
export interface LogKind<Log> {
  /** Identifies the row that `log` writes. An acknowledged log supersedes earlier ones with the same key. */
  getRowKey(log: Log): string;
  /** The row of another kind that `log` is a part of. An acknowledged log of that row supersedes `log` too. */
  getParentRow?(log: Log): { kind: string; rowKey: string };
  /** Returns the display text of `log`, for the list of unsent logs. */
  describe(log: Log): string;
  /** Makes the idempotent request, and returns the log as the server stored it, or the rows that resulted. */
  send(log: Log, memberId: string): Promise<Log | Log[]>;
  /**
   * Pure, idempotent functions that put `log` into a cached response, by operation. They overlay a
   * pending log on screen and write an acknowledged one to the cache. `request` holds the query's
   * `path` and `query` parameters. Return `response` itself when `log` does not belong in it.
   * For a paginated operation, `response` is one page.
   */
  apply: {
    [Id in OperationId]?: (
      response: OperationResponse<Id>,
      log: Log,
      request: OperationRequest<Id>,
    ) => OperationResponse<Id>;
  };
  /** Operations to refetch after the acknowledgement, besides those in `apply`. */
  invalidates?: OperationId[];
}

/** Builds the `apply` functions of a dated log for the two operations that return `DaySummary` objects. */
export function applyToDay<Log extends { date: string }>(
  updateDay: (day: DaySummary, log: Log) => DaySummary,
): LogKind<Log>['apply'] {
  const applyIfSameDate = (day: DaySummary, log: Log) => (day.date === log.date ? updateDay(day, log) : day);
  return {
    getTodaySummary: (summary, log) => ({ ...summary, day: applyIfSameDate(summary.day, log) }),
    listDaySummaries: (days, log) => days.map((day) => applyIfSameDate(day, log)),
  };
}

/** Puts `row` at the index of the element that `isSameRow` matches, or else at the end. A null `row` removes it. */
export function replaceRow<Row>(rows: Row[], isSameRow: (row: Row) => boolean, row: Row | null): Row[] {
  if (row === null) return rows.filter((other) => !isSameRow(other));
  return rows.some(isSameRow) ? rows.map((other) => (isSameRow(other) ? row : other)) : [...rows, row];
}
