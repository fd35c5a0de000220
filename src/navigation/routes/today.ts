import { UnsentLogsScreen } from '../../screens/today/offline/UnsentLogsScreen';
import { TodayScreen } from '../../screens/today/TodayScreen';
import { defineScreen, defineTab } from '../defineRoute';

export const todayRoutes = {
  Today: defineTab({
    component: TodayScreen,
    title: 'Today',
    path: 'today',
    audiences: ['member'],
    icon: 'home',
    order: 1,
    hasWordmark: true,
  }),
  UnsentLogs: defineScreen({
    component: UnsentLogsScreen,
    title: 'Unsent logs',
    path: 'unsent-logs',
    audiences: ['member', 'lapsed'],
  }),
};
