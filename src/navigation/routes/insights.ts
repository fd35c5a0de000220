import { ContentReportScreen } from '../../screens/insights/ContentReportScreen';
import { FunnelReportScreen } from '../../screens/insights/FunnelReportScreen';
import { InsightMembersScreen } from '../../screens/insights/InsightMembersScreen';
import { MembersReportScreen } from '../../screens/insights/MembersReportScreen';
import { RepliesReportScreen } from '../../screens/insights/RepliesReportScreen';
import { RetentionReportScreen } from '../../screens/insights/RetentionReportScreen';
import { RevenueReportScreen } from '../../screens/insights/RevenueReportScreen';
import { LEAD_AUDIENCES } from '../audiences';
import { defineScreen } from '../defineRoute';

export const insightsRoutes = {
  MembersReport: defineScreen({
    component: MembersReportScreen,
    title: 'Subscriptions',
    path: 'insights/subscriptions',
    audiences: LEAD_AUDIENCES,
  }),
  RevenueReport: defineScreen({
    component: RevenueReportScreen,
    title: 'Monthly revenue',
    path: 'insights/revenue',
    audiences: LEAD_AUDIENCES,
  }),
  RetentionReport: defineScreen({
    component: RetentionReportScreen,
    title: 'Still with you',
    path: 'insights/retention',
    audiences: LEAD_AUDIENCES,
  }),
  FunnelReport: defineScreen({
    component: FunnelReportScreen,
    title: 'Sign-up to first plan',
    path: 'insights/sign-ups',
    audiences: LEAD_AUDIENCES,
  }),
  RepliesReport: defineScreen({
    component: RepliesReportScreen,
    title: 'Replies',
    path: 'insights/replies',
    audiences: LEAD_AUDIENCES,
  }),
  ContentReport: defineScreen({
    component: ContentReportScreen,
    title: 'Finished content',
    path: 'insights/content',
    audiences: LEAD_AUDIENCES,
  }),
  InsightMembers: defineScreen({
    component: InsightMembersScreen,
    title: 'Members',
    audiences: LEAD_AUDIENCES,
  }),
};
