import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { calculateBackoffMs } from '../utils/backoff';
import { getCredentials, refreshAccessToken } from './authSession';
import type { ServerEvents } from './socketEvents';

export type AppSocket = Socket<ServerEvents>;

/** The signed-in account's socket, or null when signed out. */
export const useSocketStore = create<{ socket: AppSocket | null; isConnected: boolean }>(() => ({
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

  // Socket.IO reconnects by itself after a transport failure, but not after a refused handshake or a
  // disconnect by the server. `socket.active` is false in those two cases.
  function scheduleReconnect(): void {
    if (socket.active || isClosed) return;
    const delayMs = calculateBackoffMs(refusalCount++);
    reconnectTimer = setTimeout(() => socket.connect(), delayMs);
  }

  socket.on('connect', () => {
    refusalCount = 0;
    useSocketStore.setState({ isConnected: true });
  });
  socket.on('disconnect', () => {
    useSocketStore.setState({ isConnected: false });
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
    useSocketStore.setState({ socket: null, isConnected: false });
  };
}
