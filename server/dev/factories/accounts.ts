import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { groupSessions } from '../../src/db/schema/groupSessions.js';
import { intakes, memberProfiles, onboardingCohorts } from '../../src/db/schema/members.js';
import type { EmailStatus, MemberStatus, Role, StaffRole } from '../../src/domain/enums.js';
import { hashPassword } from '../../src/services/accounts/passwords.js';
import { createUser, type UserProfile } from '../../src/services/accounts/users.js';
import { getMember, type Member, type User } from '../../src/services/members.js';
import type { IntakeAnswers } from '../../src/services/onboarding/intakes.js';
import type { DevContext } from '../fakeAdapters.js';
import { insertSubscription, type SubscriptionOptions } from './subscriptions.js';

export const DEV_PASSWORD = 'sorrel-demo';
const devPasswordHash = await hashPassword(DEV_PASSWORD);

export const DEFAULT_INTAKE: IntakeAnswers = {
  ageYears: 30,
  heightCm: 165,
  startWeightKg: 70,
  goal: 'lose',
  activityLevel: 1.375,
  experienceLevel: 'beginner',
  injuries: '',
  exclusions: [],
  dislikedIngredients: [],
  lifeStage: null,
};

export interface UserOptions extends Partial<UserProfile> {
  /** Default: `confirmed`. */
  emailStatus?: EmailStatus;
}

export interface MemberOptions extends UserOptions {
  /** Default: `active`. */
  status?: MemberStatus;
  coachId?: string;
  /** Default: a new full cohort, whose group session is 3 days ahead for `onboarding`. `null` means waitlisted. */
  cohortId?: string | null;
  /** `null` leaves the intake unsubmitted. */
  intake?: Partial<IntakeAnswers> | null;
  /** Default: 30. */
  activeDayCount?: number;
  subscription?: SubscriptionOptions;
}

async function insertUser(
  context: DevContext,
  role: Role,
  displayName: string,
  options: UserOptions,
): Promise<User> {
  const profile = {
    role,
    email: options.email ?? `${role}-${randomUUID()}@example.com`,
    emailStatus: options.emailStatus ?? 'confirmed',
    displayName: options.displayName ?? displayName,
    timezone: options.timezone ?? 'UTC',
    units: options.units ?? 'metric',
  };
  return { ...profile, id: await createUser(context, { ...profile, passwordHash: devPasswordHash }) };
}

export function insertStaff(context: DevContext, role: StaffRole, options: UserOptions = {}): Promise<User> {
  return insertUser(context, role, 'Dana Reyes', options);
}

export async function insertCohort(
  { db }: DevContext,
  cohort: { coachId?: string; sessionAt: Date; capacity: number },
): Promise<string> {
  const cohortId = randomUUID();
  await db
    .insert(onboardingCohorts)
    .values({ id: cohortId, coachId: cohort.coachId, capacity: cohort.capacity });
  await db.insert(groupSessions).values({
    cohortId,
    kind: 'onboarding',
    title: 'Welcome session',
    startsAt: cohort.sessionAt,
    durationMin: 45,
    joinUrl: 'https://meet.example.com/welcome',
  });
  return cohortId;
}

/** Inserts the rows from which `options.status` derives. */
export async function insertMember(context: DevContext, options: MemberOptions = {}): Promise<Member> {
  const { status = 'active', coachId, intake, activeDayCount = 30 } = options;
  const { id } = await insertUser(context, 'member', 'Maya Thompson', options);
  if (status !== 'pending_payment')
    await insertSubscription(context, id, status === 'lapsed' ? 'expired' : 'active', options.subscription);
  if (status === 'pending_payment' || intake === null) return getMember(context, id);

  const now = context.clock.now();
  const planConfirmedAt = status === 'onboarding' ? null : subDays(now, activeDayCount);
  const sessionAt = planConfirmedAt ?? addDays(now, 3);
  const cohortId =
    options.cohortId === undefined
      ? await insertCohort(context, { coachId, sessionAt, capacity: 1 })
      : options.cohortId;
  await context.db
    .insert(intakes)
    .values({ ...DEFAULT_INTAKE, ...intake, memberId: id, submittedAt: planConfirmedAt ?? now });
  await context.db
    .update(memberProfiles)
    .set({ coachId, cohortId, planConfirmedAt })
    .where(eq(memberProfiles.userId, id));
  return getMember(context, id);
}
