import { create } from 'zustand';

interface ConnectivityState {
  /** The phone has a network interface, according to NetInfo. */
  hasNetwork: boolean;
  /** The most recent API request received a response. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOffline(state: ConnectivityState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}
