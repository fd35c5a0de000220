import type { SQL } from 'drizzle-orm';
import type { Context } from '../context.js';
import { hasAccess } from '../domain/billing/subscription.js';
import { MEMBER_STATUSES, type MemberStatus, STAFF_ROLES, type StaffRole } from '../domain/enums.js';
import { Problem } from '../problems/index.js';
import { type CoachIds, isCoachedBy, listCoachIds } from './coverage.js';
import { type Account, getMember, type Member, type User } from './members.js';

/** The authorized roles and member statuses of an operation. Any other is refused. */
export interface AccessRule {
  staffRoles: readonly StaffRole[];
  memberStatuses: readonly MemberStatus[];
  /** Refuses the call unless the member in the path is subscribed. */
  requiresSubscribedMember?: boolean;
}

const SUBSCRIBED = ['onboarding', 'active'] as const;
const SUBSCRIBED_OR_LAPSED = [...SUBSCRIBED, 'lapsed'] as const;

export const ACCESS = {
  signedIn: { staffRoles: STAFF_ROLES, memberStatuses: MEMBER_STATUSES },
  anyMember: { staffRoles: [], memberStatuses: MEMBER_STATUSES },
  subscriber: { staffRoles: [], memberStatuses: SUBSCRIBED },
  subscriberOrStaff: { staffRoles: STAFF_ROLES, memberStatuses: SUBSCRIBED },
  /** Reads of a member's own history, which stay open after a lapse. */
  history: { staffRoles: STAFF_ROLES, memberStatuses: SUBSCRIBED_OR_LAPSED },
  /** Outbox writes. The service must call `acceptLog`, which refuses logs made after a lapse. */
  queuedLog: { staffRoles: [], memberStatuses: SUBSCRIBED_OR_LAPSED },
  staff: { staffRoles: STAFF_ROLES, memberStatuses: [] },
  /** Writes to a member's meals and workouts. */
  planEditor: { staffRoles: STAFF_ROLES, memberStatuses: [], requiresSubscribedMember: true },
  targetEditor: { staffRoles: STAFF_ROLES, memberStatuses: SUBSCRIBED, requiresSubscribedMember: true },
  lead: { staffRoles: ['lead', 'admin'], memberStatuses: [] },
  admin: { staffRoles: ['admin'], memberStatuses: [] },
} as const satisfies Record<string, AccessRule>;

export function assertAccess({ role, member }: Account, rule: AccessRule): void {
  const isRoleAllowed = role === 'member' ? rule.memberStatuses.length > 0 : rule.staffRoles.includes(role);
  if (!isRoleAllowed) throw new Problem('role_forbidden', `role ${role} may not call this operation`);
  if (member && !rule.memberStatuses.includes(member.status)) {
    throw new Problem('status_forbidden', `member status ${member.status} may not call this operation`);
  }
}

export function assertSubscribed({ id, status, entitlement }: Member): void {
  if (!hasAccess(entitlement))
    throw new Problem('member_not_subscribed', `member ${id} has status ${status}`);
}

export function isLeadOrAdmin({ role }: Pick<User, 'role'>): boolean {
  return role === 'lead' || role === 'admin';
}

export function canAccessMember(
  user: Pick<User, 'id' | 'role'>,
  member: Pick<Member, 'id'> & CoachIds,
): boolean {
  return (
    user.id === member.id ||
    isLeadOrAdmin(user) ||
    (user.role === 'coach' && listCoachIds(member).includes(user.id))
  );
}

/** `canAccessMember` for staff lists, as a condition on a query that joins `memberProfiles`. */
export function isVisibleToStaff({ clock }: Context, staff: User): SQL | undefined {
  return isLeadOrAdmin(staff) ? undefined : isCoachedBy(staff.id, clock.now());
}

/** Throws the same `not_found` for a member that `actor` may not access as for a nonexistent one. */
export async function getAccessibleMember(
  context: Context,
  actor: Account,
  memberId: string,
): Promise<Member> {
  const member = actor.member?.id === memberId ? actor.member : await getMember(context, memberId);
  if (!canAccessMember(actor, member)) throw new Problem('not_found', `member ${memberId} does not exist`);
  return member;
}
