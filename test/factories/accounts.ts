import type { CurrentUser } from '../../src/api/generated';

export const MEMBER_ID = '00000000-0000-4000-8000-000000000001';
export const COACH_ID = '00000000-0000-4000-8000-000000000002';

type MemberOverrides = Partial<Omit<CurrentUser, 'member'>> & { member?: Partial<CurrentUser['member']> };

export function createMember({ member, ...overrides }: MemberOverrides = {}): CurrentUser {
  return {
    id: MEMBER_ID,
    email: 'maya@example.com',
    emailStatus: 'confirmed',
    isEmailPromptDue: false,
    displayName: 'Maya Thompson',
    role: 'member',
    timezone: 'America/New_York',
    units: 'metric',
    member: {
      status: 'active',
      entitlement: { state: 'active', accessEndsAt: '2100-01-01T00:00:00.000Z' },
      hasIntake: true,
      isWeightHidden: false,
      coach: { id: COACH_ID, displayName: 'Dana Reyes' },
      cover: null,
      ...member,
    },
    ...overrides,
  };
}

export function createStaff(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    ...createMember(),
    id: COACH_ID,
    email: 'dana@example.com',
    displayName: 'Dana Reyes',
    role: 'coach',
    member: null,
    ...overrides,
  };
}
