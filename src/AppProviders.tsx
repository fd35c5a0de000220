import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getCurrentUserOptions } from './api/generated/@tanstack/react-query.gen';
import { useAccountScope } from './hooks/accounts/useAccountScope';
import { stopPhoneNotifications } from './hooks/notifications/phoneNotifications';
import { AccountContext } from './hooks/useAccount';
import { createQueryClient } from './offline/queryClient';
import { AccountLoadingScreen } from './screens/accounts/startup/AccountLoadingScreen';
import { reportError } from './services/errorReporting';
import { ServicesContext, useServices, type Services } from './services/services';
import { useAuthSessionStore } from './stores/authSession';
import { useConnectivityStore } from './stores/connectivity';
import { deleteDownloads } from './stores/downloads';
import { colors } from './theme';

const REACHABILITY_POLL_INTERVAL_MS = 10_000;

interface ChildrenProps {
  children: ReactNode;
}

/** The services, the query cache and the account. `children` remount when the signed-in account changes. */
export function AppProviders({ services, children }: ChildrenProps & { services: Services }) {
  const { isRestored, accountId } = useAuthSessionStore();
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        {isRestored && !accountId && <SignedOutProviders>{children}</SignedOutProviders>}
        {accountId && (
          <SignedInProviders key={accountId} accountId={accountId}>
            {children}
          </SignedInProviders>
        )}
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

function SignedOutProviders({ children }: ChildrenProps) {
  const [queryClient] = useState(createQueryClient);
  const services = useServices();
  // Covers every way that an auth session ends. A failure is retried at the next signed-out start.
  useEffect(() => {
    services.deleteCachedFiles().catch((error) => reportError('deleteCachedFiles', error));
    deleteDownloads(services.videoStorage).catch((error) => reportError('deleteDownloads', error));
    stopPhoneNotifications(services).catch((error) => reportError('stopPhoneNotifications', error));
  }, [services]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function SignedInProviders({ accountId, children }: ChildrenProps & { accountId: string }) {
  const scope = useAccountScope(accountId);
  if (!scope) return null;
  return (
    <QueryClientProvider client={scope.queryClient}>
      <AccountProvider>{children}</AccountProvider>
    </QueryClientProvider>
  );
}

function AccountProvider({ children }: ChildrenProps) {
  // A response to this poll marks the server reachable again, which refetches the other queries.
  const isPolling = useConnectivityStore((state) => state.hasNetwork && !state.isServerReachable);
  const query = useQuery({
    ...getCurrentUserOptions(),
    refetchInterval: isPolling && REACHABILITY_POLL_INTERVAL_MS,
  });
  return (
    <AccountContext value={query.data ?? null}>
      {query.data ? children : <AccountLoadingScreen query={query} />}
    </AccountContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
