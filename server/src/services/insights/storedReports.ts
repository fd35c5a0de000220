import { subMinutes } from 'date-fns/subMinutes';
import { eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { takeInsertedValues } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { storedReports } from '../../db/schema/insights.js';
import { ACCESS } from '../access.js';
import { announceChange } from '../dataChanges.js';
import { defineJob, enqueueJob } from '../jobQueue.js';
import { listContentCompletion } from './content.js';
import { calculateInsights } from './insights.js';

/** A request for an older report queues `refreshInsightsJob`. */
const MAX_REPORT_AGE_MINUTES = 1;

interface Report<Figures> {
  key: string;
  /** The result must survive a round trip through JSON. */
  calculate(context: Context): Promise<Figures>;
}

const createOverviewReport = (timezone: string) => ({
  key: `overview:${timezone}`,
  calculate: (context: Context) => calculateInsights(context, timezone),
});

const contentReport = { key: 'content', calculate: listContentCompletion };

async function refreshReport<Figures>(context: Context, { key, calculate }: Report<Figures>) {
  const row = { key, calculatedAt: context.clock.now(), figures: await calculate(context) };
  await context.db
    .insert(storedReports)
    .values(row)
    .onConflictDoUpdate({ target: storedReports.key, set: takeInsertedValues(['figures', 'calculatedAt']) });
  return row;
}

/** Recalculates every report for the time zones of the leads and admins, whose open screens then refetch. */
export const refreshInsightsJob = defineJob({
  name: 'refreshInsights',
  schedule: '23 * * * *',
  async run(context) {
    const { db } = context;
    const viewers = await db
      .select({ id: users.id, timezone: users.timezone })
      .from(users)
      .where(inArray(users.role, ACCESS.lead.staffRoles));
    const timezones = [...new Set(viewers.map(({ timezone }) => timezone))];
    const reports: Report<unknown>[] = [...timezones.map(createOverviewReport), contentReport];
    for (const report of reports) await refreshReport(context, report);
    const keys = reports.map(({ key }) => key);
    await db.delete(storedReports).where(notInArray(storedReports.key, keys));
    const viewerIds = viewers.map(({ id }) => id);
    announceChange(context, 'insights', viewerIds);
  },
});

/** Calculates `report` inside the request only if no result is stored. */
async function getReport<Figures>(context: Context, report: Report<Figures>) {
  const [stored] = await context.db.select().from(storedReports).where(eq(storedReports.key, report.key));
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

export async function getContentCompletion(context: Context) {
  const { figures, calculatedAt } = await getReport(context, contentReport);
  return { items: figures, calculatedAt };
}

/** Deletes the stored overviews that list `userId` as a coach. */
export async function deleteReportsNaming({ db }: Context, userId: string): Promise<void> {
  const namingFigures = JSON.stringify({ replies: [{ coach: { id: userId } }] });
  await db.delete(storedReports).where(sql`${storedReports.figures} @> ${namingFigures}::jsonb`);
}
