import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { configureApiClient } from '../src/api/apiClient';
import { restoreAuthSession } from '../src/api/authSession';
import type { CurrentUser } from '../src/api/generated';
import { configureUploads } from '../src/api/uploads';
import { AppProviders } from '../src/AppProviders';
import { hideToast } from '../src/components';
import { useServerConnection } from '../src/hooks/useServerConnection';
import { AppDesignSystem } from '../src/screens/accounts/startup/AppDesignSystem';
import { configureErrorReporting } from '../src/services/errorReporting';
import type { Services } from '../src/services/services';
import { createMember } from './factories/accounts';
import { mockApi } from './mockApi';
import { createTestServices } from './testServices';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  /** The signed-in user, or null for none. Default: an active member. */
  account?: CurrentUser | null;
  services?: Partial<Services>;
  /** The result of `useRoute().params`. */
  params?: object;
}

function ServerConnection() {
  useServerConnection();
  return null;
}

/**
 * Renders `element` as a screen, with the real auth session, cache and queues. Navigation to any other screen
 * calls the returned `onNavigate(name, params)`.
 */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { account = createMember(), params } = options;
  const services = { ...createTestServices(account?.id), ...options.services };
  const navigationRef = createNavigationContainerRef();
  const onNavigate = jest.fn();

  hideToast();
  if (account) mockApi('get', '/me', account);
  configureApiClient(services.apiUrl);
  configureErrorReporting(services.reportError);
  configureUploads(services.fileUploader);
  await restoreAuthSession(services.tokenStorage);

  const result = render(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigationRef}
        onUnhandledAction={({ type, payload }: any) => onNavigate(payload?.name ?? type, payload?.params)}
      >
        <AppDesignSystem>
          <Stack.Navigator
            screenOptions={{ header: ({ options }) => <View>{options.headerRight?.({})}</View> }}
          >
            <Stack.Screen name="ScreenUnderTest" initialParams={params}>
              {() => element}
            </Stack.Screen>
          </Stack.Navigator>
          {account && <ServerConnection />}
        </AppDesignSystem>
      </NavigationContainer>
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 5 });
  return { ...result, user: userEvent.setup(), account, services, onNavigate };
}
