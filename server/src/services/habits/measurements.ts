import { and, asc, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery, getFirstRow, isNewerWrite } from '../../db/queries.js';
import { bodyMeasurements } from '../../db/schema/progress.js';
import { MAX_LISTED_MEASUREMENT_COUNT } from '../../domain/habits/measurements.js';
import { announceMemberChange } from '../dataChanges.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';

type Measurement = Omit<typeof bodyMeasurements.$inferSelect, 'memberId'>;

const { memberId, site, date, value } = bodyMeasurements;

const selectSiteEntries = (order: SQL, limit: number) =>
  selectJsonRows({
    select: { site, date, value },
    from: bodyMeasurements,
    where: and(eq(memberId, sql.placeholder('memberId')), eq(site, sql`listed_site`), isNotNull(value)),
    orderBy: [order],
    limit,
  });

const siteEntriesQuery = definePreparedQuery('siteMeasurements', (db) =>
  db
    .select({
      first: selectSiteEntries(asc(date), 1),
      latest: selectSiteEntries(desc(date), MAX_LISTED_MEASUREMENT_COUNT),
    })
    .from(sql`unnest(enum_range(null::measurement_site)) as listed_site`),
);

/** The first entry and the latest `MAX_LISTED_MEASUREMENT_COUNT` of each site, oldest first. */
export async function listMeasurements({ db }: Context, member: Member) {
  const sites = await siteEntriesQuery(db).execute({ memberId: member.id });
  return sites
    .flatMap(({ first, latest }) => (first[0]?.date === latest.at(-1)?.date ? latest : [...latest, ...first]))
    .sort((left, right) => left.date.localeCompare(right.date));
}

/** Returns the stored row, which is the existing one when that is newer than `measurement`. */
export async function saveMeasurement(context: Context, member: Member, measurement: Measurement) {
  const { db } = context;
  const row = await acceptLog(context, member, measurement);
  const [saved] = await db
    .insert(bodyMeasurements)
    .values(row)
    .onConflictDoUpdate({
      target: [memberId, site, date],
      set: row,
      setWhere: isNewerWrite(bodyMeasurements),
    })
    .returning();
  if (saved) {
    await announceMemberChange(context, 'logs', member);
    return saved;
  }
  const isSameRow = and(eq(memberId, member.id), eq(site, row.site), eq(date, row.date));
  return getFirstRow(await db.select().from(bodyMeasurements).where(isSameRow));
}
