import { randomUUID } from 'node:crypto';
import { connectSocket } from '../support/testServer.js';

/** A connected user who records the events that the socket receives. */
export async function connectUser(url: string, user: { accessToken: string }) {
  const socket = await connectSocket(url, user.accessToken);
  const createdEvents = [];
  const readEvents = [];
  const changeEvents = [];
  socket.on('data:changed', (event) => changeEvents.push(event));
  socket.on('message:new', (event) => createdEvents.push(event));
  socket.on('message:read', (event) => readEvents.push(event));
  return {
    socket,
    createdEvents,
    readEvents,
    changeEvents,
    listReceivedBodies: () => createdEvents.map(({ message }) => message.body),
    joinThread: (memberId: string) => socket.emitWithAck('thread:join', { memberId }),
    sendMessage: (memberId: string, body: string, fields = {}) =>
      socket.emitWithAck('message:send', { id: randomUUID(), memberId, body, ...fields }),
    markRead: (message: { id: string; memberId: string }) =>
      socket.emitWithAck('message:read', { memberId: message.memberId, messageId: message.id }),
    /** Packets of one connection arrive in order, so any earlier event precedes this acknowledgement. */
    waitForRoundTrip: () => socket.emitWithAck('thread:join', {}),
  };
}
