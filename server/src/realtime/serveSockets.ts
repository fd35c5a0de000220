import type { Server, Socket } from 'socket.io';
import { z } from 'zod';
import { getAuthSessionRoom, getUserRoom } from '../adapters/socketHub.js';
import type { Context } from '../context.js';
import { reportProblem } from '../problems/problemDetails.js';
import { authenticateToken, getActorAuthSession } from '../services/accounts/authSessions.js';
import { clientEvents } from './events.js';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

interface SocketSession {
  userId: string;
  sessionId: string;
  accessToken: string;
  accessExpiresAt: Date;
}

const accessTokenSchema = z.string().catch('');

async function authenticateSocket(context: Context, socket: Socket): Promise<SocketSession> {
  const actor = await authenticateToken(context, accessTokenSchema.parse(socket.handshake.auth.accessToken));
  return { userId: actor.id, accessToken: actor.accessToken, ...(await getActorAuthSession(context, actor)) };
}

/** Each event is acknowledged with `{ result }` or `{ problem }`. */
function handleClientEvents(context: Context, socket: Socket, accessToken: string): void {
  for (const event of clientEvents) {
    socket.on(event.name, async (payload: unknown, acknowledge: unknown) => {
      const reply = await event.serve(context, accessToken, payload).then(
        (result) => ({ result }),
        (error: unknown) => ({ problem: reportProblem(error, context.logger) }),
      );
      if (typeof acknowledge === 'function') acknowledge(reply);
    });
  }
}

/**
 * Accepts sockets whose handshake has `auth.accessToken`, and disconnects each when its token
 * expires. Returns the function that stops the expiry check.
 */
export function serveSockets(context: Context, io: Server): () => void {
  io.use((socket, next) => {
    authenticateSocket(context, socket).then(
      (session) => {
        socket.data = session;
        next();
      },
      (error: unknown) => {
        const problem = reportProblem(error, context.logger);
        next(Object.assign(new Error(problem.code), { data: problem }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { userId, sessionId, accessToken }: SocketSession = socket.data;
    void socket.join([getUserRoom(userId), getAuthSessionRoom(sessionId)]);
    handleClientEvents(context, socket, accessToken);
  });

  const expiryTimer = setInterval(() => {
    const now = context.clock.now();
    for (const socket of io.sockets.sockets.values()) {
      const { accessExpiresAt }: SocketSession = socket.data;
      if (accessExpiresAt <= now) socket.disconnect(true);
    }
  }, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(expiryTimer);
}
