import { CheckInDetailScreen } from '../../screens/coaching/checkIns/CheckInDetailScreen';
import { CheckInHistoryScreen } from '../../screens/coaching/checkIns/CheckInHistoryScreen';
import { CheckInReviewScreen } from '../../screens/coaching/checkIns/CheckInReviewScreen';
import { CheckInScreen } from '../../screens/coaching/checkIns/CheckInScreen';
import { MemberDetailScreen } from '../../screens/coaching/memberDetail/MemberDetailScreen';
import { StaffNotesScreen } from '../../screens/coaching/memberDetail/StaffNotesScreen';
import { CoachRosterScreen } from '../../screens/coaching/roster/CoachRosterScreen';
import { RosterScreen } from '../../screens/coaching/roster/RosterScreen';
import { WeeklyPlanScreen } from '../../screens/coaching/weeklyPlans/WeeklyPlanScreen';
import { WeeklyPlansScreen } from '../../screens/coaching/weeklyPlans/WeeklyPlansScreen';
import { STAFF_AUDIENCES } from '../audiences';
import { defineScreen, defineTab } from '../defineRoute';

export const coachingRoutes = {
  Roster: defineTab({
    component: RosterScreen,
    title: 'Roster',
    path: 'roster',
    audiences: STAFF_AUDIENCES,
    icon: 'people',
    order: 1,
  }),
  CoachRoster: defineScreen({
    component: CoachRosterScreen,
    title: 'Roster',
    path: 'coaches/:coachId/roster',
    audiences: ['lead', 'admin'],
  }),
  WeeklyPlans: defineScreen({
    component: WeeklyPlansScreen,
    title: "Next week's plans",
    path: 'weekly-plans',
    audiences: STAFF_AUDIENCES,
  }),
  WeeklyPlan: defineScreen({ component: WeeklyPlanScreen, title: 'Next week', audiences: STAFF_AUDIENCES }),
  MemberDetail: defineScreen({
    component: MemberDetailScreen,
    title: 'Member',
    path: 'members/:memberId',
    audiences: STAFF_AUDIENCES,
  }),
  StaffNotes: defineScreen({
    component: StaffNotesScreen,
    title: 'Staff notes',
    path: 'members/:memberId/notes',
    audiences: STAFF_AUDIENCES,
  }),
  MemberCheckIns: defineScreen({
    component: CheckInHistoryScreen,
    title: 'Check-ins',
    path: 'members/:memberId/check-ins',
    audiences: STAFF_AUDIENCES,
  }),
  CheckInReview: defineScreen({
    component: CheckInReviewScreen,
    title: 'Check-in',
    path: 'members/:memberId/check-ins/:checkInId',
    audiences: STAFF_AUDIENCES,
  }),
  CheckIn: defineScreen({
    component: CheckInScreen,
    title: 'Weekly check-in',
    path: 'check-in',
    audiences: ['member'],
  }),
  CheckIns: defineScreen({
    component: CheckInHistoryScreen,
    title: 'Check-ins',
    path: 'check-ins',
    audiences: ['member', 'lapsed'],
    menuItem: { icon: 'clipboard', order: 15 },
  }),
  CheckInDetail: defineScreen({
    component: CheckInDetailScreen,
    title: 'Your check-in',
    path: 'check-ins/:checkInId',
    audiences: ['member', 'lapsed'],
  }),
};
