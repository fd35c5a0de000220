import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { calculateBackoffMs } from '../utils/backoff';
import { getCredentials, refreshAccessToken } from './authSession';
import type { ServerEvents } from './socketEvents';

const CONNECTION_TIMEOUT_MS = 10_000;

export type AppSocket = Socket<ServerEvents>;

interface SocketState {
  socket: AppSocket | null;
  isConnected: boolean;
}

/** The signed-in account's socket, or null when signed out. */
export const useSocketStore = create<SocketState>(() => ({
  socket: null,
  isConnected: false,
}));

/** Connects the signed-in account's socket and keeps it connected. Returns a function that closes it. */
export function openSocket(apiUrl: string): () => void {
  let sentAccessToken = '';
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const socket: AppSocket = io(apiUrl, {
    forceNew: true,
    transports: ['websocket'],
    auth: (sendAuth) => {
      sentAccessToken = getCredentials()?.accessToken ?? '';
      sendAuth({ accessToken: sentAccessToken });
    },
  });

  /** The app can open its socket while that of the background task is still open. */
  function updateStore(state: Partial<SocketState>): void {
    if (useSocketStore.getState().socket === socket) useSocketStore.setState(state);
  }

  // Socket.IO reconnects by itself after a transport failure, but not after a refused handshake or a
  // disconnect by the server. `socket.active` is false in those two cases.
  function scheduleReconnect(): void {
    if (socket.active || isClosed) return;
    const delayMs = calculateBackoffMs(refusalCount++);
    reconnectTimer = setTimeout(() => socket.connect(), delayMs);
  }

  socket.on('connect', () => {
    refusalCount = 0;
    updateStore({ isConnected: true });
  });
  socket.on('disconnect', () => {
    updateStore({ isConnected: false });
    scheduleReconnect();
  });
  socket.on('connect_error', (error) => {
    if (error.message !== 'unauthenticated') return scheduleReconnect();
    refreshAccessToken(sentAccessToken).then(scheduleReconnect, scheduleReconnect);
  });
  useSocketStore.setState({ socket, isConnected: false });

  return () => {
    isClosed = true;
    clearTimeout(reconnectTimer);
    socket.disconnect();
    updateStore({ socket: null, isConnected: false });
  };
}

/** Resolves to false after CONNECTION_TIMEOUT_MS without a connection. */
function waitForConnection(): Promise<boolean> {
  return new Promise((resolve) => {
    if (useSocketStore.getState().isConnected) return resolve(true);
    const timer = setTimeout(() => finishWaiting(false), CONNECTION_TIMEOUT_MS);
    const unsubscribe = useSocketStore.subscribe(({ isConnected }) => isConnected && finishWaiting(true));
    function finishWaiting(isConnected: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(isConnected);
    }
  });
}

/** Runs `operation` if the app's socket connects. Where the app has none, opens one for its duration. */
export async function runWithSocket(apiUrl: string, operation: () => Promise<void>): Promise<void> {
  const closeSocket = useSocketStore.getState().socket ? undefined : openSocket(apiUrl);
  try {
    if (await waitForConnection()) await operation();
  } finally {
    closeSocket?.();
  }
}
