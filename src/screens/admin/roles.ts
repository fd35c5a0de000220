import type { Role, StaffRole, TeamMember } from '../../api/generated';
import type { Choice } from '../../components';
import { formatCount } from '../../utils/numbers';

export const ROLE_LABELS: Record<Role, string> = {
  member: 'Member',
  coach: 'Coach',
  lead: 'Program lead',
  admin: 'Admin',
};

export const ROLE_CHOICES: Choice<StaffRole>[] = [
  {
    value: 'coach',
    label: ROLE_LABELS.coach,
    description: 'Sees her own members',
    icon: 'heart',
  },
  {
    value: 'lead',
    label: ROLE_LABELS.lead,
    description: 'All members, content and forum',
    icon: 'star',
    iconTone: 'blue',
  },
  {
    value: 'admin',
    label: ROLE_LABELS.admin,
    description: 'Everything, and the team',
    icon: 'shield-checkmark',
    iconTone: 'violet',
  },
];

export const REMOVAL_NOTICE =
  'Her account loses all team access at once. To come back she needs a new invitation.';

/** Excludes the members without access. */
export const countLoad = ({ activeCount, onboardingCount }: TeamMember) => activeCount + onboardingCount;

/** The members that a hand-over moves. */
export const countAssignedMembers = (staff: TeamMember) =>
  countLoad(staff) + staff.suspendedCount + staff.lapsedCount;

/** What `staff` must hand over before taking `role`. Without a `role`, everything that can be handed over. */
export function getHandoverNeeds(staff: TeamMember, role: Role = 'member') {
  const needsCoach = role === 'member' && countAssignedMembers(staff) + staff.upcomingCohortCount > 0;
  const needsHost = (role === 'member' || role === 'coach') && staff.weeklySessionCount > 0;
  return { needsCoach, needsHost, needsHandover: needsCoach || needsHost };
}

/** `Coach · 8 members`. */
export function describeTeamMember(staff: TeamMember): string {
  const load = countLoad(staff);
  return `${ROLE_LABELS[staff.role]} · ${load === 0 ? 'No members' : formatCount(load, 'member')}`;
}
