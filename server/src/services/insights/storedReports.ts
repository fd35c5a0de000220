import { subMinutes } from 'date-fns/subMinutes';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { storedReports } from '../../db/schema/insights.js';
import { ACCESS } from '../access.js';
import { announceChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { listContentCompletion } from './content.js';
import { calculateInsights, listGroupQueries } from './insights.js';
import { deleteReportsExcept, refreshReport, type Report, selectCurrentReportId } from './reportStorage.js';

/** A request for an older report queues `refreshInsightsJob`. */
const MAX_REPORT_AGE_MINUTES = 1;

type Overview = Awaited<ReturnType<typeof calculateInsights>>;

export const createOverviewReport = (timezone: string): Report<Overview> => ({
  key: `overview:${timezone}`,
  calculate: (context) => calculateInsights(context, timezone),
  listGroupQueries: (context) => listGroupQueries(context, timezone),
  listNamedUserIds: ({ replies }) => replies.flatMap(({ coach }) => coach?.id ?? []),
});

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
    for (const report of reports) await refreshReport(context, report);
    const keys = reports.map(({ key }) => key);
    await deleteReportsExcept(context, keys);
    const viewerIds = viewers.map(({ id }) => id);
    announceChange(context, 'insights', viewerIds);
  },
});

/** Calculates `report` inside the request only if no result is stored. */
async function getReport<Figures>(context: Context, report: Report<Figures>) {
  const [stored] = await context.db
    .select()
    .from(storedReports)
    .where(eq(storedReports.id, selectCurrentReportId(context, report.key)));
  if (!stored) return refreshReport(context, report);
  if (stored.calculatedAt < subMinutes(context.clock.now(), MAX_REPORT_AGE_MINUTES))
    await enqueueJob(context, refreshInsightsJob, undefined, { jobKey: refreshInsightsJob.name });
  return { ...stored, figures: stored.figures as Figures };
}

/** Months are those of `timezone`. */
export async function getInsights(context: Context, timezone: string) {
  const { figures, calculatedAt } = await getReport(context, createOverviewReport(timezone));
  return { ...figures, calculatedAt };
}

/** Identifies the stored overview of `timezone` without loading its figures, and queues no refresh. */
export async function getOverviewReference(context: Context, timezone: string) {
  const report = createOverviewReport(timezone);
  const currentId = selectCurrentReportId(context, report.key);
  const [stored] = await context.db
    .select({ calculatedAt: storedReports.calculatedAt })
    .from(storedReports)
    .where(eq(storedReports.id, currentId));
  const { calculatedAt } = stored ?? (await refreshReport(context, report));
  return { currentId, calculatedAt };
}

export async function getContentCompletion(context: Context) {
  const { figures, calculatedAt } = await getReport(context, contentReport);
  return { items: figures, calculatedAt };
}

/** Deletes the stored overviews that list `userId` as a coach. */
export async function deleteReportsNaming({ db }: Context, userId: string): Promise<void> {
  const namingFigures = JSON.stringify({ replies: [{ coach: { id: userId } }] });
  await db.delete(storedReports).where(sql`${storedReports.figures} @> ${namingFigures}::jsonb`);
}
