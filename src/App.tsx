import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { subscribeToDeviceState } from './offline/queryClient';
import { ErrorBoundary } from './screens/accounts/startup/ErrorBoundary';
import { getPhoneTimeZone } from './services/phoneTimeZone';
import type { Services } from './services/services';
import { startServices } from './startServices';
import { fontAssets } from './theme';
import { configureTimeZone } from './utils/timeZone';

// At import, because a background launch does not render `App`.
configureTimeZone(getPhoneTimeZone);

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    void startServices(services);
    return subscribeToDeviceState();
  }, [services]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <ErrorBoundary>
        <AppProviders services={services}>
          <RootNavigator />
        </AppProviders>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
