import { create } from 'zustand';

const FLAPPING_WINDOW_MS = 5_000;

interface ConnectivityState {
  /** The phone has a network interface, according to NetInfo. */
  hasNetwork: boolean;
  /** The network is cellular or a hotspot. */
  isMetered: boolean;
  /** The most recent API request received a response. */
  isServerReachable: boolean;
  recoveredAtMs: number;
  offlineUntilMs: number;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isMetered: true,
  isServerReachable: true,
  recoveredAtMs: 0,
  offlineUntilMs: 0,
}));

/**
 * A recovery refetches every query and flushes the queues. If one endpoint keeps failing while the others
 * respond, that would loop, so a failure soon after a recovery keeps the app offline for FLAPPING_WINDOW_MS.
 */
export function reportRequestResult(hasResponse: boolean): void {
  const { isServerReachable, recoveredAtMs, offlineUntilMs } = useConnectivityStore.getState();
  const nowMs = Date.now();
  if (hasResponse === isServerReachable) return;

  if (!hasResponse) {
    const isFlapping = nowMs - recoveredAtMs < FLAPPING_WINDOW_MS;
    useConnectivityStore.setState({
      isServerReachable: false,
      offlineUntilMs: isFlapping ? nowMs + FLAPPING_WINDOW_MS : 0,
    });
  } else if (nowMs >= offlineUntilMs) {
    useConnectivityStore.setState({ isServerReachable: true, recoveredAtMs: nowMs });
  }
}

export function selectIsOffline(state: ConnectivityState): boolean {
  return !state.hasNetwork || !state.isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}
