import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import type { MemberStatus } from '../../src/domain/enums.js';
import type { Member, User } from '../../src/services/members.js';
import type { IntakeAnswers } from '../../src/services/onboarding/intakes.js';
import { insertCohort, insertMember, insertStaff } from '../factories/accounts.js';
import type { SubscriptionOptions } from '../factories/subscriptions.js';
import type { DevContext } from '../fakeAdapters.js';

interface DemoMemberProfile {
  displayName: string;
  status: MemberStatus;
  coach: 'dana' | 'imani';
  /** Adherence to the plan, from 0 to 1. */
  adherenceRatio: number;
  /** The number of consecutive days without logs, ending today. */
  daysSinceLastLog?: number;
  intake?: Partial<IntakeAnswers>;
  subscription?: SubscriptionOptions;
}

const MEMBER_PROFILES = {
  maya: {
    displayName: 'Maya Thompson',
    status: 'active',
    coach: 'dana',
    adherenceRatio: 0.9,
    intake: { experienceLevel: 'intermediate', injuries: 'Left knee aches on deep lunges.' },
  },
  priya: {
    displayName: 'Priya Nair',
    status: 'active',
    coach: 'dana',
    adherenceRatio: 0.75,
    intake: { ageYears: 34, heightCm: 160, startWeightKg: 64, exclusions: ['meat', 'fish', 'shellfish'] },
  },
  jade: {
    displayName: 'Jade Okafor',
    status: 'active',
    coach: 'dana',
    adherenceRatio: 0.6,
    daysSinceLastLog: 4,
    intake: { ageYears: 41, heightCm: 171, startWeightKg: 82, exclusions: ['dairy'] },
  },
  ana: {
    displayName: 'Ana Lima',
    status: 'active',
    coach: 'dana',
    adherenceRatio: 1,
    subscription: { store: 'app_store' },
    intake: {
      ageYears: 27,
      heightCm: 168,
      startWeightKg: 58,
      goal: 'gain',
      activityLevel: 1.55,
      experienceLevel: 'advanced',
    },
  },
  sana: {
    displayName: 'Sana Khan',
    status: 'active',
    coach: 'dana',
    adherenceRatio: 0.93,
    intake: { ageYears: 38, heightCm: 163, startWeightKg: 66, goal: 'recomp', exclusions: ['pork'] },
  },
  bea: {
    displayName: 'Bea Walsh',
    status: 'active',
    coach: 'dana',
    adherenceRatio: 0.85,
    daysSinceLastLog: 1,
    intake: { ageYears: 52, heightCm: 166, startWeightKg: 74, exclusions: ['gluten'] },
  },
  chloe: {
    displayName: 'Chloe Martin',
    status: 'active',
    coach: 'imani',
    adherenceRatio: 0.8,
    intake: {
      ageYears: 29,
      heightCm: 174,
      startWeightKg: 67,
      goal: 'maintain',
      exclusions: ['animal_products'],
    },
  },
  alexandria: {
    displayName: 'Alexandria Montgomery-Featherstonehaugh',
    status: 'active',
    coach: 'imani',
    adherenceRatio: 0.7,
    intake: { ageYears: 45, heightCm: 169, startWeightKg: 79 },
  },
  nora: {
    displayName: 'Nora Lindqvist',
    status: 'onboarding',
    coach: 'dana',
    adherenceRatio: 0,
    subscription: { isInTrial: true },
  },
  tess: {
    displayName: 'Tess Romero',
    status: 'onboarding',
    coach: 'dana',
    adherenceRatio: 0,
    intake: { ageYears: 33, startWeightKg: 72, lifeStage: 'pregnant' },
  },
  lena: {
    displayName: 'Lena Fischer',
    status: 'lapsed',
    coach: 'imani',
    adherenceRatio: 0.7,
    daysSinceLastLog: 5,
  },
  paige: { displayName: 'Paige Turner', status: 'pending_payment', coach: 'dana', adherenceRatio: 0 },
} satisfies Record<string, DemoMemberProfile>;

export const DEMO_LOGINS = [
  { email: 'maya@example.com', label: 'Maya, active member' },
  { email: 'nora@example.com', label: 'Nora, onboarding' },
  { email: 'paige@example.com', label: 'Paige, not subscribed' },
  { email: 'bea@example.com', label: 'Bea, payment in grace' },
  { email: 'lena@example.com', label: 'Lena, lapsed' },
  { email: 'dana@example.com', label: 'Dana, coach' },
  { email: 'imani@example.com', label: 'Imani, coach' },
  { email: 'rosa@example.com', label: 'Rosa, program lead' },
  { email: 'avery@example.com', label: 'Avery, admin' },
];

/** How long ago the active and lapsed demo members were activated. */
export const DEMO_HISTORY_DAYS = 42;

export interface DemoMember extends Member {
  adherenceRatio: number;
  daysSinceLastLog: number;
}

export interface DemoPeople {
  staff: Record<'avery' | 'rosa' | 'dana' | 'imani', User>;
  members: Record<keyof typeof MEMBER_PROFILES, DemoMember>;
  /** The active and lapsed members. */
  membersWithHistory: DemoMember[];
}

export async function seedPeople(context: DevContext): Promise<DemoPeople> {
  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  const createIdentity = (key: string, displayName: string) => ({
    email: `${key}@example.com`,
    displayName,
    timezone,
  });
  const staff = {
    avery: await insertStaff(context, 'admin', createIdentity('avery', 'Avery Collins')),
    rosa: await insertStaff(context, 'lead', createIdentity('rosa', 'Rosa Marquez')),
    dana: await insertStaff(context, 'coach', createIdentity('dana', 'Dana Reyes')),
    imani: await insertStaff(context, 'coach', createIdentity('imani', 'Imani Brooks')),
  };

  const evening = set(context.clock.now(), { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 });
  const insertCohorts = async (coachId: string, daysAhead: number) => ({
    past: await insertCohort(context, {
      coachId,
      capacity: 8,
      sessionAt: subDays(evening, DEMO_HISTORY_DAYS),
    }),
    next: await insertCohort(context, { coachId, capacity: 8, sessionAt: addDays(evening, daysAhead) }),
  });
  const cohortIds = {
    dana: await insertCohorts(staff.dana.id, 3),
    imani: await insertCohorts(staff.imani.id, 6),
  };

  const members: Record<string, DemoMember> = {};
  for (const [key, profile] of Object.entries<DemoMemberProfile>(MEMBER_PROFILES)) {
    const {
      displayName,
      status,
      coach,
      intake,
      subscription,
      adherenceRatio,
      daysSinceLastLog = 0,
    } = profile;
    const member = await insertMember(context, {
      ...createIdentity(key, displayName),
      status,
      intake,
      subscription,
      coachId: staff[coach].id,
      cohortId: cohortIds[coach][status === 'onboarding' ? 'next' : 'past'],
      activeDayCount: DEMO_HISTORY_DAYS,
    });
    members[key] = { ...member, adherenceRatio, daysSinceLastLog };
  }
  return {
    staff,
    members: members as DemoPeople['members'],
    membersWithHistory: Object.values(members).filter(({ activatedAt }) => activatedAt),
  };
}
