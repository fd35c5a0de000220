// 21 members as of START_TIME, 2027-01-11 12:00 UTC. insights.test.ts derives its expected values from these tables.
import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../src/context.js';
import { DEFAULT_INTAKE, insertCohort, insertMember, insertStaff } from '../../dev/factories/accounts.js';
import { insertContentItem, insertProgramDay, insertWorkoutLog } from '../../dev/factories/training.js';
import type { DevContext } from '../../dev/fakeAdapters.js';
import { createPurchase } from '../../dev/fakeStore/lifecycle.js';
import { createPastContext } from '../../dev/seed/history.js';
import { absences } from '../../src/db/schema/absences.js';
import {
  accessGaps,
  complimentaryGrants,
  subscriptionPeriods,
  subscriptions,
} from '../../src/db/schema/billing.js';
import { intakes, memberProfiles } from '../../src/db/schema/members.js';
import { toSubscription } from '../../src/domain/billing/subscription.js';
import { FUNNEL_STEPS, type FunnelStep } from '../../src/domain/insights/insights.js';
import { getMember } from '../../src/services/members.js';
import { markThreadAnswered } from '../../src/services/messages/answers.js';
import { postPlanUpdate, storeMessage } from '../../src/services/messages/sending.js';

/** `MM-DD` or `MM-DD HH:mm` in UTC, between October 2026 and September 2027. The default time is noon. */
function parseInstant(text: string): Date {
  const [day = '', time = '12:00'] = text.split(' ');
  return new Date(`${day >= '10' ? 2026 : 2027}-${day}T${time}Z`);
}

const parseDate = (text: string) => parseInstant(text).toISOString().slice(0, 10);

type Period = Partial<typeof subscriptionPeriods.$inferInsert> & { startsAt: Date; expiresAt: Date };

/** One period between each two consecutive `bounds`. */
function listPeriods(terms: Partial<Period>, ...bounds: string[]): Period[] {
  return bounds.slice(1).map((end, index) => ({
    ...terms,
    startsAt: parseInstant(bounds[index] ?? ''),
    expiresAt: parseInstant(end),
  }));
}

function createTerms(price: number, currencyCode: string, billingPeriod: string): Partial<Period> {
  return { priceMicros: price * 1_000_000, currencyCode, billingPeriod, pricePhase: 'standard' };
}

const MONTHLY = createTerms(79, 'USD', 'P1M');
const YEARLY = createTerms(600, 'USD', 'P1Y');
const TRIAL: Partial<Period> = { ...createTerms(0, 'USD', 'P7D'), pricePhase: 'trial' };

function createYear(terms: Partial<Period>, start: string): Period {
  const startsAt = parseInstant(start);
  return {
    ...terms,
    startsAt,
    expiresAt: new Date(new Date(startsAt).setUTCFullYear(startsAt.getUTCFullYear() + 1)),
  };
}

interface FixtureMember {
  signedUp: string;
  periods: Period[];
  /** Default: `first_plan`. */
  step?: FunnelStep;
  /** Default: `dana`. */
  coach?: 'imani';
  timezone?: string;
  displayName?: string;
  isCancelled?: boolean;
  isComplimentary?: boolean;
}

export const FORMULA_NAME = '=SUM(1,2) "Zoë"';

// prettier-ignore
const MEMBERS = {
  Ada: { signedUp: '10-09', periods: listPeriods(MONTHLY, '10-10', '11-10', '12-10', '01-10', '02-10') },
  Bea: { signedUp: '10-20', periods: listPeriods(MONTHLY, '10-20', '11-20', '12-20'), isCancelled: true },
  Cleo: { signedUp: '10-25', periods: [createYear(YEARLY, '10-25')], isCancelled: true },
  Dee: { signedUp: '10-15', periods: listPeriods(MONTHLY, '10-15', '11-15'), isCancelled: true },
  // Left in November and returned in January.
  Tia: { signedUp: '10-18', periods: [...listPeriods(MONTHLY, '10-18', '11-18'), ...listPeriods(MONTHLY, '01-03', '02-03')] },
  Eva: { signedUp: '11-05', periods: listPeriods(createTerms(60, 'EUR', 'P1M'), '11-05', '12-05', '01-05', '02-05'), timezone: 'Europe/Paris' },
  // A trial in October, and the first payment in November.
  Fay: { signedUp: '10-28', periods: [...listPeriods(TRIAL, '10-28', '11-04'), createYear(YEARLY, '11-04')] },
  Gia: { signedUp: '11-12', periods: [createYear({ ...YEARLY, refundedAt: parseInstant('12-02') }, '11-12')] },
  // The yearly plan replaces a monthly period that would run until 15 January.
  Hana: { signedUp: '11-15', periods: [...listPeriods(MONTHLY, '11-15', '12-15', '01-15'), createYear(YEARLY, '12-20')] },
  // In grace until 15 January.
  Ivy: { signedUp: '11-08', periods: listPeriods(MONTHLY, '11-08', '12-08', '01-08'), coach: 'imani' },
  // Stored without a price.
  Jo: { signedUp: '11-20', periods: [createYear({}, '11-20')] },
  // First paid on 30 November in New York, and on 1 December in Sydney.
  Uma: { signedUp: '11-30', periods: listPeriods(MONTHLY, '11-30 20:00', '12-30 20:00', '01-30 20:00'), coach: 'imani', displayName: FORMULA_NAME },
  // First paid on 31 December in New York, and on 1 January in Sydney.
  Kim: { signedUp: '12-31', periods: listPeriods(createTerms(9000, 'JPY', 'P1M'), '01-01 04:59', '02-01 04:59'), step: 'seated', coach: 'imani', timezone: 'Asia/Tokyo' },
  // First paid in the first minute of January in New York.
  Lia: { signedUp: '12-30', periods: listPeriods({ ...createTerms(39, 'USD', 'P1M'), pricePhase: 'introductory' }, '01-01 05:00', '02-01 05:00'), step: 'seated', timezone: 'America/Los_Angeles' },
  Mia: { signedUp: '01-06', periods: [createYear(createTerms(540, 'EUR', 'P1Y'), '01-06')], step: 'intake' },
  Nia: { signedUp: '01-08', periods: listPeriods(TRIAL, '01-08', '01-15'), step: 'subscribed' },
  Oda: { signedUp: '01-09', periods: listPeriods(TRIAL, '01-09', '01-16'), step: 'intake', isCancelled: true },
  Pia: { signedUp: '12-01', periods: listPeriods(TRIAL, '12-01', '12-08'), step: 'subscribed', isCancelled: true },
  Quin: { signedUp: '01-02', periods: [createYear({ ...YEARLY, isSandbox: true }, '01-02')] },
  Rae: { signedUp: '12-05', periods: [], isComplimentary: true },
  Sue: { signedUp: '01-10', periods: [], step: 'signed_up' },
} satisfies Record<string, FixtureMember>;

type MemberName = keyof typeof MEMBERS;
type StaffName = 'dana' | 'imani' | 'lucia' | 'rosa';

/** Lucia covers for Imani from 7 to 12 January. Rosa is a lead. */
// prettier-ignore
const THREADS: [MemberName, ...[time: string, author: StaffName | 'member' | 'planUpdate' | 'markAnswered'][]][] = [
  ['Ada', ['12-10', 'member'], ['12-13', 'dana'], ['12-31 23:00', 'member'], ['12-31 23:30', 'member'], ['01-01 01:00', 'dana'], ['01-01 01:05', 'dana']],
  ['Cleo', ['01-02 10:00', 'member'], ['01-02 10:05', 'planUpdate'], ['01-02 11:00', 'rosa'], ['01-03 16:00', 'dana']],
  ['Eva', ['01-03 09:00', 'member'], ['01-03 10:00', 'markAnswered'], ['01-06 09:00', 'member'], ['01-06 09:30', 'dana']],
  ['Fay', ['01-04 08:00', 'member'], ['01-05 08:00', 'dana']],
  ['Hana', ['01-09', 'member']],
  ['Jo', ['01-11 09:00', 'member']],
  ['Ivy', ['01-02 10:00', 'member'], ['01-02 10:45', 'imani']],
  ['Kim', ['01-08 10:00', 'member'], ['01-08 13:00', 'lucia']],
  ['Uma', ['01-09 00:00', 'member']],
];

interface Schedule {
  planned: string[];
  paused?: string[];
  logged?: string[];
  deleted?: string[];
}

// prettier-ignore
const SCHEDULES: Record<string, Partial<Record<MemberName, Schedule>>> = {
  'Strength, "día 1"': {
    Ada: { planned: ['12-11', '12-12', '12-31', '01-01', '01-10', '01-11'], logged: ['12-11', '12-12', '12-31', '12-31', '01-01', '01-10'] },
    Cleo: { planned: ['01-02', '01-03'], paused: ['01-03'], deleted: ['01-02'] },
    Bea: { planned: ['12-15', '12-28'], logged: ['12-15'] },
    Tia: { planned: ['12-20'] },
  },
  '+Pilates': { Eva: { planned: ['01-01', '01-02', '01-03', '01-04', '01-05'], logged: ['01-01', '01-02', '01-07'] } },
  Breathing: { Fay: { planned: ['01-01'], logged: ['01-01', '01-02', '01-03', '01-04', '01-05', '01-06', '01-07'] } },
};

async function insertPurchase({ db }: DevContext, userId: string, { periods, isCancelled }: FixtureMember) {
  const latest = periods.at(-1);
  if (!latest) return;
  const { startsAt, expiresAt, refundedAt, pricePhase = null, isSandbox = false } = latest;
  const purchase = createPurchase(userId, 'sorrel.monthly', startsAt);
  const refunds = refundedAt ? [{ periodId: purchase.periodId, refundedAt }] : [];
  const subscription = toSubscription({
    ...purchase,
    expiresAt,
    refunds,
    isSandbox,
    isAutoRenewing: !isCancelled,
  });
  await db.insert(subscriptions).values({ ...subscription, pricePhase, userId });
  await db
    .insert(subscriptionPeriods)
    .values(periods.map((period) => ({ ...period, userId, productId: purchase.productId })));
}

async function insertFixtureMember(
  context: DevContext,
  name: string,
  fixture: FixtureMember,
  coachId: string,
) {
  const { db } = context;
  const { displayName = name, timezone, step = 'first_plan' } = fixture;
  const signedUpAt = parseInstant(fixture.signedUp);
  const hasReached = (other: FunnelStep) => FUNNEL_STEPS.indexOf(step) >= FUNNEL_STEPS.indexOf(other);
  const { id } = await insertMember(createPastContext(context, signedUpAt), {
    displayName,
    timezone,
    status: 'pending_payment',
  });
  await insertPurchase(context, id, fixture);
  if (fixture.isComplimentary)
    await db
      .insert(complimentaryGrants)
      .values({ userId: id, endsAt: parseInstant('06-01'), lastDate: parseDate('06-01') });
  if (hasReached('intake'))
    await db.insert(intakes).values({ ...DEFAULT_INTAKE, memberId: id, submittedAt: signedUpAt });
  if (hasReached('seated')) {
    const cohortId = await insertCohort(context, { coachId, sessionAt: signedUpAt, capacity: 1 });
    const planConfirmedAt = hasReached('first_plan') ? signedUpAt : null;
    await db
      .update(memberProfiles)
      .set({ coachId, cohortId, planConfirmedAt })
      .where(eq(memberProfiles.userId, id));
  }
  return id;
}

async function insertSchedule(context: DevContext, memberId: string, contentId: string, schedule: Schedule) {
  const { planned, paused = [], logged = [], deleted = [] } = schedule;
  for (const day of planned) {
    await insertProgramDay(context, {
      memberId,
      date: parseDate(day),
      contentIds: [contentId],
      isPaused: paused.includes(day),
    });
  }
  for (const day of [...logged, ...deleted])
    await insertWorkoutLog(context, {
      memberId,
      contentId,
      date: parseDate(day),
      isDeleted: deleted.includes(day),
    });
}

export async function insertFixture(context: DevContext) {
  const staff = {
    dana: await insertStaff(context, 'coach', { displayName: 'Dana' }),
    imani: await insertStaff(context, 'coach', { displayName: 'Imani' }),
    lucia: await insertStaff(context, 'coach', { displayName: 'Lucía' }),
    rosa: await insertStaff(context, 'lead', { displayName: 'Rosa', timezone: 'America/New_York' }),
  };
  const memberIds: Record<string, string> = {};
  for (const [name, fixture] of Object.entries<FixtureMember>(MEMBERS))
    memberIds[name] = await insertFixtureMember(context, name, fixture, staff[fixture.coach ?? 'dana'].id);
  await context.db
    .insert(accessGaps)
    .values({ memberId: memberIds.Tia, firstDate: parseDate('11-18'), lastDate: parseDate('01-03') });
  await context.db.insert(absences).values({
    id: randomUUID(),
    coachId: staff.imani.id,
    coveringCoachId: staff.lucia.id,
    firstDate: parseDate('01-07'),
    lastDate: parseDate('01-12'),
    startsAt: parseInstant('01-07 00:00'),
    endsAt: parseInstant('01-13 00:00'),
  });

  for (const [name, ...events] of THREADS) {
    for (const [time, author] of events) {
      const pastContext = createPastContext(context, parseInstant(time));
      const member = await getMember(pastContext, memberIds[name]);
      if (author === 'markAnswered') await markThreadAnswered(pastContext, member, parseInstant(time));
      else
        await runInTransaction(pastContext, async (transaction) => {
          if (author === 'planUpdate')
            return postPlanUpdate(transaction, staff.dana.id, member.id, {
              kind: 'targets',
              from: parseDate(time),
              to: null,
            });
          const message = { id: randomUUID(), memberId: member.id, body: 'Hello' };
          await storeMessage(transaction, author === 'member' ? member : staff[author], member, message);
        });
    }
  }

  for (const [title, schedules] of Object.entries(SCHEDULES)) {
    const { id } = await insertContentItem(context, { title });
    for (const [name, schedule] of Object.entries(schedules))
      await insertSchedule(context, memberIds[name], id, schedule);
  }
  return staff;
}
