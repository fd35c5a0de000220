import { and, asc, count, eq, gt, inArray, isNull, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isAmongFew } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { groupSessions } from '../../db/schema/groupSessions.js';
import { intakes, memberProfiles, onboardingCohorts } from '../../db/schema/members.js';
import { selectCoveringCoachId } from '../coverage.js';
import {
  personColumns,
  listMembers,
  type Member,
  type Person,
  selectAccountRows,
  selectMemberStatus,
} from '../members.js';
import { calculateVersion } from '../versions.js';

export type Cohort = Awaited<ReturnType<typeof listCohorts>>[number];

export type OpenCohort = Cohort & { coach: Person };

export interface CohortFields {
  coachId: string | null;
  capacity: number;
  sessionAt: Date;
  durationMin: number;
  joinUrl: string;
}

export function getEditableFields({
  coachId,
  capacity,
  sessionAt,
  durationMin,
  joinUrl,
}: CohortFields): CohortFields {
  return { coachId, capacity, sessionAt, durationMin, joinUrl };
}

/** Excludes lapsed members, since a lapse frees the seat without a write. */
function listSeatedMembers({ db, clock }: Context, cohortIds: string[]) {
  const now = clock.now();
  const accounts = selectAccountRows(db, now)
    .where(
      and(
        eq(users.role, 'member'),
        inArray(memberProfiles.cohortId, cohortIds),
        ne(selectMemberStatus(now), 'lapsed'),
      ),
    )
    .as('accounts');
  const { cohortId, coachId, isCoachChosen, planConfirmedAt } = memberProfiles;
  return db
    .select({
      ...personColumns,
      cohortId,
      coachId,
      coveringCoachId: selectCoveringCoachId(now),
      isCoachChosen,
      planConfirmedAt,
    })
    .from(accounts)
    .innerJoin(users, eq(users.id, accounts.id))
    .innerJoin(memberProfiles, eq(memberProfiles.userId, accounts.id))
    .orderBy(users.displayName, users.id);
}

/** Ordered by start time. `condition` may use `onboardingCohorts` and `groupSessions`. */
export async function listCohorts(context: Context, condition: SQL | undefined) {
  const cohorts = await context.db
    .select({
      id: onboardingCohorts.id,
      capacity: onboardingCohorts.capacity,
      coachId: onboardingCohorts.coachId,
      coach: { id: users.id, displayName: users.displayName },
      sessionId: groupSessions.id,
      sessionAt: groupSessions.startsAt,
      durationMin: groupSessions.durationMin,
      joinUrl: groupSessions.joinUrl,
    })
    .from(onboardingCohorts)
    .innerJoin(groupSessions, eq(groupSessions.cohortId, onboardingCohorts.id))
    .leftJoin(users, eq(users.id, onboardingCohorts.coachId))
    .where(condition)
    .orderBy(asc(groupSessions.startsAt), asc(groupSessions.id));
  const members = await listSeatedMembers(
    context,
    cohorts.map(({ id }) => id),
  );
  return cohorts.map((cohort) => {
    const seatedMembers = members.filter(({ cohortId }) => cohortId === cohort.id);
    const version = calculateVersion(getEditableFields(cohort));
    return { ...cohort, version, seatedMembers, seatedCount: seatedMembers.length };
  });
}

/** The cohorts whose group session has not started. `coachId` filters by host. */
export function listUpcomingCohorts(context: Context, coachId?: string): Promise<Cohort[]> {
  return listCohorts(
    context,
    and(
      gt(groupSessions.startsAt, context.clock.now()),
      coachId ? eq(onboardingCohorts.coachId, coachId) : undefined,
    ),
  );
}

/** Has no entry for a host without an upcoming cohort. */
export async function countUpcomingCohortsByHost({ db, clock }: Context, hostIds: string[]) {
  const rows = await db
    .select({ hostId: onboardingCohorts.coachId, cohortCount: count() })
    .from(onboardingCohorts)
    .innerJoin(groupSessions, eq(groupSessions.cohortId, onboardingCohorts.id))
    .where(and(gt(groupSessions.startsAt, clock.now()), inArray(onboardingCohorts.coachId, hostIds)))
    .groupBy(onboardingCohorts.coachId);
  return new Map(rows.map(({ hostId, cohortCount }) => [hostId, cohortCount]));
}

/** Upcoming cohorts that have a coach and a free seat, earliest first. */
export async function listOpenCohorts(context: Context): Promise<OpenCohort[]> {
  const cohorts = await listUpcomingCohorts(context);
  return cohorts.filter(
    (cohort): cohort is OpenCohort => cohort.coach !== null && cohort.seatedCount < cohort.capacity,
  );
}

/** Ordered by wait time, longest first. */
export async function listWaitlistedMembers(context: Context): Promise<Member[]> {
  const unseatedIds = context.db
    .select({ id: memberProfiles.userId })
    .from(memberProfiles)
    .innerJoin(intakes, eq(intakes.memberId, memberProfiles.userId))
    .where(isNull(memberProfiles.cohortId));
  const members = await listMembers(context, isAmongFew(users.id, unseatedIds));
  return members
    .filter(({ status }) => status === 'onboarding')
    .sort((a, b) => Number(a.intakeSubmittedAt) - Number(b.intakeSubmittedAt));
}

export function calculateSeatVersion({ cohortId }: Pick<Member, 'cohortId'>): string {
  return calculateVersion({ cohortId });
}

export async function getOnboarding(context: Context, member: Member) {
  const [cohort] = member.cohortId
    ? await listCohorts(context, eq(onboardingCohorts.id, member.cohortId))
    : [];
  return {
    cohort: cohort ?? null,
    seatVersion: calculateSeatVersion(member),
    isCoachChosen: member.isCoachChosen,
    isPlanConfirmed: member.planConfirmedAt !== null,
  };
}
