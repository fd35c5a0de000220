import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import { useSocketStore } from '../api/socket';
import type { ServerEvents } from '../api/socketEvents';

type SubscribableEvents = ServerEvents & { connect: () => void };

/** Calls `listener` for each `eventName` while the component is mounted. `connect` also fires on reconnection. */
export function useSocketEvent<Name extends keyof SubscribableEvents>(
  eventName: Name,
  listener: (...payload: Parameters<SubscribableEvents[Name]>) => void,
): void {
  const socket = useSocketStore((state) => state.socket as Socket | null);
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent = (...payload: unknown[]) =>
      handleEvent(...(payload as Parameters<SubscribableEvents[Name]>));
    socket?.on<string>(eventName, forwardEvent);
    return () => void socket?.off<string>(eventName, forwardEvent);
  }, [socket, eventName]);
}
