import { subMinutes } from 'date-fns/subMinutes';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { storedReports } from '../../db/schema/insights.js';
import { ACCESS } from '../access.js';
import { announceChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { listContentCompletion } from './content.js';
import { calculateInsights, listGroupQueries, toLocalMonth } from './insights.js';
import { deleteReportsBefore, refreshReport, type Report, selectCurrentReportId } from './reportStorage.js';

/** A request for an older report queues `refreshInsightsJob`. */
const MAX_REPORT_AGE_MINUTES = 1;
const OVERVIEW_KEY_PREFIX = 'overview:';

type Overview = Awaited<ReturnType<typeof calculateInsights>>;

export const createOverviewReport = (timezone: string): Report<Overview> => ({
  key: OVERVIEW_KEY_PREFIX + timezone,
  fallbackKeyPattern: `${OVERVIEW_KEY_PREFIX}%`,
  calculate: (context) => calculateInsights(context, timezone),
  listGroupQueries: (context) => listGroupQueries(context, timezone),
  listNamedUserIds: ({ replies }) => replies.flatMap(({ coach }) => coach?.id ?? []),
});

const toOverviewTimezone = (key: string) => key.slice(OVERVIEW_KEY_PREFIX.length);

const contentReport = { key: 'content', calculate: listContentCompletion };

/** Recalculates every report for the time zones of the leads and admins, whose open screens then refetch. */
export const refreshInsightsJob = defineJob({
  name: 'refreshInsights',
  schedule: '23 * * * *',
  async run(context) {
    const viewers = await context.db
      .select({ id: users.id, timezone: users.timezone })
      .from(users)
      .where(inArray(users.role, ACCESS.lead.staffRoles));
    const timezones = [...new Set(viewers.map(({ timezone }) => timezone))];
    const reports: Report<unknown>[] = [...timezones.map(createOverviewReport), contentReport];
    const reportIds = [];
    for (const report of reports) reportIds.push((await refreshReport(context, report)).id);
    // Removes the time zones that no viewer has. A request restores one that was set after `viewers` was read.
    await deleteReportsBefore(context, Math.min(...reportIds));
    const viewerIds = viewers.map(({ id }) => id);
    announceChange(context, 'insights', viewerIds);
  },
});

const enqueueRefresh = (context: Context) =>
  enqueueJob(context, refreshInsightsJob, undefined, { jobKey: refreshInsightsJob.name });

/** Calculates `report` inside the request only if neither a result nor a fallback is stored, as before the job's first run. */
async function getReport<Figures>(context: Context, report: Report<Figures>) {
  const [stored] = await context.db
    .select()
    .from(storedReports)
    .where(eq(storedReports.id, selectCurrentReportId(context, report)));
  if (!stored) return refreshReport(context, report);
  const isStale = stored.calculatedAt < subMinutes(context.clock.now(), MAX_REPORT_AGE_MINUTES);
  if (isStale || stored.key !== report.key) await enqueueRefresh(context);
  return { ...stored, figures: stored.figures as Figures };
}

/** The overview of `timezone`, or of another time zone until the job has stored it. */
export async function getInsights(context: Context, timezone: string) {
  const { key, figures, calculatedAt } = await getReport(context, createOverviewReport(timezone));
  return { ...figures, calculatedAt, timezone: toOverviewTimezone(key) };
}

/** Identifies the overview that `getInsights` returns without loading its figures. Only a fallback queues a refresh. */
export async function getOverviewReference(context: Context, timezone: string) {
  const report = createOverviewReport(timezone);
  const currentId = selectCurrentReportId(context, report);
  const [stored] = await context.db
    .select({ key: storedReports.key, calculatedAt: storedReports.calculatedAt })
    .from(storedReports)
    .where(eq(storedReports.id, currentId));
  const { key, calculatedAt } = stored ?? (await refreshReport(context, report));
  if (key !== report.key) await enqueueRefresh(context);
  return { currentId, month: toLocalMonth(calculatedAt, toOverviewTimezone(key)) };
}

export async function getContentCompletion(context: Context) {
  const { figures, calculatedAt } = await getReport(context, contentReport);
  return { items: figures, calculatedAt };
}

/** Removes the replies of the coach `userId` from the stored overviews. The queued refresh counts them without a coach. */
export async function removeCoachFromReports(context: Context, userId: string): Promise<void> {
  const { figures } = storedReports;
  const otherReplies = sql`jsonb_path_query_array(${figures}, '$.replies[*] ? (!(@.coach.id == $userId))', ${JSON.stringify({ userId })})`;
  const { rowCount } = await context.db
    .update(storedReports)
    .set({ figures: sql`jsonb_set(${figures}, '{replies}', ${otherReplies})` })
    .where(sql`${figures} @> ${JSON.stringify({ replies: [{ coach: { id: userId } }] })}::jsonb`);
  if (rowCount) await enqueueRefresh(context);
}
