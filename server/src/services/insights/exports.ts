import type { Context } from '../../context.js';
import type { Cursor } from '../../db/pagination.js';
import { toLocalDate } from '../../domain/dates.js';
import { calculatePercent, type FunnelStep, type InsightReport } from '../../domain/insights/insights.js';
import type { MemberGroupQuery } from '../../schemas/insights/insights.js';
import { formatCsv } from '../csv.js';
import type { User } from '../members.js';
import { listGroupMembers } from './memberGroups.js';
import { getContentCompletion, getInsights } from './storedReports.js';

const BATCH_ROW_COUNT = 300;
const MICROS_PER_UNIT = 1_000_000;

const STEP_LABELS: Record<FunnelStep, string> = {
  signed_up: 'Signed up',
  subscribed: 'Subscribed',
  intake: 'Finished the intake',
  seated: 'Booked a welcome session',
  first_plan: 'Got a first plan',
};

const DATE_HEADERS: Record<MemberGroupQuery['group'], string> = {
  paying: 'Paid until',
  trial: 'Trial ends',
  not_renewing: 'Access ends',
  payment_due: 'Access ends',
  joined: 'Paid until',
  revenue: 'Paid until',
  funnel: 'Signed up',
  late_reply: 'Latest late question',
};

interface ReportTable {
  columns: string[];
  listRows(context: Context, viewer: User): Promise<(string | number | null)[][]>;
}

const REPORT_TABLES: Record<InsightReport, ReportTable> = {
  members: {
    columns: ['Figure', 'Members'],
    async listRows(context, viewer) {
      const { members } = await getInsights(context, viewer.timezone);
      return [
        ['Paying', members.payingCount],
        ['New this month', members.newCount],
        ['In trial', members.trialCount],
        ['Not renewing', members.notRenewingCount],
        ['Payment due', members.paymentDueCount],
      ];
    },
  },
  revenue: {
    columns: ['Month', 'Currency', 'Members', 'Monthly recurring revenue'],
    async listRows(context, viewer) {
      const { currencies, unpricedMonths } = (await getInsights(context, viewer.timezone)).revenue;
      return [
        ...currencies.flatMap(({ currencyCode, history }) =>
          history.map(({ month, memberCount, monthlyMicros }) => {
            return [month, currencyCode, memberCount, Number((monthlyMicros / MICROS_PER_UNIT).toFixed(2))];
          }),
        ),
        ...unpricedMonths.map(({ month, memberCount }) => [month, 'No price on record', memberCount, null]),
      ];
    },
  },
  retention: {
    columns: ['Month of joining', 'Joined', 'Month since joining', 'Still paying', 'Still paying (%)'],
    async listRows(context, viewer) {
      const { groups } = (await getInsights(context, viewer.timezone)).retention;
      return groups.flatMap(({ month, memberCount, currentCount, points }) => [
        ...points.map((point, index) => [month, memberCount, index + 1, point.retainedCount, point.percent]),
        [month, memberCount, 'Now', currentCount, calculatePercent(currentCount, memberCount)],
      ]);
    },
  },
  funnel: {
    columns: ['Step', 'Reached', 'Reached (%)', 'Last step for'],
    listRows: async (context, viewer) =>
      (await getInsights(context, viewer.timezone)).funnel.map((row) => [
        STEP_LABELS[row.step],
        row.reachedCount,
        row.percent,
        row.stoppedCount,
      ]),
  },
  replies: {
    columns: ['Coach', 'Questions', 'Within a day', 'Within a day (%)', 'Still waiting', 'Median minutes'],
    listRows: async (context, viewer) =>
      (await getInsights(context, viewer.timezone)).replies.map((row) => [
        row.coach?.displayName ?? 'No coach',
        row.questionCount,
        row.onTimeCount,
        row.onTimePercent,
        row.overdueCount,
        row.medianMinutes,
      ]),
  },
  content: {
    columns: ['Title', 'Planned', 'Finished', 'Finished (%)', 'Finished, planned or not'],
    listRows: async (context) =>
      (await getContentCompletion(context)).items.map((row) => [
        row.title,
        row.plannedCount,
        row.finishedCount,
        row.plannedCount > 0 ? row.finishedPercent : null,
        row.logCount,
      ]),
  },
};

export async function formatReportCsv(
  context: Context,
  viewer: User,
  report: InsightReport,
): Promise<string> {
  const { columns, listRows } = REPORT_TABLES[report];
  return formatCsv(await listRows(context, viewer), columns, { hasHeader: true });
}

/** Yields the CSV text in batches. Dates are in the time zone of `viewer`. */
export async function* generateGroupCsv(context: Context, viewer: User, query: MemberGroupQuery) {
  const columns = ['Member', 'Coach', DATE_HEADERS[query.group]];
  let cursor: Cursor | undefined;
  do {
    const members = await listGroupMembers(context, viewer, { ...query, cursor, limit: BATCH_ROW_COUNT });
    const rows = members.map((row) => [
      row.displayName,
      row.coachName,
      toLocalDate(row.date, viewer.timezone),
    ]);
    yield formatCsv(rows, columns, { hasHeader: !cursor });
    const lastMember = members[BATCH_ROW_COUNT - 1];
    cursor = lastMember && { timestamp: lastMember.createdAt, id: lastMember.id };
  } while (cursor);
}
