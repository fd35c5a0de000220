import { useFlaggedPostCount } from '../../hooks/community/useModeration';
import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { AwayDatesScreen } from '../../screens/admin/AwayDatesScreen';
import { HandoverScreen } from '../../screens/admin/HandoverScreen';
import { JoinTeamScreen } from '../../screens/admin/JoinTeamScreen';
import { ManageScreen } from '../../screens/admin/ManageScreen';
import { MembershipScreen } from '../../screens/admin/MembershipScreen';
import { TeamMemberScreen } from '../../screens/admin/TeamMemberScreen';
import { LEAD_AUDIENCES } from '../audiences';
import { defineScreen, defineTab } from '../defineRoute';

export const adminRoutes = {
  Manage: defineTab({
    component: ManageScreen,
    title: 'Manage',
    path: 'manage/:section(insights|program|team|members|moderation)',
    initialParams: { section: 'insights' },
    audiences: LEAD_AUDIENCES,
    icon: 'shield-checkmark',
    order: 5,
    useBadgeCount: useFlaggedPostCount,
  }),
  TeamMember: defineScreen({
    component: TeamMemberScreen,
    title: 'Team',
    path: 'team/:staffId',
    audiences: ['admin'],
  }),
  Handover: defineScreen({
    component: HandoverScreen,
    title: 'Hand over',
    path: 'team/:staffId/handover',
    audiences: ['admin'],
  }),
  Membership: defineScreen({
    component: MembershipScreen,
    title: 'Membership',
    path: 'members/:memberId/membership',
    audiences: ['admin'],
  }),
  AuditLog: defineScreen({
    component: AuditLogScreen,
    title: 'Change history',
    path: 'change-history',
    audiences: ['admin'],
  }),
  AwayDates: defineScreen({
    component: AwayDatesScreen,
    title: 'Away dates',
    path: 'away-dates',
    audiences: ['coach', 'lead', 'admin'],
    menuItem: { icon: 'airplane', order: 20 },
  }),
  JoinTeam: defineScreen({
    component: JoinTeamScreen,
    title: 'Join the team',
    path: 'join-team',
    audiences: ['signedOut'],
  }),
};
