import { LockedTodayScreen } from '../../screens/billing/LockedTodayScreen';
import { SubscribeScreen } from '../../screens/billing/SubscribeScreen';
import { SubscriptionScreen } from '../../screens/billing/SubscriptionScreen';
import { MEMBER_AUDIENCES } from '../audiences';
import { defineScreen, defineTab } from '../defineRoute';

export const billingRoutes = {
  Subscribe: defineScreen({
    component: SubscribeScreen,
    title: '',
    path: 'subscribe',
    audiences: ['unpaid', 'lapsed'],
    initialFor: ['unpaid', 'lapsed'],
    options: { headerTransparent: true },
  }),
  Subscription: defineScreen({
    component: SubscriptionScreen,
    title: 'Subscription',
    path: 'subscription',
    audiences: MEMBER_AUDIENCES,
    menuItem: { icon: 'card', order: 20 },
  }),
  LockedToday: defineTab({
    component: LockedTodayScreen,
    title: 'Today',
    audiences: ['lapsed'],
    icon: 'lock-closed',
    order: 1,
    hasWordmark: true,
  }),
};
