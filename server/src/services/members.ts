import { and, eq, gt, inArray, max, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { type Context, runInTransaction, type TransactionContext } from '../context.js';
import type { Database } from '../db/database.js';
import { parseTimestamp, selectJsonObject, toNullable } from '../db/jsonRows.js';
import { countWhere, definePreparedQuery } from '../db/queries.js';
import { users } from '../db/schema/accounts.js';
import { complimentaryGrants, subscriptions } from '../db/schema/billing.js';
import { groupSessions } from '../db/schema/groupSessions.js';
import { intakes, memberProfiles } from '../db/schema/members.js';
import { deriveActivatedAt, deriveMemberStatus } from '../domain/billing/memberStatus.js';
import {
  deriveEntitlement,
  type Entitlement,
  listAccessWindows,
  type Suspension,
} from '../domain/billing/subscription.js';
import { toLocalDate, type LocalDate } from '../domain/dates.js';
import type { EmailStatus, MemberStatus, Role, UnitSystem } from '../domain/enums.js';
import type { LifeStage } from '../domain/lifeStage.js';
import { Problem } from '../problems/index.js';
import { type CoachIds, type Instant, selectCoveringCoachId } from './coverage.js';

export interface User {
  id: string;
  email: string;
  role: Role;
  displayName: string;
  timezone: string;
  units: UnitSystem;
}

export interface Member extends User, CoachIds {
  emailStatus: EmailStatus;
  status: MemberStatus;
  entitlement: Entitlement | null;
  /** The store's pause or hold that makes `status` lapsed; null for any other lapse or status. */
  suspension: Suspension | null;
  isCoachChosen: boolean;
  isWeightHidden: boolean;
  cohortId: string | null;
  intakeSubmittedAt: Date | null;
  lifeStage: LifeStage | null;
  welcomeSessionAt: Date | null;
  planConfirmedAt: Date | null;
  activatedAt: Date | null;
  maxClampedUpdatedAt: Date | null;
}

/** A user with the membership, which is null for staff. */
export interface Account extends User {
  emailStatus: EmailStatus;
  isEmailPromptDue: boolean;
  member: Member | null;
}

export type Person = Pick<User, 'id' | 'displayName'>;

/** The fields of `personSchema`. */
export const personColumns = { id: users.id, displayName: users.displayName };

const MEMBER_PAGE_SIZE = 500;

const storeAccess = new QueryBuilder({ casing: 'snake_case' })
  .select({
    activeUntil: max(subscriptions.activeUntil).as('store_active_until'),
    accessEndsAt: max(subscriptions.accessEndsAt).as('store_access_ends_at'),
    suspension: sql<Suspension | null>`max(${subscriptions.suspension})`.as('store_suspension'),
  })
  .from(subscriptions)
  .where(eq(subscriptions.userId, users.id))
  .as('store_access');

/**
 * `deriveMemberStatus` for a query on `selectAccountRows`, where counting or filtering in TypeScript would
 * load every member. `test/billing/memberStatusQuery.test.ts` compares the two.
 */
export function selectMemberStatus(now: Instant) {
  const accessEndsAt = sql`greatest(${storeAccess.accessEndsAt}, ${complimentaryGrants.endsAt})`;
  return sql<MemberStatus>`case
    when ${accessEndsAt} is null then 'pending_payment'
    when ${accessEndsAt} <= ${now} then 'lapsed'
    when ${groupSessions.startsAt} <= ${now} and ${memberProfiles.planConfirmedAt} is not null then 'active'
    else 'onboarding' end`;
}

/** Selects users with every column that their status derives from. Every request reads one, hence as JSON. */
export function selectAccountRows(db: Database, now: Instant) {
  const fields = selectJsonObject({
    email: users.email,
    emailStatus: users.emailStatus,
    isEmailPromptDue: users.isEmailPromptDue,
    role: users.role,
    displayName: users.displayName,
    timezone: users.timezone,
    units: users.units,
    maxClampedUpdatedAt: users.maxClampedUpdatedAt,
    coachId: memberProfiles.coachId,
    coveringCoachId: selectCoveringCoachId(now),
    isCoachChosen: toNullable(memberProfiles.isCoachChosen),
    isWeightHidden: toNullable(memberProfiles.isWeightHidden),
    cohortId: memberProfiles.cohortId,
    planConfirmedAt: memberProfiles.planConfirmedAt,
    intakeSubmittedAt: toNullable(intakes.submittedAt),
    lifeStage: intakes.lifeStage,
    welcomeSessionAt: toNullable(groupSessions.startsAt),
    storeActiveUntil: sql<Date | null>`${storeAccess.activeUntil}`,
    storeAccessEndsAt: sql<Date | null>`${storeAccess.accessEndsAt}`,
    storeSuspension: sql<Suspension | null>`${storeAccess.suspension}`,
    complimentaryEndsAt: toNullable(complimentaryGrants.endsAt),
  });
  return db
    .select({ id: users.id, fields: fields.as('fields') })
    .from(users)
    .leftJoin(memberProfiles, eq(memberProfiles.userId, users.id))
    .leftJoin(intakes, eq(intakes.memberId, users.id))
    .crossJoinLateral(storeAccess)
    .leftJoin(complimentaryGrants, eq(complimentaryGrants.userId, users.id))
    .leftJoin(groupSessions, eq(groupSessions.cohortId, memberProfiles.cohortId));
}

type AccountRow = Awaited<ReturnType<typeof selectAccountRows>>[number];

export function toMember({ id, fields }: AccountRow, now: Date): Member {
  const welcomeSessionAt = parseTimestamp(fields.welcomeSessionAt);
  const planConfirmedAt = parseTimestamp(fields.planConfirmedAt);
  const accessWindows = listAccessWindows({
    storeActiveUntil: parseTimestamp(fields.storeActiveUntil),
    storeAccessEndsAt: parseTimestamp(fields.storeAccessEndsAt),
    complimentaryEndsAt: parseTimestamp(fields.complimentaryEndsAt),
  });
  const entitlement = deriveEntitlement(accessWindows, now);
  const activatedAt = deriveActivatedAt({ welcomeSessionAt, planConfirmedAt }, now);
  const status = deriveMemberStatus(entitlement, activatedAt);
  return {
    id,
    email: fields.email,
    emailStatus: fields.emailStatus,
    role: fields.role,
    displayName: fields.displayName,
    timezone: fields.timezone,
    units: fields.units,
    coachId: fields.coachId,
    coveringCoachId: fields.coveringCoachId,
    cohortId: fields.cohortId,
    intakeSubmittedAt: parseTimestamp(fields.intakeSubmittedAt),
    lifeStage: fields.lifeStage,
    welcomeSessionAt,
    planConfirmedAt,
    entitlement,
    activatedAt,
    status,
    suspension: status === 'lapsed' ? fields.storeSuspension : null,
    isCoachChosen: fields.isCoachChosen ?? false,
    isWeightHidden: fields.isWeightHidden ?? false,
    maxClampedUpdatedAt: parseTimestamp(fields.maxClampedUpdatedAt),
  };
}

export function toAccount(row: AccountRow, now: Date): Account {
  const { email, emailStatus, isEmailPromptDue, role, displayName, timezone, units } = row.fields;
  return {
    id: row.id,
    email,
    emailStatus,
    isEmailPromptDue,
    role,
    displayName,
    timezone,
    units,
    member: role === 'member' ? toMember(row, now) : null,
  };
}

const accountByIdQuery = definePreparedQuery('accountById', (db) =>
  selectAccountRows(db, sql.placeholder('now')).where(eq(users.id, sql.placeholder('userId'))),
);

export async function findAccount({ db, clock }: Context, userId: string): Promise<Account | undefined> {
  const now = clock.now();
  const [row] = await accountByIdQuery(db).execute({ userId, now });
  return row && toAccount(row, now);
}

/** Loads a member without an access check. Requests go through `getAccessibleMember`. */
export async function getMember(context: Context, memberId: string): Promise<Member> {
  const account = await findAccount(context, memberId);
  if (!account?.member) throw new Problem('not_found', `member ${memberId} does not exist`);
  return account.member;
}

/** `condition` may use the columns of `users`, `memberProfiles` and `intakes`. */
export async function listMembers({ db, clock }: Context, condition?: SQL): Promise<Member[]> {
  const now = clock.now();
  const rows = await selectAccountRows(db, now).where(and(eq(users.role, 'member'), condition));
  return rows.map((row) => toMember(row, now));
}

/**
 * `listMembers` in pages, for a job that visits many members. Each page is read and processed in one
 * transaction, so none of its members is deleted meanwhile.
 */
export async function processMemberPages(
  context: Context,
  condition: SQL | undefined,
  processPage: (transaction: TransactionContext, members: Member[]) => Promise<void>,
): Promise<void> {
  let lastId: string | undefined;
  do {
    const isAfterLastPage = lastId ? gt(users.id, lastId) : undefined;
    lastId = await runInTransaction(context, async (transaction) => {
      const now = transaction.clock.now();
      const rows = await selectAccountRows(transaction.db, now)
        .where(and(eq(users.role, 'member'), condition, isAfterLastPage))
        .orderBy(users.id)
        .limit(MEMBER_PAGE_SIZE);
      if (rows.length > 0)
        await processPage(
          transaction,
          rows.map((row) => toMember(row, now)),
        );
      return rows[MEMBER_PAGE_SIZE - 1]?.id;
    });
  } while (lastId);
}

/** Has no entry for a coach without members. `lapsedCount` excludes the members of `suspendedCount`. */
export async function countMembersOfCoaches({ db, clock }: Context, coachIds: string[]) {
  const status = selectMemberStatus(clock.now());
  const rows = await db
    .select({
      coachId: memberProfiles.coachId,
      activeCount: countWhere(eq(status, 'active')),
      onboardingCount: countWhere(eq(status, 'onboarding')),
      suspendedCount: countWhere(sql`${status} = 'lapsed' and ${storeAccess.suspension} is not null`),
      lapsedCount: countWhere(sql`${status} = 'lapsed' and ${storeAccess.suspension} is null`),
    })
    .from(users)
    .innerJoin(memberProfiles, eq(memberProfiles.userId, users.id))
    .crossJoinLateral(storeAccess)
    .leftJoin(complimentaryGrants, eq(complimentaryGrants.userId, users.id))
    .leftJoin(groupSessions, eq(groupSessions.cohortId, memberProfiles.cohortId))
    .where(and(eq(users.role, 'member'), inArray(memberProfiles.coachId, coachIds)))
    .groupBy(memberProfiles.coachId);
  return new Map(rows.map(({ coachId, ...counts }) => [coachId, counts]));
}

/** The current date in the member's time zone. */
export function getMemberToday(
  { clock }: Pick<Context, 'clock'>,
  { timezone }: Pick<User, 'timezone'>,
): LocalDate {
  return toLocalDate(clock.now(), timezone);
}

/** The local date on which the member's access ended; null unless the member has lapsed. */
export function findLapseDate({ entitlement, timezone }: Member): LocalDate | null {
  return entitlement?.state === 'expired' ? toLocalDate(entitlement.accessEndsAt, timezone) : null;
}
