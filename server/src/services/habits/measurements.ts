import { and, asc, eq, getTableColumns, isNotNull, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { getFirstRow, isNewerWrite } from '../../db/queries.js';
import { bodyMeasurements } from '../../db/schema/progress.js';
import { MAX_LISTED_MEASUREMENT_COUNT } from '../../domain/habits/measurements.js';
import { announceMemberChange } from '../dataChanges.js';
import { acceptLog } from '../logs.js';
import type { Member } from '../members.js';

type Measurement = Omit<typeof bodyMeasurements.$inferSelect, 'memberId'>;

const { memberId, site, date, value } = bodyMeasurements;

/** The first entry and the latest `MAX_LISTED_MEASUREMENT_COUNT` of each site, oldest first. */
export function listMeasurements({ db }: Context, member: Member) {
  const ranked = db
    .select({
      ...getTableColumns(bodyMeasurements),
      oldestRank: sql`row_number() over (partition by ${site} order by ${date})`.as('oldest_rank'),
      newestRank: sql`row_number() over (partition by ${site} order by ${date} desc)`.as('newest_rank'),
    })
    .from(bodyMeasurements)
    .where(and(eq(memberId, member.id), isNotNull(value)))
    .as('ranked');
  return db
    .select()
    .from(ranked)
    .where(or(eq(ranked.oldestRank, 1), lte(ranked.newestRank, MAX_LISTED_MEASUREMENT_COUNT)))
    .orderBy(asc(ranked.date), asc(ranked.site));
}

/** Returns the stored row, which is the existing one when that is newer than `measurement`. */
export async function saveMeasurement(context: Context, member: Member, measurement: Measurement) {
  const { db } = context;
  const row = acceptLog(context, member, measurement);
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
