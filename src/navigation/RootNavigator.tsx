import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useMemo, useState } from 'react';

import { HasOfflineBannerContext, OverlayBackground } from '../components';
import { useCancelReminders } from '../hooks/habits/useReminders';
import { AccountContext } from '../hooks/useAccount';
import { HasRouteContext } from '../hooks/useOpenTarget';
import { AppDesignSystem } from '../screens/accounts/startup/AppDesignSystem';
import { navigationTheme } from '../theme';
import { AccountEffects } from './AccountEffects';
import { getAudience, type Audience } from './audiences';
import { allowsSyncBanner, StackHeader, TabHeader } from './Header';
import { createLinking } from './linking';
import { getAudienceRoutes, type AudienceRoutes } from './routes';
import { SideMenu } from './SideMenu';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** Mounts the navigator of the current audience. A change of role or status resets the navigation state. */
export function RootNavigator() {
  const audience = getAudience(use(AccountContext));
  useCancelReminders(audience !== 'member');
  return <AudienceNavigator key={audience} audience={audience} />;
}

function AudienceNavigator({ audience }: { audience: Audience }) {
  const routes = useMemo(() => getAudienceRoutes(audience), [audience]);
  const linking = useMemo(() => createLinking(routes), [routes]);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSignedIn = audience !== 'signedOut';
  const openMenu = isSignedIn ? () => setIsMenuOpen(true) : undefined;

  return (
    <HasRouteContext value={routes.hasRoute}>
      <NavigationContainer theme={navigationTheme} linking={linking}>
        <AppDesignSystem>
          <OverlayBackground>
            <Stack.Navigator
              initialRouteName={routes.initialRouteName}
              screenLayout={({ children, ...screen }) => (
                <HasOfflineBannerContext value={isSignedIn && allowsSyncBanner(screen)}>
                  {children}
                </HasOfflineBannerContext>
              )}
              screenOptions={{
                header: (props) => <StackHeader {...props} onOpenMenu={openMenu} />,
                // iOS 26 otherwise goes back on any rightward drag, including one on a video's seek bar.
                fullScreenGestureEnabled: false,
              }}
            >
              {routes.tabs.length > 0 && (
                <Stack.Screen name="Tabs" options={{ headerShown: false }}>
                  {() => <TabNavigator routes={routes} onOpenMenu={openMenu} />}
                </Stack.Screen>
              )}
              {routes.screens.map(({ name, component, title, options, initialParams }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={component}
                  initialParams={initialParams}
                  options={{ title, ...options }}
                />
              ))}
            </Stack.Navigator>
          </OverlayBackground>
          {isMenuOpen && <SideMenu screens={routes.screens} onClose={() => setIsMenuOpen(false)} />}
          {isSignedIn && <AccountEffects />}
        </AppDesignSystem>
      </NavigationContainer>
    </HasRouteContext>
  );
}

function TabNavigator({ routes: { tabs }, onOpenMenu }: { routes: AudienceRoutes; onOpenMenu?: () => void }) {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
      {tabs.map(({ name, component, title, hasWordmark, initialParams }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          initialParams={initialParams}
          options={{
            title,
            header: () => <TabHeader title={title} hasWordmark={hasWordmark} onOpenMenu={onOpenMenu} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
