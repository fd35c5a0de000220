import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { openSocket } from '../api/socket';
import { flushQueues } from '../offline/queues';
import { useServices } from '../services/services';
import { useConnectivityStore, useIsOffline } from '../stores/connectivity';
import { useDataChanges } from './useDataChanges';
import { useOnForeground } from './useOnForeground';
import { useSocketEvent } from './useSocketEvent';

/**
 * Keeps the socket open, flushes the queues on reconnection, and refetches the data that server events mark
 * as changed.
 */
export function useServerConnection(): void {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  const hasConnected = useRef(false);

  useEffect(() => (hasNetwork ? openSocket(apiUrl) : undefined), [apiUrl, hasNetwork]);
  useOnForeground(flushQueues, !useIsOffline());
  useDataChanges();

  // Only mounted queries refetch.
  const invalidateQueries = () => void queryClient.invalidateQueries();
  useSocketEvent('account:changed', invalidateQueries);
  useSocketEvent('connect', () => {
    useConnectivityStore.setState({ isServerReachable: true });
    // Events are delivered at most once, so any that were emitted while disconnected are lost.
    if (hasConnected.current) invalidateQueries();
    hasConnected.current = true;
  });
}
