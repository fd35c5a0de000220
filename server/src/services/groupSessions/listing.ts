import { addMinutes } from 'date-fns/addMinutes';
import { and, asc, desc, eq, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { isAfterCursor, isBeforeCursor, type PageRequest, toPage } from '../../db/pagination.js';
import { isAmongFew } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { groupSessions, sessionSeries } from '../../db/schema/groupSessions.js';
import { mediaFiles } from '../../db/schema/media.js';
import { onboardingCohorts } from '../../db/schema/members.js';
import type { SESSION_KINDS } from '../../domain/enums.js';
import { Problem } from '../../problems/index.js';
import { canAccessMember, isLeadOrAdmin } from '../access.js';
import { signMedia } from '../media/signedUrls.js';
import type { Account } from '../members.js';
import { calculateVersion } from '../versions.js';
import { listCohorts } from './cohorts.js';
import { isUnfinishedAt, sessionEndsAt } from './nextSession.js';
import { pickVersionedFields } from './storedSessions.js';

/** A weekly group session is visible to every viewer; an onboarding one to its cohort, its coach and leads. */
function isVisibleTo({ db }: Context, viewer: Account): SQL | undefined {
  if (isLeadOrAdmin(viewer)) return undefined;
  const cohortId = viewer.member?.cohortId;
  const hostedCohortIds = db
    .select({ id: onboardingCohorts.id })
    .from(onboardingCohorts)
    .where(eq(onboardingCohorts.coachId, viewer.id));
  return or(
    eq(groupSessions.kind, 'weekly'),
    isAmongFew(groupSessions.cohortId, hostedCohortIds),
    cohortId ? eq(groupSessions.cohortId, cohortId) : undefined,
  );
}

function selectGroupSessions(context: Context, viewer: Account, condition: SQL | undefined) {
  return context.db
    .select({
      session: groupSessions,
      recording: mediaFiles,
      seriesTimezone: sessionSeries.timezone,
      host: { id: users.id, displayName: users.displayName },
    })
    .from(groupSessions)
    .leftJoin(users, eq(users.id, groupSessions.hostId))
    .leftJoin(sessionSeries, eq(sessionSeries.id, groupSessions.seriesId))
    .leftJoin(mediaFiles, eq(mediaFiles.id, groupSessions.recordingId))
    .where(and(isVisibleTo(context, viewer), condition));
}

async function presentGroupSessions(
  context: Context,
  viewer: Account,
  rows: Awaited<ReturnType<typeof selectGroupSessions>>,
) {
  const cohortIds = rows.flatMap(({ session }) => session.cohortId ?? []);
  const cohorts =
    cohortIds.length > 0 ? await listCohorts(context, inArray(onboardingCohorts.id, cohortIds)) : [];
  return rows.map(({ session, recording, seriesTimezone, host }) => {
    const cohort = cohorts.find(({ id }) => id === session.cohortId);
    const isCancelled = session.cancelledAt !== null;
    const hasEnded = addMinutes(session.startsAt, session.durationMin) <= context.clock.now();
    return {
      ...session,
      version: calculateVersion(pickVersionedFields(session)),
      seriesTimezone,
      isCancelled,
      recording: recording && signMedia(context, recording),
      isRepeating: session.seriesId !== null,
      host: cohort?.coach ?? host,
      joinUrl: isCancelled || hasEnded ? null : session.joinUrl,
      cohort: cohort
        ? { ...cohort, members: cohort.seatedMembers.filter((member) => canAccessMember(viewer, member)) }
        : null,
    };
  });
}

interface SessionListRequest extends PageRequest {
  period: 'upcoming' | 'past';
  kind?: (typeof SESSION_KINDS)[number];
}

/** Upcoming group sessions, including one in progress, are ordered earliest first; past ones latest first. */
export async function listGroupSessions(
  context: Context,
  viewer: Account,
  { period, kind, cursor, limit }: SessionListRequest,
) {
  const { startsAt, id, cancelledAt } = groupSessions;
  const now = context.clock.now();
  const { condition, order } = {
    upcoming: {
      condition: and(isUnfinishedAt(now), isAfterCursor(startsAt, id, cursor)),
      order: [asc(startsAt), asc(id)],
    },
    past: {
      condition: and(
        lte(sessionEndsAt, now.toISOString()),
        isNull(cancelledAt),
        isBeforeCursor(startsAt, id, cursor),
      ),
      order: [desc(startsAt), desc(id)],
    },
  }[period];
  const rows = await selectGroupSessions(
    context,
    viewer,
    and(condition, kind && eq(groupSessions.kind, kind)),
  )
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(await presentGroupSessions(context, viewer, rows), limit, (session) => session.startsAt);
}

export async function getGroupSession(context: Context, viewer: Account, sessionId: string) {
  const rows = await selectGroupSessions(context, viewer, eq(groupSessions.id, sessionId));
  const [session] = await presentGroupSessions(context, viewer, rows);
  if (!session) throw new Problem('not_found', `group session ${sessionId} does not exist`);
  return session;
}
