import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Audience } from '../audiences';
import type { ParamListOf, StackRoute, TabRoute } from '../defineRoute';
import { accountsRoutes } from './accounts';
import { adminRoutes } from './admin';
import { billingRoutes } from './billing';
import { coachingRoutes } from './coaching';
import { communityRoutes } from './community';
import { cycleRoutes } from './cycle';
import { groupSessionsRoutes } from './groupSessions';
import { habitsRoutes } from './habits';
import { insightsRoutes } from './insights';
import { mediaRoutes } from './media';
import { messagesRoutes } from './messages';
import { notificationsRoutes } from './notifications';
import { nutritionRoutes } from './nutrition';
import { onboardingRoutes } from './onboarding';
import { settingsRoutes } from './settings';
import { todayRoutes } from './today';
import { trainingRoutes } from './training';

const ROUTES = {
  ...accountsRoutes,
  ...adminRoutes,
  ...billingRoutes,
  ...coachingRoutes,
  ...communityRoutes,
  ...groupSessionsRoutes,
  ...habitsRoutes,
  ...cycleRoutes,
  ...insightsRoutes,
  ...mediaRoutes,
  ...messagesRoutes,
  ...notificationsRoutes,
  ...nutritionRoutes,
  ...onboardingRoutes,
  ...settingsRoutes,
  ...todayRoutes,
  ...trainingRoutes,
};

type TabParamList = ParamListOf<typeof ROUTES, 'tab'>;
type StackParamList = ParamListOf<typeof ROUTES, 'stack'> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types `useNavigation`.
    interface RootParamList extends StackParamList {}
  }
}

type Named<Route> = Route & { name: string };

export interface AudienceRoutes {
  tabs: Named<TabRoute>[];
  screens: Named<StackRoute>[];
  initialRouteName: string;
  hasRoute: (name: string) => boolean;
}

export function getAudienceRoutes(audience: Audience): AudienceRoutes {
  const routes = Object.entries(ROUTES as Record<string, unknown>)
    .map(([name, route]) => ({ ...(route as StackRoute | TabRoute), name }))
    .filter(({ audiences }) => audiences.includes(audience));
  const screens = routes.filter((route) => route.kind === 'stack');
  const tabs = routes
    .filter((route) => route.kind === 'tab')
    .sort((first, second) => first.order - second.order);
  const initialRouteName = screens.find(({ initialFor }) => initialFor?.includes(audience))?.name ?? 'Tabs';
  const hasRoute = (name: string) => routes.some((route) => route.name === name);
  return { tabs, screens, initialRouteName, hasRoute };
}
