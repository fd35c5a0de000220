import type { Server } from 'socket.io';
import type { z } from 'zod';

export interface ServerEvent<Schema extends z.ZodType = z.ZodType> {
  name: string;
  /** Needs a `meta({ id })`, under which it appears in the OpenAPI file. */
  payload: Schema;
}

/** Emits to and disconnects sockets in every server process. */
export interface SocketHub {
  emit<Schema extends z.ZodType>(
    userIds: string[] | 'everyone',
    event: ServerEvent<Schema>,
    payload: z.input<Schema>,
  ): void;
  disconnectAuthSessions(sessionIds: string[]): void;
}

export const getUserRoom = (userId: string) => `user:${userId}`;
export const getAuthSessionRoom = (sessionId: string) => `session:${sessionId}`;

export function createSocketHub(io: Server): SocketHub {
  // Socket.IO reads an empty room list as "every socket", hence the length checks.
  return {
    emit(userIds, event, payload) {
      if (userIds.length === 0) return;
      const recipients = userIds === 'everyone' ? io : io.to(userIds.map(getUserRoom));
      recipients.emit(event.name, event.payload.parse(payload));
    },
    disconnectAuthSessions(sessionIds) {
      if (sessionIds.length > 0) io.in(sessionIds.map(getAuthSessionRoom)).disconnectSockets(true);
    },
  };
}
