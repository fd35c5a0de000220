import type { CurrentUser } from '../api/generated';

/**
 * `unpaid` has never subscribed, `intake` has paid but not submitted the intake, `member` is onboarding or
 * active.
 */
export const MEMBER_AUDIENCES = ['unpaid', 'intake', 'member', 'lapsed'] as const;
export const LEAD_AUDIENCES = ['lead', 'admin'] as const;
export const STAFF_AUDIENCES = ['coach', ...LEAD_AUDIENCES] as const;
export const SIGNED_IN_AUDIENCES = [...MEMBER_AUDIENCES, ...STAFF_AUDIENCES] as const;

export type Audience = 'signedOut' | (typeof SIGNED_IN_AUDIENCES)[number];

export function getAudience(account: CurrentUser | null): Audience {
  if (!account) return 'signedOut';
  if (account.role !== 'member') return account.role;
  if (!account.member || account.member.status === 'pending_payment') return 'unpaid';
  if (account.member.status === 'lapsed') return 'lapsed';
  return account.member.hasIntake ? 'member' : 'intake';
}
